import {unzipSync} from 'fflate';
import {STYLES} from '../../src/guidelines/styleCatalog';
import {createStores} from '../../src/stores/createStores';
import {readPdf} from '../readPdf';
import {pressBack, pressButton, renderApp} from '../renderApp';
import {
  advanceTimers,
  launchEntry,
  launchFlight,
  listEntryRows,
  openEntry,
  openFlight,
  pressCheckbox,
  queryButton,
  queryText,
  shareFlight,
  shareSheet,
  typeText,
} from '../screens/screenActions';
import {REVIEWED, seedServices} from '../seed';

function unzipLastShare({documents}) {
  return unzipSync(documents.sharedFiles.at(-1).bytes);
}

function listSheetNames(files) {
  return Object.keys(files).filter(name => !name.includes('summary'));
}

test.each([
  ['73', '000073.pdf'],
  ['M2-008', 'm2-008.pdf'],
  ['A/7 b', 'a-7-b.pdf'],
])('with upload names, entry %s exports as %s', async (entryNumber, expectedName) => {
  const services = await launchEntry({...REVIEWED, entryNumber}, {usesUploadFileNames: true});

  expect((await shareSheet(services)).name).toBe(expectedName);
});

test('a flight of 11 reviewed entries and a draft exports 11 named PDFs and names the draft', async () => {
  const entryNumbers = ['101', '102', '103', '104', '105', '106', '107', '108', '109', '110', '111'];
  const services = await launchFlight({entries: [...Array(11).fill(REVIEWED), {}]});

  await shareFlight();

  expect(queryText('Left out, still a draft: 112.')).toBeOnTheScreen();
  expect(services.documents.sharedFiles).toHaveLength(1);
  const files = unzipLastShare(services);
  expect(listSheetNames(files)).toEqual(entryNumbers.map(entryNumber => `${entryNumber}-dana-reyes.pdf`));
  for (const entryNumber of entryNumbers) {
    expect((await readPdf(files[`${entryNumber}-dana-reyes.pdf`])).text).toContain(entryNumber);
  }
});

test('after advancing 2 of 12 exported entries to mini-BOS, only those 2 need exporting again', async () => {
  const services = await launchFlight({entries: Array(12).fill(REVIEWED)});
  await shareFlight();
  await pressBack();

  await pressButton(/Summary/);
  await pressCheckbox('Mini-BOS, entry 103');
  await pressCheckbox('Mini-BOS, entry 108');
  await pressBack();
  expect(listEntryRows().filter(row => row.includes('Exported'))).toHaveLength(10);
  await pressButton('Export 12');
  await pressCheckbox('Only the 2 new or changed');
  await pressButton('Share');
  await advanceTimers(100);

  const files = unzipLastShare(services);
  expect(listSheetNames(files)).toEqual(['103-dana-reyes.pdf', '108-dana-reyes.pdf']);
  expect((await readPdf(files['103-dana-reyes.pdf'])).text).toContain('Mini-BOS');
});

test.each(STYLES)('an entry of style $id saves and exports', async ({id, code, name}) => {
  const {services} = seedServices({flights: [{entries: [{...REVIEWED, styleId: id, specialInfo: 'as declared'}]}]});
  const {flights, exporter} = createStores(services);
  const [entry] = flights.flights[0].entries;

  await exporter.exportSheet(entry, 'share');

  const {pageCount, text} = await readPdf(services.documents.sharedFiles[0].bytes);
  expect(entry.state).toBe('exported');
  expect(pageCount).toBe(1);
  expect(text).toContain(`${code} ${name}`);
});

describe.each([
  {timeZone: 'Pacific/Honolulu', instant: '2027-03-15T09:30:00Z', localTime: '23:30'},
  {timeZone: 'Pacific/Tongatapu', instant: '2027-03-13T11:30:00Z', localTime: '00:30'},
])('on March 14 at $localTime in $timeZone', ({timeZone, instant, localTime}) => {
  // Jest's `process.env` is a copy. Only an assignment to Node's own changes the time zone of `Date`.
  const {env} = process.getBuiltinModule('node:process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeEach(() => {
    env.TZ = timeZone;
    expect(new Date(instant).toTimeString().slice(0, 5)).toBe(localTime);
  });
  afterEach(() => {
    env.TZ = originalTimeZone;
  });

  async function launchAtInstant(flights) {
    const {services} = seedServices({flights});
    services.clock.time = new Date(instant);
    return renderApp(services);
  }

  test('a flight dated March 14 shows and prints March 14', async () => {
    const services = await launchAtInstant([{date: '2027-03-14', entries: [REVIEWED]}]);
    expect(queryButton(/^Table 3, Mar 14,/)).toBeOnTheScreen();

    await openFlight();
    await openEntry();

    expect((await shareSheet(services)).text).toContain('March 14, 2027');
  });

  test('a new flight is dated March 14', async () => {
    await launchAtInstant([]);

    await pressButton('New flight');
    await typeText('Name', 'Table 3');
    await pressButton('Save flight');

    expect(queryText('Mar 14 · Position A')).toBeOnTheScreen();
  });
});
