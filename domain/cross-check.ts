import {divideRounded, isWithinPercent, toGrams} from './numbers/exact';
import {normalizeKey} from './text';
import {HOUR} from './time/durations';

export interface CountedLot {
  lotRef: string;
  commodity: string;
  bagsCounted: number;
  netKg: number;
}

export interface LoggedLot {
  lotRef: string;
  commodity: string;
  bags: number;
  netKg: number;
}

export interface CrossCheck {
  result: 'match' | 'mismatch';
  qtyDiffPct: number;
  reasons: string[];
}

export const TOLERANCE_PCT = 2;
export const ENTRY_WAIT = 72 * HOUR;
export const NO_ENTRY_REASON = 'no warehouse entry';

/** One decimal, and more where one would read as within the tolerance. */
function gapText(found: number, logged: number, decimals = 1): string {
  const gap = Math.abs(toGrams(found) - toGrams(logged));
  const scale = 10 ** decimals;
  const shown = divideRounded(gap * 100 * scale, toGrams(logged)) / scale;
  return shown === TOLERANCE_PCT
    ? gapText(found, logged, decimals + 1)
    : `${shown.toFixed(decimals)}%`;
}

/** Which of the four things that are compared fall outside what is allowed. */
export function disagreements(
  found: CountedLot,
  entry: LoggedLot,
): Record<keyof LoggedLot, boolean> {
  return {
    lotRef: normalizeKey(found.lotRef) !== normalizeKey(entry.lotRef),
    commodity: normalizeKey(found.commodity) !== normalizeKey(entry.commodity),
    bags: !isWithinPercent(found.bagsCounted, entry.bags, TOLERANCE_PCT),
    netKg: !isWithinPercent(found.netKg, entry.netKg, TOLERANCE_PCT),
  };
}

export function crossCheck(found: CountedLot, entry: LoggedLot): CrossCheck {
  const differs = disagreements(found, entry);
  const loggedG = toGrams(entry.netKg);
  const reasons: string[] = [];
  if (differs.lotRef) {
    reasons.push('lot reference differs');
  }
  if (differs.commodity) {
    reasons.push('commodity differs');
  }
  if (loggedG === 0) {
    reasons.push('warehouse entry is zero: the lot has left');
    return {result: 'mismatch', qtyDiffPct: 100, reasons};
  }
  if (differs.netKg) {
    reasons.push(`quantity differs by ${gapText(found.netKg, entry.netKg)}`);
  }
  if (differs.bags) {
    reasons.push(
      entry.bags === 0
        ? 'warehouse entry has no bags'
        : `bag count differs by ${gapText(found.bagsCounted, entry.bags)}`,
    );
  }
  return {
    result: reasons.length > 0 ? 'mismatch' : 'match',
    qtyDiffPct: (Math.abs(toGrams(found.netKg) - loggedG) * 100) / loggedG,
    reasons,
  };
}
