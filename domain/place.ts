import {MINUTE} from './time/durations';

export interface Point {
  lat: number;
  lng: number;
}

export interface Fix extends Point {
  accuracyM: number;
  /** When the receiver took it, in milliseconds since 1970. */
  at: number;
  mocked: boolean;
}

export interface StartCheck {
  verdict: 'weak' | 'near' | 'far';
  distanceM: number;
}

export const START_RADIUS_M = 500;
export const START_ACCURACY_M = 100;
export const FIX_FRESH_FOR = 2 * MINUTE;
const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** Great-circle distance, to the nearest metre. */
export function metresBetween(a: Point, b: Point): number {
  const h =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      haversine(b.lng - a.lng);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h))));
}

export function warehouseOf(job: {
  warehouseLat: number;
  warehouseLng: number;
}): Point {
  return {lat: job.warehouseLat, lng: job.warehouseLng};
}

/**
 * A fix carries the satellites' time or the phone's, and the phone's may be
 * wrong, so it is fresh if either clock says so.
 */
export function isFixFresh(
  fix: Fix,
  trustedMs: number,
  phoneMs: number,
): boolean {
  return (
    fix.at >= trustedMs - FIX_FRESH_FOR ||
    Math.abs(fix.at - phoneMs) <= FIX_FRESH_FOR
  );
}

export function checkStart(
  fix: Point & {accuracyM: number},
  warehouse: Point,
): StartCheck {
  const distanceM = metresBetween(fix, warehouse);
  if (fix.accuracyM > START_ACCURACY_M) {
    return {verdict: 'weak', distanceM};
  }
  return {verdict: distanceM <= START_RADIUS_M ? 'near' : 'far', distanceM};
}
