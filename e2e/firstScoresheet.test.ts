import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readPdf} from '../test/readPdf';
import {downloadFile} from './support/downloads';
import {judgeExampleBeer, readStoredEntries} from './support/judging';
import {setUpPreview} from './support/preview';

const SECTION_LABELS = ['Aroma', 'Appearance', 'Flavor', 'Mouthfeel', 'Overall'];

const launchApp = setUpPreview();

async function createProfileAndFlight(app) {
  await app.fillFields({Name: 'Alex Morgan', 'Judge ID': 'A1234', 'E-mail': 'alex@example.org'});
  await app.pressButtons(/^Rank:/);
  await app.selectOption('Rank', 'Certified');
  await app.pressButtons('Save profile', 'New flight');
  await app.fillFields({Name: 'Table 3', Competition: 'Spring Open'});
  await app.pressButtons('Save flight');
}

function readComments(app) {
  return Promise.all(SECTION_LABELS.map(label => app.getControl('textbox', `${label} comment`).inputValue()));
}

function readScores(app) {
  return Promise.all(
    SECTION_LABELS.map(label => app.getControl('slider', `${label} score`).getAttribute('aria-valuetext')),
  );
}

test('from first launch to a PDF with the network off', async context => {
  const app = await launchApp(context);
  const browserContext = app.page.context();
  const requestedUrls = [];
  browserContext.on('request', request => requestedUrls.push(request.url()));
  await browserContext.setOffline(true);

  await createProfileAndFlight(app);
  await judgeExampleBeer(app);
  const comments = await readComments(app);
  const scores = await readScores(app);
  await app.pressButtons('Export');
  const file = await downloadFile(app.getControl('button', 'Share'));
  await app.getText('Scoresheet exported').waitFor();
  const pdf = await readPdf(file.bytes);
  const findMissingTexts = texts => texts.filter(text => !pdf.text.includes(text));

  await context.test('the app sends no request', () => {
    assert.deepEqual(requestedUrls, []);
  });

  await context.test('the file is one page, named for the entry and the judge', () => {
    assert.deepEqual([file.name, pdf.pageCount], ['1042-alex-morgan.pdf', 1]);
  });

  await context.test('the PDF has the header fields', () => {
    const judgeFields = ['Alex Morgan', 'A1234', 'Certified', 'alex@example.org'];
    const entryFields = ['1042', '21A American IPA', 'Slightly low fill.', 'Spring Open', 'Table 3', 'March 14, 2027'];
    assert.deepEqual(findMissingTexts([...judgeFields, ...entryFields]), []);
  });

  await context.test('the PDF has the scores of Review and their total', () => {
    assert.equal(
      scores.reduce((total, score) => total + parseInt(score), 0),
      25,
    );
    assert.deepEqual(findMissingTexts([...scores.map(score => score.replace('of', '/')), '25 / 50 Good']), []);
  });

  await context.test('the PDF has the five comments of Review', () => {
    assert.equal(comments.filter(Boolean).length, 5);
    assert.deepEqual(findMissingTexts(comments), []);
  });

  await context.test('the PDF has none of the judging notes', async () => {
    const [entry] = await readStoredEntries(app);
    const notes = Object.values(entry.results).flatMap(result => result.notes.map(({text}) => text));
    assert.ok(notes.includes('Diacetyl, moderate: not in this style'));
    assert.deepEqual(findMissingTexts(notes), notes);
  });

  await context.test('the exported entry, its scores and its comments survive a reload', async () => {
    await browserContext.setOffline(false);
    await app.page.reload();
    await app.pressButtons(/^Table 3,/, /^Entry 1042,.* Exported,.* 25 points$/);
    assert.deepEqual([await readScores(app), await readComments(app)], [scores, comments]);
  });
});
