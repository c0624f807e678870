import {useCallback, useMemo, useState} from 'react';
import type {LogbookEntry} from '../../../../domain';
import {useKnownEntries} from '../../../services/logbook/logbook.hooks';
import {compareNewestFirst} from '../../../services/logbook/logbook.recent-index';
import {useWorkspace} from '../../../services/services.context';
import {useLoaded, type Loaded} from '../../../shared/hooks/useLoaded';
import {useRouter} from '../../../shared/navigation/routes';
import {
  filterEntries,
  noLogbookFilters,
  searchEntries,
  type LogbookFilters,
} from '../logbook.search';

export interface Logbook {
  /** Newest first. */
  all: LogbookEntry[];
  shown: LogbookEntry[];
  /** True once the whole logbook has been read from the phone. */
  whole: Loaded<boolean>;
  query: string;
  filters: LogbookFilters;
  filtering: boolean;
  setQuery(query: string): void;
  setFilters(filters: LogbookFilters): void;
  setFiltering(filtering: boolean): void;
  clearSearch(): void;
  open(inspectionId: string): void;
}

export function useLogbook(): Logbook {
  const {logbook} = useWorkspace();
  const router = useRouter();
  const known = useKnownEntries();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(noLogbookFilters);
  const [filtering, setFiltering] = useState(false);

  const all = useMemo(
    () => [...known.values()].sort(compareNewestFirst),
    [known],
  );
  const filtered = useMemo(() => filterEntries(all, filters), [all, filters]);
  return {
    all,
    shown: useMemo(() => searchEntries(filtered, query), [filtered, query]),
    whole: useLoaded(
      useCallback(() => logbook.loadAll().then(() => true), [logbook]),
    ),
    query,
    filters,
    filtering,
    setQuery,
    setFilters,
    setFiltering,
    clearSearch() {
      setQuery('');
      setFilters(noLogbookFilters);
    },
    open: useCallback(
      inspectionId => router.navigate('Record', {inspectionId}),
      [router],
    ),
  };
}
