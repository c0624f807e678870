import {measure} from '../numbers/figures';
import type {Factor, Standard} from '../schemas/standard';
import {findFactor, limitOf, meetsLimit, type Readings} from './factors';
import {rankOf, SUBSTANDARD, type Suggestion} from './suggest-grade';

/** One reading against the limit of the grade that was asked for. */
export interface LimitCheck {
  words: string;
  /** Null with no reading. */
  within: boolean | null;
  /** The best grade that this reading alone allows, as a rank. */
  rank: number | null;
}

export interface GradeWords {
  headline: string;
  causes: string[];
  unmeasured: string[];
}

const pastWord = (factor: Factor) =>
  factor.bound === 'max' ? 'over' : 'under';

/** "Grade 2 at best", and "Broken 3.1% is over Grade 1's 2%." */
export function explainGrade(
  standard: Standard,
  readings: Readings,
  suggestion: Suggestion,
): GradeWords {
  const {grade, limitedBy, missing} = suggestion;
  const better = rankOf(standard, grade) - 1;
  const factors = (keys: string[]) =>
    keys.flatMap(key => findFactor(standard, key) ?? []);
  return {
    headline:
      missing.length > 0 && grade !== SUBSTANDARD ? `${grade} at best` : grade,
    causes: factors(limitedBy).map(factor => {
      const value = measure(readings[factor.key] ?? 0, factor.unit);
      const limit = measure(limitOf(factor, better), factor.unit);
      return `${factor.label} ${value} is ${pastWord(factor)} ${standard.grades[better]}'s ${limit}.`;
    }),
    unmeasured: factors(missing).map(factor => factor.label),
  };
}

/** A requested grade that the table lacks is held to the table's best. */
export function checkLimit(
  standard: Standard,
  requestedGrade: string,
  factor: Factor,
  value: number | null,
): LimitCheck {
  const asked = rankOf(standard, requestedGrade);
  const target = asked in standard.grades ? asked : 0;
  const kind = factor.bound === 'max' ? 'limit' : 'minimum';
  const limit = measure(limitOf(factor, target), factor.unit);
  const name = `${standard.grades[target]} ${kind}`;
  if (value === null) {
    return {words: `${name}: ${limit}`, within: null, rank: null};
  }
  const within = meetsLimit(factor, target, value);
  const past = factor.bound === 'max' ? 'Over' : 'Under';
  const met = factor.bound === 'max' ? 'Within' : 'Meets';
  const best = standard.grades.findIndex((_, index) =>
    meetsLimit(factor, index, value),
  );
  return {
    words: `${within ? met : past} the ${name} of ${limit}`,
    within,
    rank: best === -1 ? standard.grades.length : best,
  };
}
