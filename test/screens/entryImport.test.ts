import {strToU8} from 'fflate';
import {pressButton} from '../renderApp';
import {getField, launchFlight, listEntryRows, queryButton, queryRole, queryText, typeText} from './screenActions';

async function launchImport(entries = []) {
  const services = await launchFlight({entries});
  await pressButton('Add from a list');
  return services;
}

async function checkList(text, entries = []) {
  const services = await launchImport(entries);
  await typeText('Entry list', text);
  await pressButton('Check list');
  return services;
}

async function openFile(bytes) {
  const {documents} = await launchImport();
  documents.pickedBytes = bytes;
  await pressButton('Open file');
}

test('a pasted list is shown as understood, then added in order', async () => {
  await checkList('007 21a\n\n1043 hazy ipa');
  expect(queryText(/^2 entries understood/)).toBeOnTheScreen();

  await pressButton('Add 2 entries');

  expect(listEntryRows()).toEqual([
    'Entry 007, Draft, 21A American IPA, no total yet',
    'Entry 1043, Draft, 21C Hazy IPA, no total yet',
  ]);
});

test('a CSV file with a header is added', async () => {
  await openFile(strToU8('Entry;Style;Special ingredients\r\n1044;29A;sour cherries\r\n'));
  expect(queryText('Fruit Beer · sour cherries')).toBeOnTheScreen();

  await pressButton('Add 1 entry');

  expect(listEntryRows()).toEqual(['Entry 1044, Draft, 29A Fruit Beer, no total yet']);
});

test('an ambiguous style blocks adding until it is chosen in its row', async () => {
  await checkList('1042 21A\n1043 21B');
  expect(queryText('Fix or leave out line 2.')).toBeOnTheScreen();
  expect(queryButton('Add 2 entries')).toBeDisabled();

  await pressButton(/^Style: /);
  await pressButton(/^21B Black IPA,/);
  await pressButton('Add 2 entries');

  expect(listEntryRows()[1]).toBe('Entry 1043, Draft, 21B Black IPA, no total yet');
});

test('a number that is already in the flight is named and can be left out', async () => {
  await checkList('101 21A\n102 21A', [{}]);
  expect(queryRole('alert', 'Entry 101 is already in this flight.')).toBeOnTheScreen();

  await pressButton('Leave out line 1');
  await pressButton('Add 1 entry');

  expect(listEntryRows()).toHaveLength(2);
});

test.each([
  ['a PDF', strToU8('%PDF-1.4\n'), /^This is a PDF\./],
  ['a file over 1 MB', new Uint8Array(1_000_001), /^This file is over 1 MB/],
  ['an empty file', new Uint8Array(), /^No entries found\./],
])('%s is refused with its cause', async (_, bytes, expectedMessage) => {
  await openFile(bytes);

  expect(queryText(expectedMessage)).toBeOnTheScreen();
});

test('Cancel asks before it discards a pasted list', async () => {
  const {dialogs} = await checkList('1042 21A');

  await pressButton('Cancel');

  expect(dialogs.confirmations).toMatchObject([{title: 'Discard changes?'}]);
});

describe('Edit list', () => {
  test('returns to the pasted text without a question', async () => {
    const {dialogs} = await checkList('1042 21A');

    await pressButton('Edit list');

    expect(getField('Entry list')).toHaveDisplayValue('1042 21A');
    expect(dialogs.confirmations).toEqual([]);
  });

  test('shows the text of an opened file', async () => {
    await openFile(strToU8('1042,21A'));

    await pressButton('Edit list');

    expect(getField('Entry list')).toHaveDisplayValue('1042,21A');
  });

  test('keeps the corrections of the rows when discarding them is declined', async () => {
    const {dialogs} = await checkList('1044 29A');
    dialogs.answer = false;
    await typeText('Special ingredients', 'sour cherries');

    await pressButton('Edit list');

    expect(getField('Special ingredients')).toHaveDisplayValue('sour cherries');
  });
});
