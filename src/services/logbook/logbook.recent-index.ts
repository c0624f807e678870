import type {LogbookEntry} from '../../../domain';

type IndexItem = Pick<LogbookEntry, 'inspectionId' | 'at'>;

/** The newest logbook entries, newest first. Entry keys are UUIDs and have no useful order. */
export type RecentIndex = IndexItem[];

const INDEX_SIZE = 50;

export const compareNewestFirst = (a: IndexItem, b: IndexItem): number =>
  a.at < b.at ? 1 : -1;

export function updateRecentIndex(
  index: RecentIndex,
  entries: LogbookEntry[],
): RecentIndex {
  const indexedIds = new Set(index.map(item => item.inspectionId));
  const newItems = entries
    .filter(entry => !indexedIds.has(entry.inspectionId))
    .map(({inspectionId, at}) => ({inspectionId, at}));
  return [...index, ...newItems].sort(compareNewestFirst).slice(0, INDEX_SIZE);
}
