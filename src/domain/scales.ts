export interface Scale {
  /** On an ordinal scale value 0 is a position like any other; otherwise it means absent. */
  isOrdinal: boolean;
  isScored: boolean;
  /** Lower-case label of each value, from 0. */
  labels: readonly string[];
}

function defineIntensityScale(...labels: string[]): Scale {
  return {isOrdinal: false, isScored: true, labels};
}

function defineOrdinalScale(...labels: string[]): Scale {
  return {isOrdinal: true, isScored: true, labels};
}

export const SCALES = {
  intensity: defineIntensityScale('none', 'low', 'moderate', 'moderately high', 'high'),
  headSize: defineIntensityScale('none', 'small', 'medium', 'large', 'huge'),
  retention: defineIntensityScale('none', 'short', 'moderate', 'long', 'very long'),
  color: defineOrdinalScale(
    'straw',
    'yellow',
    'gold',
    'amber',
    'deep amber',
    'copper',
    'deep copper',
    'brown',
    'dark brown',
    'very dark brown',
    'black',
    'opaque black',
  ),
  clarity: defineOrdinalScale('brilliant', 'clear', 'hazy', 'opaque'),
  headColor: defineOrdinalScale('white', 'off-white', 'beige', 'tan', 'brown'),
  headTexture: {...defineOrdinalScale('creamy', 'frothy', 'rocky', 'coarse'), isScored: false},
  hue: {...defineOrdinalScale('orange', 'pink', 'red', 'ruby', 'purple'), isScored: false},
  balance: defineOrdinalScale('very malty', 'malty', 'even', 'bitter', 'very bitter'),
  sourBalance: defineOrdinalScale('very malty', 'malty', 'even', 'sour', 'very sour'),
  finish: defineOrdinalScale('dry', 'medium-dry', 'medium', 'medium-sweet', 'sweet'),
  body: defineOrdinalScale('very light', 'light', 'medium', 'medium-full', 'full'),
} satisfies Record<string, Scale>;

export type ScaleId = keyof typeof SCALES;

export interface Range {
  min: number;
  max: number;
}

export function getScaleLabel(scale: Scale, value: number): string {
  const label = scale.labels[value];
  if (label === undefined) {
    throw new RangeError(`value ${value} is outside the scale range 0..${scale.labels.length - 1}`);
  }
  return label;
}

export function formatRange(scale: Scale, {min, max}: Range): string {
  const labels = (min === max ? [min] : [min, max]).map(value => getScaleLabel(scale, value));
  return labels.join('–').replace('moderately high', 'mod. high');
}

export function clampToRange(value: number, {min, max}: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function computeDistance(value: number, range: Range): number {
  return Math.abs(value - clampToRange(value, range));
}
