// Remarks on readings. None of them blocks Submit.
import type {Commodity} from '../commodity';
import {findFactor, type TotalKey} from '../grading/factors';
import {divideRounded, spreadOf, toHundredths} from '../numbers/exact';
import {figure, measure} from '../numbers/figures';
import type {Standard} from '../schemas/standard';

const WIDE_SPREAD = 2;
const SMALL_SAMPLE_G = 200;
const HIGHEST_LIKELY = {moisture: 30, foreignMatter: 20, damaged: 50};
const driesBelowFive: Commodity[] = ['sesame', 'cocoa', 'cashew', 'other'];

/** Asks for a second look at a reading that resembles a slipped decimal mark. */
export function slipWarning(
  key: 'moisture' | TotalKey,
  value: number,
  commodity: Commodity,
): string | null {
  const driest = driesBelowFive.includes(commodity) ? 2 : 5;
  const isLow = key === 'moisture' && value < driest;
  return isLow || value > HIGHEST_LIKELY[key]
    ? `${measure(value, '%')} is unusually ${isLow ? 'low' : 'high'}. Take a second look, and keep it if it is right.`
    : null;
}

export function spreadWarning(
  moistureReadings: readonly number[],
): string | null {
  const spread = moistureReadings.length > 1 ? spreadOf(moistureReadings) : 0;
  return spread > WIDE_SPREAD
    ? `The readings are ${figure(spread)} points apart. Part of the lot may be damp: test more bags.`
    : null;
}

export function smallSampleWarning(sampleG: number): string | null {
  return sampleG < SMALL_SAMPLE_G
    ? `A working sample should weigh at least ${SMALL_SAMPLE_G} g.`
    : null;
}

/** What a lot would weigh, to the kilogram, at another moisture. */
export function weightAtMoisture(
  netKg: number,
  fromPct: number,
  toPct: number,
): number {
  return divideRounded(
    toHundredths(netKg) * (10_000 - toHundredths(fromPct)),
    100 * (10_000 - toHundredths(toPct)),
  );
}

/** For a lot wetter than any grade allows: says so, with its weight once dried. */
export function wetLotNote(
  table: Standard | null,
  moisturePct: number,
  netKg: number | null,
): string | null {
  const factor = table && findFactor(table, 'moisture');
  const limit = factor
    ? Math.max(...factor.limits)
    : (table?.moistureFlagPct ?? Infinity);
  if (moisturePct <= limit) {
    return null;
  }
  const over = `Moisture is over ${measure(limit, '%')}.`;
  if (netKg === null) {
    return over;
  }
  const dried = measure(weightAtMoisture(netKg, moisturePct, limit), 'kg');
  return `${over} Dried to that, the lot would weigh ${dried} (for information only).`;
}
