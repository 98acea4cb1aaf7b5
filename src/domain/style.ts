import type {Descriptor} from './descriptor';
import {SCALES, type Range, type Scale} from './scales';

export interface CommonProblem {
  descriptorId: string;
  threshold: number;
  /** Matches values at or below `threshold` instead of at or above it. */
  isDeficiency?: boolean;
  text: string;
}

export interface Style {
  id: string;
  code: string;
  name: string;
  category: string;
  needsSpecialInfo: boolean;
  /** What the entrant should have declared. */
  specialInfoPrompt: string | null;
  acceptsBaseStyle: boolean;
  isSour: boolean;
  vitalStatistics: Record<'og' | 'fg' | 'ibu' | 'srm' | 'abv', Range> | null;
  /** Key order is the order in which the tasting screen offers subdescriptors. */
  expectations: Partial<Record<string, Range>>;
  inappropriate: string[];
  commonProblems: CommonProblem[];
}

/** What an entry is judged against: its style, merged with its base style. */
export interface StyleProfile extends Pick<
  Style,
  'name' | 'isSour' | 'expectations' | 'inappropriate' | 'commonProblems'
> {
  baseStyleName: string | null;
  /** A specialty style without a base style: only its own ranges and faults deduct. */
  isOpenEnded: boolean;
}

/** A style requires a descriptor whose range starts at this intensity or above. */
const REQUIRED_MIN_INTENSITY = 2;

export function buildStyleProfile(style: Style, baseStyle: Style | null): StyleProfile {
  const {name, isSour, expectations, inappropriate, commonProblems} = style;
  if (baseStyle === null || !style.acceptsBaseStyle) {
    const isOpenEnded = style.acceptsBaseStyle;
    return {name, isSour, expectations, inappropriate, commonProblems, baseStyleName: null, isOpenEnded};
  }

  const isInherited = (id: string): boolean => expectations[id] === undefined && !inappropriate.includes(id);
  const isSourProfile = isSour || baseStyle.isSour;
  const mergedExpectations = [
    ...Object.entries(expectations),
    ...Object.entries(baseStyle.expectations).filter(([id]) => isInherited(id)),
  ];
  return {
    name,
    baseStyleName: baseStyle.name,
    isOpenEnded: false,
    isSour: isSourProfile,
    expectations: Object.fromEntries(mergedExpectations.filter(([id]) => !(isSourProfile && id === 'flavor.balance'))),
    inappropriate: [...inappropriate, ...baseStyle.inappropriate.filter(isInherited)],
    commonProblems: [
      ...commonProblems,
      ...baseStyle.commonProblems.filter(({descriptorId}) => isInherited(descriptorId)),
    ],
  };
}

export function getScale(descriptor: Descriptor, style: StyleProfile): Scale {
  return style.isSour && descriptor.scaleId === 'balance' ? SCALES.sourBalance : SCALES[descriptor.scaleId];
}

export function isRequiredByStyle(descriptor: Descriptor, style: StyleProfile): boolean {
  const min = style.expectations[descriptor.id]?.min ?? 0;
  return !SCALES[descriptor.scaleId].isOrdinal && min >= REQUIRED_MIN_INTENSITY;
}

/** Whether any intensity above 0 is inappropriate, by the style's list or by the descriptor's default. */
export function isRejectedByStyle(descriptor: Descriptor, style: StyleProfile): boolean {
  if (style.inappropriate.includes(descriptor.id)) {
    return true;
  }
  // Astringency, the one attribute that is inappropriate by default, is a technical fault in the guidelines.
  const isDefaultIgnored = style.isOpenEnded && descriptor.kind === 'subdescriptor';
  return (
    style.expectations[descriptor.id] === undefined && !isDefaultIgnored && descriptor.defaultAppropriate === false
  );
}

/** Whether a complete sheet must answer `descriptor`. */
export function isMandatoryDescriptor(descriptor: Descriptor, style: StyleProfile): boolean {
  return descriptor.kind === 'attribute' || isRequiredByStyle(descriptor, style);
}

export function matchesThreshold({threshold, isDeficiency}: CommonProblem, value: number): boolean {
  return isDeficiency ? value <= threshold : value >= threshold;
}

export function formatStyleLabel({code, name}: Pick<Style, 'code' | 'name'>): string {
  return `${code} ${name}`.trim();
}
