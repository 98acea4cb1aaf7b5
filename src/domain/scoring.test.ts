import {buildEvaluation, buildStyle} from '../../test/builders';
import {computeSuggestedScore} from './scoring';

const style = buildStyle({
  expectations: {
    'aroma.hops': {min: 3, max: 4},
    'appearance.color': {min: 0, max: 1},
    'flavor.bitterness': {min: 3, max: 4},
  },
});

describe('computeSuggestedScore', () => {
  it.each([
    ['aroma', {'aroma.hops': 3}, 12],
    ['appearance', {'appearance.color': 0}, 3],
    ['flavor', {'flavor.bitterness': 4}, 20],
    ['mouthfeel', {'mouthfeel.body': 2}, 5],
    ['aroma', {'aroma.diacetyl': 4}, 10],
    ['aroma', {'aroma.hops': 2}, 12],
    ['aroma', {'aroma.hops': 0}, 11],
    ['flavor', {'flavor.diacetyl': 2, 'flavor.bitterness': 2}, 18],
    ['appearance', {'appearance.color': 10}, 1],
  ])('returns, for %s with %j, %i', (section, answers, expectedScore) => {
    expect(computeSuggestedScore(buildEvaluation({style, answers}), section)).toBe(expectedScore);
  });

  it('rounds 15.5 up when the deductions are not exact binary fractions', () => {
    const answers = {'flavor.diacetyl': 1, 'flavor.dms': 3, 'flavor.oxidized': 1, 'flavor.bitterness': 2};

    expect(computeSuggestedScore(buildEvaluation({style, answers}), 'flavor')).toBe(16);
  });

  it('deducts nothing for an unanswered required descriptor', () => {
    expect(computeSuggestedScore(buildEvaluation({style, answers: {'aroma.malt': 1}}), 'aroma')).toBe(12);
  });

  it('ignores the deductions of other sections', () => {
    const answers = {'aroma.diacetyl': 4, 'flavor.malt': 1};

    expect(computeSuggestedScore(buildEvaluation({answers}), 'flavor')).toBe(20);
  });

  it('returns null for a section without answers', () => {
    expect(computeSuggestedScore(buildEvaluation({answers: {'aroma.malt': 1}}), 'flavor')).toBeNull();
  });

  it('counts "None of these" as an answer', () => {
    expect(computeSuggestedScore(buildEvaluation({faultFreeSections: ['aroma']}), 'aroma')).toBe(12);
  });

  it.each([
    [4, 4, 3, 7],
    [3, 3, 3, 6],
    [4, 3, 3, 7],
    [5, 5, 5, 10],
    [1, 1, 1, 2],
    [5, 5, null, null],
  ])('returns, for the ratings %s, %s and %s, %s', (accuracy, technical, intangibles, expectedScore) => {
    const evaluation = buildEvaluation({overallRatings: {accuracy, technical, intangibles}});

    expect(computeSuggestedScore(evaluation, 'overall')).toBe(expectedScore);
  });
});
