import type {Transaction} from 'firebase-admin/firestore';
import {awaitsRecord, jobSchema, type Decision} from '../../domain';
import type {Backend} from '../core/backend';
import type {Collections, StoredJob} from '../core/collections';
import {found, Refusal} from '../core/refusal';
import {writeLogbook} from '../cross-check/logbook';
import {entryStampedFor, moveJob} from '../lots/lots';
import {queueEvent} from '../webhooks/events';

async function readOpenJob(db: Collections, tx: Transaction, id: string) {
  const [doc, entry] = await Promise.all([
    tx.get(db.jobs.doc(id)),
    entryStampedFor(db, tx, id),
  ]);
  const job = found(doc.data(), 'job');
  if (!job.open) {
    throw new Refusal(
      'conflict',
      `This job is already closed (${job.cancelledAt ? 'cancelled' : job.state}).`,
    );
  }
  return {job, entry};
}

export function cancelJob(
  backend: Backend,
  id: string,
  reason: string,
): Promise<StoredJob> {
  const {db} = backend;
  return db.transact(async tx => {
    const {job, entry} = await readOpenJob(db, tx, id);
    const at = backend.now().toISOString();
    const inspectionId = job.inspectionIds.at(-1);
    if (inspectionId && !awaitsRecord(job)) {
      tx.delete(db.pendingChecks.doc(id));
      writeLogbook(db, tx, {
        inspectionId,
        finalState: 'cancelled',
        waitingUntil: null,
        outcome: {at, reason},
      });
    }
    return moveJob(
      backend,
      tx,
      {...job, cancelledAt: at, cancelReason: reason},
      entry,
    );
  });
}

export function decideJob(
  backend: Backend,
  id: string,
  {inspectionId, decision, reason}: Decision,
): Promise<StoredJob> {
  const {db} = backend;
  return db.transact(async tx => {
    const {job, entry} = await readOpenJob(db, tx, id);
    if (job.state !== 'verified') {
      throw new Refusal(
        'conflict',
        `Only a verified job can be decided. This one is ${job.state}.`,
      );
    }
    if (job.inspectionIds.at(-1) !== inspectionId) {
      throw new Refusal(
        'conflict',
        "inspectionId is not the job's current verified record.",
        'inspectionId',
      );
    }
    const at = backend.now().toISOString();
    const decided = moveJob(
      backend,
      tx,
      {...job, state: decision, decidedAt: at, decisionReason: reason},
      entry,
    );
    writeLogbook(db, tx, {
      inspectionId,
      finalState: decision,
      outcome: {at, reason},
    });
    queueEvent(backend, tx, `job.${decision}`, {
      jobId: id,
      inspectionId,
      job: jobSchema.parse(decided),
    });
    return decided;
  });
}
