import {onAuthStateChanged} from 'firebase/auth';
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type {Inspector, LogbookEntry} from '../../../domain';
import type {Stop} from '../../shared/utils/observable.utils';
import type {FirebaseClients} from './firebase.clients';
import type {
  Database,
  LogbookCursor,
  LogbookPage,
  Watcher,
} from './server.service';

type Listeners = Pick<
  Database,
  'setNetwork' | Extract<keyof Database, `watch${string}`>
>;
type ChangedEntry = LogbookEntry & {changedAt: Timestamp};

const LOGBOOK_PAGE = 200;
// Without this, a list that is truly empty is never confirmed.
const withMetadata = {includeMetadataChanges: true};

export function createListeners(
  {auth, live}: FirebaseClients,
  inspectorId: string,
): Listeners {
  /** A document that has not changed is handed over as the same object. */
  function watchOwn<Shape>(
    name: string,
    constraints: QueryConstraint[],
    watcher: Watcher<Shape[]>,
  ): Stop {
    const known = new Map<string, Shape>();
    const own = query(
      collection(live, name),
      where('inspectorId', '==', inspectorId),
      ...constraints,
    );
    return onSnapshot(own, withMetadata, {
      next(snapshot) {
        for (const change of snapshot.docChanges()) {
          known.set(change.doc.id, change.doc.data() as Shape);
        }
        if (snapshot.metadata.fromCache) {
          watcher.stale?.();
        } else {
          watcher.next(snapshot.docs.map(({id}) => known.get(id) as Shape));
        }
      },
      error: watcher.failed,
    });
  }

  /** Listens to one page past the cursor, and moves on whenever that page fills. */
  function watchLogbook(
    after: LogbookCursor | null,
    watcher: Watcher<LogbookPage>,
  ): Stop {
    const from = after
      ? [startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)]
      : [];
    const page = [
      orderBy('changedAt'),
      orderBy(documentId()),
      ...from,
      limit(LOGBOOK_PAGE),
    ];
    let handedOver = new Set<ChangedEntry>();
    let stop = watchOwn<ChangedEntry>('logbook', page, {
      failed: watcher.failed,
      next(all) {
        const fresh = all
          .filter(each => !handedOver.has(each))
          .map(({changedAt: {seconds, nanoseconds}, ...entry}) => ({
            entry,
            cursor: {seconds, nanoseconds, id: entry.inspectionId},
          }));
        handedOver = new Set(all);
        const cursor = fresh.at(-1)?.cursor;
        if (!cursor) {
          return;
        }
        if (all.length === LOGBOOK_PAGE) {
          stop();
          stop = watchLogbook(cursor, watcher);
        }
        watcher.next({entries: fresh.map(({entry}) => entry), cursor});
      },
    });
    return () => stop();
  }

  return {
    watchSignIn: listener =>
      onAuthStateChanged(auth, user => listener(user?.uid === inspectorId)),
    watchProfile: watcher =>
      onSnapshot(doc(live, 'inspectors', inspectorId), withMetadata, {
        next(snapshot) {
          if (snapshot.exists() && !snapshot.metadata.fromCache) {
            watcher.next(snapshot.data() as Inspector);
          }
        },
        error: watcher.failed,
      }),
    watchOpenJobs: watcher =>
      watchOwn('jobs', [where('open', '==', true)], watcher),
    watchEntries: watcher => watchOwn('warehouseEntries', [], watcher),
    watchLogbook,
    async setNetwork(on) {
      await Promise.all([disableNetwork(live), on && enableNetwork(live)]);
    },
  };
}
