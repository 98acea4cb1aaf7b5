import {strToU8} from 'fflate';
import Papa from 'papaparse';
import type {FlightSummary, FlightSummaryRow} from './scoresheet';

type Cell = string | number | null;

/** Without it, Excel reads the file in a legacy code page and corrupts accents. */
const BYTE_ORDER_MARK = '\ufeff';

/** A cell also starts after a semicolon in locales where that is the spreadsheet's list separator. */
const FORMULA_START = /(^|;)(?=[ "]*[=+\-@＝＋－＠])/g;

const COLUMNS: Record<string, (row: FlightSummaryRow, summary: FlightSummary) => Cell> = {
  // "2=" is text to a spreadsheet and would sort after every number, so the tie has its own column.
  Rank: row => row.rankLabel.replace('=', ''),
  Tied: row => formatFlag(row.rankLabel.endsWith('=')),
  // The prefix keeps the cell text: a spreadsheet reads 000042 as 42, and 07-14 as a date, even in quotes.
  Entry: row => `#${row.entryNumber}`,
  Style: row => row.styleLabel,
  'Judge total': row => row.total,
  'Co-judge total': row => row.coJudgeTotal,
  'Agreed score': row => row.consensusScore,
  'Mini-BOS': row => formatFlag(row.advancesToMiniBos),
  Place: row => row.awardLabel,
  Draft: row => formatFlag(row.isDraft),
  Judge: (_row, summary) => summary.judgeName,
  'Co-judge': (_row, summary) => summary.coJudgeName,
  Flight: (_row, summary) => summary.subtitle,
};

function formatFlag(isSet: boolean): string {
  return isSet ? 'Yes' : '';
}

function escapeCell(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(/\s+/g, ' ').replace(FORMULA_START, "$1'") : cell;
}

/** Returns UTF-8 CSV with one header and one record an entry, so that several flights can be concatenated. */
export function writeSummaryCsv(summary: FlightSummary): Uint8Array {
  const records = summary.rows.map(row => Object.values(COLUMNS).map(getCell => escapeCell(getCell(row, summary))));
  return strToU8(`${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...records])}\r\n`);
}
