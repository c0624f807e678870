import {totalLabels} from '../grading/factors';
import {limits} from '../limits';
import type {NumberRule, SeriesRule} from '../numbers/field-reader';
import type {Factor} from '../schemas/standard';

export const conditionKinds = [
  'liveInsects',
  'mould',
  'offOdour',
  'damagedBags',
  'rodentSigns',
] as const;

export type ConditionKind = (typeof conditionKinds)[number];

const percent = {unit: '%', min: 0, max: 100};
const grams = {unit: 'g', min: 0, max: 10_000};

export const qualityRules = {
  moisturePct: {...percent, label: 'Moisture'},
  foreignMatterPct: {...percent, label: totalLabels.foreignMatter},
  damagedPct: {...percent, label: totalLabels.damaged},
  aflatoxinPpb: {label: 'Aflatoxin', unit: 'ppb', min: 0, max: 100_000},
  sampleG: {...grams, label: 'Sample weight', min: 1},
  beansCut: {label: 'Beans cut', min: 1, max: 1000, whole: true},
  beansPer100g: {label: 'Beans in 100 g', min: 1, max: 1000, whole: true},
  nutCount: {label: 'Nuts in the sample', min: 1, max: 10_000, whole: true},
  goodKernelG: {...grams, label: 'Good kernels'},
  halfValueKernelG: {...grams, label: 'Spotted and immature kernels'},
  defectiveG: {...grams, label: 'Defective nuts, with shell'},
} satisfies Record<string, NumberRule>;

export const moistureSeriesRule: SeriesRule = {
  ...percent,
  label: 'Meter reading',
  most: limits.moistureReadings,
};

export function gramsRule({label}: Factor): NumberRule {
  return {...grams, label};
}

export function factorRule({label, unit}: Factor): NumberRule {
  return unit === '%'
    ? {...percent, label}
    : {label, unit, min: 0, max: 100_000};
}
