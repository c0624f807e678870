import {typedFactors, type Readings, type TotalKey} from '../grading/factors';
import {gradesOf, rankOf} from '../grading/suggest-grade';
import {meanOf} from '../numbers/exact';
import {FieldReader, isSeriesUsed, type Fault} from '../numbers/field-reader';
import type {Total} from '../quantity/read-quantity';
import type {Job} from '../schemas/job';
import type {QualityFindings} from '../schemas/record';
import type {Standard} from '../schemas/standard';
import {
  aflatoxinLimitOf,
  assess,
  needsAflatoxin,
  type Assessment,
  type GradingTerms,
} from './assessment';
import type {QualityDraft} from './quality-draft';
import {readWorksheets} from './read-worksheets';
import {factorRule, moistureSeriesRule, qualityRules} from './rules';
import {worksheetReadings, type Worksheets} from './worksheet-results';

export interface QualityReading {
  /** Null until nothing is faulty. */
  findings: QualityFindings | null;
  faults: Fault[];
  moisturePct: Total;
  foreignMatterPct: Total;
  damagedPct: Total;
  aflatoxinPpb: number | null;
  sheets: Worksheets;
  readings: Readings;
  assessment: Assessment;
}

function readOthers(
  reader: FieldReader,
  draft: QualityDraft,
  table: Standard | null,
): Record<string, number> {
  return Object.fromEntries(
    (table ? typedFactors(table) : []).flatMap(factor => {
      const {key} = factor;
      const value = reader.optionalNumber(
        `otherReadings.${key}`,
        draft.otherReadings[key] ?? '',
        factorRule(factor),
      );
      return value === null ? [] : [[key, value]];
    }),
  );
}

function readGrade(
  reader: FieldReader,
  typed: string,
  table: Standard | null,
): string | null {
  if (!table) {
    return reader.text('grade', typed, 'Grade');
  }
  return (
    gradesOf(table)[rankOf(table, typed)] ??
    reader.refuse('grade', 'Grade', 'Required. Choose a grade.')
  );
}

export function readQuality(
  draft: QualityDraft,
  job: GradingTerms & Pick<Job, 'commodity'>,
): QualityReading {
  const table = job.standardTable;
  const reader = new FieldReader();
  const typed = (key: 'moisturePct' | `${TotalKey}Pct`): Total => ({
    value: reader.number(key, draft[key], qualityRules[key]),
    fromWorksheet: false,
  });

  const moistureReadings = reader.series(
    'moistureReadings',
    draft.moistureReadings,
    moistureSeriesRule,
  );
  const moisturePct = isSeriesUsed(draft.moistureReadings)
    ? {
        value: moistureReadings.length > 0 ? meanOf(moistureReadings) : null,
        fromWorksheet: true,
      }
    : typed('moisturePct');

  const {sheets, supplies} = readWorksheets(reader, draft, table);
  const worked = table ? worksheetReadings(table, sheets) : {};
  const total = (key: TotalKey): Total =>
    supplies.includes(key)
      ? {value: worked[key] ?? null, fromWorksheet: true}
      : typed(`${key}Pct`);
  const foreignMatterPct = total('foreignMatter');
  const damagedPct = total('damaged');
  const otherReadings = readOthers(reader, draft, table);

  const aflatoxinPpb = reader[
    needsAflatoxin(job) ? 'number' : 'optionalNumber'
  ]('aflatoxinPpb', draft.aflatoxinPpb, qualityRules.aflatoxinPpb);
  const aflatoxinMethod = reader.optionalText(
    'aflatoxinMethod',
    draft.aflatoxinMethod,
    'Test method',
  );

  const readings = {
    ...otherReadings,
    ...worked,
    moisture: moisturePct.value,
    foreignMatter: foreignMatterPct.value,
    damaged: damagedPct.value,
  };
  const {conditions, samplingSeed} = draft;
  const assessment = assess(job, {
    readings,
    aflatoxinPpb,
    conditions,
    grade: draft.grade,
  });
  const grade = readGrade(reader, draft.grade, table);
  const gradeReason = assessment.gradeAboveSuggestion
    ? reader.text(
        'gradeReason',
        draft.gradeReason,
        'Reason for the better grade',
      )
    : null;

  const {faults} = reader;
  const {moisture, foreignMatter, damaged} = readings;
  const findings =
    faults.length === 0 &&
    grade &&
    moisture !== null &&
    foreignMatter !== null &&
    damaged !== null
      ? {
          moisturePct: moisture,
          foreignMatterPct: foreignMatter,
          damagedPct: damaged,
          aflatoxinPpb,
          aflatoxinMethod,
          aflatoxinLimitPpb: aflatoxinLimitOf(job),
          aflatoxinOverLimit: assessment.aflatoxinOverLimit,
          grade,
          gradeReason,
          standard: job.standard,
          standardTable: table,
          requestedGrade: job.requestedGrade,
          moistureReadings,
          ...sheets,
          otherReadings,
          conditions,
          samplingSeed,
        }
      : null;
  return {
    findings,
    faults,
    moisturePct,
    foreignMatterPct,
    damagedPct,
    aflatoxinPpb,
    sheets,
    readings,
    assessment,
  };
}
