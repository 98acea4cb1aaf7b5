import type {Assessment} from '../assessment';
import {getSectionAssessments, type Evaluation} from '../evaluation';
import type {DescriptorSection} from '../sections';
import {writeAppearance} from './appearanceSentences';
import {buildAttributeClauses} from './attributeClauses';
import {joinClauses} from './clause';
import {buildAbsenceClauses, buildFaultClauses, buildPerceptionClauses, isFaultFinding} from './findingClauses';
import {listFindings} from './findings';
import {buildSentence, createWriter, type Sentence} from './writer';

const MIN_PROMINENT_BITTERNESS = 3;

/** Whether `assessment` has a position in the order of intensity, instead of a fixed one in its section. */
function isRankedByIntensity(assessment: Assessment, assessments: readonly Assessment[]): boolean {
  const {descriptor, value} = assessment;
  if (descriptor.key === 'bitterness') {
    const isStrongest = assessments.every(
      other => other === assessment || other.scale.isOrdinal || other.value < value,
    );
    return value === 0 || value >= MIN_PROMINENT_BITTERNESS || isStrongest;
  }
  return descriptor.key === 'carbonation' ? value === 0 : descriptor.scaleId === 'intensity';
}

export function writeSection(evaluation: Evaluation, section: DescriptorSection): Sentence[] {
  const writer = createWriter(evaluation, section);
  const assessments = getSectionAssessments(evaluation, section);
  const attributes = assessments.filter(assessment => !isRankedByIntensity(assessment, assessments));
  const findings = listFindings(assessments.filter(assessment => !attributes.includes(assessment)));
  const faults = findings.filter(isFaultFinding);
  const perceptions = findings.filter(finding => finding.assessment.value > 0 && !isFaultFinding(finding));
  const absences = findings.filter(({assessment}) => assessment.value === 0);

  const attributeSentences =
    section === 'appearance'
      ? writeAppearance(writer, attributes)
      : joinClauses(buildAttributeClauses(writer, attributes));
  const findingSentences = joinClauses([
    ...buildPerceptionClauses(writer, perceptions, faults[0]?.assessment.value ?? 0),
    ...buildAbsenceClauses(writer, absences),
  ]);
  const faultFree = faults.length > 0 ? writer.sections.otherwiseFaultFree : writer.sections.faultFree;
  return [
    ...(section === 'flavor'
      ? [...findingSentences, ...attributeSentences]
      : [...attributeSentences, ...findingSentences]),
    ...joinClauses(buildFaultClauses(writer, faults)),
    ...(evaluation.faultFreeSections.includes(section)
      ? [buildSentence(writer.fillVariant(faultFree[section]), [`${section}.faults`])]
      : []),
  ];
}
