import {buildEvaluation} from '../../test/builders';
import {buildNotes} from '../domain/notes';
import {computeSuggestedScore} from '../domain/scoring';
import {DESCRIPTOR_SECTIONS} from '../domain/sections';
import {buildStyleProfile} from '../domain/style';
import {BUILT_IN_DESCRIPTORS} from './descriptorCatalog';
import {buildTastingGroups} from './descriptorGroups';
import {findStyle, STYLES} from './styleCatalog';

const MAX_SCORES = [12, 3, 20, 5];

const IRISH_STOUT = {
  'aroma.malt': 2,
  'aroma.roast': 2,
  'aroma.coffee': 2,
  'appearance.color': 10,
  'appearance.head_color': 3,
  'flavor.malt': 2,
  'flavor.roast': 3,
  'flavor.bitterness': 3,
  'flavor.finish': 0,
  'mouthfeel.body': 2,
  'mouthfeel.carbonation': 1,
  'mouthfeel.creaminess': 2,
};

const WEISSBIER = {
  'aroma.hops': 0,
  'aroma.esters': 3,
  'aroma.banana': 3,
  'aroma.clove': 2,
  'appearance.color': 1,
  'appearance.clarity': 2,
  'flavor.banana': 2,
  'flavor.clove': 2,
  'flavor.bitterness': 1,
  'mouthfeel.body': 2,
  'mouthfeel.carbonation': 4,
  'mouthfeel.creaminess': 2,
};

const CHERRY_STOUT = {
  ...IRISH_STOUT,
  'aroma.esters': 3,
  'aroma.fruit': 3,
  'aroma.cherry': 3,
  'flavor.fruit': 3,
  'flavor.cherry': 3,
  'flavor.sourness': 1,
};

function evaluateBeer(answers, styleId, baseStyleId = null) {
  return buildEvaluation({style: findStyle(styleId), baseStyle: baseStyleId && findStyle(baseStyleId), answers});
}

function computeScores(evaluation) {
  return DESCRIPTOR_SECTIONS.map(section => computeSuggestedScore(evaluation, section));
}

function listNoteTexts(evaluation) {
  return DESCRIPTOR_SECTIONS.flatMap(section => buildNotes(evaluation, section)).map(({text}) => text);
}

function listDeductedIds(evaluation) {
  return DESCRIPTOR_SECTIONS.flatMap(section => buildNotes(evaluation, section))
    .filter(({deductionTenths}) => deductionTenths > 0)
    .map(({descriptorId}) => descriptorId);
}

function buildMidrangeEvaluation(style) {
  const answers = Object.fromEntries([
    ...Object.entries(style.expectations).map(([id, {min, max}]) => [id, Math.round((min + max) / 2)]),
    ...style.inappropriate.map(id => [id, 0]),
  ]);
  // A specialty style may have no range in a section, and a section without answers has no score.
  return buildEvaluation({style, answers, faultFreeSections: DESCRIPTOR_SECTIONS});
}

describe('STYLES', () => {
  it('has 129 styles', () => {
    expect(STYLES).toHaveLength(129);
  });

  it.each(STYLES)('$id suggests the maximum scores for a beer in the middle of its ranges', style => {
    expect(computeScores(buildMidrangeEvaluation(style))).toEqual(MAX_SCORES);
  });

  it('has no note for any beer in the middle of its ranges', () => {
    expect(STYLES.map(buildMidrangeEvaluation).flatMap(listNoteTexts)).toEqual([]);
  });

  it.each(['3A', '3B', '3C', '3D', '11A', '11B', '11C'])('%s deducts nothing for low diacetyl', styleId => {
    expect(listDeductedIds(evaluateBeer({'aroma.diacetyl': 1, 'flavor.diacetyl': 1}, styleId))).toEqual([]);
  });

  it.each(['3A', '3B', '3C', '3D', '11A', '11B', '11C'])('%s deducts for moderately high diacetyl', styleId => {
    expect(listDeductedIds(evaluateBeer({'flavor.diacetyl': 3}, styleId))).toEqual(['flavor.diacetyl']);
  });
});

describe.each(['aroma', 'flavor'])('1A American Light Lager in %s', section => {
  const style = findStyle('1A');

  it.each(['esters', 'diacetyl'])('lists %s as inappropriate', key => {
    expect(style.inappropriate).toContain(`${section}.${key}`);
  });

  it.each(['grainy', 'floral'])('expects %s in the range 0..1', key => {
    expect(style.expectations[`${section}.${key}`]).toEqual({min: 0, max: 1});
  });

  it('notes the DMS problem at intensity 2', () => {
    expect(listNoteTexts(evaluateBeer({[`${section}.dms`]: 2}, '1A'))).toContain(
      'DMS: possible short or covered boil, or slow wort chilling',
    );
  });

  it('has no note for DMS at intensity 1', () => {
    expect(listNoteTexts(evaluateBeer({[`${section}.dms`]: 1}, '1A'))).toEqual([]);
  });
});

