import type {BadgeProps} from '../../components/Badge';
import type {Assessment} from '../../domain/assessment';
import type {Descriptor} from '../../domain/descriptor';
import type {Range, ScaleId} from '../../domain/scales';
import {isRejectedByStyle, type StyleProfile} from '../../domain/style';

/** Badge labels for a value below and above the range. Other scales use "Low" and "High". */
const DEVIATION_LABELS: Partial<Record<ScaleId, [below: string, above: string]>> = {
  color: ['Pale', 'Dark'],
  headColor: ['Pale', 'Dark'],
  clarity: ['Clear', 'Hazy'],
  balance: ['Malty', 'Bitter'],
  finish: ['Dry', 'Sweet'],
  body: ['Light', 'Full'],
};

export function getVerdictBadge({verdict, appropriate, descriptor}: Assessment): BadgeProps {
  const [belowLabel, aboveLabel] = DEVIATION_LABELS[descriptor.scaleId] ?? ['Low', 'High'];
  switch (verdict) {
    case 'inStyle':
      return {label: appropriate ? 'Appropriate' : 'In style', tone: 'inStyle', icon: 'check'};
    case 'unspecified':
      return {label: 'Noted', tone: 'neutral'};
    case 'tooLow':
      return {label: `${belowLabel} for style`, tone: 'offStyle', icon: 'arrowDown'};
    case 'tooHigh':
      return {label: `${aboveLabel} for style`, tone: 'offStyle', icon: 'arrowUp'};
    case 'inappropriate':
      return {label: appropriate === false ? 'Inappropriate' : 'Not in this style', tone: 'offStyle'};
  }
}

/** Returns the range to underline: the style's, or None alone for a descriptor that the style rejects. */
export function getDisplayedRange(descriptor: Descriptor, style: StyleProfile): Range | null {
  return isRejectedByStyle(descriptor, style) ? {min: 0, max: 0} : (style.expectations[descriptor.id] ?? null);
}
