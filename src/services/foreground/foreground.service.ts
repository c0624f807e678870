import type {Stop} from '../../shared/utils/observable.utils';

export interface Foreground {
  /** Reports each time that the app is put away or returned to. */
  watch(listener: (inFront: boolean) => void): Stop;
}
