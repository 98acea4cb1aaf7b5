import {JUDGED, REVIEWED, seedDescriptor, seedEntry, seedServices} from '../seed';
import {
  getFirstEntry,
  launchStores,
  listBackupValues,
  readState,
  readStoredState,
  restoreBackup,
  saveBackup,
} from './device';

const UNUSUAL_TEXT = 'Łęcka “Crème” \\ 🍺 \ufffd \ud83c \u0000\n';

async function seedDevice() {
  const device = seedServices({profile: {judgeId: 'A1234'}, flights: [{entries: [REVIEWED]}]});
  const {stores} = device;
  seedEntry(stores.flights.flights[0], {
    answers: {...JUDGED.answers, [seedDescriptor(stores)]: 2},
    comments: {aroma: UNUSUAL_TEXT},
  });
  await stores.exporter.exportSheet(getFirstEntry(stores), 'share');
  return device;
}

function editBackup(bytes, edit) {
  return Buffer.from(JSON.stringify(edit(JSON.parse(Buffer.from(bytes).toString()))));
}

function replaceRecord(bytes, prefix, text) {
  return editBackup(bytes, backup => {
    const key = Object.keys(backup.records).find(item => item.startsWith(prefix));
    return {...backup, records: {...backup.records, [key]: text}};
  });
}

test('a restore on a new device yields the state of the old one', async () => {
  const [oldDevice, newDevice] = [await seedDevice(), launchStores()];

  await restoreBackup(newDevice, await saveBackup(oldDevice));

  const expectedState = readState(oldDevice.stores);
  expect([readState(newDevice.stores), readStoredState(newDevice.services)]).toEqual([expectedState, expectedState]);
});

test('a restore says what it will add', async () => {
  const device = launchStores();

  await restoreBackup(device, await saveBackup(await seedDevice()));

  expect(device.services.dialogs.confirmations).toMatchObject([
    {
      title: 'Restore the backup of March 14, 2027?',
      message:
        'Adds 1 flight, 2 entries and 1 descriptor. Restores your profile. Newer work on this device stays as it is.',
    },
  ]);
});

test('a declined restore writes nothing', async () => {
  const device = launchStores();
  device.services.dialogs.answer = false;

  await restoreBackup(device, await saveBackup(await seedDevice()));

  expect(device.services.storage.getAllKeys()).toEqual([]);
});

test('a cancelled picker shows no message', async () => {
  const device = launchStores();

  await restoreBackup(device, null);

  expect([device.services.dialogs.messages, device.stores.toasts.currentToast]).toEqual([[], null]);
});

test('a second restore of one file has nothing to restore', async () => {
  const [bytes, device] = [await saveBackup(await seedDevice()), launchStores()];
  await restoreBackup(device, bytes);

  await restoreBackup(device, bytes);

  expect(device.services.dialogs.messages).toMatchObject([{title: 'Nothing to restore'}]);
});

test('saveBackup leaves no copy of the file in the app', async () => {
  const device = seedServices();

  await saveBackup(device);

  expect([...device.services.files.bytesByPath.keys()]).toEqual([]);
});

test('saveBackup refuses data that a restore would refuse for its size', async () => {
  const {services} = seedServices();
  services.storage.set('backup/profile@2027-01-01T00:00:00.000Z', 'x'.repeat(100_000_000));
  const {stores} = launchStores(services);

  await stores.backups.saveBackup();

  expect(services.documents.savedFiles.map(({name}) => name)).toEqual([]);
  expect(stores.toasts.currentToast.message).toMatch(/^Your data is over 100 MB/);
});

test.each([
  ['a PDF', () => Buffer.from('%PDF-1.4'), /not a Scoresheet backup/],
  ['an empty file', () => new Uint8Array(), /not a Scoresheet backup/],
  ['other JSON', () => Buffer.from('{"records":{}}'), /not a Scoresheet backup/],
  ['half of a backup', bytes => bytes.subarray(0, bytes.length >> 1), /cut short/],
  ['a backup without its last byte', bytes => bytes.subarray(0, -1), /cut short/],
  [
    'a backup of a newer version',
    bytes => editBackup(bytes, backup => ({...backup, formatVersion: 99})),
    /newer version/,
  ],
  ['a backup without records', bytes => editBackup(bytes, backup => ({...backup, records: 7})), /is damaged/],
  ['a backup with invalid UTF-8', bytes => bytes.with(Buffer.from(bytes).indexOf('Dana'), 0xff), /is damaged/],
  ['a file over 100 MB', () => new Uint8Array(100_000_001), /over 100 MB/],
])('a restore of %s names the cause and writes nothing', async (_, buildFile, expectedMessage) => {
  const device = launchStores();

  await restoreBackup(device, buildFile(await saveBackup(await seedDevice())));

  expect(device.services.dialogs.messages).toEqual([
    {title: 'Could not restore', message: expect.stringMatching(expectedMessage)},
  ]);
  expect(device.services.storage.getAllKeys()).toEqual([]);
});

test('raw data in a backup key reaches the new device', async () => {
  const {services} = seedServices();
  services.storage.values.set('descriptors', '{"desc');
  const device = launchStores();

  await restoreBackup(device, await saveBackup(launchStores(services)));

  expect(listBackupValues(device.services)).toEqual(['{"desc']);
});

test.each(['profile', 'descriptors', 'flight/', 'entry/'])(
  'an unreadable "%s" record is kept once across restores of two backups',
  async prefix => {
    const [oldDevice, device] = [await seedDevice(), launchStores()];

    await restoreBackup(device, replaceRecord(await saveBackup(oldDevice), prefix, '{"na'));
    await restoreBackup(device, replaceRecord(await saveBackup(oldDevice), prefix, '{"na'));

    expect(listBackupValues(device.services)).toEqual(['{"na']);
  },
);

test('the entries of an unreadable flight in a backup go to a recovered flight', async () => {
  const device = launchStores();

  await restoreBackup(device, replaceRecord(await saveBackup(await seedDevice()), 'flight/', '{"na'));

  expect(readStoredState(device.services).flights).toMatchObject([{name: 'Recovered flight', entries: [{}, {}]}]);
});

test('a flight id with a path separator is not restored', async () => {
  const [oldDevice, device] = [seedServices({flights: [{}]}), launchStores()];
  const text = Buffer.from(await saveBackup(oldDevice)).toString();

  await restoreBackup(device, Buffer.from(text.replaceAll(oldDevice.stores.flights.flights[0].id, '../mmkv')));

  expect(device.stores.flights.flights).toEqual([]);
});

test('a journal key in a backup is not restored', async () => {
  const device = seedServices();
  const records = {journal: '[{"key":"profile","text":null}]'};

  await restoreBackup(
    device,
    editBackup(await saveBackup(device), backup => ({...backup, records})),
  );

  expect(readStoredState(device.services).profile.name).toBe('Dana Reyes');
});
