import type {Evaluation} from '../evaluation';
import {RATING_VALUES} from '../ratings';
import {listAdvice} from './advice';
import {listCauses, type Cause} from './causes';
import {formatOverallNouns} from './nouns';
import {getRemark, isAbsent} from './remark';
import {listStrengths} from './strengths';
import {fillTemplate, joinPhrases} from './template';
import {CAUSE_NAMES, GENERIC_CAUSE_NAMES} from './templates/causeNames';
import type {Rating} from './templateSet';
import {buildSentence, createWriter, type Sentence, type Writer} from './writer';

const MIN_FAVORABLE_RATING = 4;
const MAX_UNFAVORABLE_ACCURACY = 2;

function parseRating(value: number | null): Rating | undefined {
  return RATING_VALUES.find(rating => rating === value);
}

function isTechnicalFault({assessments: [{descriptor, verdict}]}: Cause): boolean {
  return descriptor.kind === 'fault' || (descriptor.group === 'sourness' && verdict === 'inappropriate');
}

function writeVerdict(writer: Writer, {style, overallRatings}: Evaluation, causes: readonly Cause[]): Sentence[] {
  const templates = writer.overall;
  const accuracy = parseRating(overallRatings.accuracy);
  const technical = parseRating(overallRatings.technical);
  const hasFault = causes.some(isTechnicalFault);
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
    technical >= MIN_FAVORABLE_RATING ? accuracy <= MAX_UNFAVORABLE_ACCURACY : accuracy >= MIN_FAVORABLE_RATING;
  const template = templates.accuracyAndTechnical[isContrasting ? 'contrasting' : 'agreeing'];
  const text = fillTemplate(template, {accuracy: accuracyText, technical: technicalText});
  return [buildSentence(text, ['accuracy', 'technical'])];
}

function getGenericCauseName({assessments}: Cause): string {
  const remark = getRemark(assessments[0]);
  if (assessments[0].descriptor.kind === 'custom') {
    return GENERIC_CAUSE_NAMES.custom;
  }
  if (remark === 'tooLow' || remark === 'missing') {
    return GENERIC_CAUSE_NAMES[assessments.every(isAbsent) ? 'missing' : 'tooLow'];
  }
  if (remark === 'tooHigh') {
    return GENERIC_CAUSE_NAMES.tooHigh;
  }
  return GENERIC_CAUSE_NAMES[assessments[0].descriptor.kind === 'fault' ? 'fault' : 'inappropriate'];
}

function formatCause(cause: Cause): string {
  const descriptors = cause.assessments.map(({descriptor}) => descriptor);
  // A name in CAUSE_NAMES claims the attribute, which may be unanswered when a subdescriptor shares its advice.
  const name = descriptors.some(({kind}) => kind === 'attribute') ? CAUSE_NAMES[cause.adviceId] : undefined;
  return name ?? fillTemplate(getGenericCauseName(cause), {nouns: formatOverallNouns(descriptors)});
}

function writeCauses(writer: Writer, causes: readonly Cause[]): Sentence[] {
  const [cause, secondCause] = causes.slice(0, 2).map(formatCause);
  if (cause === undefined) {
    return [];
  }
  const variants = secondCause === undefined ? writer.overall.onlyCause : writer.overall.mainCauses;
  return [buildSentence(writer.fillVariant(variants, {cause, secondCause}))];
}

export function writeOverall(evaluation: Evaluation): Sentence[] {
  const writer = createWriter(evaluation, 'overall');
  const causes = listCauses(evaluation);
  const strengths = listStrengths(evaluation.assessments);
  const intangibles = parseRating(evaluation.overallRatings.intangibles);

  const sentences = writeVerdict(writer, evaluation, causes);
  if (intangibles !== undefined) {
    sentences.push(buildSentence(writer.fillVariant(writer.overall.intangibles[intangibles]), ['intangibles']));
  }
  if (strengths.length > 0) {
    const text = writer.fillVariant(writer.overall.strengths, {nouns: joinPhrases(strengths)}, strengths.length > 1);
    sentences.push(buildSentence(text));
  }
  const acceptedAdvice = listAdvice(evaluation).filter(({id}) => evaluation.acceptedAdviceIds.includes(id));
  return [
    ...sentences,
    ...writeCauses(writer, causes),
    ...acceptedAdvice.map(({id, text}) => ({text, descriptorIds: [id]})),
  ];
}
