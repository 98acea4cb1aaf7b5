import {buildEvaluation, buildStyle} from '../../../test/builders';
import {writeSection} from './sectionSentences';

function listSentences(section, answers, expectations = {}) {
  return writeSection(buildEvaluation({style: buildStyle({expectations}), answers}), section).map(({text}) => text);
}

test('writeSection joins bitterness, balance and finish without a remark in one sentence', () => {
  expect(
    listSentences('flavor', {'flavor.malt': 2, 'flavor.bitterness': 1, 'flavor.balance': 1, 'flavor.finish': 1}),
  ).toEqual([
    'The palate shows moderate malt.',
    'Bitterness is low, the balance on the malty side and the finish medium-dry.',
  ]);
});

test('writeSection appends an attribute with a remark to a single one without', () => {
  expect(
    listSentences(
      'mouthfeel',
      {'mouthfeel.body': 2, 'mouthfeel.carbonation': 2},
      {'mouthfeel.carbonation': {min: 3, max: 4}},
    ),
  ).toEqual(['The body is medium, while the carbonation is moderate, which is not enough for the style.']);
});

test('writeSection uses a different frame for each attribute outside its range', () => {
  const expectations = {'flavor.balance': {min: 3, max: 4}, 'flavor.finish': {min: 0, max: 1}};

  expect(listSentences('flavor', {'flavor.balance': 0, 'flavor.finish': 4}, expectations)).toEqual([
    'The balance is very malty, but the style needs a shift toward bitterness.',
    'The finish is sweet, when the style calls for a drier one.',
  ]);
});

test('writeSection does not say that an answer below its range leads', () => {
  expect(listSentences('aroma', {'aroma.hops': 2, 'aroma.malt': 1}, {'aroma.hops': {min: 3, max: 4}})).toEqual([
    'The hop aroma is moderate, softer than the style calls for.',
    'Low malt lies underneath.',
  ]);
});

test('writeSection does not put a moderately high answer in the background', () => {
  expect(listSentences('aroma', {'aroma.hops': 4, 'aroma.malt': 3})).toEqual([
    'High hop aroma is most prominent, followed by moderately high malt.',
  ]);
});

test('writeSection states the intensity once for three equal answers', () => {
  expect(listSentences('aroma', {'aroma.malt': 1, 'aroma.hops': 1, 'aroma.esters': 1})).toEqual([
    'The nose shows low levels of malt, hop aroma and fruity esters.',
  ]);
});

test('writeSection joins two faults of different intensity with one remark', () => {
  expect(listSentences('aroma', {'aroma.dms': 1, 'aroma.lightstruck': 3})).toEqual([
    'Moderately high light-struck character (skunk) does not belong in this style, and the same goes for low DMS (creamed corn).',
  ]);
});

test('writeSection names an absent head as missing when it costs nothing', () => {
  expect(listSentences('appearance', {'appearance.head_size': 0}, {'appearance.head_size': {min: 1, max: 3}})).toEqual([
    'There is no head, though the style calls for one.',
  ]);
});
