import Papa from 'papaparse';
import {buildSampleSummary, buildSummaryRow} from '../../test/scoresheetBuilders';
import {writeSummaryCsv} from './summaryCsv';

function writeText({row = {}, ...overrides}) {
  return Buffer.from(writeSummaryCsv(buildSampleSummary({rows: [buildSummaryRow(row)], ...overrides}))).toString(
    'utf8',
  );
}

function writeRecord(overrides) {
  return Papa.parse(writeText(overrides), {header: true}).data[0];
}

test('writeSummaryCsv writes UTF-8 with a byte order mark, a header and CRLF', () => {
  const row = {styleLabel: '5B Kölsch', coJudgeTotal: 35, advancesToMiniBos: true, awardLabel: '1st place'};

  expect(writeText({row, subtitle: 'Table 3, March 14', judgeName: 'Zoë', coJudgeName: null})).toBe(
    '\ufeffRank,Tied,Entry,Style,Judge total,Co-judge total,Agreed score,Mini-BOS,Place,Draft,Judge,Co-judge,Flight\r\n' +
      '1,,#1042,5B Kölsch,38,35,37,Yes,1st place,,Zoë,,"Table 3, March 14"\r\n',
  );
});

test('writeSummaryCsv writes a tie as a numeric rank and a flag', () => {
  expect(writeRecord({row: {rankLabel: '2='}})).toMatchObject({Rank: '2', Tied: 'Yes'});
});

test('writeSummaryCsv leaves the rank and total of an unscored draft empty', () => {
  const record = writeRecord({row: {rankLabel: '', total: null, isDraft: true}});

  expect(record).toMatchObject({Rank: '', 'Judge total': '', Draft: 'Yes'});
});

test.each([
  ['000042', '#000042'],
  ['07-014', '#07-014'],
  ['=1+1', '#=1+1'],
])('writeSummaryCsv writes the entry number %s as the text %s', (entryNumber, expectedCell) => {
  expect(writeRecord({row: {entryNumber}}).Entry).toBe(expectedCell);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1', "' =1+1"],
  ['Sam\n=1+1', 'Sam =1+1'],
  ['Sam;=1+1', "Sam;'=1+1"],
  ['Sam "Hops" Lee-Ray', 'Sam "Hops" Lee-Ray'],
])('writeSummaryCsv writes the name %j as the text %j', (judgeName, expectedCell) => {
  expect(writeRecord({judgeName}).Judge).toBe(expectedCell);
});
