export const DESCRIPTOR_SECTIONS = ['aroma', 'appearance', 'flavor', 'mouthfeel'] as const;
export const SECTIONS = [...DESCRIPTOR_SECTIONS, 'overall'] as const;

export type DescriptorSection = (typeof DESCRIPTOR_SECTIONS)[number];
export type Section = (typeof SECTIONS)[number];

export const SECTION_LABELS: Record<Section, string> = {
  aroma: 'Aroma',
  appearance: 'Appearance',
  flavor: 'Flavor',
  mouthfeel: 'Mouthfeel',
  overall: 'Overall',
};

export const MAX_SECTION_SCORES: Record<Section, number> = {
  aroma: 12,
  appearance: 3,
  flavor: 20,
  mouthfeel: 5,
  overall: 10,
};

export const MAX_TOTAL = 50;

export function mapSections<Value>(getValue: (section: Section) => Value): Record<Section, Value> {
  return {
    aroma: getValue('aroma'),
    appearance: getValue('appearance'),
    flavor: getValue('flavor'),
    mouthfeel: getValue('mouthfeel'),
    overall: getValue('overall'),
  };
}

export function sumSections(getValue: (section: Section) => number): number {
  return SECTIONS.reduce((sum, section) => sum + getValue(section), 0);
}
