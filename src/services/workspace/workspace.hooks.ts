import {useEffect, useState} from 'react';
import {
  licenceStanding,
  MINUTE,
  type Inspector,
  type WarehouseEntry,
} from '../../../domain';
import type {Licence} from '../../shared/utils/licence.utils';
import {
  stopAll,
  useObserved,
  usePart,
} from '../../shared/utils/observable.utils';
import type {SavedJob} from '../jobs/jobs.store';
import {useServices, useWorkspace} from '../services.context';
import type {WorkOutline} from '../work/work.outline';
import {isUnsent, type SealedItem} from '../work/work.types';

const never = () => Infinity;

export function useInspector(): Inspector {
  return usePart(useWorkspace().profile, profile => profile.inspector);
}

export function useSavedJob(jobId: string): SavedJob | undefined {
  return usePart(useWorkspace().jobs.saved, jobs => jobs.get(jobId));
}

export function useWarehouseEntry(jobId: string): WarehouseEntry | undefined {
  return usePart(useWorkspace().jobs.entries, entries => entries.get(jobId));
}

/** How far each job's work has got on this phone, by job id. */
export function useWorkStates(): WorkOutline['states'] {
  return useObserved(useWorkspace().work.outline).states;
}

export function useOutboxItems(): SealedItem[] {
  return useObserved(useWorkspace().work.outline).sealed.filter(isUnsent);
}

/** The trusted time, read again on each minute, and just after the moment that `nextChange` names. */
export function useNow(nextChange: (now: Date) => number = never): Date {
  const {clock} = useWorkspace();
  const {foreground} = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const read = () => setNow(clock.now());
    const nextMinute = (Math.floor(now.getTime() / MINUTE) + 1) * MINUTE;
    const wait =
      Math.min(nextMinute, nextChange(now)) + 1 - clock.now().getTime();
    const timer = setTimeout(read, Math.min(wait, MINUTE));
    return stopAll([
      () => clearTimeout(timer),
      foreground.watch(read),
      clock.subscribe(read),
    ]);
  }, [clock, foreground, nextChange, now]);
  return now;
}

export function useLicence(): Licence {
  const expiry = useInspector().licenceExpiry;
  return {...licenceStanding(expiry, useNow()), expiry};
}
