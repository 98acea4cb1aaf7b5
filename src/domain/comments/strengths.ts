import type {Assessment} from '../assessment';
import {getAttributeId} from '../descriptor';
import {groupItems} from './groupItems';
import {formatOverallNouns} from './nouns';
import {isAbsent, isOffStyle} from './remark';

const MAX_STRENGTH_COUNT = 3;

/** The attributes that are worth praise without defining the style, in order of priority. */
const SUPPORTING_KEYS = ['balance', 'finish', 'body', 'malt', 'carbonation', 'color', 'clarity', 'retention'];

/** For a descriptor key, the keys that must not be praised while it is off style. */
const CONFLICTING_KEYS: Partial<Record<string, readonly string[]>> = {
  harsh_bitterness: ['bitterness', 'finish', 'balance'],
  cloying: ['finish', 'balance'],
  worty: ['finish', 'malt'],
  bitterness: ['balance'],
  sourness: ['balance'],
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
function computePriority({descriptor, range, scale}: Assessment): number {
  const requiredValue = descriptor.scaleId === 'intensity' && !scale.isOrdinal ? (range?.min ?? 0) : 0;
  if (requiredValue >= 2 && descriptor.key !== 'carbonation') {
    return SUPPORTING_KEYS.length + requiredValue;
  }
  const index = descriptor.kind === 'attribute' ? SUPPORTING_KEYS.indexOf(descriptor.key) : -1;
  return index === -1 ? 0 : SUPPORTING_KEYS.length - index;
}

/** Returns nouns for the in-style answers that matter most to the style. */
export function listStrengths(assessments: readonly Assessment[]): string[] {
  const offStyleDescriptors = assessments.filter(isOffStyle).map(({descriptor}) => descriptor);
  // Malt and hops are named with their section, so one can be praised while the other is off style.
  const excludedIdsAndKeys = new Set(
    offStyleDescriptors.flatMap(descriptor => [
      getAttributeId(descriptor),
      ...(descriptor.key === 'malt' || descriptor.key === 'hops' ? [] : [descriptor.key]),
      ...(descriptor.group === 'esters' ? ['esters'] : []),
      ...(CONFLICTING_KEYS[descriptor.key] ?? []),
    ]),
  );
  const candidates = assessments
    .filter(assessment => assessment.verdict === 'inStyle' && !isAbsent(assessment) && computePriority(assessment) > 0)
    .sort((first, second) => computePriority(second) - computePriority(first))
    .map(({descriptor}) => descriptor)
    .filter(({id, key, kind}) => kind !== 'fault' && !excludedIdsAndKeys.has(id) && !excludedIdsAndKeys.has(key));
  const families = groupItems(candidates, descriptor =>
    getAttributeId(descriptor) ? descriptor.group : descriptor.key,
  );
  return families.slice(0, MAX_STRENGTH_COUNT).map(family => {
    const subdescriptors = family.filter(({kind}) => kind === 'subdescriptor');
    return formatOverallNouns(subdescriptors.length > 0 ? subdescriptors : family);
  });
}
