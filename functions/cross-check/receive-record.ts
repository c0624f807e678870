import type {
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {ZodError} from 'zod';
import {
  auditRecord,
  awaitsRecord,
  hashRecord,
  logbookEntryFor,
  recordSchema,
  recordSummarySchema,
  type Audit,
  type RecordSummary,
} from '../../domain';
import type {Backend} from '../core/backend';
import type {
  Collections,
  PendingCheck,
  StoredEntry,
  StoredJob,
} from '../core/collections';
import {sha256} from '../core/digest';
import {describeIssues} from '../core/refusal';
import {entryStampedFor, moveJob} from '../lots/lots';
import {findRecordPhotos} from '../photos/record-photos';
import {queueEvent} from '../webhooks/events';
import {writeLogbook} from './logbook';
import {deadlineOf, settle} from './settle';

const arrivalOf = (doc: QueryDocumentSnapshot) =>
  `${doc.createTime.valueOf()} ${doc.id}`;

/** Triggers come in any order, so a record gives way to an earlier one that is still unread. */
async function hasEarlierRival(
  db: Collections,
  tx: Transaction,
  record: RecordSummary,
): Promise<boolean> {
  const {docs} = await tx.get(
    db.inspections
      .where('jobId', '==', record.jobId)
      .select('inspectorId', 'revision'),
  );
  const own = docs.find(doc => doc.id === record.id);
  const earlier = docs.filter(
    doc =>
      own &&
      doc.get('revision') === record.revision &&
      doc.get('inspectorId') === record.inspectorId &&
      arrivalOf(doc) < arrivalOf(own),
  );
  const lines = await Promise.all(
    earlier.map(doc => tx.get(db.logbook.doc(doc.id))),
  );
  return lines.some(line => !line.exists);
}

function malformed(error: ZodError): Audit {
  const problems = describeIssues(error).map(
    ({field, problem}) => `record is not valid (${field}: ${problem})`,
  );
  return {problems, flags: [], suggestion: null};
}

/** Moves the job on by one record, to a verdict or to a wait for the entry. */
function count(
  backend: Backend,
  tx: Transaction,
  before: StoredJob,
  check: PendingCheck,
  entry: StoredEntry | undefined,
) {
  const {line} = check;
  const job: StoredJob = {
    ...before,
    state: 'submitted',
    startedRevision: line.revision,
    nextRevision: line.revision + 1,
    lastHash: line.recordHash,
    inspectionIds: [...before.inspectionIds, line.inspectionId],
  };
  if (!settle(backend, tx, {job, check, entry})) {
    moveJob(backend, tx, job, entry);
    tx.set(backend.db.pendingChecks.doc(job.id), check);
    writeLogbook(backend.db, tx, {
      ...line,
      waitingUntil: deadlineOf(check).toISOString(),
    });
  }
}

/** Takes in a record once. Its logbook entry is the sign that this was done. */
export async function receiveRecord(
  backend: Backend,
  doc: QueryDocumentSnapshot,
): Promise<void> {
  const {db} = backend;
  const received = {...doc.data(), id: doc.id};
  const summary = recordSummarySchema.parse(received);
  const parsed = recordSchema.safeParse(received);
  const recomputedHash = parsed.success
    ? await hashRecord(received, sha256)
    : '';
  const receivedAt = doc.createTime.toDate();

  const outcome = await db.transact(async tx => {
    const [jobDoc, inspectorDoc, logged, entry, photos, outrun] =
      await Promise.all([
        tx.get(db.jobs.doc(summary.jobId)),
        db.inspectors.doc(summary.inspectorId).get(),
        tx.get(db.logbook.doc(doc.id)),
        entryStampedFor(db, tx, summary.jobId),
        findRecordPhotos(db, tx, parsed.data),
        hasEarlierRival(db, tx, summary),
      ]);
    const [job, inspector] = [jobDoc.data(), inspectorDoc.data()];
    if (logged.exists || !job || !inspector) {
      return 'ignored';
    }
    photos.keepFor(job.id);
    const line = {
      ...logbookEntryFor(summary, job, 'submitted'),
      receivedAt: receivedAt.toISOString(),
    };

    const isNext =
      job.inspectorId === inspector.id && job.nextRevision === summary.revision;
    if (!awaitsRecord(job) || !isNext || outrun) {
      const cancelled = job.cancelledAt
        ? {at: job.cancelledAt, reason: job.cancelReason}
        : null;
      writeLogbook(db, tx, {
        ...line,
        finalState: cancelled ? 'cancelled' : 'superseded',
        outcome: cancelled,
      });
      return 'set aside';
    }

    const audit = parsed.success
      ? auditRecord(parsed.data, {
          ...photos,
          job,
          licenceExpiry: inspector.licenceExpiry,
          receivedAt,
          recomputedHash,
        })
      : malformed(parsed.error);
    queueEvent(backend, tx, 'inspection.submitted', {
      jobId: job.id,
      inspectionId: doc.id,
      inspection: parsed.success ? received : null,
    });
    count(backend, tx, job, {line, audit}, entry);
    return 'counted';
  });
  logger.info('record received', {
    inspectionId: doc.id,
    jobId: summary.jobId,
    outcome,
  });
}
