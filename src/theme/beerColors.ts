/** One color for each value of the color scale, straw to opaque black. */
export const BEER_COLORS = [
  '#F8E27A',
  '#F6D457',
  '#EFAF2B',
  '#DE8E1F',
  '#C9701B',
  '#AE5716',
  '#8A4214',
  '#66300F',
  '#4A2410',
  '#2A140A',
  '#1A0D07',
  '#0B0604',
] as const;

/** One color for each value of the head color scale, white to brown. */
export const HEAD_COLORS = ['#FFFDF6', '#FFF6DC', '#EBD5AC', '#D8B88A', '#A9794A'] as const;

/** From this color value on, only light text reaches a contrast of 4.5. */
const FIRST_DARK_COLOR_VALUE = 5;

export function isDarkBeer(colorValue: number): boolean {
  return colorValue >= FIRST_DARK_COLOR_VALUE;
}
