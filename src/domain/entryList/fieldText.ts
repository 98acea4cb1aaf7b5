/** A hyphen or a period before a digit is not a separator, so "-5 °C" and ".5 oz" stay whole. */
const LEADING_SEPARATORS = /^(?:[\s,;:|/–—]|[-.](?!\d))+/;
/** Excludes 1.042, which may be a table number and an entry number. */
const FORMATTED_INTEGER = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:[.,]00?)?$/;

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

/** Removes "#" and what a spreadsheet adds: `="007"`, `'007`, and number formats such as 1,042 and 1042.00. */
export function cleanEntryNumber(text: string): string {
  const entryNumber = cleanFieldText(text.trim().replace(/^=(?=")|^'/, '')).replace(/^# ?/, '');
  return FORMATTED_INTEGER.exec(entryNumber)?.[1]?.replace(/\D/g, '') ?? entryNumber;
}
