import {trace} from '../support/platform';
import {expect, test} from './support/fixtures';

test('the Next key walks the fields, and keeps each clear of a keyboard', async ({
  phone,
  job,
  page,
}) => {
  await phone.start(job);
  await expect(phone.field('Counted bags')).toHaveAttribute(
    'inputmode',
    'numeric',
  );
  await phone.goTo('Quality');
  await phone.field('Moisture').click();
  await page.setViewportSize({width: 360, height: 460});
  for (const [name, text] of [
    ['Moisture', '12,5'],
    ['Foreign matter', '0.4'],
    ['Broken/damaged', '2'],
    ['Aflatoxin', '4,500'],
  ]) {
    await expect(phone.field(name)).toBeFocused();
    await expect(phone.field(name)).toBeInViewport({ratio: 1});
    await page.keyboard.type(`${text}\n`);
    await expect(phone.field(name)).toHaveValue(text);
  }
  await expect(phone.text('“4,500” is ambiguous')).toBeInViewport();
  await expect(phone.button('Review')).toBeInViewport();
});

test('the screen stays awake in the form only, and a deleted draft can be started again', async ({
  phone,
  job,
  page,
}) => {
  await phone.start(job);
  await phone.count();
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'true');
  await phone.tap('Delete draft');
  await phone.tap('Cancel');
  await expect(phone.field('Counted bags')).toHaveValue('200');

  await phone.tap('Delete draft');
  await phone.tap('Delete');
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'false');
  await phone.tap('Start inspection');
  await expect(phone.field('Counted bags')).toHaveValue('');
});

test('a stack tally, a whole-lot weighing, a mocked fix and the photos that were kept are all sealed', async ({
  phone,
  job,
  page,
}) => {
  await phone.setWorld({place: 'mocked'});
  await phone.start(job);
  await phone.fillMaize('7');
  await phone.goTo('Quantity');
  await phone.tap('Count by stacks');
  await phone.tap('Add a stack');
  await phone.type({'Bags a layer': '14', Layers: '14', 'Loose bags': '4'});
  await phone.tap('Check-weigh');
  await phone.choose('The whole lot');
  await phone.type({
    'Tare of one empty bag': '1',
    'Gross weight of a load': '5,100',
  });
  await phone.tap('Add');
  await phone.tap('Remove 5,100 kg');
  await phone.tap('Put back 5,100 kg');
  await phone.type({'Gross weight of a load': '5 123'});
  await expect(phone.field('Total net weight')).toHaveValue('10,023');

  const uploadedEarly = page.waitForResponse(
    response => response.request().method() === 'PUT' && response.ok(),
  );
  await phone.takePhotos(2);
  await uploadedEarly;
  await phone.tap('View photo 1');
  await phone.tap('Delete photo');
  await phone.tap('Delete');
  await phone.tap('Review');
  await phone.sees('Mocked, or from an external receiver');
  await phone.tap('Submit');
  await phone.sees('Tick the declaration first.');
  await phone.declareAndSubmit();
  await phone.seesStatus('Verified');

  expect((await trace(job)).inspections).toMatchObject([
    {
      mocked: true,
      bagsCounted: 200,
      netKg: 10023,
      stacks: [{bagsPerLayer: 14, layers: 14, looseBags: 4}],
      weighing: {mode: 'loads', tareKg: 1, grossKg: [5100, 5123]},
      photos: [{lng: job.warehouseLng}],
    },
  ]);
});
