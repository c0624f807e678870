import {useCallback, useEffect, useRef, useState} from 'react';
import {FIX_FRESH_FOR, isFixFresh, type Fix} from '../../../domain';
import {useInFront, useServices, useWorkspace} from '../services.context';
import type {LocationObstacle} from './location.service';

interface LiveFix {
  /** The latest fix, for as long as it is fresh. */
  fix: Fix | null;
  obstacle: LocationObstacle | null;
  /** Shows the system's prompt if it still may, and tries again. */
  ask(): Promise<void>;
}

/** Runs the GPS while `wanted`, and never while the app is put away. */
export function useLiveFix(wanted: boolean): LiveFix {
  const {location, clock: phoneClock} = useServices();
  const {clock} = useWorkspace();
  const running = useInFront() && wanted;
  const [fix, setFix] = useState<Fix | null>(null);
  const [obstacle, setObstacle] = useState<LocationObstacle | null>(null);
  const [asked, setAsked] = useState(0);
  // Android tells a block from a denial only in answer to a request.
  const isBlocked = useRef(false);

  useEffect(() => {
    if (!running) {
      return undefined;
    }
    const onFix = (latest: Fix) => {
      setObstacle(null);
      if (isFixFresh(latest, clock.now().getTime(), phoneClock.now())) {
        setFix(latest);
      }
    };
    const watching = location.check().then(found => {
      setObstacle(found === 'denied' && isBlocked.current ? 'blocked' : found);
      return found ? null : location.watch(onFix, setObstacle);
    });
    return () => {
      setFix(null);
      void watching.then(stop => stop?.());
    };
  }, [running, asked, location, clock, phoneClock]);

  // A fix says where the phone was, and after a while no longer where it is.
  useEffect(() => {
    const timer =
      running && fix
        ? setTimeout(() => setFix(null), FIX_FRESH_FOR)
        : undefined;
    return () => clearTimeout(timer);
  }, [running, fix]);

  const ask = useCallback(async () => {
    isBlocked.current = (await location.request()) === 'blocked';
    setAsked(count => count + 1);
  }, [location]);

  return {fix: obstacle ? null : fix, obstacle, ask};
}
