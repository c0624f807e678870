import {useWorkspace} from '../../../services/services.context';
import {
  useLicence,
  useWorkStates,
} from '../../../services/workspace/workspace.hooks';
import type {NoticeWords} from '../../../shared/components';
import {ignore} from '../../../shared/utils/async.utils';
import {licenceNotice} from '../../../shared/utils/licence.utils';
import {useObserved, usePart} from '../../../shared/utils/observable.utils';
import {withdrawalNotice} from '../job.words';

type JobNotice = NoticeWords & {onDismiss?(): void};

const wrongClock: JobNotice = {
  tone: 'waiting',
  title: 'This phone’s date or time is wrong',
  message:
    'Set it right in the phone’s settings. Until then Lotseal goes by the last time that the server gave.',
};

const fullStorage: JobNotice = {
  tone: 'alarm',
  title: 'Not saved: this phone’s storage is full',
  message: 'Free some space before you close Lotseal.',
};

/** What the inspector must know before planning the day, or about one job. */
export function useJobNotices(onlyJobId?: string): JobNotice[] {
  const {jobs, work, clock, saveState, discard} = useWorkspace();
  const saved = useObserved(jobs.saved);
  const states = useWorkStates();
  const licence = useLicence();
  const concerns = (jobId: string) =>
    onlyJobId === undefined || jobId === onlyJobId;

  const unreadable = useObserved(work.items.unreadable)
    .filter(concerns)
    .map((jobId): JobNotice => {
      const lotRef = saved.get(jobId)?.job.lotRef;
      return {
        tone: 'failure',
        title: `Saved work on ${lotRef ? `lot ${lotRef}` : 'a lot'} is damaged`,
        message: 'This phone cannot read it. Start that inspection again.',
        onDismiss: () => discard(jobId).catch(ignore),
      };
    });
  const withdrawals = [...saved.values()]
    .filter(
      each =>
        each.withdrawn &&
        (onlyJobId ? concerns(each.job.id) : !each.withdrawalSeen),
    )
    .map((each): JobNotice => ({
      ...withdrawalNotice(each, states.get(each.job.id)),
      onDismiss: onlyJobId
        ? undefined
        : () => jobs.acknowledgeWithdrawal(each.job.id),
    }));

  return [
    usePart(saveState, state => state === 'failed') && fullStorage,
    clock.isPhoneWrong() && wrongClock,
    !onlyJobId && licence.status !== 'valid' && licenceNotice(licence),
    ...unreadable,
    ...withdrawals,
  ].filter(notice => notice !== false);
}
