import {createView} from './bytes';

// Byte offsets are from the OpenType specification's table directory and its head, hhea, hmtx, loca and glyf tables.
export const TABLE_RECORDS_OFFSET = 12;
export const TABLE_RECORD_LENGTH = 16;
export const HEAD_LOCA_FORMAT_OFFSET = 50;
const HEAD_UNITS_PER_EM_OFFSET = 18;
const TABLE_COUNT_OFFSET = 4;
const HORIZONTAL_METRIC_LENGTH = 4;

export interface GlyphBounds {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** Reads the fonts that scripts/prepareFonts.mts writes, which have a full `hmtx` record for every glyph. */
export class TrueTypeFont {
  private readonly tables = new Map<string, Uint8Array>();

  constructor(bytes: Uint8Array) {
    const view = createView(bytes);
    for (let index = 0; index < view.getUint16(TABLE_COUNT_OFFSET); index++) {
      const record = TABLE_RECORDS_OFFSET + index * TABLE_RECORD_LENGTH;
      const tag = String.fromCharCode(...bytes.subarray(record, record + 4));
      const offset = view.getUint32(record + 8);
      this.tables.set(tag, bytes.subarray(offset, offset + view.getUint32(record + 12)));
    }
  }

  getTable(tag: string): Uint8Array {
    const table = this.tables.get(tag);
    if (table === undefined) {
      throw new RangeError(`font has no table with tag "${tag}"`);
    }
    return table;
  }

  /** Returns the glyph's `glyf` record, which is empty for a space. */
  getOutline(glyphId: number): Uint8Array {
    const loca = createView(this.getTable('loca'));
    const hasLongOffsets = createView(this.getTable('head')).getInt16(HEAD_LOCA_FORMAT_OFFSET) === 1;
    const getOffset = (id: number): number => (hasLongOffsets ? loca.getUint32(4 * id) : 2 * loca.getUint16(2 * id));
    return this.getTable('glyf').subarray(getOffset(glyphId), getOffset(glyphId + 1));
  }

  getHorizontalMetric(glyphId: number): Uint8Array {
    const offset = glyphId * HORIZONTAL_METRIC_LENGTH;
    return this.getTable('hmtx').subarray(offset, offset + HORIZONTAL_METRIC_LENGTH);
  }

  /** Returns the glyph's bounding box in ems, with y pointing up. */
  getBounds(glyphId: number): GlyphBounds {
    const outline = createView(this.getOutline(glyphId));
    const unitsPerEm = createView(this.getTable('head')).getUint16(HEAD_UNITS_PER_EM_OFFSET);
    const readBound = (offset: number): number =>
      outline.byteLength === 0 ? 0 : outline.getInt16(offset) / unitsPerEm;
    return {left: readBound(2), bottom: readBound(4), right: readBound(6), top: readBound(8)};
  }
}
