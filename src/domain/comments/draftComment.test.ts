import {buildContext, buildCustomDescriptor, buildEvaluation, buildStyle} from '../../../test/builders';
import {draftComment, draftSentence} from './draftComment';

test.each(['aroma', 'appearance', 'flavor', 'mouthfeel', 'overall'])(
  'draftComment returns no text for an unanswered %s',
  section => {
    expect(draftComment(buildEvaluation(), section)).toBe('');
  },
);

test('draftComment folds subdescriptors of equal intensity into their attribute', () => {
  const evaluation = buildEvaluation({answers: {'aroma.hops': 2, 'aroma.citrus': 2, 'aroma.pine': 2}});

  expect(draftComment(evaluation, 'aroma')).toBe('The nose shows moderate citrus and pine hop aroma.');
});

test('draftComment states the intensity of a subdescriptor that differs from its attribute', () => {
  const evaluation = buildEvaluation({answers: {'aroma.malt': 3, 'aroma.caramel': 1}});

  expect(draftComment(evaluation, 'aroma')).toBe('The nose shows moderately high malt, carrying low caramel notes.');
});

test('draftComment states a subdescriptor whose attribute is unanswered', () => {
  const evaluation = buildEvaluation({answers: {'aroma.pine': 2}});

  expect(draftComment(evaluation, 'aroma')).toBe('The nose shows moderate pine hop character.');
});

test('draftComment says "underlying" for an expected, absent attribute with a perceived subdescriptor', () => {
  const style = buildStyle({expectations: {'aroma.malt': {min: 2, max: 3}}});
  const evaluation = buildEvaluation({style, answers: {'aroma.malt': 0, 'aroma.grainy': 1}});

  expect(draftComment(evaluation, 'aroma')).toContain('underlying malt');
});

test('draftComment says "other" for an absent attribute with a perceived subdescriptor', () => {
  const evaluation = buildEvaluation({answers: {'aroma.malt': 0, 'aroma.grainy': 1}});

  expect(draftComment(evaluation, 'aroma')).toBe('The nose shows low grainy malt character, with no other malt.');
});

test('draftComment states an absent subdescriptor apart from its perceived attribute', () => {
  const evaluation = buildEvaluation({answers: {'aroma.hops': 2, 'aroma.pine': 0}});

  expect(draftComment(evaluation, 'aroma')).toBe('The nose shows moderate hop aroma, with no pine hop character.');
});

test('draftComment separates an inappropriate subdescriptor from its attribute', () => {
  const evaluation = buildEvaluation({answers: {'aroma.malt': 2, 'aroma.roast': 2}});

  expect(draftComment(evaluation, 'aroma')).toBe(
    'The nose shows moderate malt. Moderate roasty malt character does not belong in this style.',
  );
});

test('draftComment puts the strongest answer first and a fault last', () => {
  const evaluation = buildEvaluation({answers: {'aroma.malt': 1, 'aroma.hops': 3, 'aroma.diacetyl': 2}});

  expect(draftComment(evaluation, 'aroma')).toBe(
    'Moderately high hop aroma is most prominent, over low malt. Moderate diacetyl (butter, butterscotch) does not belong in this style.',
  );
});

test('draftComment lets nothing lead when a fault is stronger', () => {
  const evaluation = buildEvaluation({answers: {'aroma.malt': 1, 'aroma.hops': 2, 'aroma.diacetyl': 4}});

  expect(draftComment(evaluation, 'aroma')).toBe(
    'The nose shows moderate hop aroma, over low malt. High diacetyl (butter, butterscotch) does not belong in this style.',
  );
});

test('draftComment calls a fault within its range acceptable', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'aroma.dms': {min: 0, max: 1}}}),
    answers: {'aroma.dms': 1},
  });

  expect(draftComment(evaluation, 'aroma')).toBe('Low DMS (creamed corn) stays within what the style allows.');
});

test('draftComment calls a fault that the judge approved acceptable', () => {
  const evaluation = buildEvaluation({answers: {'aroma.dms': {value: 2, appropriate: true}}});

  expect(draftComment(evaluation, 'aroma')).toBe('Moderate DMS (creamed corn) does no harm here.');
});

test('draftComment names an absent attribute as low when it costs nothing', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'aroma.hops': {min: 1, max: 2}}}),
    answers: {'aroma.hops': 0},
  });

  expect(draftComment(evaluation, 'aroma')).toBe('The style calls for hop aroma, but none can be found.');
});

test('draftComment calls an answer below its range too low when the judge marked it inappropriate', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'aroma.hops': {min: 3, max: 4}}}),
    answers: {'aroma.hops': {value: 1, appropriate: false}},
  });

  expect(draftComment(evaluation, 'aroma')).toBe('The hop aroma is low, softer than the style calls for.');
});

test('draftComment states the "None of these" flag in one sentence', () => {
  const evaluation = buildEvaluation({faultFreeSections: ['aroma']});

  expect(draftComment(evaluation, 'aroma')).toBe('No off-aromas.');
});

