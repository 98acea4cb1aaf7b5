import {pressButton} from '../renderApp';
import {JUDGED, REVIEWED} from '../seed';
import {
  chooseStyle,
  finishTasting,
  getField,
  launchEntry,
  launchFlight,
  openEntry,
  pressButtonRepeatedly,
  queryButton,
  queryRole,
  queryText,
  selectOption,
  shareSheet,
  typeText,
} from './screenActions';

const EDITED = {...JUDGED, comments: {aroma: 'My own words.'}};
const WITH_DIACETYL = {...JUDGED, answers: {...JUDGED.answers, 'aroma.diacetyl': 2}};

test('Mark reviewed is disabled while a section has no score', async () => {
  await launchEntry({answers: JUDGED.answers});

  await finishTasting();

  expect(queryText('Still needs a score: Overall.')).toBeOnTheScreen();
  expect(queryButton('Mark reviewed')).toBeDisabled();
});

test('an unanswered attribute links to its tasting step, and its link disappears once answered', async () => {
  await launchEntry(JUDGED);

  await pressButton('Answer Carbonation in Mouthfeel');
  await selectOption('Carbonation', 'Moderate');
  await finishTasting();

  expect(queryButton('Answer Carbonation in Mouthfeel')).toBeNull();
  expect(queryButton('Answer Warmth in Mouthfeel')).toBeOnTheScreen();
});

test('a comment that is too long for the page is named in a warning', async () => {
  await launchEntry({...JUDGED, comments: {flavor: 'WWWW '.repeat(1000)}});

  expect(queryText('The Flavor comment is too long for the page and will be cut off.')).toBeOnTheScreen();
});

test('an edited comment survives a changed answer, with a notice', async () => {
  await launchEntry(EDITED);

  await pressButton('Edit answers, Aroma');
  await selectOption('Malt', 'Low');
  await finishTasting();

  expect(getField('Aroma comment')).toHaveDisplayValue('My own words.');
  expect(queryText(/^The answers changed after you set this comment/)).toBeOnTheScreen();
});

describe('Regenerate comment', () => {
  test.each([
    ['replaces an edited comment after a confirmation', true, /hop/i],
    ['keeps an edited comment when the confirmation is declined', false, 'My own words.'],
  ])('%s', async (_, isConfirmed, expectedComment) => {
    const {dialogs} = await launchEntry(EDITED);
    dialogs.answer = isConfirmed;

    await pressButton('Regenerate comment, Aroma');

    expect(dialogs.confirmations).toMatchObject([{title: 'Replace your Aroma comment?'}]);
    expect(getField('Aroma comment')).toHaveDisplayValue(expectedComment);
  });

  test('asks nothing for an unedited comment', async () => {
    const {dialogs} = await launchEntry(JUDGED);

    await pressButton('Regenerate comment, Aroma');

    expect(dialogs.confirmations).toEqual([]);
  });
});

describe('a style change', () => {
  async function changeStyle() {
    await launchEntry(EDITED);
    await pressButton('Edit entry');
    await chooseStyle('1A American Light Lager');
    await pressButton('Save entry');
  }

  test('recomputes the suggestions and keeps an edited comment', async () => {
    await changeStyle();

    expect(getField('Aroma score')).toHaveAccessibilityValue({now: 11});
    expect(getField('Aroma comment')).toHaveDisplayValue('My own words.');
  });

  test('shows a banner until it is dismissed', async () => {
    await changeStyle();
    expect(queryText(/^The style has changed\./)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(queryText(/^The style has changed\./)).toBeNull();
  });
});

describe('Set total', () => {
  test('is offered above the guide band and opens on the middle of that band', async () => {
    await launchEntry(WITH_DIACETYL);
    expect(queryText(/^Moderate diacetyl usually places a beer in Good \(21–29\)/)).toBeOnTheScreen();

    await pressButton('Set total');
    await pressButton('Set total to 25');

    expect(queryButton(/^Total 25 \/ 50, Good,/)).toBeOnTheScreen();
    expect(queryText(/usually places a beer in/)).toBeNull();
  });

  test('is undone in one tap', async () => {
    await launchEntry({...WITH_DIACETYL, total: 25});

    await pressButton('Undo Set total');

    expect(queryButton(/^Total 46 \/ 50, Outstanding,/)).toBeOnTheScreen();
    expect(queryButton('Undo Set total')).toBeNull();
  });

  test('accepts a total under 13 with a reminder', async () => {
    await launchEntry({...JUDGED, total: 14});

    await pressButton(/^Total 14 \/ 50/);
    await pressButtonRepeatedly('Decrease total', 2);
    await pressButton('Set total to 12');

    expect(queryButton(/^Total 12 \/ 50, Problematic,/)).toBeOnTheScreen();
    expect(queryText('By custom, 13 is the lowest score that a judge gives.')).toBeOnTheScreen();
  });
});

describe('consensus', () => {
  test('proposes the average, which prints beside the own total', async () => {
    const services = await launchEntry({...REVIEWED, total: 36});

    await typeText('Co-judge’s total', '32');
    await pressButton('Agree on the average, 34');
    const {text} = await shareSheet(services);

    expect(text).toContain('Total 36 / 50');
    expect(text).toContain('Consensus score: 34');
  });

  test('refuses an agreed score above 50 and prints no prefix of it', async () => {
    const services = await launchEntry(REVIEWED);

    await typeText('Agreed score', '5');
    await typeText('Agreed score', '51');

    expect(queryRole('alert', 'Enter 0 to 50.')).toBeOnTheScreen();
    expect((await shareSheet(services)).text).not.toContain('Consensus');
  });
});

describe('after Mark reviewed', () => {
  async function markReviewed() {
    await openEntry('101');
    await pressButton('Mark reviewed');
  }

  test('the next draft is one tap away', async () => {
    await launchFlight({entries: [JUDGED, REVIEWED, {}]});
    await markReviewed();

    await pressButton('Next: 103');

    expect(queryText('Entry 103')).toBeOnTheScreen();
  });

  test('a new entry is one tap away when no draft remains', async () => {
    await launchFlight({entries: [JUDGED]});
    await markReviewed();

    await pressButton('Next entry');

    expect(getField('Entry number')).toHaveDisplayValue('');
  });
});
