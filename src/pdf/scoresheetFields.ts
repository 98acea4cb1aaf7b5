import type {Scoresheet} from '../domain/scoresheet';
import {type Block, CHECKBOX_SIZE, drawCheckbox} from './drawing';
import {measureText} from './fontMetrics';
import {drawField, FIELD_VALUE_STYLE, getFieldBaseline} from './pageHeader';
import {toPrintableText} from './printableText';

const JUDGE_ID_WIDTH = 56;
const RANK_OFFSET = 62;

/** The rank is beside the ID if it fits there on one line, and under it otherwise. */
function drawIdAndRank(sheet: Scoresheet, x: number, top: number, width: number): Block {
  const id = drawField({label: 'Judge ID', value: sheet.judgeId}, x, top, JUDGE_ID_WIDTH);
  const rankField = {label: 'Rank', value: sheet.judgeRank, preferredLineCount: 4};
  const rank =
    measureText(toPrintableText(sheet.judgeRank), FIELD_VALUE_STYLE) <= width - RANK_OFFSET
      ? drawField(rankField, x + RANK_OFFSET, top, width - RANK_OFFSET)
      : drawField(rankField, x, id.bottom, width);
  return {commands: [...id.commands, ...rank.commands], bottom: Math.max(id.bottom, rank.bottom)};
}

export function drawJudgeFields(sheet: Scoresheet, x: number, top: number, width: number): Block {
  const name = drawField({label: 'Judge', value: sheet.judgeName, isBold: true}, x, top, width);
  const idAndRank = drawIdAndRank(sheet, x, name.bottom, width);
  const email = drawField({label: 'E-mail', value: sheet.judgeEmail}, x, idAndRank.bottom, width);
  return {commands: [...name.commands, ...idAndRank.commands, ...email.commands], bottom: email.bottom};
}

export function drawEntryFields(sheet: Scoresheet, x: number, top: number, width: number): Block {
  const style = drawField({label: 'Style (2021 guidelines)', value: sheet.styleLabel, isBold: true}, x, top, width);
  const specialInfoField = {label: 'Special ingredients', value: sheet.specialInfo, preferredLineCount: 5};
  const specialInfo = drawField(specialInfoField, x, style.bottom, width);
  const bottleField = {
    label: 'Bottle inspection',
    value: `${sheet.isBottleAcceptable ? 'Acceptable.' : ''} ${sheet.bottleNotes ?? ''}`,
    preferredLineCount: 3,
    indent: CHECKBOX_SIZE + 4,
  };
  const bottle = drawField(bottleField, x, specialInfo.bottom, width);
  const bottleCheckbox = drawCheckbox(x, getFieldBaseline(specialInfo.bottom), sheet.isBottleAcceptable);
  return {
    commands: [...style.commands, ...specialInfo.commands, bottleCheckbox, ...bottle.commands],
    bottom: bottle.bottom,
  };
}
