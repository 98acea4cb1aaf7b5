import type {FlightSummary, FlightSummaryRow, PaperSize} from '../domain/scoresheet';
import {joinDetails} from '../domain/text';
import {
  type Block,
  createTextStyle,
  drawCheckbox,
  drawFittedLine,
  drawHighlight,
  drawRightAlignedText,
  drawRule,
  drawText,
  drawWrappedText,
  formatScore,
  LABEL_STYLE,
} from './drawing';
import {type DrawCommand, HORIZONTAL_MARGIN, type Page, PAGE_SIZES, VERTICAL_MARGIN} from './page';
import {drawField, drawTitle} from './pageHeader';
import {listUnprintableSequences} from './printableText';

const COLUMN_GAP = 8;
const FOOTER_HEIGHT = 14;
const CELL_STYLE = createTextStyle(9);
const BOLD_CELL_STYLE = createTextStyle(9, 'bold');
const HEADING_STYLE = createTextStyle(8, 'bold');

/** The x coordinate of each column: the right edge for the three scores and the left edge for the others. */
type Columns = Record<
  'rank' | 'entry' | 'style' | 'total' | 'coJudge' | 'consensus' | 'miniBos' | 'award' | 'end',
  number
>;

function getColumns(pageWidth: number): Columns {
  const left = HORIZONTAL_MARGIN;
  const end = pageWidth - HORIZONTAL_MARGIN;
  return {
    rank: left,
    entry: left + 32,
    style: left + 108,
    total: end - 246,
    coJudge: end - 198,
    consensus: end - 144,
    miniBos: end - 128,
    award: end - 80,
    end,
  };
}

function drawPageHeader(summary: FlightSummary, columns: Columns, pageWidth: number): Block {
  const title = drawTitle(
    {title: 'Flight Summary', subtitle: summary.subtitle, boxLabel: 'Entries', boxValue: String(summary.rows.length)},
    pageWidth,
  );
  const tableWidth = columns.end - columns.rank;
  const fieldWidth = tableWidth / 2 - COLUMN_GAP;
  const judge = drawField(
    {label: 'Judge', value: summary.judgeName, isBold: true},
    columns.rank,
    title.bottom,
    fieldWidth,
  );
  const coJudge = drawField({label: 'Co-judge', value: summary.coJudgeName}, pageWidth / 2, title.bottom, fieldWidth);
  const y = Math.max(judge.bottom, coJudge.bottom) + 26;
  return {
    commands: [
      ...title.commands,
      ...judge.commands,
      ...coJudge.commands,
      drawText('Rank', columns.rank, y, HEADING_STYLE),
      drawText('Entry', columns.entry, y, HEADING_STYLE),
      drawText('Style', columns.style, y, HEADING_STYLE),
      drawRightAlignedText('Total', columns.total, y, HEADING_STYLE),
      drawRightAlignedText('Co-judge', columns.coJudge, y, HEADING_STYLE),
      drawRightAlignedText('Consensus', columns.consensus, y, HEADING_STYLE),
      drawText('Mini-BOS', columns.miniBos, y, HEADING_STYLE),
      drawText('Place', columns.award, y, HEADING_STYLE),
      drawRule(columns.rank, y + 6, tableWidth),
    ],
    bottom: y + 7,
  };
}

function drawRow(row: FlightSummaryRow, columns: Columns, top: number): Block {
  const y = top + 14;
  const styleWidth = columns.total - 24 - COLUMN_GAP - columns.style;
  const style = drawWrappedText(row.styleLabel, {x: columns.style, y, width: styleWidth}, CELL_STYLE, 3);
  const result = joinDetails([row.awardLabel, row.isDraft ? 'Draft' : null]);
  const resultStyle = row.awardLabel === null ? {...LABEL_STYLE, fontSize: CELL_STYLE.fontSize} : BOLD_CELL_STYLE;
  // The score that determines the rank is bold.
  const hasConsensus = row.consensusScore !== null;
  const separatorY = style.bottom + 7.5;
  return {
    commands: [
      drawFittedLine(row.rankLabel, columns.rank, y, columns.entry - columns.rank - COLUMN_GAP, CELL_STYLE),
      drawFittedLine(row.entryNumber, columns.entry, y, columns.style - columns.entry - COLUMN_GAP, BOLD_CELL_STYLE),
      ...style.commands,
      drawRightAlignedText(formatScore(row.total), columns.total, y, hasConsensus ? CELL_STYLE : BOLD_CELL_STYLE),
      drawRightAlignedText(formatScore(row.coJudgeTotal), columns.coJudge, y, CELL_STYLE),
      drawRightAlignedText(
        formatScore(row.consensusScore),
        columns.consensus,
        y,
        hasConsensus ? BOLD_CELL_STYLE : CELL_STYLE,
      ),
      drawCheckbox(columns.miniBos + 14, y, row.advancesToMiniBos),
      ...(result === '' ? [] : [drawFittedLine(result, columns.award, y, columns.end - columns.award, resultStyle)]),
      drawHighlight({x: columns.rank, y: separatorY, width: columns.end - columns.rank, height: 0.75}),
    ],
    bottom: separatorY + 0.75,
  };
}

/** The summary has no Review step to warn on, so the page itself reports characters that have no glyph. */
function buildFootnote({subtitle, judgeName, coJudgeName, rows}: FlightSummary): string {
  const text = [subtitle, judgeName, coJudgeName, ...rows.map(row => row.entryNumber)].join(' ');
  const omissionNote = listUnprintableSequences(text).length > 0 ? ' Some characters could not be printed.' : '';
  return `Ranked by consensus score where there is one, otherwise by total.${omissionNote}`;
}

/** Lays out the ranking on as many pages as it needs, each with the header and the column headings. */
export function layOutFlightSummary(summary: FlightSummary, paperSize: PaperSize): Page[] {
  const {width, height} = PAGE_SIZES[paperSize];
  const columns = getColumns(width);
  const header = drawPageHeader(summary, columns, width);
  const footerY = height - VERTICAL_MARGIN - 2;
  const footnote = drawText(buildFootnote(summary), columns.rank, footerY, LABEL_STYLE);

  let rowCommands: DrawCommand[] = [];
  const rowCommandsByPage = [rowCommands];
  let top = header.bottom;
  for (const row of summary.rows) {
    let block = drawRow(row, columns, top);
    if (block.bottom > footerY - FOOTER_HEIGHT) {
      rowCommands = [];
      rowCommandsByPage.push(rowCommands);
      block = drawRow(row, columns, header.bottom);
    }
    rowCommands.push(...block.commands);
    top = block.bottom;
  }

  return rowCommandsByPage.map((commands, index) => ({
    width,
    height,
    commands: [
      ...header.commands,
      ...commands,
      footnote,
      drawRightAlignedText(`Page ${index + 1} of ${rowCommandsByPage.length}`, columns.end, footerY, LABEL_STYLE),
    ],
  }));
}
