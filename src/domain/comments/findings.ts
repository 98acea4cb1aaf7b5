import type {Assessment} from '../assessment';
import {getAttributeId} from '../descriptor';
import {joinWords} from '../text';
import {groupItems, type Group} from './groupItems';
import {formatAttributeNoun, formatNoun, formatTerm} from './nouns';
import {getRemark, isOffStyle, type Remark} from './remark';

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
  const descriptorIds = assessments.map(({descriptor}) => descriptor.id);
  return {assessment, remark: getRemark(assessment), noun, details, descriptorIds};
}

/** Whether the remark on `attribute` can stand for `subdescriptor` too. */
function canFold(subdescriptor: Assessment, attribute: Assessment): boolean {
  if (isOffStyle(subdescriptor)) {
    return subdescriptor.value === attribute.value && getRemark(subdescriptor) === getRemark(attribute);
  }
  return subdescriptor.value > 0 === attribute.value > 0;
}

function buildAttributeFinding(attribute: Assessment, folded: Assessment[], hasOtherCharacter: boolean): Finding {
  if (attribute.value === 0) {
    const noun = formatAttributeNoun(attribute.descriptor, []);
    const terms = folded.map(({descriptor}) => formatTerm(descriptor));
    const qualifier = terms.length > 0 ? ` (${joinWords([...terms, 'otherwise'], 'or')})` : '';
    return buildFinding([attribute, ...folded], `${hasOtherCharacter ? 'other ' : ''}${noun}${qualifier}`);
  }
  const equals = folded.filter(({value}) => value === attribute.value);
  // An off-style subdescriptor must stay in the noun, which is what the remark refers to.
  const modifiers = equals.filter((assessment, index) => index < MAX_MODIFIER_COUNT || isOffStyle(assessment));
  const noun = formatAttributeNoun(
    attribute.descriptor,
    modifiers.map(({descriptor}) => descriptor),
  );
  const details = folded.filter(assessment => !modifiers.includes(assessment));
  return buildFinding([attribute, ...folded], noun, details);
}

/** `assessments` are of one section, on the intensity scale. Returns the findings, strongest first. */
export function listFindings(assessments: readonly Assessment[]): Finding[] {
  const families = groupItems(assessments, ({descriptor}) => getAttributeId(descriptor) ?? descriptor.id);
  const findings = families.flatMap(family => {
    const attribute = family.find(({descriptor}) => descriptor.kind === 'attribute');
    const members = family.filter(assessment => assessment !== attribute);
    const folded = members.filter(member => attribute !== undefined && canFold(member, attribute));
    const separate = members.filter(member => !folded.includes(member));

    const separateFindings = groupItems(separate, member => `${member.value} ${getRemark(member)}`).map(group => {
      const [first, ...rest] = group;
      const conjunction = first.value === 0 ? 'or' : 'and';
      return buildFinding(
        group,
        formatNoun([first.descriptor, ...rest.map(({descriptor}) => descriptor)], conjunction),
      );
    });
    const hasOtherCharacter = separate.some(({value}) => value > 0);
    return attribute === undefined
      ? separateFindings
      : [buildAttributeFinding(attribute, folded, hasOtherCharacter), ...separateFindings];
  });
  return findings.sort((first, second) => second.assessment.value - first.assessment.value);
}
