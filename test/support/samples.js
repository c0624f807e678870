// Plain values that every suite builds on.
import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {
  blankDraft,
  builtInStandards,
  readDraft,
  sealRecord,
} from '../../domain';
import {amina, sampleJob} from '../../dev/sample-data';

export const sha256 = data => createHash('sha256').update(data).digest('hex');

export const unique = prefix => `${prefix}-${randomBytes(4).toString('hex')}`;

export const jpeg = (size = 2000) =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(size - 3)]);

export function anInspector(changes) {
  const id = unique('inspector');
  return {...amina, id, email: `${id}@lotseal.test`, active: true, ...changes};
}

/** 200 bags of maize at 50 kg, at a warehouse of its own, as the platform would send it. */
export function aJobInput(inspector, changes) {
  return {
    ...sampleJob(412),
    id: unique('job'),
    warehouseId: unique('store'),
    inspectorId: inspector.id,
    ...changes,
  };
}

/** The same job as the server stores it. */
export function aJob(inspector = amina, changes = {}) {
  const input = aJobInput(inspector, changes);
  return {
    ...input,
    standardTable: builtInStandards[input.standard] ?? null,
    aflatoxinLimitPpb: null,
    timeZone: 'Africa/Lagos',
    state: 'assigned',
    open: true,
    startedRevision: null,
    nextRevision: 0,
    lastHash: null,
    inspectionIds: [],
    cancelledAt: null,
    cancelReason: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...changes,
  };
}

export const aStart = (job, changes) => ({
  startedAt: new Date().toISOString(),
  startLat: job.warehouseLat,
  startLng: job.warehouseLng,
  gpsAccuracyM: 12,
  distanceM: 0,
  distanceReason: null,
  mocked: false,
  ...changes,
});

/** Fills in the least that a maize record needs. */
export const filledIn = (draft, {quantity, quality, ...rest} = {}) => ({
  ...draft,
  quantity: {
    ...draft.quantity,
    bagsCounted: '200',
    avgBagKg: '50',
    ...quantity,
  },
  quality: {
    ...draft.quality,
    moisturePct: '12.5',
    foreignMatterPct: '0.4',
    damagedPct: '2',
    aflatoxinPpb: '4',
    grade: 'Grade 1',
    ...quality,
  },
  ...rest,
});

export const aDraft = (job, {start, ...changes} = {}) =>
  filledIn(blankDraft(randomUUID(), job, aStart(job, start)), changes);

export function aRecord(job, {now = new Date(), ...changes} = {}) {
  const draft = aDraft(job, changes);
  const {findings, faults} = readDraft(draft, job);
  if (!findings) {
    throw new Error(`The sample draft has faults: ${JSON.stringify(faults)}`);
  }
  return sealRecord({id: draft.id, findings, job, now}, sha256);
}
