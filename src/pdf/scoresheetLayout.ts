import type {PaperSize, Scoresheet} from '../domain/scoresheet';
import type {Section} from '../domain/sections';
import {CHECKBOX_SIZE, createTextStyle, drawCheckbox, drawRule, drawText, getRightEdge, LABEL_STYLE} from './drawing';
import {type Box, type DrawCommand, HORIZONTAL_MARGIN, type Page, PAGE_SIZES, VERTICAL_MARGIN} from './page';
import {drawTitle, HEAVY_RULE_THICKNESS} from './pageHeader';
import {drawEntryFields, drawJudgeFields} from './scoresheetFields';
import {drawRatings, drawScoringGuide, drawTotal} from './scoresheetFooter';
import {drawSections} from './scoresheetSections';

const SIDEBAR_WIDTH = 150;
const COLUMN_GAP = 18;
const MAIN_COLUMN_X = HORIZONTAL_MARGIN + SIDEBAR_WIDTH + COLUMN_GAP;
const FIELDS_BOTTOM_PADDING = 12;
const FOOTER_HEIGHT = 69;
const FOOTER_TOP_PADDING = 10;
const TOTAL_WIDTH = 130;
/** In a shorter checkbox row, the reference is beside the label instead of under it. */
const MIN_TWO_LINE_ROW_HEIGHT = 18;
/** The most height that the comments give up so that the rules of both columns align. */
const MAX_ALIGNMENT_HEIGHT = 36;

function drawDescriptorCheckboxes(checkboxes: Scoresheet['checkboxes'], {x, y, width, height}: Box): DrawCommand[] {
  const firstBaseline = y + 34;
  const lastBaseline = y + height - 21;
  const rowHeight = (lastBaseline - firstBaseline) / Math.max(1, checkboxes.length - 1);
  const textX = x + CHECKBOX_SIZE + 4;
  return [
    drawRule(x, y, width),
    drawText('Descriptors perceived', x, y + 14, createTextStyle(9, 'bold')),
    ...checkboxes.flatMap(({label, reference, isChecked}, index) => {
      const baseline = firstBaseline + index * rowHeight;
      const labelText = drawText(label, textX, baseline, createTextStyle(8, 'bold'));
      const referenceText =
        rowHeight < MIN_TWO_LINE_ROW_HEIGHT
          ? drawText(reference, getRightEdge(labelText) + 4, baseline, LABEL_STYLE)
          : drawText(reference, textX, baseline + 8.5, LABEL_STYLE);
      return [drawCheckbox(x, baseline, isChecked), labelText, referenceText];
    }),
  ];
}

function drawFooter(sheet: Scoresheet, ruleY: number, right: number): DrawCommand[] {
  const row = {y: ruleY + FOOTER_TOP_PADDING, height: FOOTER_HEIGHT};
  const totalX = right - TOTAL_WIDTH;
  return [
    drawRule(HORIZONTAL_MARGIN, ruleY, right - HORIZONTAL_MARGIN, HEAVY_RULE_THICKNESS),
    ...drawScoringGuide(sheet.total, {...row, x: HORIZONTAL_MARGIN, width: SIDEBAR_WIDTH}),
    ...drawRatings(sheet.overallRatings, {...row, x: MAIN_COLUMN_X, width: totalX - COLUMN_GAP - MAIN_COLUMN_X}),
    ...drawTotal(sheet, {...row, x: totalX, width: TOTAL_WIDTH}),
  ];
}

/** Lays out one page. Header fields within `MAX_LENGTHS` print whole; only comments are ever truncated. */
export function layOutScoresheet(sheet: Scoresheet, paperSize: PaperSize): {page: Page; truncatedSections: Section[]} {
  const {width, height} = PAGE_SIZES[paperSize];
  const right = width - HORIZONTAL_MARGIN;
  const mainColumnWidth = right - MAIN_COLUMN_X;
  const footerY = height - VERTICAL_MARGIN - FOOTER_HEIGHT - FOOTER_TOP_PADDING;

  const title = drawTitle(
    {title: 'Beer Scoresheet', subtitle: sheet.subtitle, boxLabel: 'Entry', boxValue: sheet.entryNumber},
    width,
  );
  const judgeFields = drawJudgeFields(sheet, HORIZONTAL_MARGIN, title.bottom, SIDEBAR_WIDTH);
  const entryFields = drawEntryFields(sheet, MAIN_COLUMN_X, title.bottom, mainColumnWidth);

  const sidebarY = Math.max(judgeFields.bottom, entryFields.bottom) + FIELDS_BOTTOM_PADDING;
  const minSectionsY = entryFields.bottom + FIELDS_BOTTOM_PADDING;
  const sectionsY = sidebarY - minSectionsY <= MAX_ALIGNMENT_HEIGHT ? sidebarY : minSectionsY;
  const sidebarBox = {x: HORIZONTAL_MARGIN, y: sidebarY, width: SIDEBAR_WIDTH, height: footerY - sidebarY};
  const sectionsBox = {x: MAIN_COLUMN_X, y: sectionsY, width: mainColumnWidth, height: footerY - sectionsY};
  const sections = drawSections(sheet.sections, sectionsBox);

  const commands = [
    ...title.commands,
    ...judgeFields.commands,
    ...entryFields.commands,
    ...drawDescriptorCheckboxes(sheet.checkboxes, sidebarBox),
    ...sections.commands,
    ...drawFooter(sheet, footerY, right),
  ];
  return {page: {width, height, commands}, truncatedSections: sections.truncatedSections};
}
