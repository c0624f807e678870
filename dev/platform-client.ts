// Plays both platforms, through the public API alone.
import type {Job, WarehouseEntry} from '../domain';
import {functionsUrl, platformKeys} from './addresses';

export interface Mail {
  to: string;
  subject: string;
  timestamp: string;
}

export interface ReceivedWebhook {
  type: string;
  timestamp: string;
  data: {jobId?: string};
}

export async function callPlatform<Reply>(
  method: string,
  path: string,
  body?: object,
): Promise<Reply> {
  const key =
    platformKeys[
      path.startsWith('/warehouse-entries') ? 'warehouse' : 'certification'
    ];
  const response = await fetch(`${functionsUrl}/platform/v1${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${key}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  const reply: unknown = await response.json();
  if (!response.ok) {
    throw new Error((reply as {error: {message: string}}).error.message);
  }
  return reply as Reply;
}

const callDev = async <Item>(path: string) =>
  (await (await fetch(`${functionsUrl}/dev/${path}`)).json()) as Item[];

export const platform = {
  putInspector: (inspector: {id: string}) =>
    callPlatform('PUT', `/inspectors/${inspector.id}`, inspector),
  putJob: (job: Pick<Job, 'id' | 'inspectorId'>) =>
    callPlatform<Job>('PUT', `/jobs/${job.id}`, job),
  putEntry: (entry: {id: string}) =>
    callPlatform<WarehouseEntry>(
      'PUT',
      `/warehouse-entries/${entry.id}`,
      entry,
    ),
  cancel: (jobId: string, reason: string) =>
    callPlatform<Job>('POST', `/jobs/${jobId}/cancel`, {reason}),
  decide: (job: Job, decision: string, reason?: string) =>
    callPlatform<Job>('POST', `/jobs/${job.id}/decision`, {
      inspectionId: job.inspectionIds.at(-1),
      decision,
      reason,
    }),
  listJobs: async (state = '') =>
    (await callPlatform<{jobs: Job[]}>('GET', `/jobs?limit=200&state=${state}`))
      .jobs,
};

export const outside = {
  mail: () => callDev<Mail>('mail'),
  webhooks: () => callDev<ReceivedWebhook>('webhooks'),
  sweep: () => callDev('sweep'),
};
