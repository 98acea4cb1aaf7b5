import {normalizeSearchText} from '../text';

/** The zero-based column indexes that a header assigns. */
export interface Columns {
  count: number;
  entryNumber: number;
  category: number[];
  style: number[];
  specialInfo: number[];
}

/** By priority. Bottles carry the judging number where a list has both, and a bare "#" is often a row counter. */
const ENTRY_NUMBER_HEADINGS = [
  /^judging(number|id|code)$/,
  /^(entry|bottle|sample|beer)(number|id|code)$/,
  /^(entry|entries)$/,
  /^(id|bottle|sample)$/,
  /^number$/,
];
const CATEGORY_HEADING = /^(bjcp)?(style)?cat(egory)?(number|id|code|name)?$/;
const STYLE_HEADING =
  /^(bjcp|code|(bjcp|beer|entry)?(style|sub|substyle|subcat|subcategory)(number|id|code|name|letter)?)$/;
/** By priority. Generic notes count only in a list without a column for the declaration. */
const SPECIAL_INFO_HEADINGS = [
  /^special(ty)?(info(rmation)?|notes?|instructions)?$|ingredient|^(required|optional|brewers?)(info|specifics)|^basestyle$/,
  /^(entry|style)?(notes?|comments?|remarks?|description|details|info(rmation)?)$/,
];

/** "Entry No.", "entry_number" and "ENTRY #" all become `entrynumber`. A remark in parentheses is ignored. */
function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading)
    .replace(/\([^()]*\)/g, '')
    .replace(/[^a-z#]+/g, ' ')
    .replace(/#|\b(no|nr|num)\b/g, 'number')
    .replaceAll(' ', '');
}

/** Returns null unless `cells` name both an entry number column and a style column. */
export function parseHeader(cells: readonly string[]): Columns | null {
  const headings = cells.map(normalizeHeading);
  const findIndexes = (...patterns: RegExp[]): number[] =>
    patterns
      .map(pattern => headings.flatMap((heading, index) => (pattern.test(heading) ? [index] : [])))
      .find(indexes => indexes.length > 0) ?? [];

  const [entryNumber] = findIndexes(...ENTRY_NUMBER_HEADINGS);
  const category = findIndexes(CATEGORY_HEADING);
  const style = findIndexes(STYLE_HEADING);
  if (entryNumber === undefined || category.length + style.length === 0) {
    return null;
  }
  return {count: cells.length, entryNumber, category, style, specialInfo: findIndexes(...SPECIAL_INFO_HEADINGS)};
}
