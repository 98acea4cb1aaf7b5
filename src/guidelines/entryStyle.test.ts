import {findUnknownStyleId, getStyleLabel, getStyleProfile} from './entryStyle';

test.each([
  ['21A', null, '21A American IPA'],
  ['21B-black-ipa', null, '21B Black IPA'],
  ['27A-sahti', null, '27A Sahti'],
  ['29A', '15B', '29A Fruit Beer (base: 15B Irish Stout)'],
  ['21A', '15B', '21A American IPA'],
  ['99Z', null, '99Z Unknown style'],
])('getStyleLabel returns, for %s on base %s, "%s"', (styleId, baseStyleId, expectedLabel) => {
  expect(getStyleLabel({styleId, baseStyleId})).toBe(expectedLabel);
});

test.each([
  ['29A', '15B', {name: 'Fruit Beer', baseStyleName: 'Irish Stout', isOpenEnded: false}],
  ['29A', null, {name: 'Fruit Beer', baseStyleName: null, isOpenEnded: true}],
  ['29A', '99Z', {name: 'Fruit Beer', baseStyleName: null, isOpenEnded: true}],
  ['21A', '15B', {name: 'American IPA', baseStyleName: null, isOpenEnded: false}],
  ['99Z', null, {name: 'Unknown style', baseStyleName: null, isOpenEnded: true}],
])('getStyleProfile returns, for %s on base %s, %j', (styleId, baseStyleId, expectedFields) => {
  expect(getStyleProfile({styleId, baseStyleId})).toMatchObject(expectedFields);
});

test.each([
  ['29A', '15B', null],
  ['99Z', null, '99Z'],
  ['29A', '99Z', '99Z'],
  ['21A', '99Z', null],
])('findUnknownStyleId returns, for %s on base %s, %s', (styleId, baseStyleId, expectedId) => {
  expect(findUnknownStyleId({styleId, baseStyleId})).toBe(expectedId);
});
