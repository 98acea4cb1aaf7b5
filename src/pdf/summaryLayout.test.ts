import {readPdf} from '../../test/readPdf';
import {buildSampleSummary, buildSummaryRow} from '../../test/scoresheetBuilders';
import {layOutFlightSummary} from './summaryLayout';
import {writePdf} from './writePdf';

const ENTRY_NUMBERS = Array.from({length: 200}, (_, index) => `E${index}`);
const LONGEST_ROWS = ENTRY_NUMBERS.map(entryNumber => buildSummaryRow({entryNumber}));

function readSummary(overrides) {
  return readPdf(writePdf(layOutFlightSummary(buildSampleSummary(overrides), 'letter'), 'Summary'));
}

test('layOutFlightSummary prints the flight and both judges', async () => {
  expect((await readSummary()).text).toContain(
    'Spring Open · Table 3 · March 14, 2027 Entries 1 Judge Alex Morgan Co-judge Sam Rivera',
  );
});

test('layOutFlightSummary prints the cells of a row in column order', async () => {
  const {text} = await readSummary({rows: [buildSummaryRow({rankLabel: '2=', awardLabel: '2nd place'})]});

  expect(text).toContain('2= 1042 21A American IPA 38 36 37 2nd place');
});

test('layOutFlightSummary marks a draft and prints dashes for its null scores', async () => {
  const row = buildSummaryRow({rankLabel: '', total: null, coJudgeTotal: null, consensusScore: null, isDraft: true});

  expect((await readSummary({rows: [row]})).text).toContain('– 1042 21A American IPA – – – Draft');
});

test('layOutFlightSummary fills the mini-BOS box of an advancing entry only', () => {
  const rows = [buildSummaryRow({advancesToMiniBos: true}), buildSummaryRow()];

  const [page] = layOutFlightSummary(buildSampleSummary({rows}), 'letter');

  expect(page.commands.filter(({width}) => width <= 7).map(box => box.strokeWidth === null)).toEqual([true, false]);
});

test('layOutFlightSummary returns one page for a flight without entries', async () => {
  expect((await readSummary({rows: []})).pageCount).toBe(1);
});

test('layOutFlightSummary prints each of 200 rows once and in order', async () => {
  expect((await readSummary({rows: LONGEST_ROWS})).text.match(/\bE\d+/g)).toEqual(ENTRY_NUMBERS);
});

test('layOutFlightSummary repeats the column headings on the last page', async () => {
  const {pages} = await readSummary({rows: LONGEST_ROWS});

  expect(pages.at(-1).text).toMatch(/Rank Entry Style Total Co-judge Consensus Mini-BOS Place .* Page 8 of 8$/);
});

test('layOutFlightSummary adds a footnote for an unprintable co-judge name', async () => {
  expect((await readSummary({coJudgeName: '山田'})).text).toContain('Some characters could not be printed.');
});
