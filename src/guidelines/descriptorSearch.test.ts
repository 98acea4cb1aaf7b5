import {buildCustomDescriptor} from '../../test/builders';
import {BUILT_IN_DESCRIPTORS} from './descriptorCatalog';
import {searchDescriptors} from './descriptorSearch';

const descriptors = [
  ...[...BUILT_IN_DESCRIPTORS.values()].filter(({section}) => section === 'aroma'),
  buildCustomDescriptor('Crème brûlée', {section: 'aroma'}),
];

const listNames = query => searchDescriptors(descriptors, query).map(({name}) => name);

describe('searchDescriptors', () => {
  it.each([
    ['butter', 'Diacetyl'],
    ['Buttery', 'Diacetyl'],
    ['DIAC', 'Diacetyl'],
    ['skunky', 'Light-struck'],
    ['lightstruck', 'Light-struck'],
    ['light struck', 'Light-struck'],
    ['green apples', 'Acetaldehyde'],
    ['oxidation', 'Oxidized'],
    ['creme', 'Crème brûlée'],
  ])('lists, for "%s", %s first', (query, expectedName) => {
    expect(listNames(query)[0]).toBe(expectedName);
  });

  it('lists a match by name before matches by reference', () => {
    expect(listNames('peach')).toEqual(['Peach', 'Stone fruit', 'Apricot']);
  });

  it.each(['zzz', '(*'])('returns nothing for "%s"', query => {
    expect(listNames(query)).toEqual([]);
  });
});
