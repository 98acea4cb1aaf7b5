import {fillTemplate, joinPhrases} from './template';

test.each([
  ['Altbier', 'an Altbier'],
  ['IPA Argenta', 'an IPA Argenta'],
  ['Oud Bruin', 'an Oud Bruin'],
  ['European Lager', 'a European Lager'],
  ['Kölsch', 'a Kölsch'],
])('fillTemplate adds the article to %s', (style, expected) => {
  expect(fillTemplate('{a style}', {style})).toBe(expected);
});

test('fillTemplate selects the plural form when isPlural is true', () => {
  expect(fillTemplate('{nouns} {leads|lead}', {nouns: 'esters'}, true)).toBe('esters lead');
});

test('fillTemplate keeps braces in a slot value as text', () => {
  expect(fillTemplate('no {nouns}', {nouns: '{level} $&'})).toBe('no {level} $&');
});

test('fillTemplate throws for a slot without a value', () => {
  expect(() => fillTemplate('no {nouns}', {})).toThrow('slots has no value for "nouns"');
});

test('joinPhrases adds a serial comma when a phrase is a list', () => {
  expect(joinPhrases(['oak', 'plum and fig esters', 'vanilla'])).toBe('oak, plum and fig esters, and vanilla');
});
