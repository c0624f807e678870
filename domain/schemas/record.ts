// The shape of a sealed record. Its figures' limits are the form's rules, which
// `auditRecord` applies.
import * as z from 'zod';
import {SEED_MODULUS} from '../grading/sampling';
import {limits} from '../limits';
import {conditionKinds, qualityRules} from '../quality/rules';
import {weighingModes} from '../quantity/rules';
import {RECORD_SCHEMA_VERSION} from '../record/seal';
import {id, latitude, longitude, sha256Hex, text, utcTime} from './fields';
import {factorKey, standardSchema} from './standard';

const amount = z.number().min(0);

const startSchema = z.object({
  startedAt: utcTime,
  startLat: latitude,
  startLng: longitude,
  gpsAccuracyM: amount,
  distanceM: amount,
  distanceReason: text.nullable(),
  mocked: z.boolean(),
});

const stackSchema = z.strictObject({
  bagsPerLayer: amount,
  layers: amount,
  looseBags: amount,
});

const weighingSchema = z.strictObject({
  mode: z.enum(weighingModes),
  tareKg: amount,
  grossKg: z.array(amount).min(1).max(limits.weighings),
});

const quantitySchema = z.object({
  lotRef: text,
  commodity: text,
  bagsCounted: amount,
  avgBagKg: amount,
  netKg: amount,
  stacks: z.array(stackSchema).max(limits.stacks),
  weighing: weighingSchema.nullable(),
});

const outturnSchema = z.strictObject({
  sampleG: amount,
  nutCount: amount.nullable(),
  goodKernelG: amount,
  halfValueKernelG: amount,
  defectiveG: amount.nullable(),
});

const conditionSchema = z.strictObject({
  kind: z.enum(conditionKinds),
  photoId: z.uuid().nullable(),
});

const qualitySchema = z.object({
  moisturePct: amount,
  foreignMatterPct: amount,
  damagedPct: amount,
  aflatoxinPpb: amount.nullable(),
  aflatoxinMethod: text.nullable(),
  aflatoxinLimitPpb: amount.nullable(),
  aflatoxinOverLimit: z.boolean(),
  grade: text,
  gradeReason: text.nullable(),
  standard: text,
  standardTable: standardSchema.nullable(),
  requestedGrade: text,
  moistureReadings: z.array(amount).max(limits.moistureReadings),
  defects: z
    .strictObject({sampleG: amount, grams: z.record(factorKey, amount)})
    .nullable(),
  cutTest: z
    .strictObject({
      beansCut: amount,
      counts: z.record(
        factorKey,
        z.int().min(0).max(qualityRules.beansCut.max),
      ),
      beansPer100g: amount.nullable(),
    })
    .nullable(),
  outturn: outturnSchema.nullable(),
  otherReadings: z.record(factorKey, amount),
  conditions: z.array(conditionSchema).max(conditionKinds.length),
  samplingSeed: z
    .int()
    .min(1)
    .max(SEED_MODULUS - 1),
});

export const photoSchema = z.strictObject({
  id: z.uuid(),
  sha256: sha256Hex,
  takenAt: utcTime,
  lat: latitude,
  lng: longitude,
});

const findingsSchema = z.object({
  ...startSchema.shape,
  ...quantitySchema.shape,
  ...qualitySchema.shape,
  notes: z.string().max(limits.notesLength),
  photos: z.array(photoSchema).max(limits.photos),
});

export const recordSchema = z.strictObject({
  schemaVersion: z.literal(RECORD_SCHEMA_VERSION),
  id: z.uuid(),
  jobId: id,
  inspectorId: id,
  revision: z.int().min(0).max(limits.revision),
  previousHash: sha256Hex.nullable(),
  submittedAt: utcTime,
  ...findingsSchema.shape,
  photoIds: z.array(z.uuid()).max(limits.photos),
  declarationAccepted: z.literal(true),
  recordHash: sha256Hex,
});

/**
 * What the logbook lists of a record, read even from a faulty one. The security
 * rules vouch for the first four fields.
 */
export const recordSummarySchema = z.object({
  id: z.string(),
  jobId: z.string(),
  inspectorId: z.string(),
  revision: z.number(),
  submittedAt: utcTime.catch(new Date(0).toISOString()),
  lotRef: text.catch('?'),
  commodity: text.catch('?'),
  bagsCounted: amount.catch(0),
  netKg: amount.catch(0),
  grade: text.catch('?'),
  recordHash: sha256Hex.catch('0'.repeat(64)),
});

export type Start = z.output<typeof startSchema>;
export type Stack = z.output<typeof stackSchema>;
export type Weighing = z.output<typeof weighingSchema>;
export type QuantityFindings = z.output<typeof quantitySchema>;
export type OutturnSheet = z.output<typeof outturnSchema>;
export type Condition = z.output<typeof conditionSchema>;
export type QualityFindings = z.output<typeof qualitySchema>;
export type Photo = z.output<typeof photoSchema>;
export type Findings = z.output<typeof findingsSchema>;
export type InspectionRecord = z.output<typeof recordSchema>;

export type RecordSummary = z.output<typeof recordSummarySchema>;
