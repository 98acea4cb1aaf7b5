import {mapSections, type Section, SECTIONS, sumSections} from '../domain/sections';
import {createTextStyle} from './drawing';
import {type MeasuredParagraph, measureParagraph, truncateLines, wrapParagraph} from './lineWrapping';
import {toPrintableParagraphs} from './printableText';

export interface CommentFormat {
  fontSize: number;
  lineHeight: number;
  /** A compact heading has its prompt beside the title instead of under it. */
  hasCompactHeading: boolean;
}

interface FittedComments {
  format: CommentFormat;
  lines: Record<Section, string[]>;
  truncatedSections: Section[];
  /** The height that the sections leave unused. */
  freeHeight: number;
}

const SMALLEST_FORMAT: CommentFormat = {fontSize: 7, lineHeight: 7.9, hasCompactHeading: true};

/** In order of preference. */
const FORMATS: readonly CommentFormat[] = [
  {fontSize: 10.5, lineHeight: 14, hasCompactHeading: false},
  {fontSize: 10, lineHeight: 12.8, hasCompactHeading: false},
  {fontSize: 9.5, lineHeight: 11.8, hasCompactHeading: false},
  {fontSize: 9, lineHeight: 11, hasCompactHeading: false},
  {fontSize: 8.5, lineHeight: 10.3, hasCompactHeading: true},
  {fontSize: 8, lineHeight: 9.6, hasCompactHeading: true},
  {fontSize: 7.5, lineHeight: 8.8, hasCompactHeading: true},
  SMALLEST_FORMAT,
];

/** Returns the height of a section's rule and heading. */
export function getHeadingHeight(format: CommentFormat): number {
  return format.hasCompactHeading ? 16 : 26;
}

/** Returns the minimum height of a section, including the padding under its last line. */
export function getSectionHeight(format: CommentFormat, lineCount: number): number {
  return getHeadingHeight(format) + lineCount * format.lineHeight + format.fontSize * 0.6;
}

function getFreeHeight(format: CommentFormat, lines: Record<Section, string[]>, height: number): number {
  return height - sumSections(section => getSectionHeight(format, lines[section].length));
}

/** Gives each section one line in turn, so only the longest comments lose text. */
function allocateLines(lines: Record<Section, string[]>, availableLineCount: number): Record<Section, number> {
  const lineCounts = mapSections(() => 0);
  let remainingCount = Math.min(
    availableLineCount,
    sumSections(section => lines[section].length),
  );
  while (remainingCount > 0) {
    for (const section of SECTIONS) {
      if (remainingCount > 0 && lineCounts[section] < lines[section].length) {
        lineCounts[section]++;
        remainingCount--;
      }
    }
  }
  return lineCounts;
}

/** Replaces line breaks with spaces, then truncates the comments that still exceed `height`. */
function fitJoinedComments(
  paragraphs: Record<Section, MeasuredParagraph[]>,
  width: number,
  height: number,
): FittedComments {
  const format = SMALLEST_FORMAT;
  const allLines = mapSections(section =>
    wrapParagraph(
      {fontWeight: 'regular', words: paragraphs[section].flatMap(({words}) => words)},
      format.fontSize,
      width,
    ),
  );
  const commentHeight = height - SECTIONS.length * getSectionHeight(format, 0);
  const lineCounts = allocateLines(allLines, Math.floor(commentHeight / format.lineHeight));
  const style = createTextStyle(format.fontSize);
  const lines = mapSections(section => truncateLines(allLines[section], lineCounts[section], style, width));
  return {
    format,
    lines,
    truncatedSections: SECTIONS.filter(section => lineCounts[section] < allLines[section].length),
    freeHeight: getFreeHeight(format, lines, height),
  };
}

/** Chooses the largest format in which all five comments together fit in `width` by `height`. */
export function fitComments(comments: Record<Section, string>, width: number, height: number): FittedComments {
  const paragraphs = mapSections(section =>
    toPrintableParagraphs(comments[section]).map(paragraph => measureParagraph(paragraph, 'regular')),
  );
  for (const format of FORMATS) {
    const lines = mapSections(section =>
      paragraphs[section].flatMap(paragraph => wrapParagraph(paragraph, format.fontSize, width)),
    );
    const freeHeight = getFreeHeight(format, lines, height);
    if (freeHeight >= 0) {
      return {format, lines, truncatedSections: [], freeHeight};
    }
  }
  return fitJoinedComments(paragraphs, width, height);
}
