export const REPLACEMENT_CHARACTER = '\ufffd';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

export function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d)/, '');
}

/** Returns `text` without case, accents and surrounding white space, for comparison. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text).toLowerCase().trim();
}

/** Joins `items` as English prose: "a, b and c". */
export function joinWords(items: readonly string[], conjunction = 'and'): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `details` into one line. */
export function joinDetails(details: readonly (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Compares by code unit, which is chronological for ISO dates and far faster than `localeCompare` on Hermes. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
