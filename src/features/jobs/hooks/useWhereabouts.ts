import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {MINUTE, SECOND, type Point} from '../../../../domain';
import {useLiveFix} from '../../../services/location/location.hooks';
import type {LocationObstacle} from '../../../services/location/location.service';
import {useInFront, useServices} from '../../../services/services.context';

export interface Whereabouts {
  here: Point | null;
  /** Why there are no distances, if there are none. */
  lack: string | null;
  locate(): void;
}

const SEARCH_FOR = 20 * SECOND;
const GOOD_FOR = 5 * MINUTE;

const obstacleWords: Record<LocationObstacle, string> = {
  denied: 'location is not allowed',
  blocked: 'location is blocked in settings',
  approximate: 'precise location is off',
  off: 'location is switched off',
};

/** One fix for the list's distances. The GPS stops as soon as it has it, to spare the battery. */
export function useWhereabouts(): Whereabouts {
  const {clock} = useServices();
  const focused = useIsFocused();
  const inView = useInFront() && focused;
  const [searching, setSearching] = useState(true);
  const [{here, foundAt}, setFound] = useState({
    here: null as Point | null,
    foundAt: -Infinity,
  });
  const {fix, obstacle} = useLiveFix(inView && searching);

  useEffect(() => {
    if (inView && clock.steady() - foundAt > GOOD_FOR) {
      setSearching(true);
    }
  }, [inView, foundAt, clock]);

  useEffect(() => {
    if (fix) {
      setFound({here: fix, foundAt: clock.steady()});
      setSearching(false);
    }
  }, [fix, clock]);

  useEffect(() => {
    const timer = searching
      ? setTimeout(() => setSearching(false), SEARCH_FOR)
      : undefined;
    return () => clearTimeout(timer);
  }, [searching]);

  const noFix = searching ? 'looking for a GPS fix' : 'no GPS fix here';
  return {
    here,
    lack: here
      ? null
      : `No distances: ${obstacle ? obstacleWords[obstacle] : noFix}.`,
    locate: () => setSearching(true),
  };
}
