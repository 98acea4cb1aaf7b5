import type {Entry} from './entry';
import {compareText} from './text';

/** In UTF-16 code units of at most 3 bytes each, so two such parts stay under the 255-byte limit of file systems. */
const MAX_PART_LENGTH = 32;
const UPLOAD_NUMBER_LENGTH = 6;

/** Letters and digits. In many scripts, the combining marks after a letter are part of its spelling. */
const WORD_PATTERN = /(?:\p{L}\p{M}*|\p{Nd})+/gu;

/** Latin letters that Unicode does not decompose. Some unzip tools and upload forms garble them. */
const ASCII_SPELLINGS: Partial<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

function joinWithHyphens(text: string): string {
  return text.match(WORD_PATTERN)?.join('-') ?? '';
}

/** Reduces `text` to lower-case letters, digits and single hyphens. Only Latin letters lose their accents. */
function buildSlug(text: string): string {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/[æðđıłøœßþ]/g, letter => ASCII_SPELLINGS[letter] ?? letter)
    .normalize();
  // The second pass removes a hyphen or half a surrogate pair that truncation leaves at the end.
  return joinWithHyphens(joinWithHyphens(plainText).slice(0, MAX_PART_LENGTH));
}

export function buildFileStem(...parts: string[]): string {
  return parts.map(buildSlug).filter(Boolean).join('-');
}

function buildSheetStem(entryNumber: string, judgeName: string, usesUploadFileNames: boolean): string {
  const entrySlug = buildSlug(entryNumber) || 'entry';
  if (!usesUploadFileNames) {
    return buildFileStem(entrySlug, judgeName);
  }
  return /^\d+$/.test(entrySlug) ? entrySlug.padStart(UPLOAD_NUMBER_LENGTH, '0') : entrySlug;
}

function appendUnusedSuffix(stem: string, reservedStems: ReadonlySet<string>): string {
  let suffix = 2;
  while (reservedStems.has(`${stem}-${suffix}`)) {
    suffix++;
  }
  return `${stem}-${suffix}`;
}

/**
 * Returns a distinct PDF name for each entry id. When two entry numbers give one name (`A/7` and `A-7`), the older
 * entry keeps it and the other takes a numeric suffix that no entry needs for itself.
 */
export function buildSheetFileNames(
  entries: readonly Pick<Entry, 'id' | 'entryNumber' | 'createdAt'>[],
  judgeName: string,
  usesUploadFileNames: boolean,
): Map<string, string> {
  const preferredStems = [...entries]
    .sort((left, right) => compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id))
    .map(({id, entryNumber}) => ({id, stem: buildSheetStem(entryNumber, judgeName, usesUploadFileNames)}));
  const reservedStems = new Set(preferredStems.map(({stem}) => stem));
  const assignedStems = new Set<string>();
  const fileNames = new Map<string, string>();
  for (const {id, stem} of preferredStems) {
    const uniqueStem = assignedStems.has(stem) ? appendUnusedSuffix(stem, reservedStems) : stem;
    reservedStems.add(uniqueStem);
    assignedStems.add(uniqueStem);
    fileNames.set(id, `${uniqueStem}.pdf`);
  }
  return fileNames;
}
