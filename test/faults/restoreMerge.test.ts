import {setSectionComment} from '../../src/domain/results';
import {REVIEWED, seedDescriptor, seedFlight, seedServices} from '../seed';
import {
  advanceClock,
  cloneServices,
  editStoredRecord,
  getFirstEntry,
  injectReadError,
  launchStores,
  listBackupValues,
  readState,
  readStoredState,
  restoreBackup,
  saveBackup,
} from './device';

const FULL_PROFILE = {name: 'Dana Reyes', judgeId: 'A1234', rank: 'National', email: 'dana@example.org'};

/** Returns two devices with the same data. The clock of `laterDevice` is one hour ahead. */
function seedDevices() {
  const earlierDevice = seedServices({profile: FULL_PROFILE, flights: [{entries: [REVIEWED, REVIEWED]}]});
  const laterDevice = launchStores(cloneServices(earlierDevice.services));
  advanceClock(laterDevice.services, 1);
  return {earlierDevice, laterDevice};
}

function launchNewDevice() {
  const device = launchStores();
  advanceClock(device.services, 24);
  return device;
}

const writeComment = ({stores}, text) =>
  getFirstEntry(stores).applyEdit(record => setSectionComment(record, 'aroma', text));
const listComments = ({stores}) =>
  stores.flights.flights[0].entries.flatMap(({record}) => record.results.aroma.editedComment ?? []);
const transferBackup = async (source, target) => restoreBackup(target, await saveBackup(source));

describe('entries', () => {
  test('a newer edit on the device stays', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    writeComment(earlierDevice, 'Older.');
    writeComment(laterDevice, 'Newer.');

    await transferBackup(earlierDevice, laterDevice);

    expect(listComments(laterDevice)).toEqual(['Newer.']);
  });

  test('a newer edit in the backup replaces the older one on screen', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    writeComment(earlierDevice, 'Older.');
    writeComment(laterDevice, 'Newer.');
    const entry = getFirstEntry(earlierDevice.stores);

    await transferBackup(laterDevice, earlierDevice);

    expect(entry.record.results.aroma.editedComment).toBe('Newer.');
  });

  test.each([
    ['export', (stores, entry) => stores.exporter.exportSheet(entry, 'share')],
    ['reorder', (_, entry) => entry.flight.moveEntry(entry, 1)],
    ['position change', (_, entry) => entry.flight.updateFlight({position: 'B'})],
    ['step change', (_, entry) => entry.showSection('overall')],
  ])('a later %s in the backup does not overwrite an edit', async (_, performAction) => {
    const {earlierDevice, laterDevice} = seedDevices();
    writeComment(earlierDevice, 'Mine.');
    await performAction(laterDevice.stores, getFirstEntry(laterDevice.stores));

    await transferBackup(laterDevice, earlierDevice);

    expect(listComments(earlierDevice)).toEqual(['Mine.']);
  });

  test('an export in the backup marks the same sheet exported', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    await laterDevice.stores.exporter.exportSheet(getFirstEntry(laterDevice.stores), 'share');

    await transferBackup(laterDevice, earlierDevice);

    expect(getFirstEntry(earlierDevice.stores).state).toBe('exported');
  });

  test('an export in the backup does not undo a later position change', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    await earlierDevice.stores.exporter.exportSheet(getFirstEntry(earlierDevice.stores), 'share');
    laterDevice.stores.flights.flights[0].updateFlight({position: 'B'});
    const expectedState = readState(laterDevice.stores);

    await transferBackup(earlierDevice, laterDevice);

    expect(readState(laterDevice.stores)).toEqual(expectedState);
  });

  test('a position change in the backup brings its comments', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    laterDevice.stores.flights.flights[0].updateFlight({position: 'B'});

    await transferBackup(laterDevice, earlierDevice);

    expect(readState(earlierDevice.stores)).toEqual(readState(laterDevice.stores));
  });

  test('an edit with a clock that is behind outranks the version that it changed', async () => {
    const {laterDevice} = seedDevices();
    writeComment(laterDevice, 'Older.');
    const bytes = await saveBackup(laterDevice);
    advanceClock(laterDevice.services, -48);
    writeComment(laterDevice, 'Newer.');

    await restoreBackup(laterDevice, bytes);

    expect(listComments(laterDevice)).toEqual(['Newer.']);
  });

  test('an edit while the confirmation is open stays', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    writeComment(laterDevice, 'Backup.');
    jest.spyOn(earlierDevice.services.dialogs, 'requestConfirmation').mockImplementation(async () => {
      advanceClock(earlierDevice.services, 2);
      return writeComment(earlierDevice, 'Newest.');
    });

    await transferBackup(laterDevice, earlierDevice);

    expect(listComments(earlierDevice)).toEqual(['Newest.']);
  });

  test('a corrupt entry is replaced, and its raw data is kept', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    const {flightId, id} = getFirstEntry(laterDevice.stores).record;
    laterDevice.services.storage.values.set(`entry/${flightId}/${id}`, '{"na');

    await transferBackup(earlierDevice, launchStores(laterDevice.services));

    expect(readStoredState(laterDevice.services)).toEqual(readState(earlierDevice.stores));
    expect(listBackupValues(laterDevice.services)).toEqual(['{"na']);
  });

  test('an entry of a newer version stays', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    writeComment(laterDevice, 'Backup.');
    const {flightId, id} = getFirstEntry(earlierDevice.stores).record;
    const key = `entry/${flightId}/${id}`;
    editStoredRecord(earlierDevice.services, key, {formatVersion: 99});

    await transferBackup(laterDevice, launchStores(earlierDevice.services));

    expect(earlierDevice.services.storage.values.get(key)).toContain('"formatVersion":99');
  });
});

