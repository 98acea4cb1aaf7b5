import {getValueLabel, listDescriptorIds, type Assessment} from '../assessment';
import {groupItems, type Group} from '../groupItems';
import {joinWords} from '../text';
import type {Clause} from './clause';
import {getRemark, isAbsent} from './remark';
import type {Slots} from './template';
import {ATTRIBUTE_WORDING} from './templates/attributeWording';
import type {Writer} from './writer';

/** Whether `assessment` is an answer that can share a clause, because it needs no remark and no negation. */
export function isUnremarkable(assessment: Assessment | undefined): assessment is Assessment {
  return assessment !== undefined && getRemark(assessment) === null && !isAbsent(assessment);
}

/** Returns the remark on `assessment` as the end of a sentence, or '' if it has none. */
export function formatRemark(writer: Writer, assessment: Assessment): string {
  const {remarks, targetRemark} = writer.sections;
  const remark = getRemark(assessment);
  if (remark === null) {
    return '';
  }
  if (remark === 'approved' || remark === 'inappropriate') {
    return writer.fillVariant(remarks[remark]);
  }
  const direction = remark === 'tooHigh' ? 'tooHigh' : 'tooLow';
  const target = ATTRIBUTE_WORDING[assessment.descriptor.key]?.targets?.[direction];
  return target === undefined ? writer.fillVariant(remarks[direction]) : writer.fillVariant(targetRemark, {target});
}

function formatComplement(assessment: Assessment): string {
  const label = getValueLabel(assessment);
  return ATTRIBUTE_WORDING[assessment.descriptor.key]?.complements?.[label] ?? label;
}

function buildSlots(group: Group<Assessment>): Slots {
  const joinAnswers = (separator: string): string =>
    joinWords(
      group.map(assessment => {
        const {key, term} = assessment.descriptor;
        return `the ${ATTRIBUTE_WORDING[key]?.subject ?? term}${separator}${formatComplement(assessment)}`;
      }),
    );
  return {
    ...Object.fromEntries(group.map(assessment => [assessment.descriptor.key, formatComplement(assessment)])),
    clauses: joinAnswers(' is '),
    phrases: joinAnswers(' '),
  };
}

function buildClause(writer: Writer, group: Group<Assessment>): Clause {
  const {statement, statementContinuation, statementsByKeys} = writer.sections;
  const [first] = group;
  const variants = statementsByKeys[group.map(({descriptor}) => descriptor.key).join(' ')] ?? statement;
  return {
    descriptorIds: listDescriptorIds(group),
    writeMain: () => writer.fillVariant(variants, buildSlots(group)) + formatRemark(writer, first),
    writeContinuation: () => writer.fillVariant(statementContinuation, buildSlots(group)) + formatRemark(writer, first),
    isContinuable: group.length === 1 && isUnremarkable(first),
  };
}

/** States `assessments`, none of them absent, in order. Consecutive answers without a remark share a clause. */
export function buildAttributeClauses(writer: Writer, assessments: readonly Assessment[]): Clause[] {
  const countRemarksBefore = (assessment: Assessment): number =>
    assessments.slice(0, assessments.indexOf(assessment)).filter(getRemark).length;
  const groups = groupItems(assessments, assessment =>
    isUnremarkable(assessment) ? countRemarksBefore(assessment) : assessment,
  );
  return groups.map(group => buildClause(writer, group));
}
