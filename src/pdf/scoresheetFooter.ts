import {BANDS, formatBandRange, getBand} from '../domain/bands';
import {type OverallRatings, RATING_KEYS, RATING_LABELS, RATING_VALUES} from '../domain/ratings';
import type {Scoresheet} from '../domain/scoresheet';
import {MAX_TOTAL} from '../domain/sections';
import {joinDetails} from '../domain/text';
import {
  createTextStyle,
  drawCheckbox,
  drawFittedLine,
  drawFrame,
  drawHighlight,
  drawRightAlignedText,
  drawText,
  formatScore,
  getRightEdge,
  LABEL_STYLE,
} from './drawing';
import type {Box, DrawCommand} from './page';

const BAND_ROW_HEIGHT = 11.5;
const RATING_ROW_HEIGHT = 24.5;
const RATING_BOX_PITCH = 11;
const TOTAL_PADDING = 11;

export function drawScoringGuide(total: number | null, {x, y, width}: Box): DrawCommand[] {
  return BANDS.flatMap((band, index) => {
    const isCurrent = total !== null && getBand(total) === band;
    const style = createTextStyle(8, isCurrent ? 'bold' : 'regular');
    const rowY = y + index * BAND_ROW_HEIGHT;
    return [
      ...(isCurrent ? [drawHighlight({x, y: rowY, width, height: BAND_ROW_HEIGHT})] : []),
      drawText(band.label, x + 4, rowY + 8.5, style),
      drawRightAlignedText(formatBandRange(band), x + width - 4, rowY + 8.5, style),
    ];
  });
}

/** The highest rating is the leftmost box, as on the standard paper sheet. */
export function drawRatings(ratings: OverallRatings, {x, y, width}: Box): DrawCommand[] {
  const boxesX = x + (width - RATING_VALUES.length * RATING_BOX_PITCH) / 2;
  return RATING_KEYS.flatMap((key, index) => {
    const {name, lowest, highest} = RATING_LABELS[key];
    const nameY = y + 8.5 + index * RATING_ROW_HEIGHT;
    const scaleY = nameY + 9.5;
    return [
      drawText(name, x, nameY, createTextStyle(8, 'bold')),
      drawText(highest, x, scaleY, LABEL_STYLE),
      ...RATING_VALUES.map(value =>
        drawCheckbox(boxesX + (RATING_VALUES.length - value) * RATING_BOX_PITCH, scaleY + 1, ratings[key] === value),
      ),
      drawRightAlignedText(lowest, x + width, scaleY, LABEL_STYLE),
    ];
  });
}

export function drawTotal(sheet: Scoresheet, box: Box): DrawCommand[] {
  const x = box.x + TOTAL_PADDING;
  const total = drawText(formatScore(sheet.total), x, box.y + 39, createTextStyle(28, 'bold'));
  const maxTotal = drawText(`/ ${MAX_TOTAL}`, getRightEdge(total) + 2.5, total.y, createTextStyle(9));
  const commands = [drawFrame(box), drawText('Total', x, box.y + 12, LABEL_STYLE), total, maxTotal];
  if (sheet.total !== null) {
    commands.push(
      drawText(getBand(sheet.total).label, getRightEdge(maxTotal) + 5, total.y, createTextStyle(9, 'bold')),
    );
  }
  const results = [
    {
      text: sheet.consensusScore === null ? '' : `Consensus score: ${sheet.consensusScore}`,
      style: createTextStyle(7.5),
    },
    {
      text: joinDetails([sheet.advancesToMiniBos ? 'Mini-BOS' : null, sheet.awardLabel]),
      style: createTextStyle(7.5, 'bold'),
    },
  ].filter(({text}) => text !== '');
  return [
    ...commands,
    ...results.map(({text, style}, index) =>
      drawFittedLine(text, x, total.y + 13.5 + index * 9.5, box.width - 2 * TOTAL_PADDING, style),
    ),
  ];
}
