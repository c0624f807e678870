import {countOf, type LicenceStanding} from '../../../domain';
import type {NoticeWords} from '../components/Notice';
import {dayWords} from './words.utils';

export interface Licence extends LicenceStanding {
  expiry: string;
}

/** Why Start and Submit are disabled, if the licence disables them. */
export function licenceBar(licence: Licence): string | null {
  return licence.status === 'expired'
    ? `${licenceNotice(licence).title}.`
    : null;
}

export function licenceNotice({
  status,
  daysLeft,
  expiry,
}: Licence): NoticeWords {
  if (status === 'expired') {
    return {
      tone: 'failure',
      title: `Your licence expired on ${dayWords(expiry)}`,
      message: 'You cannot start or submit an inspection until it is renewed.',
    };
  }
  if (status === 'expiring') {
    return {
      tone: 'waiting',
      title: `Your licence expires ${daysLeft === 0 ? 'today' : `in ${countOf(daysLeft, 'day')}`}`,
      message: `Renew it by ${dayWords(expiry)} to keep inspecting.`,
    };
  }
  return {tone: 'success', title: 'Your licence is valid'};
}
