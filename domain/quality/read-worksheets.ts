import {
  partsOf,
  sortedFactors,
  totalKeys,
  type TotalKey,
} from '../grading/factors';
import {sumOf} from '../numbers/exact';
import {isBlank, type FieldReader} from '../numbers/field-reader';
import {measure} from '../numbers/figures';
import type {Standard} from '../schemas/standard';
import type {
  CutTestDraft,
  DefectsDraft,
  OutturnDraft,
  QualityDraft,
} from './quality-draft';
import {gramsRule, qualityRules} from './rules';
import type {Worksheets} from './worksheet-results';

interface WorksheetReading {
  sheets: Worksheets;
  /** The totals that the worksheet has taken over, even while it is faulty. */
  supplies: TotalKey[];
}

const none: Worksheets = {defects: null, cutTest: null, outturn: null};
const unused: WorksheetReading = {sheets: none, supplies: []};

function fitsSample(
  reader: FieldReader,
  field: string,
  sampleG: number,
  partsG: number,
): boolean {
  if (partsG > sampleG) {
    reader.refuse(
      field,
      qualityRules.sampleG.label,
      `The parts weigh ${measure(partsG, 'g')}, more than the ${measure(sampleG, 'g')} sample.`,
    );
  }
  return partsG <= sampleG;
}

function readDefects(
  reader: FieldReader,
  draft: DefectsDraft,
  standard: Standard,
): WorksheetReading {
  const factors = sortedFactors(standard);
  const isFilled = ({key}: {key: string}) => !isBlank(draft.grams[key]);
  if (!factors.some(isFilled)) {
    return unused;
  }
  const supplies = totalKeys.filter(total =>
    partsOf(standard, total).some(isFilled),
  );
  const needed = supplies.flatMap(total => partsOf(standard, total));
  const sampleG = reader.number(
    'defects.sampleG',
    draft.sampleG,
    qualityRules.sampleG,
  );

  const grams: Record<string, number> = {};
  for (const factor of factors) {
    const field = `defects.${factor.key}`;
    if (!isFilled(factor) && needed.includes(factor)) {
      reader.refuse(
        field,
        factor.label,
        'Required for the total. Enter 0 if there is none.',
      );
    }
    const value = reader.optionalNumber(
      field,
      draft.grams[factor.key] ?? '',
      gramsRule(factor),
    );
    if (value !== null) {
      grams[factor.key] = value;
    }
  }

  // A part of another part is weighed twice, and counts once.
  const separate: number[] = [];
  for (const {key, label, within} of factors) {
    const outer = within === null ? undefined : grams[within];
    const own = grams[key] ?? 0;
    if (outer === undefined) {
      separate.push(own);
    } else if (own > outer) {
      reader.refuse(
        `defects.${key}`,
        label,
        `Cannot be more than the ${measure(outer, 'g')} that it is part of.`,
      );
    }
  }
  const fits =
    sampleG !== null &&
    fitsSample(reader, 'defects.sampleG', sampleG, sumOf(separate));
  return {sheets: {...none, defects: fits ? {sampleG, grams} : null}, supplies};
}

export function tapsOn(draft: CutTestDraft, key: string): number {
  return draft.taps.filter(tap => tap === key).length;
}

function readCutTest(
  reader: FieldReader,
  draft: CutTestDraft,
  standard: Standard,
): WorksheetReading {
  if (
    isBlank(draft.beansCut) &&
    isBlank(draft.beansPer100g) &&
    draft.taps.length === 0
  ) {
    return unused;
  }
  let beansCut = reader.number(
    'cutTest.beansCut',
    draft.beansCut,
    qualityRules.beansCut,
  );
  if (beansCut !== null && draft.taps.length > beansCut) {
    beansCut = reader.refuse(
      'cutTest.beansCut',
      qualityRules.beansCut.label,
      `${draft.taps.length} beans are tallied, more than the ${beansCut} cut.`,
    );
  }
  const beansPer100g = reader.optionalNumber(
    'cutTest.beansPer100g',
    draft.beansPer100g,
    qualityRules.beansPer100g,
  );
  const counts = Object.fromEntries(
    sortedFactors(standard).map(({key}) => [key, tapsOn(draft, key)]),
  );
  return {
    sheets: {
      ...none,
      cutTest: beansCut === null ? null : {beansCut, counts, beansPer100g},
    },
    supplies: totalKeys.filter(total => partsOf(standard, total).length > 0),
  };
}

function readOutturn(
  reader: FieldReader,
  draft: OutturnDraft,
): WorksheetReading {
  if (Object.values(draft).every(text => isBlank(text))) {
    return unused;
  }
  const read = (
    key: keyof OutturnDraft,
    how: 'number' | 'optionalNumber' = 'number',
  ) => reader[how](`outturn.${key}`, draft[key], qualityRules[key]);
  const sampleG = read('sampleG');
  const nutCount = read('nutCount', 'optionalNumber');
  const goodKernelG = read('goodKernelG');
  const halfValueKernelG = read('halfValueKernelG');
  const defectiveG = read('defectiveG', 'optionalNumber');

  // Half-value kernels come out of the defective nuts, so the two overlap.
  const fits =
    sampleG !== null &&
    goodKernelG !== null &&
    halfValueKernelG !== null &&
    fitsSample(
      reader,
      'outturn.sampleG',
      sampleG,
      sumOf([goodKernelG, Math.max(halfValueKernelG, defectiveG ?? 0)]),
    );
  return {
    sheets: {
      ...none,
      outturn: fits
        ? {sampleG, nutCount, goodKernelG, halfValueKernelG, defectiveG}
        : null,
    },
    supplies: isBlank(draft.defectiveG) ? [] : ['damaged'],
  };
}

/** Reads the one worksheet that the table names. */
export function readWorksheets(
  reader: FieldReader,
  draft: QualityDraft,
  standard: Standard | null,
): WorksheetReading {
  switch (standard?.worksheet) {
    case 'defects':
      return readDefects(reader, draft.defects, standard);
    case 'cutTest':
      return readCutTest(reader, draft.cutTest, standard);
    case 'outturn':
      return readOutturn(reader, draft.outturn);
    default:
      return unused;
  }
}
