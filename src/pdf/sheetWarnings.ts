import type {PaperSize, Scoresheet} from '../domain/scoresheet';
import {SECTION_LABELS, SECTIONS} from '../domain/sections';
import {joinWords} from '../domain/text';
import {isLoneSurrogate, listUnprintableSequences} from './printableText';
import {layOutScoresheet} from './scoresheetLayout';

/** A comment in an unsupported script would otherwise list hundreds of characters. */
const MAX_LISTED_SEQUENCES = 20;

function listTextFields(sheet: Scoresheet): [name: string, text: string | null][] {
  return [
    ['the competition or flight name', sheet.subtitle],
    ['the entry number', sheet.entryNumber],
    ['your name', sheet.judgeName],
    ['your judge ID', sheet.judgeId],
    ['your qualifications', sheet.judgeRank],
    ['your e-mail address', sheet.judgeEmail],
    ['the style', sheet.styleLabel],
    ['the special ingredients', sheet.specialInfo],
    ['the bottle notes', sheet.bottleNotes],
    ...SECTIONS.map((section): [string, string] => [
      `the ${SECTION_LABELS[section]} comment`,
      sheet.sections[section].comment,
    ]),
  ];
}

function formatSequences(sequences: string[]): string {
  const names = sequences
    .slice(0, MAX_LISTED_SEQUENCES)
    .map(sequence => (isLoneSurrogate(sequence) ? 'a damaged character' : sequence));
  const unlistedCount = sequences.length - names.length;
  return joinWords([...new Set(names), ...(unlistedCount > 0 ? [`${unlistedCount} more`] : [])]);
}

/** Returns a sentence for each truncated comment, then one for each field with characters that have no glyph. */
export function listSheetWarnings(sheet: Scoresheet, paperSize: PaperSize): string[] {
  const truncationWarnings = layOutScoresheet(sheet, paperSize).truncatedSections.map(
    section => `The ${SECTION_LABELS[section]} comment is too long for the page and will be cut off.`,
  );
  const characterWarnings = listTextFields(sheet).flatMap(([name, text]) => {
    const sequences = listUnprintableSequences(text ?? '');
    return sequences.length === 0
      ? []
      : [`In ${name}, ${formatSequences(sequences)} cannot print and will be left out.`];
  });
  return [...truncationWarnings, ...characterWarnings];
}
