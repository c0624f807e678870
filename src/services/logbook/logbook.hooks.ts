import {useCallback, useEffect, useMemo} from 'react';
import {
  logbookEntryFor,
  type InspectionRecord,
  type LogbookEntry,
} from '../../../domain';
import {useLoaded, type Loaded} from '../../shared/hooks/useLoaded';
import {ignore} from '../../shared/utils/async.utils';
import {useObserved} from '../../shared/utils/observable.utils';
import {useWorkspace} from '../services.context';

const unknownJob = {producerName: '', warehouseName: ''};

/** The entries in memory, with a line for each record that the server has not logged yet. */
export function useKnownEntries(): ReadonlyMap<string, LogbookEntry> {
  const {logbook, work, jobs} = useWorkspace();
  const logged = useObserved(logbook.loaded);
  const {sealed} = useObserved(work.outline);
  return useMemo(() => {
    if (sealed.length === 0) {
      return logged;
    }
    const local = sealed.map(({record, syncState}) => {
      const job = jobs.saved.get().get(record.jobId)?.job ?? unknownJob;
      return [
        record.id,
        logbookEntryFor(
          record,
          job,
          syncState === 'sent' ? 'submitted' : syncState,
        ),
      ] as const;
    });
    return new Map([...local, ...logged]);
  }, [logged, sealed, jobs]);
}

/** The named entries, each as soon as it is read. */
export function useLogbookEntries(ids: readonly string[]): LogbookEntry[] {
  const {logbook} = useWorkspace();
  const known = useKnownEntries();
  const wanted = ids.join();
  useEffect(() => {
    logbook.load(wanted.split(',').filter(Boolean)).catch(ignore);
  }, [logbook, wanted]);
  return ids.flatMap(id => known.get(id) ?? []);
}

export function useRecord(
  id: string | undefined,
): Loaded<InspectionRecord | null> {
  const {logbook} = useWorkspace();
  return useLoaded(
    useCallback(async () => (id ? logbook.record(id) : null), [logbook, id]),
  );
}
