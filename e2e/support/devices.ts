export interface Device {
  width: number;
  height: number;
  fontScale: number;
}

export const DEVICES = {
  phone: {width: 390, height: 844, fontScale: 1},
  'small-phone': {width: 320, height: 568, fontScale: 1},
  'tablet-portrait': {width: 820, height: 1180, fontScale: 1},
  'tablet-landscape': {width: 1180, height: 820, fontScale: 1},
  'large-text': {width: 390, height: 844, fontScale: 2},
} satisfies Record<string, Device>;

export const COLOR_SCHEMES = ['light', 'dark'] as const;
