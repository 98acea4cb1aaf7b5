import {getValueLabel, isOffStyle, type Assessment} from './assessment';
import {getFinalScore, type Note, type SectionResult} from './entry';
import {getSectionAssessments, type Evaluation} from './evaluation';
import {formatRange} from './scales';
import type {Section} from './sections';
import {matchesThreshold, type StyleProfile} from './style';

function describeReason({verdict, appropriate, range, scale}: Assessment): string {
  if (verdict !== 'inappropriate' && range !== null) {
    return `${verdict === 'tooLow' && !scale.isOrdinal ? 'low for the style, ' : ''}expected ${formatRange(scale, range)}`;
  }
  return appropriate === false ? 'marked inappropriate' : 'not in this style';
}

function buildDeviationNote(assessment: Assessment): Note {
  const {descriptor, deductionTenths} = assessment;
  const text = `${descriptor.name}, ${getValueLabel(assessment)}: ${describeReason(assessment)}`;
  return {descriptorId: descriptor.id, deductionTenths, text};
}

/**
 * A common problem of the style matches on the value alone, whatever the judge's verdict. It replaces the general
 * causes of a fault, because it is more specific.
 */
function buildCauseNotes(assessment: Assessment, style: StyleProfile): Note[] {
  const {descriptor, value, verdict} = assessment;
  const causes = style.commonProblems
    .filter(problem => problem.descriptorId === descriptor.id && matchesThreshold(problem, value))
    .map(({text}) => text);
  const isExcessive = verdict === 'inappropriate' || verdict === 'tooHigh';
  if (causes.length === 0 && descriptor.likelyCauses !== null && isExcessive) {
    causes.push(`likely from ${descriptor.likelyCauses}`);
  }
  return causes.map(cause => ({descriptorId: descriptor.id, deductionTenths: 0, text: `${descriptor.name}: ${cause}`}));
}

/** Returns the deviations from the style, most costly first, followed by possible causes. */
export function buildNotes(evaluation: Evaluation, section: Section): Note[] {
  if (section === 'overall') {
    return [];
  }
  const assessments = getSectionAssessments(evaluation, section).sort(
    (left, right) => right.deductionTenths - left.deductionTenths,
  );
  return [
    ...assessments.filter(isOffStyle).map(buildDeviationNote),
    ...assessments.flatMap(assessment => buildCauseNotes(assessment, evaluation.style)),
  ];
}

/** Returns the stored notes, with the record of an adjusted score. */
export function listNotes(result: SectionResult): Note[] {
  if (getFinalScore(result) === result.suggestedScore) {
    return result.notes;
  }
  const origin = result.suggestedScore === null ? '' : ` from ${result.suggestedScore}`;
  const text = `Score adjusted by judge${origin} to ${result.adjustedScore}`;
  return [...result.notes, {descriptorId: null, deductionTenths: 0, text}];
}
