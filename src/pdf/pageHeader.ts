import {
  type Block,
  createTextStyle,
  drawFittedLine,
  drawFrame,
  drawRule,
  drawText,
  drawWrappedText,
  LABEL_STYLE,
} from './drawing';
import {HORIZONTAL_MARGIN, VERTICAL_MARGIN} from './page';

const BOX_WIDTH = 110;
const BOX_HEIGHT = 39;
const BOX_PADDING = 11;
const LABEL_OFFSET = 13.5;
const VALUE_OFFSET = 10.7;

export const FIELD_VALUE_STYLE = createTextStyle(8.8);
export const HEAVY_RULE_THICKNESS = 2;

interface TitleContent {
  title: string;
  subtitle: string;
  boxLabel: string;
  boxValue: string;
}

/** Draws the title, the subtitle, the framed value at the right and the rule under them. */
export function drawTitle({title, subtitle, boxLabel, boxValue}: TitleContent, pageWidth: number): Block {
  const x = HORIZONTAL_MARGIN;
  const y = VERTICAL_MARGIN;
  const width = pageWidth - 2 * HORIZONTAL_MARGIN;
  const boxX = x + width - BOX_WIDTH;
  const subtitleBlock = drawWrappedText(subtitle, {x, y: y + 35, width: boxX - x - 12}, createTextStyle(9), 2);
  const ruleY = Math.max(y + BOX_HEIGHT + 8, subtitleBlock.bottom + 7);
  return {
    commands: [
      drawText(title, x, y + 21.5, createTextStyle(22, 'bold')),
      ...subtitleBlock.commands,
      drawFrame({x: boxX, y, width: BOX_WIDTH, height: BOX_HEIGHT}),
      drawText(boxLabel, boxX + BOX_PADDING, y + 10.5, LABEL_STYLE),
      drawFittedLine(boxValue, boxX + BOX_PADDING, y + 30, BOX_WIDTH - 2 * BOX_PADDING, createTextStyle(18, 'bold')),
      drawRule(x, ruleY, width, HEAVY_RULE_THICKNESS),
    ],
    bottom: ruleY + HEAVY_RULE_THICKNESS,
  };
}

export interface Field {
  label: string;
  value: string | null;
  isBold?: boolean;
  preferredLineCount?: number;
  /** Space to leave before the value, in points. */
  indent?: number;
}

export function getFieldBaseline(top: number): number {
  return top + LABEL_OFFSET + VALUE_OFFSET;
}

/** Draws a label with its value under it. `top` is the `bottom` of the block above. */
export function drawField(field: Field, x: number, top: number, width: number): Block {
  const {label, value, isBold = false, preferredLineCount = 2, indent = 0} = field;
  const {commands, bottom} = drawWrappedText(
    value ?? '',
    {x: x + indent, y: getFieldBaseline(top), width: width - indent},
    {...FIELD_VALUE_STYLE, fontWeight: isBold ? 'bold' : 'regular'},
    preferredLineCount,
  );
  return {commands: [drawText(label, x, top + LABEL_OFFSET, LABEL_STYLE), ...commands], bottom};
}
