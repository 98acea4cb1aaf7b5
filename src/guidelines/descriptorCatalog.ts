import type {Descriptor, DescriptorGroup, DescriptorsById} from '../domain/descriptor';
import type {DescriptorSection} from '../domain/sections';
import * as attributes from './descriptors/attributes';
import type {DescriptorDefinition} from './descriptors/definitions';
import * as faults from './descriptors/faults';
import * as subdescriptors from './descriptors/subdescriptors';

type DefinitionList = [kind: Descriptor['kind'], group: DescriptorGroup | null, definitions: DescriptorDefinition[]];

const MALT_HOPS_AND_ESTERS: DefinitionList[] = [
  ['attribute', 'malt', [attributes.MALT_ATTRIBUTE]],
  ['subdescriptor', 'malt', subdescriptors.MALT],
  ['attribute', 'hops', [attributes.HOPS_ATTRIBUTE]],
  ['subdescriptor', 'hops', subdescriptors.HOPS],
  ['attribute', 'esters', [attributes.ESTERS_ATTRIBUTE]],
  ['subdescriptor', 'esters', subdescriptors.ESTERS],
];

const OTHER_AROMAS_AND_FLAVORS: DefinitionList[] = [
  ['subdescriptor', 'phenols', subdescriptors.PHENOLS],
  ['subdescriptor', 'sourness', subdescriptors.SOURNESS],
  ['subdescriptor', 'ingredients', subdescriptors.INGREDIENTS],
  ['subdescriptor', 'wood', subdescriptors.WOOD],
  ['subdescriptor', 'other', subdescriptors.OTHER],
  ['fault', 'faults', faults.AROMA_AND_FLAVOR_FAULTS],
];

function buildSectionDescriptors(section: DescriptorSection, lists: DefinitionList[]): Descriptor[] {
  return lists.flatMap(([kind, group, definitions]) =>
    definitions
      .filter(({isFlavorOnly}) => !isFlavorOnly || section === 'flavor')
      .map(({key, name, term, reference, isStrong, scaleId = 'intensity', likelyCauses = null}) => ({
        id: `${section}.${key}`,
        key,
        section,
        kind,
        group,
        name,
        term,
        reference,
        scaleId,
        defaultAppropriate: kind !== 'fault' && !isStrong,
        likelyCauses,
      })),
  );
}

/** In catalog order: the order of the tasting screen. */
export const BUILT_IN_DESCRIPTORS: DescriptorsById = new Map(
  [
    ...buildSectionDescriptors('aroma', [...MALT_HOPS_AND_ESTERS, ...OTHER_AROMAS_AND_FLAVORS]),
    ...buildSectionDescriptors('appearance', [
      ['attribute', null, attributes.APPEARANCE_ATTRIBUTES],
      ['subdescriptor', 'visual', subdescriptors.VISUAL],
      ['fault', 'faults', faults.APPEARANCE_FAULTS],
    ]),
    ...buildSectionDescriptors('flavor', [
      ...MALT_HOPS_AND_ESTERS,
      ['attribute', null, attributes.FLAVOR_ATTRIBUTES],
      ...OTHER_AROMAS_AND_FLAVORS,
    ]),
    ...buildSectionDescriptors('mouthfeel', [
      ['attribute', null, attributes.MOUTHFEEL_ATTRIBUTES],
      ['subdescriptor', 'palate', subdescriptors.PALATE],
      ['fault', 'faults', faults.MOUTHFEEL_FAULTS],
    ]),
  ].map(descriptor => [descriptor.id, descriptor]),
);
