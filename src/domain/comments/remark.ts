import type {Assessment} from '../assessment';

/** What a comment says about an answer besides its value. `missing`: absent, and too low for the style. */
export type Remark = 'tooLow' | 'tooHigh' | 'missing' | 'inappropriate' | 'approved';

export function isAbsent({value, scale}: Assessment): boolean {
  return value === 0 && !scale.isOrdinal;
}

export function getRemark(assessment: Assessment): Remark | null {
  const {verdict, value, range, appropriate} = assessment;
  if (isAbsent(assessment)) {
    return verdict === 'tooLow' ? 'missing' : null;
  }
  switch (verdict) {
    case 'unspecified':
      return null;
    case 'inStyle':
      return appropriate === true ? 'approved' : null;
    case 'inappropriate':
      // "Out of place" would ask the brewer for less of what the style needs more of.
      return range !== null && value < range.min ? 'tooLow' : 'inappropriate';
    default:
      return verdict;
  }
}
