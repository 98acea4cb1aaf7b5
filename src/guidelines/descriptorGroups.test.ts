import {buildContext, buildCustomDescriptor, buildStyle} from '../../test/builders';
import {DESCRIPTOR_SECTIONS} from '../domain/sections';
import {buildTastingGroups} from './descriptorGroups';
import {findStyle, STYLES} from './styleCatalog';

function buildGroups(section, contextFields) {
  const {descriptors, style} = buildContext(contextFields);
  return buildTastingGroups(section, descriptors, style);
}

function findPrimaryGroup(key, contextFields) {
  return buildGroups('flavor', contextFields).primaryGroups.find(group => group.key === key);
}

const listKeys = items => items.map(({key}) => key);

describe('buildTastingGroups', () => {
  it.each([
    ['aroma', ['malt', 'hops', 'esters', 'faults']],
    ['flavor', ['malt', 'hops', 'esters', 'bitterness', 'balance', 'finish', 'faults']],
    ['mouthfeel', ['body', 'carbonation', 'warmth', 'creaminess', 'astringency', 'faults']],
  ])('returns in %s, for a style without ranges, the primary groups %j', (section, expectedKeys) => {
    expect(listKeys(buildGroups(section).primaryGroups)).toEqual(expectedKeys);
  });

  it('returns the groups that the style does not mention as secondary', () => {
    expect(listKeys(buildGroups('aroma').secondaryGroups)).toEqual([
      'phenols',
      'sourness',
      'ingredients',
      'wood',
      'other',
    ]);
  });

  it('asks for sourness like an attribute in a Lambic', () => {
    expect(listKeys(findPrimaryGroup('sourness', {style: findStyle('23D')}).mandatoryDescriptors)).toContain(
      'sourness',
    );
  });

  it('asks for roast after malt in an Irish Stout', () => {
    expect(listKeys(findPrimaryGroup('malt', {style: findStyle('15B')}).mandatoryDescriptors)).toEqual([
      'malt',
      'roast',
    ]);
  });

  it('offers the subdescriptors of the style first, in its order', () => {
    const style = buildStyle({expectations: {'flavor.herbal': {min: 0, max: 2}, 'flavor.floral': {min: 0, max: 2}}});

    expect(listKeys(findPrimaryGroup('hops', {style}).optionalDescriptors).slice(0, 3)).toEqual([
      'herbal',
      'floral',
      'citrus',
    ]);
  });

  it('offers a rejected subdescriptor last', () => {
    const style = buildStyle({inappropriate: ['flavor.citrus']});

    expect(findPrimaryGroup('hops', {style}).optionalDescriptors.at(-1).key).toBe('citrus');
  });

  it('shows at most 6 chips before More', () => {
    expect(findPrimaryGroup('hops', {style: findStyle('21A')}).initialChipCount).toBe(6);
  });

  it('keeps the order of faults when the style tolerates one', () => {
    const style = buildStyle({expectations: {'flavor.dms': {min: 0, max: 1}}});

    expect(listKeys(findPrimaryGroup('faults', {style}).optionalDescriptors).slice(0, 3)).toEqual([
      'acetaldehyde',
      'diacetyl',
      'dms',
    ]);
  });

  it('puts custom descriptors in a primary group of their own', () => {
    expect(findPrimaryGroup('custom', {customDescriptors: [buildCustomDescriptor('Yuzu')]})).toMatchObject({
      title: 'Your descriptors',
      optionalDescriptors: [{name: 'Yuzu'}],
      initialChipCount: 1,
    });
  });

  it('offers every descriptor exactly once for every style', () => {
    const expectedIds = [...buildContext().descriptors.keys()].sort();

    for (const style of STYLES) {
      const ids = DESCRIPTOR_SECTIONS.flatMap(section => Object.values(buildGroups(section, {style})).flat())
        .flatMap(group => [...group.mandatoryDescriptors, ...group.optionalDescriptors])
        .map(({id}) => id);
      expect(ids.sort()).toEqual(expectedIds);
    }
  });
});
