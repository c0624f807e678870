import * as z from 'zod';
import {limits} from '../limits';
import {isBlank} from '../numbers/field-reader';
import {parseReading} from '../numbers/parse-reading';
import {cleanText} from '../text';
import {findTimeZone} from '../time/calendar';
import {normalizeDate} from '../time/normalize-date';

/** Safe as a Firestore document id, a Firebase uid and a folder name. */
export const id = z
  .string()
  .trim()
  .regex(
    /^[A-Za-z0-9][\w.:@-]{0,127}$/,
    'Use 1 to 128 letters, digits and . _ : @ -, starting with a letter or digit',
  );

export const text = z
  .string()
  .overwrite(cleanText)
  .min(1, 'Must not be blank')
  .max(limits.textLength, `At most ${limits.textLength} characters`);

/** Text that may be left out, null or blank. All three are stored as null. */
export const optionalText = z
  .preprocess(
    value => (typeof value === 'string' && isBlank(value) ? null : value),
    text.nullable(),
  )
  .default(null);

/** A number, or text that the form would read as one, such as "10,170.3 kg". */
export function reading(schema: z.ZodNumber, unit?: string) {
  return z.preprocess((value, context) => {
    const parsed =
      typeof value === 'string' ? parseReading(value, unit) : {value};
    if ('error' in parsed) {
      context.addIssue({code: 'custom', message: parsed.error});
      return z.NEVER;
    }
    return parsed.value;
  }, schema);
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.textLength)
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@example.com');

export const sha256Hex = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Must be a SHA-256 in lower-case hex');

export const latitude = z.number().min(-90).max(90);

export const longitude = z.number().min(-180).max(180);

const DECIMAL_DEGREES = /^\s*[+-]?\d+([.,]\d+)?\s*$/;

/** Extends `schema` to accept decimal degrees as a string, with a decimal point or comma. */
export function coerceDegrees(schema: z.ZodNumber) {
  return z.preprocess(
    value =>
      typeof value === 'string' && DECIMAL_DEGREES.test(value)
        ? Number(value.replace(',', '.'))
        : value,
    schema,
  );
}

/** How every time is stored: an ISO string in UTC. */
export const utcTime = z.iso.datetime();

function dateProblem(input: unknown, example: string): string {
  const typed = String(input);
  if (/^\d{1,2}[/.-]\d{1,2}[/.-]\d{2,4}/.test(typed)) {
    return `Day and month are ambiguous in this date. Write it year first, as ${example}`;
  }
  return `Must be a real ISO 8601 value, such as ${example}`;
}

export const calendarDate = z
  .string()
  .trim()
  .overwrite(normalizeDate)
  .check(z.iso.date({error: ({input}) => dateProblem(input, '2027-03-09')}));

/** A time with any ISO offset, read into UTC. */
export const offsetTime = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite(time =>
    time
      .replace(/^([\d-]{10}) /, '$1T')
      .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
      .replace(
        /(T[\d:.]+[+-]\d\d):?(\d\d)?$/,
        (_, hours, minutes = '00') => `${hours}:${minutes}`,
      ),
  )
  .check(
    z.iso.datetime({
      offset: true,
      error: ({input}) =>
        /^\d{4}-\d\d-\d\d(T[\d:.]+)?$/.test(String(input))
          ? 'This time has no offset, so it is ambiguous. Write it as 2027-03-09T09:00:00+01:00'
          : dateProblem(input, '2027-03-09T09:00:00+01:00'),
    }),
  )
  .transform(time => new Date(time).toISOString());

export const timeZone = text
  .refine(
    name => findTimeZone(name) !== null,
    'Must be an IANA time zone, such as Africa/Lagos',
  )
  .overwrite(name => findTimeZone(name) ?? name);

/** One of a list of words, in any letter case. */
export function word<const Words extends readonly string[]>(words: Words) {
  return z.preprocess(
    value => (typeof value === 'string' ? value.trim().toLowerCase() : value),
    z.enum(words),
  );
}
