import {listUnprintableSequences, toPrintableParagraphs, toPrintableText} from './printableText';

test('toPrintableParagraphs splits at every kind of line break', () => {
  expect(toPrintableParagraphs('a\nb\r\nc\rd\u2028e')).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('toPrintableParagraphs removes blank lines', () => {
  expect(toPrintableParagraphs('\na\n \n\nb\n')).toEqual(['a', 'b']);
});

test.each([
  ['composes a decomposed letter', 'r\u030c', 'ř'],
  ['replaces a tab with a space', 'a\tb', 'a b'],
  ['replaces control characters with one space', 'a\u0000\u001b\u009fb', 'a b'],
  ['replaces a narrow no-break space with a space', '18\u202f°C', '18 °C'],
  ['removes a soft hyphen and a direction mark', 'Weiss\u00adbier\u200e', 'Weissbier'],
  ['keeps the words on both sides of an emoji apart', 'good🍺beer', 'good beer'],
  ['keeps a symbol that has an emoji variation selector', 'Citra®\ufe0f', 'Citra®'],
])('toPrintableText %s', (_description, text, expected) => {
  expect(toPrintableText(text)).toBe(expected);
});

test.each(['🍺', '👍🏽', '👨‍👩‍👧', '🇨🇿', '1️⃣', '❤️', '酒', '𠮷'])('listUnprintableSequences returns %s whole', sequence => {
  expect(listUnprintableSequences(`a${sequence}b`)).toEqual([sequence]);
});

test('listUnprintableSequences lists a repeated character once', () => {
  expect(listUnprintableSequences('🍺🍒🍺')).toEqual(['🍺', '🍒']);
});

test('listUnprintableSequences ignores invisible characters', () => {
  expect(listUnprintableSequences('a\t\u200b\ufeff\u0007b')).toEqual([]);
});
