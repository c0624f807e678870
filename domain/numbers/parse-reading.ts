export type ParsedReading = {value: number} | {error: string};

const MAX_WHOLE_DIGITS = 12;
const MAX_LENGTH = 40;

// Each spelling captures the whole part and the decimals.
const plain = /^(\d*)(?:[.,](\d*))?$/;
const grouped = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
];
const thousandsOrDecimals = /^\d{1,3}[.,]\d{3}$/;

/**
 * Reads a number as people type it, with either decimal mark. `unit` is the
 * field's: nobody groups thousands in a percentage or ppb, so there "4,500"
 * could as well mean 4.5.
 */
export function parseReading(text: string, unit?: string): ParsedReading {
  const typed = text.trim().toLowerCase();
  if (typed.length > MAX_LENGTH) {
    return {error: 'That is too long to be a reading.'};
  }
  const [suffix = ''] = /(%|kg|ppb)$/.exec(typed) ?? [];
  const digits = typed.slice(0, typed.length - suffix.length).trim();
  if (!/\d/.test(digits)) {
    return {error: 'Enter a number.'};
  }
  if (/^[-−]/.test(digits)) {
    return {error: 'A reading cannot be negative.'};
  }

  const isSmall = [unit, suffix].some(name => name === '%' || name === 'ppb');
  const isThousands = !isSmall && /^[1-9]\d*,/.test(digits);
  if (thousandsOrDecimals.test(digits) && !isThousands) {
    const small = Number(digits.replace(',', '.'));
    const large = Number(digits.replace(/[.,]/, ''));
    return {
      error: `“${digits}” is ambiguous: it could be ${small} or ${large}. Use at most two decimals, or no separator.`,
    };
  }

  const match = [...grouped, plain]
    .map(spelling => spelling.exec(digits))
    .find(Boolean);
  if (!match) {
    return {error: 'Enter one number, such as 12.5.'};
  }
  const whole = (match[1] ?? '').replace(/\D/g, '');
  const decimals = match[2] ?? '';
  if (decimals.length > 2) {
    return {error: 'Use at most two decimals.'};
  }
  if (whole.length > MAX_WHOLE_DIGITS) {
    return {error: 'That is too large to be a reading.'};
  }
  return {value: Number(`0${whole}.${decimals}0`)};
}
