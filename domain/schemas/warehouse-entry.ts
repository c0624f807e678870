import * as z from 'zod';
import {MAX_BAGS, MAX_LOT_KG} from '../quantity/rules';
import {id, offsetTime, reading, text, utcTime} from './fields';

/** A lot's current total, as the warehouse platform sends it. Zero means that it has left. */
export const entryInputSchema = z.object({
  warehouseId: text,
  lotRef: text,
  commodity: text.toLowerCase(),
  netKg: reading(z.number().min(0).max(MAX_LOT_KG)),
  bags: reading(z.int().min(0).max(MAX_BAGS)),
  receivedAt: offsetTime,
});

export const entrySchema = entryInputSchema.extend({
  id,
  receivedAt: utcTime,
  inspectorId: id.nullable().describe("The inspector of the lot's open job."),
  jobId: id.nullable(),
});

export type EntryInput = z.output<typeof entryInputSchema>;
export type WarehouseEntry = z.output<typeof entrySchema>;
