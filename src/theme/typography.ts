import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 56, fontWeight: '900', letterSpacing: -2, fontVariant: ['tabular-nums'] },
  headline: { fontSize: 48, fontWeight: '900', letterSpacing: -1.5, fontVariant: ['tabular-nums'] },
  largeTitle: { fontSize: 28, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 20, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, fontWeight: '700' },
  statistic: { fontSize: 17, fontWeight: '800', fontVariant: ['tabular-nums'] },
  rowTitle: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '400', lineHeight: 22 },
  label: { fontSize: 13, fontWeight: '700' },
  groupLabel: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  footnote: { fontSize: 13, fontWeight: '500', lineHeight: 18 },
  tag: { fontSize: 11, fontWeight: '700', letterSpacing: 0.3 },
  caption: { fontSize: 11, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
