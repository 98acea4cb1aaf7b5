import {buildStyle} from '../../test/builders';
import {BUILT_IN_DESCRIPTORS} from '../guidelines/descriptorCatalog';
import {buildStyleProfile, getScale, isMandatoryDescriptor} from './style';

const stout = buildStyle({
  name: 'Stout',
  expectations: {'flavor.roast': {min: 2, max: 3}, 'flavor.balance': {min: 2, max: 4}},
  inappropriate: ['flavor.esters'],
  commonProblems: [{descriptorId: 'flavor.esters', threshold: 1, text: 'possible warm fermentation'}],
});

const mergeWithStout = fields => buildStyleProfile(buildStyle({acceptsBaseStyle: true, ...fields}), stout);

describe('buildStyleProfile', () => {
  it('inherits what the specialty does not list', () => {
    expect(mergeWithStout({expectations: {'flavor.cherry': {min: 0, max: 4}}})).toMatchObject({
      baseStyleName: 'Stout',
      isOpenEnded: false,
      expectations: {'flavor.cherry': {min: 0, max: 4}, 'flavor.roast': {min: 2, max: 3}},
      inappropriate: ['flavor.esters'],
      commonProblems: [{text: 'possible warm fermentation'}],
    });
  });

  it('replaces a range of the base with that of the specialty', () => {
    const {expectations} = mergeWithStout({expectations: {'flavor.roast': {min: 0, max: 1}}});

    expect(expectations['flavor.roast']).toEqual({min: 0, max: 1});
  });

  it('lifts the rejection and common problem of the base where the specialty has a range', () => {
    expect(mergeWithStout({expectations: {'flavor.esters': {min: 0, max: 4}}})).toMatchObject({
      inappropriate: [],
      commonProblems: [],
    });
  });

  it('drops a range of the base that the specialty lists as inappropriate', () => {
    expect(Object.keys(mergeWithStout({inappropriate: ['flavor.roast']}).expectations)).toEqual(['flavor.balance']);
  });

  it('drops the balance range of the base for a sour specialty', () => {
    expect(Object.keys(mergeWithStout({isSour: true}).expectations)).toEqual(['flavor.roast']);
  });

  it('is sour on a sour base', () => {
    expect(buildStyleProfile(buildStyle({acceptsBaseStyle: true}), buildStyle({isSour: true})).isSour).toBe(true);
  });

  it('is open-ended for a specialty without a base', () => {
    expect(buildStyleProfile(buildStyle({acceptsBaseStyle: true}), null).isOpenEnded).toBe(true);
  });

  it('ignores the base of a style that takes none', () => {
    const {baseStyleName, expectations} = buildStyleProfile(buildStyle(), stout);

    expect({baseStyleName, expectations}).toEqual({baseStyleName: null, expectations: {}});
  });
});

test.each([
  [false, ['very malty', 'malty', 'even', 'bitter', 'very bitter']],
  [true, ['very malty', 'malty', 'even', 'sour', 'very sour']],
])('getScale labels balance, when isSour is %s, %j', (isSour, expectedLabels) => {
  const profile = buildStyleProfile(buildStyle({isSour}), null);

  expect(getScale(BUILT_IN_DESCRIPTORS.get('flavor.balance'), profile).labels).toEqual(expectedLabels);
});

test.each([
  ['flavor.malt', 0, true],
  ['flavor.sourness', 2, true],
  ['flavor.sourness', 1, false],
])('isMandatoryDescriptor returns, for %s with minimum %i, %s', (id, min, expected) => {
  const profile = buildStyleProfile(buildStyle({expectations: {[id]: {min, max: 4}}}), null);

  expect(isMandatoryDescriptor(BUILT_IN_DESCRIPTORS.get(id), profile)).toBe(expected);
});
