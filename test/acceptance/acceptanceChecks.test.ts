import {screen} from '@testing-library/react-native';
import {createStores} from '../../src/stores/createStores';
import {createFakeServices} from '../fakes/createFakeServices';
import {getVisibleScreen, pressBack, pressButton, relaunchApp, renderApp} from '../renderApp';
import {
  chooseStyle,
  deleteRow,
  finishTasting,
  getField,
  launchEntry,
  launchFlight,
  openEntry,
  openFlight,
  pressButtonRepeatedly,
  pressCheckbox,
  queryButton,
  queryRole,
  queryText,
  selectOption,
  selectRatings,
  selectStep,
  shareSheet,
  typeText,
} from '../screens/screenActions';
import {JUDGED, REVIEWED, seedFlight, seedProfile, seedServices} from '../seed';

const DIACETYL_ANSWERS = {...JUDGED.answers, 'aroma.diacetyl': 2, 'flavor.diacetyl': 2};

test('a fresh install opens the profile, and saving it shows "No flights yet"', async () => {
  await renderApp();
  expect(queryRole('heading', 'Who’s judging?')).toBeOnTheScreen();

  await typeText('Name', 'Dana Reyes');
  await pressButton('Save profile');

  expect(queryText('No flights yet')).toBeOnTheScreen();
});

test('a new flight appears in Flights with 0 entries', async () => {
  await renderApp(seedServices().services);

  await pressButton('New flight');
  await typeText('Name', 'Table 3');
  await selectOption('Table position', 'Position A');
  await pressButton('Save flight');
  await pressBack();

  expect(queryButton('Table 3, Mar 14, 0 entries, 0 finalized')).toBeOnTheScreen();
});

test('an aroma within the ranges of style 1A is suggested 12', async () => {
  await launchEntry({styleId: '1A'});

  await selectOption('Malt', 'Low');
  await selectOption('Hops', 'Low');
  await selectOption('Esters', 'None');
  await finishTasting();

  expect(queryText('Suggested 12')).toBeOnTheScreen();
  expect(getField('Aroma score')).toHaveAccessibilityValue({now: 12});
});

test('diacetyl at 4 lowers the aroma suggestion to 10 and appears in the notes', async () => {
  await launchEntry({styleId: '1A', answers: {'aroma.malt': 1, 'aroma.hops': 1, 'aroma.esters': 0}});

  await pressButton('Diacetyl');
  await selectOption('Diacetyl', 'High');
  await finishTasting();

  expect(queryText('Suggested 10')).toBeOnTheScreen();
  expect(queryText('Diacetyl, high: not in this style')).toBeOnTheScreen();
});

test('overall ratings of 4, 4 and 3 are suggested 7', async () => {
  await launchEntry();

  await selectStep('Overall');
  await selectRatings(4, 4, 3);
  await pressButton('Finish');

  expect(queryText('Suggested 7')).toBeOnTheScreen();
  expect(getField('Overall score')).toHaveAccessibilityValue({now: 7});
});

test('an adjusted Flavor score and an edited comment reach the total and the PDF', async () => {
  const services = await launchEntry(JUDGED);

  await pressButtonRepeatedly('Decrease Flavor score', 5);
  await typeText('Flavor comment', 'Grapefruit pith lingers.');
  expect(queryButton(/^Total 42 \/ 50, Excellent,/)).toBeOnTheScreen();
  await pressButton('Mark reviewed');
  const {text} = await shareSheet(services);

  expect(text).toMatch(/15 \/ 20 Grapefruit pith lingers\./);
  expect(text).toContain('Total 42 / 50');
});

describe('identical answers in positions A and B', () => {
  const buildFlight = position => ({position, entries: [{...JUDGED, answers: DIACETYL_ANSWERS}]});

  async function readSentences(services) {
    await renderApp(services);
    await openFlight();
    await openEntry();
    const fields = getVisibleScreen().getAllByLabelText(/^\w+ comment$/);
    expect(fields.map(({props}) => props.value)).toEqual(Array(5).fill(expect.stringMatching(/\w\.$/)));
    const sentences = fields.flatMap(({props}) => props.value.split(/(?<=\.) /));
    screen.unmount();
    return sentences;
  }

  function seedWithId(id, flight) {
    const services = {...createFakeServices(), createId: () => id};
    const stores = createStores(services);
    seedProfile(stores);
    seedFlight(stores, flight);
    return services;
  }

  test.each([
    ['different ids', '00000000-0000-4000-8000-00000000000b'],
    ['the same id', '00000000-0000-4000-8000-00000000000a'],
  ])('share no sentence for entries with %s', async (_, secondId) => {
    const sentencesA = await readSentences(seedWithId('00000000-0000-4000-8000-00000000000a', buildFlight('A')));
    const sentencesB = await readSentences(seedWithId(secondId, buildFlight('B')));

    expect(sentencesA.filter(sentence => sentencesB.includes(sentence))).toEqual([]);
  });
});

