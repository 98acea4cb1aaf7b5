import Papa from 'papaparse';
import {parseHeader} from './columns';
import {hasContent} from './listText';

/** One line, or several where a quoted cell contains line breaks. */
export interface ListRecord {
  lineNumber: number;
  sourceText: string;
  delimiter: string;
  /** Unquoted but not trimmed, so that joining them with `delimiter` restores typed text. */
  cells: string[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_DIRECTIVE = /^"?sep=([^"])/i;

function findFirstDelimiter(line: string): string | undefined {
  return [...line.replace(/"[^"]*"/g, '')].find(character => DELIMITERS.includes(character));
}

/** Papa Parse's own guess needs a constant cell count, which titles and optional ingredients break. */
function detectDelimiter(lines: readonly string[]): string {
  const declaredDelimiter = DELIMITER_DIRECTIVE.exec(lines[0] ?? '')?.[1];
  const headerDelimiter = DELIMITERS.find(delimiter =>
    lines.some(line => line.includes(delimiter) && parseHeader(line.split(delimiter)) !== null),
  );
  return declaredDelimiter ?? headerDelimiter ?? findMostFrequentDelimiter(lines);
}

function findMostFrequentDelimiter(lines: readonly string[]): string {
  const firstDelimiters = lines.map(findFirstDelimiter);
  const countLines = (delimiter: string): number => firstDelimiters.filter(first => first === delimiter).length;
  return DELIMITERS.reduce((best, delimiter) => (countLines(delimiter) > countLines(best) ? delimiter : best));
}

/** Papa Parse recognizes a quote only as the first character of a cell. */
function removeSpacesBeforeQuotedCells(line: string): string {
  return line.replace(/(^|[\t;,|]) +(?="[^"]+" *([\t;,|]|$))/g, '$1');
}

/** Quotes that are not valid CSV are text. */
function splitLine(line: string, delimiter: string): string[] {
  if (!line.includes('"')) {
    return line.split(delimiter);
  }
  const {data, errors} = Papa.parse<string[]>(line, {delimiter, newline: '\n'});
  return errors.length === 0 ? data.flat() : line.split(delimiter);
}

/** Returns the records of `lines` that have content. */
export function readRecords(lines: readonly string[]): ListRecord[] {
  const delimiter = detectDelimiter(lines.filter(hasContent));
  const csvLines = lines.map(removeSpacesBeforeQuotedCells);
  const records: ListRecord[] = [];
  let nextIndex = 0;

  const addRecord = (cells: string[], lineCount: number): void => {
    const sourceText = lines
      .slice(nextIndex, nextIndex + lineCount)
      .join('\n')
      .trim();
    if (hasContent(sourceText)) {
      records.push({lineNumber: nextIndex + 1, sourceText, delimiter, cells});
    }
    nextIndex += lineCount;
  };

  Papa.parse<string[]>(csvLines.join('\n'), {
    delimiter,
    newline: '\n',
    step: ({data: cells, errors}) => {
      const lineCount = cells.join('').split('\n').length;
      if (errors.length === 0) {
        addRecord(cells, lineCount);
        return;
      }
      // An unmatched quote makes one cell of the following lines, which would hide their entries.
      csvLines.slice(nextIndex, nextIndex + lineCount).forEach(line => addRecord(splitLine(line, delimiter), 1));
    },
  });
  return records;
}
