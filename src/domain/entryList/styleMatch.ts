import type {Style} from '../style';
import {cleanFieldText, trimLeadingSeparators} from './fieldText';
import {findLeadingTerm, findSimilarStyles, type StyleIndex, type StyleTerm} from './styleIndex';

export interface StyleMatch {
  /** Whether the text starts with a code or a style's full name, even an ambiguous one. */
  isRecognized: boolean;
  styleText: string;
  /** Null for an unknown or ambiguous style. */
  style: Style | null;
  candidates: Style[];
  /** The text after the style. */
  remainder: string;
}

/** Enough for a code, a category, a name and a variant. */
const MAX_TERM_COUNT = 4;
const FIELD_SEPARATOR = /[\t\n,;|]| [-–—] /;

/** In "29A Irish Stout with cherries", the second style is part of the declaration and contradicts nothing. */
function isBaseStyleTerm(term: StyleTerm, candidates: readonly Style[]): boolean {
  return candidates.some(style => style.acceptsBaseStyle) && term.styles.some(style => !style.acceptsBaseStyle);
}

function matchUnknownStyle(text: string, index: StyleIndex): StyleMatch {
  const [field = ''] = text.split(FIELD_SEPARATOR, 1);
  return {
    isRecognized: false,
    styleText: cleanFieldText(field),
    style: null,
    candidates: findSimilarStyles(field, index),
    remainder: cleanFieldText(text.slice(field.length)),
  };
}

/** Reads the style at the start of `sourceText`. Each further code or name narrows it down or contradicts it. */
export function matchStyle(sourceText: string, index: StyleIndex): StyleMatch {
  const text = trimLeadingSeparators(sourceText);
  const firstTerm = findLeadingTerm(text, index);
  if (firstTerm === null) {
    return matchUnknownStyle(text, index);
  }

  const terms = [firstTerm];
  let {styles: candidates, length} = firstTerm;
  let isContradictory = false;
  while (terms.length < MAX_TERM_COUNT && !isContradictory) {
    const term = findLeadingTerm(text.slice(length), index);
    if (term === null) {
      break;
    }
    const commonStyles = candidates.filter(style => term.styles.includes(style));
    isContradictory = commonStyles.length === 0;
    if (isContradictory && (term.kind === 'category' || isBaseStyleTerm(term, candidates))) {
      isContradictory = false;
      break;
    }
    candidates = isContradictory ? [...candidates, ...term.styles] : commonStyles;
    length += term.length;
    terms.push(term);
  }

  // The bracket or quote that closes "American IPA (21A)" belongs to the style.
  length += /^[)\]"”]/.test(text.slice(length)) ? 1 : 0;
  const isNamed = terms.some(({kind}) => kind === 'name');
  const style = !isContradictory && (isNamed || candidates.length === 1) ? (candidates[0] ?? null) : null;
  return {
    isRecognized: terms.some(({kind}) => kind !== 'category'),
    styleText: cleanFieldText(text.slice(0, length)),
    style,
    candidates,
    remainder: cleanFieldText(text.slice(length)),
  };
}
