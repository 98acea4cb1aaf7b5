import {isOffStyle, listDescriptorIds, type Assessment} from '../assessment';
import {getAttributeId} from '../descriptor';
import {groupItems, type Group} from '../groupItems';
import {joinWords} from '../text';
import {formatAttributeNoun, formatNoun, formatTerm} from './nouns';
import {getRemark, isAbsent, type Remark} from './remark';

/** One noun phrase of a comment: an answer on the intensity scale, with the subdescriptors folded into it. */
export interface Finding {
  assessment: Assessment;
  remark: Remark | null;
  noun: string;
  /** Subdescriptors that are stated after `noun` with their own intensity. */
  details: Assessment[];
  descriptorIds: string[];
}

const MAX_MODIFIER_COUNT = 3;

function buildFinding(assessments: Group<Assessment>, noun: string, details: Assessment[] = []): Finding {
  const [assessment] = assessments;
  return {assessment, remark: getRemark(assessment), noun, details, descriptorIds: listDescriptorIds(assessments)};
}

/** Whether the remark on `attribute` can stand for `subdescriptor` too. */
function canFold(subdescriptor: Assessment, attribute: Assessment): boolean {
  if (isOffStyle(subdescriptor)) {
    return subdescriptor.value === attribute.value && getRemark(subdescriptor) === getRemark(attribute);
  }
  return isAbsent(subdescriptor) === isAbsent(attribute);
}

function buildAttributeFinding(
  attribute: Assessment,
  foldedMembers: Assessment[],
  hasPerceivedSubdescriptor: boolean,
): Finding {
  if (attribute.value === 0) {
    const noun = formatAttributeNoun(attribute.descriptor, []);
    const terms = foldedMembers.map(({descriptor}) => formatTerm(descriptor));
    const qualifier = terms.length > 0 ? ` (${joinWords([...terms, 'otherwise'], 'or')})` : '';
    // "No other malt" is idiomatic, but "the style calls for other malt" would mean a different kind.
    const determiner = isOffStyle(attribute) ? 'underlying ' : 'other ';
    return buildFinding(
      [attribute, ...foldedMembers],
      `${hasPerceivedSubdescriptor ? determiner : ''}${noun}${qualifier}`,
    );
  }
  // An off-style subdescriptor must stay in the noun, which is what the remark refers to.
  const modifiers = foldedMembers
    .filter(({value}) => value === attribute.value)
    .filter((assessment, index) => index < MAX_MODIFIER_COUNT || isOffStyle(assessment));
  const noun = formatAttributeNoun(
    attribute.descriptor,
    modifiers.map(({descriptor}) => descriptor),
  );
  const details = foldedMembers.filter(assessment => !modifiers.includes(assessment));
  return buildFinding([attribute, ...foldedMembers], noun, details);
}

/** `assessments` are of one section, on the intensity scale. Returns the findings, strongest first. */
export function listFindings(assessments: readonly Assessment[]): Finding[] {
  const attributeGroups = groupItems(assessments, ({descriptor}) => getAttributeId(descriptor) ?? descriptor.id);
  const findings = attributeGroups.flatMap(attributeGroup => {
    const attribute = attributeGroup.find(({descriptor}) => descriptor.kind === 'attribute');
    const members = attributeGroup.filter(assessment => assessment !== attribute);
    const foldedMembers = members.filter(member => attribute !== undefined && canFold(member, attribute));
    const separateMembers = members.filter(member => !foldedMembers.includes(member));

    const separateFindings = groupItems(separateMembers, member => `${member.value} ${getRemark(member)}`).map(
      group => {
        const [first, ...rest] = group;
        const conjunction = first.value === 0 ? 'or' : 'and';
        return buildFinding(
          group,
          formatNoun([first.descriptor, ...rest.map(({descriptor}) => descriptor)], conjunction),
        );
      },
    );
    const hasPerceivedSubdescriptor = separateMembers.some(({value}) => value > 0);
    return attribute === undefined
      ? separateFindings
      : [buildAttributeFinding(attribute, foldedMembers, hasPerceivedSubdescriptor), ...separateFindings];
  });
  return findings.sort((first, second) => second.assessment.value - first.assessment.value);
}
