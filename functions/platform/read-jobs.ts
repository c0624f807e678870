import {FieldPath} from 'firebase-admin/firestore';
import {
  normalizeKey,
  entrySchema,
  jobSchema,
  type JobState,
} from '../../domain';
import type {Backend} from '../core/backend';
import {found} from '../core/refusal';
import {lotIdOf} from '../lots/lots';

interface JobSearch {
  state?: JobState;
  lotRef?: string;
  cursor?: string;
  limit: number;
}

/** Everything known of a job's lot, with its records exactly as they were sealed. */
export async function traceJob({db}: Backend, id: string) {
  const [jobDoc, inspections, verifications] = await Promise.all([
    db.jobs.doc(id).get(),
    db.inspections.where('jobId', '==', id).get(),
    db.verifications.where('jobId', '==', id).get(),
  ]);
  const job = found(jobDoc.data(), 'job');
  const entryId = (await db.lots.doc(lotIdOf(job)).get()).data()?.entryId;
  const entry = entryId
    ? (await db.warehouseEntries.doc(entryId).get()).data()
    : undefined;
  return {
    job: jobSchema.parse(job),
    warehouseEntry: entry ? entrySchema.parse(entry) : null,
    inspections: inspections.docs
      .toSorted((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
      .map(doc => doc.data()),
    verifications: verifications.docs
      .map(doc => doc.data())
      .sort((a, b) => a.revision - b.revision),
  };
}

export async function listJobs(
  {db}: Backend,
  {state, lotRef, cursor, limit}: JobSearch,
) {
  let query = db.jobs.limit(limit + 1);
  if (state) {
    query = query.where('state', '==', state);
  }
  if (lotRef) {
    query = query.where('lotRefKey', '==', normalizeKey(lotRef));
  }
  query = query.orderBy(FieldPath.documentId());
  const {docs} = await (cursor ? query.startAfter(cursor) : query).get();
  const jobs = docs.slice(0, limit).map(doc => jobSchema.parse(doc.data()));
  return {jobs, nextCursor: (docs.length > limit && jobs.at(-1)?.id) || null};
}
