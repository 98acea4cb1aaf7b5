import fc from 'fast-check';
import {readPdf} from '../../test/readPdf';
import {buildProse, buildSampleScoresheet, CYRILLIC_SAMPLE} from '../../test/scoresheetBuilders';
import {MAX_LENGTHS} from '../domain/limits';
import {PAPER_SIZES} from '../domain/scoresheet';
import {mapSections, SECTIONS} from '../domain/sections';
import {layOutScoresheet} from './scoresheetLayout';
import {writePdf} from './writePdf';

const LONGEST_HEADER = {
  judgeName: buildProse(MAX_LENGTHS.judgeName),
  judgeRank: buildProse(250),
  judgeEmail: 'a'.repeat(MAX_LENGTHS.email),
  subtitle: buildProse(210),
  specialInfo: buildProse(MAX_LENGTHS.specialInfo),
  bottleNotes: buildProse(MAX_LENGTHS.bottleNotes),
};

function layOutSheet(overrides = {}, comments = {}, paperSize = 'letter') {
  return layOutScoresheet(buildSampleScoresheet(overrides, comments), paperSize);
}

function readSheet(overrides = {}, comments = {}, paperSize = 'letter') {
  return readPdf(writePdf([layOutSheet(overrides, comments, paperSize).page], 'Entry'));
}

function findText({page}, prefix) {
  return page.commands.find(command => command.text?.startsWith(prefix));
}

/** Returns whether each checkbox on the baseline of the text `label` is filled, from left to right. */
function listCheckboxStates(layout, label, minX, maxX) {
  const {y} = findText(layout, label);
  return layout.page.commands
    .filter(box => box.type === 'rectangle' && box.width <= 7 && box.x >= minX && box.x < maxX)
    .filter(box => Math.abs(box.y + box.height - y) < 2)
    .sort((first, second) => first.x - second.x)
    .map(box => box.strokeWidth === null);
}

test.each([
  ['letter', {width: 612, height: 792}],
  ['a4', {width: 595.28, height: 841.89}],
])('layOutScoresheet uses the dimensions of %s paper', async (paperSize, dimensions) => {
  expect((await readSheet({}, {}, paperSize)).pages).toMatchObject([dimensions]);
});

test('layOutScoresheet prints each header field after its label', async () => {
  const {text} = await readSheet({
    judgeId: 'TEMP0417',
    judgeRank: 'Provisional, Professional Brewer',
    specialInfo: 'single hop, Motueka',
  });

  expect(text).toContain(
    'Spring Open · Table 3 · March 14, 2027 · 5 of 8 in flight Entry 1042 Judge Alex Morgan Judge ID TEMP0417 ' +
      'Rank Provisional, Professional Brewer E-mail alex@example.org Style (2021 guidelines) 21A American IPA ' +
      'Special ingredients single hop, Motueka Bottle inspection Acceptable. Slightly low fill.',
  );
});

test('layOutScoresheet omits "Acceptable" for a bottle that is not marked acceptable', async () => {
  expect((await readSheet({isBottleAcceptable: false})).text).toContain('Bottle inspection Slightly low fill.');
});

test('layOutScoresheet prints a section with its score and comment', async () => {
  expect((await readSheet()).text).toContain('Appearance Color, clarity, head 3 / 3 Gold and clear, under');
});

test('layOutScoresheet prints the consensus score, mini-BOS and award after the total', async () => {
  const {text} = await readSheet({advancesToMiniBos: true, awardLabel: '1st place'});

  expect(text).toMatch(/Total 29 \/ 50 Good Consensus score: 30 Mini-BOS · 1st place$/);
});

test('layOutScoresheet prints a dash and no band for a null total', async () => {
  expect((await readSheet({total: null, consensusScore: null})).text).toMatch(/Total – \/ 50$/);
});

test('layOutScoresheet prints a dash for a null section score', async () => {
  const {text} = await readSheet({sections: mapSections(() => ({score: null, comment: ''}))});

  expect(text).toContain('Color, clarity, head – / 3 Flavor');
});

test.each([
  ['Diacetyl', true],
  ['DMS', false],
])('layOutScoresheet draws the %s box with filled = %s', (label, isFilled) => {
  expect(listCheckboxStates(layOutSheet(), label, 0, 200)).toEqual([isFilled]);
});

test('layOutScoresheet fills the leftmost box for a rating of 5', () => {
  const layout = layOutSheet({overallRatings: {accuracy: 5, technical: 1, intangibles: null}});

  expect(listCheckboxStates(layout, 'Classic example', 200, 612)).toEqual([true, false, false, false, false]);
});

test('layOutScoresheet gives a long comment the free space before it reduces the font size', () => {
  const layout = layOutSheet({}, {flavor: `First ${buildProse(900)}`});

  expect(findText(layout, 'First').fontSize).toBe(10.5);
});

test('layOutScoresheet prints the last sentence of a 1,800-character comment', async () => {
  const {text} = await readSheet({}, {flavor: `${buildProse(1779)} Check the keg seals.`});

  expect(text).toContain('Check the keg seals.');
});

test('layOutScoresheet starts a new line at a line break in a comment', () => {
  expect(findText(layOutSheet({}, {aroma: 'First\nSecond'}), 'Second').x).toBe(204);
});

test('layOutScoresheet joins the lines of a comment instead of truncating it', () => {
  expect(layOutSheet({}, {aroma: 'Hops.\n'.repeat(300)}).truncatedSections).toEqual([]);
});

test.each(PAPER_SIZES)('layOutScoresheet fits any split of 4,000 characters under the longest header on %s', size => {
  const splitIndexes = fc.array(fc.integer({min: 0, max: 4000}), {minLength: 4, maxLength: 4});
  const property = fc.property(splitIndexes, indexes => {
    const bounds = [0, ...indexes.sort((first, second) => first - second), 4000];
    const comments = Object.fromEntries(
      SECTIONS.map((section, index) => [section, buildProse(bounds[index + 1] - bounds[index])]),
    );

    expect(layOutSheet(LONGEST_HEADER, comments, size).truncatedSections).toEqual([]);
  });

  fc.assert(property, {seed: 1, numRuns: 100});
});

describe.each(PAPER_SIZES)('on %s paper', paperSize => {
  test.each([
    ['Cyrillic', buildProse(800, CYRILLIC_SAMPLE)],
    ['upper-case', buildProse(800).toUpperCase()],
  ])('layOutScoresheet fits 4,000 %s characters', (_description, comment) => {
    const comments = mapSections(() => comment);

    expect(layOutSheet({}, comments, paperSize).truncatedSections).toEqual([]);
  });
});

describe('with comments that exceed the page', () => {
  const comments = {aroma: `First ${buildProse(4994)}`, flavor: buildProse(5000)};

  test('layOutScoresheet truncates only the longest comments', () => {
    expect(layOutSheet({}, comments).truncatedSections).toEqual(['aroma', 'flavor']);
  });

  test('layOutScoresheet ends a truncated comment with an ellipsis', async () => {
    expect((await readSheet({}, comments)).text).toContain('… Appearance');
  });

  test('layOutScoresheet keeps the font size at 7 pt', () => {
    expect(findText(layOutSheet({}, comments), 'First').fontSize).toBe(7);
  });
});
