import {getNameKey} from '../domain/customDescriptor';
import {SCALES} from '../domain/scales';
import {BUILT_IN_DESCRIPTORS} from './descriptorCatalog';

const descriptors = [...BUILT_IN_DESCRIPTORS.values()];

describe('BUILT_IN_DESCRIPTORS', () => {
  it.each([
    ['aroma', ['malt', 'hops', 'esters']],
    ['appearance', ['color', 'clarity', 'head_size', 'retention', 'head_color', 'head_texture']],
    ['flavor', ['malt', 'hops', 'esters', 'bitterness', 'balance', 'finish']],
    ['mouthfeel', ['body', 'carbonation', 'warmth', 'creaminess', 'astringency']],
  ])('has in %s the attributes %j', (section, expectedKeys) => {
    const attributes = descriptors.filter(item => item.section === section && item.kind === 'attribute');

    expect(attributes.map(({key}) => key)).toEqual(expectedKeys);
  });

  it.each(['aroma', 'flavor'])('has the core subdescriptors and faults in %s', section => {
    const subdescriptorKeys = 'grainy bready caramel roast citrus pine floral banana clove smoke brett sourness acetic';
    const faultKeys = 'diacetyl dms acetaldehyde lightstruck metallic oxidized';
    const keys = `${subdescriptorKeys} ${faultKeys}`.split(' ');

    expect(keys.filter(key => !BUILT_IN_DESCRIPTORS.has(`${section}.${key}`))).toEqual([]);
  });

  it('has these ordinal descriptors, with these value counts', () => {
    const valueCounts = descriptors
      .filter(({scaleId}) => SCALES[scaleId].isOrdinal)
      .map(({key, scaleId}) => [key, SCALES[scaleId].labels.length]);

    expect(Object.fromEntries(valueCounts)).toEqual({
      color: 12,
      clarity: 4,
      head_color: 5,
      head_texture: 4,
      hue: 5,
      balance: 5,
      finish: 5,
      body: 5,
    });
  });

  it('has no name twice in a section', () => {
    const nameKeys = descriptors.map(getNameKey);

    expect(nameKeys.filter((key, index) => nameKeys.indexOf(key) !== index)).toEqual([]);
  });

  it('has at least 120 distinct descriptors in flavor', () => {
    const names = descriptors.filter(({section}) => section === 'flavor').map(({name}) => name);

    expect(new Set(names).size).toBeGreaterThanOrEqual(120);
  });

  it('has a reference for every descriptor', () => {
    expect(descriptors.filter(({reference}) => !reference)).toEqual([]);
  });

  it('has likely causes for every fault', () => {
    expect(descriptors.filter(({kind, likelyCauses}) => kind === 'fault' && !likelyCauses)).toEqual([]);
  });
});
