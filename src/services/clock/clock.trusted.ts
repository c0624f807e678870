import {
  isClockPlainlyWrong,
  reviseSighting,
  trustedTime,
  type ClockSighting,
} from '../../../domain';
import type {Stop} from '../../shared/utils/observable.utils';
import type {Cabinet} from '../storage/storage.cabinet';
import type {Clock} from './clock.service';

/** The time that the app goes by. */
export interface TrustedClock {
  now(): Date;
  isPhoneWrong(): boolean;
  sight(serverMs: number): void;
  /** Reports each correction. */
  subscribe(listener: () => void): Stop;
}

export function createTrustedClock(
  clock: Clock,
  cabinet: Cabinet,
): TrustedClock {
  const slot = cabinet.slot<ClockSighting | null>('clock', null);
  let sighting = slot.get();
  let lead = clock.now() - clock.steady();

  function readPhone(): number {
    const phoneMs = clock.now();
    const jumpMs = phoneMs - clock.steady() - lead;
    lead += jumpMs;
    const revised = sighting && reviseSighting(sighting, phoneMs, jumpMs);
    if (revised !== sighting) {
      sighting = revised;
      // Later, because screens ask the time while they draw.
      setTimeout(() => slot.set(sighting), 0);
    }
    return phoneMs;
  }

  return {
    now() {
      const phoneMs = readPhone();
      return new Date(trustedTime(sighting, phoneMs));
    },
    isPhoneWrong() {
      const phoneMs = readPhone();
      return isClockPlainlyWrong(sighting, phoneMs);
    },
    subscribe: slot.subscribe,
    sight(serverMs) {
      sighting = {serverMs, offsetMs: serverMs - readPhone()};
      slot.set(sighting);
    },
  };
}
