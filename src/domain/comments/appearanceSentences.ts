import type {Assessment} from '../assessment';
import {joinWords} from '../text';
import {formatClauseSuffix, isUnremarkable, writeClause, type AssessmentsByKey} from './clauseSentences';
import {getLabel} from './nouns';
import {isAbsent} from './remark';
import {fillTemplate, type Slots} from './template';
import type {ClauseKey} from './templateSet';
import {buildSentence, type Sentence, type Writer} from './writer';

function listIds(assessments: readonly Assessment[]): string[] {
  return assessments.map(({descriptor}) => descriptor.id);
}

function formatAdjective(writer: Writer, assessment: Assessment): string {
  const label = getLabel(assessment);
  if (assessment.descriptor.key === 'hue') {
    return fillTemplate(writer.sections.appearance.hue, {label});
  }
  return label === 'brilliant' ? 'brilliantly clear' : label;
}

function writeBeerAndHead(writer: Writer, beerParts: Assessment[], headParts: Assessment[]): Sentence[] {
  if (beerParts.length + headParts.length === 0) {
    return [];
  }
  const {beer, head, beerAndHead} = writer.sections.appearance;
  const adjectives = beerParts.map(part => formatAdjective(writer, part));
  const slots = {
    // The color "opaque black" already states the clarity "opaque".
    beer: joinWords(adjectives.filter(adjective => adjective !== 'opaque' || adjectives[0] !== 'opaque black')),
    head: headParts.map(getLabel).join(' '),
  };
  const singleVariants = beerParts.length > 0 ? beer : head;
  const variants = beerParts.length > 0 && headParts.length > 0 ? beerAndHead : singleVariants;
  return [buildSentence(writer.fillVariant(variants, slots), listIds([...beerParts, ...headParts]))];
}

function writeFoam(writer: Writer, answers: AssessmentsByKey, foamParts: Assessment[], slots: Slots): Sentence[] {
  const {foam, foamAndRetention} = writer.sections.appearance;
  const {retention} = answers;
  if (foamParts.length === 0) {
    return writeClause(writer, answers, 'retention', slots);
  }
  const foamSlots = {...slots, adjectives: foamParts.map(getLabel).join(' and ')};
  if (retention === undefined) {
    return [buildSentence(writer.fillVariant(foam, foamSlots), listIds(foamParts))];
  }
  const text = writer.fillVariant(foamAndRetention, foamSlots) + formatClauseSuffix(writer, retention, 'retention');
  return [buildSentence(text, listIds([...foamParts, retention]))];
}

/** Describes the beer, then its head. An attribute with a remark leaves the description for a sentence of its own. */
export function writeAppearance(writer: Writer, answers: AssessmentsByKey): Sentence[] {
  const {color, clarity, hue, head_size: headSize, head_color: headColor, head_texture: texture, retention} = answers;
  const hasPlainHead = isUnremarkable(headSize);
  const slots = {
    foam: headSize !== undefined && isAbsent(headSize) ? 'any foam that forms' : 'the foam',
    retention: retention && writer.sections.appearance.retention[retention.value],
  };
  const writeRemark = (key: ClauseKey): Sentence[] =>
    isUnremarkable(answers[key]) ? [] : writeClause(writer, answers, key, slots);

  const headParts = hasPlainHead ? [headSize, headColor] : [];
  const foamParts = hasPlainHead ? [texture] : [headColor, texture];
  return [
    ...writeRemark('color'),
    ...writeRemark('clarity'),
    ...writeBeerAndHead(writer, [color, clarity, hue].filter(isUnremarkable), headParts.filter(isUnremarkable)),
    ...writeRemark('head_size'),
    ...writeRemark('head_color'),
    ...writeFoam(writer, answers, foamParts.filter(isUnremarkable), slots),
  ];
}
