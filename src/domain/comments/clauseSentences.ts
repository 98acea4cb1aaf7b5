import type {Assessment} from '../assessment';
import {getLabel} from './nouns';
import {getRemark, isAbsent} from './remark';
import type {Slots, Variants} from './template';
import type {ClauseKey} from './templateSet';
import {buildSentence, type Sentence, type Writer} from './writer';

/** The answers of one section to built-in descriptors, by descriptor key. */
export type AssessmentsByKey = Partial<Record<string, Assessment>>;

/** Whether `assessment` is an answer that can share a sentence, because it needs no remark and no negation. */
export function isUnremarkable(assessment: Assessment | undefined): assessment is Assessment {
  return assessment !== undefined && getRemark(assessment) === null && !isAbsent(assessment);
}

/** Returns the remark on `assessment` as the end of a sentence, or '' if it has none. */
export function formatClauseSuffix(writer: Writer, assessment: Assessment, key: ClauseKey): string {
  const {clauses, clauseSuffixes} = writer.sections;
  const remark = getRemark(assessment);
  return remark === null ? '' : writer.fillVariant({...clauseSuffixes, ...clauses[key]}[remark]);
}

/** States the attribute `key` in a sentence of its own, or returns no sentence if it is unanswered. */
export function writeClause(writer: Writer, answers: AssessmentsByKey, key: ClauseKey, slots: Slots = {}): Sentence[] {
  const assessment = answers[key];
  if (assessment === undefined) {
    return [];
  }
  const templates = writer.sections.clauses[key];
  const label = getLabel(assessment);
  const clause = writer.fillVariant(templates.clauseByLabel?.[label] ?? templates.clause, {...slots, label});
  return [buildSentence(clause + formatClauseSuffix(writer, assessment, key), [assessment.descriptor.id])];
}

/** States two attributes with `variants`, whose slots are named by their keys, or else one sentence each. */
export function writeClausePair(
  writer: Writer,
  answers: AssessmentsByKey,
  [firstKey, secondKey]: [ClauseKey, ClauseKey],
  variants: Variants,
): Sentence[] {
  const first = answers[firstKey];
  const second = answers[secondKey];
  if (!isUnremarkable(first) || !isUnremarkable(second)) {
    return [...writeClause(writer, answers, firstKey), ...writeClause(writer, answers, secondKey)];
  }
  const text = writer.fillVariant(variants, {[firstKey]: getLabel(first), [secondKey]: getLabel(second)});
  return [buildSentence(text, [first.descriptor.id, second.descriptor.id])];
}
