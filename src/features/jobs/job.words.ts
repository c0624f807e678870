import {countOf, measure, type Job} from '../../../domain';
import {
  isWorkable,
  type JobTerms,
  type SavedJob,
} from '../../services/jobs/jobs.store';
import type {WorkItem} from '../../services/work/work.types';
import type {NoticeWords, Status} from '../../shared/components';
import {commodityWords, momentWords} from '../../shared/utils/words.utils';

export type WorkState = WorkItem['syncState'] | undefined;

/** The job's state, brought forward by work that the server has not seen yet. */
export function statusOf(saved: SavedJob, work: WorkState): Status {
  if (!work || !isWorkable(saved)) {
    return saved.withdrawn ?? saved.job.state;
  }
  return (
    {
      draft: 'in_progress',
      queued: 'queued',
      sent: 'submitted',
      failed: 'failed',
    } as const
  )[work];
}

export function withdrawalNotice(
  {job, withdrawn}: SavedJob,
  work?: WorkState,
): NoticeWords {
  const reason = job.cancelReason && `Reason: ${job.cancelReason}`;
  return {
    tone: 'waiting',
    title: `Lot ${job.lotRef} was ${withdrawn}`,
    message: [reason, work === 'draft' && 'Your draft is kept, read-only.']
      .filter(Boolean)
      .join('\n'),
  };
}

const termWords: Record<keyof JobTerms, [label: string, (job: Job) => string]> =
  {
    dueAt: ['Due', job => momentWords(job.dueAt, job.timeZone)],
    declaredKg: ['Declared weight', job => measure(job.declaredKg, 'kg')],
    declaredBags: ['Declared bags', job => countOf(job.declaredBags, 'bag')],
    lotRef: ['Lot', job => job.lotRef],
    warehouseName: ['Warehouse', job => job.warehouseName],
    commodity: ['Commodity', job => commodityWords(job.commodity)],
    requestedGrade: ['Grade requested', job => job.requestedGrade],
  };

/** "Declared weight: 9,000 kg (was 10,000 kg)" for each term that has changed. */
export function changesTo({job, was}: SavedJob): string[] {
  return Object.entries(termWords)
    .filter(([term]) => term in was)
    .map(
      ([, [label, words]]) =>
        `${label}: ${words(job)} (was ${words({...job, ...was})})`,
    );
}
