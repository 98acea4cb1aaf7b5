import type {Descriptor} from '../domain/descriptor';
import {normalizeSearchText} from '../domain/text';

/** Hyphens are dropped, so "lightstruck" finds Light-struck. */
function normalizeText(text: string): string {
  return normalizeSearchText(text).replace(/-/g, '');
}

/** Returns the descriptors that match by name, then those that match by everyday reference. */
export function searchDescriptors(descriptors: readonly Descriptor[], query: string): Descriptor[] {
  const words = normalizeText(query).split(/\s+/);
  const containsWords = (text: string): boolean => {
    const normalizedText = normalizeText(text);
    // The stem finds "butter" from "buttery" and "skunk" from "skunky".
    return words.every(word => normalizedText.includes(word.length > 4 ? word.replace(/[sy]$/, '') : word));
  };
  const nameMatches = descriptors.filter(({name}) => containsWords(name));
  const otherMatches = descriptors.filter(
    descriptor =>
      !nameMatches.includes(descriptor) &&
      containsWords(`${descriptor.name} ${descriptor.term} ${descriptor.reference}`),
  );
  return [...nameMatches, ...otherMatches];
}
