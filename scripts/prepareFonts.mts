// Regenerates src/pdf/fonts/ from Arimo and Adobe's Helvetica metrics.
import {copyFileSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {deflateRawSync} from 'node:zlib';
import {Encodings, Font as StandardFont, FontNames} from '@pdf-lib/standard-fonts';
import {create, type Font} from 'fontkit';
import {format, resolveConfig} from 'prettier';

const OUTPUT_DIRECTORY = new URL('../src/pdf/fonts/', import.meta.url);

/** Inclusive code point ranges. Code points that Arimo lacks are skipped. */
const UNICODE_RANGES = [
  [0x0020, 0x007e], // Basic Latin
  [0x00a0, 0x02dd], // Latin supplements, IPA (which holds African and Azerbaijani letters), spacing accents
  [0x0300, 0x0333], // Combining marks
  [0x0370, 0x0482], // Greek, Cyrillic
  [0x048a, 0x052f],
  [0x1e00, 0x1fff], // Latin Extended Additional (Vietnamese), polytonic Greek
  [0x2010, 0x2027], // Punctuation
  [0x2030, 0x2044],
  [0x2070, 0x208e], // Superscripts, subscripts
  [0x20a0, 0x20bf], // Currencies
  [0x2100, 0x2195], // Letterlike symbols, fractions, arrows
  [0x2200, 0x2265], // Mathematical operators
  [0x2c60, 0x2c7f], // Latin Extended-C
] as const;

const {resolve} = createRequire(import.meta.url);

function openArimo(variant: string): Font {
  return create(readFileSync(resolve(`@expo-google-fonts/arimo/${variant}/Arimo_${variant}.ttf`))) as Font;
}

async function writeJson(fileName: string, value: unknown): Promise<void> {
  const filepath = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY));
  writeFileSync(filepath, await format(JSON.stringify(value), {...(await resolveConfig(filepath)), filepath}));
}

const regularFont = openArimo('400Regular');
const boldFont = openArimo('700Bold');
const codePoints = UNICODE_RANGES.flatMap(([first, last]) =>
  Array.from({length: last - first + 1}, (_, offset) => first + offset),
).filter(codePoint => regularFont.hasGlyphForCodePoint(codePoint) && boldFont.hasGlyphForCodePoint(codePoint));

function getWinAnsiGlyph(codePoint: number): {code: number; name: string} | null {
  const {WinAnsi} = Encodings;
  return WinAnsi.canEncodeUnicodeCodePoint(codePoint) ? WinAnsi.encodeUnicodeCodePoint(codePoint) : null;
}

function scaleFontUnits(font: Font, value: number): number {
  return Math.round((value * 1000) / font.unitsPerEm);
}

/** Helvetica's width where it has the character, so that one layout serves both fonts. */
function listWidths(font: Font, standardFontName: FontNames): number[] {
  const standardFont = StandardFont.load(standardFontName);
  return codePoints.map(codePoint => {
    const winAnsiGlyph = getWinAnsiGlyph(codePoint);
    const standardWidth = winAnsiGlyph && standardFont.getWidthOfGlyph(winAnsiGlyph.name);
    return standardWidth || scaleFontUnits(font, font.glyphForCodePoint(codePoint).advanceWidth);
  });
}

function buildFontProgram(font: Font): object {
  const subset = font.createSubset();
  const glyphIds = codePoints.map(codePoint => subset.includeGlyph(font.glyphForCodePoint(codePoint)));
  const {minX, minY, maxX, maxY} = font.bbox;
  return {
    name: font.postscriptName,
    boundingBox: [minX, minY, maxX, maxY].map(value => scaleFontUnits(font, value)),
    ascent: scaleFontUnits(font, font.ascent),
    descent: scaleFontUnits(font, font.descent),
    capHeight: scaleFontUnits(font, font.capHeight),
    glyphIds,
    deflatedBase64: deflateRawSync(subset.encode(), {level: 9}).toString('base64'),
  };
}

await writeJson('metrics.json', {
  characters: String.fromCodePoint(...codePoints),
  winAnsiCodes: Object.fromEntries(
    codePoints.flatMap(codePoint => {
      const winAnsiGlyph = getWinAnsiGlyph(codePoint);
      return winAnsiGlyph ? [[String.fromCodePoint(codePoint), winAnsiGlyph.code]] : [];
    }),
  ),
  widths: {regular: listWidths(regularFont, FontNames.Helvetica), bold: listWidths(boldFont, FontNames.HelveticaBold)},
});
await writeJson('arimo.json', {regular: buildFontProgram(regularFont), bold: buildFontProgram(boldFont)});
copyFileSync(resolve('@expo-google-fonts/arimo/LICENSE_FONT'), new URL('LICENSE', OUTPUT_DIRECTORY));
