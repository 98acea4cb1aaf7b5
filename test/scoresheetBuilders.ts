import type {FlightSummary, FlightSummaryRow, Scoresheet} from '../src/domain/scoresheet';
import {buildCheckboxes} from '../src/domain/scoresheetCheckboxes';
import {mapSections, type Section} from '../src/domain/sections';

const SAMPLE_SECTIONS: Scoresheet['sections'] = {
  aroma: {
    score: 7,
    comment:
      'Moderate citrus and pine hop aroma leads, softer than the style calls for. Low grainy malt and low fruity ' +
      'esters sit behind it. Moderate diacetyl (butter, butterscotch) is out of place here.',
  },
  appearance: {score: 3, comment: 'Gold and clear, under a medium off-white head. The foam is creamy and lasts well.'},
  flavor: {
    score: 10,
    comment:
      'Moderately high citrus and pine hop flavor leads, over low grainy malt and low fruity esters. Bitterness is ' +
      'moderate, below what the style asks for. The balance leans to the hops and the finish is medium-dry. ' +
      'Moderate diacetyl (butter, butterscotch) does not belong in this style.',
  },
  mouthfeel: {
    score: 4,
    comment: 'Medium body with moderate carbonation. No alcohol warmth, creaminess or astringency.',
  },
  overall: {
    score: 5,
    comment:
      'A recognizable American IPA with some technical flaws. Its hop flavor and clarity are on target; diacetyl ' +
      'holds it back most. To clear the butter, give the beer a few warm days on the yeast before you chill it.',
  },
};

export const CYRILLIC_SAMPLE = 'Умеренный аромат хмеля с нотами цитрусов и хвои, лёгкая солодовая сладость.';

/** Returns `length` characters of `sample`, repeated, ending in a period. */
export function buildProse(length: number, sample = SAMPLE_SECTIONS.flavor.comment): string {
  return length === 0 ? '' : `${''.padEnd(length - 1, `${sample} `)}.`;
}

export function buildSampleScoresheet(
  overrides: Partial<Scoresheet> = {},
  comments: Partial<Record<Section, string>> = {},
): Scoresheet {
  return {
    judgeName: 'Alex Morgan',
    judgeId: 'A1234',
    judgeRank: 'Certified',
    judgeEmail: 'alex@example.org',
    subtitle: 'Spring Open · Table 3 · March 14, 2027 · 5 of 8 in flight',
    entryNumber: '1042',
    styleLabel: '21A American IPA',
    specialInfo: null,
    isBottleAcceptable: true,
    bottleNotes: 'Slightly low fill.',
    checkboxes: buildCheckboxes([]).map(box => ({...box, isChecked: ['Diacetyl', 'Estery'].includes(box.label)})),
    sections: mapSections(section => ({
      ...SAMPLE_SECTIONS[section],
      comment: comments[section] ?? SAMPLE_SECTIONS[section].comment,
    })),
    overallRatings: {accuracy: 3, technical: 3, intangibles: 3},
    total: 29,
    consensusScore: 30,
    advancesToMiniBos: false,
    awardLabel: null,
    ...overrides,
  };
}

export function buildSummaryRow(overrides: Partial<FlightSummaryRow> = {}): FlightSummaryRow {
  return {
    rankLabel: '1',
    entryNumber: '1042',
    styleLabel: '21A American IPA',
    total: 38,
    coJudgeTotal: 36,
    consensusScore: 37,
    advancesToMiniBos: false,
    awardLabel: null,
    isDraft: false,
    ...overrides,
  };
}

export function buildSampleSummary(overrides: Partial<FlightSummary> = {}): FlightSummary {
  return {
    subtitle: 'Spring Open · Table 3 · March 14, 2027',
    judgeName: 'Alex Morgan',
    coJudgeName: 'Sam Rivera',
    rows: [buildSummaryRow()],
    ...overrides,
  };
}
