import {normalizeEntryNumber} from './entryNumber';

test.each([
  ['IPA007', 'ipa007'],
  ['000042', '42'],
  [' 42 ', '42'],
  ['000', '0'],
  ['420', '420'],
  ['07-014', '07-014'],
])('normalizeEntryNumber returns, for "%s", "%s"', (entryNumber, expected) => {
  expect(normalizeEntryNumber(entryNumber)).toBe(expected);
});
