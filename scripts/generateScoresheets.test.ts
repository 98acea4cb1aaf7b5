import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readPdf} from '../test/readPdf';

const EXAMPLE_PATH = 'docs/examples/cases.json';
const [ipaCase, , sparseCase] = JSON.parse(readFileSync(EXAMPLE_PATH, 'utf8'));
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'scoresheets-'));

afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

function runScript(...scriptArguments) {
  return spawnSync('npm', ['run', '-s', 'generate:scoresheets', '--', ...scriptArguments], {encoding: 'utf8'});
}

function writeInput(text) {
  const casesPath = path.join(temporaryDirectory, 'cases.json');
  writeFileSync(casesPath, text);
  return casesPath;
}

async function readPdfText(directory, index) {
  return (await readPdf(readFileSync(path.join(directory, `${index}.pdf`)))).text;
}

describe('generate:scoresheets on the example cases', () => {
  const outputDirectory = path.join(temporaryDirectory, 'new', 'examples');
  let result;
  let reports;

  beforeAll(() => {
    result = runScript(EXAMPLE_PATH, outputDirectory);
    reports = JSON.parse(result.stdout);
  });

  it('exits with status 0 and an empty stderr', () => {
    expect(result).toMatchObject({status: 0, stderr: ''});
  });

  it('reports the total, band, guide band and warnings of each case', () => {
    expect(reports).toMatchObject([
      {total: 28, band: 'Good', guideBand: 'Good', warnings: []},
      {total: 44, band: 'Excellent', guideBand: 'Excellent', warnings: []},
      {total: null, band: null, guideBand: 'Fair', warnings: []},
    ]);
  });

  it('reports the scores, comment, notes and deductions of a section', () => {
    expect(reports[2].sections.aroma).toEqual({
      suggestedScore: 10,
      finalScore: 10,
      comment: expect.stringContaining('diacetyl (butter, butterscotch)'),
      notes: ['Diacetyl, high: not in this style', expect.stringContaining('Diacetyl: possible')],
      deductions: [{descriptorId: 'aroma.diacetyl', points: 2}],
    });
  });

  it('reports null scores for an unanswered section', () => {
    expect(reports[2].sections.flavor).toEqual({
      suggestedScore: null,
      finalScore: null,
      comment: '',
      notes: [],
      deductions: [],
    });
  });

  it('applies sectionOverrides', () => {
    expect(reports[1].sections.flavor).toMatchObject({
      suggestedScore: 20,
      finalScore: 16,
      comment: 'Tart cherry and dry roast share the palate evenly, with a trace of vanilla.',
    });
  });

  it('writes one PDF a case, named by index', () => {
    expect(readdirSync(outputDirectory)).toEqual(['0.pdf', '1.pdf', '2.pdf']);
  });

  it.each([
    'Zoë Dvořák',
    'TEMP0417',
    'Provisional, Professional Brewer',
    'Table 9 · March 14, 2027',
    'F-031',
    '29A Fruit Beer (base: 15B Irish Stout)',
    'Morello cherries',
    'High fill.',
    'Tart cherry and dry roast share the palate evenly, with a trace of vanilla.',
  ])('prints "%s" on the sheet', async expectedText => {
    expect(await readPdfText(outputDirectory, 1)).toContain(expectedText);
  });

  it('prints no note on the sheet', async () => {
    expect(await readPdfText(outputDirectory, 0)).not.toMatch(/Oxidized, moderate|possible oxygen|adjusted by judge/);
  });

  it('prints the same reports without an output directory', () => {
    expect(runScript(EXAMPLE_PATH).stdout).toBe(result.stdout);
  });
});

describe('generate:scoresheets on edge cases', () => {
  const outputDirectory = path.join(temporaryDirectory, 'edge-cases');
  let result;
  let reports;

  beforeAll(() => {
    const cases = [
      {...sparseCase, entry: {...sparseCase.entry, baseStyleId: '15B'}},
      {...sparseCase, sectionOverrides: {aroma: {comment: 'Cheers 🍺'}, flavor: {comment: 'Long text. '.repeat(2000)}}},
      {...ipaCase, acceptAdvice: false},
      ipaCase,
    ];
    result = runScript(writeInput(JSON.stringify(cases)), outputDirectory);
    reports = JSON.parse(result.stdout);
  });

  it('does not print the base style of a style that takes none', async () => {
    expect(await readPdfText(outputDirectory, 0)).not.toContain('Irish Stout');
  });

  it('names the ignored base style on stderr', () => {
    expect(result.stderr).toBe('[0].entry.baseStyleId is ignored: style "1A" takes no base style\n');
  });

  it('reports truncated text and unprintable characters', () => {
    expect(reports[1].warnings).toEqual([
      'The Flavor comment is too long for the page and will be cut off.',
      'In the Aroma comment, 🍺 cannot print and will be left out.',
    ]);
  });

  it('appends advice to the Overall comment only with acceptAdvice', () => {
    const hasAdvice = ({sections}) => sections.overall.comment.includes('oxygen');

    expect([hasAdvice(reports[2]), hasAdvice(reports[3])]).toEqual([false, true]);
  });
});

describe('generate:scoresheets on bad input', () => {
  const buildFailure = message => ({status: 1, stdout: '', stderr: expect.stringMatching(message)});

  it('prints the usage and exits with status 2 without arguments', () => {
    expect(runScript()).toMatchObject({status: 2, stdout: '', stderr: expect.stringMatching(/^Usage: /)});
  });

  it('names a missing file', () => {
    expect(runScript(path.join(temporaryDirectory, 'missing.json'))).toMatchObject(
      buildFailure(/^Cannot read cases from .*missing\.json:\nENOENT/),
    );
  });

  it('names a file that is not JSON', () => {
    expect(runScript(writeInput('[{'))).toMatchObject(buildFailure(/^Cannot read cases from .*cases\.json:\n.*JSON/));
  });

  it('names the case and field of an invalid value', () => {
    const cases = [sparseCase, {...sparseCase, entry: {entryNumber: '1234567890123', styleId: '1A'}}];

    expect(runScript(writeInput(JSON.stringify(cases)))).toMatchObject(
      buildFailure(/Use 12 characters or fewer\.\n.*\[1\]\.entry\.entryNumber/),
    );
  });

  it('names an output directory that is a file', () => {
    expect(runScript(EXAMPLE_PATH, writeInput(''))).toMatchObject(buildFailure(/^EEXIST.*cases\.json/));
  });
});
