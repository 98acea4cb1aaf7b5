import type {TablePosition} from '../position';
import type {TemplateSet} from './templateSet';
import {TEMPLATE_SET_A} from './templates/a/templateSetA';
import {TEMPLATE_SET_B} from './templates/b/templateSetB';

export const TEMPLATE_SETS: Record<TablePosition, TemplateSet> = {A: TEMPLATE_SET_A, B: TEMPLATE_SET_B};
