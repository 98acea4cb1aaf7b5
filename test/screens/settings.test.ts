import {screen} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {pressButton, pressTab, renderApp} from '../renderApp';
import {REVIEWED, seedDescriptor, seedFlight, seedServices} from '../seed';
import {
  openEntry,
  openFlight,
  queryButton,
  queryRole,
  queryText,
  selectOption,
  shareSheet,
  typeText,
} from './screenActions';

async function launchSettings({services} = seedServices()) {
  await renderApp(services);
  await pressTab('Settings');
  return services;
}

describe('the profile form', () => {
  test.each([
    ['Name', ' ', 'Enter your name.'],
    ['Judge ID', '12345', 'Use a letter or TEMP, then four digits, like A1234.'],
    ['E-mail', 'dana@example', 'Enter an address like name@example.org.'],
  ])('refuses the %s %p', async (label, text, expectedError) => {
    await renderApp();
    await typeText('Name', 'Dana Reyes');

    await typeText(label, text);
    await pressButton('Save profile');

    expect(queryRole('alert', expectedError)).toBeOnTheScreen();
  });

  test('shows its saved changes in Settings', async () => {
    await launchSettings();

    await pressButton(/^Dana Reyes/);
    await typeText('Judge ID', ' d1234 ');
    await pressButton('Save profile');

    expect(queryText('Profile · D1234 · No rank')).toBeOnTheScreen();
  });
});

test('the paper size A4 sets the page size of the PDF', async () => {
  const services = await launchSettings(seedServices({flights: [{entries: [REVIEWED]}]}));

  await selectOption('Paper size', 'A4');
  await pressTab('Flights');
  await openFlight();
  await openEntry();
  const [{width, height}] = (await shareSheet(services)).pages;

  expect([width, height].map(Math.round)).toEqual([595, 842]);
});

describe('a custom descriptor', () => {
  async function launchDescriptorForm(usageCount) {
    const seeded = seedServices();
    const descriptorId = seedDescriptor(seeded.stores);
    seedFlight(seeded.stores, {entries: Array(usageCount).fill({answers: {[descriptorId]: 2}})});
    const services = await launchSettings(seeded);
    await pressButton(/^Descriptor library/);
    await pressButton(/^Yuzu/);
    return services;
  }

  test('is renamed in the library', async () => {
    await launchDescriptorForm(0);

    await typeText('Name', 'Yuzu peel');
    await pressButton('Save descriptor');

    expect(queryButton(/^Yuzu peel/)).toBeOnTheScreen();
  });

  test('cannot have a name of 41 characters', async () => {
    await launchDescriptorForm(0);

    await typeText('Name', 'y'.repeat(41));
    await pressButton('Save descriptor');

    expect(queryRole('alert', 'Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  test('is deleted when no entry uses it', async () => {
    await launchDescriptorForm(0);

    await pressButton('Delete descriptor');

    expect(queryText('No descriptors of your own')).toBeOnTheScreen();
  });

  test('cannot be deleted while in use, and the message counts the entries', async () => {
    const {dialogs} = await launchDescriptorForm(2);

    await pressButton('Delete descriptor');
    await pressButton('Cancel');

    expect(dialogs.messages).toEqual([
      {title: '“Yuzu” is in use', message: 'It is used in 2 entries, so it cannot be deleted.'},
    ]);
    expect(queryButton(/^Yuzu/)).toBeOnTheScreen();
  });
});

describe('a backup', () => {
  const FLIGHT_ROW = 'Table 3, Mar 14, 2 entries, 1 finalized';

  /** Saves a backup from Settings, then closes the app. */
  async function saveBackup() {
    const {documents} = await launchSettings(seedServices({flights: [{entries: [REVIEWED, {}]}]}));
    await pressButton(/^Save a backup/);
    expect(queryText('Backup saved')).toBeOnTheScreen();
    screen.unmount();
    return documents.savedFiles[0].bytes;
  }

  test('is restored from Settings after a summary of what it adds', async () => {
    const bytes = await saveBackup();
    const {documents, dialogs} = await launchSettings();
    documents.pickedBytes = bytes;

    await pressButton(/^Restore from a backup/);
    await pressTab('Flights');

    expect(dialogs.confirmations).toMatchObject([{message: expect.stringMatching(/^Adds 1 flight and 2 entries\./)}]);
    expect(queryButton(FLIGHT_ROW)).toBeOnTheScreen();
  });

  test('is restored from Welcome with its profile', async () => {
    const bytes = await saveBackup();
    const {documents} = await renderApp();
    documents.pickedBytes = bytes;

    await pressButton('New device? Restore from a backup');

    expect(queryButton(FLIGHT_ROW)).toBeOnTheScreen();
    await pressTab('Settings');
    expect(queryText('Dana Reyes')).toBeOnTheScreen();
  });

  test('is refused on Welcome when the file is something else', async () => {
    const {documents, dialogs} = await renderApp();
    documents.pickedBytes = strToU8('1042,21A');

    await pressButton('New device? Restore from a backup');

    expect(dialogs.messages).toMatchObject([{message: expect.stringMatching(/^This file is not a Scoresheet backup/)}]);
    expect(queryRole('heading', 'Who’s judging?')).toBeOnTheScreen();
  });
});
