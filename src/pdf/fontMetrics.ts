import metrics from './fonts/metrics.json';
import type {FontWeight, TextStyle} from './page';

export const UNITS_PER_EM = 1000;

/** Maps each printable character to its index in the tables of fonts/. */
const CHARACTER_INDEXES = new Map(Array.from(metrics.characters, (character, index) => [character, index]));

export function isPrintable(character: string): boolean {
  return CHARACTER_INDEXES.has(character);
}

export function getCharacterEntry(table: readonly number[], character: string): number {
  const entry = table[CHARACTER_INDEXES.get(character) ?? -1];
  if (entry === undefined) {
    throw new RangeError(`character ${JSON.stringify(character)} has no glyph; pass text through toPrintableText`);
  }
  return entry;
}

/** Returns the advance width in thousandths of an em. */
export function getCharacterWidth(character: string, fontWeight: FontWeight): number {
  return getCharacterEntry(metrics.widths[fontWeight], character);
}

/** Returns the advance width of `text` in points. */
export function measureText(text: string, {fontSize, fontWeight}: Pick<TextStyle, 'fontSize' | 'fontWeight'>): number {
  const widths = metrics.widths[fontWeight];
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    width += getCharacterEntry(widths, text.charAt(index));
  }
  return (width * fontSize) / UNITS_PER_EM;
}
