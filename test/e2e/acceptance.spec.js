import {createHash} from 'node:crypto';
import {DAY, lagosDay} from '../../domain';
import {assign, decide, enrol, trace} from '../support/platform';
import {expect, test} from './support/fixtures';
import {maizeReadings} from './support/phone';

test('acceptance 1: a new inspector with no jobs sees the empty state', async ({
  phone,
  inspector,
}) => {
  await phone.signIn(inspector);
  await phone.sees('No jobs assigned yet.');
});

test('acceptance 2: a job pushed in appears within 5 s, assigned', async ({
  phone,
  inspector,
}) => {
  await phone.signIn(inspector);
  const job = await assign(inspector);
  await expect(phone.card(job)).toContainText('Assigned', {timeout: 5000});
});

test('acceptance 3: starting 2 km from the warehouse warns and requires a reason', async ({
  phone,
  job,
}) => {
  await phone.setWorld({place: 'far'});
  await phone.card(job).click();
  await phone.tap('Start inspection');
  await phone.sees('You are 2.0 km from the warehouse');
  await phone.tap('Start anyway');
  await expect(phone.field('Reason')).toHaveAttribute('aria-invalid', 'true');

  await phone.choose('The lot is on a truck');
  await phone.tap('Start anyway');
  await phone.fillMaize();
  await phone.submit();
  await phone.seesStatus('Verified');
  expect(await trace(job)).toMatchObject({
    inspections: [{distanceM: 2002, distanceReason: 'The lot is on a truck'}],
    verifications: [{flags: ['started_far_away']}],
  });
});

test('acceptance 4: 200 bags at 50 kg show 10,000 kg, and 10,300 is rejected', async ({
  phone,
  job,
}) => {
  await phone.start(job);
  await phone.count('200', '50');
  await expect(phone.field('Total net weight')).toHaveValue('10,000');
  await phone.type({'Total net weight': '10,300'});
  await phone.sees('Must be within 1% of 10,000 kg');
  await phone.tap('Review');
  await phone.sees('To fix: Total net weight');
});

test('acceptance 5: an empty aflatoxin reading on a maize job is flagged as required', async ({
  phone,
  job,
}) => {
  await phone.start(job);
  await phone.fillMaize();
  await phone.type({Aflatoxin: ''});
  await phone.goTo('Notes');
  await phone.tap('Review');
  await expect(phone.field('Aflatoxin')).toBeFocused();
  await expect(phone.text('Required.')).toBeInViewport();
  await phone.sees(/^To fix: Aflatoxin$/);
});

test('acceptance 6: an inspection submitted offline is queued, then sent and verified', async ({
  phone,
  job,
  context,
}) => {
  await context.setOffline(true);
  await phone.start(job);
  await phone.fillMaize();
  await phone.takePhotos(2);
  await phone.submit();
  await phone.seesStatus('Queued');
  expect((await trace(job)).inspections).toEqual([]);

  await context.setOffline(false);
  await phone.seesStatus('Verified', {timeout: 60_000});
  await expect(phone.page.getByRole('listitem')).toContainText([
    'Queued',
    'Sent',
    'Verified',
  ]);
});

test('acceptance 7: 9,500 kg against 10,000 kg is a mismatch that can be revised', async ({
  phone,
  job,
}) => {
  await phone.inspect(job, '190');
  await phone.seesStatus('Mismatch');
  await phone.sees('quantity differs by 5.0%');
  await expect(phone.button('Revise')).toBeEnabled();
});

test('acceptance 8: on a mismatch at revision 3, Revise is hidden', async ({
  phone,
  job,
}) => {
  await phone.inspect(job, '190');
  for (const left of ['3 revisions', '2 revisions', '1 revision']) {
    await phone.sees(`${left} left`);
    await phone.tap('Revise');
    await expect(phone.field('Counted bags')).toHaveValue('190');
    await phone.submit();
  }
  await phone.sees('All 3 revisions are used.', 'Revision 3');
  await expect(phone.button('Revise')).toHaveCount(0);

  const {inspections} = await trace(job);
  expect(
    inspections.map(({revision, previousHash}) => [revision, previousHash]),
  ).toEqual(
    [0, 1, 2, 3].map(revision => [
      revision,
      inspections[revision - 1]?.recordHash ?? null,
    ]),
  );
});

test('acceptance 9: a certified record is read-only, and its hash is the SHA-256 worked out here', async ({
  phone,
  job,
  page,
}) => {
  await phone.start(job);
  await phone.fillMaize();
  await phone.takePhotos(1);
  await phone.goTo('Notes');
  await phone.type({'Certification notes': 'Ƙofa "2" <b>ẹ́</b> 🌽'});
  await phone.submit();
  await phone.seesStatus('Verified');
  await decide(job, 'certified');
  await phone.tap('Back to jobs');
  await phone.goTo('Logbook');
  await phone.card(job).click();
  await phone.seesStatus('Certified');

  const [record] = (await trace(job)).inspections;
  const keysInOrder = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(
          Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
        )
      : value;
  const hash = createHash('sha256')
    .update(JSON.stringify({...record, recordHash: undefined}, keysInOrder))
    .digest('hex');
  await phone.sees(hash, 'Intact', 'Ƙofa "2" <b>ẹ́</b> 🌽');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('acceptance 10: a licence that expired yesterday disables Start, with the reason', async ({
  phone,
}) => {
  const inspector = await enrol({
    licenceExpiry: lagosDay(new Date(Date.now() - DAY)),
  });
  await phone.signIn(inspector);
  await phone.card(await assign(inspector)).click();
  await expect(phone.button('Start inspection')).toBeDisabled();
  await phone.sees('Your licence expired on');
});

test('acceptance 11: a killed app comes back to the same step, values, worksheets and photos', async ({
  mortalPhone: phone,
  inspector,
}) => {
  await phone.signIn(inspector);
  await phone.start(await assign(inspector));
  await phone.count('200', '50,1');
  await phone.takePhotos(2);
  await phone.goTo('Quality');
  await phone.tap('Sample 25 of 200 bags');
  const plan = await phone.text(/^\d+,\s+\d+,/).innerText();
  await phone.type(maizeReadings);
  await phone.tap('Weigh out the defects');
  await phone.weighOutMaize();
  await phone.type({Moisture: '13.'});
  await phone.sees('Saved on this phone');

  await phone.killAndRelaunch();
  await expect(phone.field('Moisture')).toHaveValue('13.');
  await expect(phone.field('Broken, grams')).toHaveValue('6,2');
  await phone.tap('Sample 25 of 200 bags');
  await phone.sees(plan);
  await phone.goTo('Quantity');
  await expect(phone.field('Average bag weight')).toHaveValue('50,1');
  await phone.goTo('Photos');
  const heights = () =>
    phone.page
      .locator('img[src^=blob]')
      .evaluateAll(images => images.map(image => image.naturalHeight));
  await expect.poll(heights).toEqual([1280, 1280]);
});
