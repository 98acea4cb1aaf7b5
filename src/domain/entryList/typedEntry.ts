import {cleanEntryNumber, trimLeadingSeparators} from './fieldText';
import type {ListRecord} from './records';
import type {StyleIndex} from './styleIndex';
import {matchStyle, type StyleMatch} from './styleMatch';

/** `remainder` is the special ingredients. */
export interface EntryFields extends StyleMatch {
  entryNumber: string;
}

const BULLET = /^[-*•·]\s+/;
const LIST_COUNTER = /^\d{1,3}[.)]\s+/;
const ENTRY_LABEL = /^(?:(?:entry|number|no|nr)\b[.:]? *)*(?:# *)?/i;
const FIRST_TOKEN = /^[^\s,;:|–—]*/;
const FIRST_NUMBER = /^\d+(?=-)/;

const TITLE_START = /^(table|flight|round|session|page|total|category|styles?|judges?|date|sep)\b/i;
const DATE_OR_TIME_START = /^(\d{1,4}[-./]\d{1,2}[-./]\d{2,4}|\d{1,2}:\d\d)\b/;
const TITLE_WORD =
  /\b(entries|beers|rows|total|annual|competition|championships?|cup|open|fair|homebrew|flight|table|judging|(19|20)\d\d)\b/i;

function splitEntry(text: string, entryNumberPattern: RegExp, index: StyleIndex): EntryFields {
  const unlabelledText = text.replace(ENTRY_LABEL, '');
  const token = entryNumberPattern.exec(unlabelledText)?.[0] ?? '';
  const entryNumber = cleanEntryNumber(token.replace(/[-.)]$/, ''));
  return {entryNumber, ...matchStyle(unlabelledText.slice(token.length), index)};
}

/** False for titles and footers, including "Table 3A", "2027 Spring Open" and "12 entries". */
export function isEntry({entryNumber, isRecognized, styleText}: EntryFields): boolean {
  if (TITLE_START.test(entryNumber)) {
    return false;
  }
  return isRecognized || (/\d/.test(entryNumber) && !TITLE_WORD.test(styleText));
}

/** Reads a record without a header: entry number, style, special ingredients. Returns null for any other text. */
export function readTypedEntry({cells, delimiter}: ListRecord, index: StyleIndex): EntryFields | null {
  const [firstCell = '', ...otherCells] = cells.filter(cell => cell.trim() !== '');
  const text = trimLeadingSeparators([firstCell, ...otherCells].join(delimiter)).replace(BULLET, '');
  const entry = splitEntry(text, FIRST_TOKEN, index);

  // "21A American IPA" has no entry number, but in "12B American IPA" the first token is one.
  const leadingStyle = matchStyle(text, index);
  if (leadingStyle.style !== null && (!entry.isRecognized || entry.style === leadingStyle.style)) {
    return {entryNumber: '', ...leadingStyle};
  }

  const interpretations = [
    entry,
    splitEntry(text.replace(LIST_COUNTER, ''), FIRST_TOKEN, index),
    splitEntry(text, FIRST_NUMBER, index),
    {entryNumber: cleanEntryNumber(firstCell), ...matchStyle(otherCells.join(delimiter), index)},
  ];
  const fields = interpretations.find(({isRecognized}) => isRecognized) ?? entry;
  return isEntry(fields) && (fields.isRecognized || !DATE_OR_TIME_START.test(text)) ? fields : null;
}
