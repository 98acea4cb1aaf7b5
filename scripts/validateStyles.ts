import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {STYLES} from '../src/guidelines/styleCatalog';
import {validateStyles} from '../src/guidelines/styleValidation';

const STYLES_DIRECTORY = path.join(__dirname, '../src/guidelines/styles');

function readStyleRecords(fileName: string): unknown[] {
  try {
    const records: unknown = JSON.parse(readFileSync(path.join(STYLES_DIRECTORY, fileName), 'utf8'));
    if (!Array.isArray(records)) {
      throw new TypeError('top-level value is not an array');
    }
    return records;
  } catch (cause) {
    throw new Error(`cannot read style records from ${fileName}`, {cause});
  }
}

function isInCatalog(record: unknown): boolean {
  return STYLES.some(style => isDeepStrictEqual(style, record));
}

const files = readdirSync(STYLES_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => ({fileName, records: readStyleRecords(fileName)}));

const errors = [
  ...validateStyles(files.flatMap(({records}) => records)),
  ...files
    .filter(({records}) => !records.every(isInCatalog))
    .map(({fileName}) => `${fileName} is missing from STYLES in src/guidelines/styleCatalog.ts`),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${STYLES.length} styles in ${files.length} files are valid.`);
}
