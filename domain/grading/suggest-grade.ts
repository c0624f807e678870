import type {Factor, Standard} from '../schemas/standard';
import {normalizeKey} from '../text';
import {
  meetsLimit,
  partsOf,
  splitTotal,
  totalKeys,
  type Readings,
} from './factors';

export interface Suggestion {
  grade: string;
  /** Keys of the factors that fail the next better grade. */
  limitedBy: string[];
  /** Keys of the factors with no reading. With any, the grade is "at best". */
  missing: string[];
}

export const SUBSTANDARD = 'Substandard';

const numerals = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];

/** The grades that an inspector can give, best first. */
export function gradesOf(standard: Pick<Standard, 'grades'>): string[] {
  return [...standard.grades, SUBSTANDARD];
}

/** "Grade II", "grade 2" and "2" name one grade. */
export function gradeKey(grade: string): string {
  const name = normalizeKey(grade).replace(/^grade ?/, '');
  return numerals.includes(name) ? String(numerals.indexOf(name) + 1) : name;
}

/** A grade's place in its table, best first, or -1 if the table lacks it. */
export function rankOf(standard: Standard, grade: string): number {
  return gradesOf(standard).map(gradeKey).indexOf(gradeKey(grade));
}

/** The best grade whose every limit is met. */
export function suggestGrade(
  standard: Standard,
  readings: Readings,
): Suggestion {
  const isMissing = ({key}: Factor) => typeof readings[key] !== 'number';
  const typedTotals = totalKeys
    .filter(total => partsOf(standard, total).some(isMissing))
    .flatMap(total => splitTotal(standard, total) ?? []);
  const failing = (gradeIndex: number) =>
    [...standard.factors, ...typedTotals]
      .filter(factor => {
        const value = readings[factor.key];
        return (
          typeof value === 'number' && !meetsLimit(factor, gradeIndex, value)
        );
      })
      .map(factor => factor.key);

  const best = standard.grades.findIndex(
    (_, index) => failing(index).length === 0,
  );
  const rank = best === -1 ? standard.grades.length : best;
  return {
    grade: standard.grades[rank] ?? SUBSTANDARD,
    limitedBy: rank === 0 ? [] : failing(rank - 1),
    missing: standard.factors.filter(isMissing).map(factor => factor.key),
  };
}