test('no judging note appears in the PDF', async () => {
  const services = await launchEntry({...REVIEWED, answers: DIACETYL_ANSWERS, total: 28});
  const notes = [/not in this style/, /possible hop creep/, /adjusted by judge/, /Judging notes/];
  notes.forEach(note => expect(getVisibleScreen().getAllByText(note)[0]).toBeOnTheScreen());

  const {text} = await shareSheet(services);

  expect(text).toContain('diacetyl');
  notes.forEach(note => expect(text).not.toMatch(note));
});

test('a custom descriptor is offered for a new entry, and its name cannot be added again', async () => {
  await launchEntry();
  await selectStep('Flavor');
  await pressButton('Add descriptor');
  await typeText('Name', 'Yuzu');
  await pressButton('Save descriptor');
  await pressBack();

  await pressButton('Add entry');
  await typeText('Entry number', '102');
  await pressButton('Next');
  await selectStep('Flavor');
  expect(queryButton('Yuzu')).toBeOnTheScreen();

  await pressButton('Add descriptor');
  await typeText('Name', 'yuzu');
  await pressButton('Save descriptor');
  expect(queryRole('alert', 'Flavor already has “Yuzu”.')).toBeOnTheScreen();
});

describe('without a network', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
  const originalGlobals = Object.fromEntries(NETWORK_GLOBALS.map(name => [name, globalThis[name]]));

  afterEach(() => Object.assign(globalThis, originalGlobals));

  test('a full entry is judged and exported', async () => {
    const requestNetwork = jest.fn(() => {
      throw new Error('The network is unavailable.');
    });
    NETWORK_GLOBALS.forEach(name => (globalThis[name] = requestNetwork));
    const services = await launchFlight();

    await pressButton('Add entry');
    await typeText('Entry number', '1042');
    await chooseStyle('21A American IPA');
    await pressCheckbox(/^Acceptable/);
    await pressButton('Next');
    await selectOption('Hops', 'High');
    await pressButton('Appearance');
    await selectOption('Color', 'Gold');
    await pressButton('Flavor');
    await selectOption('Bitterness', 'High');
    await pressButton('Mouthfeel');
    await selectOption('Body', 'Medium');
    await pressButton('Overall');
    await selectRatings(5, 5, 4);
    await pressButton('Finish');
    await pressButton('Mark reviewed');
    const sheet = await shareSheet(services);

    expect(sheet).toMatchObject({name: '1042-dana-reyes.pdf', pageCount: 1});
    expect(sheet.text).toContain('Total 49 / 50');
    expect(queryText('Scoresheet exported')).toBeOnTheScreen();
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});

test('Export is disabled until the entry is marked reviewed', async () => {
  await launchEntry(JUDGED);
  expect(queryButton('Export')).toBeDisabled();

  await pressButton('Mark reviewed');

  expect(queryButton('Export')).toBeEnabled();
});

test('deleting a flight with 2 entries leaves them in no key, stale value or file', async () => {
  const services = await launchFlight({entries: [REVIEWED, {}]});
  await openEntry('101');
  await shareSheet(services);
  await relaunchApp(services);

  await deleteRow(/^Table 3,/);

  expect(services.dialogs.confirmations).toMatchObject([
    {title: 'Delete “Table 3”?', message: 'This also deletes its 2 entries. It cannot be undone.'},
  ]);
  expect(queryText('No flights yet')).toBeOnTheScreen();
  expect(services.storage.getAllKeys()).toEqual(['profile']);
  expect(services.storage.staleValues.join()).not.toMatch(/Table 3|entryNumber/);
  expect(services.files.bytesByPath.size).toBe(0);
});
