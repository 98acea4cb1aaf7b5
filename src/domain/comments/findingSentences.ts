import type {Assessment} from '../assessment';
import {joinWords} from '../text';
import type {Finding} from './findings';
import {groupItems, type Group} from './groupItems';
import {getLabel} from './nouns';
import {fillTemplate, joinPhrases, type Slots, type Variants} from './template';
import {buildSentence, type Sentence, type Writer} from './writer';

const MAX_FINDINGS_PER_SENTENCE = 3;
const MAX_FAULTS_PER_SENTENCE = 2;
const MAX_ABSENCES_PER_SENTENCE = 5;

/** Whether `finding` belongs at the end of the comment. */
export function isFaultFinding({assessment, remark}: Finding): boolean {
  return assessment.value > 0 && (assessment.descriptor.kind === 'fault' || remark === 'inappropriate');
}

function isCustom({assessment}: Finding): boolean {
  return assessment.descriptor.kind === 'custom';
}

function isPlural(group: Group<Finding>): boolean {
  return group.length > 1 || group[0].assessment.descriptor.group === 'esters';
}

function listDescriptorIds(group: Group<Finding>): string[] {
  return group.flatMap(({descriptorIds}) => descriptorIds);
}

/** Findings share a sentence when one intensity and one remark are true of them all and none holds a list itself. */
function groupFindings(findings: readonly Finding[], maxSize: number): Group<Finding>[] {
  const getKey = (finding: Finding): unknown =>
    finding.details.length > 0 || finding.noun.includes(' and ')
      ? finding
      : `${finding.assessment.value} ${finding.remark} ${isCustom(finding)}`;
  return groupItems(findings, getKey, maxSize);
}

function formatDetails(writer: Writer, details: readonly Assessment[]): string {
  const sortedDetails = [...details].sort((first, second) => second.value - first.value);
  const phrases = groupItems(sortedDetails, ({value}) => value).map(group =>
    fillTemplate(writer.sections.detail, {
      level: getLabel(group[0]),
      terms: joinWords(group.map(({descriptor}) => descriptor.term)),
    }),
  );
  return joinPhrases(phrases);
}

function buildSlots(group: Group<Finding>, nouns: readonly string[]): Slots {
  const level = getLabel(group[0].assessment);
  return {
    level,
    nouns: joinPhrases(nouns),
    levelsAndNouns: joinPhrases(nouns.map(noun => `${level} ${noun}`)),
    both: ['', 'both '][group.length - 1] ?? 'all ',
  };
}

function writeStatement(writer: Writer, group: Group<Finding>, variants: Variants): Sentence {
  const [{remark, details}] = group;
  const {custom, suffixes, detailSuffix} = writer.sections;
  const slots = buildSlots(
    group,
    group.map(({noun}) => noun),
  );
  let text = writer.fillVariant(isCustom(group[0]) ? custom : variants, slots, isPlural(group));
  if (remark !== null && remark !== 'missing') {
    text += writer.fillVariant(suffixes[remark], slots, isPlural(group));
  }
  if (details.length > 0) {
    text += writer.fillVariant(detailSuffix, {details: formatDetails(writer, details)}, isPlural(group));
  }
  return buildSentence(text, listDescriptorIds(group));
}

/** States what was perceived and is not a fault. `maxOtherValue` is the highest intensity outside `findings`. */
export function writePerceptions(writer: Writer, findings: readonly Finding[], maxOtherValue: number): Sentence[] {
  const {neutral, strongest, equal, weaker} = writer.sections;
  const groups = groupFindings(findings, MAX_FINDINGS_PER_SENTENCE);
  return groups.map((group, index) => {
    const {value, descriptor} = group[0].assessment;
    const previousValue = groups[index - 1]?.[0].assessment.value;
    const nextValue = groups[index + 1]?.[0].assessment.value;
    if (descriptor.section === 'appearance' || descriptor.section === 'mouthfeel') {
      return writeStatement(writer, group, neutral[descriptor.section]);
    }
    if (previousValue !== undefined) {
      return writeStatement(writer, group, value === previousValue ? equal : weaker);
    }
    const isStrongest = nextValue !== undefined && value > nextValue && value >= maxOtherValue;
    return writeStatement(writer, group, isStrongest ? strongest : neutral[descriptor.section]);
  });
}

export function writeAbsences(writer: Writer, findings: readonly Finding[]): Sentence[] {
  const {absent, missing} = writer.sections;
  return groupItems(findings, ({remark}) => remark, MAX_ABSENCES_PER_SENTENCE).map(group => {
    const nouns = joinPhrases(
      group.map(({noun}) => noun),
      'or',
    );
    const text = writer.fillVariant(group[0].remark === 'missing' ? missing : absent, {nouns}, isPlural(group));
    return buildSentence(text, listDescriptorIds(group));
  });
}

function formatFaultNoun(writer: Writer, {noun, details, assessment: {descriptor}}: Finding): string {
  if (descriptor.kind === 'fault') {
    return `${noun} (${descriptor.reference})`;
  }
  return details.length > 0 ? `${noun} (${formatDetails(writer, details)})` : noun;
}

export function writeFaults(writer: Writer, findings: readonly Finding[]): Sentence[] {
  const {custom, faults} = writer.sections;
  return groupFindings(findings, MAX_FAULTS_PER_SENTENCE).map(group => {
    const [first] = group;
    if (isCustom(first)) {
      return writeStatement(writer, group, custom);
    }
    const variants = first.remark === null || first.remark === 'missing' ? faults.tolerated : faults[first.remark];
    const slots = buildSlots(
      group,
      group.map(finding => formatFaultNoun(writer, finding)),
    );
    return buildSentence(writer.fillVariant(variants, slots, isPlural(group)), listDescriptorIds(group));
  });
}
