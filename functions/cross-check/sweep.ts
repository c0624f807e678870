import type {Backend} from '../core/backend';
import {pagesOf} from '../core/pages';
import {logFailure} from '../core/refusal';
import {receiveRecord} from './receive-record';
import {deadlineOf, recheck} from './settle';

// The most values that one `in` filter takes.
const PAGE = 30;

/** One record's failure must not hold up the rest. */
async function attemptAll(attempts: Promise<void>[]): Promise<void> {
  await Promise.all(
    attempts.map(attempt =>
      attempt.catch(error => logFailure('sweep item failed', error)),
    ),
  );
}

/** A record whose trigger was lost is one that its waiting job has not counted. */
async function receiveLostRecords(backend: Backend): Promise<void> {
  const {db} = backend;
  const waitingJobs = db.jobs
    .where('open', '==', true)
    .where('state', 'in', ['assigned', 'in_progress', 'mismatch'])
    .select('inspectionIds');
  for await (const jobs of pagesOf(waitingJobs, PAGE)) {
    const counted = new Set<string>(
      jobs.flatMap(job => job.get('inspectionIds')),
    );
    const {docs} = await db.inspections
      .where(
        'jobId',
        'in',
        jobs.map(job => job.id),
      )
      .get();
    await attemptAll(
      docs
        .filter(doc => !counted.has(doc.id))
        .map(doc => receiveRecord(backend, doc)),
    );
  }
}

async function recheckWaitingRecords(backend: Backend): Promise<void> {
  const {db} = backend;
  for await (const checks of pagesOf(db.pendingChecks, PAGE)) {
    const {docs} = await db.warehouseEntries
      .where(
        'jobId',
        'in',
        checks.map(check => check.id),
      )
      .get();
    const arrived = new Set(docs.map(doc => doc.data().jobId));
    const due = checks.filter(
      check =>
        arrived.has(check.id) || backend.now() >= deadlineOf(check.data()),
    );
    await attemptAll(due.map(check => recheck(backend, check.id)));
  }
}

/** The safety net under the trigger and under an entry's arrival. */
export async function sweepRecords(backend: Backend): Promise<void> {
  await recheckWaitingRecords(backend);
  await receiveLostRecords(backend);
}
