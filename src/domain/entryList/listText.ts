import {MAX_ENTRIES_PER_FLIGHT, MAX_ENTRY_LIST_BYTES} from '../limits';
import {REPLACEMENT_CHARACTER} from '../text';

/** Both limits bound the work per list, and are far above what a list of one flight needs. */
const MAX_LINE_COUNT = 10 * MAX_ENTRIES_PER_FLIGHT;
const MAX_LINE_LENGTH = 10_000;

const DOCUMENT_FORMATS = [
  {signature: '%PDF-', message: 'This is a PDF. Open it, copy the entries and paste them here.'},
  {signature: '{\\rtf', message: 'This is a rich text document. Open it, copy the entries and paste them here.'},
  {
    signature: 'PK\u0003\u0004',
    message:
      'This is a workbook, document or ZIP file, not plain text. Save it as “CSV UTF-8”, or copy the entries and paste them here.',
  },
];

// eslint-disable-next-line no-control-regex -- Control characters identify binary data.
const BINARY_CHARACTER = /[\u0000-\u0008\u000e-\u0019\u001b-\u001f]/;
// eslint-disable-next-line no-control-regex -- U+001A is the DOS end-of-file marker.
const INVISIBLE_CHARACTERS = /[\u001a\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const SAVE_AS_TEXT_ADVICE = 'Save the list as “CSV UTF-8”, or copy the entries and paste them here.';

/** Returns the message that refuses `text` for its size or its file format. */
export function findFormatProblem(text: string): string | null {
  const format = DOCUMENT_FORMATS.find(({signature}) => text.startsWith(signature));
  if (format) {
    return format.message;
  }
  if (text.length > MAX_ENTRY_LIST_BYTES) {
    return `This list is larger than ${MAX_ENTRY_LIST_BYTES / 1_000_000} MB. Keep only this flight’s entries and try again.`;
  }
  return BINARY_CHARACTER.test(text) ? `This file is not plain UTF-8 text. ${SAVE_AS_TEXT_ADVICE}` : null;
}

/** Returns the lines of `text` in NFC, without invisible characters, with tab and space as the only white space. */
export function splitLines(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\t\n ]/g, ' ')
    .split('\n');
}

/** False for a blank line and for a spreadsheet's empty row. */
export function hasContent(line: string): boolean {
  return /[^\s,;|"]/.test(line);
}

/** Returns the message that refuses `lines` for their encoding, length or count. */
export function findLineProblem(lines: readonly string[]): string | null {
  const undecodableLineIndex = lines.findIndex(line => line.includes(REPLACEMENT_CHARACTER));
  if (undecodableLineIndex >= 0) {
    return `Line ${undecodableLineIndex + 1} has letters that can’t be read, because the list was not saved as UTF-8. ${SAVE_AS_TEXT_ADVICE}`;
  }
  const longLineIndex = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    return `Line ${longLineIndex + 1} is too long to be an entry. Put each entry on its own line.`;
  }
  if (lines.filter(hasContent).length > MAX_LINE_COUNT) {
    return `This list has too many lines. A flight holds up to ${MAX_ENTRIES_PER_FLIGHT} entries, so keep only this flight’s and try again.`;
  }
  return null;
}
