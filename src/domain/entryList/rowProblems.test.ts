import {buildStyle} from '../../../test/builders';
import {findRowProblems} from './rowProblems';

const STYLES = [
  buildStyle({id: '15B', code: '15B', name: 'Irish Stout'}),
  buildStyle({id: '21A', code: '21A', name: 'American IPA'}),
  buildStyle({id: '21C', code: '21C', name: 'Hazy IPA'}),
  buildStyle({id: '29A', code: '29A', name: 'Fruit Beer', needsSpecialInfo: true}),
];

function buildRow(overrides = {}) {
  return {
    lineNumber: 1,
    sourceText: '42 21A',
    entryNumber: '42',
    styleText: '21A',
    styleId: '21A',
    candidateStyleIds: [],
    specialInfo: '',
    ...overrides,
  };
}

test('findRowProblems returns null for a valid row', () => {
  expect(findRowProblems([buildRow()], ['43'], STYLES)).toEqual([null]);
});

test('findRowProblems flags only the second of two equal entry numbers', () => {
  const rows = [buildRow({lineNumber: 3}), buildRow({lineNumber: 4, entryNumber: '000042'})];

  expect(findRowProblems(rows, [], STYLES)).toEqual([
    null,
    {field: 'entryNumber', message: 'Entry 42 is already on line 3.'},
  ]);
});

test('findRowProblems flags an entry number that the flight has in another case', () => {
  expect(findRowProblems([buildRow({entryNumber: 'ipa007'})], ['IPA007'], STYLES)).toEqual([
    {field: 'entryNumber', message: 'Entry IPA007 is already in this flight.'},
  ]);
});

test('findRowProblems reports two missing entry numbers as missing, not as duplicates', () => {
  const problem = {field: 'entryNumber', message: 'Enter the entry number.'};

  expect(findRowProblems([buildRow({entryNumber: ''}), buildRow({entryNumber: ''})], [], STYLES)).toEqual([
    problem,
    problem,
  ]);
});

test.each([
  ['', [], 'This line has no style. Choose one.'],
  ['Hefe', [], '“Hefe” is not a style in the 2021 guidelines. Choose the style.'],
  ['x'.repeat(61), [], `“${'x'.repeat(60)}…” is not a style in the 2021 guidelines. Choose the style.`],
  ['IPA', ['21A', '21C'], '“IPA” could be 21A American IPA or 21C Hazy IPA. Choose the style.'],
  ['Ale', ['15B', '21A', '21C', '29A'], '“Ale” could be any of 4 styles. Choose the style.'],
])(
  'findRowProblems names the unresolved style "%s" with the candidates %j',
  (styleText, candidateStyleIds, message) => {
    const row = buildRow({styleText, styleId: null, candidateStyleIds});

    expect(findRowProblems([row], [], STYLES)).toEqual([{field: 'style', message}]);
  },
);

test('findRowProblems flags missing ingredients for a style that needs them', () => {
  expect(findRowProblems([buildRow({styleId: '29A'})], [], STYLES)).toMatchObject([{field: 'specialInfo'}]);
});
