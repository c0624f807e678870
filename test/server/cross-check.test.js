import {DAY, hashRecord, HOUR, lagosDay, MINUTE} from '../../domain';
import {sweepRecords} from '../../functions/cross-check/sweep';
import {aRecord, sha256} from '../support/samples';
import {Server} from './support/server';

const short = {quantity: {bagsCounted: '190'}};

let server;
beforeEach(async () => {
  server = await Server.withInspector();
});

const stateOf = async record =>
  (await server.read('logbook', record.id)).finalState;
const verdictOn = record => server.read('verifications', record.id);

test('a matching record is verified, though its Start never arrived', async () => {
  const job = await server.assign();
  const record = await server.submit(job);
  expect(await server.trace(job)).toMatchObject({
    job: {state: 'verified', nextRevision: 1, lastHash: record.recordHash},
    inspections: [record],
    verifications: [
      {
        result: 'match',
        qtyDiffPct: 0,
        reasons: [],
        flags: [],
        suggestion: {grade: 'Grade 1'},
        warehouseEntry: {netKg: 10000},
      },
    ],
  });
  expect(await server.read('logbook', record.id)).toMatchObject({
    finalState: 'verified',
    recordHash: record.recordHash,
    netKg: 10000,
  });
});

test('a trigger delivered twice at once, and again late, changes nothing twice', async () => {
  const job = await server.assign();
  const record = await aRecord(job);
  const trigger = await server.store(record);
  await Promise.all([trigger(), trigger()]);
  await server.decide(job, record.id, 'certified');
  await trigger();

  expect((await server.trace(job)).job).toMatchObject({
    state: 'certified',
    inspectionIds: [record.id],
  });
  expect(await server.eventTypes()).toEqual([
    'inspection.submitted',
    'inspection.verified',
    'job.certified',
  ]);
});

test.each([
  ['at once', (first, second) => Promise.all([second(), first()])],
  ['out of order', (first, second) => second().then(first)],
])(
  'of two phones racing on one revision the first to arrive counts, with triggers %s',
  async (_, deliver) => {
    const job = await server.assign();
    const [first, second] = [await aRecord(job, short), await aRecord(job)];
    await deliver(await server.store(first), await server.store(second));

    expect([await stateOf(first), await stateOf(second)]).toEqual([
      'mismatch',
      'superseded',
    ]);
    expect(await server.trace(job)).toMatchObject({
      job: {nextRevision: 1},
      inspections: [first, second],
      verifications: [{inspectionId: first.id}],
    });
  },
);

test('a revision racing a decision moves nothing', async () => {
  const job = await server.assign();
  const verified = await server.submit(job);
  const revision = await aRecord((await server.trace(job)).job, short);
  const trigger = await server.store(revision);
  await Promise.all([trigger(), server.decide(job, verified.id, 'certified')]);

  expect([
    await stateOf(verified),
    await stateOf(revision),
    (await server.trace(job)).job.state,
  ]).toEqual(['certified', 'superseded', 'certified']);
});

test('a mismatch at revision 3 closes the job and frees the lot', async () => {
  const job = await server.assign();
  const open = [];
  for (let revision = 0; revision <= 3; revision++) {
    await server.submit(job, short);
    open.push((await server.trace(job)).job.open);
  }
  expect(open).toEqual([true, true, true, false]);
  expect((await server.trace(job)).warehouseEntry.inspectorId).toBeNull();
  expect((await server.putJob({...job, id: 'second'})).status).toBe(200);
});

describe('with no warehouse entry', () => {
  let job, record, receivedAt;
  beforeEach(async () => {
    job = await server.assign({entry: null});
    record = await server.submit(job);
    receivedAt = Date.parse(
      (await server.read('logbook', record.id)).receivedAt,
    );
  });

  test('an entry at 71 h 59 min verifies at once', async () => {
    server.time = receivedAt + 72 * HOUR - MINUTE;
    await sweepRecords(server.backend);
    expect(await server.read('logbook', record.id)).toMatchObject({
      finalState: 'submitted',
      waitingUntil: new Date(receivedAt + 72 * HOUR).toISOString(),
    });
    await server.putEntry(job);
    expect(await server.read('logbook', record.id)).toMatchObject({
      finalState: 'verified',
      waitingUntil: null,
    });
  });

  test.each([
    ['the sweep comes first', () => sweepRecords(server.backend)],
    ['a late entry comes first', () => server.putEntry(job)],
  ])('none by 72 h is a mismatch, if %s', async (_, next) => {
    server.time = receivedAt + 72 * HOUR;
    await next();
    expect(await server.trace(job)).toMatchObject({
      job: {state: 'mismatch', open: true},
      verifications: [{reasons: ['no warehouse entry']}],
    });
  });

  test('cancelling the job ends the wait', async () => {
    await server.cancel(job);
    await server.putEntry(job);
    expect([
      await stateOf(record),
      await verdictOn(record),
      await server.all('pendingChecks'),
    ]).toEqual(['cancelled', undefined, []]);
  });
});

