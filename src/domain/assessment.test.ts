import {buildContext, buildCustomDescriptor, buildEvaluation, buildStyle} from '../../test/builders';

const APPROPRIATE = {appropriate: true};
const INAPPROPRIATE = {appropriate: false};

/** Returns the verdict and the deduction in tenths. */
function getOutcome(descriptorId, answer, styleFields = {}, customDescriptors = []) {
  const {descriptors} = buildContext({customDescriptors});
  const evaluation = buildEvaluation({style: buildStyle(styleFields), answers: {[descriptorId]: answer}, descriptors});
  const [{verdict, deductionTenths}] = evaluation.assessments;
  return [verdict, deductionTenths];
}

function buildRange(descriptorId, min, max) {
  return {expectations: {[descriptorId]: {min, max}}};
}

describe('assessAnswer on the intensity scale', () => {
  it.each([
    [1, 'tooLow', 5],
    [2, 'inStyle', 0],
    [3, 'tooHigh', 5],
    [4, 'tooHigh', 10],
  ])('returns, for %i in the range 2..2, %s and %i tenths', (value, ...expected) => {
    expect(getOutcome('aroma.hops', value, buildRange('aroma.hops', 2, 2))).toEqual(expected);
  });

  it('deducts 5 tenths a step from the range in flavor too', () => {
    expect(getOutcome('flavor.hops', 4, buildRange('flavor.hops', 0, 1))).toEqual(['tooHigh', 15]);
  });

  it.each([
    [0, 'inStyle', 0],
    [1, 'tooLow', 0],
    [2, 'tooLow', 10],
    [3, 'tooLow', 10],
  ])('returns, for 0 with a minimum of %i, %s and %i tenths', (min, ...expected) => {
    expect(getOutcome('aroma.hops', 0, buildRange('aroma.hops', min, 4))).toEqual(expected);
  });

  it.each([
    ['aroma.esters', 15],
    ['flavor.esters', 24],
    ['mouthfeel.warmth', 15],
  ])('deducts, for %s at 3 that the style lists as inappropriate, %i tenths', (id, expectedTenths) => {
    expect(getOutcome(id, 3, {inappropriate: [id]})).toEqual(['inappropriate', expectedTenths]);
  });

  it('treats a fault without a range as inappropriate', () => {
    expect(getOutcome('flavor.diacetyl', 2)).toEqual(['inappropriate', 16]);
  });

  it('deducts only the distance for a fault with a range', () => {
    expect(getOutcome('flavor.diacetyl', 2, buildRange('flavor.diacetyl', 0, 1))).toEqual(['tooHigh', 5]);
  });

  it('deducts nothing for an absent fault', () => {
    expect(getOutcome('aroma.diacetyl', 0)).toEqual(['inStyle', 0]);
  });

  it.each(['roast', 'smoke', 'clove', 'brett', 'sourness'])('treats unlisted %s as inappropriate', key => {
    expect(getOutcome(`aroma.${key}`, 2)).toEqual(['inappropriate', 10]);
  });

  it('deducts nothing for an unlisted mild subdescriptor', () => {
    expect(getOutcome('aroma.bready', 4)).toEqual(['unspecified', 0]);
  });
});

describe('assessAnswer with the verdict of the judge', () => {
  it('deducts nothing for a fault marked appropriate', () => {
    expect(getOutcome('flavor.diacetyl', {value: 4, ...APPROPRIATE})).toEqual(['inStyle', 0]);
  });

  it('deducts nothing for an absent required descriptor marked appropriate', () => {
    expect(getOutcome('aroma.hops', {value: 0, ...APPROPRIATE}, buildRange('aroma.hops', 3, 4))).toEqual([
      'inStyle',
      0,
    ]);
  });

  it('deducts the intensity alone for an out-of-range answer marked inappropriate', () => {
    const style = buildRange('aroma.hops', 0, 1);

    expect(getOutcome('aroma.hops', {value: 3, ...INAPPROPRIATE}, style)).toEqual(['inappropriate', 15]);
  });

  it('applies the rule for intensity 0 before an inappropriate mark', () => {
    const style = buildRange('aroma.hops', 3, 4);

    expect(getOutcome('aroma.hops', {value: 0, ...INAPPROPRIATE}, style)).toEqual(['tooLow', 10]);
  });
});

describe('assessAnswer on an ordinal scale', () => {
  const style = buildRange('flavor.finish', 3, 4);

  it('deducts the distance for value 0', () => {
    expect(getOutcome('flavor.finish', 0, style)).toEqual(['tooLow', 15]);
  });

  it('deducts 5 tenths for an in-range answer marked inappropriate', () => {
    expect(getOutcome('flavor.finish', {value: 4, ...INAPPROPRIATE}, style)).toEqual(['inappropriate', 5]);
  });

  it('deducts the distance for an out-of-range answer marked inappropriate', () => {
    expect(getOutcome('flavor.finish', {value: 1, ...INAPPROPRIATE}, style)).toEqual(['tooLow', 10]);
  });

  it.each(['appearance.head_texture', 'appearance.hue'])('never scores %s', id => {
    expect(getOutcome(id, {value: 3, ...INAPPROPRIATE})).toEqual(['unspecified', 0]);
  });
});

describe('assessAnswer for a custom descriptor', () => {
  it.each([
    [true, null, 'unspecified', 0],
    [false, null, 'inappropriate', 16],
    [false, true, 'inStyle', 0],
    [null, false, 'inappropriate', 16],
  ])('returns, for default %s and mark %s, %s and %i tenths', (defaultAppropriate, appropriate, ...expected) => {
    const yuzu = buildCustomDescriptor('Yuzu', {defaultAppropriate});

    expect(getOutcome(yuzu.id, {value: 2, appropriate}, {}, [yuzu])).toEqual(expected);
  });
});

describe('assessAnswer for a specialty style without a base style', () => {
  const style = {acceptsBaseStyle: true};

  it('deducts nothing for unlisted roast, which is not a fault', () => {
    expect(getOutcome('flavor.roast', 2, style)).toEqual(['unspecified', 0]);
  });

  it('deducts for astringency, which the guidelines count as a fault', () => {
    expect(getOutcome('mouthfeel.astringency', 2, style)).toEqual(['inappropriate', 10]);
  });

  it('deducts for a fault', () => {
    expect(getOutcome('flavor.diacetyl', 2, style)).toEqual(['inappropriate', 16]);
  });

  it('deducts for a custom descriptor that is inappropriate by default', () => {
    const rubber = buildCustomDescriptor('Rubber', {defaultAppropriate: false});

    expect(getOutcome(rubber.id, 1, style, [rubber])).toEqual(['inappropriate', 8]);
  });
});

describe('assessAnswers', () => {
  const listIds = answers => buildEvaluation({answers}).assessments.map(({descriptor}) => descriptor.id);

  it('returns catalog order for any order of answers', () => {
    expect(listIds({'flavor.malt': 1, 'aroma.hops': 1, 'aroma.malt': 1})).toEqual([
      'aroma.malt',
      'aroma.hops',
      'flavor.malt',
    ]);
  });

  it('skips an unknown descriptor id', () => {
    expect(listIds({'aroma.removed': 2})).toEqual([]);
  });

  it('skips a value outside the scale', () => {
    expect(listIds({'appearance.clarity': 4})).toEqual([]);
  });
});
