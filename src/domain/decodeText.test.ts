import {decodeText} from './decodeText';

test.each([
  ['UTF-8', [0x4b, 0xc3, 0xb6]],
  ['UTF-8 with a byte order mark', [0xef, 0xbb, 0xbf, 0x4b, 0xc3, 0xb6]],
  ['UTF-16LE with a byte order mark', [0xff, 0xfe, 0x4b, 0x00, 0xf6, 0x00]],
  ['UTF-16BE with a byte order mark', [0xfe, 0xff, 0x00, 0x4b, 0x00, 0xf6]],
])('decodeText returns "Kö" for %s', (_, bytes) => {
  expect(decodeText(Uint8Array.from(bytes))).toBe('Kö');
});

test('decodeText returns a replacement character for a Windows-1252 accent', () => {
  expect(decodeText(Uint8Array.from([0x4b, 0xf6, 0x6c]))).toBe('K\ufffdl');
});
