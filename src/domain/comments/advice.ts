import type {Assessment} from '../assessment';
import type {Evaluation} from '../evaluation';
import {listCauses} from './causes';
import {listFineTuningCauses} from './fineTuning';
import {formatOverallNouns} from './nouns';
import {fillTemplate} from './template';
import {TEMPLATE_SETS} from './templateSets';

export interface Advice {
  /** The same in both table positions. */
  id: string;
  text: string;
}

/** Offered for every beer without a deduction, since they depend on no answer. */
const GENERAL_ADVICE_IDS = ['tune.comparison', 'tune.packaging'];

function buildAdvice({position}: Evaluation, id: string, assessments: readonly Assessment[]): Advice {
  const [templateId = id] = id.split(':');
  const template = TEMPLATE_SETS[position].advice[templateId];
  if (template === undefined) {
    throw new Error(`template set ${position} has no advice for id "${id}"`);
  }
  return {id, text: fillTemplate(template, {nouns: formatOverallNouns(assessments.map(({descriptor}) => descriptor))})};
}

/** Returns one piece of advice for each cause of a deduction, most costly first, or fine-tuning if there is none. */
export function listAdvice(evaluation: Evaluation): Advice[] {
  const {assessments} = evaluation;
  if (assessments.length === 0) {
    return [];
  }
  const causes = listCauses(assessments);
  const isClean = causes.length === 0;
  return [
    ...(isClean ? listFineTuningCauses(assessments) : causes).map(cause =>
      buildAdvice(evaluation, cause.adviceId, cause.assessments),
    ),
    ...(isClean ? GENERAL_ADVICE_IDS : []).map(id => buildAdvice(evaluation, id, [])),
  ];
}
