import {countOf, DAY} from '../../../domain';
import type {SenderActivity} from '../../services/outbox/outbox.sender';
import type {LinkStatus} from '../../services/sync/sync.link';
import type {SealedItem} from '../../services/work/work.types';
import type {IconName, NoticeWords} from '../../shared/components';

export type LinkWords = NoticeWords & {icon: IconName};

export const linkWords: Record<LinkStatus, LinkWords | null> = {
  connecting: null,
  online: null,
  offline: {
    tone: 'neutral',
    icon: 'cloud-offline-outline',
    title: 'Offline',
    message: 'Your work is saved on this phone.',
  },
  unreachable: {
    tone: 'waiting',
    icon: 'cloud-offline-outline',
    title: 'No connection. Check your data',
    message:
      'The phone has a network, but the server does not answer. Your data bundle may have run out.',
  },
  'signed-out': {
    tone: 'waiting',
    icon: 'log-in-outline',
    title: 'Sign in again to sync',
    message: 'Your sign-in has ended. Your work is saved on this phone.',
  },
  suspended: {
    tone: 'failure',
    icon: 'ban-outline',
    title: 'Account suspended',
    message:
      'Contact your certification office. Your work is saved on this phone.',
  },
};

export function daysUnsent({record}: SealedItem, now: Date): number {
  return Math.floor((now.getTime() - Date.parse(record.submittedAt)) / DAY);
}

export const unsentWords = (days: number): string | null =>
  days > 0 ? `Unsent for over ${days === 1 ? 'a day' : `${days} days`}` : null;

export function progressWords(
  {record, uploaded}: SealedItem,
  activity: SenderActivity,
  nextTryInS: number,
): string {
  const total = record.photos.length;
  if (activity.doing === 'sending' && activity.inspectionId === record.id) {
    const {progress} = activity;
    return progress
      ? `Photo ${progress.photo} of ${total} · ${Math.round(progress.fraction * 100)}%`
      : 'Sending…';
  }
  const sent = record.photoIds.filter(id => uploaded.includes(id)).length;
  const wait =
    nextTryInS < 60 ? `${nextTryInS} s` : `${Math.ceil(nextTryInS / 60)} min`;
  const next =
    activity.doing === 'waiting' ? `Next try in ${wait}` : 'Waiting its turn';
  return total > 0
    ? `${next} · ${sent} of ${countOf(total, 'photo')} uploaded`
    : next;
}
