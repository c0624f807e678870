import * as z from 'zod';
import {commodities} from '../commodity';
import {isSorted, totalKeys} from '../grading/factors';
import {gradeKey, gradesOf} from '../grading/suggest-grade';
import {toHundredths} from '../numbers/exact';
import {text, word} from './fields';

const limit = z
  .number()
  .min(0)
  .max(100_000)
  .refine(
    value => toHundredths(value) / 100 === value,
    'Use at most two decimals',
  );

export const factorKey = z
  .string()
  .regex(
    /^[a-z]\w{0,39}$/,
    'Use a lower-case letter, then up to 39 letters, digits or _',
  )
  .refine(
    key => !(key in Object.prototype) && key !== 'sampleG',
    'This key is reserved',
  );

const factorSchema = z.strictObject({
  key: factorKey.describe(
    '`moisture`, `foreignMatter` and `damaged` are the main fields of the form.',
  ),
  label: text,
  limits: z
    .array(limit)
    .min(1)
    .max(6)
    .describe('One for each grade, best first, or one for all.'),
  unit: z.string().trim().max(10).default('%'),
  bound: z.enum(['max', 'min']).default('max'),
  partOf: z
    .enum(totalKeys)
    .nullable()
    .default(null)
    .describe('The total that this factor adds to.'),
  within: factorKey
    .nullable()
    .default(null)
    .describe('The factor whose weight already includes this one.'),
  instrument: z
    .boolean()
    .default(false)
    .describe('Typed as read, and not picked out of the working sample.'),
});

const tableSchema = z.strictObject({
  id: text,
  name: text,
  source: text,
  commodity: word(commodities),
  grades: z.array(text).min(1).max(6).describe('Best first.'),
  factors: z.array(factorSchema).min(1).max(20),
  aflatoxinLimitPpb: limit.nullable().default(null),
  moistureFlagPct: z
    .number()
    .min(0)
    .max(99)
    .nullable()
    .default(null)
    .describe('Moisture above this is remarked on, and not graded.'),
  sampling: z
    .strictObject({
      percent: z.number().min(0).max(100),
      minBags: z.int().min(1).default(1),
    })
    .nullable()
    .default(null),
  worksheet: z.enum(['defects', 'cutTest', 'outturn']).default('defects'),
});

export type Factor = z.output<typeof factorSchema>;
export type Standard = z.output<typeof tableSchema>;

function factorProblem(factor: Factor, table: Standard): string | null {
  const {key, limits, partOf, within} = factor;
  const others = table.factors.filter(other => other !== factor);
  const direction = factor.bound === 'max' ? 1 : -1;
  if (others.some(other => other.key === key)) {
    return `The key "${key}" is used twice`;
  }
  if (limits.length !== 1 && limits.length !== table.grades.length) {
    return `Give one limit, or one for each of the ${table.grades.length} grades`;
  }
  if (
    limits.some(
      (each, index) => direction * (each - (limits[index - 1] ?? each)) < 0,
    )
  ) {
    return 'A worse grade cannot have a stricter limit';
  }
  if ((partOf || totalKeys.some(total => total === key)) && !isSorted(factor)) {
    return 'A total and its parts must be maximum percentages of the sample';
  }
  if (partOf && table.factors.some(other => other.key === partOf)) {
    return `"${partOf}" cannot be both a factor and split into parts`;
  }
  if (
    within &&
    (partOf || !others.some(other => other.key === within && !other.within))
  ) {
    return '"within" must name another factor, and excludes "partOf"';
  }
  return null;
}

export const standardSchema = tableSchema.superRefine((table, context) => {
  const grades = gradesOf(table).map(gradeKey);
  if (new Set(grades).size < grades.length) {
    context.addIssue({
      code: 'custom',
      path: ['grades'],
      message: 'Grades must differ, and "Substandard" is added for you',
    });
  }
  table.factors.forEach((factor, index) => {
    const message = factorProblem(factor, table);
    if (message) {
      context.addIssue({code: 'custom', path: ['factors', index], message});
    }
  });
});
