import fc from 'fast-check';
import {readPdf} from '../../test/readPdf';
import {buildSampleSummary, buildSampleScoresheet, buildSummaryRow} from '../../test/scoresheetBuilders';
import {MAX_LENGTHS} from '../domain/limits';
import {PAPER_SIZES} from '../domain/scoresheet';
import {mapSections} from '../domain/sections';
import {measureText} from './fontMetrics';
import {toPrintableText} from './printableText';
import {layOutScoresheet} from './scoresheetLayout';
import {layOutFlightSummary} from './summaryLayout';
import {writePdf} from './writePdf';

const RUN_OPTIONS = {seed: 20270314, numRuns: 60};
const TIMEOUT_MS = 60_000;
const TOLERANCE = 0.01;
/** Helvetica's extent above and below the baseline, in ems. */
const ASCENT = 0.75;
const DESCENT = 0.22;

const FRAGMENTS = ['(', ')', '\\', '\n', '\r\n', '\t', ' ', '\0', '\u001b', '\ud83c', '\udf7a', '🍺', '👨‍👩‍👧', '\u0301'];
const WORDS = ['hops ', 'Łęcka ', 'хмель ', 'ζύθος ', 'endstream', 'W'.repeat(300)];

function generateText(maxLength) {
  const fragment = fc.oneof(fc.constantFrom(...FRAGMENTS, ...WORDS), fc.string({unit: 'binary', maxLength: 4}));
  const mixedText = fc.array(fragment, {maxLength: 60, size: 'max'}).map(fragments => fragments.join(''));
  // ‱ is the widest character of the font.
  const filler = fc.oneof(mixedText, fc.constantFrom('W', '‱', 'i '));
  return fc.oneof(
    mixedText.map(text => text.slice(0, maxLength)),
    filler.map(text => ''.padEnd(maxLength, text)),
  );
}

/** The composed fields get the length of their longest parts. */
const HEADER_LENGTHS = {
  judgeName: MAX_LENGTHS.judgeName,
  judgeId: 8,
  judgeRank: 170 + MAX_LENGTHS.otherQualification,
  judgeEmail: MAX_LENGTHS.email,
  subtitle: MAX_LENGTHS.competitionName + MAX_LENGTHS.flightName + 50,
  entryNumber: MAX_LENGTHS.entryNumber,
  styleLabel: 120,
  specialInfo: MAX_LENGTHS.specialInfo,
  bottleNotes: MAX_LENGTHS.bottleNotes,
};

function mapHeaderFields(getValue) {
  return Object.fromEntries(Object.entries(HEADER_LENGTHS).map(([field, maxLength]) => [field, getValue(maxLength)]));
}

const paperSizes = fc.constantFrom(...PAPER_SIZES);
const sheets = fc
  .tuple(
    fc.record(mapHeaderFields(generateText)),
    fc.record(mapSections(() => generateText(MAX_LENGTHS.comment))),
    fc.option(fc.integer({min: 0, max: 50})),
  )
  .map(([header, comments, total]) =>
    buildSampleScoresheet({...header, total, advancesToMiniBos: true, awardLabel: 'Honorable mention'}, comments),
  );
const summaryRows = fc
  .record({
    rankLabel: fc.constantFrom('', '1', '199='),
    entryNumber: generateText(HEADER_LENGTHS.entryNumber),
    styleLabel: generateText(HEADER_LENGTHS.styleLabel),
    awardLabel: fc.constantFrom(null, 'Honorable mention'),
    isDraft: fc.boolean(),
  })
  .map(buildSummaryRow);
const summaries = fc
  .record({
    subtitle: generateText(HEADER_LENGTHS.subtitle),
    judgeName: generateText(HEADER_LENGTHS.judgeName),
    coJudgeName: generateText(HEADER_LENGTHS.judgeName),
    rows: fc.array(summaryRows, {maxLength: 30, size: 'max'}),
  })
  .map(buildSampleSummary);

function getBounds(command) {
  const {x, y, fontSize} = command;
  return command.type === 'text'
    ? {
        left: x,
        right: x + measureText(command.text, command),
        top: y - ASCENT * fontSize,
        bottom: y + DESCENT * fontSize,
      }
    : {left: x, right: x + command.width, top: y, bottom: y + command.height};
}

function isInside(inner, outer) {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

function isIntersecting(first, second) {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}

/** Lists commands that leave the margins, and pairs that intersect unless a rectangle wholly contains the other. */
function listLayoutViolations({width, height, commands}) {
  const margins = {left: 36, right: width - 36, top: 32, bottom: height - 32};
  const items = commands.map(command => ({command, bounds: getBounds(command)}));
  const isContainer = (outer, inner) => outer.command.type === 'rectangle' && isInside(inner.bounds, outer.bounds);
  return items.flatMap((item, index) => [
    ...(isInside(item.bounds, margins) ? [] : [[item.command]]),
    ...items
      .slice(index + 1)
      .filter(other => isIntersecting(item.bounds, other.bounds) && !isContainer(item, other))
      .map(other => [item.command, other.command]),
  ]);
}

function removeSpaces(text) {
  return text.replaceAll(' ', '');
}

function joinPageText({commands}) {
  return removeSpaces(commands.map(command => command.text ?? '').join(''));
}

test('layOutScoresheet keeps arbitrary text inside the margins without overlap', () => {
  const property = fc.property(sheets, paperSizes, (sheet, paperSize) => {
    expect(listLayoutViolations(layOutScoresheet(sheet, paperSize).page)).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test.each(PAPER_SIZES)('layOutScoresheet fits the widest character at every maximum length on %s', paperSize => {
  const sheet = buildSampleScoresheet(
    mapHeaderFields(maxLength => '‱'.repeat(maxLength)),
    mapSections(() => '‱'.repeat(MAX_LENGTHS.comment)),
  );

  expect(listLayoutViolations(layOutScoresheet(sheet, paperSize).page)).toEqual([]);
});

test('layOutScoresheet prints every header field and every comment that it does not report as truncated', () => {
  const property = fc.property(sheets, paperSizes, (sheet, paperSize) => {
    const {page, truncatedSections} = layOutScoresheet(sheet, paperSize);
    const pageText = joinPageText(page);
    const wholeTexts = [
      ...Object.keys(HEADER_LENGTHS).map(field => sheet[field]),
      ...Object.entries(sheet.sections).flatMap(([name, {comment}]) =>
        truncatedSections.includes(name) ? [] : comment,
      ),
    ];

    expect(wholeTexts.filter(text => !pageText.includes(removeSpaces(toPrintableText(text))))).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test(
  'writePdf writes arbitrary text as one page from which a parser extracts the same characters',
  async () => {
    const property = fc.asyncProperty(sheets, paperSizes, async (sheet, paperSize) => {
      const {page} = layOutScoresheet(sheet, paperSize);

      const pdf = await readPdf(writePdf([page], sheet.judgeName));

      expect(pdf.pages.map(({text}) => removeSpaces(text))).toEqual([joinPageText(page)]);
    });

    await fc.assert(property, RUN_OPTIONS);
  },
  TIMEOUT_MS,
);

test('layOutFlightSummary keeps arbitrary text inside the margins without overlap', () => {
  const property = fc.property(summaries, paperSizes, (summary, paperSize) => {
    expect(layOutFlightSummary(summary, paperSize).flatMap(listLayoutViolations)).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});
