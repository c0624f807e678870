import type {Transaction} from 'firebase-admin/firestore';
import {
  crossCheck,
  ENTRY_WAIT,
  entrySchema,
  NO_ENTRY_REASON,
  type Verification,
} from '../../domain';
import type {Backend} from '../core/backend';
import type {PendingCheck, StoredEntry, StoredJob} from '../core/collections';
import {entryStampedFor, moveJob} from '../lots/lots';
import {queueEvent} from '../webhooks/events';
import {writeLogbook} from './logbook';

type Finding = Pick<
  Verification,
  'result' | 'qtyDiffPct' | 'reasons' | 'warehouseEntry'
>;

export function deadlineOf({line}: PendingCheck): Date {
  return new Date(Date.parse(line.receivedAt) + ENTRY_WAIT);
}

function decide(
  check: PendingCheck,
  entry: StoredEntry | undefined,
  now: Date,
): Finding | null {
  const mismatch = (reasons: string[]): Finding => ({
    result: 'mismatch',
    qtyDiffPct: null,
    reasons,
    warehouseEntry: null,
  });
  if (check.audit.problems.length > 0) {
    return mismatch(check.audit.problems);
  }
  if (entry && new Date(entry.loggedAt) < deadlineOf(check)) {
    return {
      ...crossCheck(check.line, entry),
      warehouseEntry: entrySchema.parse(entry),
    };
  }
  return now >= deadlineOf(check) ? mismatch([NO_ENTRY_REASON]) : null;
}

/**
 * Writes the verification, the job's state, the logbook and the webhook
 * together. False, with nothing written, while the record must still wait.
 */
export function settle(
  backend: Backend,
  tx: Transaction,
  {
    job,
    check,
    entry,
  }: {job: StoredJob; check: PendingCheck; entry: StoredEntry | undefined},
): boolean {
  const now = backend.now();
  const finding = decide(check, entry, now);
  if (!finding) {
    return false;
  }
  const {line, audit} = check;
  const {warehouseEntry, ...verdict} = {
    ...finding,
    decidedAt: now.toISOString(),
  };
  const state = verdict.result === 'match' ? 'verified' : 'mismatch';
  const verification: Verification = {
    inspectionId: line.inspectionId,
    inspectorId: line.inspectorId,
    jobId: job.id,
    revision: line.revision,
    receivedAt: line.receivedAt,
    ...verdict,
    flags: audit.flags,
    suggestion: audit.suggestion,
    warehouseEntry,
  };
  tx.create(backend.db.verifications.doc(line.inspectionId), verification);
  writeLogbook(backend.db, tx, {
    ...line,
    finalState: state,
    waitingUntil: null,
    verdict,
  });
  moveJob(backend, tx, {...job, state}, entry);
  queueEvent(backend, tx, `inspection.${state}`, {jobId: job.id, verification});
  return true;
}

/** Tries again for the job's waiting record, if it has one. */
export function recheck(backend: Backend, jobId: string): Promise<void> {
  const {db} = backend;
  return db.transact(async tx => {
    const [jobDoc, checkDoc, entry] = await Promise.all([
      tx.get(db.jobs.doc(jobId)),
      tx.get(db.pendingChecks.doc(jobId)),
      entryStampedFor(db, tx, jobId),
    ]);
    const [job, check] = [jobDoc.data(), checkDoc.data()];
    if (job && check && settle(backend, tx, {job, check, entry})) {
      tx.delete(checkDoc.ref);
    }
  });
}
