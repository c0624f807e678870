import type {Transaction} from 'firebase-admin/firestore';
import {normalizeKey, isJobOpen, type Job} from '../../domain';
import type {Backend} from '../core/backend';
import type {Collections, StoredEntry, StoredJob} from '../core/collections';
import {sha256} from '../core/digest';

/** A lot is a warehouse and a reference. Hashed, because a reference may contain "/". */
export function lotIdOf(lot: {warehouseId: string; lotRef: string}): string {
  return sha256(
    JSON.stringify([lot.warehouseId, lot.lotRef].map(normalizeKey)),
  );
}

/** What lets the open job's inspector, and nobody else, read the lot's entry. */
export function stampFor(job: Job | undefined) {
  return {inspectorId: job?.inspectorId ?? null, jobId: job?.id ?? null};
}

export async function entryStampedFor(
  db: Collections,
  tx: Transaction,
  jobId: string,
): Promise<StoredEntry | undefined> {
  return (
    await tx.get(db.warehouseEntries.where('jobId', '==', jobId).limit(1))
  ).docs[0]?.data();
}

/** Writes a change to an open job. One that closes it frees its lot and its entry. */
export function moveJob(
  {db, now}: Backend,
  tx: Transaction,
  changed: StoredJob,
  entry: StoredEntry | undefined,
): StoredJob {
  const job = {
    ...changed,
    open: isJobOpen(changed),
    updatedAt: now().toISOString(),
  };
  tx.set(db.jobs.doc(job.id), job);
  if (!job.open) {
    tx.update(db.lots.doc(lotIdOf(job)), {jobId: null});
    if (entry) {
      tx.update(db.warehouseEntries.doc(entry.id), stampFor(undefined));
    }
  }
  return job;
}
