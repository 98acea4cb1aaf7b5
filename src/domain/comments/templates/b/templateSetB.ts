import type {TemplateSet} from '../../templateSet';
import {ATTRIBUTE_ADVICE, FINE_TUNING_ADVICE} from './attributeAdvice';
import {FAULT_ADVICE} from './faultAdvice';
import {OVERALL_TEMPLATES} from './overall';
import {SECTION_TEMPLATES} from './sections';
import {SUBDESCRIPTOR_ADVICE} from './subdescriptorAdvice';

export const TEMPLATE_SET_B: TemplateSet = {
  sections: SECTION_TEMPLATES,
  overall: OVERALL_TEMPLATES,
  advice: {...ATTRIBUTE_ADVICE, ...SUBDESCRIPTOR_ADVICE, ...FAULT_ADVICE, ...FINE_TUNING_ADVICE},
};