test('draftComment qualifies the "None of these" flag after something out of place', () => {
  const evaluation = buildEvaluation({answers: {'aroma.sourness': 1}, faultFreeSections: ['aroma']});

  expect(draftComment(evaluation, 'aroma')).toBe(
    'Low sourness does not belong in this style. The aroma is otherwise free of faults.',
  );
});

test('draftComment describes the beer and its head in two sentences', () => {
  const evaluation = buildEvaluation({
    answers: {
      'appearance.color': 2,
      'appearance.clarity': 1,
      'appearance.head_size': 2,
      'appearance.retention': 3,
      'appearance.head_color': 1,
      'appearance.head_texture': 0,
    },
  });

  expect(draftComment(evaluation, 'appearance')).toBe(
    'Pours gold and clear, with a medium off-white head. The creamy foam lasts well.',
  );
});

test('draftComment states the head color of an absent head without contradiction', () => {
  const evaluation = buildEvaluation({answers: {'appearance.head_size': 0, 'appearance.head_color': 3}});

  expect(draftComment(evaluation, 'appearance')).toBe('There is no head. Any foam that forms is tan.');
});

test('draftComment says "opaque" once for opaque black and opaque', () => {
  const evaluation = buildEvaluation({answers: {'appearance.color': 11, 'appearance.clarity': 3}});

  expect(draftComment(evaluation, 'appearance')).toBe('The beer pours opaque black.');
});

test('draftComment asks for a paler shade for a color above its range', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'appearance.color': {min: 0, max: 1}}}),
    answers: {'appearance.color': 10},
  });

  expect(draftComment(evaluation, 'appearance')).toBe('The color is black; a paler shade would be truer to style.');
});

test('draftComment words the balance of a sour style as sour', () => {
  const evaluation = buildEvaluation({style: buildStyle({isSour: true}), answers: {'flavor.balance': 4}});

  expect(draftComment(evaluation, 'flavor')).toBe('The balance is very sour.');
});

test('draftComment puts bitterness first when it is strongest', () => {
  const evaluation = buildEvaluation({answers: {'flavor.malt': 1, 'flavor.bitterness': 4}});

  expect(draftComment(evaluation, 'flavor')).toBe('High bitterness sets the tone, underpinned by low malt.');
});

test('draftComment names an ordinal that the judge marked inappropriate', () => {
  const evaluation = buildEvaluation({answers: {'mouthfeel.body': {value: 2, appropriate: false}}});

  expect(draftComment(evaluation, 'mouthfeel')).toBe('The body is medium, which is out of place here.');
});

test('draftComment states absent attributes in one sentence', () => {
  const evaluation = buildEvaluation({
    answers: {'mouthfeel.warmth': 0, 'mouthfeel.creaminess': 0, 'mouthfeel.astringency': 0},
  });

  expect(draftComment(evaluation, 'mouthfeel')).toBe('It shows no alcohol warmth, creaminess or astringency.');
});

test.each([
  ['Yuzu', '“Yuzu”'],
  ['Tingly', '“Tingly”'],
  ['sour cherries', '“sour cherries”'],
  ['Wet dog!', '“Wet dog”'],
  ['Dr. Pepper', '“Dr. Pepper”'],
  ['???', '“???”'],
])('draftComment prints the custom descriptor %s as %s', (name, expected) => {
  const descriptor = buildCustomDescriptor(name);
  const {descriptors} = buildContext({customDescriptors: [descriptor]});
  const evaluation = buildEvaluation({descriptors, answers: {[descriptor.id]: 2}});

  expect(draftComment(evaluation, 'flavor')).toBe(`The palate shows moderate ${expected} character.`);
});

test.each(['A', 'B'])('draftComment varies its phrasing over twelve entries in position %s', position => {
  const answers = {'aroma.malt': 1, 'aroma.hops': 3, 'aroma.esters': 0, 'aroma.diacetyl': 1};

  const comments = Array.from({length: 12}, (_, index) =>
    draftComment(buildEvaluation({entryId: `entry-${index}`, position, answers}), 'aroma'),
  );

  expect(new Set(comments).size).toBeGreaterThanOrEqual(10);
});

describe('draftSentence', () => {
  const evaluation = buildEvaluation({
    answers: {'aroma.hops': 3, 'aroma.pine': 3, 'aroma.malt': 1},
    faultFreeSections: ['aroma'],
  });

  test('returns the sentence of the attribute for a folded subdescriptor', () => {
    expect(draftSentence(evaluation, 'aroma', 'aroma.pine')).toBe(
      'Moderately high pine hop aroma is most prominent, over low malt.',
    );
  });

  test.each(['aroma.faults', 'aroma.esters', null])('returns the final fault-free sentence for id %s', id => {
    expect(draftSentence(evaluation, 'aroma', id)).toBe('No off-aromas.');
  });

  test('returns no text for an unanswered section', () => {
    expect(draftSentence(evaluation, 'flavor', null)).toBe('');
  });
});
