import type {TextStyle} from 'react-native';

export const LIGHT_COLORS = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  controlBackground: '#F1EBE0',
  border: '#E6DED0',
  outline: '#8F8273',
  text: '#211A13',
  textMuted: '#6B5F52',
  link: '#9A4A08',
  accent: '#F5AE3C',
  onAccent: '#211A13',
  accentTint: '#FDF0D8',
  inStyle: '#2E6B3E',
  inStyleTint: '#E2F0DF',
  offStyle: '#B3362A',
  offStyleTint: '#FBE6E1',
  summaryBackground: '#2A1C10',
  summaryText: '#FAF6EF',
  summaryTextMuted: '#C9BBA8',
  summaryTrack: '#57493B',
  wood: '#C99B62',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#15110D',
  surface: '#221C16',
  controlBackground: '#2F271F',
  border: '#3A3128',
  outline: '#85786A',
  text: '#F6EFE4',
  textMuted: '#B3A594',
  link: '#F5AE3C',
  accentTint: '#3A2B12',
  inStyle: '#8FD19B',
  inStyleTint: '#203423',
  offStyle: '#FF9A8B',
  offStyleTint: '#41211C',
  summaryBackground: '#33230F',
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const RADII = {segment: 10, field: 12, button: 14, card: 16, pill: 999} as const;
export const MIN_TOUCH_SIZE = 44;

export const TYPOGRAPHY = {
  total: {fontSize: 44, lineHeight: 52, fontWeight: '700', fontVariant: ['tabular-nums']},
  score: {fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums']},
  display: {fontSize: 32, lineHeight: 38, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  headline: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  secondary: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
} satisfies Record<string, TextStyle>;
