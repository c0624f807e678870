import type {Stop} from '../../shared/utils/observable.utils';

export interface Connectivity {
  /** Reports whether the phone has a network: at once, and whenever the network changes. */
  watch(listener: (connected: boolean) => void): Stop;
}
