import {AWARD_LABELS, AWARD_RANKS, type Entry} from './entry';
import {normalizeEntryNumber} from './entryNumber';
import {groupItems} from './groupItems';
import type {Scoresheet} from './scoresheet';
import {SECTION_LABELS, SECTIONS} from './sections';
import {joinWords} from './text';

/** The forms refuse a duplicate number, but restoring another device's backup can add one. */
export function listDuplicateNumberWarnings(entryNumbers: readonly string[]): string[] {
  return groupItems(entryNumbers, normalizeEntryNumber)
    .filter(group => group.length > 1)
    .map(([entryNumber]) => `Entry ${entryNumber} is in this flight more than once. Renumber or delete the extra one.`);
}

/** Any number of entries can have an honorable mention. */
export function listSharedAwardWarnings(entries: readonly Pick<Entry, 'entryNumber' | 'awardRank'>[]): string[] {
  return AWARD_RANKS.filter(awardRank => awardRank !== 'honorableMention').flatMap(awardRank => {
    const entryNumbers = entries.filter(entry => entry.awardRank === awardRank).map(({entryNumber}) => entryNumber);
    return entryNumbers.length > 1 ? [`${joinWords(entryNumbers)} share ${AWARD_LABELS[awardRank]}.`] : [];
  });
}

export function listEmptyCommentWarnings({sections}: Pick<Scoresheet, 'sections'>): string[] {
  const labels = SECTIONS.filter(section => sections[section].comment.trim() === '').map(
    section => SECTION_LABELS[section],
  );
  return labels.length === 0 ? [] : [`${joinWords(labels)} ${labels.length === 1 ? 'has' : 'have'} no comment.`];
}
