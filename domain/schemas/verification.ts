import * as z from 'zod';
import {id, utcTime} from './fields';
import {entrySchema} from './warehouse-entry';

const flagSchema = z.enum([
  'started_far_away',
  'mocked_position',
  'received_after_licence_expired',
  'photo_used_for_another_job',
  'grade_above_suggestion',
  'aflatoxin_over_limit',
  'live_insects',
]);

export const verdictSchema = z.object({
  result: z.enum(['match', 'mismatch']),
  qtyDiffPct: z
    .number()
    .nullable()
    .describe('Null where no entry was compared.'),
  reasons: z.array(z.string()),
  decidedAt: utcTime,
});

export const verificationSchema = verdictSchema.extend({
  inspectionId: z.string(),
  inspectorId: id,
  jobId: id,
  revision: z.int(),
  receivedAt: utcTime,
  flags: z.array(flagSchema),
  suggestion: z
    .object({
      grade: z.string(),
      limitedBy: z.array(z.string()),
      missing: z.array(z.string()),
    })
    .nullable()
    .describe("The grade that the readings earn under the job's own table."),
  warehouseEntry: entrySchema
    .nullable()
    .describe('The entry as it stood when it was compared.'),
});

export type Flag = z.output<typeof flagSchema>;
export type Verdict = z.output<typeof verdictSchema>;
export type Verification = z.output<typeof verificationSchema>;

/** What the server finds in a record before it looks at the warehouse entry. */
export interface Audit extends Pick<Verification, 'flags' | 'suggestion'> {
  problems: string[];
}
