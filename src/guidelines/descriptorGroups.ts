import type {Descriptor, DescriptorGroup, DescriptorsById} from '../domain/descriptor';
import {groupItems, type Group} from '../domain/groupItems';
import type {DescriptorSection} from '../domain/sections';
import {isMandatoryDescriptor, isRejectedByStyle, type StyleProfile} from '../domain/style';

/** One card of a tasting step. */
export interface TastingGroup {
  key: string;
  /** Null when the group's attribute is its heading. */
  title: string | null;
  /** Asked as a row of segments: the attribute, and whatever the style requires. */
  mandatoryDescriptors: Descriptor[];
  /** Offered as chips: the style's own first, and those that it rejects last. */
  optionalDescriptors: Descriptor[];
  /** How many of `optionalDescriptors` precede More. */
  initialChipCount: number;
}

const GROUP_TITLES: Record<DescriptorGroup, string> = {
  malt: 'Malt',
  hops: 'Hops',
  esters: 'Esters',
  phenols: 'Phenols',
  sourness: 'Sourness and funk',
  ingredients: 'Special ingredients',
  wood: 'Wood and age',
  other: 'Alcohol and minerals',
  palate: 'Palate sensations',
  visual: 'Visual extras',
  faults: 'Faults',
  custom: 'Your descriptors',
};

const FAULT_TITLES: Partial<Record<DescriptorSection, string>> = {aroma: 'Off-aromas', flavor: 'Off-flavors'};

const MIN_INITIAL_CHIP_COUNT = 3;
const MAX_INITIAL_CHIP_COUNT = 6;
const INITIAL_FAULT_CHIP_COUNT = 8;

export function getGroupTitle({group, section, name}: Descriptor): string {
  if (group === null) {
    return name;
  }
  return group === 'faults' ? (FAULT_TITLES[section] ?? GROUP_TITLES.faults) : GROUP_TITLES[group];
}

function getGroupKey({group, key}: Descriptor): string {
  return group ?? key;
}

function buildGroup(descriptors: Group<Descriptor>, style: StyleProfile): TastingGroup {
  const [firstDescriptor] = descriptors;
  const key = getGroupKey(firstDescriptor);
  const expectedIds = Object.keys(style.expectations);
  const optionalDescriptors = descriptors.filter(descriptor => !isMandatoryDescriptor(descriptor, style));
  const expectedDescriptors = optionalDescriptors
    .filter(({id}) => expectedIds.includes(id))
    .sort((left, right) => expectedIds.indexOf(left.id) - expectedIds.indexOf(right.id));
  const otherDescriptors = optionalDescriptors
    .filter(descriptor => !expectedDescriptors.includes(descriptor))
    .sort((left, right) => Number(isRejectedByStyle(left, style)) - Number(isRejectedByStyle(right, style)));
  const initialChipCounts: Partial<Record<string, number>> = {
    faults: INITIAL_FAULT_CHIP_COUNT,
    custom: descriptors.length,
  };
  return {
    key,
    title: firstDescriptor.kind === 'attribute' ? null : getGroupTitle(firstDescriptor),
    mandatoryDescriptors: descriptors.filter(descriptor => isMandatoryDescriptor(descriptor, style)),
    // Faults keep catalog order, most common first, so that each has the same index in every style.
    optionalDescriptors: key === 'faults' ? optionalDescriptors : [...expectedDescriptors, ...otherDescriptors],
    initialChipCount:
      initialChipCounts[key] ??
      Math.min(MAX_INITIAL_CHIP_COUNT, Math.max(MIN_INITIAL_CHIP_COUNT, expectedDescriptors.length)),
  };
}

/**
 * Splits the descriptors of `section` into the groups that every beer of the style needs, and the secondary groups,
 * in which the style has no range other than 0..1.
 */
export function buildTastingGroups(
  section: DescriptorSection,
  descriptors: DescriptorsById,
  style: StyleProfile,
): {primaryGroups: TastingGroup[]; secondaryGroups: TastingGroup[]} {
  const sectionDescriptors = [...descriptors.values()].filter(descriptor => descriptor.section === section);
  const groups = groupItems(sectionDescriptors, getGroupKey).map(members => buildGroup(members, style));
  const isPrimary = ({key, mandatoryDescriptors, optionalDescriptors}: TastingGroup): boolean =>
    key === 'faults' ||
    key === 'custom' ||
    mandatoryDescriptors.length > 0 ||
    optionalDescriptors.some(({id}) => (style.expectations[id]?.max ?? 0) > 1 || style.expectations[id]?.min === 1);
  return {
    primaryGroups: groups.filter(isPrimary),
    secondaryGroups: groups.filter(group => !isPrimary(group)),
  };
}