describe('profile', () => {
  test('a newer profile with only a paper size takes the rest from the backup', async () => {
    const device = launchNewDevice();
    device.stores.profile.updateProfile({paperSize: 'a4'});

    await transferBackup(seedDevices().earlierDevice, device);

    expect(device.stores.profile.record).toMatchObject({...FULL_PROFILE, paperSize: 'a4'});
  });

  test('a name typed on a new device stays and gains the other fields', async () => {
    const device = launchNewDevice();
    device.stores.profile.updateProfile({name: 'Dana R.'});

    await transferBackup(seedDevices().earlierDevice, device);

    expect(device.stores.profile.record).toMatchObject({...FULL_PROFILE, name: 'Dana R.'});
  });

  test('a newer backup with only a paper size does not clear the name', async () => {
    const [{earlierDevice}, device] = [seedDevices(), launchNewDevice()];
    device.stores.profile.updateProfile({paperSize: 'a4'});

    await transferBackup(device, earlierDevice);

    expect(earlierDevice.stores.profile.record).toMatchObject({...FULL_PROFILE, paperSize: 'a4'});
  });

  test('an e-mail address that the judge removed does not return', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    laterDevice.stores.profile.updateProfile({email: null});

    await transferBackup(earlierDevice, laterDevice);

    expect(laterDevice.stores.profile.record.email).toBeNull();
  });

  test('a newer backup with another judge ID changes no field', async () => {
    const [{earlierDevice}, device] = [seedDevices(), launchNewDevice()];
    device.stores.profile.updateProfile({name: 'Sam Okafor', judgeId: 'B9876'});

    await transferBackup(device, earlierDevice);

    expect(earlierDevice.stores.profile.record).toMatchObject(FULL_PROFILE);
  });

  test('a declined restore does not expose a profile whose read failed to overwriting', async () => {
    const {earlierDevice, laterDevice} = seedDevices();
    const {services} = laterDevice;
    const spy = injectReadError(services, 'profile');
    const device = launchStores(services);
    spy.mockRestore();
    services.dialogs.answer = false;
    await transferBackup(earlierDevice, device);

    device.stores.profile.updateProfile({paperSize: 'a4'});

    expect(readStoredState(services).profile).toMatchObject(FULL_PROFILE);
  });
});

describe('custom descriptors', () => {
  function seedYuzuDevice() {
    const device = seedServices();
    const id = seedDescriptor(device.stores, {defaultAppropriate: false});
    seedFlight(device.stores, {entries: [{answers: {[id]: 2}}]});
    return device;
  }
  const listNames = ({stores}) => stores.descriptors.customDescriptors.map(({name}) => name);

  test('the same section and name in another case is not added again', async () => {
    const device = launchNewDevice();
    seedDescriptor(device.stores, {name: 'yuzu'});

    await transferBackup(seedYuzuDevice(), device);

    expect(listNames(device)).toEqual(['yuzu']);
  });

  test('restored answers and notes refer to the stored descriptor', async () => {
    const device = launchNewDevice();
    const id = seedDescriptor(device.stores, {name: 'yuzu'});

    await transferBackup(seedYuzuDevice(), device);

    const {answers, results} = getFirstEntry(device.stores).record;
    expect([Object.keys(answers), results.flavor.notes[0].descriptorId]).toEqual([[id], id]);
  });

  test('a second restore with replaced ids has nothing to restore', async () => {
    const [bytes, device] = [await saveBackup(seedYuzuDevice()), launchNewDevice()];
    seedDescriptor(device.stores, {name: 'yuzu'});
    await restoreBackup(device, bytes);

    await restoreBackup(device, bytes);

    expect(device.services.dialogs.messages).toMatchObject([{title: 'Nothing to restore'}]);
  });

  test('stored answers reconnect to a descriptor that was lost and added again', async () => {
    const oldDevice = seedYuzuDevice();
    const bytes = await saveBackup(oldDevice);
    oldDevice.services.storage.values.set('descriptors', '{"desc');
    const device = launchStores(oldDevice.services);
    const id = seedDescriptor(device.stores);

    await restoreBackup(device, bytes);

    expect(getFirstEntry(device.stores).getAnswer(id)).toEqual({value: 2, appropriate: null});
  });
});
