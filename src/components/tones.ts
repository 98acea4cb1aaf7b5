import type {Colors} from '../theme/tokens';

/** The meanings that color carries. Text or an icon always repeats the meaning. */
export const TONES = {
  neutral: {foreground: 'textMuted', background: 'controlBackground'},
  accent: {foreground: 'link', background: 'accentTint'},
  inStyle: {foreground: 'inStyle', background: 'inStyleTint'},
  offStyle: {foreground: 'offStyle', background: 'offStyleTint'},
} satisfies Record<string, {foreground: keyof Colors; background: keyof Colors}>;

export type Tone = keyof typeof TONES;
