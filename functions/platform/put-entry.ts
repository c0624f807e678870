import {entrySchema, isSameJson, type EntryInput} from '../../domain';
import type {Backend} from '../core/backend';
import type {StoredEntry} from '../core/collections';
import {Refusal} from '../core/refusal';
import {recheck} from '../cross-check/settle';
import {lotIdOf, stampFor} from '../lots/lots';
import {queueEvent} from '../webhooks/events';

function storeEntry(backend: Backend, id: string, input: EntryInput) {
  const {db} = backend;
  const ref = db.warehouseEntries.doc(id);
  const lotRef = db.lots.doc(lotIdOf(input));
  return db.transact(async tx => {
    const [entryDoc, lotDoc] = await Promise.all([tx.get(ref), tx.get(lotRef)]);
    const [before, lot] = [entryDoc.data(), lotDoc.data()];
    if (lot?.entryId && lot.entryId !== id) {
      throw new Refusal(
        'conflict',
        `This lot already has an entry, ${lot.entryId}. Correct that one.`,
        'lotRef',
      );
    }
    const job = lot?.jobId
      ? (await tx.get(db.jobs.doc(lot.jobId))).data()
      : undefined;
    if (before && isSameJson({...before, ...input}, before)) {
      return {entry: before, job};
    }
    const usedBy = before
      ? (
          await tx.get(
            db.verifications.where('warehouseEntry.id', '==', id).select(),
          )
        ).docs
      : [];

    const isSameLot = before && lotIdOf(before) === lotRef.id;
    const loggedAt = isSameLot ? before.loggedAt : backend.now().toISOString();
    const entry: StoredEntry = {...input, id, ...stampFor(job), loggedAt};
    tx.set(ref, entry);
    tx.set(lotRef, {entryId: id}, {merge: true});
    if (before && !isSameLot) {
      tx.update(db.lots.doc(lotIdOf(before)), {entryId: null});
    }
    // A verification keeps the entry that it used. The platform judges the correction.
    if (usedBy.length > 0) {
      queueEvent(backend, tx, 'warehouse_entry.corrected', {
        before: entrySchema.parse(before),
        warehouseEntry: entrySchema.parse(entry),
        inspectionIds: usedBy.map(doc => doc.id),
      });
    }
    return {entry, job};
  });
}

/** Creates or corrects a lot's entry, and checks at once a record that waits for it. */
export async function putEntry(
  backend: Backend,
  id: string,
  input: EntryInput,
): Promise<StoredEntry> {
  const {entry, job} = await storeEntry(backend, id, input);
  if (job?.state === 'submitted') {
    await recheck(backend, job.id);
  }
  return entry;
}
