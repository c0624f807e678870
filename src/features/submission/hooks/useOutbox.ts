import {useWorkspace} from '../../../services/services.context';
import type {SealedItem} from '../../../services/work/work.types';
import {useOutboxItems} from '../../../services/workspace/workspace.hooks';
import {useRouter} from '../../../shared/navigation/routes';
import {useObserved} from '../../../shared/utils/observable.utils';
import {linkWords, type LinkWords} from '../outbox.words';

interface Outbox {
  link: LinkWords | null;
  items: SealedItem[];
  /** The primary action for the current connection status and queue. */
  action: {label: string; onPress(): void};
  open(inspectionId: string): void;
}

export function useOutbox(): Outbox {
  const {link} = useWorkspace();
  const router = useRouter();
  const status = useObserved(link.status);
  const items = useOutboxItems();

  function getPrimaryAction(): Outbox['action'] {
    if (status === 'signed-out') {
      return {
        label: 'Sign in again',
        onPress: () => router.navigate('SignInAgain'),
      };
    }
    if (items.some(item => item.syncState === 'queued')) {
      return {label: 'Send now', onPress: link.refresh};
    }
    if (status !== 'online') {
      return {label: 'Check connection', onPress: link.refresh};
    }
    return {label: 'Done', onPress: router.goBack};
  }

  return {
    link: linkWords[status],
    items,
    action: getPrimaryAction(),
    open: inspectionId => router.navigate('Record', {inspectionId}),
  };
}
