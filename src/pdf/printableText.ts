import createEmojiRegex from 'emoji-regex';
import {isPrintable} from './fontMetrics';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Soft hyphen, zero-width and bidirectional format characters, variation selectors and the byte order mark. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]/g;
// eslint-disable-next-line no-control-regex -- Control characters print as a space.
const SPACE_CHARACTER = /[\u0000-\u0009\u000e-\u001f\u007f-\u009f\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const NON_ASCII_CHARACTER = /[^\n -~]/;
/** One whole emoji sequence, else one surrogate pair, else one code unit outside printable ASCII. */
const NON_ASCII_SEQUENCE = new RegExp(
  `${createEmojiRegex().source}|[\\ud800-\\udbff][\\udc00-\\udfff]|${NON_ASCII_CHARACTER.source}`,
  'g',
);

export function isLoneSurrogate(character: string): boolean {
  return /^[\ud800-\udfff]$/.test(character);
}

function filterText(text: string): {printableText: string; unprintableSequences: string[]} {
  const unprintableSequences: string[] = [];
  if (!NON_ASCII_CHARACTER.test(text)) {
    return {printableText: text, unprintableSequences};
  }
  const printableText = text
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_CHARACTER, ' ')
    .replace(NON_ASCII_SEQUENCE, sequence => {
      const visibleText = sequence.replace(INVISIBLE_CHARACTER, '');
      if (visibleText === '' || isPrintable(visibleText)) {
        return visibleText;
      }
      unprintableSequences.push(sequence);
      return ' ';
    });
  return {printableText, unprintableSequences};
}

/** Returns the non-empty lines of `text` in NFC, with single spaces and only the characters that have a glyph. */
export function toPrintableParagraphs(text: string): string[] {
  return filterText(text)
    .printableText.split('\n')
    .map(paragraph => paragraph.split(' ').filter(Boolean).join(' '))
    .filter(Boolean);
}

/** Returns `toPrintableParagraphs(text)` as one line. */
export function toPrintableText(text: string): string {
  return toPrintableParagraphs(text).join(' ');
}

/** Returns each distinct visible character or emoji sequence that `toPrintableText` removes from `text`. */
export function listUnprintableSequences(text: string): string[] {
  return [...new Set(filterText(text).unprintableSequences)];
}
