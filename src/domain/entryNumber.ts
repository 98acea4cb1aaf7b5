import {normalizeSearchText, removeLeadingZeros} from './text';

/** Returns the value by which two entry numbers are duplicates: `IPA007` equals `ipa007`, and `42` equals `000042`. */
export function normalizeEntryNumber(entryNumber: string): string {
  const text = normalizeSearchText(entryNumber);
  return /^\d+$/.test(text) ? removeLeadingZeros(text) : text;
}
