import {
  awaitsRecord,
  isSameJson,
  type Job,
  type WarehouseEntry,
} from '../../../domain';
import {observable} from '../../shared/utils/observable.utils';
import type {Cabinet} from '../storage/storage.cabinet';

const watchedTerms = [
  'dueAt',
  'declaredKg',
  'declaredBags',
  'lotRef',
  'warehouseName',
  'commodity',
  'requestedGrade',
] as const;

export type JobTerms = Pick<Job, (typeof watchedTerms)[number]>;

/** The phone's copy of a job, and what the inspector has seen of it. */
export interface SavedJob {
  job: Job;
  withdrawn: 'reassigned' | 'cancelled' | null;
  withdrawalSeen: boolean;
  opened: boolean;
  /** What the inspector last saw, of the terms that have changed since. */
  was: Partial<JobTerms>;
}

export type JobsStore = ReturnType<typeof openJobsStore>;

/** Whether the inspector may draft and submit a record for it. */
export function isWorkable(saved: SavedJob | undefined): boolean {
  return saved !== undefined && !saved.withdrawn && awaitsRecord(saved.job);
}

export function isHeld({job, withdrawn}: SavedJob): boolean {
  return job.open && !withdrawn;
}

function changedTerms(saved: SavedJob, job: Job): Partial<JobTerms> {
  const seen = {...saved.job, ...saved.was};
  return Object.fromEntries(
    watchedTerms
      .filter(term => seen[term] !== job[term])
      .map(term => [term, seen[term]]),
  );
}

export function openJobsStore(cabinet: Cabinet, inspectorId: string) {
  const saved = cabinet.shelf<SavedJob>(`${inspectorId}/job/`);
  const entries = cabinet.shelf<WarehouseEntry>(`${inspectorId}/entry/`);
  const lastWithdrawn = observable<SavedJob | null>(null);

  function amend(id: string, change: Partial<SavedJob>) {
    const before = saved.get().get(id);
    if (before) {
      const after = {...before, ...change};
      saved.put([id, after]);
      if (change.withdrawn && !before.withdrawn) {
        lastWithdrawn.set(after);
      }
    }
  }

  /** Null if nothing changed, so that the job's row is not drawn again. */
  function merged(job: Job): SavedJob | null {
    const before = saved.get().get(job.id);
    if (!before || before.withdrawn) {
      return {
        job,
        withdrawn: null,
        withdrawalSeen: false,
        opened: false,
        was: {},
      };
    }
    if (
      before.job.updatedAt === job.updatedAt &&
      before.job.state === job.state
    ) {
      return null;
    }
    return {
      ...before,
      job,
      was: before.opened ? changedTerms(before, job) : {},
    };
  }

  return {
    saved,
    /** By job id. */
    entries,
    lastWithdrawn,

    /** Takes the server's list of open jobs, and names those that have left it. */
    takeOpenJobs(jobs: Job[]): string[] {
      const changed = jobs.map(merged).filter(each => each !== null);
      saved.put(
        ...changed.map((each): [string, SavedJob] => [each.job.id, each]),
      );
      const listed = new Set(jobs.map(job => job.id));
      return [...saved.get().values()]
        .filter(each => isHeld(each) && !listed.has(each.job.id))
        .map(({job}) => job.id);
    },

    /** Takes a job fetched on its own. Null means that it is someone else's now. */
    takeFetched(id: string, job: Job | null): void {
      if (!job) {
        amend(id, {withdrawn: 'reassigned'});
      } else if (!job.open) {
        amend(id, {job, withdrawn: job.cancelledAt ? 'cancelled' : null});
      }
    },

    takeEntries(list: WarehouseEntry[]): void {
      const byJob = new Map(list.map(entry => [entry.jobId ?? '', entry]));
      const changed = [
        ...new Set([...entries.get().keys(), ...byJob.keys()]),
      ].filter(jobId => {
        const [was, is] = [entries.get().get(jobId), byJob.get(jobId)];
        return was !== is && !isSameJson(was, is);
      });
      entries.put(
        ...changed.map((jobId): [string, WarehouseEntry | null] => [
          jobId,
          byJob.get(jobId) ?? null,
        ]),
      );
    },

    markOpened: (id: string) => amend(id, {opened: true}),
    acknowledgeChanges: (id: string) => amend(id, {was: {}}),
    acknowledgeWithdrawal: (id: string) => amend(id, {withdrawalSeen: true}),

    /** Forgets jobs that are over, unless work or an unread notice still refers to them. */
    prune(hasWork: (id: string) => boolean): void {
      const spent = [...saved.get().values()].filter(
        each =>
          !isHeld(each) &&
          (!each.withdrawn || each.withdrawalSeen) &&
          !hasWork(each.job.id),
      );
      saved.put(...spent.map(({job}): [string, null] => [job.id, null]));
    },
  };
}
