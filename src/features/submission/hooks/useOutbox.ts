import {useWorkspace} from '../../../services/services.context';
import type {SealedItem} from '../../../services/work/work.types';
import {useOutboxItems} from '../../../services/workspace/workspace.hooks';
import {useRouter} from '../../../shared/navigation/routes';
import {useObserved} from '../../../shared/utils/observable.utils';
import {linkWords, type LinkWords} from '../outbox.words';

interface Outbox {
  link: LinkWords | null;
  items: SealedItem[];
  /** What gets the queue moving. */
  action: {label: string; onPress(): void};
  open(inspectionId: string): void;
}

export function useOutbox(): Outbox {
  const {link} = useWorkspace();
  const router = useRouter();
  const status = useObserved(link.status);
  const items = useOutboxItems();
  return {
    link: linkWords[status],
    items,
    action:
      status === 'signed-out'
        ? {
            label: 'Sign in again',
            onPress: () => router.navigate('SignInAgain'),
          }
        : {
            label: items.some(item => item.syncState === 'queued')
              ? 'Send now'
              : 'Check connection',
            onPress: link.refresh,
          },
    open: inspectionId => router.navigate('Record', {inspectionId}),
  };
}
