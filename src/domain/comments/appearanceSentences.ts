import {getValueLabel, listDescriptorIds, type Assessment} from '../assessment';
import {joinWords} from '../text';
import {buildAttributeClauses, formatRemark, isUnremarkable} from './attributeClauses';
import {joinClauses} from './clause';
import {getRemark, isAbsent} from './remark';
import {fillTemplate} from './template';
import {buildSentence, type Sentence, type Writer} from './writer';

/** The answers of one section to built-in descriptors, by descriptor key. */
type AssessmentsByKey = Partial<Record<string, Assessment>>;

function formatAdjective(writer: Writer, assessment: Assessment): string {
  const label = getValueLabel(assessment);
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
    head: headParts.map(getValueLabel).join(' '),
  };
  const singleVariants = beerParts.length > 0 ? beer : head;
  const variants = beerParts.length > 0 && headParts.length > 0 ? beerAndHead : singleVariants;
  return [buildSentence(writer.fillVariant(variants, slots), listDescriptorIds([...beerParts, ...headParts]))];
}

function writeFoam(writer: Writer, foamParts: Assessment[], {head_size, retention}: AssessmentsByKey): Sentence[] {
  const templates = writer.sections.appearance;
  const adjectives = foamParts.map(getValueLabel);
  const formatFoam = (noun: string): string =>
    head_size !== undefined && isAbsent(head_size) ? `any ${noun} that forms` : `the ${noun}`;
  const slots = {
    foam: formatFoam('foam'),
    describedFoam: formatFoam(`${adjectives.join(', ')} foam`),
    adjectives: joinWords(adjectives),
    retention: retention && templates.retentionByValue[retention.value],
  };
  if (retention === undefined) {
    return foamParts.length > 0
      ? [buildSentence(writer.fillVariant(templates.foam, slots), listDescriptorIds(foamParts))]
      : [];
  }
  const text = writer.fillVariant(foamParts.length > 0 ? templates.foamAndRetention : templates.retention, slots);
  return [buildSentence(text + formatRemark(writer, retention), listDescriptorIds([...foamParts, retention]))];
}

/** Returns no sentence for an answer that the description of the beer, the head or the foam states. */
function writeRemarkable(writer: Writer, assessment: Assessment | undefined): Sentence[] {
  if (assessment === undefined || (getRemark(assessment) === null && !isAbsent(assessment))) {
    return [];
  }
  if (!isAbsent(assessment)) {
    return joinClauses(buildAttributeClauses(writer, [assessment]));
  }
  const {absentHead, missingHead} = writer.sections.appearance;
  const text = writer.fillVariant(getRemark(assessment) === 'missing' ? missingHead : absentHead);
  return [buildSentence(text, listDescriptorIds([assessment]))];
}

/** Describes the beer, then its head. An attribute with a remark leaves the description for a sentence of its own. */
export function writeAppearance(writer: Writer, assessments: readonly Assessment[]): Sentence[] {
  const answers: AssessmentsByKey = Object.fromEntries(assessments.map(answer => [answer.descriptor.key, answer]));
  const {color, clarity, hue, head_size: headSize, head_color: headColor, head_texture: texture} = answers;
  const beerParts = [color, clarity, hue].filter(isUnremarkable);
  const headParts = isUnremarkable(headSize) ? [headSize, headColor].filter(isUnremarkable) : [];
  const foamParts = [headColor, texture].filter(isUnremarkable).filter(part => !headParts.includes(part));
  // The color opens the comment, in the description or with its remark.
  const [clarityBefore, clarityAfter] = isUnremarkable(color) ? [undefined, clarity] : [clarity, undefined];
  return [
    ...writeRemarkable(writer, color),
    ...writeRemarkable(writer, clarityBefore),
    ...writeBeerAndHead(writer, beerParts, headParts),
    ...writeRemarkable(writer, clarityAfter),
    ...writeRemarkable(writer, headSize),
    ...writeRemarkable(writer, headColor),
    ...writeFoam(writer, foamParts, answers),
  ];
}
