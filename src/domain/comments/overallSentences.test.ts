import {buildEvaluation, buildStyle} from '../../../test/builders';
import {draftComment} from './draftComment';

test('draftComment gives the verdict from the three ratings', () => {
  const evaluation = buildEvaluation({overallRatings: {accuracy: 3, technical: 3, intangibles: 3}});

  expect(draftComment(evaluation, 'overall')).toBe(
    'A recognizable Test Ale, with room to refine the execution. It is agreeable rather than memorable.',
  );
});

test('draftComment gives the verdict from the only rating that is set', () => {
  const evaluation = buildEvaluation({overallRatings: {accuracy: null, technical: 4, intangibles: null}});

  expect(draftComment(evaluation, 'overall')).toBe('An entry with sound technical execution.');
});

test('draftComment names the base style of a specialty', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({name: 'Fruit Beer', acceptsBaseStyle: true}),
    baseStyle: buildStyle({name: 'Oud Bruin'}),
    overallRatings: {accuracy: 4, technical: null, intangibles: null},
  });

  expect(draftComment(evaluation, 'overall')).toBe('A convincing Fruit Beer on an Oud Bruin base.');
});

test('draftComment tempers top ratings when a fault cost points', () => {
  const evaluation = buildEvaluation({
    answers: {'flavor.diacetyl': 3},
    overallRatings: {accuracy: 5, technical: 5, intangibles: null},
  });

  expect(draftComment(evaluation, 'overall')).toBe(
    'A convincing Test Ale, with skilled brewing in most respects. It is held back by diacetyl.',
  );
});

test('draftComment claims no flaw for a low technical rating without a fault', () => {
  const evaluation = buildEvaluation({overallRatings: {accuracy: null, technical: 2, intangibles: null}});

  expect(draftComment(evaluation, 'overall')).toBe('An entry with execution that needs work.');
});

test('draftComment names what is on target and the two most costly causes', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'flavor.hops': {min: 3, max: 4}, 'appearance.color': {min: 0, max: 1}}}),
    answers: {'flavor.hops': 3, 'appearance.color': 2, 'flavor.dms': 2},
  });

  expect(draftComment(evaluation, 'overall')).toBe(
    'The hop flavor hits the mark. It is held back most by DMS, then by the overly dark color.',
  );
});

test('draftComment praises no attribute that a fault spoils', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'flavor.bitterness': {min: 3, max: 4}}}),
    answers: {'flavor.bitterness': 3, 'flavor.harsh_bitterness': 1},
  });

  expect(draftComment(evaluation, 'overall')).toBe('It is held back by harsh bitterness.');
});

test('draftComment prints only advice that is both offered and accepted', () => {
  const evaluation = buildEvaluation({
    answers: {'aroma.dms': 1, 'aroma.musty': 1},
    acceptedAdviceIds: ['musty', 'diacetyl'],
  });

  expect(draftComment(evaluation, 'overall')).toBe(
    'It is held back most by DMS, then by mustiness. To remove the mustiness, store ingredients dry, and check equipment, hoses and closures for mold.',
  );
});
