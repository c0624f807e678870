import {previewUrl} from '../../dev/addresses';
import {assign, trace} from '../support/platform';
import {expect, test} from './support/fixtures';
import {Phone} from './support/phone';

test.use({viewport: {width: 1000, height: 800}});

test('the preview’s panel carries a lot from the mailbox, through airplane mode, to the market', async ({
  page,
  inspector,
}) => {
  const job = await assign(inspector, {
    id: `0-${inspector.id}`,
    lotRef: inspector.id,
    entry: null,
  });
  const phone = new Phone(page.frameLocator('iframe'));
  const panel = new Phone(page);
  await page.goto(previewUrl);
  await phone.type({'E-mail': inspector.email});
  await phone.tap('Send code');
  await panel.sees('is your Lotseal sign-in code');
  await phone.typeCode(inspector);
  await phone.tap('Continue');
  await phone.card(job).waitFor();

  await panel.choose('Airplane mode');
  await phone.inspect(job);
  await phone.tap('Send now');
  await phone.sees('Offline', /Next try in/);
  expect((await trace(job)).inspections).toEqual([]);
  await panel.choose('Airplane mode');
  await phone.sees(
    /Warehouse entry not found yet\. The server waits for it until \d+ \w+ \d{4}/,
  );

  await panel.control('combobox', 'Job').selectOption(job.id);
  await panel.tap('Post entry');
  await phone.seesStatus('Verified');
  await panel.tap('Certify');
  await phone.seesStatus('Certified');
  await expect(panel.control('region', 'Live on the market')).toContainText(
    job.lotRef,
  );
  await expect(panel.control('region', 'Webhooks received')).toContainText(
    `job.certified ${job.id}`,
  );
});
