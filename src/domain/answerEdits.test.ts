import {
  buildAnswers,
  buildContext,
  buildCustomDescriptor,
  buildEntry,
  buildExportedEntry,
  buildStyle,
} from '../../test/builders';
import {STYLES} from '../guidelines/styleCatalog';
import {copyAromaToFlavor, listAromaCopies, setAnswer, setFaultFree, suggestIntensity} from './answerEdits';
import {assessAnswer} from './assessment';
import {getAttributeId} from './descriptor';
import {buildStyleProfile} from './style';

const context = buildContext();

function setValue(entry, descriptorId, value) {
  const answer = value === null ? null : {value, appropriate: null};
  return setAnswer(entry, context, context.descriptors.get(descriptorId), answer);
}

describe('setAnswer', () => {
  it('stores 0 as an answer', () => {
    expect(setValue(buildEntry(), 'aroma.hops', 0).answers).toEqual({'aroma.hops': {value: 0, appropriate: null}});
  });

  it('removes the answer for null', () => {
    expect(setValue(buildEntry({answers: {'aroma.hops': 2}}), 'aroma.hops', null).answers).toEqual({});
  });

  it('returns the same entry for the stored answer', () => {
    const entry = buildExportedEntry({answers: {'aroma.hops': 2}});

    expect(setValue(entry, 'aroma.hops', 2)).toBe(entry);
  });

  it('stores a new verdict for the same value', () => {
    const entry = buildEntry({answers: {'aroma.diacetyl': 4}});

    const {results} = setAnswer(entry, context, context.descriptors.get('aroma.diacetyl'), {
      value: 4,
      appropriate: true,
    });

    expect(results.aroma.suggestedScore).toBe(12);
  });
});

describe('"None of these"', () => {
  it('is one flag, not an answer for each fault', () => {
    const {answers, faultFreeSections} = setFaultFree(buildEntry(), context, 'aroma', true);

    expect({answers, faultFreeSections}).toEqual({answers: {}, faultFreeSections: ['aroma']});
  });

  it('removes the fault answers of its own section only', () => {
    const entry = buildEntry({answers: {'aroma.malt': 1, 'aroma.diacetyl': 4, 'flavor.diacetyl': 2}});

    expect(Object.keys(setFaultFree(entry, context, 'aroma', true).answers)).toEqual(['aroma.malt', 'flavor.diacetyl']);
  });

  it('leaves an otherwise unanswered section without a score when cleared', () => {
    const entry = setFaultFree(buildEntry({faultFreeSections: ['aroma']}), context, 'aroma', false);

    expect(entry.results.aroma.suggestedScore).toBeNull();
  });

  it.each([
    ['aroma.diacetyl', 1, ['flavor']],
    ['aroma.diacetyl', 0, ['aroma', 'flavor']],
    ['aroma.malt', 1, ['aroma', 'flavor']],
  ])('remains, after %s is set to %i, in %j', (id, value, expectedSections) => {
    const entry = buildEntry({faultFreeSections: ['aroma', 'flavor']});

    expect(setValue(entry, id, value).faultFreeSections).toEqual(expectedSections);
  });
});

