import {useCallback, useMemo, useState} from 'react';
import {useWorkspace} from '../../../services/services.context';
import {
  useNow,
  useWorkStates,
} from '../../../services/workspace/workspace.hooks';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useRouter} from '../../../shared/navigation/routes';
import {useObserved} from '../../../shared/utils/observable.utils';
import {nearMomentWords} from '../../../shared/utils/words.utils';
import {
  noJobFilters,
  planJobs,
  sectionsOf,
  type JobFilters,
  type JobSection,
  type PlannedJob,
} from '../job.plan';
import {useWhereabouts} from './useWhereabouts';

export type Emptiness = 'loading' | 'neverSynced' | 'noJobs' | 'noMatches';

export interface JobList {
  now: Date;
  /** Every job, before search and filters. */
  planned: PlannedJob[];
  sections: JobSection[];
  emptiness: Emptiness;
  freshness: string;
  noDistances: string | null;
  query: string;
  filters: JobFilters;
  filtering: boolean;
  refreshing: boolean;
  setQuery(query: string): void;
  setFilters(filters: JobFilters): void;
  setFiltering(filtering: boolean): void;
  clearSearch(): void;
  refresh(): void;
  open(jobId: string): void;
}

export function useJobList(): JobList {
  const workspace = useWorkspace();
  const router = useRouter();
  const saved = useObserved(workspace.jobs.saved);
  const status = useObserved(workspace.link.status);
  const syncedAt = useObserved(workspace.syncedAt);
  const work = useWorkStates();
  const {here, lack, locate} = useWhereabouts();
  const {busy: refreshing, run} = useAttempt();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(noJobFilters);
  const [filtering, setFiltering] = useState(false);

  const nextDue = useCallback(
    (after: Date) =>
      Math.min(
        ...[...saved.values()]
          .map(({job}) => Date.parse(job.dueAt))
          .filter(due => due >= after.getTime()),
      ),
    [saved],
  );
  const now = useNow(nextDue);
  const planned = useMemo(
    () => planJobs([...saved.values()], id => work.get(id), now, here),
    [saved, work, now, here],
  );
  const sections = useMemo(
    () => sectionsOf(planned, query, filters),
    [planned, query, filters],
  );

  const unsynced = status === 'connecting' ? 'loading' : 'neverSynced';
  const synced = planned.length === 0 ? 'noJobs' : 'noMatches';
  const lastSync = syncedAt
    ? `Last synced ${nearMomentWords(syncedAt, now)}`
    : 'Not synced yet';
  return {
    now,
    planned,
    sections,
    emptiness: syncedAt ? synced : unsynced,
    freshness: status === 'online' ? 'Synced just now' : lastSync,
    noDistances: planned.length > 0 ? lack : null,
    query,
    filters,
    filtering,
    refreshing,
    setQuery,
    setFilters,
    setFiltering,
    clearSearch() {
      setQuery('');
      setFilters(noJobFilters);
    },
    refresh() {
      locate();
      void run(workspace.link.refresh);
    },
    open: useCallback(jobId => router.navigate('JobDetail', {jobId}), [router]),
  };
}
