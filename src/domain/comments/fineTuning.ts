import {isOffStyle, type Assessment} from '../assessment';
import type {Evaluation} from '../evaluation';
import {groupByAdvice} from './causes';

interface Suggestion {
  adviceId: string;
  /** The answers that the advice names. */
  assessments: readonly Assessment[];
}

type Predicate = (assessment: Assessment) => boolean;

const MAX_ADJUSTMENT_COUNT = 2;

/** Matches `key` at one end of the style's range. Below `minValue` the attribute is too incidental to adjust. */
function matchBound(key: string, bound: 'min' | 'max', minValue: number): Predicate {
  return ({descriptor, range, value}) =>
    descriptor.key === key && range !== null && range.min < range.max && range[bound] === value && value >= minValue;
}

/** Changes to the recipe or process, by advice id, in order of priority. */
const ADJUSTMENT_RULES: Record<string, Predicate> = {
  'tune.tolerated_fault': ({descriptor, value, range}) => descriptor.kind === 'fault' && value > 0 && range?.min === 0,
  'tune.sourness': matchBound('sourness', 'min', 2),
  'tune.hops': matchBound('hops', 'min', 2),
  'tune.malt': matchBound('malt', 'min', 2),
  'tune.warmth': matchBound('warmth', 'max', 2),
  'tune.astringency': matchBound('astringency', 'max', 1),
  'tune.finish': matchBound('finish', 'max', 2),
  'tune.retention': matchBound('retention', 'min', 1),
  'tune.bitterness': matchBound('bitterness', 'min', 2),
  'tune.carbonation': matchBound('carbonation', 'min', 1),
  'tune.body': matchBound('body', 'min', 2),
};

/** How to keep what the beer has, by advice id. The first match applies. */
const STORAGE_RULES: Record<string, Predicate> = {
  'tune.brett_aging': ({descriptor, value}) => descriptor.key === 'brett' && value >= 2,
  'tune.wood_aging': ({descriptor, value}) => descriptor.key === 'oak' && value >= 2,
  'tune.fresh_hops': ({descriptor, value}) => descriptor.key === 'hops' && value >= 3,
  'tune.fresh_ingredient': ({descriptor, value}) => descriptor.group === 'ingredients' && value >= 3,
  'tune.aging': ({descriptor, value}) => descriptor.key === 'warmth' && value >= 2,
  'tune.fresh_esters': ({descriptor, value}) => descriptor.key === 'banana' && value >= 2,
};

function applyRules(rules: Record<string, Predicate>, assessments: readonly Assessment[]): Suggestion[] {
  return Object.entries(rules)
    .map(([adviceId, isMatch]) => ({adviceId, assessments: assessments.filter(isMatch)}))
    .filter(suggestion => suggestion.assessments.length > 0);
}

export function listAdjustments(assessments: readonly Assessment[]): Suggestion[] {
  // What the judge approved explicitly needs no adjustment.
  const adjustableAssessments = assessments.filter(({appropriate}) => appropriate === null);
  const adjustments = applyRules(ADJUSTMENT_RULES, adjustableAssessments);
  // A drier finish and a fuller body take opposite changes.
  const hasFinishAdjustment = adjustments.some(({adviceId}) => adviceId === 'tune.finish');
  return adjustments
    .filter(({adviceId}) => !(hasFinishAdjustment && adviceId === 'tune.body'))
    .slice(0, MAX_ADJUSTMENT_COUNT);
}

/** Returns what could still improve a beer without a deduction. */
export function listFineTuning({assessments, style}: Evaluation): Suggestion[] {
  const [storageSuggestion = {adviceId: 'tune.packaging', assessments: []}] = applyRules(STORAGE_RULES, assessments);
  return [
    ...groupByAdvice(assessments.filter(isOffStyle), style),
    ...listAdjustments(assessments),
    storageSuggestion,
    ...(style.isOpenEnded ? [] : [{adviceId: 'tune.comparison', assessments: []}]),
  ];
}
