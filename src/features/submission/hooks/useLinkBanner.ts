import {countOf} from '../../../../domain';
import {useWorkspace} from '../../../services/services.context';
import {
  useNow,
  useOutboxItems,
} from '../../../services/workspace/workspace.hooks';
import {useObserved} from '../../../shared/utils/observable.utils';
import {dotted} from '../../../shared/utils/words.utils';
import {
  daysUnsent,
  linkWords,
  unsentWords,
  type LinkWords,
} from '../outbox.words';

/** Null while the phone is in step with the server and has nothing to send. */
export function useLinkBanner(): LinkWords | null {
  const link = linkWords[useObserved(useWorkspace().link.status)];
  const now = useNow();
  const items = useOutboxItems();
  const queued = items.filter(item => item.syncState === 'queued');
  const failed = items.length - queued.length;
  if (!link && items.length === 0) {
    return null;
  }

  const overdue = unsentWords(
    Math.max(0, ...queued.map(item => daysUnsent(item, now))),
  );
  const title = dotted(
    link?.title,
    queued.length > 0 && `${countOf(queued.length, 'upload')} pending`,
    failed > 0 && `${failed} not sent`,
    overdue,
  );
  const calm =
    link?.tone === 'neutral' && queued.length > 0
      ? 'waiting'
      : (link?.tone ?? 'info');
  return {
    tone: failed > 0 || overdue ? 'failure' : calm,
    icon: link?.icon ?? 'cloud-upload-outline',
    title,
  };
}
