import {buildProse, buildSampleScoresheet, CYRILLIC_SAMPLE} from '../../test/scoresheetBuilders';
import {listSheetWarnings} from './sheetWarnings';

function listWarnings(overrides = {}, comments = {}) {
  return listSheetWarnings(buildSampleScoresheet(overrides, comments), 'letter');
}

test('listSheetWarnings returns nothing for accented Latin, Greek and Cyrillic', () => {
  expect(listWarnings({judgeName: 'Zoë Dvořák-Łęcka', specialInfo: 'Μαστίχα'}, {aroma: CYRILLIC_SAMPLE})).toEqual([]);
});

test('listSheetWarnings names each truncated section', () => {
  expect(listWarnings({}, {aroma: buildProse(5000), overall: buildProse(5000)})).toEqual([
    'The Aroma comment is too long for the page and will be cut off.',
    'The Overall comment is too long for the page and will be cut off.',
  ]);
});

test('listSheetWarnings names the emoji in a comment', () => {
  expect(listWarnings({}, {flavor: '“Crème” (brûlée :) 18 °C \\ 🍺 👍🏽'})).toEqual([
    'In the Flavor comment, 🍺 and 👍🏽 cannot print and will be left out.',
  ]);
});

test.each([
  ['subtitle', 'the competition or flight name'],
  ['entryNumber', 'the entry number'],
  ['judgeName', 'your name'],
  ['judgeId', 'your judge ID'],
  ['judgeRank', 'your qualifications'],
  ['judgeEmail', 'your e-mail address'],
  ['styleLabel', 'the style'],
  ['specialInfo', 'the special ingredients'],
  ['bottleNotes', 'the bottle notes'],
])('listSheetWarnings names an unprintable character in %s', (field, fieldName) => {
  expect(listWarnings({[field]: '酒'})).toEqual([`In ${fieldName}, 酒 cannot print and will be left out.`]);
});

test('listSheetWarnings describes a lone surrogate in words', () => {
  expect(listWarnings({judgeName: 'Alex\ud83c'})).toEqual([
    'In your name, a damaged character cannot print and will be left out.',
  ]);
});

test('listSheetWarnings counts the unprintable characters after the first 20', () => {
  const [warning] = listWarnings({specialInfo: 'あいうえおかきくけこさしすせそたちつてとなにぬ'});

  expect(warning).toContain('て, と and 3 more cannot print');
});

test('listSheetWarnings does not load the embedded font', () => {
  jest.isolateModules(() => {
    jest.doMock('./fonts/arimo.json', () => {
      throw new Error('arimo.json was loaded');
    });
    const isolatedModule = require('./sheetWarnings');

    expect(isolatedModule.listSheetWarnings(buildSampleScoresheet({judgeName: 'Łucja'}), 'letter')).toEqual([]);
  });
});
