import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {decodeText} from '../src/domain/decodeText';
import {EMPTY_PROFILE} from '../src/domain/profile';
import {getAppliedBaseStyleId} from '../src/guidelines/entryStyle';
import {layOutScoresheet} from '../src/pdf/scoresheetLayout';
import {writePdf} from '../src/pdf/writePdf';
import {casesSchema, type ScoresheetCase} from './scoresheets/caseSchema';
import {judgeCase} from './scoresheets/judgeCase';

function formatError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  return error instanceof Error ? error.message : String(error);
}

function readCases(casesPath: string): ScoresheetCase[] {
  try {
    return casesSchema.parse(JSON.parse(decodeText(readFileSync(casesPath))));
  } catch (error) {
    throw new Error(`Cannot read cases from ${casesPath}:\n${formatError(error)}`, {cause: error});
  }
}

function reportIgnoredBaseStyles(cases: readonly ScoresheetCase[]): void {
  cases.forEach(({entry}, index) => {
    if (getAppliedBaseStyleId(entry) !== entry.baseStyleId) {
      console.error(`[${index}].entry.baseStyleId is ignored: style "${entry.styleId}" takes no base style`);
    }
  });
}

function generateScoresheets(casesPath: string, outputDirectory: string | undefined): void {
  const cases = readCases(casesPath);
  reportIgnoredBaseStyles(cases);
  const results = cases.map(judgeCase);
  if (outputDirectory !== undefined) {
    mkdirSync(outputDirectory, {recursive: true});
    results.forEach(({sheet}, index) => {
      const {page} = layOutScoresheet(sheet, EMPTY_PROFILE.paperSize);
      writeFileSync(path.join(outputDirectory, `${index}.pdf`), writePdf([page], `Scoresheet ${sheet.entryNumber}`));
    });
  }
  console.log(
    JSON.stringify(
      results.map(({report}) => report),
      null,
      2,
    ),
  );
}

// npm runs a script in the project root; INIT_CWD is the directory in which the user ran npm.
const [casesPath, outputDirectory, ...extraArguments] = process.argv
  .slice(2)
  .map(argument => path.resolve(process.env.INIT_CWD ?? '', argument));

if (casesPath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s generate:scoresheets -- CASES.json [OUTPUT_DIRECTORY]');
  process.exit(2);
}

try {
  generateScoresheets(casesPath, outputDirectory);
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
