import {buildContext, buildCustomDescriptor, buildEvaluation, buildStyle} from '../../test/builders';
import {BUILT_IN_DESCRIPTORS} from '../guidelines/descriptorCatalog';
import {GOOD, VERY_GOOD} from './bands';
import {computeGuideBand, getBandMidpoint, isAboveGuideBand} from './guideBand';

const style = buildStyle({
  expectations: {
    'aroma.malt': {min: 1, max: 1},
    'aroma.hops': {min: 3, max: 4},
    'aroma.dms': {min: 0, max: 1},
    'appearance.color': {min: 0, max: 1},
    'appearance.head_size': {min: 2, max: 4},
    'appearance.retention': {min: 2, max: 4},
    'flavor.roast': {min: 2, max: 4},
  },
  inappropriate: ['aroma.esters'],
});

const buildRatings = (accuracy, technical, intangibles) => ({accuracy, technical, intangibles});
const markInappropriate = value => ({value, appropriate: false});
const getGuideBand = fields => computeGuideBand(buildEvaluation({style, ...fields}));

describe('computeGuideBand band', () => {
  it.each([
    [5, 5, 4, 'Outstanding'],
    [5, 4, 4, 'Excellent'],
    [4, 4, 3, 'Very Good'],
    [3, 3, 3, 'Very Good'],
    [3, 3, 2, 'Good'],
    [2, 2, 2, 'Fair'],
    [2, 1, 1, 'Problematic'],
  ])('is, for the ratings %i, %i and %i, %s', (accuracy, technical, intangibles, expectedLabel) => {
    expect(getGuideBand({overallRatings: buildRatings(accuracy, technical, intangibles)}).band.label).toBe(
      expectedLabel,
    );
  });

  it.each([
    ['a fault at 1', {'aroma.diacetyl': 1}, 'Very Good'],
    ['a fault at 2', {'aroma.diacetyl': 2}, 'Good'],
    ['a fault at 3', {'aroma.diacetyl': 3}, 'Fair'],
    ['a fault at 4', {'aroma.diacetyl': 4}, 'Fair'],
    ['a tolerated fault 1 step above its range', {'aroma.dms': 2}, 'Very Good'],
    ['a tolerated fault 2 steps above its range', {'aroma.dms': 3}, 'Good'],
    ['an absent descriptor with minimum 2', {'flavor.roast': 0}, 'Good'],
    ['an absent descriptor with minimum 3', {'aroma.hops': 0}, 'Fair'],
    ['an answer at 2 marked inappropriate', {'aroma.citrus': markInappropriate(2)}, 'Good'],
    ['several faults, of which the worst is at 2', {'aroma.diacetyl': 1, 'flavor.dms': 2, 'flavor.musty': 1}, 'Good'],
  ])('for %s', (_, answers, expectedLabel) => {
    expect(getGuideBand({answers}).band.label).toBe(expectedLabel);
  });

  it.each([
    ['an attribute above its range', {'aroma.malt': 4}],
    ['a faint required descriptor', {'aroma.hops': 1}],
    ['an absent descriptor with minimum 1', {'aroma.malt': 0}],
    ['an ordinal answer outside its range', {'appearance.color': 10}],
    ['an ordinal answer marked inappropriate', {'mouthfeel.body': markInappropriate(4)}],
    ['a tolerated fault in its range', {'aroma.dms': 1}],
    ['a fault marked appropriate', {'aroma.diacetyl': {value: 4, appropriate: true}}],
  ])('is not limited by %s', (_, answers) => {
    expect(getGuideBand({answers, overallRatings: buildRatings(5, 5, 5)}).band.label).toBe('Outstanding');
  });

  it('is the band of the deviation when that is lower', () => {
    expect(getGuideBand({answers: {'aroma.diacetyl': 2}, overallRatings: buildRatings(3, 3, 3)})).toEqual({
      band: {label: 'Good', min: 21, max: 29},
      reason: 'Moderate diacetyl usually places a beer in',
    });
  });

  it('is the band of the ratings when that is lower', () => {
    expect(getGuideBand({answers: {'aroma.diacetyl': 1}, overallRatings: buildRatings(2, 2, 2)})).toEqual({
      band: {label: 'Fair', min: 14, max: 20},
      reason: 'Your three overall ratings point to',
    });
  });

  it('is null without a deviation or all three ratings', () => {
    expect(getGuideBand({overallRatings: buildRatings(1, 1, null)})).toBeNull();
  });
});

describe('computeGuideBand reason', () => {
  it.each([
    [{'flavor.oxidized': 3}, 'Moderately high oxidation'],
    [{'aroma.dms': 2}, 'Moderate DMS'],
    [{'aroma.hops': 0}, 'A lack of hop aroma'],
    [{'flavor.roast': 0}, 'A lack of roasty malt character'],
    [{'appearance.head_size': 0}, 'A missing head'],
    [{'appearance.retention': 0}, 'A lack of head retention'],
    [{'aroma.esters': 2}, 'A moderate level of fruity esters is out of style, which'],
    [{'aroma.banana': 4}, 'A high level of banana esters is out of style, which'],
    [{'aroma.coffee': 1}, 'A low level of coffee-like malt character is out of style, which'],
    [{'appearance.head_size': markInappropriate(4)}, 'A huge head is out of style, which'],
    [{'appearance.retention': markInappropriate(3)}, 'Long head retention is out of style, which'],
  ])('for %j starts with "%s"', (answers, expectedStart) => {
    expect(getGuideBand({answers}).reason).toBe(`${expectedStart} usually places a beer in`);
  });

  it.each([
    ['Burnt tires', '“Burnt tires” character'],
    ['Buttery!', '“Buttery” character'],
  ])('has no verb that agrees with the custom name "%s"', (name, expectedNoun) => {
    const descriptor = buildCustomDescriptor(name, {defaultAppropriate: false});
    const {descriptors} = buildContext({customDescriptors: [descriptor]});

    expect(getGuideBand({answers: {[descriptor.id]: 2}, descriptors}).reason).toBe(
      `A moderate level of ${expectedNoun} is out of style, which usually places a beer in`,
    );
  });

  it('has a singular subject for every descriptor on the intensity scale', () => {
    const ids = [...BUILT_IN_DESCRIPTORS.values()].filter(({scaleId}) => scaleId === 'intensity').map(({id}) => id);
    const reasons = ids.flatMap(id => [
      getGuideBand({answers: {[id]: markInappropriate(2)}}).reason,
      getGuideBand({answers: {[id]: 0}, style: buildStyle({expectations: {[id]: {min: 2, max: 4}}})}).reason,
    ]);
    // A fault is its own subject, so its term must not be a plural. "-ness" is a mass noun.
    const singularSubject = /^(A lack of|A moderate level of) \S|^Moderate .*([^s]|ss|sis) usually places a beer in$/;

    expect(reasons.filter(reason => !singularSubject.test(reason))).toEqual([]);
  });
});

test.each([
  [30, true],
  [29, false],
  [13, false],
  [null, false],
])('isAboveGuideBand returns, for total %s and band Good, %s', (total, expected) => {
  expect(isAboveGuideBand(total, {band: GOOD, reason: ''})).toBe(expected);
});

test('getBandMidpoint returns 25 for Good and 33 for Very Good', () => {
  expect([GOOD, VERY_GOOD].map(getBandMidpoint)).toEqual([25, 33]);
});
