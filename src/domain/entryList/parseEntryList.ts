import {MAX_ENTRIES_PER_FLIGHT} from '../limits';
import type {Style} from '../style';
import {parseHeader, type Columns} from './columns';
import {findFormatProblem, findLineProblem, hasContent, splitLines} from './listText';
import {readRecords, type ListRecord} from './records';
import {buildStyleIndex, type StyleIndex} from './styleIndex';
import {readTableEntry} from './tableEntry';
import {readTypedEntry, type EntryFields} from './typedEntry';

export interface EntryListRow {
  /** One-based; the first line of a record that spans several. */
  lineNumber: number;
  sourceText: string;
  entryNumber: string;
  /** The style as the list spells it. */
  styleText: string;
  /** Null for an unknown or ambiguous style. */
  styleId: string | null;
  /** The styles that `styleText` may mean. Empty when `styleId` is set. */
  candidateStyleIds: string[];
  specialInfo: string;
}

export interface SkippedLine {
  lineNumber: number;
  text: string;
}

type EntryListResult =
  {status: 'parsed'; rows: EntryListRow[]; skippedLines: SkippedLine[]} | {status: 'refused'; message: string};

const NO_ENTRIES_MESSAGE =
  'No entries found. Put one entry on each line: its number, then its style, such as “1042 21A”.';
const TOO_MANY_ENTRIES_MESSAGE = `This list has more than ${MAX_ENTRIES_PER_FLIGHT} entries, the most that a flight holds. Split it into smaller flights.`;

function readEntry(record: ListRecord, columns: Columns | null, styleIndex: StyleIndex): EntryFields | null {
  // A single cell under a header is a footer, or an entry that was typed without delimiters.
  const isTableRow = columns !== null && record.cells.filter(hasContent).length > 1;
  return isTableRow ? readTableEntry(record, columns, styleIndex) : readTypedEntry(record, styleIndex);
}

function buildRow({lineNumber, sourceText}: ListRecord, fields: EntryFields): EntryListRow {
  return {
    lineNumber,
    sourceText,
    entryNumber: fields.entryNumber,
    styleText: fields.styleText,
    styleId: fields.style?.id ?? null,
    candidateStyleIds: fields.style === null ? fields.candidates.map(({id}) => id) : [],
    specialInfo: fields.remainder,
  };
}

/** Parses an organizer's list. Every line with content is part of exactly one row or skipped line. */
export function parseEntryList(text: string, styles: readonly Style[]): EntryListResult {
  const formatProblem = findFormatProblem(text);
  if (formatProblem !== null) {
    return {status: 'refused', message: formatProblem};
  }
  const lines = splitLines(text);
  const lineProblem = findLineProblem(lines);
  if (lineProblem !== null) {
    return {status: 'refused', message: lineProblem};
  }

  const styleIndex = buildStyleIndex(styles);
  const rows: EntryListRow[] = [];
  const skippedLines: SkippedLine[] = [];
  let columns: Columns | null = null;
  for (const record of readRecords(lines)) {
    const headerColumns = parseHeader(record.cells);
    columns = headerColumns ?? columns;
    const fields = headerColumns === null ? readEntry(record, columns, styleIndex) : null;
    if (fields === null) {
      skippedLines.push({lineNumber: record.lineNumber, text: record.sourceText});
    } else {
      rows.push(buildRow(record, fields));
    }
    if (rows.length > MAX_ENTRIES_PER_FLIGHT) {
      return {status: 'refused', message: TOO_MANY_ENTRIES_MESSAGE};
    }
  }
  return rows.length === 0 ? {status: 'refused', message: NO_ENTRIES_MESSAGE} : {status: 'parsed', rows, skippedLines};
}
