import type {Assessment} from '../assessment';
import {groupByAdvice, type Cause} from './causes';
import {groupItems} from './groupItems';
import {isOffStyle} from './remark';

/** The answers that are worth adjusting at one end of the style's range, in order of priority. */
const TUNABLE_BOUNDS: readonly [key: string, bound: 'min' | 'max'][] = [
  ['sourness', 'min'],
  ['hops', 'min'],
  ['malt', 'min'],
  ['warmth', 'max'],
  ['astringency', 'max'],
  ['finish', 'max'],
  ['retention', 'min'],
  ['bitterness', 'min'],
  ['carbonation', 'min'],
  ['body', 'min'],
];

const MAX_BOUND_ADVICE_COUNT = 2;

/** The lowest value worth raising or lowering: below it the style treats the attribute as incidental. */
const MIN_TUNABLE_VALUE = 2;

function isAtBound({range, value, appropriate}: Assessment, bound: 'min' | 'max'): boolean {
  return (
    appropriate === null &&
    range !== null &&
    range.min < range.max &&
    range[bound] === value &&
    value >= MIN_TUNABLE_VALUE
  );
}

/** Returns what could still improve a beer whose `assessments` have no deduction. */
export function listFineTuningCauses(assessments: readonly Assessment[]): Cause[] {
  const toleratedFaults = assessments.filter(
    ({descriptor, value, appropriate, range}) =>
      descriptor.kind === 'fault' && value > 0 && appropriate === null && range?.min === 0,
  );
  const boundCauses = TUNABLE_BOUNDS.flatMap(([key, bound]) => {
    const matches = assessments.filter(assessment => assessment.descriptor.key === key && isAtBound(assessment, bound));
    return groupItems(matches, () => key).map(group => ({adviceId: `tune.${key}`, assessments: group}));
  });
  return [
    ...groupByAdvice(assessments.filter(isOffStyle)),
    ...groupItems(toleratedFaults, () => null).map(group => ({adviceId: 'tune.tolerated_fault', assessments: group})),
    ...boundCauses.slice(0, MAX_BOUND_ADVICE_COUNT),
  ];
}
