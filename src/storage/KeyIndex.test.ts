import {KeyIndex} from './KeyIndex';

const KEYS = ['profile', 'entry/a/1', 'entry/ab/2', 'backup/entry/a/1@t', 'backup/entry/a/12@t', 'backup/profile@t'];

test.each([
  ['', KEYS],
  ['entry/a/', ['entry/a/1']],
  ['backup/entry/a/1@', ['backup/entry/a/1@t']],
  ['backup/', ['backup/entry/a/1@t', 'backup/entry/a/12@t', 'backup/profile@t']],
])('findKeys(%j) returns the keys with that prefix', (prefix, expectedKeys) => {
  expect(new KeyIndex(KEYS).findKeys(prefix).sort()).toEqual([...expectedKeys].sort());
});

test('findParentPrefixes omits a prefix whose last key was removed', () => {
  const index = new KeyIndex(KEYS);

  index.removeKey('entry/a/1');

  expect(index.findParentPrefixes('entry/')).toEqual(['entry/ab/']);
});
