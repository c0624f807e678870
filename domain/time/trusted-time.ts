import {DAY, HOUR, MINUTE} from './durations';

/** The server's time as the phone last saw it. */
export interface ClockSighting {
  serverMs: number;
  /** Server less phone; null once the phone's clock has been changed since. */
  offsetMs: number | null;
}

const SLACK = 5 * MINUTE;
const LONGEST_OFFLINE = 30 * DAY;
const PLAINLY_WRONG = HOUR;

/**
 * Drops the offset once the phone's clock was reset or put right. `jumpMs` is
 * how far it has just leapt against a steady timer, or 0 across a restart.
 */
export function reviseSighting(
  sighting: ClockSighting,
  phoneMs: number,
  jumpMs: number,
): ClockSighting {
  const {serverMs, offsetMs} = sighting;
  if (offsetMs === null) {
    return sighting;
  }
  const elapsed = phoneMs + offsetMs - serverMs;
  const wentBack = elapsed < -SLACK || jumpMs < -SLACK;
  const caughtUp =
    offsetMs > SLACK &&
    phoneMs >= serverMs - SLACK &&
    (elapsed > LONGEST_OFFLINE || Math.abs(jumpMs - offsetMs) < SLACK);
  return wentBack || caughtUp ? {serverMs, offsetMs: null} : sighting;
}

/** The phone's time, corrected, and never before the last server time seen. */
export function trustedTime(
  sighting: ClockSighting | null,
  phoneMs: number,
): number {
  return sighting
    ? Math.max(phoneMs + (sighting.offsetMs ?? 0), sighting.serverMs)
    : phoneMs;
}

export function isClockPlainlyWrong(
  sighting: ClockSighting | null,
  phoneMs: number,
): boolean {
  return Math.abs(trustedTime(sighting, phoneMs) - phoneMs) > PLAINLY_WRONG;
}