describe('"Start from aroma"', () => {
  function copyAnswers(answers, {customDescriptors = [], ...fields} = {}) {
    const entryContext = buildContext({customDescriptors});
    const entry = copyAromaToFlavor(buildEntry({answers, context: entryContext, ...fields}), entryContext);
    return Object.fromEntries(Object.entries(entry.answers).filter(([id]) => id.startsWith('flavor.')));
  }

  it('copies each intensity, 0 included', () => {
    expect(copyAnswers({'aroma.hops': 3, 'aroma.citrus': 2, 'aroma.esters': 0})).toEqual(
      buildAnswers({'flavor.hops': 3, 'flavor.citrus': 2, 'flavor.esters': 0}),
    );
  });

  it('keeps an existing flavor answer', () => {
    expect(copyAnswers({'aroma.hops': 3, 'flavor.hops': 0})).toEqual(buildAnswers({'flavor.hops': 0}));
  });

  it('does not copy the verdict of the judge', () => {
    expect(copyAnswers({'aroma.diacetyl': {value: 2, appropriate: true}})).toEqual(
      buildAnswers({'flavor.diacetyl': 2}),
    );
  });

  it('copies no fault into a flavor section marked "None of these"', () => {
    expect(copyAnswers({'aroma.diacetyl': 2}, {faultFreeSections: ['flavor']})).toEqual({});
  });

  it('matches custom descriptors by name in any letter case', () => {
    const [source, target] = [buildCustomDescriptor('Yuzu', {section: 'aroma'}), buildCustomDescriptor('yuzu')];

    expect(copyAnswers({[source.id]: 2}, {customDescriptors: [source, target]})).toEqual(
      buildAnswers({[target.id]: 2}),
    );
  });

  it('copies the verdict to a custom descriptor without a default', () => {
    const source = buildCustomDescriptor('Yuzu', {section: 'aroma'});
    const target = buildCustomDescriptor('Yuzu', {defaultAppropriate: null});

    expect(copyAnswers({[source.id]: {value: 2, appropriate: false}}, {customDescriptors: [source, target]})).toEqual({
      [target.id]: {value: 2, appropriate: false},
    });
  });

  it('skips a custom descriptor that has neither a default nor a verdict', () => {
    const source = buildCustomDescriptor('Yuzu', {section: 'aroma'});
    const target = buildCustomDescriptor('Yuzu', {defaultAppropriate: null});

    expect(copyAnswers({[source.id]: 2}, {customDescriptors: [source, target]})).toEqual({});
  });

  it('copies no intensity to an ordinal descriptor of the same name', () => {
    const source = buildCustomDescriptor('Balance', {section: 'aroma'});

    expect(copyAnswers({[source.id]: 4}, {customDescriptors: [source]})).toEqual({});
  });

  it('recomputes the flavor score', () => {
    const entry = copyAromaToFlavor(buildEntry({answers: {'aroma.diacetyl': 2}}), context);

    expect(entry.results.flavor.suggestedScore).toBe(18);
  });

  it('has nothing left to copy afterwards', () => {
    const entry = copyAromaToFlavor(buildEntry({answers: {'aroma.hops': 2}}), context);

    expect(listAromaCopies(entry, context)).toEqual([]);
  });
});

describe('suggestIntensity', () => {
  const {style} = buildContext({style: buildStyle({expectations: {'aroma.caramel': {min: 0, max: 1}}})});

  it.each([
    ['the intensity of its attribute', 'aroma.bready', {'aroma.malt': 3}, 3],
    ['the maximum of the style when that is lower', 'aroma.caramel', {'aroma.malt': 3}, 1],
    ['1 in a group without an attribute', 'mouthfeel.smooth', {}, 1],
    ['null when its attribute is unanswered', 'aroma.bready', {}, null],
    ['null when its attribute is None', 'aroma.bready', {'aroma.malt': 0}, null],
    ['null when the style rejects it', 'aroma.roast', {'aroma.malt': 3}, null],
    ['null for a fault without a range', 'aroma.diacetyl', {}, null],
    ['null on an ordinal scale', 'appearance.hue', {}, null],
  ])('returns %s', (_, id, answers, expectedIntensity) => {
    expect(suggestIntensity(context.descriptors.get(id), buildAnswers(answers), style)).toBe(expectedIntensity);
  });

  it('returns null for a custom descriptor without a default', () => {
    expect(suggestIntensity(buildCustomDescriptor('Yuzu', {defaultAppropriate: null}), {}, style)).toBeNull();
  });

  function listDeductingIds(profile) {
    const isDeducting = (descriptor, attributeValue) => {
      const value = suggestIntensity(descriptor, buildAnswers({[getAttributeId(descriptor)]: attributeValue}), profile);
      return value !== null && assessAnswer(descriptor, {value, appropriate: null}, profile).deductionTenths > 0;
    };
    return [...context.descriptors.values()]
      .filter(descriptor => [1, 2, 3, 4].some(attributeValue => isDeducting(descriptor, attributeValue)))
      .map(({id}) => `${profile.name}: ${id}`);
  }

  it('never deducts for any descriptor of any style', () => {
    expect(STYLES.flatMap(item => listDeductingIds(buildStyleProfile(item, null)))).toEqual([]);
  });

  it('never deducts for any descriptor of Fruit Beer on any base style', () => {
    const fruitBeer = STYLES.find(({id}) => id === '29A');

    expect(STYLES.flatMap(baseStyle => listDeductingIds(buildStyleProfile(fruitBeer, baseStyle)))).toEqual([]);
  });
});
