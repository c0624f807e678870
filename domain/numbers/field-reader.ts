import {limits} from '../limits';
import {cleanText} from '../text';
import {figure, measure} from './figures';
import {parseReading, type ParsedReading} from './parse-reading';

/** All that the form and the server need to know of a number field. */
export interface NumberRule {
  label: string;
  unit?: string;
  min: number;
  max: number;
  whole?: boolean;
}

export interface SeriesRule extends NumberRule {
  most: number;
}

/** Figures entered one after another, and the one still being typed. */
export interface Series {
  figures: number[];
  typing: string;
}

export interface Fault {
  field: string;
  label: string;
  message: string;
}

const REQUIRED = 'Required.';

export const emptySeries: Series = {figures: [], typing: ''};

export const isBlank = (text = ''): boolean => text.trim() === '';

export const isSeriesUsed = (series: Series): boolean =>
  series.figures.length > 0 || !isBlank(series.typing);

export const textOf = (value: number | null): string =>
  value === null ? '' : String(value);

function readNumber(text: string, rule: NumberRule): ParsedReading {
  if (isBlank(text)) {
    return {error: REQUIRED};
  }
  const parsed = parseReading(text, rule.unit);
  if ('error' in parsed) {
    return parsed;
  }
  if (rule.whole && !Number.isInteger(parsed.value)) {
    return {error: 'Enter a whole number.'};
  }
  if (parsed.value < rule.min || parsed.value > rule.max) {
    return {
      error: `Must be from ${figure(rule.min)} to ${measure(rule.max, rule.unit)}.`,
    };
  }
  return parsed;
}

/** Reads the figure being typed as the next of its series. */
export function readNext(series: Series, rule: SeriesRule): ParsedReading {
  return series.figures.length >= rule.most
    ? {error: `At most ${rule.most} can be recorded.`}
    : readNumber(series.typing, rule);
}

/** Turns typed text into values. A faulty field reads as null, and is noted. */
export class FieldReader {
  readonly faults: Fault[] = [];

  refuse(field: string, label: string, message: string): null {
    this.faults.push({field, label, message});
    return null;
  }

  number(field: string, text: string, rule: NumberRule): number | null {
    return this.take(field, rule, readNumber(text, rule));
  }

  optionalNumber(field: string, text: string, rule: NumberRule): number | null {
    return isBlank(text) ? null : this.number(field, text, rule);
  }

  /** A figure typed but not yet added counts, so that it is never left behind. */
  series(field: string, series: Series, rule: SeriesRule): number[] {
    const misfit = series.figures.find(
      value => 'error' in readNumber(String(value), rule),
    );
    if (misfit !== undefined) {
      this.refuse(
        field,
        rule.label,
        `${measure(misfit, rule.unit)} is out of range here. Remove it.`,
      );
    }
    const last = isBlank(series.typing)
      ? null
      : this.take(field, rule, readNext(series, rule));
    return last === null ? series.figures : [...series.figures, last];
  }

  text(field: string, text: string, label: string): string | null {
    return isBlank(cleanText(text))
      ? this.refuse(field, label, REQUIRED)
      : this.optionalText(field, text, label);
  }

  optionalText(
    field: string,
    text: string,
    label: string,
    most: number = limits.textLength,
  ): string | null {
    const clean = cleanText(text);
    if (clean.length > most) {
      const message = `At most ${figure(most)} characters. Remove ${figure(clean.length - most)}.`;
      return this.refuse(field, label, message);
    }
    return clean || null;
  }

  private take(field: string, rule: NumberRule, parsed: ParsedReading) {
    return 'error' in parsed
      ? this.refuse(field, rule.label, parsed.error)
      : parsed.value;
  }
}
