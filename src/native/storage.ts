import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStorage} from '../services';
import {STORAGE_DIRECTORY} from './directories';

const PADDING_KEY = 'compactionPadding';
/** At least MMKV's minimum file size, which is one memory page of up to 16 kB. */
const MIN_PADDING_BYTE_COUNT = 32 * 1024;

export function createStorage(): KeyValueStorage {
  // The default strategy discards every record after one checksum failure.
  const mmkv = createMMKV({id: 'records', path: STORAGE_DIRECTORY, recoveryStrategy: 'recover-on-error'});
  // Present only if the app was killed during `compact`.
  mmkv.remove(PADDING_KEY);

  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}".`);
      }
    },
    getAllKeys: () => mmkv.getAllKeys(),
    compact() {
      // `trim` moves the live values to the start of a file of up to twice their size and leaves the old bytes after
      // them. A temporary value of zeros overwrites those bytes.
      mmkv.trim();
      mmkv.set(PADDING_KEY, new ArrayBuffer(mmkv.byteSize + MIN_PADDING_BYTE_COUNT));
      mmkv.remove(PADDING_KEY);
      mmkv.trim();
    },
  };
}
