import {DAY, MINUTE, SECOND} from '../../../domain';
import {pause} from '../../../src/shared/utils/async.utils';
import {Handset, pass} from '../support/handset';

jest.useFakeTimers();

async function withQueued(count, photos) {
  const phone = await Handset.withJobs(count);
  await phone.setOnline(false);
  for (const job of phone.jobs) {
    await phone.inspect(job, photos);
  }
  phone.backend.calls = [];
  return phone;
}

const failing = failed => name => (name === failed ? 'down' : 'ok');

test('the waits are 5 s, 30 s, 2 min and then 10 min each', async () => {
  const phone = await withQueued(1);
  const tries = [];
  phone.backend.network = name =>
    name === 'sendRecord' && tries.push(jest.now()) ? 'down' : 'ok';
  await phone.setOnline(true);
  await pass(25 * MINUTE);
  expect(
    tries.slice(1).map((at, index) => (at - tries[index]) / SECOND),
  ).toEqual([5, 30, 120, 600, 600]);
});

test('Submit tapped twice, with the reply lost and a restart, gives one record and no failure', async () => {
  const phone = await Handset.withJobs(1);
  const [job] = phone.jobs;
  await phone.draft(job);
  phone.backend.network = () => 'reply lost';
  const [first, second] = await Promise.all([
    phone.workspace.submit(job.id),
    phone.workspace.submit(job.id),
  ]);
  await pass();
  expect([second, phone.item(job).syncState]).toEqual([first, 'queued']);

  phone.backend.network = () => 'ok';
  await phone.launch();
  expect([phone.jobsReceived(), phone.item(job)]).toEqual([
    [job.id],
    undefined,
  ]);
});

test('when the 7th of 10 photos fails no record goes, and the retry sends only what is missing', async () => {
  const phone = await withQueued(1, 10);
  phone.backend.network = name =>
    name === 'put' && phone.callsTo('put') === 7 ? 'down' : 'ok';
  await phone.setOnline(true);
  expect([phone.backend.photos.size, phone.callsTo('sendRecord')]).toEqual([
    6, 0,
  ]);

  await pass(5 * SECOND);
  expect([
    phone.backend.photos.size,
    phone.callsTo('put'),
    phone.jobsReceived(),
  ]).toEqual([10, 11, ['job-0']]);
});

test('a photo that the server has since lost is uploaded again before its record', async () => {
  const phone = await Handset.withJobs(1);
  await phone.draft(phone.jobs[0], 2);
  phone.backend.photos.clear();
  phone.backend.calls = [];
  await phone.workspace.submit('job-0');
  await pass();
  expect(phone.backend.calls).toEqual(['missing', 'put', 'put', 'sendRecord']);
});

test.each([
  [
    'its job is reassigned',
    phone => phone.backend.changeJob('job-0', {inspectorId: 'another'}),
    /reassigned/,
  ],
  [
    'its job is cancelled',
    phone =>
      phone.backend.changeJob('job-0', {open: false, cancelledAt: 'now'}),
    /cancelled/,
  ],
  [
    'another phone was first',
    phone => phone.backend.changeJob('job-0', {nextRevision: 1}),
    /Another record/,
  ],
  [
    'its photo file is gone',
    phone => phone.disk.files.delete([...phone.disk.files.keys()][0]),
    /^Photo 1 is gone/,
  ],
])(
  'a record is kept with its reason when %s, and the rest go in order',
  async (_, mishap, reason) => {
    const phone = await withQueued(3, 1);
    mishap(phone);
    await phone.setOnline(true);
    await phone.launch();
    expect(phone.item(phone.jobs[0])).toMatchObject({
      syncState: 'failed',
      failure: expect.stringMatching(reason),
    });
    expect(phone.jobsReceived()).toEqual(['job-1', 'job-2']);
  },
);

test('a failed record reopens under a new id at the same revision, without its lost photo', async () => {
  const phone = await withQueued(1, 2);
  const {record} = phone.item(phone.jobs[0]);
  phone.disk.files.delete([...phone.disk.files.keys()][0]);
  await phone.setOnline(true);

  await phone.workspace.reopen('job-0');
  const id = await phone.workspace.submit('job-0');
  await pass();
  expect(id).not.toBe(record.id);
  expect(phone.backend.records.get(id)).toMatchObject({
    revision: 0,
    netKg: 10000,
    photos: [record.photos[1]],
  });
});

test('a record submitted while another’s photo is uploading goes with no further tap', async () => {
  const phone = await Handset.withJobs(2);
  phone.backend.network = async name =>
    (name === 'put' && (await pause(10 * SECOND))) || 'ok';
  await phone.inspect(phone.jobs[0], 1);
  await phone.inspect(phone.jobs[1]);
  expect(phone.jobsReceived()).toEqual([]);
  await pass(10 * SECOND);
  expect([phone.jobsReceived(), phone.callsTo('put')]).toEqual([
    ['job-0', 'job-1'],
    1,
  ]);
});

test('killed between the server’s acceptance and the note of it, the phone ends with the verdict and nothing pending', async () => {
  const phone = await withQueued(1);
  const {id} = phone.item(phone.jobs[0]).record;
  phone.backend.onRecord = () => (phone.life.dead = true);
  await phone.setOnline(true);
  await phone.launch();
  expect(phone.workspace.work.items.get().size).toBe(0);
  expect(phone.workspace.logbook.loaded.get().get(id)).toEqual(
    phone.backend.logbook[0],
  );
});

test('returning to the app during the 10-minute wait sends at once', async () => {
  const phone = await withQueued(1);
  phone.backend.network = failing('sendRecord');
  await phone.setOnline(true);
  await pass(4 * MINUTE);
  phone.inFront.set(false);
  phone.backend.network = () => 'ok';
  await pass(MINUTE);
  expect(phone.jobsReceived()).toEqual([]);

  phone.inFront.set(true);
  await pass();
  expect(phone.jobsReceived()).toEqual(['job-0']);
});

test('a server that starts answering again is noticed within seconds, with no word from the phone', async () => {
  const phone = await withQueued(1);
  phone.connected.set(true);
  await pass(60 * MINUTE);
  expect(phone.workspace.link.status.get()).toBe('unreachable');

  phone.backend.online = true;
  await pass(4 * SECOND);
  expect([phone.workspace.link.status.get(), phone.jobsReceived()]).toEqual([
    'online',
    ['job-0'],
  ]);
});

test('a clock moved by a year neither reorders nor stalls the queue', async () => {
  const phone = await Handset.withJobs(3);
  phone.backend.inspector = {...phone.inspector, licenceExpiry: '2999-01-01'};
  phone.backend.notify();
  phone.backend.network = failing('sendRecord');
  for (const [index, years] of [1, 0, -1].entries()) {
    phone.skewMs = years * 365 * DAY;
    await phone.inspect(phone.jobs[index]);
  }
  phone.backend.network = () => 'ok';
  await pass(5 * SECOND);
  expect(phone.jobsReceived()).toEqual(['job-0', 'job-1', 'job-2']);
});

test('a lost sign-in pauses the queue and fails nothing', async () => {
  const phone = await withQueued(1, 1);
  phone.backend.signedIn = false;
  await phone.setOnline(true);
  await pass(60 * MINUTE);
  expect([
    phone.workspace.link.status.get(),
    phone.item(phone.jobs[0]).syncState,
  ]).toEqual(['signed-out', 'queued']);

  await phone.signIn();
  expect(phone.jobsReceived()).toEqual(['job-0']);
});
