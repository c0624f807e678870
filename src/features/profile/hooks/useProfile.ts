import {useState} from 'react';
import type {Inspector} from '../../../../domain';
import {useSession} from '../../../services/services.context';
import {
  useInspector,
  useLicence,
  useOutboxItems,
} from '../../../services/workspace/workspace.hooks';
import type {NoticeWords} from '../../../shared/components';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {licenceNotice} from '../../../shared/utils/licence.utils';
import {commodityWords} from '../../../shared/utils/words.utils';

interface Profile {
  inspector: Inspector;
  standing: NoticeWords;
  /** What signing out would delete, by name. */
  unsent: string[];
  confirming: boolean;
  problem: string | null;
  setConfirming(confirming: boolean): void;
  signOut(): void;
}

export function useProfile(): Profile {
  const session = useSession();
  const {problem, run} = useAttempt();
  const [confirming, setConfirming] = useState(false);

  return {
    inspector: useInspector(),
    standing: licenceNotice(useLicence()),
    unsent: useOutboxItems().map(
      ({record}) => `${commodityWords(record.commodity)} ${record.lotRef}`,
    ),
    confirming,
    problem,
    setConfirming,
    signOut: () => run(session.signOut),
  };
}
