import {functionsUrl, platformKeys} from '../../dev/addresses';
import {builtInStandards} from '../../domain';
import {aJobInput} from '../support/samples';
import {Server} from './support/server';

let server;
beforeEach(async () => {
  server = await Server.withInspector();
});

const put = changes => server.putJob(aJobInput(server.inspector), changes);
const refusal = ({status, body: {error}}) => [status, error?.field];
const start = job =>
  server.backend.db.jobs
    .doc(job.id)
    .update({state: 'in_progress', startedRevision: 0});

test.each([
  ['PUT', '/inspectors/a'],
  ['PUT', '/jobs/a'],
  ['POST', '/jobs/a/cancel'],
  ['POST', '/jobs/a/decision'],
  ['GET', '/jobs/a'],
  ['GET', '/jobs'],
  ['GET', '/photos/a'],
  ['PUT', '/warehouse-entries/a'],
])(
  '%s %s takes only its own platform’s key, and none while that is unset',
  async (method, path) => {
    const statusWith = async key =>
      (await server.platform(method, path, undefined, key)).status;
    const other =
      platformKeys[
        path.startsWith('/warehouse') ? 'certification' : 'warehouse'
      ];
    expect([
      await statusWith(''),
      await statusWith('guess'),
      await statusWith(other),
    ]).toEqual([401, 401, 403]);

    server.backend.settings.keys = {certification: '', warehouse: ''};
    expect([await statusWith(''), await statusWith(other)]).toEqual([401, 401]);
  },
);

test.each([
  [
    {commodity: ' MAIZE ', standard: ' GCX-Maize-2019'},
    {
      commodity: 'maize',
      standard: 'gcx-maize-2019',
      standardTable: builtInStandards['gcx-maize-2019'],
    },
  ],
  [
    {requestedGrade: 'grade II', region: ' ', timeZone: 'africa/accra'},
    {requestedGrade: 'Grade 2', region: null, timeZone: 'Africa/Accra'},
  ],
  [
    {declaredKg: '10 170,3 kg', declaredBags: '1,200'},
    {declaredKg: 10170.3, declaredBags: 1200},
  ],
  [{standard: 'constructor'}, {standard: 'constructor', standardTable: null}],
  ...[
    '2027-03-09T10:00:00+01:00',
    ' 2027-03-09 10:00+0100 ',
    '2027-03-09t09:00:00z',
    '2027-03-09T04:00:00-05',
  ].map(dueAt => [{dueAt}, {dueAt: '2027-03-09T09:00:00.000Z'}]),
])('a job sent with %j is stored clean', async (sent, stored) => {
  expect((await put(sent)).body).toMatchObject(stored);
});

test.each([
  [{dueAt: '2027-03-09T09:00:00'}, /no offset/],
  [{dueAt: '09/03/2027'}, /Day and month are ambiguous/],
  [{dueAt: '2027-02-30T09:00:00Z'}, /real ISO 8601/],
  [{declaredKg: '1.000'}, /ambiguous/],
  [{declaredBags: 0}, /declaredBags/],
  [{commodity: 'yam'}, /maize/],
  [{standard: 'cocoa-cut-test'}, /for cocoa, and the job is for maize/],
  [{timeZone: 'Lagos'}, /IANA/],
  [{inspectorId: 'nobody'}, /no such inspector/],
  [{lotRef: ' '}, /blank/],
])(
  'a job sent with %j is refused, naming the field and the cause',
  async (sent, cause) => {
    const {status, body} = await put(sent);
    expect({status, ...body.error}).toMatchObject({
      status: 400,
      field: Object.keys(sent)[0],
      message: expect.stringMatching(cause),
    });
    expect(await server.all('jobs')).toEqual([]);
  },
);

test('bad bodies and unknown things get their own status', async () => {
  const statuses = await Promise.all([
    server.platform('PUT', '/jobs/a', '{"cut'),
    put({extra: 'x'.repeat(65_536)}),
    server.platform('GET', '/jobs/none'),
    server.platform('GET', '/jobs/a%2Fb'),
    server.platform('GET', '/nothing'),
  ]);
  expect(statuses.map(({status}) => status)).toEqual([400, 413, 404, 400, 404]);
});

test('an inspector’s e-mail is stored in lower case, belongs to one inspector, and an edit does not lift a suspension', async () => {
  const suspended = await server.enrol({
    email: ' Hauwa@Example.NG ',
    active: false,
  });
  expect(await server.enrol({...suspended, active: undefined})).toMatchObject({
    email: 'hauwa@example.ng',
    active: false,
  });
  expect((await server.enrol({email: 'HAUWA@example.ng'})).error.code).toBe(
    'conflict',
  );
  expect(
    (await server.enrol({licenceExpiry: '03/04/2027'})).error.message,
  ).toMatch(/ambiguous/);
});

test('a repeat or an edit never resets a job’s state, and what is fixed once started is a conflict', async () => {
  const job = await server.assign();
  await start(job);
  expect((await server.putJob(job)).body.state).toBe('in_progress');
  expect((await server.putJob(job, {declaredKg: 9000})).body).toMatchObject({
    state: 'in_progress',
    declaredKg: 9000,
  });

  for (const change of [
    {lotRef: 'B'},
    {warehouseId: 'B'},
    {warehouseLat: 1},
    {standard: 'B'},
    {commodity: 'rice', standard: 'B', standardTable: null},
  ]) {
    expect(refusal(await server.putJob(job, change))).toEqual([
      409,
      Object.keys(change)[0],
    ]);
  }
});

