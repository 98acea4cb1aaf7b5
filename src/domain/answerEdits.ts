import type {Answer} from './assessment';
import {getNameKey} from './customDescriptor';
import {getAttributeId, type Descriptor, type DescriptorsById} from './descriptor';
import type {Entry} from './entry';
import type {RatingKey} from './ratings';
import {recomputeResults, type JudgingContext} from './results';
import {clampToRange} from './scales';
import type {DescriptorSection} from './sections';
import {isRejectedByStyle, type StyleProfile} from './style';

function omitAnswers(entry: Entry, isOmitted: (descriptorId: string) => boolean): Entry['answers'] {
  return Object.fromEntries(Object.entries(entry.answers).filter(([id]) => !isOmitted(id)));
}

/** A perceived fault withdraws its section's "None of these". */
function putAnswer(entry: Entry, descriptor: Descriptor, answer: Answer): Entry {
  const isPerceivedFault = descriptor.kind === 'fault' && answer.value > 0;
  return {
    ...entry,
    answers: {...entry.answers, [descriptor.id]: answer},
    faultFreeSections: isPerceivedFault
      ? entry.faultFreeSections.filter(section => section !== descriptor.section)
      : entry.faultFreeSections,
  };
}

/** A null `answer` makes `descriptor` unanswered. Repeating the stored answer returns `entry` itself. */
export function setAnswer(entry: Entry, context: JudgingContext, descriptor: Descriptor, answer: Answer | null): Entry {
  const storedAnswer = entry.answers[descriptor.id];
  if (storedAnswer?.value === answer?.value && storedAnswer?.appropriate === answer?.appropriate) {
    return entry;
  }
  const changedEntry =
    answer === null
      ? {...entry, answers: omitAnswers(entry, id => id === descriptor.id)}
      : putAnswer(entry, descriptor, answer);
  return recomputeResults(changedEntry, context, [descriptor.section]);
}

/** Setting the flag removes the fault answers of `section`, which it would contradict. */
export function setFaultFree(
  entry: Entry,
  context: JudgingContext,
  section: DescriptorSection,
  isFaultFree: boolean,
): Entry {
  const otherSections = entry.faultFreeSections.filter(faultFreeSection => faultFreeSection !== section);
  const isSectionFault = (id: string): boolean => {
    const descriptor = context.descriptors.get(id);
    return descriptor?.kind === 'fault' && descriptor.section === section;
  };
  const changes = isFaultFree
    ? {faultFreeSections: [...otherSections, section], answers: omitAnswers(entry, isSectionFault)}
    : {faultFreeSections: otherSections};
  return recomputeResults({...entry, ...changes}, context, [section]);
}

export function setRating(entry: Entry, context: JudgingContext, key: RatingKey, rating: number | null): Entry {
  return recomputeResults({...entry, overallRatings: {...entry.overallRatings, [key]: rating}}, context, ['overall']);
}

export function setAcceptedAdvice(entry: Entry, context: JudgingContext, acceptedAdviceIds: string[]): Entry {
  return recomputeResults({...entry, acceptedAdviceIds}, context, []);
}

function findFlavorCounterpart(source: Descriptor, descriptors: DescriptorsById): Descriptor | undefined {
  const nameKey = getNameKey({section: 'flavor', name: source.name});
  return [...descriptors.values()].find(
    descriptor =>
      descriptor.section === 'flavor' && descriptor.scaleId === source.scaleId && getNameKey(descriptor) === nameKey,
  );
}

/**
 * Lists the aroma intensities whose flavor descriptor of the same name is unanswered. The judge's verdict is copied
 * only to a custom descriptor without a default, which cannot be stored without one.
 */
export function listAromaCopies(
  entry: Entry,
  {descriptors}: JudgingContext,
): {descriptor: Descriptor; answer: Answer}[] {
  const isFlavorFaultFree = entry.faultFreeSections.includes('flavor');
  return Object.entries(entry.answers).flatMap(([id, answer]) => {
    const source = descriptors.get(id);
    const descriptor = source?.section === 'aroma' && findFlavorCounterpart(source, descriptors);
    if (!descriptor || entry.answers[descriptor.id] || (isFlavorFaultFree && descriptor.kind === 'fault')) {
      return [];
    }
    if (descriptor.defaultAppropriate === null) {
      return answer.appropriate === null ? [] : [{descriptor, answer}];
    }
    return [{descriptor, answer: {value: answer.value, appropriate: null}}];
  });
}

export function copyAromaToFlavor(entry: Entry, context: JudgingContext): Entry {
  const changedEntry = listAromaCopies(entry, context).reduce(
    (partialEntry, {descriptor, answer}) => putAnswer(partialEntry, descriptor, answer),
    entry,
  );
  return recomputeResults(changedEntry, context, ['flavor']);
}

/**
 * Returns the intensity at which one tap selects `descriptor`, never one that deducts. Returns null when the judge
 * must choose on its scale: the style rejects it, it has no default, or its attribute is unanswered or None.
 */
export function suggestIntensity(
  descriptor: Descriptor,
  answers: Entry['answers'],
  style: StyleProfile,
): number | null {
  if (
    isRejectedByStyle(descriptor, style) ||
    descriptor.defaultAppropriate === null ||
    descriptor.scaleId !== 'intensity'
  ) {
    return null;
  }
  const attributeId = getAttributeId(descriptor);
  const intensity = attributeId === null ? 1 : (answers[attributeId]?.value ?? 0);
  const range = style.expectations[descriptor.id];
  if (intensity === 0) {
    return null;
  }
  return range === undefined ? intensity : clampToRange(intensity, range);
}
