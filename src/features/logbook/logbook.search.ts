import {
  normalizeKey,
  lagosDay,
  searchable,
  searchFor,
  type LogbookEntry,
  type RecordState,
} from '../../../domain';
import {cached} from '../../shared/utils/cache.utils';

export interface LogbookFilters {
  /** Days in Lagos, as YYYY-MM-DD. Both are included. */
  from: string | null;
  to: string | null;
  commodities: string[];
  results: RecordState[];
}

export const noLogbookFilters: LogbookFilters = {
  from: null,
  to: null,
  commodities: [],
  results: [],
};

const searchTextOf = cached((entry: LogbookEntry) =>
  searchable(
    [
      entry.lotRef,
      entry.producerName,
      entry.warehouseName,
      entry.commodity,
      entry.grade,
    ].join(' '),
  ),
);

/** Moves the other end along if the new day would put the range back to front. */
export function withDay(
  filters: LogbookFilters,
  end: 'from' | 'to',
  day: string,
): LogbookFilters {
  const next = {...filters, [end]: day};
  return next.from && next.to && next.from > next.to
    ? {...next, from: day, to: day}
    : next;
}

export function filterEntries(
  entries: LogbookEntry[],
  {from, to, commodities, results}: LogbookFilters,
): LogbookEntry[] {
  const dayOf = (entry: LogbookEntry) => lagosDay(new Date(entry.at));
  return entries.filter(
    entry =>
      (results.length === 0 || results.includes(entry.finalState)) &&
      (commodities.length === 0 ||
        commodities.includes(normalizeKey(entry.commodity))) &&
      (!from || dayOf(entry) >= from) &&
      (!to || dayOf(entry) <= to),
  );
}

/** Finds by words, or by the first six or more characters of a record hash. */
export function searchEntries(
  entries: LogbookEntry[],
  query: string,
): LogbookEntry[] {
  const matches = searchFor(query);
  const hash = /^[0-9a-f]{6,}$/.exec(normalizeKey(query))?.[0];
  return query
    ? entries.filter(
        entry =>
          matches(searchTextOf(entry)) ||
          (hash && entry.recordHash.startsWith(hash)),
      )
    : entries;
}
