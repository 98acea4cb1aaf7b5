import {strToU8} from 'fflate';
import {concatBytes, createView} from './bytes';
import {HEAD_LOCA_FORMAT_OFFSET, TABLE_RECORD_LENGTH, TABLE_RECORDS_OFFSET, type TrueTypeFont} from './trueTypeFont';

// Byte offsets and component flags are from the OpenType specification.
const HHEA_METRIC_COUNT_OFFSET = 34;
const MAXP_GLYPH_COUNT_OFFSET = 4;
const GLYPH_HEADER_LENGTH = 10;
const ARGUMENTS_ARE_WORDS = 0x01;
const HAS_SCALE = 0x08;
const HAS_MORE_COMPONENTS = 0x20;
const HAS_X_AND_Y_SCALE = 0x40;
const HAS_TWO_BY_TWO = 0x80;
const LONG_LOCA_FORMAT = 1;
const MISSING_GLYPH_ID = 0;

/** Version 1.0, then the table count and the binary search fields for six tables. */
const FILE_HEADER = Uint8Array.of(0, 1, 0, 0, 0, 6, 0, 64, 0, 2, 0, 32);

/** Returns a copy of `bytes` that is zero-padded to a multiple of four bytes. */
function padBytes(bytes: Uint8Array): Uint8Array {
  return concatBytes([bytes, new Uint8Array((4 - (bytes.length % 4)) % 4)]);
}

function replaceUint16(table: Uint8Array, offset: number, value: number): Uint8Array {
  const copy = table.slice();
  createView(copy).setUint16(offset, value);
  return copy;
}

/** Returns the offset of each glyph id in a composite outline, such as an accented letter's. */
function listComponentOffsets(outline: DataView): number[] {
  const offsets: number[] = [];
  let hasComponent = outline.byteLength > 0 && outline.getInt16(0) < 0;
  let offset = GLYPH_HEADER_LENGTH;
  while (hasComponent) {
    const flags = outline.getUint16(offset);
    offsets.push(offset + 2);
    offset += flags & ARGUMENTS_ARE_WORDS ? 8 : 6;
    offset += (flags & HAS_SCALE ? 2 : 0) + (flags & HAS_X_AND_Y_SCALE ? 4 : 0) + (flags & HAS_TWO_BY_TWO ? 8 : 0);
    hasComponent = (flags & HAS_MORE_COMPONENTS) !== 0;
  }
  return offsets;
}

function buildLocaTable(outlines: readonly Uint8Array[]): Uint8Array {
  const table = new Uint8Array(4 * (outlines.length + 1));
  const view = createView(table);
  let offset = 0;
  outlines.forEach((outline, index) => {
    offset += outline.length;
    view.setUint32(4 * (index + 1), offset);
  });
  return table;
}

/** Checksums stay zero, because PDF readers do not verify them. */
function serializeTables(tables: Record<string, Uint8Array>): Uint8Array {
  let offset = TABLE_RECORDS_OFFSET + Object.keys(tables).length * TABLE_RECORD_LENGTH;
  const records: Uint8Array[] = [];
  const paddedTables: Uint8Array[] = [];
  for (const [tag, table] of Object.entries(tables)) {
    const record = new Uint8Array(TABLE_RECORD_LENGTH);
    record.set(strToU8(tag));
    createView(record).setUint32(8, offset);
    createView(record).setUint32(12, table.length);
    const paddedTable = padBytes(table);
    records.push(record);
    paddedTables.push(paddedTable);
    offset += paddedTable.length;
  }
  return concatBytes([FILE_HEADER, ...records, ...paddedTables]);
}

/** Returns a font file in which glyph `index + 1` is `glyphIds[index]` of `font`. Their components follow them. */
export function subsetTrueType(font: TrueTypeFont, glyphIds: readonly number[]): Uint8Array {
  const sourceIds = [MISSING_GLYPH_ID, ...glyphIds];
  const outlines: Uint8Array[] = [];
  // The loop also visits the component ids that it appends.
  for (const sourceId of sourceIds) {
    const outline = padBytes(font.getOutline(sourceId));
    const view = createView(outline);
    for (const offset of listComponentOffsets(view)) {
      const componentId = view.getUint16(offset);
      if (!sourceIds.includes(componentId)) {
        sourceIds.push(componentId);
      }
      view.setUint16(offset, sourceIds.indexOf(componentId));
    }
    outlines.push(outline);
  }
  // The specification requires the tags in ascending order.
  return serializeTables({
    glyf: concatBytes(outlines),
    head: replaceUint16(font.getTable('head'), HEAD_LOCA_FORMAT_OFFSET, LONG_LOCA_FORMAT),
    hhea: replaceUint16(font.getTable('hhea'), HHEA_METRIC_COUNT_OFFSET, sourceIds.length),
    hmtx: concatBytes(sourceIds.map(id => font.getHorizontalMetric(id))),
    loca: buildLocaTable(outlines),
    maxp: replaceUint16(font.getTable('maxp'), MAXP_GLYPH_COUNT_OFFSET, sourceIds.length),
  });
}
