import type {Assessment} from '../assessment';
import {getSectionAssessments, type Evaluation} from '../evaluation';
import type {DescriptorSection} from '../sections';
import {writeAppearance} from './appearanceSentences';
import {writeClause, writeClausePair, type AssessmentsByKey} from './clauseSentences';
import {listFindings} from './findings';
import {isFaultFinding, writeAbsences, writeFaults, writePerceptions} from './findingSentences';
import {CLAUSE_KEYS} from './templateSet';
import {buildSentence, createWriter, type Sentence} from './writer';

function isClauseAnswer({descriptor, scale}: Assessment): boolean {
  return scale.isOrdinal || (descriptor.kind === 'attribute' && CLAUSE_KEYS.some(key => key === descriptor.key));
}

export function writeSection(evaluation: Evaluation, section: DescriptorSection): Sentence[] {
  const writer = createWriter(evaluation, section);
  const templates = writer.sections;
  const assessments = getSectionAssessments(evaluation, section);
  const answers: AssessmentsByKey = Object.fromEntries(
    assessments.filter(isClauseAnswer).map(assessment => [assessment.descriptor.key, assessment]),
  );
  const findings = listFindings(assessments.filter(assessment => !isClauseAnswer(assessment)));
  const faults = findings.filter(isFaultFinding);
  const perceptions = findings.filter(finding => finding.assessment.value > 0 && !isFaultFinding(finding));
  const absences = findings.filter(({assessment}) => assessment.value === 0);

  const bitternessValue = answers.bitterness?.value ?? 0;
  const bitterness = writeClause(writer, answers, 'bitterness');
  const isBitternessStrongest = bitternessValue > (perceptions[0]?.assessment.value ?? 0);
  const faultFree = faults.length > 0 ? templates.otherwiseFaultFree : templates.faultFree;

  // `answers` holds one section, so the writers of other sections' attributes return no sentence.
  return [
    ...writeAppearance(writer, answers),
    ...writeClausePair(writer, answers, ['body', 'carbonation'], templates.bodyAndCarbonation),
    ...(isBitternessStrongest ? bitterness : []),
    ...writePerceptions(writer, perceptions, Math.max(bitternessValue, faults[0]?.assessment.value ?? 0)),
    ...writeAbsences(writer, absences),
    ...(isBitternessStrongest ? [] : bitterness),
    ...writeClausePair(writer, answers, ['balance', 'finish'], templates.balanceAndFinish),
    ...writeFaults(writer, faults),
    ...(evaluation.faultFreeSections.includes(section)
      ? [buildSentence(writer.fillVariant(faultFree[section]), [`${section}.faults`])]
      : []),
  ];
}
