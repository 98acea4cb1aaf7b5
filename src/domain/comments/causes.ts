import type {Assessment} from '../assessment';
import type {Evaluation} from '../evaluation';
import type {StyleProfile} from '../style';
import {getAdviceId} from './adviceIds';
import {groupItems, type Group} from './groupItems';

/** The answers that one piece of advice addresses. */
export interface Cause {
  adviceId: string;
  assessments: Group<Assessment>;
}

/** For an advice id, the more specific ids that give the same remedy and so absorb it. */
const ABSORBING_ADVICE_IDS: Partial<Record<string, readonly string[]>> = {
  'esters.tooLow': ['banana.tooLow'],
  'esters.tooHigh': ['banana.tooHigh', 'banana.outOfPlace'],
};

export function groupByAdvice(assessments: readonly Assessment[], style: StyleProfile): Cause[] {
  const ids = new Set(assessments.map(assessment => getAdviceId(assessment, style)));
  const getCauseId = (assessment: Assessment): string => {
    const id = getAdviceId(assessment, style);
    return ABSORBING_ADVICE_IDS[id]?.find(absorbingId => ids.has(absorbingId)) ?? id;
  };
  return groupItems(assessments, getCauseId).map(group => ({adviceId: getCauseId(group[0]), assessments: group}));
}

function sumDeductionTenths({assessments}: Cause): number {
  return assessments.reduce((sum, {deductionTenths}) => sum + deductionTenths, 0);
}

/** Returns the causes of all deductions, most costly first. */
export function listCauses({assessments, style}: Evaluation): Cause[] {
  const deductions = assessments.filter(({deductionTenths}) => deductionTenths > 0);
  return groupByAdvice(deductions, style).sort(
    (first, second) => sumDeductionTenths(second) - sumDeductionTenths(first),
  );
}
