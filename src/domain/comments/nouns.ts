import {getAttributeId, type Descriptor} from '../descriptor';
import {joinWords, normalizeSearchText} from '../text';
import {groupItems, type Group} from './groupItems';
import {joinPhrases} from './template';

/** Returns `descriptor.term`. A custom term loses its final punctuation and is quoted if it contains any other. */
export function formatTerm({kind, term}: Descriptor): string {
  if (kind !== 'custom') {
    return term;
  }
  const text = term.replace(/[\s.,;:!?…]+$/, '').trim() || term;
  return /[.,;:!?…]/.test(text) ? `“${text}”` : text;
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

function formatOverallNoun(family: Group<Descriptor>): string {
  const [{group, section}] = family;
  if (group !== 'malt' && group !== 'hops' && group !== 'esters') {
    return formatTerm(family[0]);
  }
  const headNoun = {malt: 'malt', hops: 'hop', esters: 'ester'}[group];
  if (family.some(({kind}) => kind === 'attribute')) {
    const isOneSection = group !== 'esters' && family.every(descriptor => descriptor.section === section);
    return `${headNoun} ${isOneSection ? section : 'character'}`;
  }
  const terms = joinWords([...new Set(family.map(formatTerm))]);
  return group === 'esters' ? `${terms} character` : `${terms} ${headNoun} character`;
}

/** Names `descriptors` of any sections, each once, with mass nouns that are unambiguous outside their own comment. */
export function formatOverallNouns(descriptors: readonly Descriptor[]): string {
  const families = groupItems(descriptors, descriptor =>
    getAttributeId(descriptor) === null ? normalizeSearchText(descriptor.term) : descriptor.group,
  );
  return joinPhrases(families.map(formatOverallNoun));
}
