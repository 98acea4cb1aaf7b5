import {ExportStore} from '../../src/stores/ExportStore';
import {pressButton, pressTab, renderApp} from '../renderApp';
import {JUDGED, REVIEWED, seedServices} from '../seed';
import {launchEntry, openEntry, openFlight, queryButton, queryText} from './screenActions';

describe('a corrupt entry', () => {
  async function launchWithCorruptEntry() {
    const {services} = seedServices({flights: [{entries: [JUDGED, REVIEWED]}]});
    const entryKey = services.storage.getAllKeys().find(key => key.startsWith('entry/'));
    services.storage.set(entryKey, '{"formatVersion":1,"entryNum');
    await renderApp(services);
  }

  test('is reported in a toast at launch, and the rest load', async () => {
    await launchWithCorruptEntry();

    expect(queryText('Could not read a saved entry')).toBeOnTheScreen();
    expect(queryButton('Table 3, Mar 14, 1 entry, 1 finalized')).toBeOnTheScreen();
  });

  test('is counted in Settings', async () => {
    await launchWithCorruptEntry();

    await pressTab('Settings');

    expect(queryText(/^1 saved item could not be read\./)).toBeOnTheScreen();
  });
});

test.each([
  ['style', {styleId: '99Z'}, /does not have the style “99Z”/],
  ['descriptor', {answers: {'aroma.retired': {value: 2, appropriate: null}}}, /^Kept but not shown: 1 answer/],
])('an entry with an unknown %s opens with a banner and its stored total', async (_, changes, expectedBanner) => {
  const {services, stores} = seedServices({flights: [{entries: [REVIEWED]}]});
  stores.flights.flights[0].entries[0].applyEdit(record => ({...record, ...changes}));

  await renderApp(services);
  await openFlight();
  await openEntry();

  expect(queryText(expectedBanner)).toBeOnTheScreen();
  expect(queryButton(/^Total 47 \/ 50, Outstanding,/)).toBeOnTheScreen();
});

describe('the recovery screen', () => {
  const throwError = () => {
    throw new Error('Injected failure.');
  };

  // React logs each error that an error boundary catches.
  beforeEach(() => jest.mocked(console.error).mockImplementation(() => undefined));

  async function openFailingPreview() {
    await launchEntry(REVIEWED);
    const layOutSheet = jest.spyOn(ExportStore.prototype, 'layOutSheet').mockImplementation(throwError);
    await pressButton('Export');
    expect(queryText('Something went wrong')).toBeOnTheScreen();
    layOutSheet.mockRestore();
  }

  test('replaces a screen whose render throws, until Try again succeeds', async () => {
    await openFailingPreview();

    await pressButton('Try again');

    expect(queryButton('Share')).toBeEnabled();
  });

  test('returns to the previous screen on Go back', async () => {
    await openFailingPreview();

    await pressButton('Go back');

    expect(queryText('Review 101')).toBeOnTheScreen();
  });

  test('is shown when storage fails to open, until Try again succeeds', async () => {
    const {services} = seedServices({flights: [{}]});
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys').mockImplementation(throwError);
    await renderApp(services);
    expect(queryText('Something went wrong')).toBeOnTheScreen();

    getAllKeys.mockRestore();
    await pressButton('Try again');

    expect(queryButton(/^Table 3,/)).toBeOnTheScreen();
  });
});
