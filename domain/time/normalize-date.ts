export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Returns 1 to 12 for a month name or a prefix of at least three letters, otherwise 0. */
function parseMonthName(name: string): number {
  const prefix = name.toLowerCase();
  return (
    MONTH_NAMES.findIndex(month => month.toLowerCase().startsWith(prefix)) + 1
  );
}

function formatIsoDate(year: string, month: number, day: string): string {
  return `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/**
 * Converts "2027/3/9", "9 Mar 2027" or "March 9, 2027" to "2027-03-09", without
 * validating it. Any other `text`, such as the ambiguous "09/03/2027", is unchanged.
 */
export function normalizeDate(text: string): string {
  return text
    .replace(/^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/, (_, year, month, day) =>
      formatIsoDate(year, Number(month), day),
    )
    .replace(/^(\d\d?)[ -]([a-z]{3,}),?[ -](\d{4})$/i, (_, day, month, year) =>
      formatIsoDate(year, parseMonthName(month), day),
    )
    .replace(/^([a-z]{3,}) (\d\d?),? (\d{4})$/i, (_, month, day, year) =>
      formatIsoDate(year, parseMonthName(month), day),
    );
}
