// Runs the screen tour, and writes four of its screens side by side for the README.
import {chromium} from '@playwright/test';
import {startPreview} from '../dev/stack/preview';
import {withStack} from '../dev/stack/with-stack';
import {chromiumOptions} from '../scripts/chromium';
import {Phone} from './e2e/support/phone';
import {tour} from './e2e/support/tour';
import {enrol} from './support/platform';

const SCREEN_NAMES = ['jobs', 'quality', 'review', 'status'];
const OUTPUT_PATH = 'docs/screenshots.png';

function resetScrollOffsets(elements) {
  for (const element of elements) {
    element.scrollTop = 0;
  }
}

/** Returns a PNG buffer for each of SCREEN_NAMES. */
async function captureScreens(browser) {
  const page = await browser.newPage({viewport: {width: 360, height: 740}});
  const phone = new Phone(page);
  const images = {};
  await tour(phone, await enrol(), async screenName => {
    await phone.seesNo('Saving…');
    await page.locator('div').evaluateAll(resetScrollOffsets);
    images[screenName] = await page.screenshot();
  });
  return SCREEN_NAMES.map(screenName => images[screenName]);
}

async function writeImageRow(browser, images) {
  const page = await browser.newPage();
  const imageTags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 24px }
      img { border: 1px solid #cbd5e1; border-radius: 16px }
    </style>
    <main>${imageTags.join('')}</main>`);
  await page
    .locator('main')
    .screenshot({path: OUTPUT_PATH, omitBackground: true});
}

withStack({preview: startPreview}, async () => {
  const browser = await chromium.launch(chromiumOptions());
  await writeImageRow(browser, await captureScreens(browser));
  await browser.close();
  return 0;
});
