import type {Style} from '../style';
import {normalizeSearchText} from '../text';

/** What one code, style name or category name refers to. */
export interface StyleTerm {
  kind: 'code' | 'name' | 'category';
  /** A name that also heads a group (Specialty IPA, Fruit Beer) refers to its own style first, then to the group. */
  styles: Style[];
}

export interface StyleIndex {
  terms: Map<string, StyleTerm>;
  wordsByStyle: Map<Style, string[]>;
}

interface Word {
  key: string;
  endIndex: number;
}

/** Enough for the longest name, "Spice, Herb, or Vegetable Beer". */
const MAX_TERM_WORD_COUNT = 6;
const CONJUNCTIONS = ['and', 'or'];

/** Makes "Kölsch", "KOLSCH" and "Koelsch" equal, and "01A" and "1a". */
function normalizeWord(word: string): string {
  return normalizeSearchText(word)
    .replaceAll('ß', 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/^0(?=\d)/, '');
}

function readLeadingWords(text: string): Word[] {
  const words: Word[] = [];
  for (const match of text.matchAll(/[\p{L}\d]+/gu)) {
    const key = normalizeWord(match[0]);
    if (words.length === 0 || !CONJUNCTIONS.includes(key)) {
      words.push({key, endIndex: match.index + match[0].length});
    }
    if (words.length === MAX_TERM_WORD_COUNT) {
      break;
    }
  }
  return words;
}

function readWordKeys(text: string): string[] {
  return readLeadingWords(text).map(({key}) => key);
}

/** Ignores word boundaries ("21-A", "Barley Wine"), except between digits: "2 1A" is not 21A. */
function buildTermKey(wordKeys: readonly string[]): string {
  return wordKeys.join(' ').replace(/(\D) | (?=\D)/g, '$1');
}

export function buildStyleIndex(styles: readonly Style[]): StyleIndex {
  const terms = new Map<string, StyleTerm>();
  const addTerm = (text: string, term: StyleTerm): void => {
    terms.set(buildTermKey(readWordKeys(text)), term);
  };
  // Categories come first, so that a style with its category's name replaces it.
  for (const category of new Set(styles.map(style => style.category))) {
    addTerm(category, {kind: 'category', styles: styles.filter(style => style.category === category)});
  }
  for (const style of styles) {
    const stylesWithCode = styles.filter(({code}) => code === style.code);
    const variants = style.id === style.code ? stylesWithCode : [];
    const categoryStyles = styles.filter(({category}) => category === style.name);
    addTerm(style.code, {kind: 'code', styles: stylesWithCode});
    addTerm(style.name, {kind: 'name', styles: [...new Set([style, ...variants, ...categoryStyles])]});
  }
  return {terms, wordsByStyle: new Map(styles.map(style => [style, readWordKeys(style.name)]))};
}

/** Returns the longest term at the start of `text`, and the length of `text` that it covers. */
export function findLeadingTerm(text: string, styleIndex: StyleIndex): (StyleTerm & {length: number}) | null {
  const words = readLeadingWords(text);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const term = styleIndex.terms.get(buildTermKey(words.slice(0, wordCount).map(({key}) => key)));
    if (term) {
      return {...term, length: words[wordCount - 1]?.endIndex ?? 0};
    }
  }
  return null;
}

/** Returns the styles whose name has every word of `text` ("Stout"), or whose category number is `text` ("21"). */
export function findSimilarStyles(text: string, styleIndex: StyleIndex): Style[] {
  const wordKeys = readWordKeys(text);
  if (wordKeys.length === 0) {
    return [];
  }
  return [...styleIndex.wordsByStyle]
    .filter(([{code}, nameKeys]) => wordKeys.every(key => nameKeys.includes(key) || key === code.slice(0, -1)))
    .map(([style]) => style);
}
