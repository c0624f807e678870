export const lettering = {
  caption: {fontSize: 13, lineHeight: 18},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  body: {fontSize: 15, lineHeight: 21},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  heading: {fontSize: 17, lineHeight: 23, fontWeight: '700'},
  figure: {fontSize: 17, lineHeight: 22, fontWeight: '800'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  display: {fontSize: 24, lineHeight: 30, fontWeight: '800'},
} as const;

export type Lettering = keyof typeof lettering;
