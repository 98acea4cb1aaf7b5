import {getSectionAssessments, type Evaluation} from './evaluation';
import {scaleRatings} from './ratings';
import {MAX_SECTION_SCORES, type Section} from './sections';

const MIN_SUGGESTED_SCORE = 1;

/** Returns null for a section without answers. */
export function computeSuggestedScore(evaluation: Evaluation, section: Section): number | null {
  const maxScore = MAX_SECTION_SCORES[section];
  if (section === 'overall') {
    return scaleRatings(evaluation.overallRatings, maxScore);
  }
  const assessments = getSectionAssessments(evaluation, section);
  if (assessments.length === 0 && !evaluation.faultFreeSections.includes(section)) {
    return null;
  }
  // Integer tenths keep 0.8 × intensity exact, so a half always rounds up.
  const scoreTenths = assessments.reduce((tenths, {deductionTenths}) => tenths - deductionTenths, maxScore * 10);
  return Math.max(MIN_SUGGESTED_SCORE, Math.round(scoreTenths / 10));
}
