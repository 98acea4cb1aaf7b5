import type {DescriptorDefinition} from './definitions';

export const MALT_ATTRIBUTE: DescriptorDefinition = {
  key: 'malt',
  name: 'Malt',
  term: 'malt',
  reference: 'grain, bread, toast',
};
export const HOPS_ATTRIBUTE: DescriptorDefinition = {
  key: 'hops',
  name: 'Hops',
  term: 'hops',
  reference: 'flowers, herbs, citrus, pine',
};
export const ESTERS_ATTRIBUTE: DescriptorDefinition = {
  key: 'esters',
  name: 'Esters',
  term: 'esters',
  reference: 'fruitiness from the yeast',
};

export const APPEARANCE_ATTRIBUTES: DescriptorDefinition[] = [
  {key: 'color', name: 'Color', term: 'color', reference: 'straw to black', scaleId: 'color'},
  {key: 'clarity', name: 'Clarity', term: 'clarity', reference: 'haze, cloudiness', scaleId: 'clarity'},
  {key: 'head_size', name: 'Head size', term: 'head size', reference: 'height of the foam', scaleId: 'headSize'},
  {
    key: 'retention',
    name: 'Retention',
    term: 'head retention',
    reference: 'how long the foam lasts',
    scaleId: 'retention',
  },
  {key: 'head_color', name: 'Head color', term: 'head color', reference: 'shade of the foam', scaleId: 'headColor'},
  {
    key: 'head_texture',
    name: 'Head texture',
    term: 'head texture',
    reference: 'size of the bubbles',
    scaleId: 'headTexture',
  },
];

export const FLAVOR_ATTRIBUTES: DescriptorDefinition[] = [
  {key: 'bitterness', name: 'Bitterness', term: 'bitterness', reference: 'tonic water, black tea'},
  {
    key: 'balance',
    name: 'Balance',
    term: 'balance',
    reference: 'malt against bitterness or sourness',
    scaleId: 'balance',
  },
  {key: 'finish', name: 'Finish', term: 'finish', reference: 'dry or sweet after the swallow', scaleId: 'finish'},
];

export const MOUTHFEEL_ATTRIBUTES: DescriptorDefinition[] = [
  {key: 'body', name: 'Body', term: 'body', reference: 'weight, from water to cream', scaleId: 'body'},
  {key: 'carbonation', name: 'Carbonation', term: 'carbonation', reference: 'fizz, from flat to sparkling'},
  {key: 'warmth', name: 'Warmth', term: 'alcohol warmth', reference: 'glow of alcohol in the throat'},
  {key: 'creaminess', name: 'Creaminess', term: 'creaminess', reference: 'whole milk, mousse'},
  {key: 'astringency', name: 'Astringency', term: 'astringency', reference: 'over-steeped tea', isStrong: true},
];
