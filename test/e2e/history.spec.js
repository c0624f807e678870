import {DAY, lagosDay} from '../../domain';
import {assign, decide, trace} from '../support/platform';
import {expect, test} from './support/fixtures';
import {Phone} from './support/phone';

test('a new phone gets the history and its photos back, and revises offline', async ({
  phone,
  job,
  inspector,
  browser,
}) => {
  await phone.start(job);
  await phone.fillMaize('190');
  await phone.takePhotos(1);
  await phone.tap('Review');
  await phone.sees(
    '10 bags short of the warehouse entry.',
    'Recount before you leave, or submit as found.',
  );
  await phone.declareAndSubmit();
  await phone.seesStatus('Mismatch');

  const second = new Phone(await browser.newPage());
  const savedAhead = second.page.waitForResponse(
    response => response.url().includes(':batchGet') && response.ok(),
  );
  await second.signIn(inspector);
  await (await savedAhead).finished();
  await second.card(job).click();
  await second.sees('Quantity differs by 5.0%');
  await second.setWorld({airplane: true});
  await second.tap('Revise');
  await second.count('200');
  await second.tap('Review');
  await second.sees('200 (was 190)', '10,000 kg (was 9,500 kg)');
  await second.declareAndSubmit();
  await second.tap('Back to jobs');
  await second.goTo('Logbook');
  await expect(second.card(job)).toContainText(['Queued', 'Mismatch']);

  await second.setWorld({airplane: false});
  await expect(second.page.getByRole('alert')).toContainText(
    `Verified: lot ${job.lotRef}`,
  );
  await second.card(job).last().click();
  await second.sees('Intact');
  await expect(second.page.locator('img[src^=blob]')).toHaveJSProperty(
    'naturalHeight',
    1280,
  );
  const [first, revision] = (await trace(job)).inspections;
  expect(revision).toMatchObject({
    revision: 1,
    photos: first.photos,
    samplingSeed: first.samplingSeed,
  });
  await second.page.close();
});

test('a rejection gives its reason and what happens next, and the job moves to the logbook', async ({
  phone,
  job,
}) => {
  await phone.inspect(job);
  await phone.seesStatus('Verified');
  await decide(job, 'rejected', 'The retest failed.');
  await phone.sees('Reason: The retest failed.', 'will issue a new job');
  await expect(phone.button('Revise')).toHaveCount(0);
  await phone.tap('Back to jobs');
  await phone.sees('No jobs assigned yet.');
});

test('the logbook’s date range includes both of its end days in Lagos, beside its other filters', async ({
  phone,
  inspector,
  page,
}) => {
  const day = ahead => lagosDay(new Date(Date.now() + ahead * DAY));
  const sealedAt = {
    'LOT/A': `${day(2)}T23:55`,
    'LOT/B': `${day(3)}T00:01`,
    'LOT/C': `${day(4)}T23:55`,
    'LOT/D': `${day(5)}T00:01`,
  };
  for (const lotRef of Object.keys(sealedAt)) {
    await assign(inspector, {lotRef});
  }
  await phone.signIn(inspector);
  await phone.setWorld({airplane: true});
  for (const [lotRef, time] of Object.entries(sealedAt)) {
    await page.clock.setSystemTime(`${time}:00+01:00`);
    await phone.inspect({lotRef});
    await phone.tap('Back to jobs');
  }

  await phone.goTo('Logbook');
  await phone.tap('Filters');
  for (const [end, ahead] of [
    ['From', 3],
    ['To', 4],
  ]) {
    await phone.tap(`${end} any day`);
    await page.getByLabel('Day', {exact: true}).fill(day(ahead));
    await phone.tap('OK');
  }
  await phone.choose('Maize');
  await phone.choose('Certified');
  await expect(phone.button('Show 0 records')).toBeVisible();
  await phone.choose('Queued');
  await phone.tap('Show 2 records');
  await expect(phone.text(/^LOT\//)).toHaveText(['LOT/C', 'LOT/B']);
  await phone.control('searchbox', 'Search the logbook').fill('lot/b');
  await expect(phone.text(/^LOT\//)).toHaveText(['LOT/B']);
});
