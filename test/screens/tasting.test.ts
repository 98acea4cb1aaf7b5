import {within} from '@testing-library/react-native';
import {getVisibleScreen, pressBack, pressButton, pressElement, relaunchApp, renderApp} from '../renderApp';
import {JUDGED, seedDescriptor, seedServices} from '../seed';
import {
  getField,
  getOption,
  launchEntry,
  openEntry,
  openFlight,
  pressCheckbox,
  queryButton,
  queryRole,
  queryText,
  selectOption,
  selectStep,
  typeText,
} from './screenActions';

describe('a scale', () => {
  test('shows the verdict, the live score and the sentence of an answer', async () => {
    await launchEntry();

    await selectOption('Hops', 'None');

    expect(queryButton('Hops: Low for style')).toBeOnTheScreen();
    expect(queryRole('tab', 'Aroma, 11/12')).toBeOnTheScreen();
    expect(queryText(/hop.*\.$/i)).toBeOnTheScreen();
  });

  test('clears its answer on a tap of the selected segment', async () => {
    await launchEntry({answers: {'aroma.hops': 4}});

    await selectOption('Hops', 'High');

    expect(getOption('Hops', 'High')).not.toBeChecked();
    expect(queryRole('tab', 'Aroma, no score yet')).toBeOnTheScreen();
  });

  test('deducts nothing once the judge marks its answer appropriate', async () => {
    await launchEntry({answers: {'aroma.hops': 0}});

    await pressButton('Hops: Low for style');
    await selectOption('Hops appropriateness', 'Appropriate');

    expect(queryRole('tab', 'Aroma, 12/12')).toBeOnTheScreen();
  });

  test('stays unanswered and reports the failure when the write throws', async () => {
    const {storage} = await launchEntry();
    jest.spyOn(storage, 'set').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await selectOption('Hops', 'High');

    expect(queryText('Could not save')).toBeOnTheScreen();
    expect(getOption('Hops', 'High')).not.toBeChecked();
  });
});

describe('a chip', () => {
  test('is selected by one tap at the intensity of its attribute', async () => {
    await launchEntry({answers: {'aroma.hops': 3}});

    await pressButton('Citrus');

    expect(queryButton('Citrus, moderately high, In style')).toBeCollapsed();
  });

  test('is capped at the maximum of the style', async () => {
    await launchEntry({answers: {'aroma.malt': 2}});

    await pressButton('Caramel');

    expect(queryButton('Caramel, low, In style')).toBeOnTheScreen();
  });

  test.each([
    ['is selected', /^Citrus, low/, 'Citrus', {'aroma.citrus': 1}],
    ['the style rejects', 'Diacetyl', 'Diacetyl', {}],
    ['has an unanswered attribute', 'Citrus', 'Citrus', {}],
    ['has an attribute answered None', 'Citrus', 'Citrus', {'aroma.hops': 0}],
  ])('that %s opens its scale', async (_, buttonName, name, answers) => {
    await launchEntry({answers});

    await pressButton(buttonName);

    expect(getOption(`${name} appropriateness`, 'Auto')).toBeChecked();
  });

  test('outside the first few appears after More', async () => {
    await launchEntry();
    expect(queryButton('Melon')).toBeNull();

    await pressButton('More hops');

    expect(queryButton('Melon')).toBeOnTheScreen();
  });
});

describe('None of these', () => {
  test('clears the faults of its section', async () => {
    await launchEntry({answers: {'aroma.diacetyl': 4}});

    await pressCheckbox('None of these');

    expect(queryButton(/^Diacetyl, high/)).toBeNull();
    expect(queryRole('tab', 'Aroma, 12/12')).toBeOnTheScreen();
  });

  test('keeps a recorded fault when the judge declines to clear it', async () => {
    const {dialogs} = await launchEntry({answers: {'aroma.diacetyl': 4}});
    dialogs.answer = false;

    await pressCheckbox('None of these');

    expect(queryButton(/^Diacetyl, high/)).toBeOnTheScreen();
  });

  test('is withdrawn by a perceived fault', async () => {
    await launchEntry();
    await pressCheckbox('None of these');

    await pressButton('Diacetyl');
    await selectOption('Diacetyl', 'Low');

    expect(queryRole('checkbox', 'None of these')).not.toBeChecked();
  });
});

