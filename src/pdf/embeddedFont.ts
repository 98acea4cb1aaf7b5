import {toByteArray} from 'base64-js';
import {inflateSync, strToU8, zlibSync} from 'fflate';
import {getCharacterEntry, getCharacterWidth, UNITS_PER_EM} from './fontMetrics';
import arimo from './fonts/arimo.json';
import {getMarkOffset} from './markPositioning';
import type {FontWeight} from './page';
import {encodeUtf16Hex, formatHex16, type PdfFile, type PdfFont, roundCoordinate} from './pdfFile';
import {type GlyphBounds, TrueTypeFont} from './trueTypeFont';
import {subsetTrueType} from './trueTypeSubset';

/** A CMap block holds at most 100 mappings. */
const MAX_CMAP_BLOCK_LENGTH = 100;
/** After NFC, a mark remains only where Unicode has no precomposed letter. */
const COMBINING_MARK = /[\u0300-\u036f]/;
const SYMBOLIC_FONT_FLAG = 4;
const STEM_WIDTHS: Record<FontWeight, number> = {regular: 84, bold: 140};

const parsedFonts: Partial<Record<FontWeight, TrueTypeFont>> = {};

function loadFont(fontWeight: FontWeight): TrueTypeFont {
  return (parsedFonts[fontWeight] ??= new TrueTypeFont(inflateSync(toByteArray(arimo[fontWeight].deflatedBase64))));
}

function getCharacterBounds(character: string, fontWeight: FontWeight): GlyphBounds {
  return loadFont(fontWeight).getBounds(getCharacterEntry(arimo[fontWeight].glyphIds, character));
}

/** A CID is the glyph's id in the subset, where 0 is reserved for the missing glyph. */
function formatCid(characterIndex: number): string {
  return formatHex16(characterIndex + 1);
}

/** Builds the CMap that lets a reader extract, search and copy the text. */
function buildToUnicodeCMap(characters: readonly string[]): string {
  const mappings = characters.map((character, index) => `<${formatCid(index)}><${encodeUtf16Hex(character)}>`);
  const blocks: string[] = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(start, start + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000><ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Returns six capital letters derived from `glyphIds`, so that merged PDFs do not confuse different subsets. */
function buildSubsetTag(glyphIds: readonly number[]): string {
  const hash = glyphIds.reduce((value, glyphId) => (value * 31 + glyphId) % 26 ** 6, 0);
  return String.fromCharCode(...Array.from({length: 6}, (_, index) => 65 + (Math.floor(hash / 26 ** index) % 26)));
}

function createTextEncoder(characters: readonly string[], fontWeight: FontWeight): PdfFont['showText'] {
  const cids = new Map(characters.map((character, index) => [character, formatCid(index)]));
  return (text, fontSize) => {
    let operators = '<';
    let base = ' ';
    for (const character of text) {
      if (COMBINING_MARK.test(character)) {
        const offset = getMarkOffset(
          getCharacterBounds(character, fontWeight),
          getCharacterBounds(base, fontWeight),
          getCharacterWidth(base, fontWeight) / UNITS_PER_EM,
        );
        const shift = Math.round(offset.x * UNITS_PER_EM);
        const rise = roundCoordinate(offset.y * fontSize);
        // Ends the current string, shows the mark at its offset and starts the next string.
        operators += `>Tj ${rise} Ts[${-shift}<${cids.get(character)}>${shift}]TJ 0 Ts<`;
      } else {
        operators += cids.get(character);
        base = character;
      }
    }
    operators += '>Tj';
    // Without ActualText, Poppler extracts an offset mark as the start of a new line.
    return COMBINING_MARK.test(text)
      ? `/Span<</ActualText<feff${encodeUtf16Hex(text)}>>>BDC${operators} EMC`
      : operators;
  };
}

/** Adds an Arimo subset that encodes the characters of `text`. */
export function addEmbeddedFont(file: PdfFile, fontWeight: FontWeight, text: string): PdfFont {
  const font = arimo[fontWeight];
  const characters = [...new Set(text)];
  const glyphIds = characters.map(character => getCharacterEntry(font.glyphIds, character));
  const widths = characters.map(character => getCharacterWidth(character, fontWeight));
  const fontName = `${buildSubsetTag(glyphIds)}+${font.name}`;

  const subset = subsetTrueType(loadFont(fontWeight), glyphIds);
  const fontFile = file.addStream(zlibSync(subset), `/Filter/FlateDecode/Length1 ${subset.length}`);
  const descriptor = file.addObject(
    `<</Type/FontDescriptor/FontName/${fontName}/Flags ${SYMBOLIC_FONT_FLAG}/FontBBox[${font.boundingBox.join(' ')}]` +
      `/ItalicAngle 0/Ascent ${font.ascent}/Descent ${font.descent}/CapHeight ${font.capHeight}` +
      `/StemV ${STEM_WIDTHS[fontWeight]}/FontFile2 ${fontFile}>>`,
  );
  const cidFont = file.addObject(
    `<</Type/Font/Subtype/CIDFontType2/BaseFont/${fontName}/FontDescriptor ${descriptor}` +
      '/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>' +
      `/CIDToGIDMap/Identity/W[1[${widths.join(' ')}]]>>`,
  );
  const toUnicode = file.addStream(strToU8(buildToUnicodeCMap(characters)));
  return {
    reference: file.addObject(
      `<</Type/Font/Subtype/Type0/BaseFont/${fontName}/Encoding/Identity-H` +
        `/DescendantFonts[${cidFont}]/ToUnicode ${toUnicode}>>`,
    ),
    showText: createTextEncoder(characters, fontWeight),
  };
}
