import {getVisibleScreen, pressBack, pressButton, renderApp} from '../renderApp';
import {JUDGED, REVIEWED, seedServices} from '../seed';
import {
  chooseStyle,
  deleteRow,
  getField,
  getOption,
  launchEntry,
  launchFlight,
  listEntryRows,
  openEntry,
  pressCheckbox,
  queryButton,
  queryRole,
  queryText,
  shareFlight,
  shareSheet,
  typeText,
} from './screenActions';

describe('Flights', () => {
  test('lists flights newest first with their counts', async () => {
    const flights = [{name: 'Table 1', date: '2027-03-13', entries: [REVIEWED, {}]}, {name: 'Table 2'}];
    await renderApp(seedServices({flights}).services);

    const rows = getVisibleScreen().getAllByRole('button', {name: /^Table/});

    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'Table 2, Mar 14, 0 entries, 0 finalized',
      'Table 1, Mar 13, 2 entries, 1 finalized',
    ]);
  });

  test('keeps a flight when its deletion is declined', async () => {
    const {dialogs} = await renderApp(seedServices({flights: [{}]}).services);
    dialogs.answer = false;

    await deleteRow(/^Table 3,/);

    expect(queryButton(/^Table 3,/)).toBeOnTheScreen();
  });
});

describe('the flight form', () => {
  async function launchForm(profile = {}) {
    const services = await renderApp(seedServices({profile}).services);
    await pressButton('New flight');
    return services;
  }

  test('requires a name', async () => {
    await launchForm();

    await typeText('Name', '  ');
    await pressButton('Save flight');

    expect(queryRole('alert', 'Enter a name, like Table 3.')).toBeOnTheScreen();
  });

  test('starts at the default table position', async () => {
    await launchForm({defaultPosition: 'B'});

    expect(getOption('Table position', 'Position B')).toBeChecked();
  });

  test('saves the picked date and the co-judge', async () => {
    await launchForm();

    await typeText('Name', 'Table 3');
    await pressButton(/^Date: /);
    await typeText('Date picker', '2027-04-02');
    await typeText('Co-judge', 'Sam');
    await pressButton('Save flight');

    expect(queryText('Apr 2 · Position A · with Sam')).toBeOnTheScreen();
  });

  test('closes without a question when nothing changed', async () => {
    const {dialogs} = await launchForm();

    await pressButton('Cancel');

    expect(dialogs.confirmations).toEqual([]);
    expect(queryText('No flights yet')).toBeOnTheScreen();
  });

  test('discards changes after a confirmation', async () => {
    const {dialogs} = await launchForm();
    await typeText('Name', 'Table 3');

    await pressButton('Cancel');

    expect(dialogs.confirmations).toMatchObject([{title: 'Discard changes?'}]);
    expect(queryText('No flights yet')).toBeOnTheScreen();
  });

  test('keeps typed text when discarding is declined', async () => {
    const {dialogs} = await launchForm();
    dialogs.answer = false;
    await typeText('Name', 'Table 3');

    await pressButton('Cancel');

    expect(getField('Name')).toHaveDisplayValue('Table 3');
  });

  test('returns exported entries to reviewed when a printed field changes', async () => {
    await launchFlight({entries: [REVIEWED]});
    await shareFlight();
    await pressBack();

    await pressButton('Edit flight');
    await typeText('Competition', 'Spring Open');
    await pressButton('Save flight');

    expect(listEntryRows()).toEqual(['Entry 101, Reviewed, 21A American IPA, 47 points']);
  });

  test('deletes its flight and returns to Flights', async () => {
    await launchFlight({entries: [{}]});

    await pressButton('Edit flight');
    await pressButton('Delete flight');

    expect(queryText('No flights yet')).toBeOnTheScreen();
  });
});

describe('Entry setup', () => {
  async function launchSetup(entries = []) {
    await launchFlight({entries});
    await pressButton('Add entry');
  }

  test('requires an entry number and a style', async () => {
    await launchSetup();

    await pressButton('Next');

    expect(queryRole('alert', 'Enter the entry number.')).toBeOnTheScreen();
    expect(queryRole('alert', 'Choose the style that the beer was entered as.')).toBeOnTheScreen();
  });

  test('refuses an entry number of 13 characters', async () => {
    await launchSetup();

    await typeText('Entry number', '1234567890123');
    await pressButton('Next');

    expect(queryRole('alert', 'Use 12 characters or fewer.')).toBeOnTheScreen();
  });

  test('requires special ingredients for a specialty style', async () => {
    await launchSetup();

    await typeText('Entry number', '101');
    await chooseStyle('29A Fruit Beer');
    await pressButton('Next');

    expect(queryRole('alert', /^Fruit Beer needs its special ingredients/)).toBeOnTheScreen();
  });

  test('offers the style of the previous entry', async () => {
    await launchSetup([{styleId: '1A'}, {styleId: '15B'}]);

    expect(queryButton('Style: 15B Irish Stout')).toBeOnTheScreen();
    expect(queryText('Same as the previous entry.')).toBeOnTheScreen();
  });

  test('finds a style regardless of case and accents', async () => {
    await launchSetup();

    await pressButton(/^Style: /);
    await typeText('Search styles', 'kolsch');

    expect(queryButton(/^5B Kölsch,/)).toBeOnTheScreen();
  });

  test('prints the bottle remarks that were ticked', async () => {
    const services = await launchEntry(REVIEWED);

    await pressButton('Edit entry');
    await pressCheckbox('Heavy sediment');
    await pressButton('Save entry');

    expect((await shareSheet(services)).text).toContain('Acceptable. Heavy sediment.');
  });

  test('opens first for an entry whose bottle was not inspected', async () => {
    await launchEntry({isBottleAcceptable: false});

    expect(getField('Entry number')).toHaveDisplayValue('101');
    await pressButton('Next');
    expect(queryText('Entry 101')).toBeOnTheScreen();
  });
});

describe('Flight detail', () => {
  const listEntryNumbers = () => listEntryRows().map(row => row.match(/\d+/)[0]);

  test('lists each entry with its style, state and total', async () => {
    await launchFlight({entries: [REVIEWED, {styleId: '1A'}]});

    expect(listEntryRows()).toEqual([
      'Entry 101, Reviewed, 21A American IPA, 47 points',
      'Entry 102, Draft, 1A American Light Lager, no total yet',
    ]);
  });

  test('reorders entries, and the new position prints', async () => {
    const services = await launchFlight({entries: [{}, {}, REVIEWED]});

    await pressButton('Reorder entries');
    await pressButton('Move 103 up');
    await pressButton('Done');

    expect(listEntryNumbers()).toEqual(['101', '103', '102']);
    await openEntry('103');
    expect((await shareSheet(services)).text).toContain('2 of 3 in flight');
  });

  test.each([
    ['confirmed', ['102']],
    ['declined', ['101', '102']],
  ])('after a %s deletion of entry 101 lists %j', async (answer, expectedNumbers) => {
    const {dialogs} = await launchFlight({entries: [JUDGED, {}]});
    dialogs.answer = answer === 'confirmed';

    await deleteRow(/^Entry 101,/);

    expect(dialogs.confirmations).toMatchObject([{title: 'Delete entry 101?'}]);
    expect(listEntryNumbers()).toEqual(expectedNumbers);
  });

  test('is shown again after an entry is deleted from its form', async () => {
    await launchEntry(JUDGED);

    await pressButton('Edit entry');
    await pressButton('Delete entry');

    expect(queryText('No entries yet')).toBeOnTheScreen();
  });
});
