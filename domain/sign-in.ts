import {MINUTE, SECOND} from './time/durations';

export const signInCode = {
  digits: 6,
  lifetime: 10 * MINUTE,
  tries: 5,
  resendAfter: 30 * SECOND,
} as const;

/** A code as typed or pasted, without the spaces or dashes around its digits. */
export const digitsOf = (text: string): string => text.replace(/\D/g, '');
