import {getValueLabel, type Assessment} from './assessment';
import {FAIR, getBand, GOOD, VERY_GOOD, type Band} from './bands';
import {formatNoun} from './comments/nouns';
import type {Evaluation} from './evaluation';
import {scaleRatings} from './ratings';
import {computeDistance} from './scales';
import {MAX_TOTAL} from './sections';
import {capitalizeText} from './text';

export interface GuideBand {
  band: Band;
  /** The start of a sentence that ends with the band: "Moderate diacetyl usually places a beer in". */
  reason: string;
}

/** The highest band that a deviation allows. More steps allow Fair. */
const BANDS_BY_STEP_COUNT: Partial<Record<number, Band>> = {1: VERY_GOOD, 2: GOOD};

function countDeviationSteps({descriptor, scale, value, range, verdict, deductionTenths}: Assessment): number {
  if (scale.isOrdinal || deductionTenths === 0) {
    return 0;
  }
  if (verdict === 'inappropriate') {
    return value;
  }
  return range !== null && (descriptor.kind === 'fault' || value === 0) ? computeDistance(value, range) : 0;
}

/** Returns a noun phrase that takes a singular verb, also for a plural term or a custom name. */
function formatSubject(assessment: Assessment): string {
  const {descriptor, value, verdict} = assessment;
  const label = getValueLabel(assessment);
  const noun = formatNoun([descriptor]);
  if (descriptor.scaleId === 'headSize') {
    return value === 0 ? 'A missing head' : `A ${label} head`;
  }
  if (verdict === 'tooLow') {
    return `A lack of ${noun}`;
  }
  return descriptor.kind === 'fault' || descriptor.scaleId === 'retention'
    ? `${capitalizeText(label)} ${noun}`
    : `A ${label} level of ${noun}`;
}

/** Only a fault is self-evidently a flaw, so any other inappropriate descriptor is named as out of style. */
function describeDeviation(assessment: Assessment): string {
  const isOutOfStyle = assessment.verdict === 'inappropriate' && assessment.descriptor.kind !== 'fault';
  return `${formatSubject(assessment)}${isOutOfStyle ? ' is out of style, which' : ''} usually places a beer in`;
}

function computeDeviationBand({assessments}: Evaluation): GuideBand | null {
  const stepCounts = assessments.map(countDeviationSteps);
  const maxStepCount = Math.max(0, ...stepCounts);
  const worstAssessment = assessments[stepCounts.indexOf(maxStepCount)];
  if (maxStepCount === 0 || worstAssessment === undefined) {
    return null;
  }
  return {band: BANDS_BY_STEP_COUNT[maxStepCount] ?? FAIR, reason: describeDeviation(worstAssessment)};
}

function computeRatingBand({overallRatings}: Evaluation): GuideBand | null {
  const total = scaleRatings(overallRatings, MAX_TOTAL);
  return total === null ? null : {band: getBand(total), reason: 'Your three overall ratings point to'};
}

/** Returns the lower of the band of the three ratings and the band that the worst deviation allows. */
export function computeGuideBand(evaluation: Evaluation): GuideBand | null {
  const deviationBand = computeDeviationBand(evaluation);
  const ratingBand = computeRatingBand(evaluation);
  if (deviationBand === null || ratingBand === null) {
    return deviationBand ?? ratingBand;
  }
  return ratingBand.band.min < deviationBand.band.min ? ratingBand : deviationBand;
}

export function isAboveGuideBand(total: number | null, {band}: GuideBand): boolean {
  return total !== null && total > band.max;
}

export function getBandMidpoint({min, max}: Band): number {
  return Math.floor((min + max) / 2);
}

/** Returns the value on which Set total opens: the middle of the guide band when `total` is missing or above it. */
export function proposeTotal(total: number | null, guideBand: GuideBand | null): number {
  if (guideBand !== null && (total === null || isAboveGuideBand(total, guideBand))) {
    return getBandMidpoint(guideBand.band);
  }
  return total ?? getBandMidpoint(VERY_GOOD);
}
