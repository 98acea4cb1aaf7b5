import type {Assessment} from './assessment';
import {FAIR, getBand, GOOD, VERY_GOOD, type Band} from './bands';
import type {Evaluation} from './evaluation';
import {scaleRatings} from './ratings';
import {computeDistance, getScaleLabel} from './scales';
import {MAX_TOTAL} from './sections';
import {capitalizeText} from './text';

export interface GuideBand {
  band: Band;
  /** The start of a sentence that ends with the band: "Moderate diacetyl usually places a beer in". */
  reason: string;
}

function countDeviationSteps({descriptor, scale, value, range, verdict, deductionTenths}: Assessment): number {
  if (scale.isOrdinal || deductionTenths === 0) {
    return 0;
  }
  if (verdict === 'inappropriate') {
    return value;
  }
  return range !== null && (descriptor.kind === 'fault' || value === 0) ? computeDistance(value, range) : 0;
}

function describeDeviation({descriptor, scale, value, verdict}: Assessment): string {
  if (value === 0) {
    return `A lack of ${descriptor.term} usually places a beer in`;
  }
  const subject = `${capitalizeText(getScaleLabel(scale, value))} ${descriptor.term}`;
  if (descriptor.kind === 'fault') {
    return `${subject} usually places a beer in`;
  }
  return `${subject}, ${verdict === 'inappropriate' ? 'out of style' : 'off target'}: such a beer usually scores in`;
}

function computeDeviationBand({assessments}: Evaluation): GuideBand | null {
  const stepCounts = assessments.map(countDeviationSteps);
  const maxStepCount = Math.max(0, ...stepCounts);
  const worstAssessment = assessments[stepCounts.indexOf(maxStepCount)];
  if (maxStepCount === 0 || worstAssessment === undefined) {
    return null;
  }
  return {band: [VERY_GOOD, GOOD][maxStepCount - 1] ?? FAIR, reason: describeDeviation(worstAssessment)};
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
