import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import type {Backend} from '../core/backend';

type EventType =
  | 'inspection.submitted'
  | 'inspection.verified'
  | 'inspection.mismatch'
  | 'job.certified'
  | 'job.rejected'
  | 'warehouse_entry.corrected';

/** Stores a webhook in the transaction of the change that it tells of. */
export function queueEvent(
  {db, now}: Backend,
  tx: Transaction,
  type: EventType,
  data: object,
): void {
  tx.create(db.webhookEvents.doc(), {
    body: JSON.stringify({type, timestamp: now(), data}),
    attempts: 0,
    nextAttemptAt: Timestamp.fromDate(now()),
  });
}
