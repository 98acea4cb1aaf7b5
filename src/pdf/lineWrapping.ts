import {measureText} from './fontMetrics';
import type {FontWeight, TextStyle} from './page';

const ELLIPSIS = '…';

/** Widths are in ems, so one measurement serves every font size. */
export interface MeasuredParagraph {
  fontWeight: FontWeight;
  words: {text: string; width: number}[];
}

export function measureParagraph(text: string, fontWeight: FontWeight): MeasuredParagraph {
  const unitStyle = {fontSize: 1, fontWeight};
  return {fontWeight, words: text.split(' ').map(word => ({text: word, width: measureText(word, unitStyle)}))};
}

/** Breaks lines at spaces, and inside a word only if the word is wider than `width`. */
export function wrapParagraph({fontWeight, words}: MeasuredParagraph, fontSize: number, width: number): string[] {
  const unitStyle = {fontSize: 1, fontWeight};
  const maxWidth = width / fontSize;
  const spaceWidth = measureText(' ', unitStyle);
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendText(text: string, textWidth: number, hasLeadingSpace: boolean): void {
    const extendedWidth = lineWidth + (hasLeadingSpace ? spaceWidth : 0) + textWidth;
    if (line !== '' && extendedWidth <= maxWidth) {
      line += hasLeadingSpace ? ` ${text}` : text;
      lineWidth = extendedWidth;
      return;
    }
    if (line !== '') {
      lines.push(line);
    }
    line = text;
    lineWidth = textWidth;
  }

  for (const word of words) {
    if (word.width <= maxWidth) {
      appendText(word.text, word.width, true);
    } else {
      Array.from(word.text).forEach((character, index) =>
        appendText(character, measureText(character, unitStyle), index === 0),
      );
    }
  }
  return line === '' ? lines : [...lines, line];
}

/** Keeps `lineCount` lines. If any are removed, the last one ends with an ellipsis that fits in `width`. */
export function truncateLines(lines: string[], lineCount: number, style: TextStyle, width: number): string[] {
  if (lines.length <= lineCount) {
    return lines;
  }
  let lastLine = lines[lineCount - 1] ?? '';
  while (measureText(lastLine + ELLIPSIS, style) > width) {
    lastLine = lastLine.slice(0, -1).trimEnd();
  }
  return [...lines.slice(0, lineCount - 1), lastLine + ELLIPSIS];
}
