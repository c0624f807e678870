import type {Fix} from '../../../domain';
import type {Stop} from '../../shared/utils/observable.utils';

/** `denied` can be asked again; `blocked` can be changed only in settings. */
export type LocationObstacle = 'denied' | 'blocked' | 'approximate' | 'off';

export interface LocationService {
  /** What stands in the way, without asking. `off` shows only once a watch runs. */
  check(): Promise<LocationObstacle | null>;
  request(): Promise<LocationObstacle | null>;
  /** Runs the receiver until stopped. A fix may be an old one: check its time. */
  watch(
    onFix: (fix: Fix) => void,
    onObstacle: (obstacle: LocationObstacle) => void,
  ): Stop;
  openSettings(obstacle: LocationObstacle): Promise<void>;
}
