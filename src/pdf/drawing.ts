import {measureText} from './fontMetrics';
import {measureParagraph, wrapParagraph} from './lineWrapping';
import type {Box, DrawCommand, FontWeight, RectangleCommand, TextCommand, TextStyle} from './page';
import {toPrintableText} from './printableText';

const TEXT_GRAY = 0.07;
const MUTED_GRAY = 0.33;
const HIGHLIGHT_GRAY = 0.9;
const MIN_FIELD_FONT_SIZE = 6;
const FIELD_FONT_SIZE_STEP = 0.5;
const FIELD_LINE_SPACING = 1.18;

export const CHECKBOX_SIZE = 7;
const EMPTY_VALUE = '–';
export const LABEL_STYLE: TextStyle = {fontSize: 6.5, fontWeight: 'regular', grayLevel: MUTED_GRAY};

/** Commands of variable height. `bottom` is the y coordinate that the next block is placed from. */
export interface Block {
  commands: DrawCommand[];
  bottom: number;
}

export function createTextStyle(fontSize: number, fontWeight: FontWeight = 'regular'): TextStyle {
  return {fontSize, fontWeight, grayLevel: TEXT_GRAY};
}

export function formatScore(score: number | null): string {
  return score === null ? EMPTY_VALUE : String(score);
}

export function drawText(text: string, x: number, y: number, style: TextStyle): TextCommand {
  return {type: 'text', x, y, text, fontSize: style.fontSize, fontWeight: style.fontWeight, grayLevel: style.grayLevel};
}

export function drawRightAlignedText(text: string, right: number, y: number, style: TextStyle): TextCommand {
  return drawText(text, right - measureText(text, style), y, style);
}

export function getRightEdge(command: TextCommand): number {
  return command.x + measureText(command.text, command);
}

/** Draws user text on one line, at the largest size up to `style.fontSize` that fits in `width`. */
export function drawFittedLine(text: string, x: number, y: number, width: number, style: TextStyle): TextCommand {
  const line = toPrintableText(text) || EMPTY_VALUE;
  const fittingFontSize = Math.floor((10 * style.fontSize * width) / measureText(line, style)) / 10;
  return drawText(line, x, y, {...style, fontSize: Math.min(style.fontSize, fittingFontSize)});
}

/**
 * Draws user text whole, with its first baseline at `y` and its last at `bottom`. The font shrinks until the text has
 * `preferredLineCount` lines; at the minimum size the text takes as many lines as it needs.
 */
export function drawWrappedText(
  text: string,
  {x, y, width}: Omit<Box, 'height'>,
  style: TextStyle,
  preferredLineCount: number,
): Block {
  const paragraph = measureParagraph(toPrintableText(text) || EMPTY_VALUE, style.fontWeight);
  let {fontSize} = style;
  let lines = wrapParagraph(paragraph, fontSize, width);
  while (lines.length > preferredLineCount && fontSize > MIN_FIELD_FONT_SIZE) {
    fontSize = Math.max(MIN_FIELD_FONT_SIZE, fontSize - FIELD_FONT_SIZE_STEP);
    lines = wrapParagraph(paragraph, fontSize, width);
  }
  const lineHeight = fontSize * FIELD_LINE_SPACING;
  return {
    commands: lines.map((line, index) => drawText(line, x, y + index * lineHeight, {...style, fontSize})),
    bottom: y + (lines.length - 1) * lineHeight,
  };
}

export function drawRule(x: number, y: number, width: number, thickness = 1): RectangleCommand {
  return {type: 'rectangle', x, y, width, height: thickness, grayLevel: TEXT_GRAY, strokeWidth: null};
}

export function drawHighlight(box: Box): RectangleCommand {
  return {type: 'rectangle', ...box, grayLevel: HIGHLIGHT_GRAY, strokeWidth: null};
}

/** The stroke lies inside `box`. */
export function drawFrame({x, y, width, height}: Box): RectangleCommand {
  const inset = {x: x + 0.5, y: y + 0.5, width: width - 1, height: height - 1};
  return {type: 'rectangle', ...inset, grayLevel: TEXT_GRAY, strokeWidth: 1};
}

/** Aligns the box with text whose baseline is `y`. */
export function drawCheckbox(x: number, y: number, isChecked: boolean): RectangleCommand {
  const box = {x, y: y - CHECKBOX_SIZE + 0.5, width: CHECKBOX_SIZE, height: CHECKBOX_SIZE};
  return isChecked ? {type: 'rectangle', ...box, grayLevel: TEXT_GRAY, strokeWidth: null} : drawFrame(box);
}
