// Offsets and flags are from the OpenType specification's table directory, head, loca and glyf tables.
const TABLE_COUNT_OFFSET = 4;
const TABLE_RECORDS_OFFSET = 12;
const TABLE_RECORD_LENGTH = 16;
const LOCA_FORMAT_OFFSET = 50;
const GLYPH_HEADER_LENGTH = 10;
const ARGUMENTS_ARE_WORDS = 0x01;
const HAS_SCALE = 0x08;
const HAS_MORE_COMPONENTS = 0x20;
const HAS_X_AND_Y_SCALE = 0x40;
const HAS_TWO_BY_TWO = 0x80;
const MISSING_GLYPH_ID = 0;

function findTable(font: DataView, tag: string): {offset: number; length: number} {
  for (let index = 0; index < font.getUint16(TABLE_COUNT_OFFSET); index++) {
    const record = TABLE_RECORDS_OFFSET + index * TABLE_RECORD_LENGTH;
    if (String.fromCharCode(...new Uint8Array(font.buffer, font.byteOffset + record, 4)) === tag) {
      return {offset: font.getUint32(record + 8), length: font.getUint32(record + 12)};
    }
  }
  throw new RangeError(`font has no table with tag "${tag}"`);
}

/** Returns the glyph ids that a composite glyph, such as an accented letter, is built from. */
function listComponentIds(font: DataView, glyphOffset: number): number[] {
  const componentIds: number[] = [];
  let hasComponent = font.getInt16(glyphOffset) < 0;
  let offset = glyphOffset + GLYPH_HEADER_LENGTH;
  while (hasComponent) {
    const flags = font.getUint16(offset);
    componentIds.push(font.getUint16(offset + 2));
    offset += flags & ARGUMENTS_ARE_WORDS ? 8 : 6;
    offset += (flags & HAS_SCALE ? 2 : 0) + (flags & HAS_X_AND_Y_SCALE ? 4 : 0) + (flags & HAS_TWO_BY_TWO ? 8 : 0);
    hasComponent = (flags & HAS_MORE_COMPONENTS) !== 0;
  }
  return componentIds;
}

/**
 * Returns a copy of `fontBytes` that has outlines only for `glyphIds` and their components. Every other glyph is
 * zero-filled, which is a valid empty glyph, so all ids and offsets stay valid and compression removes the gaps.
 */
export function subsetTrueType(fontBytes: Uint8Array, glyphIds: readonly number[]): Uint8Array {
  const font = new DataView(fontBytes.buffer, fontBytes.byteOffset, fontBytes.byteLength);
  const glyphTable = findTable(font, 'glyf');
  const locaOffset = findTable(font, 'loca').offset;
  const hasLongOffsets = font.getInt16(findTable(font, 'head').offset + LOCA_FORMAT_OFFSET) === 1;

  function getGlyphOffset(glyphId: number): number {
    const offset = hasLongOffsets
      ? font.getUint32(locaOffset + 4 * glyphId)
      : 2 * font.getUint16(locaOffset + 2 * glyphId);
    return glyphTable.offset + offset;
  }

  const subset = fontBytes.slice().fill(0, glyphTable.offset, glyphTable.offset + glyphTable.length);
  function copyGlyph(glyphId: number): void {
    const start = getGlyphOffset(glyphId);
    const end = getGlyphOffset(glyphId + 1);
    if (end > start) {
      subset.set(fontBytes.subarray(start, end), start);
      listComponentIds(font, start).forEach(copyGlyph);
    }
  }
  [MISSING_GLYPH_ID, ...glyphIds].forEach(copyGlyph);
  return subset;
}
