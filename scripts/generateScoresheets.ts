import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {decodeText} from '../src/domain/decodeText';
import {EMPTY_PROFILE} from '../src/domain/profile';
import {layOutScoresheet} from '../src/pdf/scoresheetLayout';
import {writePdf} from '../src/pdf/writePdf';
import {casesSchema} from './scoresheets/caseSchema';
import {judgeCase} from './scoresheets/judgeCase';

function generateScoresheets(casesPath: string, outputDirectory: string | undefined): void {
  const results = casesSchema.parse(JSON.parse(decodeText(readFileSync(casesPath)))).map(judgeCase);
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
const [casesPath, outputDirectory] = process.argv
  .slice(2)
  .map(argument => path.resolve(process.env.INIT_CWD ?? '', argument));

if (casesPath === undefined) {
  console.error('Usage: npm run -s generate:scoresheets -- CASES.json [OUTPUT_DIRECTORY]');
  process.exit(2);
}

try {
  generateScoresheets(casesPath, outputDirectory);
} catch (error) {
  console.error(`${casesPath}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
  process.exitCode = 1;
}
