import type {Point} from '../../../domain';

/** Hands a task to another app on the phone. Rejects if no app takes it. */
export interface HandOff {
  dial(phone: string): Promise<void>;
  showOnMap(place: Point, name: string): Promise<void>;
}