describe('21A American IPA', () => {
  it.each([
    ['malt', ['grainy', 'bready', 'caramel']],
    ['hops', ['citrus', 'pine', 'tropical', 'floral', 'stone_fruit', 'resin']],
  ])('offers its most typical %s subdescriptors first', (groupKey, expectedKeys) => {
    const profile = buildStyleProfile(findStyle('21A'), null);
    const {primaryGroups} = buildTastingGroups('aroma', BUILT_IN_DESCRIPTORS, profile);
    const {optionalDescriptors} = primaryGroups.find(({key}) => key === groupKey);

    expect(optionalDescriptors.slice(0, expectedKeys.length).map(({key}) => key)).toEqual(expectedKeys);
  });
});

describe('a typical Irish Stout', () => {
  it('has no deduction as 15B', () => {
    expect(listDeductedIds(evaluateBeer(IRISH_STOUT, '15B'))).toEqual([]);
  });

  it('scores below the maximum in every section as 1A', () => {
    expect(computeScores(evaluateBeer(IRISH_STOUT, '1A'))).toEqual([10, 1, 16, 2]);
  });

  it('has deductions for roast, color, bitterness and texture as 1A', () => {
    expect(listDeductedIds(evaluateBeer(IRISH_STOUT, '1A')).sort()).toEqual([
      'appearance.color',
      'appearance.head_color',
      'aroma.coffee',
      'aroma.malt',
      'aroma.roast',
      'flavor.bitterness',
      'flavor.malt',
      'flavor.roast',
      'mouthfeel.body',
      'mouthfeel.carbonation',
      'mouthfeel.creaminess',
    ]);
  });
});

describe('a typical Weissbier', () => {
  it('has no deduction as 10A', () => {
    expect(listDeductedIds(evaluateBeer(WEISSBIER, '10A'))).toEqual([]);
  });

  it('scores below the maximum in aroma, flavor and mouthfeel as 5D', () => {
    expect(computeScores(evaluateBeer(WEISSBIER, '5D'))).toEqual([7, 3, 16, 4]);
  });

  it('has deductions for yeast character, haze, creaminess and missing hops as 5D', () => {
    expect(listDeductedIds(evaluateBeer(WEISSBIER, '5D')).sort()).toEqual([
      'appearance.clarity',
      'aroma.banana',
      'aroma.clove',
      'aroma.esters',
      'aroma.hops',
      'flavor.banana',
      'flavor.bitterness',
      'flavor.clove',
      'mouthfeel.creaminess',
    ]);
  });
});

describe('29A Fruit Beer', () => {
  it('deducts nothing for cherry or roast on the base style 15B', () => {
    expect(listDeductedIds(evaluateBeer(CHERRY_STOUT, '29A', '15B'))).toEqual([]);
  });

  it('takes the body and carbonation ranges from the base style 15B', () => {
    const answers = {...CHERRY_STOUT, 'mouthfeel.body': 0, 'mouthfeel.carbonation': 0};

    expect(listNoteTexts(evaluateBeer(answers, '29A', '15B'))).toEqual([
      'Body, very light: expected light–medium-full',
      'Carbonation, none: low for the style, expected low–moderate',
    ]);
  });

  it('lowers the mouthfeel score of a thin, flat beer on the base style 20B', () => {
    const evaluation = evaluateBeer({'mouthfeel.body': 0, 'mouthfeel.carbonation': 0}, '29A', '20B');

    expect(computeSuggestedScore(evaluation, 'mouthfeel')).toBe(3);
  });

  it('deducts nothing for strong subdescriptors without a base style', () => {
    const answers = {...CHERRY_STOUT, 'aroma.smoke': 3, 'flavor.clove': 3, 'mouthfeel.body': 4};

    expect(listDeductedIds(evaluateBeer(answers, '29A'))).toEqual([]);
  });

  it('deducts for a value outside its own range without a base style', () => {
    expect(listDeductedIds(evaluateBeer({...CHERRY_STOUT, 'mouthfeel.tannic': 4}, '29A'))).toEqual([
      'mouthfeel.tannic',
    ]);
  });

  it('deducts for a fault without a base style', () => {
    expect(listDeductedIds(evaluateBeer({...CHERRY_STOUT, 'flavor.diacetyl': 1}, '29A'))).toEqual(['flavor.diacetyl']);
  });
});

describe('Kellerbier without a base style', () => {
  it('deducts nothing for haze and light yeast character', () => {
    expect(listDeductedIds(evaluateBeer({'appearance.clarity': 2, 'flavor.yeasty': 1}, '27A-kellerbier'))).toEqual([]);
  });

  it.each(['flavor.roast', 'flavor.esters', 'flavor.clove'])('deducts for %s', descriptorId => {
    expect(listDeductedIds(evaluateBeer({[descriptorId]: 2}, '27A-kellerbier'))).toEqual([descriptorId]);
  });
});
