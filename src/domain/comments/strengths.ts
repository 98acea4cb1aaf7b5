import {isOffStyle, type Assessment} from '../assessment';
import {getAttributeId} from '../descriptor';
import {groupItems} from '../groupItems';
import {computeDistance} from '../scales';
import {formatOverallNouns} from './nouns';
import {isAbsent} from './remark';

const MAX_STRENGTH_COUNT = 3;

/** The attributes that define a style whose range for them starts at `MIN_DEFINING_VALUE` or above. */
const DEFINING_KEYS = ['malt', 'hops', 'esters', 'bitterness', 'creaminess'];
const MIN_DEFINING_VALUE = 2;

/** The attributes that are worth praise without defining the style, in order of priority. */
const SUPPORTING_KEYS = ['balance', 'finish', 'body', 'malt', 'carbonation', 'color', 'clarity', 'retention'];

/** For a descriptor key, the keys and groups that must not be praised while it is off style. */
const CONFLICTING_KEYS: Partial<Record<string, readonly string[]>> = {
  harsh_bitterness: ['bitterness', 'finish', 'balance'],
  cloying: ['finish', 'balance'],
  worty: ['finish', 'malt'],
  bitterness: ['balance'],
  balance: ['bitterness', 'finish', 'malt', 'sourness'],
  sourness: ['balance', 'finish'],
  oxidized: ['malt', 'hops'],
  acetic: ['sourness'],
  solvent: ['esters', 'warmth', 'alcohol'],
  fusel: ['warmth', 'alcohol'],
  alcohol_burn: ['warmth', 'alcohol'],
  gushing: ['carbonation', 'retention'],
  sediment: ['clarity'],
  lightstruck: ['hops'],
  cheesy: ['hops'],
  onion: ['hops'],
  husky: ['malt'],
  acrid: ['malt', 'roast'],
};

/** A higher result is praised first; 0 is never praised. */
function computePriority(assessment: Assessment): number {
  const {descriptor, range, value, verdict} = assessment;
  // A value that only the judge's approval keeps in style is not what the style asks for.
  if (verdict !== 'inStyle' || range === null || computeDistance(value, range) > 0 || isAbsent(assessment)) {
    return 0;
  }
  if (descriptor.kind !== 'attribute') {
    return descriptor.kind === 'subdescriptor' && range.min > 0 ? SUPPORTING_KEYS.length + range.min + 1 : 0;
  }
  if (DEFINING_KEYS.includes(descriptor.key) && range.min >= MIN_DEFINING_VALUE) {
    return SUPPORTING_KEYS.length + range.min;
  }
  const index = SUPPORTING_KEYS.indexOf(descriptor.key);
  return index === -1 ? 0 : SUPPORTING_KEYS.length - index;
}

/** Returns nouns for the in-style answers that matter most to the style. Advice changes `adjustedAssessments`. */
export function listStrengths(
  assessments: readonly Assessment[],
  adjustedAssessments: readonly Assessment[],
): string[] {
  const offStyleDescriptors = assessments.filter(isOffStyle).map(({descriptor}) => descriptor);
  // Malt and hops are named with their section, so one can be praised while the other is off style.
  const exclusions = new Set([
    ...offStyleDescriptors.flatMap(descriptor => [
      getAttributeId(descriptor) ?? descriptor.id,
      ...(descriptor.key === 'malt' || descriptor.key === 'hops' ? [] : [descriptor.key]),
      ...(descriptor.group === 'esters' ? ['esters'] : []),
      ...(CONFLICTING_KEYS[descriptor.key] ?? []),
    ]),
    ...adjustedAssessments.flatMap(({descriptor: {key}}) => [key, ...(CONFLICTING_KEYS[key] ?? [])]),
  ]);
  const candidates = assessments
    .filter(assessment => computePriority(assessment) > 0)
    .sort((first, second) => computePriority(second) - computePriority(first))
    .map(({descriptor}) => descriptor)
    .filter(descriptor => {
      const {id, key, group} = descriptor;
      return ![getAttributeId(descriptor) ?? id, key, group ?? key].some(name => exclusions.has(name));
    });
  const descriptorGroups = groupItems(candidates, descriptor =>
    getAttributeId(descriptor) ? descriptor.group : descriptor.key,
  );
  return descriptorGroups.slice(0, MAX_STRENGTH_COUNT).map(formatOverallNouns);
}