test('the sweep finds records whose triggers were lost, and times them out, across pages', async () => {
  for (let count = 0; count < 35; count++) {
    await server.store(await aRecord(await server.assign({entry: null})));
  }
  await sweepRecords(server.backend);
  expect(await server.all('pendingChecks')).toHaveLength(35);

  server.time = Date.now() + 73 * HOUR;
  await sweepRecords(server.backend);
  expect([
    (await server.all('verifications')).length,
    await server.all('pendingChecks'),
  ]).toEqual([35, []]);
});

const rehashed = async record => ({
  ...record,
  recordHash: await hashRecord(record, sha256),
});
const absentPhoto = {
  id: '0b0e5f0c-54a1-4c0e-9d57-3f2a6c1e8b44',
  sha256: sha256(''),
  takenAt: '2027-01-01T00:00:00.000Z',
  lat: 1,
  lng: 1,
};

test.each([
  [
    'an altered record',
    record => ({...record, notes: 'edited'}),
    /^record hash does not match/,
  ],
  [
    'a figure past its limit',
    record => rehashed({...record, moisturePct: 101}),
    /^moisture is not valid/,
  ],
  [
    'notes past their limit',
    record => rehashed({...record, notes: 'x'.repeat(5001)}),
    /^record is not valid \(notes/,
  ],
  [
    'a photo that never came',
    record =>
      rehashed({...record, photos: [absentPhoto], photoIds: [absentPhoto.id]}),
    /^photo 1 is missing/,
  ],
  [
    'a record sealed after the licence expired',
    record => rehashed({...record, submittedAt: '2999-01-01T00:00:00.000Z'}),
    /^sealed after the licence/,
  ],
  [
    'a record with nothing in it',
    ({id, jobId, inspectorId, revision}) => ({
      id,
      jobId,
      inspectorId,
      revision,
    }),
    /^record is not valid/,
  ],
  [
    'a figure that is no number',
    record => ({...record, netKg: NaN}),
    /^record is not valid \(netKg/,
  ],
])(
  '%s is a mismatch with that reason, and can be revised',
  async (_, spoil, reason) => {
    const job = await server.assign();
    const record = await spoil(await aRecord(job));
    await (
      await server.store(record)
    )();
    expect((await verdictOn(record)).reasons[0]).toMatch(reason);
    expect(await stateOf(await server.submit(job))).toBe('verified');
  },
);

test.each([
  [
    'started_far_away',
    {start: {startLat: 12.2, distanceReason: 'The pin is wrong'}},
  ],
  ['mocked_position', {start: {mocked: true}}],
  [
    'grade_above_suggestion',
    {quality: {damagedPct: '9', gradeReason: 'Screened since'}},
  ],
  ['aflatoxin_over_limit', {quality: {aflatoxinPpb: '10.5'}}],
  [
    'live_insects',
    {quality: {conditions: [{kind: 'liveInsects', photoId: null}]}},
  ],
])('%s is flagged, and is no mismatch', async (flag, changes) => {
  expect(
    await verdictOn(await server.submit(await server.assign(), changes)),
  ).toMatchObject({result: 'match', flags: [flag]});
});

test('a record sealed before the licence expired and received after is accepted and flagged', async () => {
  const yesterday = new Date(Date.now() - DAY);
  await server.enrol({...server.inspector, licenceExpiry: lagosDay(yesterday)});
  const record = await server.submit(await server.assign(), {now: yesterday});
  expect(await verdictOn(record)).toMatchObject({
    result: 'match',
    flags: ['received_after_licence_expired'],
  });
});

test('a photo used again is flagged on another job, even under a new id, and not on a revision', async () => {
  const token = await server.idToken();
  const {photo, bytes} = await server.upload(token);
  const job = await server.assign();
  await server.submit(job, {...short, photos: [photo]});
  const revision = await server.submit(job, {photos: [photo]});
  const elsewhere = await server.submit(await server.assign(), {
    photos: [(await server.upload(token, bytes)).photo],
  });

  expect([
    (await verdictOn(revision)).flags,
    (await verdictOn(elsewhere)).flags,
  ]).toEqual([[], ['photo_used_for_another_job']]);
});

test('a correction never rewrites a verification: the platform is told', async () => {
  const job = await server.assign();
  await server.submit(job);
  await server.putEntry(job);
  await server.putEntry(job, {netKg: 9000});

  expect(await server.trace(job)).toMatchObject({
    job: {state: 'verified'},
    warehouseEntry: {netKg: 9000},
    verifications: [{warehouseEntry: {netKg: 10000}}],
  });
  expect(await server.eventTypes()).toEqual([
    'inspection.submitted',
    'inspection.verified',
    'warehouse_entry.corrected',
  ]);
});
