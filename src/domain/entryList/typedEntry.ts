import {cleanEntryNumber, trimLeadingSeparators} from './fieldText';
import type {ListRecord} from './records';
import type {StyleIndex} from './styleIndex';
import {matchStyle, type StyleMatch} from './styleMatch';

/** `remainder` is the special ingredients. */
export interface EntryFields extends StyleMatch {
  entryNumber: string;
}

/** "1." is a list counter only before something that can only be an entry number. */
const LIST_MARKER = /^(?:[*•·]|\d{1,3}[.)](?= +(?:#|\S*\d{3})))\s*/;
const LIST_COUNTER = /^\d{1,3}[.)]\s+/;
const ENTRY_LABEL = /^(?:(?:entry|number|no|nr)(?:[.:] *| +|(?=#)))*(?:# *)?/i;
const FIRST_TOKEN = /^[^\s,;:|–—]*/;
const HYPHENATED_NUMBER = /^\d+-/;

const TITLE_START = /^(table|flight|round|session|page|totals?|category|styles?|judges?|date|sep)(?![\w-])/i;
const DATE_OR_TIME_START = /^(\d{1,4}[-./]\d{1,2}[-./]\d{2,4}|\d{1,2}:\d\d)\b/;
/** A count, a day, an ordinal or a year. */
const TITLE_NUMBER = /^(\d{1,3}(st|nd|rd|th)?|20\d\d)$/i;
const TITLE_WORD =
  /\b(entries|beers|rows|total|annual|competition|championships?|cup|open|fair|homebrew|flight|20\d\d)\b/i;

function splitEntry(text: string, entryNumberPattern: RegExp, styleIndex: StyleIndex): EntryFields {
  const unlabelledText = text.replace(ENTRY_LABEL, '');
  const token = entryNumberPattern.exec(unlabelledText)?.[0] ?? '';
  const entryNumber = cleanEntryNumber(token.replace(/[-.)]$/, ''));
  return {entryNumber, ...matchStyle(unlabelledText.slice(token.length), styleIndex)};
}

/** Whether `text` starts like "Table 3A" or "Total: 12". */
export function hasTitleStart(text: string): boolean {
  return TITLE_START.test(text.trim());
}

/** An unknown style after a number is an entry to fix, unless it reads like "2027 Spring Open" or "12 entries". */
function isEntryWithUnknownStyle({entryNumber, styleText}: EntryFields, text: string): boolean {
  const isTitle = DATE_OR_TIME_START.test(text) || (TITLE_NUMBER.test(entryNumber) && TITLE_WORD.test(styleText));
  return /\d/.test(entryNumber) && !isTitle;
}

/** Reads a record without a header: entry number, style, special ingredients. Returns null for any other text. */
export function readTypedEntry({cells, delimiter}: ListRecord, styleIndex: StyleIndex): EntryFields | null {
  const [firstCell = '', ...otherCells] = cells.filter(cell => cell.trim() !== '');
  const text = trimLeadingSeparators([firstCell, ...otherCells].join(delimiter)).replace(LIST_MARKER, '');
  if (hasTitleStart(text)) {
    return null;
  }

  const entry = splitEntry(text, FIRST_TOKEN, styleIndex);
  // "21A American IPA" has no entry number, but in "12B American IPA" the first token is one.
  const leadingStyle = matchStyle(text, styleIndex);
  if (
    leadingStyle.isRecognized &&
    (!entry.isRecognized || (entry.style !== null && entry.style === leadingStyle.style))
  ) {
    return {entryNumber: '', ...leadingStyle};
  }

  const recognizedEntry = [
    entry,
    splitEntry(text.replace(LIST_COUNTER, ''), FIRST_TOKEN, styleIndex),
    splitEntry(text, HYPHENATED_NUMBER, styleIndex),
    {entryNumber: cleanEntryNumber(firstCell), ...matchStyle(otherCells.join(delimiter), styleIndex)},
  ].find(({isRecognized}) => isRecognized);
  return recognizedEntry ?? (isEntryWithUnknownStyle(entry, text) ? entry : null);
}
