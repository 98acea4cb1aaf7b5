import {recordRenders} from './recordRenders';
import {JUDGED, REVIEWED} from '../seed';
import {launchEntry, selectOption, selectStep, typeText} from './screenActions';

test('a tap on a scale renders only that scale, the step header and the footer, once', async () => {
  await launchEntry({answers: {'aroma.malt': 1, 'aroma.citrus': 2}});

  const renderCounts = await recordRenders(() => selectOption('Hops', 'None'));

  // The Overall tab renders because its result holds the comment that summarizes the other sections.
  expect(renderCounts).toEqual({
    'DescriptorScale aroma.hops': 1,
    'StepTab aroma': 1,
    'StepTab overall': 1,
    'LastSentence aroma': 1,
  });
});

test('a tap on a rating renders only that rating, the step header and the footer, once', async () => {
  await launchEntry({answers: {'aroma.hops': 3}, ratings: {technical: 4, intangibles: 3}});
  await selectStep('Overall');

  const renderCounts = await recordRenders(() => selectOption('Stylistic accuracy', '4'));

  expect(renderCounts).toEqual({'RatingCard accuracy': 1, 'StepTab overall': 1, 'LastSentence overall': 1});
});

test.each([
  ['draft', JUDGED],
  ['reviewed', REVIEWED],
])('a keystroke in a comment of a %s entry renders only its section, once', async (_, entry) => {
  await launchEntry({...entry, comments: {flavor: 'Grapefrui'}});

  const renderCounts = await recordRenders(() => typeText('Flavor comment', 'Grapefruit'));

  expect(renderCounts).toEqual({'SectionCard flavor': 1, 'UnansweredLinks flavor': 1});
});
