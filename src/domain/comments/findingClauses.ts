import {getValueLabel, type Assessment} from '../assessment';
import {groupItems, type Group} from '../groupItems';
import {joinWords} from '../text';
import {formatRemark} from './attributeClauses';
import type {Clause} from './clause';
import type {Finding} from './findings';
import {joinPhrases, type Slots, type Variants} from './template';
import type {Relation} from './templateSet';
import type {Writer} from './writer';

const MAX_FINDINGS_PER_CLAUSE = 4;
const MAX_FAULTS_PER_CLAUSE = 2;
const MAX_ABSENCES_PER_CLAUSE = 5;

const LOW_INTENSITY = 1;

/** Whether `finding` belongs at the end of the comment. */
export function isFaultFinding({assessment, remark}: Finding): boolean {
  return assessment.value > 0 && (assessment.descriptor.kind === 'fault' || remark === 'inappropriate');
}

function isPlural(group: Group<Finding>): boolean {
  return group.length > 1 || group[0].assessment.descriptor.group === 'esters';
}

function listStatedIds(group: Group<Finding>): string[] {
  return group.flatMap(({descriptorIds}) => descriptorIds);
}

/** Findings share a clause when one intensity and one remark are true of them all and none holds a list itself. */
function groupFindings(findings: readonly Finding[], maxSize: number): Group<Finding>[] {
  const getKey = (finding: Finding): unknown =>
    finding.details.length > 0 || finding.noun.includes(' and ')
      ? finding
      : `${finding.assessment.value} ${finding.remark}`;
  return groupItems(findings, getKey, maxSize);
}

/** Returns "moderate toasty notes and low caramel notes". */
function formatDetails(details: readonly Assessment[]): string {
  const sortedDetails = [...details].sort((first, second) => second.value - first.value);
  const phrases = groupItems(sortedDetails, ({value}) => value).map(
    group => `${getValueLabel(group[0])} ${joinWords(group.map(({descriptor}) => descriptor.term))} notes`,
  );
  return joinPhrases(phrases);
}

/** Repeats `level` only where that is short: "low malt and low oak", but "low levels of malt, oak and vanilla". */
function formatLevelsAndNouns(level: string, nouns: readonly string[]): string {
  const maxRepeatCount = level.includes(' ') ? 1 : 2;
  return nouns.length > maxRepeatCount
    ? `${level} levels of ${joinPhrases(nouns)}`
    : joinPhrases(nouns.map(noun => `${level} ${noun}`));
}

function buildSlots(group: Group<Finding>, nouns = group.map(({noun}) => noun)): Slots {
  const level = getValueLabel(group[0].assessment);
  const subject = `the ${joinPhrases(nouns)}`;
  const complement = `${['', 'both '][group.length - 1] ?? 'all '}${level}`;
  return {
    levelsAndNouns: formatLevelsAndNouns(level, nouns),
    clauses: `${subject} ${isPlural(group) ? 'are' : 'is'} ${complement}`,
    phrases: `${subject} ${complement}`,
  };
}

function writeFindings(writer: Writer, group: Group<Finding>, variants: Variants, detailVariants: Variants): string {
  const [{assessment, details}] = group;
  const text = writer.fillVariant(variants, buildSlots(group), isPlural(group)) + formatRemark(writer, assessment);
  return details.length > 0
    ? text + writer.fillVariant(detailVariants, {details: formatDetails(details)}, isPlural(group))
    : text;
}

/** Only a low intensity is in the background, and only aromas and flavors are in front of one another. */
function getRelation({value, descriptor: {section}}: Assessment, previous: Assessment): Relation {
  if (value === previous.value || section === 'appearance' || section === 'mouthfeel') {
    return 'alongside';
  }
  return value === LOW_INTENSITY ? 'background' : 'weaker';
}

/** States what was perceived and is not a fault. `maxFaultValue` is the intensity of the section's strongest fault. */
export function buildPerceptionClauses(writer: Writer, findings: readonly Finding[], maxFaultValue: number): Clause[] {
  const {opening, strongest, following, continuations, statement, statementContinuation, details} = writer.sections;
  const groups = groupFindings(findings, MAX_FINDINGS_PER_CLAUSE);
  return groups.map((group, index) => {
    const [{assessment, remark}] = group;
    const descriptorIds = listStatedIds(group);
    const hasDetails = group[0].details.length > 0;
    // Wording such as "leads" or "in the background" would clash with the remark.
    if (remark !== null) {
      return {
        descriptorIds,
        writeMain: () => writeFindings(writer, group, statement, details.afterRemark),
        writeContinuation: hasDetails
          ? undefined
          : () => writeFindings(writer, group, statementContinuation, details.afterRemark),
        isContinuable: false,
      };
    }
    const previous = groups[index - 1]?.[0].assessment;
    const next = groups[index + 1]?.[0].assessment;
    const relation = previous && getRelation(assessment, previous);
    const isStrongest = next && getRelation(next, assessment) !== 'alongside' && assessment.value >= maxFaultValue;
    const openingVariants = isStrongest ? strongest : opening[assessment.descriptor.section];
    return {
      descriptorIds,
      writeMain: () => writeFindings(writer, group, relation ? following[relation] : openingVariants, details.main),
      writeContinuation: relation && (() => writeFindings(writer, group, continuations[relation], details.continued)),
      isContinuable: !hasDetails,
    };
  });
}

/** States what is absent, then what is absent although the style expects it. */
export function buildAbsenceClauses(writer: Writer, findings: readonly Finding[]): Clause[] {
  const {absent, absentContinuation, missing} = writer.sections;
  const sortedFindings = [...findings].sort(
    (first, second) => Number(first.remark !== null) - Number(second.remark !== null),
  );
  return groupItems(sortedFindings, ({remark}) => remark, MAX_ABSENCES_PER_CLAUSE).map(group => {
    const isMissing = group[0].remark === 'missing';
    const nouns = group.map(({noun}) => noun);
    const slots = {nouns: joinPhrases(nouns, 'or'), expectedNouns: joinPhrases(nouns)};
    const writeClause = (variants: Variants): string => writer.fillVariant(variants, slots);
    return {
      descriptorIds: listStatedIds(group),
      writeMain: () => writeClause(isMissing ? missing : absent),
      writeContinuation: isMissing ? undefined : () => writeClause(absentContinuation),
      isContinuable: false,
    };
  });
}

function formatFaultNoun({noun, details, assessment: {descriptor}}: Finding): string {
  if (descriptor.kind === 'fault') {
    return `${noun} (${descriptor.reference})`;
  }
  return details.length > 0 ? `${noun} (${formatDetails(details)})` : noun;
}

export function buildFaultClauses(writer: Writer, findings: readonly Finding[]): Clause[] {
  const {faults, faultContinuation} = writer.sections;
  const groups = groupFindings(findings, MAX_FAULTS_PER_CLAUSE);
  return groups.map((group, index) => {
    const [{remark}] = group;
    const writeClause = (variants: Variants): string =>
      writer.fillVariant(variants, buildSlots(group, group.map(formatFaultNoun)), isPlural(group));
    return {
      descriptorIds: listStatedIds(group),
      writeMain: () => writeClause(remark === null || remark === 'missing' ? faults.tolerated : faults[remark]),
      writeContinuation: () => writeClause(faultContinuation),
      isContinuable: groups[index + 1]?.[0].remark === remark,
    };
  });
}
