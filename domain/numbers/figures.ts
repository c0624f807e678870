/** 10170.3 reads "10,170.3" in every locale, so that it parses back the same. */
export function figure(value: number): string {
  const [whole = '', decimals] = String(value).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return decimals ? `${grouped}.${decimals}` : grouped;
}

export function measure(value: number, unit = ''): string {
  return unit === '%' || unit === ''
    ? `${figure(value)}${unit}`
    : `${figure(value)} ${unit}`;
}

export function countOf(count: number, noun: string): string {
  return `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
}
