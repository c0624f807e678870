export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
} as const;

export const corner = {
  sm: 4,
  md: 8,
  lg: 10,
  xl: 12,
  xxl: 20,
  round: 999,
} as const;

/** The least height and width of anything that can be tapped. */
export const touchSize = 48;

export const cardShadow = '0 1px 3px rgba(15, 23, 42, 0.08)';
