import type {Evaluation} from '../evaluation';
import type {Section} from '../sections';
import {capitalizeText} from '../text';
import {fillTemplate, hashText, type Slots, type Variants} from './template';
import type {TemplateSet} from './templateSet';
import {TEMPLATE_SETS} from './templateSets';

export interface Sentence {
  text: string;
  /** The answers that the sentence states. */
  descriptorIds: string[];
}

/** Selects and fills the templates of one comment. */
export interface Writer extends TemplateSet {
  fillVariant(variants: Variants, slots?: Slots, isPlural?: boolean): string;
}

/** Differs between the sections that use the same templates. */
const VARIANT_OFFSETS: Record<Section, number> = {aroma: 0, flavor: 1, mouthfeel: 2, appearance: 0, overall: 0};

/**
 * The entry id selects the first variant. Each later use and each later section advances to the next one, so neither a
 * long comment nor Aroma and Flavor with equal answers repeat a phrasing.
 */
export function createWriter({entryId, position}: Evaluation, section: Section): Writer {
  const useCounts = new Map<Variants, number>();
  return {
    ...TEMPLATE_SETS[position],
    fillVariant(variants, slots = {}, isPlural = false) {
      const useCount = useCounts.get(variants) ?? 0;
      useCounts.set(variants, useCount + 1);
      const index = (hashText(entryId + variants[0]) + VARIANT_OFFSETS[section] + useCount) % variants.length;
      return fillTemplate(variants[index] ?? variants[0], slots, isPlural);
    },
  };
}

export function buildSentence(text: string, descriptorIds: string[] = []): Sentence {
  return {text: `${capitalizeText(text)}.`, descriptorIds};
}
