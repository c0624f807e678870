import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {loopback, ports} from '../../dev/addresses';
import {openCollections} from '../../functions/core/collections';

const job = {
  id: 'held',
  inspectorId: 'owner',
  open: true,
  state: 'assigned',
  nextRevision: 0,
  startedRevision: null,
};
const record = {
  id: 'new',
  inspectorId: 'owner',
  jobId: 'held',
  revision: 0,
  netKg: 10000,
};
const start = {state: 'in_progress', startedRevision: 0};
const collections = Object.keys(
  openCollections({collection: name => name}),
).filter(name => name !== 'transact');

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  const firestore = {
    host: loopback,
    port: ports.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  };
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore,
  });
});
afterAll(() => environment.cleanup());
beforeEach(() => environment.clearFirestore());

const seed = documents =>
  environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    const all = {
      'inspectors/owner': {active: true},
      'inspectors/other': {active: true},
      'jobs/held': job,
      ...documents,
    };
    await Promise.all(
      Object.entries(all).map(([path, data]) => db.doc(path).set(data)),
    );
  });

const as = uid =>
  (uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext()
  ).firestore();

const isAllowed = attempt =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

describe.each(collections)('%s', name => {
  const path = name === 'inspectors' ? 'inspectors/owner' : `${name}/held`;
  const ownerMay = {
    inspectors: ['get'],
    jobs: ['get', 'list'],
    inspections: ['get', 'list', 'create', 'rewrite'],
    warehouseEntries: ['get', 'list'],
    verifications: ['get', 'list'],
    logbook: ['get', 'list'],
  };

  test.each([
    ['the owner', ownerMay[name] ?? [], 'owner', true],
    ['a suspended owner', name === 'inspectors' ? ['get'] : [], 'owner', false],
    ['another inspector', [], 'other', true],
    ['nobody', [], null, true],
  ])('%s may %j and no more', async (_, expected, uid, active) => {
    const held = {...record, ...job, active};
    await seed({'inspectors/owner': {active}, [path]: held});
    const db = as(uid);
    const operations = {
      get: () => db.doc(path).get(),
      list: () => db.collection(name).where('inspectorId', '==', 'owner').get(),
      'list unfiltered': () => db.collection(name).get(),
      create: () => db.doc(`${name}/new`).set(record),
      rewrite: () => db.doc(path).set(held),
      edit: () => db.doc(path).update({netKg: 1}),
      delete: () => db.doc(path).delete(),
    };
    const allowed = [];
    for (const [operation, attempt] of Object.entries(operations)) {
      allowed.push(...((await isAllowed(attempt())) ? [operation] : []));
    }
    expect(allowed).toEqual(expected);
  });
});

test.each([
  ['start an assigned job', true, {}, start],
  [
    'revise a mismatch',
    true,
    {state: 'mismatch', nextRevision: 1},
    {...start, startedRevision: 1},
  ],
  [
    'send a late start for an earlier revision',
    false,
    {state: 'mismatch', nextRevision: 1, startedRevision: 0},
    start,
  ],
  ['start a cancelled job', false, {open: false}, start],
  ['restart a verified job', false, {state: 'verified'}, start],
  ['set their own job to verified', false, {}, {...start, state: 'verified'}],
  ['change the job while starting it', false, {}, {...start, declaredKg: 1}],
  ['hand the job to another', false, {}, {...start, inspectorId: 'other'}],
])('the owner may %s: %s', async (_, allowed, stored, change) => {
  await seed({'jobs/held': {...job, ...stored}});
  expect(await isAllowed(as('owner').doc('jobs/held').update(change))).toBe(
    allowed,
  );
});

test.each([
  ['other', true],
  ['owner', false],
  [null, true],
])('%s cannot start the job (owner active: %s)', async (uid, active) => {
  await seed({'inspectors/owner': {active}});
  expect(await isAllowed(as(uid).doc('jobs/held').update(start))).toBe(false);
});

test.each([
  ['a third revision', true, {nextRevision: 3}, {revision: 3}],
  ['a fourth revision', false, {nextRevision: 4}, {revision: 4}],
  ['a revision out of turn', false, {}, {revision: 1}],
  ['a record for another’s job', false, {inspectorId: 'other'}, {}],
  [
    'a record in another’s name',
    false,
    {inspectorId: 'other'},
    {inspectorId: 'other'},
  ],
  ['a record for a closed job', false, {open: false}, {}],
  ['a record for no job', false, {}, {jobId: 'none'}],
  ['a record under another id', false, {}, {id: 'elsewhere'}],
])('the owner may create %s: %s', async (_, allowed, stored, change) => {
  await seed({'jobs/held': {...job, ...stored}});
  expect(
    await isAllowed(
      as('owner')
        .doc('inspections/new')
        .set({...record, ...change}),
    ),
  ).toBe(allowed);
});

test.each([
  {licenceExpiry: '2099-01-01'},
  {role: 'admin'},
  {plan: 'paid'},
  {active: true},
])('an inspector cannot give themselves %j', async change => {
  await seed();
  expect(
    await isAllowed(as('owner').doc('inspectors/owner').update(change)),
  ).toBe(false);
});
