import {assessAnswers} from './assessment';
import {draftComment} from './comments/draftComment';
import type {DescriptorsById} from './descriptor';
import {applyPrintedChanges, getTotal, type Entry, type SectionResult} from './entry';
import type {Evaluation} from './evaluation';
import {buildNotes} from './notes';
import type {TablePosition} from './position';
import {computeSuggestedScore} from './scoring';
import {mapSections, type Section} from './sections';
import type {StyleProfile} from './style';

/** What an entry is evaluated against, apart from its own fields. */
export interface JudgingContext {
  style: StyleProfile;
  descriptors: DescriptorsById;
  position: TablePosition;
}

export function evaluateEntry(entry: Entry, {style, descriptors, position}: JudgingContext): Evaluation {
  const {id: entryId, answers, faultFreeSections, overallRatings, acceptedAdviceIds} = entry;
  const assessments = assessAnswers(answers, descriptors, style);
  return {entryId, position, style, assessments, faultFreeSections, overallRatings, acceptedAdviceIds};
}

function recomputeResult(result: SectionResult, evaluation: Evaluation, section: Section): SectionResult {
  return {
    ...result,
    suggestedScore: computeSuggestedScore(evaluation, section),
    draftedComment: draftComment(evaluation, section),
    notes: buildNotes(evaluation, section),
    hasChangedAnswers: result.adjustedScore !== null || result.editedComment !== null,
  };
}

/** The Overall comment also summarizes the other sections, while its score depends on the ratings alone. */
function redraftOverall(result: SectionResult, evaluation: Evaluation): SectionResult {
  const draftedComment = draftComment(evaluation, 'overall');
  return draftedComment === result.draftedComment
    ? result
    : {...result, draftedComment, hasChangedAnswers: result.hasChangedAnswers || result.editedComment !== null};
}

/** Recomputes `changedSections` only, so an edit never rewrites another section's stored result. */
export function recomputeResults(entry: Entry, context: JudgingContext, changedSections: readonly Section[]): Entry {
  const evaluation = evaluateEntry(entry, context);
  const results = mapSections(section => {
    const result = entry.results[section];
    if (changedSections.includes(section)) {
      return recomputeResult(result, evaluation, section);
    }
    return section === 'overall' ? redraftOverall(result, evaluation) : result;
  });
  return applyPrintedChanges(entry, {results});
}

/** Redrafts every comment in the template set of `context.position`. Scores and edited comments stay. */
export function redraftComments(entry: Entry, context: JudgingContext): Entry {
  const evaluation = evaluateEntry(entry, context);
  const results = mapSections(section => ({
    ...entry.results[section],
    draftedComment: draftComment(evaluation, section),
  }));
  return applyPrintedChanges(entry, {results});
}

function updateResult(entry: Entry, section: Section, changes: Partial<SectionResult>): Entry {
  return applyPrintedChanges(entry, {results: {...entry.results, [section]: {...entry.results[section], ...changes}}});
}

/**
 * A `score` that is null or equals the suggestion follows the suggestion again. `hasChangedAnswers` stays set for an
 * edited comment, which a new score does not bring up to date.
 */
export function setSectionScore(entry: Entry, section: Section, score: number | null): Entry {
  const result = entry.results[section];
  const adjustedScore = score === result.suggestedScore ? null : score;
  const hasChangedAnswers = result.hasChangedAnswers && result.editedComment !== null;
  return {...updateResult(entry, section, {adjustedScore, hasChangedAnswers}), scoresBeforeSetTotal: null};
}

export function setSectionComment(entry: Entry, section: Section, comment: string): Entry {
  const editedComment = comment === entry.results[section].draftedComment ? null : comment;
  return updateResult(entry, section, {editedComment, hasChangedAnswers: false});
}

/** `hasChangedAnswers` stays set for an adjusted score, which a new comment does not bring up to date. */
export function regenerateComment(entry: Entry, context: JudgingContext, section: Section): Entry {
  const draftedComment = draftComment(evaluateEntry(entry, context), section);
  const result = entry.results[section];
  if (result.editedComment === null && result.draftedComment === draftedComment) {
    return entry;
  }
  const hasChangedAnswers = result.hasChangedAnswers && result.adjustedScore !== null;
  return updateResult(entry, section, {draftedComment, editedComment: null, hasChangedAnswers});
}

/** Reviewing acknowledges the notices about changed answers and a changed style. It needs a total. */
export function markReviewed(entry: Entry): Entry {
  if (getTotal(entry) === null) {
    return entry;
  }
  const results = mapSections(section => ({...entry.results[section], hasChangedAnswers: false}));
  return {...entry, results, isReviewed: true, hasChangedStyle: false};
}
