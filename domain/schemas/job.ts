import * as z from 'zod';
import {commodities} from '../commodity';
import {jobStates} from '../jobs/job-state';
import {MAX_BAGS, MAX_LOT_KG} from '../quantity/rules';
import {LAGOS} from '../time/calendar';
import {
  coerceDegrees,
  id,
  latitude,
  longitude,
  offsetTime,
  optionalText,
  reading,
  sha256Hex,
  text,
  timeZone,
  utcTime,
  word,
} from './fields';
import {standardSchema} from './standard';

/** A job as the certification platform sends one. */
export const jobInputSchema = z.object({
  inspectorId: id,
  producerName: text,
  warehouseId: text,
  warehouseName: text,
  warehouseLat: coerceDegrees(latitude),
  warehouseLng: coerceDegrees(longitude),
  lotRef: text,
  commodity: word(commodities),
  declaredKg: reading(z.number().positive().max(MAX_LOT_KG)),
  declaredBags: reading(z.int().min(1).max(MAX_BAGS)),
  requestedGrade: text,
  standard: text.describe('The id of a built-in table, or any other name.'),
  dueAt: offsetTime,
  region: optionalText,
  timeZone: timeZone.default(LAGOS),
  contactPhone: optionalText,
  aflatoxinLimitPpb: reading(z.number().min(0).max(100_000), 'ppb')
    .nullable()
    .default(null),
  standardTable: standardSchema.nullable().default(null),
});

export const jobSchema = jobInputSchema.extend({
  id,
  dueAt: utcTime,
  timeZone: text,
  state: z.enum(jobStates),
  open: z
    .boolean()
    .describe(
      'False once cancelled, certified, rejected, or a mismatch at revision 3.',
    ),
  startedRevision: z
    .int()
    .nullable()
    .describe('The revision that the inspector last started.'),
  nextRevision: z.int(),
  lastHash: sha256Hex.nullable(),
  inspectionIds: z
    .array(z.string())
    .describe('The records that counted, by revision.'),
  cancelledAt: utcTime.nullable(),
  cancelReason: text.nullable(),
  decidedAt: utcTime.nullable(),
  decisionReason: text.nullable(),
  updatedAt: utcTime,
});

export const decisionSchema = z
  .object({
    inspectionId: id,
    decision: word(['certified', 'rejected']),
    reason: optionalText,
  })
  .refine(({decision, reason}) => decision === 'certified' || reason !== null, {
    path: ['reason'],
    message: 'A rejection needs a reason',
  });

export type Decision = z.output<typeof decisionSchema>;
export type JobInput = z.output<typeof jobInputSchema>;
export type Job = z.output<typeof jobSchema>;
