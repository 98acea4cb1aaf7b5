import type {Descriptor, DescriptorsById} from './descriptor';
import {computeDistance, getScaleLabel, SCALES, type Range, type Scale} from './scales';
import {getScale, isRejectedByStyle, isRequiredByStyle, type StyleProfile} from './style';

export interface Answer {
  value: number;
  /** The judge's own verdict; null follows the style. */
  appropriate: boolean | null;
}

/** By descriptor id. An absent key is unanswered, which differs from value 0. */
export type Answers = Partial<Record<string, Answer>>;

/** `unspecified`: neither the style nor the judge says anything about the descriptor. */
type Verdict = 'inStyle' | 'unspecified' | 'tooLow' | 'tooHigh' | 'inappropriate';

/** One answer compared with the style. Scores, notes, badges and comments all derive from it. */
export interface Assessment extends Answer {
  descriptor: Descriptor;
  scale: Scale;
  range: Range | null;
  verdict: Verdict;
  deductionTenths: number;
}

type Outcome = Pick<Assessment, 'verdict' | 'deductionTenths'>;

const TENTHS_PER_STEP = 5;
const TENTHS_PER_INAPPROPRIATE_FLAVOR_STEP = 8;
const TENTHS_FOR_ABSENT_REQUIREMENT = 10;

const IN_STYLE: Outcome = {verdict: 'inStyle', deductionTenths: 0};
const UNSPECIFIED: Outcome = {verdict: 'unspecified', deductionTenths: 0};

function compareWithRange(value: number, range: Range | undefined): Outcome {
  if (range === undefined) {
    return UNSPECIFIED;
  }
  const distance = computeDistance(value, range);
  if (distance === 0) {
    return IN_STYLE;
  }
  return {verdict: value < range.min ? 'tooLow' : 'tooHigh', deductionTenths: distance * TENTHS_PER_STEP};
}

function assessOrdinal({value, appropriate}: Answer, range: Range | undefined): Outcome {
  const outcome = compareWithRange(value, range);
  return appropriate === false && outcome.deductionTenths === 0
    ? {verdict: 'inappropriate', deductionTenths: TENTHS_PER_STEP}
    : outcome;
}

function assessIntensity(descriptor: Descriptor, {value, appropriate}: Answer, style: StyleProfile): Outcome {
  const range = style.expectations[descriptor.id];
  const isRejected = isRejectedByStyle(descriptor, style);
  if (value === 0) {
    const {verdict} = isRejected ? IN_STYLE : compareWithRange(value, range);
    return {verdict, deductionTenths: isRequiredByStyle(descriptor, style) ? TENTHS_FOR_ABSENT_REQUIREMENT : 0};
  }
  if (appropriate === false || isRejected) {
    const tenthsPerStep = descriptor.section === 'flavor' ? TENTHS_PER_INAPPROPRIATE_FLAVOR_STEP : TENTHS_PER_STEP;
    return {verdict: 'inappropriate', deductionTenths: value * tenthsPerStep};
  }
  return compareWithRange(value, range);
}

function computeOutcome(descriptor: Descriptor, answer: Answer, style: StyleProfile): Outcome {
  const scale = getScale(descriptor, style);
  if (!scale.isScored) {
    return UNSPECIFIED;
  }
  if (answer.appropriate === true) {
    return IN_STYLE;
  }
  return scale.isOrdinal
    ? assessOrdinal(answer, style.expectations[descriptor.id])
    : assessIntensity(descriptor, answer, style);
}

export function assessAnswer(descriptor: Descriptor, answer: Answer, style: StyleProfile): Assessment {
  return {
    descriptor,
    scale: getScale(descriptor, style),
    range: style.expectations[descriptor.id] ?? null,
    ...answer,
    ...computeOutcome(descriptor, answer, style),
  };
}

export function isOffStyle({verdict}: Assessment): boolean {
  return verdict !== 'inStyle' && verdict !== 'unspecified';
}

export function getValueLabel({scale, value}: Assessment): string {
  return getScaleLabel(scale, value);
}

export function listDescriptorIds(assessments: readonly Assessment[]): string[] {
  return assessments.map(({descriptor}) => descriptor.id);
}

export function isOnScale(descriptor: Descriptor, {value}: Answer): boolean {
  return value < SCALES[descriptor.scaleId].labels.length;
}

/**
 * Returns the assessments in the order of `descriptors`, so the order of the judge's taps never changes a comment.
 * Skips a stored answer whose id is not in `descriptors` or whose value is not on the descriptor's scale.
 */
export function assessAnswers(answers: Answers, descriptors: DescriptorsById, style: StyleProfile): Assessment[] {
  const assessments: Assessment[] = [];
  descriptors.forEach(descriptor => {
    const answer = answers[descriptor.id];
    if (answer !== undefined && isOnScale(descriptor, answer)) {
      assessments.push(assessAnswer(descriptor, answer, style));
    }
  });
  return assessments;
}
