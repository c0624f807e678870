import {limits, revisionsLeft, type LogbookEntry} from '../../../../domain';
import {isWorkable} from '../../../services/jobs/jobs.store';
import {useLogbookEntries} from '../../../services/logbook/logbook.hooks';
import type {SealedItem} from '../../../services/work/work.types';
import {useSavedJob} from '../../../services/workspace/workspace.hooks';
import {useInspectionId, useRouter} from '../../../shared/navigation/routes';
import {useNextStep, type NextStep} from './useNextStep';
import {useOutbox} from './useOutbox';

interface SubmissionStatus {
  entry: LogbookEntry | undefined;
  unsent: SealedItem | undefined;
  outbox: ReturnType<typeof useOutbox>;
  /** Set while this record's mismatch can still be answered with a revision. */
  revision: {step: NextStep; left: number} | null;
  /** What follows, where the inspector can do no more. */
  aftermath: string | null;
  openRecord(): void;
  backToJobs(): void;
}

function aftermathOf(entry: LogbookEntry | undefined): string | null {
  const next =
    'This job is closed. If the lot is to be inspected again, the certification platform will issue a new job.';
  if (entry?.finalState === 'mismatch' && entry.revision >= limits.revision) {
    return `All ${limits.revision} revisions are used. ${next}`;
  }
  return entry?.finalState === 'rejected' ? next : null;
}

export function useSubmissionStatus(): SubmissionStatus {
  const inspectionId = useInspectionId();
  const router = useRouter();
  const [entry] = useLogbookEntries([inspectionId]);
  const jobId = entry?.jobId ?? '';
  const saved = useSavedJob(jobId);
  const step = useNextStep(jobId);
  const outbox = useOutbox();
  const isRevisable =
    saved &&
    isWorkable(saved) &&
    saved.job.inspectionIds.at(-1) === inspectionId;
  return {
    entry,
    unsent: outbox.items.find(
      ({record}) => record.id === inspectionId && !entry?.receivedAt,
    ),
    outbox,
    revision:
      isRevisable && step ? {step, left: revisionsLeft(saved.job)} : null,
    aftermath: aftermathOf(entry),
    openRecord: () => router.navigate('Record', {inspectionId}, {pop: true}),
    backToJobs: () => router.popTo('Home', {screen: 'Jobs'}),
  };
}
