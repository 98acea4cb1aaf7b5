import type {Scoresheet} from '../domain/scoresheet';
import {mapSections, MAX_SECTION_SCORES, type Section, SECTION_LABELS, SECTIONS} from '../domain/sections';
import {type CommentFormat, fitComments, getHeadingHeight, getSectionHeight} from './commentFitting';
import {
  createTextStyle,
  drawRightAlignedText,
  drawRule,
  drawText,
  formatScore,
  getRightEdge,
  LABEL_STYLE,
} from './drawing';
import type {Box, DrawCommand} from './page';

const SECTION_TITLES: Record<Section, string> = {...SECTION_LABELS, overall: 'Overall impression'};

const SECTION_PROMPTS: Record<Section, string> = {
  aroma: 'Malt, hops, esters, other aromatics',
  appearance: 'Color, clarity, head',
  flavor: 'Malt, hops, fermentation, balance, finish',
  mouthfeel: 'Body, carbonation, warmth, creaminess, astringency',
  overall: 'Drinking pleasure, ways to improve',
};

/** Each section's fraction of the free height. */
const FREE_HEIGHT_FRACTIONS: Record<Section, number> = {
  aroma: 0.24,
  appearance: 0.08,
  flavor: 0.28,
  mouthfeel: 0.08,
  overall: 0.32,
};

function drawHeading(
  section: Section,
  score: number | null,
  {x, y, width}: Omit<Box, 'height'>,
  {hasCompactHeading}: CommentFormat,
): DrawCommand[] {
  const metrics = hasCompactHeading
    ? {titleSize: 10, titleY: y + 12.5, scoreSize: 12.5, scoreY: y + 13}
    : {titleSize: 11, titleY: y + 14, scoreSize: 15, scoreY: y + 18};
  const title = drawText(SECTION_TITLES[section], x, metrics.titleY, createTextStyle(metrics.titleSize, 'bold'));
  const prompt = hasCompactHeading
    ? drawText(SECTION_PROMPTS[section], getRightEdge(title) + 6, title.y, LABEL_STYLE)
    : drawText(SECTION_PROMPTS[section], x, title.y + 8.7, LABEL_STYLE);
  const maxScore = drawRightAlignedText(
    `/ ${MAX_SECTION_SCORES[section]}`,
    x + width,
    metrics.scoreY,
    createTextStyle(9),
  );
  return [
    drawRule(x, y, width),
    title,
    prompt,
    drawRightAlignedText(formatScore(score), maxScore.x - 2.5, maxScore.y, createTextStyle(metrics.scoreSize, 'bold')),
    maxScore,
  ];
}

export function drawSections(
  sections: Scoresheet['sections'],
  box: Box,
): {commands: DrawCommand[]; truncatedSections: Section[]} {
  const comments = mapSections(section => sections[section].comment);
  const {format, lines, truncatedSections, freeHeight} = fitComments(comments, box.width, box.height);
  const commentStyle = createTextStyle(format.fontSize);
  const commands: DrawCommand[] = [];
  let {y} = box;
  for (const section of SECTIONS) {
    const commentTop = y + getHeadingHeight(format);
    commands.push(
      ...drawHeading(section, sections[section].score, {...box, y}, format),
      ...lines[section].map((line, index) =>
        drawText(line, box.x, commentTop + (index + 1) * format.lineHeight, commentStyle),
      ),
    );
    y += getSectionHeight(format, lines[section].length) + freeHeight * FREE_HEIGHT_FRACTIONS[section];
  }
  return {commands, truncatedSections};
}
