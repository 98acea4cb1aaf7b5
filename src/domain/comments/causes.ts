import type {Assessment} from '../assessment';
import {getAdviceId} from './adviceIds';
import {groupItems, type Group} from './groupItems';

/** The answers that one piece of advice addresses. */
export interface Cause {
  adviceId: string;
  assessments: Group<Assessment>;
}

export function groupByAdvice(assessments: readonly Assessment[]): Cause[] {
  return groupItems(assessments, getAdviceId).map(group => ({adviceId: getAdviceId(group[0]), assessments: group}));
}

function sumDeductionTenths({assessments}: Cause): number {
  return assessments.reduce((sum, {deductionTenths}) => sum + deductionTenths, 0);
}

/** Returns the causes of all deductions, most costly first. */
export function listCauses(assessments: readonly Assessment[]): Cause[] {
  return groupByAdvice(assessments.filter(({deductionTenths}) => deductionTenths > 0)).sort(
    (first, second) => sumDeductionTenths(second) - sumDeductionTenths(first),
  );
}
