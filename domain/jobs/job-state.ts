import {limits} from '../limits';
import type {Job} from '../schemas/job';

export const jobStates = [
  'assigned',
  'in_progress',
  'submitted',
  'verified',
  'mismatch',
  'certified',
  'rejected',
] as const;

export type JobState = (typeof jobStates)[number];

type Progress = Pick<Job, 'state' | 'nextRevision' | 'cancelledAt'>;

/** The first record is revision 0, and costs none. */
export function revisionsLeft(job: Pick<Job, 'nextRevision'>): number {
  return limits.revision + 1 - Math.max(job.nextRevision, 1);
}

export function isJobOpen(job: Progress): boolean {
  return (
    job.cancelledAt === null &&
    job.state !== 'certified' &&
    job.state !== 'rejected' &&
    !(job.state === 'mismatch' && revisionsLeft(job) === 0)
  );
}

/** Whether the job is waiting for the inspector's record. */
export function awaitsRecord(job: Progress): boolean {
  return (
    isJobOpen(job) && job.state !== 'submitted' && job.state !== 'verified'
  );
}
