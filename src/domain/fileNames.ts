import type {Entry} from './entry';
import {compareText, removeAccents} from './text';

/** Keeps a name of two parts under the 255-byte limit of file systems, at up to 3 bytes a character. */
const MAX_PART_LENGTH = 32;
const UPLOAD_NUMBER_LENGTH = 6;

/** Reduces `text` to lower-case letters, digits and single hyphens. */
function buildSlug(text: string): string {
  const hyphenatedText = removeAccents(text)
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '-');
  return [...hyphenatedText].slice(0, MAX_PART_LENGTH).join('').replace(/^-|-$/g, '');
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
    let uniqueStem = stem;
    for (
      let suffix = 2;
      assignedStems.has(uniqueStem) || (uniqueStem !== stem && reservedStems.has(uniqueStem));
      suffix++
    ) {
      uniqueStem = `${stem}-${suffix}`;
    }
    assignedStems.add(uniqueStem);
    fileNames.set(id, `${uniqueStem}.pdf`);
  }
  return fileNames;
}
