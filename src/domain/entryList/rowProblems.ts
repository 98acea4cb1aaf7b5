import {describeDuplicate, findEntryNumberProblem, findSpecialInfoProblem} from '../entryFieldRules';
import {normalizeEntryNumber} from '../entryNumber';
import {formatStyleLabel, type Style} from '../style';
import {joinWords} from '../text';
import type {EntryListRow} from './parseEntryList';

export interface RowProblem {
  field: 'entryNumber' | 'style' | 'specialInfo';
  message: string;
}

const MAX_NAMED_CANDIDATE_COUNT = 3;
const MAX_QUOTED_LENGTH = 60;

function describeUnresolvedStyle({styleText, candidateStyleIds}: EntryListRow, styles: readonly Style[]): string {
  if (styleText === '') {
    return 'This line has no style. Choose one.';
  }
  const quotedText = `“${styleText.length > MAX_QUOTED_LENGTH ? `${styleText.slice(0, MAX_QUOTED_LENGTH)}…` : styleText}”`;
  const labels = styles.filter(({id}) => candidateStyleIds.includes(id)).map(formatStyleLabel);
  if (labels.length === 0) {
    return `${quotedText} is not a style in the 2021 guidelines. Choose the style.`;
  }
  const candidates =
    labels.length > MAX_NAMED_CANDIDATE_COUNT ? `any of ${labels.length} styles` : joinWords(labels, 'or');
  return `${quotedText} could be ${candidates}. Choose the style.`;
}

/** Returns the first problem of each row, in field order. Of duplicates within `rows`, the first is valid. */
export function findRowProblems(
  rows: readonly EntryListRow[],
  existingEntryNumbers: readonly string[],
  styles: readonly Style[],
): (RowProblem | null)[] {
  const duplicateMessages = new Map(
    existingEntryNumbers.map(number => [normalizeEntryNumber(number), describeDuplicate(number)]),
  );

  return rows.map(row => {
    const key = normalizeEntryNumber(row.entryNumber);
    const entryNumberProblem = findEntryNumberProblem(row.entryNumber) ?? duplicateMessages.get(key);
    if (entryNumberProblem !== undefined) {
      return {field: 'entryNumber', message: entryNumberProblem};
    }
    duplicateMessages.set(key, `Entry ${row.entryNumber.trim()} is already on line ${row.lineNumber}.`);

    const style = styles.find(({id}) => id === row.styleId);
    if (style === undefined) {
      return {field: 'style', message: describeUnresolvedStyle(row, styles)};
    }
    const specialInfoProblem = findSpecialInfoProblem(row.specialInfo, style);
    return specialInfoProblem === null ? null : {field: 'specialInfo', message: specialInfoProblem};
  });
}
