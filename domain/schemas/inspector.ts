import * as z from 'zod';
import {calendarDate, email, id, text} from './fields';

/** An inspector as the certification platform sends one. */
export const inspectorInputSchema = z.object({
  name: text,
  phone: text,
  email,
  licenceNo: text,
  licenceExpiry: calendarDate,
  regions: z.array(text).max(100),
  active: z
    .boolean()
    .optional()
    .describe(
      'False suspends. Left out, it stays as it was; a new inspector is active.',
    ),
});

export const inspectorSchema = inspectorInputSchema.extend({
  id,
  active: z.boolean(),
});

export type InspectorInput = z.output<typeof inspectorInputSchema>;
export type Inspector = z.output<typeof inspectorSchema>;
