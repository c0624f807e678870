// The server as the phone sees it, in memory, behind a network that a test can spoil.
import {logbookEntryFor} from '../../../domain';
import {
  signInEnded,
  unreachable,
} from '../../../src/services/server/server.service';
import {sha256} from '../../support/samples';

export function createBackend(inspector, jobs) {
  const watchers = new Set();
  const backend = {
    inspector,
    jobs: new Map(jobs.map(job => [job.id, job])),
    records: new Map(),
    photos: new Map(),
    logbook: [],
    signedIn: true,
    /** The names of the calls made, in order. */
    calls: [],
    /** What becomes of a call: 'ok', 'down' or 'reply lost'. It may take its time. */
    network: () => 'ok',
    online: true,
    notify: () => backend.online && [...watchers].forEach(watcher => watcher()),
    watch(watcher) {
      watchers.add(watcher);
      Promise.resolve().then(
        () => backend.online && watchers.has(watcher) && watcher(),
      );
      return () => watchers.delete(watcher);
    },
    changeJob(id, changes) {
      const job = backend.jobs.get(id);
      backend.jobs.set(id, {
        ...job,
        ...changes,
        updatedAt: new Date(Date.parse(job.updatedAt) + 1).toISOString(),
      });
      backend.notify();
    },
    /** The rules and the trigger. Every record is a mismatch, so that it can be revised. */
    receive(record) {
      const job = backend.jobs.get(record.jobId);
      if (backend.records.has(record.id)) {
        return backend.records.get(record.id).recordHash === record.recordHash;
      }
      if (
        job.inspectorId !== record.inspectorId ||
        !job.open ||
        job.nextRevision !== record.revision
      ) {
        return false;
      }
      backend.records.set(record.id, record);
      backend.onRecord?.(record);
      backend.logbook.push(logbookEntryFor(record, job, 'mismatch'));
      backend.changeJob(job.id, {
        state: 'mismatch',
        open: record.revision < 3,
        nextRevision: record.revision + 1,
        lastHash: record.recordHash,
        inspectionIds: [...job.inspectionIds, record.id],
      });
      return true;
    },
  };
  return backend;
}

export function connectTo(backend, {life, guard, files}) {
  const call = (name, action) =>
    guard(async (...args) => {
      backend.calls.push(name);
      const fate = backend.online
        ? await backend.network(name, ...args)
        : 'down';
      if (!backend.signedIn && name !== 'time') {
        throw signInEnded();
      }
      const result =
        fate === 'down' || life.dead ? null : await action(...args);
      if (fate !== 'ok' && !life.dead) {
        throw unreachable();
      }
      return result;
    });
  const watch = tell => backend.watch(() => life.dead || tell());
  const ownJobs = id =>
    [...backend.jobs.values()].filter(job => job.inspectorId === id);

  return {
    accounts: {signOut: async () => {}},
    time: call('time', () => Date.now()),
    photoStoreFor: () => ({
      put: call('put', async path =>
        backend.photos.set(
          path.match(/([^/]+)\.jpg$/)[1],
          await files.read(path),
        ),
      ),
      get: call('get', key => backend.photos.get(key)),
      remove: call(
        'remove',
        key =>
          [...backend.records.values()].some(({photoIds}) =>
            photoIds.includes(key),
          ) || backend.photos.delete(key),
      ),
      missing: call('missing', photos =>
        photos
          .filter(
            photo =>
              sha256(backend.photos.get(photo.id) ?? '') !== photo.sha256,
          )
          .map(({id}) => id),
      ),
    }),
    databaseFor: inspectorId => ({
      setNetwork: async () => backend.notify(),
      watchSignIn: listener =>
        watch(() =>
          listener(backend.signedIn && backend.inspector.id === inspectorId),
        ),
      watchProfile: ({next}) => watch(() => next(backend.inspector)),
      watchOpenJobs: ({next}) =>
        watch(() => next(ownJobs(inspectorId).filter(job => job.open))),
      watchEntries: () => () => {},
      watchLogbook(after, {next}) {
        let seen = after?.seconds ?? 0;
        return watch(() => {
          const entries = backend.logbook.slice(seen);
          seen = backend.logbook.length;
          return entries.length > 0 && next({entries, cursor: {seconds: seen}});
        });
      },
      fetchJob: call(
        'fetchJob',
        id => ownJobs(inspectorId).find(job => job.id === id) ?? null,
      ),
      fetchRecord: call('fetchRecord', id => backend.records.get(id) ?? null),
      sendStart: call('sendStart', () => {}),
      sendRecord: call('sendRecord', backend.receive),
    }),
  };
}
