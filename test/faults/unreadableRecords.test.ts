import {setSectionComment} from '../../src/domain/results';
import {findUnknownStyleId} from '../../src/guidelines/entryStyle';
import {JUDGED, REVIEWED, seedDescriptor, seedEntry, seedServices} from '../seed';
import {
  editStoredRecord,
  getFirstEntry,
  injectReadError,
  launchStores,
  listBackupValues,
  readState,
  readToast,
  throwDiskError,
} from './device';

function seedRecords() {
  const {services, stores} = seedServices({flights: [{entries: [REVIEWED]}]});
  const [flight] = stores.flights.flights;
  const entry = seedEntry(flight, {answers: {...JUDGED.answers, [seedDescriptor(stores)]: 2}});
  stores.flights.setActiveEntry(entry);
  const keys = {
    profile: 'profile',
    'descriptor library': 'descriptors',
    'shortcut to the last entry': 'activeEntry',
    flight: `flight/${flight.id}`,
    entry: `entry/${flight.id}/${entry.id}`,
  };
  return {services, keys};
}

/** Launches and loads every flight's entries. */
function openStores(services) {
  const {stores} = launchStores(services);
  readState(stores);
  return stores;
}

const listEntryNumbers = stores => stores.flights.flights[0].entries.map(({record}) => record.entryNumber);

describe.each(['profile', 'descriptor library', 'shortcut to the last entry', 'flight', 'entry'])('a %s', label => {
  describe.each(['{"formatVersion":1,"na', '{"formatVersion":1}', 'null', ''])('stored as %j', text => {
    function openCorruptRecord() {
      const {services, keys} = seedRecords();
      services.storage.values.set(keys[label], text);
      return {services, stores: openStores(services)};
    }

    test('is reported', async () => {
      expect(await readToast(openCorruptRecord().stores)).toEqual({
        type: 'error',
        title: `Could not read a saved ${label}`,
        message: 'The data was damaged. A backup copy was kept, and everything else loaded.',
      });
    });

    test('is kept in one backup key across launches', () => {
      const {services} = openCorruptRecord();

      openStores(services);

      expect(listBackupValues(services)).toEqual([text]);
    });

    test('leaves the other entries reachable', () => {
      expect(listEntryNumbers(openCorruptRecord().stores)).toContain('101');
    });
  });

  test('that is corrupt stays in its key while the disk is full', () => {
    const {services, keys} = seedRecords();
    services.storage.values.set(keys[label], '{"na');
    jest.spyOn(services.storage, 'set').mockImplementation(throwDiskError);

    openStores(services);

    expect(services.storage.values.get(keys[label])).toBe('{"na');
  });

  test('of a newer version is reported', async () => {
    const {services, keys} = seedRecords();
    editStoredRecord(services, keys[label], {formatVersion: 99});

    expect(await readToast(openStores(services))).toEqual({
      type: 'error',
      title: `Could not read a saved ${label}`,
      message: 'A newer version of the app saved it. It is untouched; update the app to open it.',
    });
  });

  test('of a newer version survives every write and deletion', async () => {
    const {services, keys} = seedRecords();
    editStoredRecord(services, keys[label], {formatVersion: 99});
    const text = services.storage.values.get(keys[label]);
    const stores = openStores(services);

    stores.profile.updateProfile({name: 'Sam'});
    stores.descriptors.addDescriptor({name: 'Lychee', section: 'aroma', defaultAppropriate: true});
    for (const flight of stores.flights.flights) {
      stores.flights.setActiveEntry(flight.entries[0]);
      await stores.flights.deleteFlight(flight);
    }

    expect(services.storage.values.get(keys[label])).toBe(text);
  });
});

test('a profile whose read failed is not overwritten', () => {
  const {services} = seedRecords();
  injectReadError(services, 'profile');
  const stores = openStores(services);

  stores.profile.updateProfile({paperSize: 'a4'});

  expect(services.storage.values.get('profile')).toContain('Dana Reyes');
});

test('a descriptor that an entry of a newer version uses cannot be deleted', () => {
  const {services, keys} = seedRecords();
  editStoredRecord(services, keys.entry, {formatVersion: 99});
  const stores = openStores(services);

  expect(stores.descriptorLibrary.deleteDescriptor(stores.descriptors.customDescriptors[0])).toBe(false);
});

test('the entries of a flight whose key is lost appear in a recovered flight', () => {
  const {services, keys} = seedRecords();
  services.storage.values.delete(keys.flight);

  expect(readState(openStores(services)).flights).toMatchObject([
    {name: 'Recovered flight', entries: [{entryNumber: '101'}, {entryNumber: '102'}]},
  ]);
});

test('a corrupt journal is reported and kept', async () => {
  const {services} = seedRecords();
  services.storage.values.set('journal', '[{"key":"prof');

  const toast = await readToast(openStores(services));

  expect([toast.title, listBackupValues(services)]).toEqual(['Could not read a saved change', ['[{"key":"prof']]);
});

describe('an entry with a missing style and descriptor', () => {
  function openEntry() {
    const {services, stores} = seedServices({flights: [{entries: [REVIEWED]}]});
    const {record} = getFirstEntry(stores);
    const answers = {...record.answers, 'aroma.retired': {value: 3, appropriate: null}};
    editStoredRecord(services, `entry/${record.flightId}/${record.id}`, {styleId: '98Z', answers});
    const reopenedStores = openStores(services);
    return {services, stores: reopenedStores, entry: getFirstEntry(reopenedStores)};
  }

  test('names both for the banners', () => {
    const {entry} = openEntry();

    expect([findUnknownStyleId(entry.styleIds), entry.unknownAnswerIds]).toEqual(['98Z', ['aroma.retired']]);
  });

  test('keeps its total', () => {
    expect(openEntry().entry.total).toBe(47);
  });

  test('keeps both ids through an edit', () => {
    const {services, entry} = openEntry();

    entry.applyEdit(record => setSectionComment(record, 'aroma', 'Edited.'));

    expect(getFirstEntry(openStores(services)).record).toMatchObject({
      styleId: '98Z',
      answers: {'aroma.retired': {value: 3}},
    });
  });

  test('exports', async () => {
    const {stores, entry} = openEntry();

    expect(await stores.exporter.exportSheet(entry, 'share')).toBe(true);
  });
});
