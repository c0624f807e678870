import {DAY, HOUR, lagosDay} from '../../domain';
import {assign, enrol, platform, postEntry, trace} from '../support/platform';
import {expect, test} from './support/fixtures';

const withdrawals = {
  reassigned: async job =>
    platform.putJob({...job, inspectorId: (await enrol()).id}),
  cancelled: job => platform.cancel(job.id, 'Sold elsewhere'),
};

for (const [how, withdraw] of Object.entries(withdrawals)) {
  test(`a job ${how} while its form is open gives a toast, a lasting notice and a read-only draft`, async ({
    phone,
    job,
    page,
  }) => {
    const notice = `Lot ${job.lotRef} was ${how}`;
    await phone.start(job);
    await phone.count();
    await withdraw(job);
    await expect(page.getByRole('alert')).toContainText(notice);
    await expect(phone.field('Counted bags')).not.toBeEditable();

    await phone.launch();
    await phone.leaveForm();
    await phone.tap(`Dismiss: ${notice}`);
    await phone.seesNo(notice);
    await phone.card(job).click();
    await phone.tap('View draft');
    await expect(phone.field('Counted bags')).toHaveValue('200');
  });

  test(`a job ${how} while the app is offline and closed is found out on its return`, async ({
    phone,
    job,
  }) => {
    await phone.setWorld({airplane: true});
    await phone.start(job);
    await withdraw(job);
    await phone.count();
    await phone.sees('Saved on this phone');
    await phone.launch();
    await expect(phone.field('Counted bags')).toBeEditable();
    await phone.setWorld({airplane: false});
    await phone.sees('Read-only draft', `This job was ${how}.`);
  });

  test(`a queued record whose job was ${how} is kept, with the reason`, async ({
    phone,
    job,
  }) => {
    await phone.setWorld({airplane: true});
    await phone.inspect(job);
    await withdraw(job);
    await phone.setWorld({airplane: false});
    await phone.sees(
      `The job was ${how} before this record reached the server.`,
    );
    await expect(phone.button('Reopen as a draft')).toHaveCount(0);
    await phone.tap('View the record');
    await phone.sees('10,000 kg');
  });
}

test('a job assigned back makes its draft editable, and lets its failed record be reopened', async ({
  phone,
  job,
}) => {
  await phone.start(job);
  await withdrawals.reassigned(job);
  await phone.sees('Read-only draft');
  await platform.putJob(job);
  await phone.fillMaize();
  await expect
    .poll(async () => (await trace(job)).job.state)
    .toBe('in_progress');

  await phone.setWorld({airplane: true});
  await phone.submit();
  await withdrawals.reassigned(job);
  await phone.setWorld({airplane: false});
  await phone.seesStatus('Not sent');
  await platform.putJob(job);
  await phone.tap('Reopen as a draft');
  await phone.submit();
  await phone.seesStatus('Verified');
});

test('job detail takes in a warehouse entry and a changed quantity while it is open', async ({
  phone,
  inspector,
}) => {
  await phone.signIn(inspector);
  const job = await assign(inspector, {entry: null});
  await assign(inspector, {warehouseId: job.warehouseId, lotRef: 'NEXT/DOOR'});
  await expect(phone.card(job)).toContainText('New');
  await phone.card(job).click();
  await phone.sees(
    'Warehouse entry not found yet.',
    '1 more job at this warehouse',
    'NEXT/DOOR',
  );

  await postEntry(job, {bags: 190});
  await phone.sees('10 bags over');
  await platform.putJob({...job, declaredBags: 190});
  await phone.sees('Declared bags: 190 bags (was 200 bags)');
  await phone.tap('Back');
  await expect(phone.card(job)).toContainText('Changed');
  await expect(phone.card(job)).not.toContainText('New');
});

test('the list shows three rows, and searches, filters and sorts', async ({
  phone,
  inspector,
  page,
}) => {
  const dueIn = hours => new Date(Date.now() + hours * HOUR).toISOString();
  await assign(inspector, {
    lotRef: 'LOT/A',
    dueAt: dueIn(-30),
    warehouseName: 'Ọ̀yọ́ Yard',
    region: 'Ọ̀yọ́',
    warehouseLat: 8.1,
    producerName: 'Ade',
  });
  await assign(inspector, {
    lotRef: 'LOT/B',
    dueAt: dueIn(48),
    warehouseLat: 12.5,
  });
  await assign(inspector, {
    lotRef: 'LOT/C',
    dueAt: dueIn(72),
    commodity: 'rice',
    standard: 'gcx-paddy-2019',
    producerName: 'Musa',
  });
  await phone.signIn(inspector);
  const lots = page.getByText(/^LOT\//);
  await expect(phone.card({lotRef: 'LOT/C'})).toContainText('44 m');
  await expect(phone.card({lotRef: 'LOT/C'})).toBeInViewport({ratio: 1});

  for (const [query, found] of [
    ['OYO', ['LOT/A']],
    ['danbatta', ['LOT/B']],
    ['lot/c', ['LOT/C']],
    ['yam', []],
  ]) {
    await phone.control('searchbox', 'Search jobs').fill(query);
    await expect(lots).toHaveText(found);
  }
  await phone.tap('Show all jobs');
  await phone.tap('Filters');
  for (const [choice, found] of [
    ['Nearest', ['LOT/A', 'LOT/C', 'LOT/B']],
    ['Kano', ['LOT/C', 'LOT/B']],
    ['Maize', ['LOT/B']],
  ]) {
    await phone.choose(choice);
    await expect(lots).toHaveText(found);
  }
});

test('a licence warns from 30 days before it expires', async ({phone}) => {
  await phone.signIn(
    await enrol({licenceExpiry: lagosDay(new Date(Date.now() + 30 * DAY))}),
  );
  await phone.sees(/^Your licence expires in (30|29) days$/);
});

test('each obstacle to location has its own message and the way to settings, and the list says why it has no distances', async ({
  phone,
  job,
}) => {
  await phone.setWorld({place: 'denied'});
  await phone.launch();
  await phone.sees('No distances: location is not allowed.');
  await phone.card(job).click();
  const messages = {
    denied: 'permission is denied',
    blocked: 'blocked for Lotseal',
    approximate: 'turn on precise location',
    off: 'switched off',
  };
  for (const [place, message] of Object.entries(messages)) {
    await phone.setWorld({place});
    await phone.tap('Start inspection');
    await phone.sees(message, 'Open settings');
    await phone.tap('Back');
  }
});
