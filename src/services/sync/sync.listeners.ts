import {awaitsRecord, SECOND, type Inspector, type Job} from '../../../domain';
import {createLine, ignore} from '../../shared/utils/async.utils';
import {stopAll, type Stop} from '../../shared/utils/observable.utils';
import type {JobsStore} from '../jobs/jobs.store';
import type {LogbookStore} from '../logbook/logbook.store';
import type {Database} from '../server/server.service';
import type {Link} from './sync.link';

interface ListenerParts {
  jobs: JobsStore;
  logbook: LogbookStore;
  link: Link;
  database(): Promise<Database>;
  onProfile(inspector: Inspector): void;
  onSynced(): void;
}

const RESUBSCRIBE_AFTER = 5 * SECOND;

/** Runs a subscription, and starts it afresh a little after each failure. */
function persistently(
  subscribe: (failed: () => void) => Stop | Promise<Stop>,
): Stop {
  let end: Stop = ignore;
  function begin() {
    let over = false;
    const failed = () => {
      if (!over) {
        end();
        const retry = setTimeout(begin, RESUBSCRIBE_AFTER);
        end = () => clearTimeout(retry);
      }
    };
    const running = Promise.resolve(subscribe(failed));
    running.catch(failed);
    end = () => {
      over = true;
      running.then(stop => stop(), ignore);
    };
  }
  begin();
  return () => end();
}

/** Something that runs only while a condition holds. */
function switchable(start: () => Stop) {
  let stop: Stop | undefined;
  return (on: boolean) => {
    if (on) {
      stop ??= start();
    } else {
      stop?.();
      stop = undefined;
    }
  };
}

function watchJobs(
  database: Database,
  {jobs, logbook, link, onSynced}: ListenerParts,
  failed: () => void,
): Stop {
  let latest: Job[] = [];
  const lost = () => {
    if (link.isLive()) {
      link.setLive(false);
      void link.probe();
    }
  };
  return database.watchOpenJobs({
    next(open) {
      latest = open;
      for (const id of jobs.takeOpenJobs(open)) {
        database.fetchJob(id).then(job => {
          // It may have been assigned back while the answer was on its way.
          if (!latest.some(each => each.id === id)) {
            jobs.takeFetched(id, job);
          }
        }, failed);
      }
      // Saved ahead, so that Revise works offline on a phone that did not make the record.
      for (const id of open
        .filter(awaitsRecord)
        .flatMap(job => job.inspectionIds.slice(-1))) {
        logbook.record(id).catch(ignore);
      }
      link.setLive(true);
      onSynced();
    },
    stale: lost,
    failed() {
      lost();
      failed();
    },
  });
}

async function watchHistory(
  database: Database,
  logbook: LogbookStore,
  failed: () => void,
): Promise<Stop> {
  const inLine = createLine();
  // After a page fails to save, no later one may move the cursor past it.
  let isWhole = true;
  return database.watchLogbook(await logbook.cursor(), {
    next: page =>
      inLine(async () => {
        if (isWhole) {
          await logbook.takePage(page).catch(() => {
            isWhole = false;
            failed();
          });
        }
      }),
    failed,
  });
}

/** Keeps the phone's copy in step, for as long as the inspector is signed in and active. */
export function startListeners(parts: ListenerParts): Stop {
  const {jobs, logbook, link, onProfile} = parts;
  return persistently(async () => {
    const database = await parts.database();
    const setActive = switchable(() =>
      stopAll([
        persistently(failed => watchJobs(database, parts, failed)),
        persistently(failed =>
          database.watchEntries({next: jobs.takeEntries, failed}),
        ),
        persistently(failed => watchHistory(database, logbook, failed)),
      ]),
    );
    const next = (inspector: Inspector) => {
      onProfile(inspector);
      setActive(inspector.active);
    };
    const setSignedIn = switchable(() =>
      stopAll([
        persistently(failed => database.watchProfile({next, failed})),
        () => setActive(false),
      ]),
    );
    const applyNetwork = () =>
      database.setNetwork(link.network.get().on).catch(ignore);
    await applyNetwork();

    return stopAll([
      link.network.subscribe(applyNetwork),
      database.watchSignIn(signedIn => {
        link.report({signedIn});
        setSignedIn(signedIn);
      }),
      () => setSignedIn(false),
    ]);
  });
}
