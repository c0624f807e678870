// The platform API's contract. These schemas validate requests and make the OpenAPI document.
import {createRoute} from '@hono/zod-openapi';
import * as z from 'zod';
import {
  decisionSchema,
  entryInputSchema,
  entrySchema,
  id,
  inspectorInputSchema,
  inspectorSchema,
  jobInputSchema,
  jobSchema,
  jobStates,
  refusalSchema,
  text,
  verificationSchema,
  word,
} from '../../domain';

const json = <Schema extends z.ZodType>(schema: Schema) => ({
  'application/json': {schema},
});

const params = z.object({id});

const withBody = <Schema extends z.ZodType>(schema: Schema) => ({
  params,
  body: {required: true, content: json(schema)},
});

const refused = {
  description:
    '400 naming the field, 401 without a valid key, 403 on the other platform’s route, 404, 409 on a conflict, 413 over 64 KB.',
  content: json(refusalSchema),
};

const answers = <Schema extends z.ZodType>(
  description: string,
  schema: Schema,
) => ({
  200: {description, content: json(schema)},
  default: refused,
});

export const routes = {
  putInspector: createRoute({
    method: 'put',
    path: '/inspectors/{id}',
    summary: 'Create, edit or suspend an inspector',
    request: withBody(inspectorInputSchema),
    responses: answers('The inspector', inspectorSchema),
  }),
  putJob: createRoute({
    method: 'put',
    path: '/jobs/{id}',
    summary: 'Assign, edit or reassign a job',
    request: withBody(jobInputSchema),
    responses: answers('The job', jobSchema),
  }),
  cancelJob: createRoute({
    method: 'post',
    path: '/jobs/{id}/cancel',
    summary: 'Cancel an open job',
    request: withBody(z.object({reason: text})),
    responses: answers('The cancelled job', jobSchema),
  }),
  decideJob: createRoute({
    method: 'post',
    path: '/jobs/{id}/decision',
    summary: 'Certify or reject the current verified record',
    request: withBody(decisionSchema),
    responses: answers('The decided job', jobSchema),
  }),
  traceJob: createRoute({
    method: 'get',
    path: '/jobs/{id}',
    summary: 'Trace a lot',
    request: {params},
    responses: answers(
      'The job, its entry, every record received and every verdict',
      z.object({
        job: jobSchema,
        warehouseEntry: entrySchema.nullable(),
        inspections: z
          .array(z.record(z.string(), z.unknown()))
          .describe('Exactly as sealed, oldest first.'),
        verifications: z.array(verificationSchema),
      }),
    ),
  }),
  listJobs: createRoute({
    method: 'get',
    path: '/jobs',
    summary: 'List jobs. Those in the state "certified" may go on the market',
    request: {
      query: z.object({
        state: word([...jobStates, ''])
          .transform(state => state || undefined)
          .optional(),
        lotRef: z.string().trim().max(200).optional(),
        cursor: id.optional().describe('The nextCursor of the page before.'),
        limit: z.coerce.number().int().min(1).max(200).default(50),
      }),
    },
    responses: answers(
      'One page, in order of id',
      z.object({jobs: z.array(jobSchema), nextCursor: id.nullable()}),
    ),
  }),
  getPhoto: createRoute({
    method: 'get',
    path: '/photos/{key}',
    summary: 'Fetch a photo by its id in a record',
    request: {params: z.object({key: id})},
    responses: {
      200: {
        description: 'The photo',
        content: {'image/jpeg': {schema: {type: 'string', format: 'binary'}}},
      },
      default: refused,
    },
  }),
  putEntry: createRoute({
    method: 'put',
    path: '/warehouse-entries/{id}',
    summary: 'Create or correct a lot’s entry',
    request: withBody(entryInputSchema),
    responses: answers('The entry', entrySchema),
  }),
};
