import fc from 'fast-check';
import {buildStyle} from '../../../test/builders';
import {parseEntryList} from './parseEntryList';

const STYLES = [
  buildStyle({id: '3A', code: '3A', name: 'Czech Pale Lager'}),
  buildStyle({id: '15B', code: '15B', name: 'Irish Stout'}),
  buildStyle({id: '21A', code: '21A', name: 'American IPA'}),
  buildStyle({id: '21B', code: '21B', name: 'Specialty IPA'}),
  buildStyle({id: '21B-black-ipa', code: '21B', name: 'Black IPA'}),
  buildStyle({id: '29A', code: '29A', name: 'Fruit Beer', acceptsBaseStyle: true}),
];

function parseFields(text) {
  return parseEntryList(text, STYLES).rows.map(row => [row.entryNumber, row.styleId, row.specialInfo]);
}

function buildList(entryCount) {
  return Array.from({length: entryCount}, (_, index) => `${1000 + index} 21A`).join('\n');
}

test('parseEntryList returns the line number and source text of rows and skipped lines', () => {
  expect(parseEntryList('Spring Open\n\n1044 - 29A - cherries\n', STYLES)).toEqual({
    status: 'parsed',
    rows: [
      {
        lineNumber: 3,
        sourceText: '1044 - 29A - cherries',
        entryNumber: '1044',
        styleText: '29A',
        styleId: '29A',
        candidateStyleIds: [],
        specialInfo: 'cherries',
      },
    ],
    skippedLines: [{lineNumber: 1, text: 'Spring Open'}],
  });
});

test.each([
  ['1043 American IPA, with Citra, Mosaic', ['1043', '21A', 'with Citra, Mosaic']],
  ['#12: Irish Stout', ['12', '15B', '']],
  ['Entry #77 21A', ['77', '21A', '']],
  ['NO12 21A', ['NO12', '21A', '']],
  ['000042 21A', ['000042', '21A', '']],
  ['07-014 21A', ['07-014', '21A', '']],
  ['1042-21A', ['1042', '21A', '']],
  ['1. 1042 21A', ['1042', '21A', '']],
  ['12. 21A', ['12', '21A', '']],
  ['• 1042 21A', ['1042', '21A', '']],
  ['1042\u00a021A\u200b', ['1042', '21A', '']],
  ['1044 29A (cherries)', ['1044', '29A', 'cherries']],
  ['1044, 29A, "cherries, vanilla"', ['1044', '29A', 'cherries, vanilla']],
  ['1044;29A;1,5 kg cherries; vanilla', ['1044', '29A', '1,5 kg cherries; vanilla']],
  ['1044\t29A\t\tcherries\tvanilla', ['1044', '29A', 'cherries, vanilla']],
  ['A/7 b,21A', ['A/7 b', '21A', '']],
  ['3A Irish Stout', ['3A', '15B', '']],
  ['21A American IPA', ['', '21A', '']],
  ['1042', ['1042', null, '']],
  ['1042 Table Beer', ['1042', null, '']],
])('parseEntryList reads the line %j without a header as %j', (line, expectedFields) => {
  expect(parseFields(line)).toEqual([expectedFields]);
});

test.each([
  'Table 3A',
  'Flight 2: American IPA',
  '2027 Spring Open',
  '25th Annual Homebrew Cup',
  '14 March 2027',
  '2027-03-14',
  'Entry Style Notes',
  '12 entries',
  'Page 1 of 2',
])('parseEntryList reports the title or footer "%s" as skipped', text => {
  expect(parseEntryList(`${text}\n1042 21A`, STYLES).skippedLines).toEqual([{lineNumber: 1, text}]);
});

test.each([
  ['tabs', 'Entry\tStyle\tSpecial ingredients\n0044\t29A\tcherries, lime'],
  ['quotes and CRLF', '"Entry","Style","Special"\r\n"0044","29A","cherries, lime"\r\n'],
  ['CR', 'Entry;Style;Special\r0044;29A;cherries, lime'],
  ['a sep line', 'sep=~\nEntry~Style~Special\n0044~29A~cherries, lime'],
  ['a title and empty rows', 'Spring Open, day 1;;\n;;\nEntry;Style;Special\n;;\n0044;29A;cherries, lime'],
  ['reordered and extra columns', 'BREWER;INGREDIENTS;STYLE;ENTRY NO.\nLee, Sam;cherries, lime;29a;0044'],
  ['a row counter', '#,Entry #,Style,Notes\n1,0044,29A,"cherries, lime"'],
  ['a judging number', 'Entry Number,Judging Number,Style,Notes\n7,0044,29A,"cherries, lime"'],
  ['category and subcategory', 'Entry,Sub-category,Category,Required Info\n0044,A,29,"cherries, lime"'],
  ['an award group as category', 'Entry,Category,Style,Notes\n0044,Irish Stout,Fruit Beer,"cherries, lime"'],
  ['an unquoted delimiter in the ingredients', 'Entry,Special,Style\n0044,cherries, lime,29A'],
  ['ingredients without a heading', 'Entry,Style\n0044,29A,cherries, lime'],
  ['a line break in a cell', 'Entry,Style,Special\n0044,29A,"cherries\nlime"'],
  ['notes beside the ingredients', 'Entry,Style,Notes,Ingredients\n0044,29A,paid,"cherries, lime"'],
  ['a typed line under the header', 'Entry,Style,Special\n0044 29A cherries\tlime'],
  ['a total row', 'Brewer,Entry,Style,Special\nLee,0044,29A,"cherries, lime"\nTotal,1,,'],
])('parseEntryList reads a table with %s', (_, text) => {
  expect(parseFields(text)).toEqual([['0044', '29A', 'cherries, lime']]);
});

