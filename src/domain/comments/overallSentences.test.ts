import {buildEvaluation, buildStyle} from '../../../test/builders';
import {draftComment} from './draftComment';

test('draftComment gives the verdict from the three ratings', () => {
  const evaluation = buildEvaluation({overallRatings: {accuracy: 3, technical: 3, intangibles: 3}});

  expect(draftComment(evaluation, 'overall')).toBe(
    'A recognizable Test Ale, though in need of some technical polish. It is agreeable rather than memorable.',
  );
});

test('draftComment gives the verdict from the only rating that is set', () => {
  const evaluation = buildEvaluation({overallRatings: {accuracy: null, technical: 4, intangibles: null}});

  expect(draftComment(evaluation, 'overall')).toBe('The beer is well made.');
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
    'A convincing Test Ale, and very well made in most respects. The one drawback is the diacetyl.',
  );
});

test('draftComment claims no flaw for a low technical rating without a fault', () => {
  const evaluation = buildEvaluation({overallRatings: {accuracy: null, technical: 2, intangibles: null}});

  expect(draftComment(evaluation, 'overall')).toBe('The beer is in need of technical work.');
});

test('draftComment names what is on target and the two most costly causes', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'flavor.hops': {min: 3, max: 4}, 'appearance.color': {min: 0, max: 1}}}),
    answers: {'flavor.hops': 3, 'appearance.color': 2, 'flavor.dms': 2},
  });

  expect(draftComment(evaluation, 'overall')).toBe(
    'The hop flavor hits the mark; the main drawback is the DMS, followed by the overly dark color.',
  );
});

test('draftComment praises no attribute that a fault spoils', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'flavor.bitterness': {min: 3, max: 4}}}),
    answers: {'flavor.bitterness': 3, 'flavor.harsh_bitterness': 1},
  });

  expect(draftComment(evaluation, 'overall')).toBe('The one drawback is the harsh bitterness.');
});

test('draftComment prints only advice that is both offered and accepted', () => {
  const evaluation = buildEvaluation({
    answers: {'aroma.dms': 1, 'aroma.musty': 1},
    acceptedAdviceIds: ['musty', 'diacetyl'],
  });

  expect(draftComment(evaluation, 'overall')).toBe(
    'The main drawback is the DMS, followed by the mustiness. To remove the mustiness, store ingredients dry, and check equipment, hoses and closures for mold.',
  );
});

test('draftComment does not praise an attribute that accepted fine-tuning adjusts', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'flavor.bitterness': {min: 3, max: 4}}}),
    answers: {'flavor.bitterness': 3},
    acceptedAdviceIds: ['tune.bitterness'],
  });

  expect(draftComment(evaluation, 'overall')).toBe('A few more IBUs would add definition and still be in style.');
});

test('draftComment does not praise the bitterness when the balance is off style', () => {
  const evaluation = buildEvaluation({
    style: buildStyle({expectations: {'flavor.bitterness': {min: 2, max: 3}, 'flavor.balance': {min: 3, max: 4}}}),
    answers: {'flavor.bitterness': 2, 'flavor.balance': 1},
  });

  expect(draftComment(evaluation, 'overall')).toBe('The one drawback is the malt-heavy balance.');
});

test('draftComment names a cause without the answers that it absorbed', () => {
  const evaluation = buildEvaluation({answers: {'flavor.diacetyl': 1, 'mouthfeel.slick': 3}});

  expect(draftComment(evaluation, 'overall')).toBe('The one drawback is the diacetyl.');
});
