export const palette = {
  brand: '#283593',
  brandDark: '#1a237e',
  brandTint: '#e8eaf6',
  onBrand: '#ffffff',
  page: '#f9fafb',
  card: '#ffffff',
  strip: '#f8fafc',
  ink: '#1f2937',
  inkSoft: '#4b5563',
  outline: '#6b7280',
  rule: '#e2e8f0',
  placeholder: '#e5e7eb',
  scrim: 'rgba(0, 0, 0, 0.5)',
  darkroom: '#000000',
} as const;

/** Each pair has a contrast of at least 7:1, to stay readable in sunlight. */
export const tones = {
  brand: {ink: palette.brandDark, fill: palette.brandTint},
  neutral: {ink: '#374151', fill: '#f3f4f6'},
  info: {ink: '#0c4a6e', fill: '#e0f2fe'},
  waiting: {ink: '#78350f', fill: '#fef3c7'},
  success: {ink: '#064e3b', fill: '#d1fae5'},
  failure: {ink: '#991b1b', fill: '#fef2f2'},
  final: {ink: '#ffffff', fill: '#064e3b'},
  alarm: {ink: '#ffffff', fill: '#991b1b'},
} as const;

export type Tone = keyof typeof tones;
