import {HOUR, logbookEntryFor} from '../../../domain';
import {updateRecentIndex} from '../../../src/services/logbook/logbook.recent-index';
import {aJob, aRecord} from '../../support/samples';
import {Handset, pass} from '../support/handset';

jest.useFakeTimers();

/** Returns entries with the ids `entry-0` (oldest) to `entry-${count - 1}` (newest). */
async function createEntries(count) {
  const job = aJob();
  const template = logbookEntryFor(await aRecord(job), job, 'certified');
  return Array.from({length: count}, (_, index) => ({
    ...template,
    inspectionId: `entry-${index}`,
    at: new Date(index * HOUR).toISOString(),
  }));
}

const listIds = items => items.map(item => item.inspectionId);

test('loadAll emits the 50 newest entries first after a relaunch', async () => {
  const phone = await Handset.withJobs(0);
  const entries = await createEntries(1200);
  phone.backend.logbook = entries;
  phone.backend.notify();
  await pass();
  await phone.launch();
  const {loaded, loadAll} = phone.workspace.logbook;
  const emittedIds = [];
  loaded.subscribe(() => emittedIds.push([...loaded.get().keys()]));

  await loadAll();

  expect(emittedIds[0]).toEqual(listIds(entries).slice(-50).reverse());
});

test('updateRecentIndex does not duplicate an updated entry', async () => {
  const [older, newer] = await createEntries(2);
  const index = updateRecentIndex([], [older, newer]);

  const updatedIndex = updateRecentIndex(index, [older]);

  expect(listIds(updatedIndex)).toEqual(['entry-1', 'entry-0']);
});
