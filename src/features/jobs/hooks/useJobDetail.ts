import {useEffect} from 'react';
import {
  normalizeKey,
  warehouseOf,
  type Job,
  type LogbookEntry,
  type WarehouseEntry,
} from '../../../../domain';
import {isHeld, type SavedJob} from '../../../services/jobs/jobs.store';
import {useLogbookEntries} from '../../../services/logbook/logbook.hooks';
import {useServices, useWorkspace} from '../../../services/services.context';
import {
  useWarehouseEntry,
  useWorkStates,
} from '../../../services/workspace/workspace.hooks';
import type {Status} from '../../../shared/components';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useJobId, useRouter} from '../../../shared/navigation/routes';
import {useObserved} from '../../../shared/utils/observable.utils';
import {Problem} from '../../../shared/utils/problem.utils';
import {useNextStep, type NextStep} from '../../submission';
import {changesTo, statusOf} from '../job.words';

interface ShownJob {
  job: Job;
  status: Status;
}

export interface JobDetail {
  /** Undefined if the phone no longer holds the job. */
  shown: ShownJob | undefined;
  isHeld: boolean;
  entry: WarehouseEntry | undefined;
  changes: string[];
  neighbours: ShownJob[];
  records: LogbookEntry[];
  step: NextStep | null;
  handOffProblem: string | null;
  acknowledgeChanges(): void;
  call(phone: string): void;
  showOnMap(job: Job): void;
  openJob(jobId: string): void;
  openStatus(inspectionId: string): void;
}

export function useJobDetail(): JobDetail {
  const jobId = useJobId();
  const router = useRouter();
  const {handOff} = useServices();
  const {jobs} = useWorkspace();
  const all = useObserved(jobs.saved);
  const work = useWorkStates();
  const saved = all.get(jobId);
  const {problem, run} = useAttempt();

  const isNew = saved?.opened === false;
  useEffect(() => {
    if (isNew) {
      jobs.markOpened(jobId);
    }
  }, [isNew, jobs, jobId]);

  const show = (each: SavedJob): ShownJob => ({
    job: each.job,
    status: statusOf(each, work.get(each.job.id)),
  });
  const warehouse = saved && normalizeKey(saved.job.warehouseId);
  const handTo = (app: string, opening: Promise<void>) =>
    run(() =>
      opening.catch(() =>
        Promise.reject(new Problem(`This phone has no app for ${app}.`)),
      ),
    );

  return {
    shown: saved && show(saved),
    isHeld: saved !== undefined && isHeld(saved),
    entry: useWarehouseEntry(jobId),
    changes: saved ? changesTo(saved) : [],
    neighbours: [...all.values()]
      .filter(
        each =>
          each !== saved &&
          isHeld(each) &&
          normalizeKey(each.job.warehouseId) === warehouse,
      )
      .sort((a, b) => Date.parse(a.job.dueAt) - Date.parse(b.job.dueAt))
      .map(show),
    records: useLogbookEntries(saved?.job.inspectionIds ?? []),
    step: useNextStep(jobId),
    handOffProblem: problem,
    acknowledgeChanges: () => jobs.acknowledgeChanges(jobId),
    call: phone => handTo('calls', handOff.dial(phone)),
    showOnMap: job =>
      handTo('maps', handOff.showOnMap(warehouseOf(job), job.warehouseName)),
    openJob: id => router.push('JobDetail', {jobId: id}),
    openStatus: inspectionId => router.navigate('Status', {inspectionId}),
  };
}
