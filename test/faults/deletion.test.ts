import {setSectionComment} from '../../src/domain/results';
import {REVIEWED, seedEntry, seedServices} from '../seed';
import {
  cloneServices,
  findText,
  getFirstEntry,
  launchStores,
  readState,
  readStoredState,
  throwDiskError,
} from './device';
import {interceptCalls} from './interceptCalls';

const SECRET = 'Zanzibar';
const ignoreProgress = () => undefined;

/** Puts `SECRET` in a record, a stale value, a backup key, a sheet, a ZIP, both summaries and a leftover backup file. */
async function seedSecret() {
  const entries = [{...REVIEWED, entryNumber: SECRET, comments: {aroma: SECRET}}, REVIEWED];
  const {services, stores} = seedServices({flights: [{entries}, {date: '2026-01-01', entries: [REVIEWED]}]});
  const {flight, id} = getFirstEntry(stores);
  await stores.exporter.exportSheet(flight.entries[0], 'share');
  await stores.exporter.exportFlight(flight, flight.entries, 'share', ignoreProgress);
  await stores.exporter.exportSummary(flight, 'pdf', 'share');
  await stores.exporter.exportSummary(flight, 'csv', 'share');
  await services.files.writeFile('backup/scoresheet-backup-2027-03-14.json', Buffer.from(SECRET));
  services.storage.set(`backup/entry/${flight.id}/${id}@2027-01-01T00:00:00.000Z`, SECRET);
  services.storage.set('backup/journal@2027-01-01T00:00:00.000Z', SECRET);
  return launchStores(services);
}

const DELETIONS = {
  deleteFlight: (stores, entry) => stores.flights.deleteFlight(entry.flight),
  deleteEntry: (_, entry) => entry.flight.deleteEntry(entry),
};

describe.each(Object.entries(DELETIONS))('%s', (_, deleteData) => {
  test('leaves the text in no key, stale value or file', async () => {
    const {services, stores} = await seedSecret();
    expect(findText(services, SECRET)).toEqual(
      expect.arrayContaining(['stale value', expect.stringMatching(/\.zip$/)]),
    );

    await deleteData(stores, getFirstEntry(stores));

    expect(findText(services, SECRET)).toEqual([]);
  });

  test('leaves the other flight unchanged', async () => {
    const {services, stores} = await seedSecret();
    const otherFlight = readState(stores).flights[1];

    await deleteData(stores, getFirstEntry(stores));

    expect(readStoredState(services).flights.at(-1)).toEqual(otherFlight);
  });

  test('reports a failed compaction', async () => {
    const {services, stores} = await seedSecret();
    jest.spyOn(services.storage, 'compact').mockImplementationOnce(throwDiskError);

    await deleteData(stores, getFirstEntry(stores));

    expect(stores.toasts.currentToast.title).toBe('Deleted, but not yet erased');
  });

  test('erases the text at the next launch after a failed compaction', async () => {
    const {services, stores} = await seedSecret();
    jest.spyOn(services.storage, 'compact').mockImplementationOnce(throwDiskError);
    await deleteData(stores, getFirstEntry(stores));

    launchStores(services);

    expect(findText(services, SECRET)).toEqual([]);
  });

  test('erases the text at the next launch after a kill past the commit point', async () => {
    const {services, stores} = await seedSecret();
    const killPoints = [];
    interceptCalls(services, () => killPoints.push(cloneServices(services)));
    await deleteData(stores, getFirstEntry(stores));

    const committedKillPoints = killPoints.filter(item => !JSON.stringify(readStoredState(item)).includes(SECRET));
    committedKillPoints.forEach(launchStores);

    expect(committedKillPoints.length).toBeGreaterThan(3);
    expect(committedKillPoints.flatMap(item => findText(item, SECRET))).toEqual([]);
  });

  test('is not undone by a late edit', async () => {
    const {services, stores} = await seedSecret();
    const entry = getFirstEntry(stores);
    await deleteData(stores, entry);

    entry.applyEdit(record => setSectionComment(record, 'flavor', 'Late.'));
    entry.showSection('overall');
    entry.flight.moveEntry(entry, 1);
    entry.flight.updateFlight({position: 'B'});

    expect(findText(services, SECRET)).toEqual([]);
  });

  test('is not undone by a share sheet that was open', async () => {
    const {services, stores} = await seedSecret();
    const entry = getFirstEntry(stores);
    jest.spyOn(services.documents, 'shareFile').mockImplementation(async () => {
      await deleteData(stores, entry);
      return 'completed';
    });

    await stores.exporter.exportSheet(entry, 'share');

    expect(findText(services, SECRET)).toEqual([]);
  });

  test('leaves no ZIP of an export that was in progress', async () => {
    const {services, stores} = await seedSecret();
    const entry = getFirstEntry(stores);

    await Promise.all([
      stores.exporter.exportFlight(entry.flight, entry.flight.entries, 'share', ignoreProgress),
      deleteData(stores, entry),
    ]);

    expect(findText(services, SECRET)).toEqual([]);
  });

  test('leaves no PDF of an export that starts during it', async () => {
    const {services, stores} = await seedSecret();
    const entry = getFirstEntry(stores);

    await Promise.all([deleteData(stores, entry), stores.exporter.exportSheet(entry, 'share')]);

    expect(findText(services, SECRET)).toEqual([]);
  });
});

test.each(['flight', 'entry'])('deleteFlight removes the raw data of a corrupt %s', async kind => {
  const {services, stores} = seedServices({flights: [{}]});
  const {flight, id} = seedEntry(stores.flights.flights[0]);
  services.storage.values.set(kind === 'flight' ? `flight/${flight.id}` : `entry/${flight.id}/${id}`, SECRET);
  const {flights} = launchStores(services).stores;

  await flights.deleteFlight(flights.flights[0]);

  expect(findText(services, SECRET)).toEqual([]);
});
