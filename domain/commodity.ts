export const commodities = [
  'maize',
  'sorghum',
  'soybean',
  'sesame',
  'cocoa',
  'cashew',
  'rice',
  'other',
] as const;

export type Commodity = (typeof commodities)[number];
