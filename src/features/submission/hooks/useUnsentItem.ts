import {useState} from 'react';
import {useCountdown} from '../../../services/clock/clock.hooks';
import {isWorkable} from '../../../services/jobs/jobs.store';
import {useWorkspace} from '../../../services/services.context';
import type {SealedItem} from '../../../services/work/work.types';
import {useNow, useSavedJob} from '../../../services/workspace/workspace.hooks';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useOpenForm} from '../../../shared/navigation/routes';
import {useObserved} from '../../../shared/utils/observable.utils';
import {daysUnsent, progressWords, unsentWords} from '../outbox.words';

interface UnsentItem {
  progress: string;
  overdue: string | null;
  /** Why the last attempt did not get through. */
  hindrance: string | null;
  canReopen: boolean;
  confirming: boolean;
  problem: string | null;
  setConfirming(confirming: boolean): void;
  reopen(): void;
  discard(): void;
}

export function useUnsentItem(item: SealedItem): UnsentItem {
  const workspace = useWorkspace();
  const openForm = useOpenForm();
  const {jobId} = item.record;
  const activity = useObserved(workspace.sender.activity);
  const waiting = activity.doing === 'waiting' ? activity : undefined;
  const {problem, run} = useAttempt();
  const [confirming, setConfirming] = useState(false);
  return {
    progress: progressWords(item, activity, useCountdown(waiting?.until)),
    overdue: unsentWords(daysUnsent(item, useNow())),
    hindrance:
      (useObserved(workspace.link.status) === 'online' && waiting?.reason) ||
      null,
    canReopen: isWorkable(useSavedJob(jobId)),
    confirming,
    problem,
    setConfirming,
    reopen: () =>
      run(async () => {
        await workspace.reopen(jobId);
        openForm(jobId);
      }),
    discard: () => run(() => workspace.discard(jobId)),
  };
}
