import type {Assessment} from '../assessment';
import type {Evaluation} from '../evaluation';
import {RATING_VALUES} from '../ratings';
import {listAdvice} from './advice';
import {listCauses, type Cause} from './causes';
import {listAdjustments} from './fineTuning';
import {formatOverallNouns} from './nouns';
import {getRemark, isAbsent} from './remark';
import {listStrengths} from './strengths';
import {fillTemplate, joinPhrases, type Variants} from './template';
import {CAUSE_NAMES, GENERIC_CAUSE_NAMES} from './templates/causeNames';
import type {Rating} from './templateSet';
import {buildSentence, createWriter, type Sentence, type Writer} from './writer';

const MIN_FAVORABLE_ACCURACY = 3;
const MIN_FAVORABLE_TECHNICAL = 4;

function parseRating(value: number | null): Rating | undefined {
  return RATING_VALUES.find(rating => rating === value);
}

function isTechnicalFault({descriptor, verdict}: Assessment): boolean {
  return descriptor.kind === 'fault' || (descriptor.group === 'sourness' && verdict === 'inappropriate');
}

function writeVerdict(writer: Writer, {style, overallRatings}: Evaluation, causes: readonly Cause[]): Sentence[] {
  const templates = writer.overall;
  const accuracy = parseRating(overallRatings.accuracy);
  const technical = parseRating(overallRatings.technical);
  const hasFault = causes.some(({assessments}) => assessments.some(isTechnicalFault));
  const technicalText = technical && templates.technical[hasFault ? 'withFaults' : 'withoutFaults'][technical];
  if (accuracy === undefined) {
    return technicalText === undefined
      ? []
      : [buildSentence(fillTemplate(templates.technicalOnly, {technical: technicalText}), ['technical'])];
  }

  const styleText =
    style.baseStyleName === null
      ? style.name
      : fillTemplate(templates.styleWithBase, {style: style.name, base: style.baseStyleName});
  // The wording of the top rating would deny the deductions that the sheet names.
  const statedAccuracy = accuracy === 5 && causes.length > 0 ? 4 : accuracy;
  const accuracyText = writer.fillVariant(templates.accuracy[statedAccuracy], {style: styleText});
  if (technical === undefined) {
    return [buildSentence(accuracyText, ['accuracy'])];
  }
  const isContrasting =
    technical >= MIN_FAVORABLE_TECHNICAL ? accuracy < MIN_FAVORABLE_ACCURACY : accuracy >= MIN_FAVORABLE_ACCURACY;
  const template = templates.accuracyAndTechnical[isContrasting ? 'contrasting' : 'agreeing'];
  const text = fillTemplate(template, {accuracy: accuracyText, technical: technicalText});
  return [buildSentence(text, ['accuracy', 'technical'])];
}

function getGenericCauseNames({assessments}: Cause): Variants {
  const remarks = assessments.map(getRemark);
  if (remarks[0] === 'tooLow' || remarks[0] === 'missing') {
    return GENERIC_CAUSE_NAMES[assessments.every(isAbsent) ? 'missing' : 'tooLow'];
  }
  return GENERIC_CAUSE_NAMES[remarks[0] === 'tooHigh' ? 'tooHigh' : 'inappropriate'];
}

function formatCause(writer: Writer, cause: Cause): string {
  const descriptors = cause.assessments.map(({descriptor}) => descriptor);
  // A name in CAUSE_NAMES claims the attribute, which may be unanswered when a subdescriptor shares its advice.
  const name = descriptors.some(({kind}) => kind === 'attribute') ? CAUSE_NAMES[cause.adviceId] : undefined;
  return name ?? writer.fillVariant(getGenericCauseNames(cause), {nouns: formatOverallNouns(descriptors)});
}

function formatCauses(writer: Writer, causes: readonly Cause[]): string | undefined {
  const [cause, secondCause] = causes.slice(0, 2).map(item => formatCause(writer, item));
  const variants = secondCause === undefined ? writer.overall.onlyCause : writer.overall.mainCauses;
  return cause && writer.fillVariant(variants, {cause, secondCause});
}

function formatStrengths(writer: Writer, assessments: readonly Assessment[], adviceIds: string[]): string | undefined {
  // Praise for an attribute would contradict printed advice to change it.
  const adjustedAssessments = listAdjustments(assessments)
    .filter(({adviceId}) => adviceIds.includes(adviceId))
    .flatMap(suggestion => suggestion.assessments);
  const strengths = listStrengths(assessments, adjustedAssessments);
  return strengths.length > 0
    ? writer.fillVariant(writer.overall.strengths, {nouns: joinPhrases(strengths)}, strengths.length > 1)
    : undefined;
}

export function writeOverall(evaluation: Evaluation): Sentence[] {
  const writer = createWriter(evaluation, 'overall');
  const causes = listCauses(evaluation);
  const intangibles = parseRating(evaluation.overallRatings.intangibles);
  const acceptedAdvice = listAdvice(evaluation).filter(({id}) => evaluation.acceptedAdviceIds.includes(id));
  const adviceIds = acceptedAdvice.map(({id}) => id);

  const sentences = writeVerdict(writer, evaluation, causes);
  if (intangibles !== undefined) {
    sentences.push(buildSentence(writer.fillVariant(writer.overall.intangibles[intangibles]), ['intangibles']));
  }
  const summary = [formatStrengths(writer, evaluation.assessments, adviceIds), formatCauses(writer, causes)]
    .filter(Boolean)
    .join('; ');
  if (summary !== '') {
    sentences.push(buildSentence(summary));
  }
  return [...sentences, ...acceptedAdvice.map(({id, text}) => ({text, descriptorIds: [id]}))];
}
