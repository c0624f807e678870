import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import type {Backend} from './core/backend';
import {openCollections} from './core/collections';
import {serve} from './core/serve';
import {receiveRecord} from './cross-check/receive-record';
import {sweepRecords} from './cross-check/sweep';
import {createFieldApi} from './field/field-api';
import {createPlatformApi} from './platform/platform-api';
import {deliverDueEvents, deliverEvent} from './webhooks/delivery';

interface Wiring extends Pick<Backend, 'mailer' | 'settings'> {
  /** The names in Secret Manager that each kind of function may read. */
  secrets?: Record<'field' | 'platform' | 'webhooks', string[]>;
}

export const region = 'europe-west1';

export function createFunctions({mailer, settings, secrets}: Wiring) {
  const app = initializeApp();
  const backend: Backend = {
    db: openCollections(getFirestore(app)),
    auth: getAuth(app),
    now: () => new Date(),
    mailer,
    settings,
  };
  const webhooks = {region, secrets: secrets?.webhooks ?? []};

  const functions = {
    field: onRequest(
      {region, memory: '512MiB', secrets: secrets?.field ?? []},
      serve(createFieldApi(backend)),
    ),
    platform: onRequest(
      {region, secrets: secrets?.platform ?? []},
      serve(createPlatformApi(backend)),
    ),
    checkRecord: onDocumentCreated(
      {region, document: 'inspections/{id}', retry: true},
      ({data}) => data && receiveRecord(backend, data),
    ),
    sweep: onSchedule(
      {region, schedule: 'every 15 minutes', timeoutSeconds: 840},
      () => sweepRecords(backend),
    ),
    sendWebhook: onDocumentCreated(
      {...webhooks, document: 'webhookEvents/{id}'},
      ({params}) => deliverEvent(backend, params.id),
    ),
    resendWebhooks: onSchedule(
      {...webhooks, schedule: 'every 5 minutes', timeoutSeconds: 280},
      () => deliverDueEvents(backend),
    ),
  };
  return {backend, functions};
}
