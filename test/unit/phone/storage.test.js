import {DAY, logbookEntryFor, SECOND} from '../../../domain';
import {aRecord, filledIn} from '../../support/samples';
import {Handset, pass} from '../support/handset';

jest.useFakeTimers();

test.each([0, 1, 2])(
  'killed after %d writes of Submit, the phone holds the whole draft or the whole queued record',
  async writes => {
    const phone = await Handset.withJobs(1);
    const [job] = phone.jobs;
    await phone.setOnline(false);
    await phone.draft(job, 2);
    const {draft} = phone.item(job);

    phone.life.writesLeft = writes;
    phone.workspace.submit(job.id);
    await pass();
    await phone.launch();

    const queued = {
      syncState: 'queued',
      record: {id: draft.id, netKg: 10000, photos: draft.photos},
    };
    expect(phone.item(job)).toMatchObject(
      writes === 0 ? {syncState: 'draft', draft} : queued,
    );
  },
);

test('a draft cut in half is named and can be started again, and the others open', async () => {
  const phone = await Handset.withJobs(3);
  for (const job of phone.jobs) {
    await phone.draft(job);
  }
  const key = `${phone.inspector.id}/work/job-1`;
  phone.disk.current.set(key, phone.disk.current.get(key).slice(0, 300));
  await phone.launch();

  const {items} = phone.workspace.work;
  expect([[...items.get().keys()], items.unreadable.get()]).toEqual([
    ['job-0', 'job-2'],
    ['job-1'],
  ]);
  await phone.draft(phone.jobs[1]);
  expect([items.get().size, items.unreadable.get()]).toEqual([3, []]);
});

test('5,000 logbook entries and 20 queued records load where no value may pass 2 MB', async () => {
  const phone = await Handset.withJobs(20);
  const entry = logbookEntryFor(
    await aRecord(phone.jobs[0]),
    phone.jobs[0],
    'certified',
  );
  phone.backend.logbook = Array.from({length: 5000}, (_, index) => ({
    ...entry,
    inspectionId: `old-${index}`,
  }));
  phone.backend.notify();
  await phone.setOnline(false);
  for (const job of phone.jobs) {
    await phone.inspect(job, 10);
  }

  await phone.launch();
  const {logbook, work} = phone.workspace;
  expect([work.outline.get().sealed.length, logbook.loaded.get().size]).toEqual(
    [20, 0],
  );
  await logbook.loadAll();
  expect(logbook.loaded.get().size).toBe(5000);
});

test('with a full disk nothing claims to be saved or queued, and all is saved once space returns', async () => {
  const phone = await Handset.withJobs(1);
  const [job] = phone.jobs;
  await phone.draft(job);
  const {work, photos, saveState, submit} = phone.workspace;

  phone.disk.full = true;
  work.edit(job.id, draft => filledIn(draft, {quantity: {bagsCounted: '201'}}));
  expect(saveState.get()).toBe('saving');
  await expect(photos.add(job.id, 'shot', {lat: 12, lng: 8})).rejects.toThrow(
    /^Not saved/,
  );
  await expect(submit(job.id)).rejects.toThrow(/^Not saved/);
  await pass(60 * SECOND);
  expect([
    saveState.get(),
    phone.item(job).syncState,
    phone.backend.records.size,
  ]).toEqual(['failed', 'draft', 0]);

  phone.disk.full = false;
  await pass(3 * SECOND);
  expect(saveState.get()).toBe('saved');
  await phone.launch();
  expect(phone.item(job).draft.quantity.bagsCounted).toBe('201');
});

test('deleting a draft deletes its photos here and on the server, and a queued record cannot be deleted', async () => {
  const phone = await Handset.withJobs(2);
  const [drafted, queued] = phone.jobs;
  await phone.draft(drafted, 2);
  expect(phone.backend.photos.size).toBe(2);
  await phone.workspace.discard(drafted.id);
  await pass();
  expect([
    phone.item(drafted),
    phone.disk.files.size,
    phone.backend.photos.size,
  ]).toEqual([undefined, 0, 0]);

  await phone.setOnline(false);
  await phone.inspect(queued, 1);
  await phone.workspace.discard(queued.id);
  expect([phone.item(queued).syncState, phone.disk.files.size]).toEqual([
    'queued',
    1,
  ]);
});

test('after 30 days a sent photo’s file is cleared and fetched when wanted, and a draft’s is kept', async () => {
  const phone = await Handset.withJobs(2);
  const [sent] = phone.backend.records.get(
    await phone.inspect(phone.jobs[0], 1),
  ).photos;
  await phone.draft(phone.jobs[1], 1);
  const filesAfter = async days => {
    jest.setSystemTime(Date.now() + days * DAY);
    await phone.launch();
    return phone.disk.files.size;
  };

  expect([await filesAfter(29), await filesAfter(2)]).toEqual([2, 1]);
  expect(await phone.workspace.photos.isIntact(sent)).toBe(false);
  await phone.workspace.photos.uriOf(sent);
  expect(await phone.workspace.photos.isIntact(sent)).toBe(true);
});

test('history that arrives on a full disk is fetched again, not skipped', async () => {
  const phone = await Handset.withJobs(2);
  await phone.setOnline(false);
  const ids = [
    await phone.inspect(phone.jobs[0]),
    await phone.inspect(phone.jobs[1]),
  ];
  phone.disk.full = true;
  await phone.setOnline(true);
  phone.disk.full = false;
  await pass(10 * SECOND);

  await phone.setOnline(false);
  await phone.launch();
  await phone.workspace.logbook.loadAll();
  expect([...phone.workspace.logbook.loaded.get().keys()].sort()).toEqual(
    ids.sort(),
  );
});
