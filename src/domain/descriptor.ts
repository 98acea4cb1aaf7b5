import type {ScaleId} from './scales';
import type {DescriptorSection} from './sections';

/** The groups that list subdescriptors, faults or custom descriptors. */
export type DescriptorGroup =
  | 'malt'
  | 'hops'
  | 'esters'
  | 'phenols'
  | 'sourness'
  | 'ingredients'
  | 'wood'
  | 'other'
  | 'palate'
  | 'visual'
  | 'faults'
  | 'custom';

export interface Descriptor {
  /** `<section>.<key>` */
  id: string;
  /** Shared by the aroma and the flavor descriptor of the same name. */
  key: string;
  section: DescriptorSection;
  kind: 'attribute' | 'subdescriptor' | 'fault' | 'custom';
  /** Null for an attribute without subdescriptors. */
  group: DescriptorGroup | null;
  /** Label of its control. */
  name: string;
  /** Its spelling inside a sentence. */
  term: string;
  /** Everyday reference in lower case, also matched by search. Empty for a custom descriptor. */
  reference: string;
  scaleId: ScaleId;
  /** Applies when the style does not list the descriptor. Null: the judge must choose. */
  defaultAppropriate: boolean | null;
  /** Note text for a fault. */
  likelyCauses: string | null;
}

export type DescriptorsById = ReadonlyMap<string, Descriptor>;

/** Returns the id of the attribute that heads the group of `descriptor`, if the group has one. */
export function getAttributeId({kind, section, group}: Descriptor): string | null {
  const hasAttribute = kind === 'subdescriptor' && (group === 'malt' || group === 'hops' || group === 'esters');
  return hasAttribute ? `${section}.${group}` : null;
}
