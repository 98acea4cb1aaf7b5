import {buildStyle} from '../../../test/builders';
import {parseEntryList} from './parseEntryList';

const STYLES = [
  ['1A', 'American Light Lager', 'Standard American Beer'],
  ['1C', 'Cream Ale', 'Standard American Beer'],
  ['5B', 'Kölsch', 'Pale Bitter European Beer'],
  ['6A', 'Märzen', 'Amber Malty European Lager'],
  ['10A', 'Weissbier', 'German Wheat Beer'],
  ['15B', 'Irish Stout', 'Irish Beer'],
  ['17D', 'English Barley Wine', 'Strong British Ale'],
  ['20B', 'American Stout', 'American Porter and Stout'],
  ['21A', 'American IPA', 'IPA'],
  ['21B-black-ipa', 'Black IPA', 'IPA'],
  ['21B', 'Specialty IPA', 'IPA'],
  ['29A', 'Fruit Beer', 'Fruit Beer'],
  ['29B', 'Fruit and Spice Beer', 'Fruit Beer'],
  ['30A', 'Spice, Herb, or Vegetable Beer', 'Spiced Beer'],
  ['X2', 'IPA Argenta', 'Local Styles'],
].map(([id, name, category]) =>
  buildStyle({id, code: id.split('-')[0], name, category, acceptsBaseStyle: /^(29|30)/.test(id)}),
);

function parseStyle(styleText) {
  return parseEntryList(`1042 ${styleText}`, STYLES).rows[0];
}

test.each([
  ['21A', '21A'],
  ['01A', '1A'],
  ['21-A', '21A'],
  ['21 a', '21A'],
  ['x2', 'X2'],
  ['kolsch', '5B'],
  ['KOELSCH', '5B'],
  ['Ko\u0308lsch', '5B'],
  ['Marzen', '6A'],
  ['Weißbier', '10A'],
  ['English Barleywine', '17D'],
  ['Fruit & Spice Beer', '29B'],
  ['Spice, Herb or Vegetable Beer', '30A'],
  ['IPA Argenta', 'X2'],
  ['American IPA (21A)', '21A'],
  ['IPA: American IPA', '21A'],
  ['Fruit Beer', '29A'],
  ['Fruit Beer: Fruit and Spice Beer', '29B'],
  ['21B Black IPA', '21B-black-ipa'],
  ['21B, Black IPA', '21B-black-ipa'],
  ['Specialty IPA: Black IPA', '21B-black-ipa'],
  ['21B Specialty IPA', '21B'],
])('parseEntryList resolves the style "%s" to %s', (styleText, styleId) => {
  expect(parseStyle(styleText)).toMatchObject({styleId, candidateStyleIds: [], specialInfo: ''});
});

test.each([
  ['21B', ['21B-black-ipa', '21B']],
  ['21A Irish Stout', ['21A', '15B']],
  ['29A Spice, Herb, or Vegetable Beer', ['29A', '30A']],
  ['IPA', ['21A', '21B-black-ipa', '21B']],
  ['Stout', ['15B', '20B']],
  ['Barley Wine', ['17D']],
  ['29', ['29A', '29B']],
  ['Hefeweizen', []],
  ['2 1A', []],
])('parseEntryList leaves the style "%s" unresolved with the candidates %j', (styleText, candidateStyleIds) => {
  expect(parseStyle(styleText)).toMatchObject({styleText, styleId: null, candidateStyleIds});
});

test.each([
  ['29A Irish Stout with cherries', '29A', 'Irish Stout with cherries'],
  ['21A, Irish beer yeast', '21A', 'Irish beer yeast'],
  ['21A IPA-style hops', '21A', 'IPA-style hops'],
  ['21A, Cream Ale yeast', null, 'Cream Ale yeast'],
  ['Hefeweizen, banana', null, 'banana'],
  ['30A Spice, Herb, or Vegetable Beer, ginger, lime', '30A', 'ginger, lime'],
  ['29A, .5 oz zest', '29A', '.5 oz zest'],
])('parseEntryList splits "%s" into the style %s and the ingredients "%s"', (text, styleId, specialInfo) => {
  expect(parseStyle(text)).toMatchObject({styleId, specialInfo});
});
