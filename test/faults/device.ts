import {createStores} from '../../src/stores/createStores';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeFiles} from '../fakes/FakeFiles';
import {FakeStorage} from '../fakes/FakeStorage';

/** Returns new services on a copy of the storage and files of `services`, as they are when the app is killed. */
export function cloneServices(services) {
  const storage = new FakeStorage(services.storage.values);
  storage.staleValues = [...services.storage.staleValues];
  const files = new FakeFiles();
  services.files.bytesByPath.forEach((bytes, path) => files.bytesByPath.set(path, bytes));
  const clone = createFakeServices({storage, files});
  clone.clock.time = services.clock.time;
  return clone;
}

export function launchStores(services = createFakeServices()) {
  return {services, stores: createStores(services)};
}

/** Returns all data that the screens can show. */
export function readState(stores) {
  return {
    profile: stores.profile.record,
    descriptors: stores.descriptors.customDescriptors,
    flights: stores.flights.flights.map(flight => ({
      ...flight.record,
      entries: flight.entries.map(entry => ({...entry.record, state: entry.state})),
    })),
  };
}

/** Returns the state of the next launch, and leaves `services` unchanged. */
export function readStoredState(services) {
  return readState(createStores(cloneServices(services)));
}

export function getFirstEntry(stores) {
  return stores.flights.flights[0].entries[0];
}

/** A toast about a failed read follows in a microtask. */
export async function readToast(stores) {
  await Promise.resolve();
  return stores.toasts.currentToast;
}

/** Lists each key, stale value and file that contains `text`. */
export function findText({storage, files}, text) {
  const contents = [
    ...storage.values,
    ...storage.staleValues.map(value => ['stale value', value]),
    ...[...files.bytesByPath].map(([path, bytes]) => [path, Buffer.from(bytes).toString('latin1')]),
  ];
  return contents.filter(pair => pair.join().includes(text)).map(([location]) => location);
}

export function listBackupValues({storage}) {
  return [...storage.values].filter(([key]) => key.startsWith('backup/')).map(([, text]) => text);
}

export function editStoredRecord({storage}, key, changes) {
  storage.values.set(key, JSON.stringify({...JSON.parse(storage.values.get(key)), ...changes}));
}

export function advanceClock({clock}, hourCount) {
  clock.time = new Date(clock.time.getTime() + hourCount * 3_600_000);
}

export async function saveBackup({services, stores}) {
  await stores.backups.saveBackup();
  return services.documents.savedFiles.at(-1).bytes;
}

export function restoreBackup({services, stores}, bytes) {
  services.documents.pickedBytes = bytes;
  return stores.backups.restoreBackup();
}

export function throwDiskError() {
  throw new Error('ENOSPC: no space left on device');
}

/** Makes each read of `failingKey` throw. Returns the spy. */
export function injectReadError({storage}, failingKey) {
  return jest
    .spyOn(storage, 'getString')
    .mockImplementation(key => (key === failingKey ? throwDiskError() : storage.values.get(key)));
}
