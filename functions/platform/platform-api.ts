import {OpenAPIHono, type RouteConfig} from '@hono/zod-openapi';
import {entrySchema, jobSchema} from '../../domain';
import type {Backend, PlatformName} from '../core/backend';
import {
  answerRefusal,
  answerUnknownRoute,
  invalidInput,
  limitBody,
} from '../core/refusal';
import {photoResponse, readSubmittedPhoto} from '../photos/photos';
import {cancelJob, decideJob} from './close-job';
import {requireKey} from './keys';
import {putEntry} from './put-entry';
import {putInspector} from './put-inspector';
import {putJob} from './put-job';
import {listJobs, traceJob} from './read-jobs';
import {routes} from './routes';

const BODY_LIMIT = 64 * 1024;

export function createPlatformApi(backend: Backend) {
  const api = new OpenAPIHono({
    defaultHook(result) {
      if (!result.success) {
        throw invalidInput(result.error);
      }
    },
  }).basePath('/v1');
  api.onError(answerRefusal).notFound(answerUnknownRoute);

  const keyedFor = (platform: PlatformName) => {
    api.openAPIRegistry.registerComponent('securitySchemes', platform, {
      type: 'http',
      scheme: 'bearer',
    });
    return <Route extends RouteConfig>(route: Route): Route => ({
      ...route,
      tags: [platform],
      security: [{[platform]: []}],
      middleware: [
        requireKey(backend.settings.keys, platform),
        limitBody(BODY_LIMIT),
      ],
    });
  };
  const certification = keyedFor('certification');
  const warehouse = keyedFor('warehouse');

  api.openapi(certification(routes.putInspector), async c =>
    c.json(
      await putInspector(backend, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
  );
  api.openapi(certification(routes.putJob), async c =>
    c.json(
      jobSchema.parse(
        await putJob(backend, c.req.valid('param').id, c.req.valid('json')),
      ),
      200,
    ),
  );
  api.openapi(certification(routes.cancelJob), async c =>
    c.json(
      jobSchema.parse(
        await cancelJob(
          backend,
          c.req.valid('param').id,
          c.req.valid('json').reason,
        ),
      ),
      200,
    ),
  );
  api.openapi(certification(routes.decideJob), async c =>
    c.json(
      jobSchema.parse(
        await decideJob(backend, c.req.valid('param').id, c.req.valid('json')),
      ),
      200,
    ),
  );
  api.openapi(certification(routes.traceJob), async c =>
    c.json(await traceJob(backend, c.req.valid('param').id), 200),
  );
  api.openapi(certification(routes.listJobs), async c =>
    c.json(await listJobs(backend, c.req.valid('query')), 200),
  );
  api.openapi(certification(routes.getPhoto), async c =>
    photoResponse(await readSubmittedPhoto(backend, c.req.valid('param').key)),
  );
  api.openapi(warehouse(routes.putEntry), async c =>
    c.json(
      entrySchema.parse(
        await putEntry(backend, c.req.valid('param').id, c.req.valid('json')),
      ),
      200,
    ),
  );

  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: {title: 'Lotseal platform API', version: '1'},
    servers: [{url: '..'}],
  });
  return api;
}
