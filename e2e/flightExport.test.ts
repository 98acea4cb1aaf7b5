import assert from 'node:assert/strict';
import {test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {readPdf} from '../test/readPdf';
import {LISTED_ENTRIES, VALID_LIST} from './data/entryLists';
import {seedEmptyFlight} from './data/seeds';
import {FLIGHT_ROW} from './scenarios/scenario';
import {downloadFile} from './support/downloads';
import {judgeWithMinimalAnswers} from './support/judging';
import {setUpPreview} from './support/preview';

const DOUBLE_TAP_INTERVAL_MS = 500;

const launchApp = setUpPreview();

test('a 12-entry flight, from a pasted list to a ZIP', async context => {
  const app = await launchApp(context, {seed: seedEmptyFlight});
  await app.pressButtons(FLIGHT_ROW, 'Add from a list');
  await app.fillFields({'Entry list': VALID_LIST});
  await app.pressButtons('Check list', 'Add 12 entries', /^Entry 2101,/);
  const totals = [];
  for (const [index, {entryNumber}] of LISTED_ENTRIES.entries()) {
    if (index > 0) {
      // Review ignores Next for the length of a double tap after Mark reviewed.
      await app.page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
      await app.pressButtons(`Next: ${entryNumber}`);
    }
    await judgeWithMinimalAnswers(app);
    const totalLabel = await app.getControl('button', /^Total \d+ /).getAttribute('aria-label');
    totals.push(totalLabel.split(' ')[1]);
  }
  await app.pressButtons('Back', 'Back', 'Export 12');
  const archive = await downloadFile(app.getControl('button', 'Share'));
  const files = unzipSync(archive.bytes);
  const sheetNames = LISTED_ENTRIES.map(({entryNumber}) => `${entryNumber}-alex-morgan.pdf`);

  await context.test('the ZIP holds one sheet for each entry, and the summary in two formats', () => {
    assert.equal(archive.name, 'table-3-scoresheets-alex-morgan.zip');
    assert.deepEqual(Object.keys(files), [
      ...sheetNames,
      'table-3-summary-alex-morgan.pdf',
      'table-3-summary-alex-morgan.csv',
    ]);
  });

  for (const [index, {entryNumber, code, styleName, specialInfo = ''}] of LISTED_ENTRIES.entries()) {
    await context.test(`the sheet of ${entryNumber} is one page with its own number, style and total`, async () => {
      const {pageCount, text} = await readPdf(files[sheetNames[index]]);
      const expectedTexts = [entryNumber, `${code} ${styleName}`, specialInfo, `${totals[index]} / 50`];
      assert.equal(pageCount, 1);
      assert.deepEqual(
        expectedTexts.filter(expectedText => !text.includes(expectedText)),
        [],
      );
    });
  }

  await context.test('both summaries list every entry', async () => {
    const {text} = await readPdf(files['table-3-summary-alex-morgan.pdf']);
    const entryNumbers = LISTED_ENTRIES.map(({entryNumber}) => entryNumber);
    for (const summary of [text, strFromU8(files['table-3-summary-alex-morgan.csv'])]) {
      assert.deepEqual(summary.match(/\b21\d\d\b/g).sort(), entryNumbers);
    }
  });

  await context.test('the flight shows all 12 entries as exported', async () => {
    await app.getText('12 scoresheets exported').waitFor();
    await app.pressButtons('Back');
    await app.getText('12 of 12 finalized').waitFor();
    assert.equal(await app.getControl('button', /^Entry .*, Exported,/).count(), 12);
  });
});
