import {isSameJson, type Inspector} from '../../../domain';
import {ignore, once} from '../../shared/utils/async.utils';
import {stopAll, type Stop} from '../../shared/utils/observable.utils';
import type {TrustedClock} from '../clock/clock.trusted';
import {openJobsStore} from '../jobs/jobs.store';
import {startFiling} from '../logbook/logbook.filing';
import {openLogbookStore} from '../logbook/logbook.store';
import {createSender} from '../outbox/outbox.sender';
import {openPhotoFiles} from '../photos/photos.store';
import type {Services} from '../services.types';
import type {Cabinet, Slot} from '../storage/storage.cabinet';
import {createLink} from '../sync/sync.link';
import {startListeners} from '../sync/sync.listeners';
import {openWorkStore} from '../work/work.store';
import {photosOf} from '../work/work.types';

export interface StoredProfile {
  inspector: Inspector;
  /** The hash of the offline secret, which itself stays in encrypted storage. */
  secretHash: string;
}

export type Workspace = ReturnType<typeof openWorkspace>;

/** All that one inspector has on this phone. Screens read this, and never the network. */
export function openWorkspace(
  services: Services,
  cabinet: Cabinet,
  clock: TrustedClock,
  profile: Slot<StoredProfile>,
) {
  const inspector = () => profile.get().inspector;
  const inspectorId = inspector().id;
  const database = once(async () =>
    (await services.server()).databaseFor(inspectorId),
  );
  const photoStore = once(async () =>
    (await services.server()).photoStoreFor(inspectorId),
  );

  const jobs = openJobsStore(cabinet, inspectorId);
  const work = openWorkStore({
    cabinet,
    inspector,
    jobs,
    clock,
    crypto: services.crypto,
  });
  const photos = openPhotoFiles({
    services,
    inspectorId,
    cabinet,
    work,
    clock,
    photoStore,
  });
  const logbook = openLogbookStore({
    history: services.storage.history,
    inspectorId,
    work,
    database,
  });
  const sender = createSender(
    {work, jobs, photos, database, photoStore},
    services.clock,
  );
  const link = createLink(services, clock);
  const syncedAt = cabinet.slot<string | null>(
    `${inspectorId}/synced-at`,
    null,
  );
  const onSynced = () => syncedAt.set(clock.now().toISOString());
  link.report({active: inspector().active});

  function onProfile(latest: Inspector) {
    if (!isSameJson(latest, inspector())) {
      profile.set({...profile.get(), inspector: latest});
      sender.sendNow();
    }
    link.report({active: latest.active});
  }

  /** Starts talking to the server. */
  function start(): Stop {
    jobs.prune(
      id =>
        work.items.get().has(id) || work.items.unreadable.get().includes(id),
    );
    photos.clearOld().catch(ignore);
    let status = link.status.get();
    return stopAll([
      link.network.subscribe(() => link.network.get().on && sender.sendNow()),
      link.status.subscribe(() => {
        // The copy was current up to the moment that the link dropped.
        if (status === 'online') {
          onSynced();
        }
        status = link.status.get();
      }),
      sender.activity.subscribe(
        () => sender.activity.get().doing === 'waiting' && link.probe(),
      ),
      link.start(),
      sender.start(),
      startListeners({jobs, logbook, link, database, onProfile, onSynced}),
      startFiling({work, jobs, logbook}),
    ]);
  }

  return {
    profile,
    clock,
    saveState: cabinet.saveState,
    jobs,
    work,
    photos,
    logbook,
    sender,
    link,
    syncedAt,
    /** The job whose form was open, to return to at the next launch. */
    openForm: cabinet.slot<string | null>(`${inspectorId}/open-form`, null),
    locationExplained: cabinet.slot(`${inspectorId}/location-explained`, false),
    start,

    async submit(jobId: string): Promise<string> {
      const inspectionId = await work.submit(jobId);
      // A wait that a draft's photo began must not hold up the record.
      if (sender.activity.get().doing === 'waiting') {
        sender.sendNow();
      }
      return inspectionId;
    },

    reopen: (jobId: string) => work.reopen(jobId, photos.withoutLost),

    async discard(jobId: string): Promise<void> {
      const item = work.items.get().get(jobId);
      await work.discard(jobId);
      await photos.release(item ? photosOf(item) : []);
    },
  };
}
