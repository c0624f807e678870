import type {InspectionRecord, LogbookEntry} from '../../../domain';
import {ignore, once} from '../../shared/utils/async.utils';
import {observable} from '../../shared/utils/observable.utils';
import {Problem} from '../../shared/utils/problem.utils';
import type {
  Database,
  LogbookCursor,
  LogbookPage,
} from '../server/server.service';
import {decode, encode} from '../storage/storage.format';
import type {KeyValueStore} from '../storage/storage.service';
import type {WorkStore} from '../work/work.store';
import {findSealed} from '../work/work.types';
import {updateRecentIndex, type RecentIndex} from './logbook.recent-index';

interface LogbookParts {
  history: KeyValueStore;
  inspectorId: string;
  work: WorkStore;
  database(): Promise<Database>;
}

export type LogbookStore = ReturnType<typeof openLogbookStore>;

const READ_BATCH_SIZE = 500;

/** The phone's copy of what the server holds. Nothing is read until a screen asks. */
export function openLogbookStore({
  history,
  inspectorId,
  work,
  database,
}: LogbookParts) {
  const entryKey = (id: string) => `${inspectorId}/entry/${id}`;
  const recordKey = (id: string) => `${inspectorId}/record/${id}`;
  const cursorKey = `${inspectorId}/cursor`;
  const recentIndexKey = `${inspectorId}/recent-index`;
  const loaded = observable<ReadonlyMap<string, LogbookEntry>>(new Map());
  const lastNews = observable<LogbookEntry | null>(null);

  async function read<Value>(keys: string[]): Promise<Value[]> {
    const stored = keys.length > 0 ? await history.getMany(keys) : {};
    return keys
      .map(key => decode<Value>(stored[key]))
      .filter(value => value !== undefined);
  }

  const byId = (entries: LogbookEntry[]) =>
    entries.map(entry => [entry.inspectionId, entry] as const);

  async function load(ids: string[]): Promise<void> {
    const entries = await read<LogbookEntry>(
      ids.filter(id => !loaded.get().has(id)).map(entryKey),
    );
    if (entries.length > 0) {
      // What arrived during the read is newer.
      loaded.set(new Map([...byId(entries), ...loaded.get()]));
    }
  }

  async function readRecentIndex(): Promise<RecentIndex> {
    const [index = []] = await read<RecentIndex>([recentIndexKey]);
    return index;
  }

  const keepRecord = (record: InspectionRecord) =>
    history.setMany({[recordKey(record.id)]: encode(record)});

  return {
    loaded,
    /** The latest change to a record that this phone already knew. */
    lastNews,
    load,
    keepRecord,

    /** Loads the newest entries first, so the visible rows are stable while the rest load. */
    loadAll: once(async () => {
      const recentIndex = await readRecentIndex();
      await load(recentIndex.map(item => item.inspectionId));
      const prefix = entryKey('');
      const ids = (await history.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
      for (let offset = 0; offset < ids.length; offset += READ_BATCH_SIZE) {
        await load(ids.slice(offset, offset + READ_BATCH_SIZE));
      }
    }),

    cursor: async () => (await read<LogbookCursor>([cursorKey]))[0] ?? null,

    /** Publishes `entries`, then stores them with `cursor` and the recent index in one write. */
    async takePage({entries, cursor}: LogbookPage): Promise<void> {
      const isInOutbox = (id: string) =>
        findSealed(work.items.get(), id) !== undefined;
      await load(
        entries.map(entry => entry.inspectionId).filter(id => !isInOutbox(id)),
      );
      const before = loaded.get();
      const changedEntries = entries.filter(({inspectionId, finalState}) => {
        const known = before.get(inspectionId);
        return known
          ? known.finalState !== finalState
          : isInOutbox(inspectionId);
      });
      loaded.set(new Map([...before, ...byId(entries)]));
      changedEntries.forEach(lastNews.set);
      const recentIndex = updateRecentIndex(await readRecentIndex(), entries);
      await history.setMany({
        ...Object.fromEntries(
          entries.map(entry => [entryKey(entry.inspectionId), encode(entry)]),
        ),
        [cursorKey]: encode(cursor),
        [recentIndexKey]: encode(recentIndex),
      });
    },

    /** From the outbox or the phone's copy, and otherwise from the server. */
    async record(id: string): Promise<InspectionRecord> {
      const held =
        findSealed(work.items.get(), id)?.record ??
        (await read<InspectionRecord>([recordKey(id)]))[0];
      if (held) {
        return held;
      }
      const fetched = await (await database()).fetchRecord(id);
      if (!fetched) {
        throw new Problem('The server has no such record of yours.');
      }
      await keepRecord(fetched).catch(ignore);
      return fetched;
    },
  };
}
