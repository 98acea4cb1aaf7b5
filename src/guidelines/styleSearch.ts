import type {Style} from '../domain/style';
import {normalizeSearchText, removeLeadingZeros} from '../domain/text';

/** Returns a rank (lower is better), or null when some word of `words` matches nothing in `style`. */
function rankStyle(style: Style, words: readonly string[]): number | null {
  const code = style.code.toLowerCase();
  const name = normalizeSearchText(style.name);
  const matchesCodeOrName = (word: string): boolean => code.startsWith(removeLeadingZeros(word)) || name.includes(word);
  if (words.every(matchesCodeOrName)) {
    const query = words.join(' ');
    return query === code || query === name || query === code.slice(0, -1) ? 0 : 1;
  }
  const category = normalizeSearchText(style.category);
  return words.every(word => matchesCodeOrName(word) || category.includes(word)) ? 2 : null;
}

/** Matches code, name and category, ignoring case and accents. Styles of equal rank keep the order of `styles`. */
export function searchStyles(styles: readonly Style[], query: string): Style[] {
  const words = normalizeSearchText(query)
    .replace(/^(\d+)[ -]([a-g])$/, '$1$2')
    .split(/[\s.,:]+/)
    .filter(Boolean);
  const ranks = styles.map(style => rankStyle(style, words));
  return [0, 1, 2].flatMap(rank => styles.filter((_, index) => ranks[index] === rank));
}
