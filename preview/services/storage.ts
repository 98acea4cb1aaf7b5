import type {KeyValueStorage} from '../../src/services';

/** Keys are stored unprefixed, so a test can seed `localStorage` with the phone's records. */
export const storage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
  // The browser manages the file behind localStorage.
  compact: () => undefined,
};
