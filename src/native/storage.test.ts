import '../../test/fakes/nativeModules';
import {createMMKV, type MMKV} from 'react-native-mmkv';
import {createStorage} from './storage';

// Under Jest the library returns an in-memory instance, but it still imports the Nitro native module.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV)}));

function createStorageWithInstance() {
  const storage = createStorage();
  const mmkv: MMKV = jest.mocked(createMMKV).mock.results[0]?.value;
  return {storage, mmkv};
}

test('createStorage opens MMKV in the data directory with recovery enabled', () => {
  createStorage();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'records',
    path: '/My App/Documents/data/mmkv',
    recoveryStrategy: 'recover-on-error',
  });
});

test('getString returns the value that set wrote', () => {
  const storage = createStorage();

  storage.set('profile', '{"name":"Zoë"}');

  expect(storage.getString('profile')).toBe('{"name":"Zoë"}');
});

test('remove does not throw for a missing key', () => {
  expect(() => createStorage().remove('missing')).not.toThrow();
});

test('remove throws when MMKV fails to remove an existing key', () => {
  const {storage, mmkv} = createStorageWithInstance();
  storage.set('profile', '{}');
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);

  expect(() => storage.remove('profile')).toThrow('MMKV failed to remove key "profile".');
});

test('compact writes zeros that exceed the live data between two trims', () => {
  const {storage, mmkv} = createStorageWithInstance();
  const operations: unknown[] = [];
  jest.spyOn(mmkv, 'byteSize', 'get').mockReturnValue(100_000);
  jest.spyOn(mmkv, 'trim').mockImplementation(() => operations.push('trim'));
  jest.spyOn(mmkv, 'set').mockImplementation((_key, value) => operations.push((value as ArrayBuffer).byteLength));

  storage.compact();

  expect(operations).toEqual(['trim', 132_768, 'trim']);
});

test('compact keeps the records and adds no key', () => {
  const storage = createStorage();
  storage.set('profile', '{}');

  storage.compact();

  expect(storage.getAllKeys()).toEqual(['profile']);
});
