import {
  blankDraft,
  draftFrom,
  isLicenceValid,
  readDraft,
  sealRecord,
  type Draft,
  type InspectionRecord,
  type Inspector,
  type Job,
  type Start,
} from '../../../domain';
import {createLine} from '../../shared/utils/async.utils';
import {Problem} from '../../shared/utils/problem.utils';
import type {TrustedClock} from '../clock/clock.trusted';
import type {CryptoService} from '../crypto/crypto.service';
import {isWorkable, type JobsStore} from '../jobs/jobs.store';
import type {Cabinet} from '../storage/storage.cabinet';
import {outlineOf} from './work.outline';
import {
  draftOf,
  findSealed,
  sealedIn,
  type DraftItem,
  type SealedItem,
  type WorkItem,
} from './work.types';

interface WorkParts {
  cabinet: Cabinet;
  inspector(): Inspector;
  jobs: JobsStore;
  clock: TrustedClock;
  crypto: CryptoService;
}

export type WorkStore = ReturnType<typeof openWorkStore>;

/** Drafts and the outbox, by job id. */
export function openWorkStore({
  cabinet,
  inspector,
  jobs,
  clock,
  crypto,
}: WorkParts) {
  const items = cabinet.shelf<WorkItem>(`${inspector().id}/work/`);
  // A second tap waits for the first, and then finds its work done.
  const inLine = createLine();
  // A draft takes no edit while it is sealed: the edit would be saved, and then overwritten.
  let sealing: string | null = null;
  const itemFor = (jobId: string) => items.get().get(jobId);

  function workableJob(jobId: string): Job {
    const saved = jobs.saved.get().get(jobId);
    if (!saved || !isWorkable(saved)) {
      throw new Problem('This job is no longer open to you.');
    }
    if (!isLicenceValid(inspector().licenceExpiry, clock.now())) {
      throw new Problem('Your licence has expired.');
    }
    return saved.job;
  }

  const commitDraft = (draft: Draft, uploaded: string[] = []) =>
    items.commit(draft.jobId, {syncState: 'draft', draft, uploaded});

  async function queue({draft, uploaded}: DraftItem): Promise<void> {
    const job = workableJob(draft.jobId);
    const {findings} = readDraft(draft, job);
    if (!findings) {
      throw new Problem('The form has faults. Go back and mend them.');
    }
    const record = await sealRecord(
      {id: draft.id, findings, job, now: clock.now()},
      crypto.sha256,
    );
    const sequence = (sealedIn(items.get()).at(-1)?.sequence ?? 0) + 1;
    await items.commit(job.id, {
      syncState: 'queued',
      record,
      sequence,
      uploaded,
      failure: null,
    });
  }

  return {
    items,
    outline: outlineOf(items),

    /** Begins a draft, filled in from the last record if this is a revision. */
    start: (jobId: string, start: Start, last: InspectionRecord | null) =>
      inLine(async () => {
        const job = workableJob(jobId);
        const item = itemFor(jobId);
        if (
          !item ||
          (item.syncState === 'sent' && item.record.revision < job.nextRevision)
        ) {
          const id = crypto.randomUuid();
          await commitDraft(
            last ? draftFrom(id, last, start) : blankDraft(id, job, start),
            last?.photoIds,
          );
        }
      }),

    edit(jobId: string, change: (draft: Draft) => Draft): void {
      const item = itemFor(jobId);
      if (item?.syncState === 'draft' && sealing !== jobId) {
        items.put([jobId, {...item, draft: change(item.draft)}]);
      }
    },

    /** Seals the draft and queues it in one write, and gives the record's id. */
    submit: (jobId: string) =>
      inLine(async (): Promise<string> => {
        const item = itemFor(jobId);
        if (!item) {
          throw new Problem('This job has no draft.');
        }
        if (item.syncState !== 'draft') {
          return item.record.id;
        }
        sealing = jobId;
        await queue(item).finally(() => (sealing = null));
        return item.draft.id;
      }),

    /** Turns a failed record back into a draft, under a new id. */
    reopen: (
      jobId: string,
      adjust: (draft: Draft, uploaded: string[]) => Promise<Draft>,
    ) =>
      inLine(async () => {
        const item = itemFor(jobId);
        if (item?.syncState === 'failed') {
          workableJob(jobId);
          const draft = draftFrom(crypto.randomUuid(), item.record);
          await commitDraft(await adjust(draft, item.uploaded), item.uploaded);
        }
      }),

    /** Deletes a draft, a failed record or an unreadable value, and never a queued record. */
    discard: (jobId: string) =>
      inLine(async () => {
        const item = itemFor(jobId);
        if (!item || draftOf(item) || item.syncState === 'failed') {
          await items.commit(jobId, null);
        }
      }),

    /** Lets go of a sent record, once history holds it. */
    retire: (inspectionId: string) =>
      inLine(async () => {
        const item = findSealed(items.get(), inspectionId);
        if (item?.syncState === 'sent') {
          await items.commit(item.record.jobId, null);
        }
      }),

    markUploads(jobId: string, change: (uploaded: string[]) => string[]): void {
      const item = itemFor(jobId);
      const uploaded = change(item?.uploaded ?? []);
      if (item && uploaded.join() !== item.uploaded.join()) {
        items.put([jobId, {...item, uploaded}]);
      }
    },

    markOutcome(
      inspectionId: string,
      outcome: Pick<SealedItem, 'syncState' | 'failure'>,
    ): void {
      const item = findSealed(items.get(), inspectionId);
      if (item) {
        items.put([item.record.jobId, {...item, ...outcome}]);
      }
    },
  };
}
