import {toHundredths} from '../numbers/exact';
import type {Standard} from '../schemas/standard';

// The MINSTD generator, which an auditor can follow on a calculator.
export const SEED_MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export function bagsToSample(
  standard: Pick<Standard, 'sampling'>,
  bags: number,
): number {
  if (!standard.sampling) {
    return 0;
  }
  const {percent, minBags} = standard.sampling;
  const share = Math.ceil((bags * toHundredths(percent)) / 10_000);
  return Math.min(bags, Math.max(minBags, share));
}

export function seedFrom(randomUuid: string): number {
  return (parseInt(randomUuid.slice(0, 8), 16) % (SEED_MODULUS - 1)) + 1;
}

/** Which of bags 1 to `bags` to open: the first `count` distinct draws, sorted. */
export function drawBags(seed: number, bags: number, count: number): number[] {
  const drawn = new Set<number>();
  for (let state = seed; drawn.size < Math.min(count, bags);) {
    state = (state * MULTIPLIER) % SEED_MODULUS;
    drawn.add((state % bags) + 1);
  }
  return [...drawn].sort((a, b) => a - b);
}
