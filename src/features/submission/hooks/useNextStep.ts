import {isWorkable} from '../../../services/jobs/jobs.store';
import {useWorkspace} from '../../../services/services.context';
import {
  useLicence,
  useSavedJob,
} from '../../../services/workspace/workspace.hooks';
import {useRouter} from '../../../shared/navigation/routes';
import {licenceBar} from '../../../shared/utils/licence.utils';
import {useObserved} from '../../../shared/utils/observable.utils';

export interface NextStep {
  label: string;
  /** Why the step cannot be taken, if it cannot. */
  barred: string | null;
  take(): void;
}

/** The one thing to do next on a job. */
export function useNextStep(jobId: string): NextStep | null {
  const router = useRouter();
  const saved = useSavedJob(jobId);
  const licence = useLicence();
  const {states, sealed} = useObserved(useWorkspace().work.outline);
  if (!saved) {
    return null;
  }

  const {job, withdrawn} = saved;
  const workable = isWorkable(saved);
  if (states.get(jobId) === 'draft') {
    return {
      label: workable ? 'Continue' : 'View draft',
      barred: null,
      take: () => router.navigate('Form', {jobId}),
    };
  }
  const work = sealed.find(({record}) => record.jobId === jobId);
  const isAnswered =
    work?.syncState === 'sent' && work.record.revision < job.nextRevision;
  const latest = workable ? undefined : job.inspectionIds.at(-1);
  const inspectionId = work && !isAnswered ? work.record.id : latest;
  if (inspectionId) {
    return {
      label: 'View status',
      barred: null,
      take: () => router.navigate('Status', {inspectionId}),
    };
  }

  return {
    label: job.nextRevision > 0 ? 'Revise' : 'Start inspection',
    barred: withdrawn ? `This job was ${withdrawn}.` : licenceBar(licence),
    take: () => router.navigate('Start', {jobId}),
  };
}
