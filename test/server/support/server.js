// The server's own code in this process, on the emulators, with a clock that the test moves.
// Each gets a Firestore project of its own, where no trigger fires unless the test fires it.
import {randomUUID} from 'node:crypto';
import {deleteApp, getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {platformKeys, projectId} from '../../../dev/addresses';
import {entryFor} from '../../../dev/sample-data';
import {openCollections} from '../../../functions/core/collections';
import {receiveRecord} from '../../../functions/cross-check/receive-record';
import {createFieldApi} from '../../../functions/field/field-api';
import {createPlatformApi} from '../../../functions/platform/platform-api';
import {idTokenFor} from '../../support/platform';
import {
  aJobInput,
  anInspector,
  aRecord,
  jpeg,
  sha256,
  unique,
} from '../../support/samples';

afterEach(() => Promise.all(getApps().map(deleteApp)));

const appFor = id => initializeApp({projectId: id}, unique('app'));

async function call(api, method, path, body, token, type = 'application/json') {
  const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
  const response = await api.request(`/v1${path}`, {
    method,
    headers: {Authorization: `Bearer ${token}`, 'Content-Type': type},
    body: isRaw ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return {
    status: response.status,
    body: response.headers.get('Content-Type').includes('json')
      ? JSON.parse(bytes)
      : bytes,
  };
}

export class Server {
  mail = [];
  /** Null follows the real clock. */
  time = null;
  backend = {
    db: openCollections(getFirestore(appFor(unique('demo')))),
    auth: getAuth(appFor(projectId)),
    now: () => new Date(this.time ?? Date.now()),
    mailer: {send: async mail => this.mail.push(mail), check: async () => {}},
    settings: {
      keys: {...platformKeys},
      webhook: {url: '', secret: ''},
      passkeys: {rpId: 'localhost', origins: []},
    },
  };

  static async withInspector(changes) {
    const server = new Server();
    server.inspector = await server.enrol(changes);
    return server;
  }

  platform(
    method,
    path,
    body,
    key = platformKeys[
      path.startsWith('/warehouse') ? 'warehouse' : 'certification'
    ],
  ) {
    return call(createPlatformApi(this.backend), method, path, body, key);
  }

  field(...request) {
    return call(createFieldApi(this.backend), ...request);
  }

  async enrol(changes) {
    const inspector = anInspector(changes);
    return (
      await this.platform('PUT', `/inspectors/${inspector.id}`, inspector)
    ).body;
  }

  putJob(job, changes) {
    return this.platform('PUT', `/jobs/${job.id}`, {...job, ...changes});
  }

  putEntry(job, changes) {
    const entry = {
      ...entryFor(job),
      receivedAt: '2027-01-01T08:00:00Z',
      ...changes,
    };
    return this.platform('PUT', `/warehouse-entries/${entry.id}`, entry);
  }

  async assign({entry, ...changes} = {}) {
    const {body: job} = await this.putJob(aJobInput(this.inspector, changes));
    if (entry !== null) {
      await this.putEntry(job, entry);
    }
    return job;
  }

  async trace(job) {
    return (await this.platform('GET', `/jobs/${job.id}`)).body;
  }

  decide(job, inspectionId, decision, reason) {
    return this.platform('POST', `/jobs/${job.id}/decision`, {
      inspectionId,
      decision,
      reason,
    });
  }

  cancel(job) {
    return this.platform('POST', `/jobs/${job.id}/cancel`, {
      reason: 'Withdrawn',
    });
  }

  /** Stores a record as a phone does, and gives the trigger for the test to deliver. */
  async store(record) {
    const ref = this.backend.db.inspections.doc(record.id);
    await ref.set(record);
    const doc = await ref.get();
    return () => receiveRecord(this.backend, doc);
  }

  /** Seals the job's next record, stores it and delivers its trigger. */
  async submit(job, changes) {
    const record = await aRecord((await this.trace(job)).job, changes);
    await (
      await this.store(record)
    )();
    return record;
  }

  async read(collection, id) {
    return (await this.backend.db[collection].doc(id).get()).data();
  }

  async all(collection) {
    return (await this.backend.db[collection].get()).docs.map(doc =>
      doc.data(),
    );
  }

  async eventTypes() {
    return (await this.all('webhookEvents'))
      .map(({body}) => JSON.parse(body).type)
      .sort();
  }

  async requestCode({email} = this.inspector) {
    await this.field('POST', '/codes', {email});
    return this.mail.at(-1).subject.slice(0, 6);
  }

  async idToken(inspector = this.inspector) {
    const {body} = await this.field('POST', '/sign-in/code', {
      email: inspector.email,
      code: await this.requestCode(inspector),
    });
    return idTokenFor(body.token);
  }

  async upload(
    token,
    bytes = jpeg(),
    {id = randomUUID(), hash = sha256(bytes), type = 'image/jpeg'} = {},
  ) {
    const {status} = await this.field(
      'PUT',
      `/photos/${id}?sha256=${hash}`,
      bytes,
      token,
      type,
    );
    return {
      status,
      bytes,
      photo: {
        id,
        sha256: hash,
        takenAt: new Date().toISOString(),
        lat: 12,
        lng: 8,
      },
    };
  }
}
