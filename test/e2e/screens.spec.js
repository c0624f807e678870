import AxeBuilder from '@axe-core/playwright';
import {touchSize} from '../../src/theme';
import {enrol} from '../support/platform';
import {expect, test} from './support/fixtures';
import {tour} from './support/tour';

test.describe.configure({timeout: 600_000});

/** Controls too small for a thumb, and text that runs off the screen or out of its box. */
function layoutFaults(least) {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      node => node.checkVisibility() && node.getBoundingClientRect().width > 0,
    );
  const nameOf = node => node.ariaLabel ?? node.textContent;
  const small = shown(
    'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
  ).filter(node => {
    const {width, height} = node.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < least;
  });
  const clipped = shown('[dir=auto]:not(input, textarea)').filter(node => {
    const {left, right} = node.getBoundingClientRect();
    const isElided = getComputedStyle(node).textOverflow === 'ellipsis';
    return (
      left < 0 ||
      right > window.innerWidth + 1 ||
      (!isElided && node.scrollWidth > node.clientWidth + 1)
    );
  });
  return [
    ...small.map(node => `small: ${nameOf(node)}`),
    ...clipped.map(node => `clipped: ${nameOf(node)}`),
  ];
}

/** Does what a phone's font size setting does: scales text, and leaves icons and boxes alone. */
function enlargeText(scale) {
  const words = [
    ...document.querySelectorAll('[dir=auto]:not([data-enlarged])'),
  ];
  for (const node of words.filter(
    each => !getComputedStyle(each).fontFamily.includes('Ionicons'),
  )) {
    const {fontSize, lineHeight} = getComputedStyle(node);
    Object.assign(node.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
    node.dataset.enlarged = true;
  }
}

/** Saves the screen as it opens, and a tall picture of all that it scrolls to. */
async function photograph(page, name) {
  const hidden = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      node =>
        getComputedStyle(node).overflowY === 'auto' &&
        !node.closest('[aria-hidden=true]'),
    );
    scrollers.forEach(node => (node.scrollTop = 0));
    return Math.max(
      0,
      ...scrollers.map(node => node.scrollHeight - node.clientHeight),
    );
  });
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});
  if (hidden > 0) {
    const viewport = page.viewportSize();
    await page.setViewportSize({...viewport, height: viewport.height + hidden});
    await page.screenshot({path: test.info().outputPath(`whole/${name}.png`)});
    await page.setViewportSize(viewport);
  }
}

async function expectTidy(page, name) {
  expect.soft(await page.evaluate(layoutFaults, touchSize), name).toEqual([]);
  await photograph(page, name);
}

const rawValue =
  /\d{4}-\d\d-\d\dT|\b[a-z]+_[a-z]+\b|undefined|NaN|\bnull\b|auth\/|\[object/;

test('every screen passes axe at 7:1, has 48-point targets and shows no raw value', async ({
  phone,
  page,
  inspector,
}) => {
  await tour(phone, inspector, async name => {
    const {violations} = await new AxeBuilder({page})
      .options({rules: {'color-contrast-enhanced': {enabled: true}}})
      .setLegacyMode()
      .analyze();
    const grave = violations.filter(
      ({impact}) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        grave.map(
          ({id, nodes}) =>
            `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`,
        ),
        name,
      )
      .toEqual([]);
    expect
      .soft(await page.locator('body').innerText(), name)
      .not.toMatch(rawValue);
    await expectTidy(page, name);
  });
});

const longNames = ({lotRef}) => ({
  lotRef: `${lotRef}/2027/HARMATTAN/CONSIGNMENT/00417`,
  producerName:
    'Ẹgbẹ́ Àwọn Àgbẹ̀ Olóko Ọ̀yọ́ àti Ògbómọ̀ṣọ́ Multipurpose Cooperative Society',
  warehouseName:
    'Ƙungiyar Manoman Ɗanbatta da Ɓagwai Aggregation Warehouse No. 14',
});

for (const [width, scale] of [
  [320, 1.3],
  [412, 1],
]) {
  test(`long Hausa and Yoruba names lay out at ${width} points, with text at ${scale * 100}%`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({width, height: 740});
    const inspector = await enrol({
      name: 'Olúwáṣeunfúnmi Ọmọ́táyọ̀ Adébọ́wálé-Ɗanjuma',
    });
    const stop = async name => {
      await page.evaluate(enlargeText, scale);
      await expectTidy(page, name);
    };
    await tour(phone, inspector, stop, longNames);
  });
}
