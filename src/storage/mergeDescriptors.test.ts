import {mergeDescriptors} from './mergeDescriptors';

const buildDescriptor = (id, name, section = 'flavor') => ({id, name, section});

test('mergeDescriptors adds the same name in another section', () => {
  const merge = mergeDescriptors([buildDescriptor('1', 'Yuzu')], [buildDescriptor('2', 'Yuzu', 'aroma')]);

  expect(merge.addedDescriptors).toEqual([{id: '2', name: 'Yuzu', section: 'aroma'}]);
});

test('mergeDescriptors adds nothing for a stored id with another name', () => {
  const merge = mergeDescriptors([buildDescriptor('1', 'Kumquat')], [buildDescriptor('1', 'Yuzu')]);

  expect(merge).toEqual({addedDescriptors: [], replacementIds: new Map()});
});

test('mergeDescriptors keeps two descriptors apart whose names are equal only through a rename', () => {
  const merge = mergeDescriptors(
    [buildDescriptor('1', 'Lime')],
    [buildDescriptor('1', 'Yuzu'), buildDescriptor('2', 'Lime')],
  );

  expect(merge.addedDescriptors).toEqual([{id: '2', name: 'Lime (restored)', section: 'flavor'}]);
});
