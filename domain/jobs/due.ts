import {daysBetween, LAGOS} from '../time/calendar';

export type DueGroup = 'overdue' | 'today' | 'upcoming';

export function dueGroup(
  job: {dueAt: string; timeZone?: string | null},
  now: Date,
): DueGroup {
  const dueAt = new Date(job.dueAt);
  if (now > dueAt) {
    return 'overdue';
  }
  return daysBetween(now, dueAt, job.timeZone ?? LAGOS) === 0
    ? 'today'
    : 'upcoming';
}
