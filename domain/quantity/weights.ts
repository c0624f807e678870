import type {Commodity} from '../commodity';
import {isWithinPercent, meanOf, shareOf, sumOf, times} from '../numbers/exact';
import type {Stack, Weighing} from '../schemas/record';

export const NET_EDIT_PCT = 1;
export const OUTLIER_PCT = 5;
const UNUSUAL_PCT = 10;

const grain = {weights: [50, 100], words: '50 or 100 kg'};
const usualBags: Record<Commodity, typeof grain | null> = {
  maize: grain,
  sorghum: grain,
  soybean: grain,
  rice: grain,
  sesame: {weights: [45, 50], words: '45 to 50 kg'},
  cocoa: {weights: [62.5], words: '62.5 kg'},
  cashew: {weights: [80], words: 'about 80 kg'},
  other: null,
};

export function isNetWeightAllowed(lot: {
  bagsCounted: number;
  avgBagKg: number;
  netKg: number;
}): boolean {
  return isWithinPercent(
    lot.netKg,
    times(lot.bagsCounted, lot.avgBagKg),
    NET_EDIT_PCT,
  );
}

export function bagsIn(stack: Stack): number {
  return stack.bagsPerLayer * stack.layers + stack.looseBags;
}

export function isWholeLot(weighing: Weighing, bags: number | null): boolean {
  return weighing.mode === 'loads' || weighing.grossKg.length === bags;
}

/** Gross less tare, where every bag went over the scale. */
export function weighedNetKg(weighing: Weighing, bags: number): number {
  return sumOf([...weighing.grossKg, -times(bags, weighing.tareKg)]);
}

export function weighedAverageKg(
  weighing: Weighing,
  bags: number | null,
): number | null {
  if (weighing.mode === 'bags') {
    return sumOf([meanOf(weighing.grossKg), -weighing.tareKg]);
  }
  return bags === null ? null : shareOf(weighedNetKg(weighing, bags), bags);
}

/** The positions of bags far from the median. Fewer than three have none. */
export function outliersIn(grossKg: readonly number[]): number[] {
  const median = [...grossKg].sort((a, b) => a - b)[
    Math.floor(grossKg.length / 2)
  ];
  if (median === undefined || grossKg.length < 3) {
    return [];
  }
  return grossKg.flatMap((kg, index) =>
    isWithinPercent(kg, median, OUTLIER_PCT) ? [] : [index],
  );
}

export function bagWeightWarning(
  commodity: Commodity,
  avgBagKg: number,
): string | null {
  const usual = usualBags[commodity];
  return !usual ||
    usual.weights.some(kg => isWithinPercent(avgBagKg, kg, UNUSUAL_PCT))
    ? null
    : `Unusual: a bag of ${commodity} is normally ${usual.words}. Keep it if it is right.`;
}
