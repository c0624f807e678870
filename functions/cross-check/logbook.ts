import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {LogbookEntry} from '../../domain';
import type {Collections} from '../core/collections';

/** Every write takes the commit time, so that phones see it past their cursor. */
export function writeLogbook(
  db: Collections,
  tx: Transaction,
  line: Partial<LogbookEntry> & Pick<LogbookEntry, 'inspectionId'>,
): void {
  tx.set(
    db.logbook.doc(line.inspectionId),
    {...line, changedAt: FieldValue.serverTimestamp()},
    {merge: true},
  );
}
