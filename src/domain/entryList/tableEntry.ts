import type {Columns} from './columns';
import {cleanEntryNumber, cleanFieldText} from './fieldText';
import type {ListRecord} from './records';
import type {StyleIndex} from './styleIndex';
import {matchStyle, type StyleMatch} from './styleMatch';
import {hasTitleStart, type EntryFields} from './typedEntry';

const CATEGORY_NUMBER = /^\d{1,2}\b/;
const SUBCATEGORY_LETTER = /^[a-z](?=$|[\s.:)-])/i;

function joinFields(fields: readonly string[]): string {
  return cleanFieldText(fields.join('\t'));
}

/** Merges the cells that an unquoted delimiter split off the special ingredients, which is the free-text column. */
function mergeSurplusCells({cells, delimiter}: ListRecord, columns: Columns): string[] {
  const surplusCount = cells.map(cell => cell.trim() !== '').lastIndexOf(true) + 1 - columns.count;
  if (surplusCount <= 0) {
    return cells;
  }
  const startIndex = columns.specialInfo.at(-1) ?? columns.count;
  const endIndex = startIndex + surplusCount + 1;
  return [...cells.slice(0, startIndex), cells.slice(startIndex, endIndex).join(delimiter), ...cells.slice(endIndex)];
}

/** Matches the style columns as one text, in which "21" and "A" from separate columns form a code. */
function matchStyleCells(categoryCells: string[], styleCells: string[], styleIndex: StyleIndex): StyleMatch {
  const isRecognized = (cell: string): boolean => matchStyle(cell, styleIndex).isRecognized;
  const cells = [...categoryCells, ...styleCells];
  const letterCell = styleCells.find(cell => SUBCATEGORY_LETTER.test(cell) && !isRecognized(cell));
  const numberCell = cells.find(cell => CATEGORY_NUMBER.test(cell) && !isRecognized(cell));
  const codeCells = letterCell && numberCell ? [`${CATEGORY_NUMBER.exec(numberCell)?.[0]}${letterCell}`] : [];
  const otherStyleCells = styleCells.filter(
    cell => codeCells.length === 0 || (cell !== letterCell && cell !== numberCell),
  );
  const specificCells = [...codeCells, ...otherStyleCells];
  if (specificCells.length === 0) {
    return matchStyle(categoryCells.join('\t'), styleIndex);
  }

  // Beside a style, only a code in the category column adds anything: its name may be an award group's.
  const categoryCodeCells = categoryCells.filter(cell => /\d/.test(cell) && isRecognized(cell));
  const relevantCells = [...categoryCodeCells, ...specificCells];
  const orderedCells = [...relevantCells.filter(isRecognized), ...relevantCells.filter(cell => !isRecognized(cell))];
  return matchStyle(orderedCells.join('\t'), styleIndex);
}

/** Reads a record by the `columns` of its header. Returns null for a title or a footer. */
export function readTableEntry(record: ListRecord, columns: Columns, styleIndex: StyleIndex): EntryFields | null {
  const cells = mergeSurplusCells(record, columns);
  const getCells = (indexes: number[]): string[] =>
    indexes.map(columnIndex => cleanFieldText(cells[columnIndex] ?? '')).filter(cell => cell !== '');

  const entryNumber = cleanEntryNumber(cells[columns.entryNumber] ?? '');
  const match = matchStyleCells(getCells(columns.category), getCells(columns.style), styleIndex);
  const specialInfo = joinFields([match.remainder, ...getCells([...columns.specialInfo, columns.count])]);

  // The special ingredients column often names the variant of 21B or 27A.
  const variantMatch = matchStyle(`${match.styleText}\t${specialInfo}`, styleIndex);
  const isVariantNamed =
    match.isRecognized &&
    match.candidates.length > 1 &&
    variantMatch.style !== null &&
    variantMatch.style !== match.style;
  const fields = isVariantNamed ? {entryNumber, ...variantMatch} : {entryNumber, ...match, remainder: specialInfo};
  const isFooter = hasTitleStart(entryNumber) || (match.styleText === '' && cells.some(hasTitleStart));
  return !isFooter && (match.isRecognized || /\d/.test(entryNumber)) ? fields : null;
}
