import {createTextStyle} from './drawing';
import {measureParagraph, truncateLines, wrapParagraph} from './lineWrapping';

// At 10 pt a digit is 5.56 pt wide, a space 2.78 pt and an ellipsis 10 pt.
function wrapText(text, width) {
  return wrapParagraph(measureParagraph(text, 'regular'), 10, width);
}

test('wrapParagraph breaks at the last space that fits', () => {
  expect(wrapText('11 22 33', 26)).toEqual(['11 22', '33']);
});

test('wrapParagraph breaks inside a word that is wider than the line', () => {
  expect(wrapText('1234567890', 26)).toEqual(['1234', '5678', '90']);
});

test('wrapParagraph keeps a combining mark with its base character', () => {
  expect(wrapText('1234\u03015', 23)).toEqual(['1234\u0301', '5']);
});

test('truncateLines shortens the last line to fit an ellipsis', () => {
  expect(truncateLines(['1234', '5678', '90'], 2, createTextStyle(10), 26)).toEqual(['1234', '56…']);
});

test('truncateLines returns lines that fit unchanged', () => {
  expect(truncateLines(['1234', '5678'], 2, createTextStyle(10), 26)).toEqual(['1234', '5678']);
});
