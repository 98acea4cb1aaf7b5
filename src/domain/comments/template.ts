import {joinWords, removeAccents} from '../text';

/** Equivalent templates, of which the entry id selects one. */
export type Variants = readonly [string, ...string[]];

export type Slots = Partial<Record<string, string>>;

/** Matches `{slot}`, `{a slot}` (with its indefinite article) and `{singular|plural}`. */
const PLACEHOLDER_PATTERN = /\{(a )?(\w+)\}|\{([^{}|]*)\|([^{}]*)\}/g;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function addArticle(text: string): string {
  return `${/^(?!eu|uni)[aeiou]/i.test(removeAccents(text)) ? 'an' : 'a'} ${text}`;
}

/** Fills `template` in one pass, so braces in a value of `slots` stay text. */
export function fillTemplate(template: string, slots: Slots, isPlural = false): string {
  return template.replace(PLACEHOLDER_PATTERN, (_, article?: string, name?: string, singular = '', plural = '') => {
    if (name === undefined) {
      return isPlural ? plural : singular;
    }
    const value = slots[name];
    if (value === undefined) {
      throw new Error(`slots has no value for "${name}" in template "${template}"`);
    }
    return article === undefined ? value : addArticle(value);
  });
}

/** Returns the upper 16 bits of the FNV-1a hash of `text`; its lower bits are poorly distributed. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 16;
}

/** Like `joinWords`, with a serial comma where one of three or more `phrases` is itself a list. */
export function joinPhrases(phrases: readonly string[], conjunction = 'and'): string {
  const hasNestedList = phrases.length > 2 && phrases.some(phrase => / (and|or) /.test(phrase));
  return hasNestedList
    ? `${phrases.slice(0, -1).join(', ')}, ${conjunction} ${phrases.at(-1)}`
    : joinWords(phrases, conjunction);
}
