import {DAY, HOUR} from './durations';

export const LAGOS = 'Africa/Lagos';
const LAGOS_OFFSET = HOUR;

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

/** The zone's name as the time zone database spells it, or null if unknown. */
export function findTimeZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', {timeZone: name}).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}

/** A date whose UTC fields read, to the minute, as clocks do in the zone. */
export function wallClock(at: Date, timeZone: string): Date {
  // Lagos keeps one offset all year, and Intl is slow on a cheap phone.
  if (timeZone === LAGOS) {
    return new Date(at.getTime() + LAGOS_OFFSET);
  }
  const parts = formatFor(timeZone).formatToParts(at);
  const part = (type: string) =>
    Number(parts.find(each => each.type === type)?.value);
  return new Date(
    Date.UTC(
      part('year'),
      part('month') - 1,
      part('day'),
      part('hour'),
      part('minute'),
    ),
  );
}

/** Calendar days from one moment to another, in a time zone. */
export function daysBetween(from: Date, to: Date, timeZone: string): number {
  const dayOf = (at: Date) =>
    Math.floor(wallClock(at, timeZone).getTime() / DAY);
  return dayOf(to) - dayOf(from);
}

/** The date in Lagos, as YYYY-MM-DD. */
export function lagosDay(at: Date): string {
  return wallClock(at, LAGOS).toISOString().slice(0, 10);
}
