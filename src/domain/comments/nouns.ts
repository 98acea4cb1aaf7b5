import {getAttributeId, type Descriptor} from '../descriptor';
import {groupItems, type Group} from '../groupItems';
import {joinWords, normalizeSearchText} from '../text';
import {joinPhrases} from './template';

/** Returns `descriptor.term`. A custom term can be any part of speech, so it is quoted in front of a mass noun. */
export function formatTerm({kind, term}: Descriptor): string {
  return kind === 'custom' ? `“${term.replace(/[\s.,;:!?…]+$/, '').trim() || term}” character` : term;
}

/** Returns the noun of an attribute with the terms of `modifiers` in front: "citrus and pine hop aroma". */
export function formatAttributeNoun({key, section, term}: Descriptor, modifiers: readonly Descriptor[]): string {
  const noun = key === 'hops' ? `hop ${section}` : term;
  if (modifiers.length === 0) {
    return key === 'esters' ? 'fruity esters' : noun;
  }
  return `${joinWords(modifiers.map(formatTerm))} ${noun}`;
}

/** Returns the noun of `descriptors` apart from their attribute. More than one must share an attribute. */
export function formatNoun(descriptors: Group<Descriptor>, conjunction = 'and'): string {
  const [descriptor] = descriptors;
  const terms = joinWords(descriptors.map(formatTerm), conjunction);
  if (getAttributeId(descriptor) === null) {
    return descriptor.kind === 'attribute' ? formatAttributeNoun(descriptor, []) : terms;
  }
  if (descriptor.group === 'esters') {
    return `${terms} esters`;
  }
  return `${terms} ${descriptor.group === 'hops' ? 'hop' : 'malt'} character`;
}

function formatOverallNoun(descriptors: Group<Descriptor>): string {
  const [{group, section}] = descriptors;
  if (group !== 'malt' && group !== 'hops' && group !== 'esters') {
    return formatTerm(descriptors[0]);
  }
  const headNoun = {malt: 'malt', hops: 'hop', esters: 'ester'}[group];
  const terms = new Set(descriptors.filter(({kind}) => kind === 'subdescriptor').map(formatTerm));
  if (terms.size > 0) {
    const modifier = joinWords([...terms]);
    return group === 'esters' ? `${modifier} character` : `${modifier} ${headNoun} character`;
  }
  const isOneSection = group !== 'esters' && descriptors.every(descriptor => descriptor.section === section);
  return `${headNoun} ${isOneSection ? section : 'character'}`;
}

/** Names `descriptors` of any sections, each once, with mass nouns that are unambiguous outside their own comment. */
export function formatOverallNouns(descriptors: readonly Descriptor[]): string {
  const descriptorGroups = groupItems(descriptors, descriptor =>
    getAttributeId(descriptor) === null ? normalizeSearchText(descriptor.term) : descriptor.group,
  );
  return joinPhrases(descriptorGroups.map(formatOverallNoun));
}
