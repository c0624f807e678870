// Figures are compared and divided as whole grams or hundredths, because a
// binary fraction puts a reading that is exactly on a limit just past it.

export const toHundredths = (value: number): number => Math.round(value * 100);

export const toGrams = (kg: number): number => Math.round(kg * 1000);

/** Divides whole numbers, rounding half up. */
export function divideRounded(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function sumOf(values: readonly number[]): number {
  return values.reduce((total, value) => total + toHundredths(value), 0) / 100;
}

export function times(count: number, value: number): number {
  return (count * toGrams(value)) / 1000;
}

/** An equal share of a total, to two decimals. */
export function shareOf(total: number, count: number): number {
  return divideRounded(toHundredths(total), count) / 100;
}

export function meanOf(values: readonly number[]): number {
  return shareOf(sumOf(values), values.length);
}

export function spreadOf(values: readonly number[]): number {
  return sumOf([Math.max(...values), -Math.min(...values)]);
}

/** A part as a percentage of its whole, to two decimals. */
export function percentOf(part: number, whole: number): number {
  return divideRounded(toHundredths(part) * 10_000, toHundredths(whole)) / 100;
}

/** Inclusive: a value exactly `percent` away is within. */
export function isWithinPercent(
  value: number,
  reference: number,
  percent: number,
): boolean {
  const gap = Math.abs(toGrams(value) - toGrams(reference));
  return gap * 100 <= percent * toGrams(reference);
}
