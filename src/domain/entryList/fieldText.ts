/** A hyphen or a period is a separator only before a space, so "-5 °C lagered" and ".5 oz" stay whole. */
const LEADING_SEPARATORS = /^(?:[\s,;:|–—]|[-./](?=\s|$))+/;

export function trimLeadingSeparators(text: string): string {
  return text.replace(LEADING_SEPARATORS, '');
}

/** Returns `text` on one line, without leading separators and without quotes or parentheses around all of it. */
export function cleanFieldText(text: string): string {
  return trimLeadingSeparators(text)
    .split(/[\t\n]/)
    .map(part => part.trim())
    .filter(part => part !== '')
    .reduce((line, part) => (line === '' ? part : `${line}${/[,;:.]$/.test(line) ? '' : ','} ${part}`), '')
    .replace(/ {2,}/g, ' ')
    .replace(/^["“]([^"“”]*)["”]$|^\(([^()]*)\)$/, '$1$2');
}

/** Removes "#", and the `="007"` and `'007` notations that protect leading zeros in a spreadsheet. */
export function cleanEntryNumber(text: string): string {
  return cleanFieldText(text.trim().replace(/^=(?=")|^'/, '')).replace(/^# ?/, '');
}
