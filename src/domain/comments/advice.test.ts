import {buildContext, buildCustomDescriptor, buildEvaluation, buildStyle} from '../../../test/builders';
import {BUILT_IN_DESCRIPTORS} from '../../guidelines/descriptorCatalog';
import {listAdvice} from './advice';

function listAdviceIds(answers, styleOverrides = {}, descriptors = BUILT_IN_DESCRIPTORS) {
  return listAdvice(buildEvaluation({answers, style: buildStyle(styleOverrides), descriptors})).map(({id}) => id);
}

test('listAdvice returns nothing without answers', () => {
  expect(listAdviceIds({})).toEqual([]);
});

test('listAdvice treats a fault in aroma and flavor as one cause', () => {
  expect(listAdviceIds({'aroma.diacetyl': 2, 'flavor.diacetyl': 2})).toEqual(['diacetyl']);
});

test('listAdvice orders causes by their summed deductions', () => {
  expect(listAdviceIds({'aroma.diacetyl': 2, 'aroma.dms': 1, 'flavor.dms': 1})).toEqual(['dms', 'diacetyl']);
});

test('listAdvice treats subdescriptors with one remedy as one cause', () => {
  expect(listAdviceIds({'aroma.coffee': 2, 'flavor.roast': 2})).toEqual(['roast.outOfPlace']);
});

test('listAdvice treats esters and their banana as one cause', () => {
  const ids = listAdviceIds({'aroma.esters': 3, 'aroma.banana': 3}, {inappropriate: ['aroma.esters']});

  expect(ids).toEqual(['banana.outOfPlace']);
});

test('listAdvice treats low bitterness and the malty balance that it causes as one cause', () => {
  const expectations = {'flavor.bitterness': {min: 3, max: 4}, 'flavor.balance': {min: 3, max: 4}};

  expect(listAdviceIds({'flavor.bitterness': 1, 'flavor.balance': 0}, {expectations})).toEqual(['bitterness.tooLow']);
});

test('listAdvice counts absorbed deductions in the order of causes', () => {
  expect(listAdviceIds({'aroma.dms': 2, 'aroma.diacetyl': 1, 'mouthfeel.slick': 2})).toEqual(['diacetyl', 'dms']);
});

test('listAdvice treats custom descriptors of one name in two sections as one cause', () => {
  const aromaYuzu = buildCustomDescriptor('Yuzu', {section: 'aroma', defaultAppropriate: false});
  const flavorYuzu = buildCustomDescriptor('yuzu', {section: 'flavor', defaultAppropriate: false});
  const {descriptors} = buildContext({customDescriptors: [aromaYuzu, flavorYuzu]});

  const ids = listAdviceIds({[aromaYuzu.id]: 1, [flavorYuzu.id]: 1}, {}, descriptors);

  expect(ids).toEqual(['custom:yuzu']);
});

test('listAdvice advises reduction instead of removal when the style uses the source', () => {
  const ids = listAdviceIds({'flavor.burnt': 2}, {expectations: {'flavor.roast': {min: 2, max: 4}}});

  expect(ids).toEqual(['roast.tooHigh']);
});

test('listAdvice does not blame sanitation for acidity in a sour style', () => {
  expect(listAdviceIds({'mouthfeel.puckering': 3}, {isSour: true})).toEqual(['sourness.tooHigh']);
});

test.each([
  [4, 'sour_balance.tooHigh'],
  [2, 'sour_balance.tooLow'],
])('listAdvice maps an inappropriate balance of %d in a sour style to %s', (value, expected) => {
  expect(listAdviceIds({'flavor.balance': {value, appropriate: false}}, {isSour: true})).toEqual([expected]);
});

test('listAdvice advises more of an attribute that is marked inappropriate below its range', () => {
  const expectations = {'mouthfeel.carbonation': {min: 3, max: 4}};

  const ids = listAdviceIds({'mouthfeel.carbonation': {value: 1, appropriate: false}}, {expectations});

  expect(ids).toEqual(['carbonation.tooLow']);
});

test('listAdvice assumes no direction for an attribute that is marked inappropriate within its range', () => {
  const expectations = {'mouthfeel.body': {min: 1, max: 3}};

  const ids = listAdviceIds({'mouthfeel.body': {value: 2, appropriate: false}}, {expectations});

  expect(ids).toEqual(['unsuitable:body']);
});

test('listAdvice names the descriptors of a shared topic', () => {
  const [advice] = listAdvice(buildEvaluation({answers: {'aroma.clove': 1, 'flavor.clove': 1, 'flavor.pepper': 1}}));

  expect(advice.text).toBe(
    'To lose the clove and pepper, use a non-phenolic yeast; if you already do, sanitize against wild yeast.',
  );
});

describe('for a beer without a deduction, listAdvice', () => {
  test('offers general advice when no answer suggests more', () => {
    expect(listAdviceIds({'aroma.malt': 2})).toEqual(['tune.packaging', 'tune.comparison']);
  });

  test('offers to raise an attribute at the minimum of its range', () => {
    expect(listAdviceIds({'aroma.hops': 2}, {expectations: {'aroma.hops': {min: 2, max: 4}}})).toContain('tune.hops');
  });

  test('offers to raise an absent attribute that cost nothing', () => {
    expect(listAdviceIds({'aroma.hops': 0}, {expectations: {'aroma.hops': {min: 1, max: 2}}})).toContain('hops.tooLow');
  });

  test('does not offer both a drier finish and a fuller body', () => {
    const expectations = {'flavor.finish': {min: 1, max: 3}, 'mouthfeel.body': {min: 2, max: 3}};

    const ids = listAdviceIds({'flavor.finish': 3, 'mouthfeel.body': 2}, {expectations});

    expect(ids).toEqual(['tune.finish', 'tune.packaging', 'tune.comparison']);
  });

  test('offers to watch a tolerated fault', () => {
    const ids = listAdviceIds({'aroma.dms': 1}, {expectations: {'aroma.dms': {min: 0, max: 1}}});

    expect(ids).toContain('tune.tolerated_fault');
  });

  test('fits the storage advice to a hoppy beer', () => {
    expect(listAdviceIds({'aroma.hops': 4})).toEqual(['tune.fresh_hops', 'tune.comparison']);
  });

  test('offers no commercial comparison for a specialty without a base style', () => {
    expect(listAdviceIds({'aroma.malt': 2}, {acceptsBaseStyle: true})).toEqual(['tune.packaging']);
  });
});
