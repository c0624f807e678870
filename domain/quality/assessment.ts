import type {Readings} from '../grading/factors';
import {rankOf, suggestGrade, type Suggestion} from '../grading/suggest-grade';
import type {Job} from '../schemas/job';
import type {Condition, QualityFindings} from '../schemas/record';
import {worksheetReadings} from './worksheet-results';

/** What a lot is judged by. A job has these, and a record seals them. */
export type GradingTerms = Pick<
  Job,
  'standard' | 'standardTable' | 'requestedGrade' | 'aflatoxinLimitPpb'
>;

interface Observed {
  readings: Readings;
  aflatoxinPpb: number | null;
  conditions: readonly Condition[];
  grade: string;
}

export interface Assessment {
  /** Null under a standard with no table. */
  suggestion: Suggestion | null;
  aflatoxinOverLimit: boolean;
  liveInsects: boolean;
  gradeAboveSuggestion: boolean;
  requestedGrade: 'met' | 'missed' | 'unproven';
}

/** Where the table and the job both set a limit, the lower one holds. */
export function aflatoxinLimitOf(terms: GradingTerms): number | null {
  const set = [
    terms.aflatoxinLimitPpb,
    terms.standardTable?.aflatoxinLimitPpb,
  ].filter(limit => typeof limit === 'number');
  return set.length > 0 ? Math.min(...set) : null;
}

export function needsAflatoxin(
  job: GradingTerms & Pick<Job, 'commodity'>,
): boolean {
  return job.commodity === 'maize' || aflatoxinLimitOf(job) !== null;
}

export function assess(terms: GradingTerms, observed: Observed): Assessment {
  const table = terms.standardTable;
  const aflatoxinOverLimit =
    (observed.aflatoxinPpb ?? 0) > (aflatoxinLimitOf(terms) ?? Infinity);
  const liveInsects = observed.conditions.some(
    ({kind}) => kind === 'liveInsects',
  );
  const plain: Assessment = {
    suggestion: null,
    aflatoxinOverLimit,
    liveInsects,
    gradeAboveSuggestion: false,
    requestedGrade: aflatoxinOverLimit || liveInsects ? 'missed' : 'unproven',
  };
  if (!table) {
    return plain;
  }

  const suggestion = suggestGrade(table, observed.readings);
  const suggested = rankOf(table, suggestion.grade);
  const chosen = rankOf(table, observed.grade);
  const asked = rankOf(table, terms.requestedGrade);
  let {requestedGrade} = plain;
  if (requestedGrade === 'unproven' && asked !== -1) {
    if (suggested > asked) {
      requestedGrade = 'missed';
    } else if (suggestion.missing.length === 0) {
      requestedGrade = 'met';
    }
  }
  return {
    ...plain,
    suggestion,
    requestedGrade,
    gradeAboveSuggestion: chosen !== -1 && chosen < suggested,
  };
}

/** Every reading in a record, by factor key. */
export function readingsOf(found: QualityFindings): Readings {
  return {
    ...found.otherReadings,
    ...(found.standardTable && worksheetReadings(found.standardTable, found)),
    moisture: found.moisturePct,
    foreignMatter: found.foreignMatterPct,
    damaged: found.damagedPct,
  };
}

export function assessFindings(
  terms: GradingTerms,
  found: QualityFindings,
): Assessment {
  return assess(terms, {...found, readings: readingsOf(found)});
}
