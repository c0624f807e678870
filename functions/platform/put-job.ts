import type {Transaction} from 'firebase-admin/firestore';
import {
  builtInStandards,
  normalizeKey,
  isSameJson,
  rankOf,
  type JobInput,
} from '../../domain';
import type {Backend} from '../core/backend';
import type {Collections, StoredJob} from '../core/collections';
import {invalid, Refusal} from '../core/refusal';
import {entryStampedFor, lotIdOf, stampFor} from '../lots/lots';

const unstarted = {
  state: 'assigned',
  open: true,
  startedRevision: null,
  nextRevision: 0,
  lastHash: null,
  inspectionIds: [],
  cancelledAt: null,
  cancelReason: null,
  decidedAt: null,
  decisionReason: null,
} satisfies Partial<StoredJob>;

/** Copies the grade table onto the job, so that the phone has it offline. */
function withTable(input: JobInput): JobInput {
  const builtIn = Object.values(builtInStandards).find(
    ({id}) => id === normalizeKey(input.standard),
  );
  const table = input.standardTable ?? builtIn;
  if (!table) {
    return input;
  }
  if (table.commodity !== input.commodity) {
    const field = input.standardTable ? 'standardTable' : 'standard';
    throw invalid(
      field,
      `This standard is for ${table.commodity}, and the job is for ${input.commodity}`,
    );
  }
  return {
    ...input,
    standard: builtIn?.id ?? input.standard,
    standardTable: table,
    requestedGrade:
      table.grades[rankOf(table, input.requestedGrade)] ?? input.requestedGrade,
  };
}

function refuseLateChange(before: StoredJob, input: JobInput): void {
  if (!before.open) {
    throw new Refusal('conflict', 'This job is closed. Issue a new one.');
  }
  const differs = (key: keyof JobInput) => {
    const [was, is] = [before[key], input[key]].map(value =>
      typeof value === 'string' ? normalizeKey(value) : value,
    );
    return !isSameJson(was, is);
  };
  const fixed = (
    [
      'lotRef',
      'warehouseId',
      'warehouseLat',
      'warehouseLng',
      'commodity',
      'standard',
      'standardTable',
    ] as const
  ).find(differs);
  const advice = 'Cancel the job and issue a new one.';
  if (fixed && before.startedRevision !== null) {
    throw new Refusal(
      'conflict',
      `${fixed} cannot change once the job has been started. ${advice}`,
      fixed,
    );
  }
  if (before.inspectorId !== input.inspectorId && before.nextRevision > 0) {
    throw new Refusal(
      'conflict',
      `inspectorId cannot change once a record counts. ${advice}`,
      'inspectorId',
    );
  }
}

/** Makes the job its lot's open job, and lets go of the lot that it had before. */
async function claimLot(
  db: Collections,
  tx: Transaction,
  job: StoredJob,
  before: StoredJob | undefined,
) {
  const lotRef = db.lots.doc(lotIdOf(job));
  const lot = (await tx.get(lotRef)).data();
  if (lot?.jobId && lot.jobId !== job.id) {
    throw new Refusal(
      'conflict',
      `This lot already has an open job, ${lot.jobId}.`,
      'lotRef',
    );
  }
  if (before && lotIdOf(before) !== lotRef.id) {
    const formerEntry = await entryStampedFor(db, tx, job.id);
    tx.update(db.lots.doc(lotIdOf(before)), {jobId: null});
    if (formerEntry) {
      tx.update(db.warehouseEntries.doc(formerEntry.id), stampFor(undefined));
    }
  }
  tx.set(lotRef, {jobId: job.id}, {merge: true});
  if (lot?.entryId) {
    tx.update(db.warehouseEntries.doc(lot.entryId), stampFor(job));
  }
}

/** Assigns, edits or reassigns. A repeat changes nothing. */
export function putJob(
  {db, now}: Backend,
  id: string,
  sent: JobInput,
): Promise<StoredJob> {
  const input = withTable(sent);
  const ref = db.jobs.doc(id);
  return db.transact(async tx => {
    const [jobDoc, inspector] = await Promise.all([
      tx.get(ref),
      db.inspectors.doc(input.inspectorId).get(),
    ]);
    if (!inspector.exists) {
      throw invalid(
        'inspectorId',
        'There is no such inspector. PUT the inspector first',
      );
    }
    const before = jobDoc.data();
    if (before && isSameJson({...before, ...input}, before)) {
      return before;
    }
    if (before) {
      refuseLateChange(before, input);
    }
    const job: StoredJob = {
      ...(before ?? unstarted),
      ...input,
      id,
      state:
        before?.inspectorId === input.inspectorId ? before.state : 'assigned',
      lotRefKey: normalizeKey(input.lotRef),
      updatedAt: now().toISOString(),
    };
    await claimLot(db, tx, job, before);
    tx.set(ref, job);
    return job;
  });
}
