import {buildDescriptorFormSchema} from './customDescriptor';

const schema = buildDescriptorFormSchema([
  {section: 'flavor', name: 'Yuzu'},
  {section: 'flavor', name: 'Crème brûlée'},
]);

const parseForm = (name, section = 'flavor') => schema.safeParse({name, section, defaultAppropriate: null});

describe('buildDescriptorFormSchema', () => {
  it.each(['a', 'a'.repeat(40)])('accepts the name %s', name => {
    expect(parseForm(name).data).toEqual({name, section: 'flavor', defaultAppropriate: null});
  });

  it('trims the name', () => {
    expect(parseForm(' Lychee ').data.name).toBe('Lychee');
  });

  it('accepts a name that only another section has', () => {
    expect(parseForm('Yuzu', 'aroma').success).toBe(true);
  });

  it.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['41 characters', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ['a duplicate in lower case', 'yuzu', 'Flavor already has “Yuzu”.'],
    ['a duplicate with extra spaces', ' Crème  brûlée ', 'Flavor already has “Crème brûlée”.'],
    ['a duplicate with decomposed accents', 'Crème brûlée'.normalize('NFD'), 'Flavor already has “Crème brûlée”.'],
  ])('rejects %s', (_, name, message) => {
    expect(parseForm(name).error.issues).toMatchObject([{path: ['name'], message}]);
  });
});
