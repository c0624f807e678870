// Draws Lotseal's mark, a grain ear in a scalloped seal, at every size that the app needs.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {chromium} from '@playwright/test';
import {palette} from '../src/theme/palette';
import {chromiumOptions} from './chromium';

// Android's adaptive-icon canvas. The seal fills its safe circle.
const CANVAS = 108;
const CENTRE = CANVAS / 2;
const SCALLOPS = 16;

const point = (x: number, y: number) => `${+x.toFixed(2)},${+y.toFixed(2)}`;

function sealPath(): string {
  const rim = Array.from({length: SCALLOPS + 1}, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / SCALLOPS;
    return point(
      CENTRE + 27.5 * Math.sin(angle),
      CENTRE - 27.5 * Math.cos(angle),
    );
  });
  return `M${rim.join('A6.4,6.4 0 0 1 ')}ZM54,31.5a22.5,22.5 0 1 0 0,45a22.5,22.5 0 1 0 0,-45Z`;
}

/** A pointed grain, from its base towards its tip. */
function grainPath(x: number, y: number, dx: number, dy: number): string {
  const bulge = (side: number) =>
    point(x + dx / 2 + side * 0.46 * dy, y + dy / 2 - side * 0.46 * dx);
  return `M${point(x, y)}Q${bulge(1)} ${point(x + dx, y + dy)}Q${bulge(-1)} ${point(x, y)}Z`;
}

const markPath = [
  sealPath(),
  grainPath(CENTRE, 47.5, 0, -11.5),
  ...[52.5, 59.5, 66.5].flatMap(y =>
    [-1, 1].map(side => grainPath(CENTRE + side * 1.5, y, side * 9, -7.5)),
  ),
  'M53.1,49.5h1.8v22h-1.8Z',
].join('');

const vectorDrawable = `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS}dp" android:height="${CANVAS}dp"
    android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">
    <path android:fillColor="#FFFFFFFF" android:pathData="${markPath}" />
</vector>
`;

const RES = 'android/app/src/main/res';
const ASSETS = 'ios/Lotseal/Images.xcassets';

const pictures: [file: string, size: number, shape: 'disc' | 'square'][] = [
  ['src/assets/mark.png', 432, 'disc'],
  [`${ASSETS}/LaunchMark.imageset/mark.png`, 432, 'disc'],
  [`${ASSETS}/AppIcon.appiconset/icon.png`, 1024, 'square'],
  // For Android 7, which has no adaptive icons.
  [`${RES}/mipmap-xxxhdpi/ic_launcher.png`, 192, 'disc'],
];

async function main() {
  writeFileSync(`${RES}/drawable/mark.xml`, vectorDrawable);
  const browser = await chromium.launch(chromiumOptions());
  for (const [path, size, shape] of pictures) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(`<body style="margin:0"><svg viewBox="16 16 76 76" style="display:block">
      <rect x="16" y="16" width="76" height="76" rx="${shape === 'disc' ? 38 : 0}" fill="${palette.brand}"/>
      <path d="${markPath}" fill="${palette.onBrand}"/></svg>`);
    mkdirSync(dirname(path), {recursive: true});
    await page.screenshot({path, omitBackground: shape === 'disc'});
  }
  await browser.close();
}

void main();