test.each([
  ['="0042"', '0042'],
  ["'0042", '0042'],
  ['1,042', '1042'],
  ['1\u202f042', '1042'],
  ['1042.0', '1042'],
  ['1.042', '1.042'],
])('parseEntryList reads the entry number cell %j as %s', (cell, entryNumber) => {
  expect(parseFields(`Entry;Style\n${cell};21A`)).toEqual([[entryNumber, '21A', '']]);
});

test('parseEntryList takes the variant of 21B from the ingredients column', () => {
  expect(parseFields('Entry,Style,Special\n1,21B,"Black IPA, session"')).toEqual([['1', '21B-black-ipa', 'session']]);
});

test('parseEntryList keeps another style name in the ingredients column as ingredients', () => {
  expect(parseFields('Entry,Style,Special\n1,21A,Irish Stout')).toEqual([['1', '21A', 'Irish Stout']]);
});

test('parseEntryList leaves a code column that contradicts the name column unresolved', () => {
  expect(parseFields('Entry,Code,Style\n1,21A,Irish Stout')).toEqual([['1', null, '']]);
});

test('parseEntryList applies a second header to the rows below it', () => {
  expect(parseFields('Entry,Style\n1,21A\nStyle,Entry\n15B,2')).toEqual([
    ['1', '21A', ''],
    ['2', '15B', ''],
  ]);
});

test('parseEntryList keeps the entries after an unmatched quote', () => {
  expect(parseFields('1,29A,"Bing cherries\n2,21A')).toEqual([
    ['1', '29A', '"Bing cherries'],
    ['2', '21A', ''],
  ]);
});

test('parseEntryList counts the line breaks of a quoted cell in later line numbers', () => {
  const {rows} = parseEntryList('1,29A,"cherries\n\nlime"\n2,21A', STYLES);

  expect(rows.map(row => row.lineNumber)).toEqual([1, 4]);
});

test('parseEntryList reports every line with content exactly once for arbitrary text', () => {
  const fragment = fc.constantFrom('7', '21A', 'x', 'Entry', 'Style', ',', ';', '\t', '"', ' ', '\n', '\n', '#', '-');
  const removeLayout = text => text.replace(/[\s,;"]/g, '');

  fc.assert(
    fc.property(fc.array(fragment, {maxLength: 60, size: 'max'}), fragments => {
      const text = `1 21A\n${fragments.join('')}`;
      const {rows, skippedLines} = parseEntryList(text, STYLES);

      const reportedLines = [...rows, ...skippedLines].sort((left, right) => left.lineNumber - right.lineNumber);
      expect(removeLayout(reportedLines.map(line => line.sourceText ?? line.text).join(''))).toBe(removeLayout(text));
    }),
    {seed: 1, numRuns: 500},
  );
});

test('parseEntryList accepts 200 entries', () => {
  expect(parseFields(buildList(200))).toHaveLength(200);
});

test.each([
  ['201 entries', buildList(201), 'more than 200 entries'],
  ['more than 1 MB', ' '.repeat(1_000_001), 'larger than 1 MB'],
  ['2,001 lines of text', 'note\n'.repeat(2001), 'too many lines'],
  ['a line of 10,001 characters', `1 21A\n${'x'.repeat(10_001)}`, 'Line 2 is too long'],
  ['empty text', '', 'No entries found'],
  ['only a header', 'Entry,Style', 'No entries found'],
  ['a workbook', 'PK\u0003\u0004\u0014\u0000\ufffd', 'This is a workbook'],
  ['a PDF', '%PDF-1.4\n1 0 obj', 'This is a PDF'],
  ['rich text', '{\\rtf1\n1042 21A\\par}', 'This is a rich text document'],
  ['UTF-16 without a byte order mark', '1\u0000 \u00002\u00001\u0000A\u0000', 'not plain UTF-8 text'],
  ['a replacement character', '1 21A\n2 K\ufffdlsch', 'Line 2 has letters that can’t be read'],
])('parseEntryList refuses %s and names the cause', (_, text, expectedCause) => {
  expect(parseEntryList(text, STYLES)).toEqual({status: 'refused', message: expect.stringContaining(expectedCause)});
});
