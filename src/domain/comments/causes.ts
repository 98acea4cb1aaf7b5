import type {Assessment} from '../assessment';
import type {Evaluation} from '../evaluation';
import {groupItems} from '../groupItems';
import type {StyleProfile} from '../style';
import {getAdviceId} from './adviceIds';

/** What one piece of advice addresses. */
export interface Cause {
  adviceId: string;
  /** The answers that name the cause, without those that it absorbed. */
  assessments: Assessment[];
  /** Includes the deductions of the absorbed answers. */
  deductionTenths: number;
}

/** For an advice id, the ids whose remedy corrects it too, in order of priority. The first one present absorbs it. */
const ABSORBING_ADVICE_IDS: Partial<Record<string, readonly string[]>> = {
  'esters.tooLow': ['banana.tooLow'],
  'esters.tooHigh': ['banana.tooHigh', 'banana.outOfPlace'],
  'hop_variety.tooLow': ['hops.tooLow'],
  'hop_variety.tooHigh': ['hops.tooHigh'],
  'base_malt.tooLow': ['malt.tooLow'],
  'base_malt.tooHigh': ['malt.tooHigh'],
  'balance.tooLow': ['bitterness.tooLow', 'cloying', 'finish.tooHigh', 'malt.tooHigh'],
  'balance.tooHigh': ['bitterness.tooHigh', 'malt.tooLow'],
  'sour_balance.tooLow': ['sourness.tooLow'],
  'sour_balance.tooHigh': ['sourness.tooHigh'],
  'finish.tooHigh': ['cloying', 'worty'],
  'head_size.tooLow': ['carbonation.tooLow'],
  'head_size.tooHigh': ['gushing', 'carbonation.tooHigh'],
  'head_color.tooLow': ['color.tooLow'],
  'head_color.tooHigh': ['color.tooHigh'],
  'lacing.tooLow': ['retention.tooLow'],
  'carbonation.tooHigh': ['gushing'],
  'warmth.tooHigh': ['fusel', 'alcohol_burn'],
  'astringency.tooHigh': ['husky'],
  alcohol_burn: ['fusel'],
  solvent: ['fusel'],
  slick: ['diacetyl'],
};

export function groupByAdvice(assessments: readonly Assessment[], style: StyleProfile): Cause[] {
  const ids = new Set(assessments.map(assessment => getAdviceId(assessment, style)));
  const resolveId = (id: string): string => {
    const absorbingId = ABSORBING_ADVICE_IDS[id]?.find(candidateId => ids.has(candidateId));
    return absorbingId === undefined ? id : resolveId(absorbingId);
  };
  const getCauseId = (assessment: Assessment): string => resolveId(getAdviceId(assessment, style));
  return groupItems(assessments, getCauseId).map(group => {
    const adviceId = getCauseId(group[0]);
    return {
      adviceId,
      assessments: group.filter(assessment => getAdviceId(assessment, style) === adviceId),
      deductionTenths: group.reduce((sum, {deductionTenths}) => sum + deductionTenths, 0),
    };
  });
}

/** Returns the causes of all deductions, most costly first. */
export function listCauses({assessments, style}: Evaluation): Cause[] {
  const deductions = assessments.filter(({deductionTenths}) => deductionTenths > 0);
  return groupByAdvice(deductions, style).sort((first, second) => second.deductionTenths - first.deductionTenths);
}
