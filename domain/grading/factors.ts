import {sumOf, toHundredths} from '../numbers/exact';
import type {Factor, Standard} from '../schemas/standard';

/** By factor key. `foreignMatter` and `damaged` may also be typed totals. */
export type Readings = Readonly<Record<string, number | null | undefined>>;

export const totalKeys = ['foreignMatter', 'damaged'] as const;

export type TotalKey = (typeof totalKeys)[number];

export const totalLabels: Record<TotalKey, string> = {
  foreignMatter: 'Foreign matter',
  damaged: 'Broken/damaged',
};

/** A single figure holds for every grade. */
export function limitOf(factor: Factor, gradeIndex: number): number {
  return factor.limits[Math.min(gradeIndex, factor.limits.length - 1)] ?? NaN;
}

export function meetsLimit(
  factor: Factor,
  gradeIndex: number,
  value: number,
): boolean {
  const over = toHundredths(value) - toHundredths(limitOf(factor, gradeIndex));
  return factor.bound === 'max' ? over <= 0 : over >= 0;
}

/** The factors that add up to one of the form's two totals. */
export function partsOf(standard: Standard, total: TotalKey): Factor[] {
  return standard.factors.filter(
    factor => factor.partOf === total || factor.key === total,
  );
}

/** Where a table splits a total, it is held against the sum of the parts' limits. */
export function splitTotal(standard: Standard, total: TotalKey): Factor | null {
  const parts = standard.factors.filter(factor => factor.partOf === total);
  const [first] = parts;
  if (!first) {
    return null;
  }
  const limits = standard.grades.map((_, index) =>
    sumOf(parts.map(part => limitOf(part, index))),
  );
  return {
    ...first,
    key: total,
    label: totalLabels[total],
    limits,
    partOf: null,
  };
}

export function findFactor(standard: Standard, key: string): Factor | null {
  const total = totalKeys.find(each => each === key);
  return (
    standard.factors.find(factor => factor.key === key) ??
    (total ? splitTotal(standard, total) : null)
  );
}

/** Whether a factor is picked out of a sample, and not read from an instrument. */
export function isSorted(factor: Factor): boolean {
  return (
    factor.unit === '%' &&
    factor.bound === 'max' &&
    factor.key !== 'moisture' &&
    !factor.instrument
  );
}

/** The rows of the table's defect worksheet or cut test. */
export function sortedFactors(standard: Standard): Factor[] {
  return standard.worksheet === 'outturn'
    ? []
    : standard.factors.filter(isSorted);
}

/** The factors that neither a main field nor the worksheet supplies. */
export function typedFactors(standard: Standard): Factor[] {
  const supplied = [
    'moisture',
    ...totalKeys,
    ...sortedFactors(standard).map(factor => factor.key),
    ...(standard.worksheet === 'outturn' ? ['outturn'] : []),
  ];
  return standard.factors.filter(factor => !supplied.includes(factor.key));
}
