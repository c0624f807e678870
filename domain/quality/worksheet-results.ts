import {partsOf, totalKeys, type Readings} from '../grading/factors';
import {divideRounded, percentOf, sumOf, toHundredths} from '../numbers/exact';
import type {QualityFindings} from '../schemas/record';
import type {Standard} from '../schemas/standard';

export type Worksheets = Pick<
  QualityFindings,
  'defects' | 'cutTest' | 'outturn'
>;

export const CUT_TEST_BEANS = 300;
const BAG_G = 80_000;
const POUND_TENTHS_G = 4536;

/** Pounds of kernel in an 80 kg bag of raw nuts. */
export function cashewOutturn(sheet: {
  sampleG: number;
  goodKernelG: number;
  halfValueKernelG: number;
}): number {
  const halves =
    2 * toHundredths(sheet.goodKernelG) + toHundredths(sheet.halfValueKernelG);
  const sampleHalves = 2 * toHundredths(sheet.sampleG);
  return (
    divideRounded(halves * BAG_G * 10 * 100, sampleHalves * POUND_TENTHS_G) /
    100
  );
}

export function nutsPerKg(nutCount: number, sampleG: number): number {
  return divideRounded(nutCount * 100_000, toHundredths(sampleG));
}

export function beanSize(beansPer100g: number): 'large' | 'medium' | 'small' {
  if (beansPer100g <= 100) {
    return 'large';
  }
  return beansPer100g <= 120 ? 'medium' : 'small';
}

/** Each part as a percentage, and each total whose parts are all there. */
function sharesOf(
  standard: Standard,
  amounts: Record<string, number>,
  whole: number,
): Readings {
  const shares = {...amounts};
  for (const total of totalKeys) {
    const parts = partsOf(standard, total).map(part => amounts[part.key]);
    if (parts.length > 0 && parts.every(part => part !== undefined)) {
      shares[total] = sumOf(parts);
    }
  }
  return Object.fromEntries(
    Object.entries(shares).map(([key, amount]) => [
      key,
      percentOf(amount, whole),
    ]),
  );
}

/** What a filled worksheet measures, by factor key. */
export function worksheetReadings(
  standard: Standard,
  {defects, cutTest, outturn}: Worksheets,
): Readings {
  if (defects) {
    return sharesOf(standard, defects.grams, defects.sampleG);
  }
  if (cutTest) {
    return sharesOf(standard, cutTest.counts, cutTest.beansCut);
  }
  if (outturn) {
    const {defectiveG, sampleG} = outturn;
    return {
      outturn: cashewOutturn(outturn),
      damaged: defectiveG === null ? null : percentOf(defectiveG, sampleG),
    };
  }
  return {};
}
