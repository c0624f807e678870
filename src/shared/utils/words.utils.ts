import {
  daysBetween,
  figure,
  LAGOS,
  MONTH_NAMES,
  wallClock,
} from '../../../domain';

const monthAbbreviations = MONTH_NAMES.map(name => name.slice(0, 3));
const nearDays: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

const dayAndMonth = (wall: Date) =>
  `${wall.getUTCDate()} ${monthAbbreviations[wall.getUTCMonth()]}`;
const fullDay = (wall: Date) => `${dayAndMonth(wall)} ${wall.getUTCFullYear()}`;
const hourAndMinute = (wall: Date) => wall.toISOString().slice(11, 16);

/** "2027-03-09" reads "9 Mar 2027". */
export const dayWords = (day: string): string => fullDay(new Date(day));

/** "9 Mar 2027, 14:05" */
export function momentWords(at: string, timeZone = LAGOS): string {
  const wall = wallClock(new Date(at), timeZone);
  return `${fullDay(wall)}, ${hourAndMinute(wall)}`;
}

/** "today 14:05", "tomorrow 09:00" or "12 Mar 09:00" */
export function nearMomentWords(
  at: string,
  now: Date,
  timeZone = LAGOS,
): string {
  const wall = wallClock(new Date(at), timeZone);
  const isThisYear =
    wall.getUTCFullYear() === wallClock(now, timeZone).getUTCFullYear();
  const day =
    nearDays[daysBetween(now, new Date(at), timeZone)] ??
    (isThisYear ? dayAndMonth(wall) : fullDay(wall));
  return `${day} ${hourAndMinute(wall)}`;
}

export function distanceWords(metres: number): string {
  if (metres < 1000) {
    return `${Math.ceil(metres)} m`;
  }
  return `${metres < 9950 ? (metres / 1000).toFixed(1) : figure(Math.round(metres / 1000))} km`;
}

export const sentenceCase = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const commodityWords = (commodity: string): string =>
  commodity === 'other' ? 'Other commodity' : sentenceCase(commodity);

export const revisionWords = (revision: number): string =>
  revision === 0 ? 'First record' : `Revision ${revision}`;

/** Joins the parts that are there with a middle dot. */
export const dotted = (
  ...parts: (string | null | undefined | false)[]
): string => parts.filter(Boolean).join(' · ');