test('Start from aroma copies intensities to the unanswered flavor descriptors only', async () => {
  await launchEntry({answers: {'aroma.hops': 4, 'aroma.malt': 1, 'flavor.malt': 2}});
  await selectStep('Flavor');

  await pressButton('Start from aroma');

  expect(getOption('Hops', 'High')).toBeChecked();
  expect(getOption('Malt', 'Moderate')).toBeChecked();
  expect(queryButton('Start from aroma')).toBeDisabled();
});

describe('descriptor search', () => {
  test('finds diacetyl for "butter" and records its answer in the current step', async () => {
    await launchEntry();

    await pressButton('Find a descriptor');
    await typeText('Search descriptors', 'butter');
    await pressElement(getVisibleScreen().getAllByRole('button', {name: /^Diacetyl/})[0]);
    await selectOption('Diacetyl', 'Moderate');
    await pressButton('Done');

    expect(queryButton('Diacetyl, moderate, Not in this style')).toBeOnTheScreen();
  });

  test('proposes the search text as the name of a new descriptor', async () => {
    await launchEntry();
    await pressButton('Find a descriptor');
    await typeText('Search descriptors', 'lychee soda');

    await pressButton('Add descriptor');

    expect(getField('Name')).toHaveDisplayValue('Lychee soda');
  });

  test('offers Add descriptor when nothing matches', async () => {
    await launchEntry();
    await selectStep('Flavor');

    await pressButton('Find a descriptor');
    await typeText('Search descriptors', 'xyzzy');
    await pressButton('Add descriptor');

    expect(getOption('Section', 'Flavor')).toBeChecked();
  });
});

test('a custom descriptor without a default is recorded only once it has a verdict', async () => {
  const {services, stores} = seedServices({flights: [{entries: [{}]}]});
  seedDescriptor(stores, {section: 'aroma', defaultAppropriate: null});
  await renderApp(services);
  await openFlight();
  await openEntry();

  await pressButton('Yuzu');
  await selectOption('Yuzu', 'Moderate');
  expect(queryRole('alert', 'Pick Appropriate or Inappropriate to record this.')).toBeOnTheScreen();
  expect(queryRole('tab', 'Aroma, no score yet')).toBeOnTheScreen();

  await selectOption('Yuzu appropriateness', 'Inappropriate');
  expect(queryRole('tab', 'Aroma, 11/12')).toBeOnTheScreen();
});

test('the header jumps to any step', async () => {
  await launchEntry();

  await selectStep('Mouthfeel');

  expect(queryRole('tab', /^Mouthfeel,/)).toBeSelected();
  expect(queryRole('heading', 'Carbonation')).toBeOnTheScreen();
});

test('the screen stays awake only while tasting', async () => {
  const {keepAwake} = await launchEntry();
  expect(keepAwake.isActive).toBe(true);

  await pressBack();

  expect(keepAwake.isActive).toBe(false);
});

test('Flights offers to continue the entry in progress at its step', async () => {
  const services = await launchEntry();
  await selectStep('Mouthfeel');
  await relaunchApp(services);

  await pressButton(/^Continue with Mouthfeel/);

  expect(queryText('Entry 101')).toBeOnTheScreen();
  expect(queryRole('tab', /^Mouthfeel,/)).toBeSelected();
});

test('only checked advice is part of the Overall comment', async () => {
  await launchEntry({...JUDGED, answers: {...JUDGED.answers, 'aroma.diacetyl': 2, 'flavor.oxidized': 1}});
  await pressButton('Edit answers, Overall');
  const checkboxes = getVisibleScreen().getAllByRole('checkbox');
  const [checkedAdvice, uncheckedAdvice] = checkboxes.map(checkbox => within(checkbox).getByText(/./).props.children);

  await pressCheckbox(checkedAdvice);
  await pressButton('Finish');

  expect(getField('Overall comment').props.value).toContain(checkedAdvice);
  expect(getField('Overall comment').props.value).not.toContain(uncheckedAdvice);
});
