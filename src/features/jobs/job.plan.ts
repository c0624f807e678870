import {
  dueGroup,
  metresBetween,
  searchable,
  searchFor,
  warehouseOf,
  type DueGroup,
  type Job,
  type Point,
} from '../../../domain';
import {
  isHeld,
  isWorkable,
  type SavedJob,
} from '../../services/jobs/jobs.store';
import {cached} from '../../shared/utils/cache.utils';
import type {WorkState} from './job.words';

export type JobGroup = DueGroup | 'submitted' | 'closed';

export interface JobFilters {
  regions: string[];
  commodities: string[];
  order: 'due' | 'nearest';
}

export interface PlannedJob {
  saved: SavedJob;
  work: WorkState;
  group: JobGroup;
  distanceM: number | null;
}

export interface JobSection {
  key: JobGroup;
  data: PlannedJob[];
}

export const noJobFilters: JobFilters = {
  regions: [],
  commodities: [],
  order: 'due',
};

const groupOrder: JobGroup[] = [
  'overdue',
  'today',
  'upcoming',
  'submitted',
  'closed',
];

const textOf = cached((job: Job) =>
  searchable(
    [
      job.lotRef,
      job.producerName,
      job.warehouseName,
      job.region,
      job.commodity,
    ].join(' '),
  ),
);

/** Null for a finished job, which belongs in the Logbook. */
function groupOf(saved: SavedJob, work: WorkState, now: Date): JobGroup | null {
  if (!isHeld(saved)) {
    return work && work !== 'sent' ? 'closed' : null;
  }
  return isWorkable(saved) && work !== 'queued' && work !== 'sent'
    ? dueGroup(saved.job, now)
    : 'submitted';
}

export function planJobs(
  jobs: SavedJob[],
  workOf: (id: string) => WorkState,
  now: Date,
  here: Point | null,
): PlannedJob[] {
  return jobs.flatMap(saved => {
    const work = workOf(saved.job.id);
    const group = groupOf(saved, work, now);
    return group
      ? {
          saved,
          work,
          group,
          distanceM: here && metresBetween(here, warehouseOf(saved.job)),
        }
      : [];
  });
}

export function sectionsOf(
  planned: PlannedJob[],
  query: string,
  {regions, commodities, order}: JobFilters,
): JobSection[] {
  const matches = searchFor(query);
  const allows = (chosen: string[], value: string | null) =>
    chosen.length === 0 || chosen.includes(value ?? '');
  const nearness = ({distanceM}: PlannedJob) =>
    order === 'nearest' ? (distanceM ?? 0) : 0;
  const dueKey = ({saved: {job}}: PlannedJob) => job.dueAt + job.id;
  const shown = planned
    .filter(
      ({saved: {job}}) =>
        allows(regions, job.region) &&
        allows(commodities, job.commodity) &&
        (!query || matches(textOf(job))),
    )
    .sort(
      (a, b) => nearness(a) - nearness(b) || (dueKey(a) < dueKey(b) ? -1 : 1),
    );
  return groupOrder
    .map(key => ({key, data: shown.filter(({group}) => group === key)}))
    .filter(({data}) => data.length > 0);
}
