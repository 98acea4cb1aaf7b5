import {strFromU8} from 'fflate';
import {readPdf} from '../../test/readPdf';
import {buildProse, buildSampleScoresheet, CYRILLIC_SAMPLE} from '../../test/scoresheetBuilders';
import {mapSections} from '../domain/sections';
import {createTextStyle, drawText} from './drawing';
import metrics from './fonts/metrics.json';
import {layOutScoresheet} from './scoresheetLayout';
import {writePdf} from './writePdf';

function writeSheet(overrides = {}, comments = {}) {
  return writePdf([layOutScoresheet(buildSampleScoresheet(overrides, comments), 'letter').page], 'Entry 1042');
}

function buildPage(lines, fontWeight = 'regular') {
  const commands = lines.map((line, index) => drawText(line, 20, 30 + index * 14, createTextStyle(10, fontWeight)));
  return {width: 612, height: 792, commands};
}

function decodeLatin1(bytes) {
  return strFromU8(bytes, true);
}

test('writePdf starts with the PDF 1.4 header', () => {
  expect(decodeLatin1(writeSheet()).slice(0, 9)).toBe('%PDF-1.4\n');
});

test('writePdf writes the pages in order', async () => {
  const pdf = await readPdf(writePdf([buildPage(['First']), buildPage(['Second'])], 'Summary'));

  expect(pdf.pages.map(page => page.text)).toEqual(['First', 'Second']);
});

test('writePdf places text at the coordinates of its command', async () => {
  const pdf = await readPdf(writePdf([buildPage(['Hops'])], 'Entry'));

  expect(pdf.items).toEqual([{text: 'Hops', x: 20, y: 30, width: expect.closeTo(23.34), fontSize: 10}]);
});

test('writePdf stores a title with delimiters and Cyrillic unchanged', async () => {
  const pdf = await readPdf(writePdf([buildPage(['Hops'])], 'Пиво (1042) \\ >>'));

  expect(pdf.title).toBe('Пиво (1042) \\ >>');
});

test('writePdf replaces a lone surrogate in the title', async () => {
  const pdf = await readPdf(writePdf([buildPage(['Hops'])], '🍺 \ud83c'));

  expect(pdf.title).toBe('🍺 \ufffd');
});

// PDF.js repairs a wrong cross-reference table silently, so this test reads the offsets itself.
test('writePdf points each cross-reference entry at its object', () => {
  const source = decodeLatin1(writeSheet({judgeName: 'Łucja'}));
  const table = source.slice(Number(/startxref\n(\d+)/.exec(source)[1]));

  const objectNumbers = [...table.matchAll(/(\d{10}) 00000 n/g)].map(([, offset]) => parseInt(source.slice(+offset)));

  expect(objectNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
});

test('writePdf prints PDF operators in a comment as text', async () => {
  const pdf = await readPdf(writeSheet({}, {aroma: '\\) Tj ET endstream endobj (('}));

  expect(pdf.text).toContain('\\) Tj ET endstream endobj ((');
});

test('writePdf embeds no font for WinAnsi text', () => {
  expect(decodeLatin1(writeSheet({judgeName: 'Zoë Šimon', styleLabel: '5B Kölsch'}))).not.toContain('/FontFile2');
});

test('writePdf embeds a font for text outside WinAnsi', () => {
  expect(decodeLatin1(writeSheet({judgeName: 'Łucja'}))).toContain('/FontFile2');
});

test.each(['Zoë Dvořák-Łęcka', 'Nguyễn Thị Phượng', 'Γιώργος Παπαδόπουλος', 'Ґанна Їжакевич', 'Ọlọ́run G̃uasu'])(
  'writePdf prints the decomposed name %s in composed form',
  async name => {
    const pdf = await readPdf(writeSheet({judgeName: name.normalize('NFD')}));

    expect(pdf.text).toContain(`Judge ${name} Judge ID`);
  },
);

test('writePdf prints all of a comment except its emoji', async () => {
  const pdf = await readPdf(writeSheet({judgeName: 'Zoë Dvořák-Łęcka'}, {aroma: '“Crème” (brûlée :) 18 °C \\ 🍺'}));

  expect(pdf.text).toContain('“Crème” (brûlée :) 18 °C \\ Appearance');
});

test.each([
  ['Helvetica', 'regular', Object.keys(metrics.winAnsiCodes).join('')],
  ['Arimo', 'regular', metrics.characters],
  ['Arimo', 'bold', metrics.characters],
])('writePdf round-trips every visible character of %s %s', async (_fontName, fontWeight, characters) => {
  const text = characters.replace(/[\s\u00ad]/g, '');

  const pdf = await readPdf(writePdf([buildPage(text.match(/.{1,40}/g), fontWeight)], 'Characters'));

  expect(pdf.text.replaceAll(' ', '')).toBe(text);
});

test('writePdf throws for a character that has no glyph', () => {
  expect(() => writePdf([buildPage(['酒'])], 'Entry')).toThrow('character "酒" has no glyph');
});

test('writePdf writes 4,000 characters of WinAnsi comments in 20 kB or less', () => {
  const comments = mapSections(() => buildProse(800));

  expect(writeSheet({}, comments).length).toBeLessThanOrEqual(20_000);
});

test('writePdf writes 4,000 characters of Cyrillic comments in 60 kB or less', () => {
  const comments = mapSections(() => buildProse(800, CYRILLIC_SAMPLE));

  expect(writeSheet({}, comments).length).toBeLessThanOrEqual(60_000);
});
