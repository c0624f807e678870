import {
  countOf,
  disagreements,
  measure,
  sumOf,
  TOLERANCE_PCT,
  type CountedLot,
  type LoggedLot,
} from '../../../domain';
import type {ComparedRow} from '../components/SideBySide';
import {commodityWords} from './words.utils';

const kilos = (kg: number) => measure(kg, 'kg');
const bags = (count: number) => countOf(count, 'bag');

/** "10 bags short" or "500 kg over"; null if there is no gap. */
function gapWords(
  found: number,
  logged: number,
  amount: (gap: number) => string,
): string | null {
  const gap = sumOf([found, -logged]);
  return gap === 0
    ? null
    : `${amount(Math.abs(gap))} ${gap < 0 ? 'short' : 'over'}`;
}

/** A lot beside its warehouse entry, flagged wherever the server's cross-check would object. */
export function compareWithEntry(
  found: CountedLot,
  entry: LoggedLot,
): Record<keyof LoggedLot, ComparedRow> {
  const differs = disagreements(found, entry);
  const amounts = (
    label: string,
    ours: number,
    theirs: number,
    words: typeof kilos,
    flagged: boolean,
  ): ComparedRow => {
    const gap = gapWords(ours, theirs, words);
    const difference =
      gap && !flagged ? `${gap}, within ${TOLERANCE_PCT}%` : gap;
    return {label, values: [words(ours), words(theirs)], difference, flagged};
  };
  const names = (
    label: string,
    values: [string, string],
    flagged: boolean,
  ): ComparedRow => ({
    label,
    values,
    difference: flagged ? 'Not the same' : null,
    flagged,
  });
  return {
    bags: amounts('Bags', found.bagsCounted, entry.bags, bags, differs.bags),
    netKg: amounts(
      'Net weight',
      found.netKg,
      entry.netKg,
      kilos,
      differs.netKg,
    ),
    lotRef: names(
      'Lot reference',
      [found.lotRef, entry.lotRef],
      differs.lotRef,
    ),
    commodity: names(
      'Commodity',
      [commodityWords(found.commodity), commodityWords(entry.commodity)],
      differs.commodity,
    ),
  };
}
