import {listDuplicateNumberWarnings, listEmptyCommentWarnings, listSharedAwardWarnings} from './exportWarnings';
import {mapSections} from './sections';

test('listDuplicateNumberWarnings names a number that two entries spell differently', () => {
  expect(listDuplicateNumberWarnings(['42', '43', '0042'])).toEqual([
    'Entry 42 is in this flight more than once. Renumber or delete the extra one.',
  ]);
});

test('listSharedAwardWarnings names the entries that have the same award rank', () => {
  const entries = [
    {entryNumber: '1', awardRank: 'first'},
    {entryNumber: '2', awardRank: 'second'},
    {entryNumber: '3', awardRank: 'first'},
  ];

  expect(listSharedAwardWarnings(entries)).toEqual(['1 and 3 share 1st place.']);
});

test('listSharedAwardWarnings accepts several honorable mentions', () => {
  const entries = ['1', '2'].map(entryNumber => ({entryNumber, awardRank: 'honorableMention'}));

  expect(listSharedAwardWarnings(entries)).toEqual([]);
});

test('listEmptyCommentWarnings names the sections whose comment is blank', () => {
  const sections = mapSections(section => ({
    score: 1,
    comment: ['aroma', 'overall'].includes(section) ? ' ' : 'Text.',
  }));

  expect(listEmptyCommentWarnings({sections})).toEqual(['Aroma and Overall have no comment.']);
});
