import {daysBetween, LAGOS} from './time/calendar';

const WARNING_DAYS = 30;

export interface LicenceStanding {
  status: 'valid' | 'expiring' | 'expired';
  /** Zero on the expiry day itself. */
  daysLeft: number;
}

/** A licence holds through the end of its expiry day in Lagos. */
export function licenceStanding(
  licenceExpiry: string,
  now: Date,
): LicenceStanding {
  const daysLeft = daysBetween(now, new Date(licenceExpiry), LAGOS);
  if (daysLeft > WARNING_DAYS) {
    return {status: 'valid', daysLeft};
  }
  return {status: daysLeft >= 0 ? 'expiring' : 'expired', daysLeft};
}

export function isLicenceValid(licenceExpiry: string, now: Date): boolean {
  return licenceStanding(licenceExpiry, now).status !== 'expired';
}