test('reassigning moves the entry’s stamp and puts the job back to assigned, until a record counts', async () => {
  const other = await server.enrol();
  const job = await server.assign();
  await start(job);
  await server.putJob(job, {inspectorId: other.id});
  expect(await server.trace(job)).toMatchObject({
    job: {state: 'assigned'},
    warehouseEntry: {inspectorId: other.id},
  });

  await server.submit(job);
  expect(refusal(await server.putJob(job))).toEqual([409, 'inspectorId']);
});

test('a lot has one open job and one entry, whichever comes first and however its reference is typed', async () => {
  const input = aJobInput(server.inspector, {lotRef: 'KN/2027/14'});
  await server.putEntry(input, {lotRef: ' kn/2027/14'});
  await server.putJob(input);
  expect((await server.trace(input)).warehouseEntry.inspectorId).toBe(
    server.inspector.id,
  );
  expect(refusal(await server.putJob({...input, id: 'second'}))).toEqual([
    409,
    'lotRef',
  ]);
  expect(refusal(await server.putEntry(input, {id: 'second'}))).toEqual([
    409,
    'lotRef',
  ]);

  await server.putJob(input, {lotRef: 'KN/2027/15'});
  expect(await server.all('warehouseEntries')).toMatchObject([
    {inspectorId: null},
  ]);
  expect((await server.putJob({...input, id: 'second'})).status).toBe(200);
});

test('a cancelled job keeps its state, and cannot be cancelled, edited or decided again', async () => {
  const job = await server.assign();
  const record = await server.submit(job);
  expect((await server.cancel(job)).body).toMatchObject({
    state: 'verified',
    open: false,
    cancelReason: 'Withdrawn',
  });
  const again = [
    await server.cancel(job),
    await server.putJob(job, {declaredKg: 1}),
    await server.decide(job, record.id, 'certified'),
  ];
  expect(again.map(({status}) => status)).toEqual([409, 409, 409]);
  expect((await server.trace(job)).warehouseEntry.inspectorId).toBeNull();
});

test('only the current verified record can be decided, and a rejection needs a reason', async () => {
  const job = await server.assign();
  const mismatch = await server.submit(job, {quantity: {bagsCounted: '190'}});
  expect((await server.decide(job, mismatch.id, 'certified')).status).toBe(409);
  const verified = await server.submit(job);
  expect(refusal(await server.decide(job, mismatch.id, 'certified'))).toEqual([
    409,
    'inspectionId',
  ]);
  expect(refusal(await server.decide(job, verified.id, 'rejected'))).toEqual([
    400,
    'reason',
  ]);

  await server.decide(job, verified.id, 'Rejected', 'Retest failed');
  expect(await server.read('logbook', verified.id)).toMatchObject({
    finalState: 'rejected',
    verdict: {result: 'match'},
    outcome: {reason: 'Retest failed'},
  });
});

test('jobs are listed in pages, by state and by lot', async () => {
  const jobs = await Promise.all(
    ['a', 'b', 'c'].map(id => server.assign({id, lotRef: `KN/${id}`})),
  );
  await server.decide(jobs[1], (await server.submit(jobs[1])).id, 'certified');
  const list = async query => {
    const {body} = await server.platform('GET', `/jobs?${query}`);
    return [body.jobs.map(({id}) => id).join(''), body.nextCursor];
  };
  const queries = [
    'limit=2',
    'limit=2&cursor=b',
    'state=Certified',
    'state=&lotRef=kn%2FC',
    'state=certified&lotRef=KN/a',
  ];
  expect(await Promise.all(queries.map(list))).toEqual([
    ['ab', 'b'],
    ['c', null],
    ['b', null],
    ['c', null],
    ['', null],
  ]);
});

test('the running function measures a body that states no length', async () => {
  const streamed = size =>
    fetch(`${functionsUrl}/platform/v1/jobs/streamed`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${platformKeys.certification}`,
        'Content-Type': 'application/json',
      },
      body: new Blob([JSON.stringify({extra: 'x'.repeat(size)})]).stream(),
      duplex: 'half',
    });
  expect([
    (await streamed(10)).status,
    (await streamed(70_000)).status,
  ]).toEqual([400, 413]);
});

test('the running function serves an OpenAPI document made from the schemas', async () => {
  const {paths} = await (
    await fetch(`${functionsUrl}/platform/v1/openapi.json`)
  ).json();
  const {security, requestBody} = paths['/v1/jobs/{id}'].put;
  const {required, properties} = requestBody.content['application/json'].schema;
  expect([Object.keys(paths).length, security]).toEqual([
    7,
    [{certification: []}],
  ]);
  expect(required.join(' ')).toBe(
    'inspectorId producerName warehouseId warehouseName warehouseLat warehouseLng lotRef commodity declaredKg declaredBags requestedGrade standard dueAt',
  );
  expect(properties).toMatchObject({
    commodity: {enum: expect.arrayContaining(['cashew'])},
    declaredBags: {type: 'integer', maximum: 100_000},
  });
});
