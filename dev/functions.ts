// The functions entry for the emulator: the real functions, with a local mailbox,
// a receiver for webhooks, and a route for the schedules, which the emulator never fires.
import {getFirestore} from 'firebase-admin/firestore';
import {onRequest} from 'firebase-functions/https';
import {Webhook} from 'standardwebhooks';
import {createFunctions, region} from '../functions/create-functions';
import {sweepRecords} from '../functions/cross-check/sweep';
import {deliverDueEvents} from '../functions/webhooks/delivery';
import {
  functionsUrl,
  noMetadataServer,
  platformKeys,
  previewUrl,
} from './addresses';

Object.assign(process.env, noMetadataServer);

const webhookSecret = `whsec_${btoa('a secret for development only')}`;

const box = (name: string) => getFirestore().collection(`dev-${name}`);

const {backend, functions} = createFunctions({
  mailer: {
    async send(mail) {
      await box('mail').add({...mail, timestamp: new Date().toISOString()});
    },
    async check() {},
  },
  settings: {
    keys: platformKeys,
    webhook: {url: `${functionsUrl}/dev/webhooks`, secret: webhookSecret},
    passkeys: {rpId: 'localhost', origins: [previewUrl]},
  },
});

export const {field, platform, checkRecord, sendWebhook} = functions;

export const dev = onRequest(
  {region},
  async ({method, path, rawBody, headers}, response) => {
    const name = path.slice(1);
    if (name === 'sweep') {
      await sweepRecords(backend);
      await deliverDueEvents(backend);
      response.json([]);
    } else if (method === 'POST') {
      await box('webhooks').add(
        new Webhook(webhookSecret).verify(
          rawBody,
          headers as Record<string, string>,
        ) as object,
      );
      response.json([]);
    } else {
      const {docs} = await box(name)
        .orderBy('timestamp', 'desc')
        .limit(50)
        .get();
      response.json(docs.map(doc => doc.data()));
    }
  },
);
