// The app's real session, stores, outbox and sync, on a stand-in device and server.
import {randomUUID} from 'node:crypto';
import {restoreSession} from '../../../src/services/session/session.store';
import {observable} from '../../../src/shared/utils/observable.utils';
import {
  aJob,
  anInspector,
  aStart,
  filledIn,
  sha256,
} from '../../support/samples';
import {createDisk, createProcess} from './fake-device';
import {connectTo, createBackend} from './fake-server';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const watchable = (value, atOnce) => ({
  watch(listener) {
    if (atOnce) {
      listener(value.get());
    }
    return value.subscribe(() => listener(value.get()));
  },
});

export class Handset {
  disk = createDisk();
  inspector = anInspector();
  /** How far the phone's date is from the true one. */
  skewMs = 0;
  connected = observable(true);
  inFront = observable(true);

  constructor(jobCount) {
    this.jobs = Array.from({length: jobCount}, (_, index) =>
      aJob(this.inspector, {id: `job-${index}`, lotRef: `LOT/${index}`}),
    );
    this.backend = createBackend(this.inspector, this.jobs);
  }

  /** A phone that is signed in, and holds its jobs. */
  static async withJobs(count) {
    const handset = new Handset(count);
    await handset.launch();
    await handset.signIn();
    return handset;
  }

  get workspace() {
    return this.session.workspace.get();
  }

  /** Kills the app if it runs, and gives a new process its services. */
  boot() {
    if (this.life) {
      this.life.dead = true;
      this.stop?.();
      // A killed process takes its timers with it.
      jest.useFakeTimers({now: Date.now()});
    }
    const process = createProcess(this.disk);
    const server = connectTo(this.backend, process);
    this.life = process.life;
    return {
      ...process,
      clock: {now: () => Date.now() + this.skewMs, steady: () => jest.now()},
      connectivity: watchable(this.connected, true),
      foreground: watchable(this.inFront),
      crypto: {sha256: async text => sha256(text), randomUuid: randomUUID},
      server: async () => server,
    };
  }

  async launch() {
    this.session = await restoreSession(this.boot());
    this.stop = this.workspace?.start();
    await pass();
  }

  async signIn(inspector = this.inspector) {
    Object.assign(this.backend, {inspector, signedIn: true});
    const before = this.workspace;
    await this.session.signIn(inspector);
    if (this.workspace !== before) {
      this.stop?.();
      this.stop = this.workspace.start();
    }
    this.workspace.locationExplained.set(true);
    await pass();
  }

  async setOnline(online) {
    this.backend.online = online;
    this.connected.set(online);
    await pass();
  }

  item(job) {
    return this.workspace.work.items.get().get(job.id);
  }

  /** Starts the job, fills in its draft and takes photos. */
  async draft(job, photos = 0) {
    await this.workspace.work.start(job.id, aStart(job), null);
    this.workspace.work.edit(job.id, filledIn);
    for (let taken = 0; taken < photos; taken++) {
      await this.workspace.photos.add(job.id, randomUUID(), {lat: 12, lng: 8});
    }
    await pass();
  }

  async inspect(job, photos) {
    await this.draft(job, photos);
    const id = await this.workspace.submit(job.id);
    await pass();
    return id;
  }

  callsTo(name) {
    return this.backend.calls.filter(call => call === name).length;
  }

  jobsReceived() {
    return [...this.backend.records.values()].map(record => record.jobId);
  }
}
