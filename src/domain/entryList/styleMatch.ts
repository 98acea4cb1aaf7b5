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

/** Whether `term` starts the special ingredients, as in "29A Irish Stout with cherries" or "25B, Belgian ale yeast". */
function isDeclarationTerm(term: StyleTerm, candidates: readonly Style[]): boolean {
  const isBaseStyle =
    candidates.every(style => style.acceptsBaseStyle) && term.styles.some(style => !style.acceptsBaseStyle);
  return term.kind === 'category' || isBaseStyle;
}

/** Extends `length` over the bracket or quote that closes "American IPA (21A)". */
function splitText(text: string, length: number): Pick<StyleMatch, 'styleText' | 'remainder'> {
  const endIndex = /^[)\]"”]/.test(text.slice(length)) ? length + 1 : length;
  return {styleText: cleanFieldText(text.slice(0, endIndex)), remainder: cleanFieldText(text.slice(endIndex))};
}

function matchUnknownStyle(text: string, styleIndex: StyleIndex): StyleMatch {
  const [field = ''] = text.split(FIELD_SEPARATOR, 1);
  return {
    isRecognized: false,
    styleText: cleanFieldText(field),
    style: null,
    candidates: findSimilarStyles(field, styleIndex),
    remainder: cleanFieldText(text.slice(field.length)),
  };
}

/** Reads the style at the start of `sourceText`. Each further code or name narrows it down or contradicts it. */
export function matchStyle(sourceText: string, styleIndex: StyleIndex): StyleMatch {
  const text = trimLeadingSeparators(sourceText);
  const firstTerm = findLeadingTerm(text, styleIndex);
  if (firstTerm === null) {
    return matchUnknownStyle(text, styleIndex);
  }

  const terms = [firstTerm];
  let {styles: candidates, length} = firstTerm;
  while (terms.length < MAX_TERM_COUNT) {
    const term = findLeadingTerm(text.slice(length), styleIndex);
    // A term inside a compound, as in "21A IPA-style hops", is part of the ingredients.
    if (term === null || (term.kind === 'category' && /^-\p{L}/u.test(text.slice(length + term.length)))) {
      break;
    }
    const commonStyles = candidates.filter(style => term.styles.includes(style));
    if (commonStyles.length === 0 && isDeclarationTerm(term, candidates)) {
      break;
    }
    if (commonStyles.length === 0) {
      const {styleText, remainder} = splitText(text, length + term.length);
      // In "21A, Cream Ale yeast" the contradicting name may be part of the ingredients, so they keep it.
      const isMidPhrase = /^ [\p{L}\d]/u.test(text.slice(length + term.length));
      return {
        isRecognized: true,
        styleText,
        style: null,
        candidates: [...candidates, ...term.styles],
        remainder: isMidPhrase ? splitText(text, length).remainder : remainder,
      };
    }
    candidates = commonStyles;
    length += term.length;
    terms.push(term);
  }

  const namedStyles = terms.flatMap(({kind, styles}) => (kind === 'name' ? styles.slice(0, 1) : []));
  const style = candidates.length === 1 ? candidates[0] : namedStyles.find(named => candidates.includes(named));
  const isRecognized = terms.some(({kind}) => kind !== 'category');
  return {isRecognized, style: style ?? null, candidates, ...splitText(text, length)};
}
