import type {Evaluation} from '../evaluation';
import {listCauses} from './causes';
import {listFineTuning} from './fineTuning';
import {formatOverallNouns} from './nouns';
import {fillTemplate} from './template';
import {TEMPLATE_SETS} from './templateSets';

export interface Advice {
  /** The same in both table positions. */
  id: string;
  text: string;
}

/** Returns one piece of advice for each cause of a deduction, most costly first, or fine-tuning if there is none. */
export function listAdvice(evaluation: Evaluation): Advice[] {
  if (evaluation.assessments.length === 0) {
    return [];
  }
  const {style, position} = evaluation;
  const causes = listCauses(evaluation);
  return (causes.length > 0 ? causes : listFineTuning(evaluation)).map(({adviceId, assessments}) => {
    const [templateId = adviceId] = adviceId.split(':');
    const template = TEMPLATE_SETS[position].advice[templateId];
    if (template === undefined) {
      throw new Error(`template set ${position} has no advice for id "${adviceId}"`);
    }
    const text = fillTemplate(template, {
      nouns: formatOverallNouns(assessments.map(({descriptor}) => descriptor)),
      style: style.baseStyleName ?? style.name,
    });
    return {id: adviceId, text};
  });
}
