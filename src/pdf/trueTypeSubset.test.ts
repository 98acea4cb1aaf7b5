import {inflateRawSync} from 'node:zlib';
import {getCharacterEntry} from './fontMetrics';
import arimo from './fonts/arimo.json';
import metrics from './fonts/metrics.json';
import {TrueTypeFont} from './trueTypeFont';
import {subsetTrueType} from './trueTypeSubset';

// fontkit is an ES module, which Jest's module loader cannot load.
const fontkit = process.getBuiltinModule('node:module').createRequire(__filename)('fontkit');

function buildSubset(fontWeight, text) {
  const font = new TrueTypeFont(
    new Uint8Array(inflateRawSync(Buffer.from(arimo[fontWeight].deflatedBase64, 'base64'))),
  );
  const glyphIds = Array.from(text, character => getCharacterEntry(arimo[fontWeight].glyphIds, character));
  return fontkit.create(Buffer.from(subsetTrueType(font, glyphIds)));
}

function describeGlyph(glyph) {
  return `${glyph.advanceWidth} ${glyph.path.toSVG()}`;
}

test.each([
  ['regular', '400Regular'],
  ['bold', '700Bold'],
])('subsetTrueType keeps the outline and width of every %s character', (fontWeight, variant) => {
  const original = fontkit.openSync(require.resolve(`@expo-google-fonts/arimo/${variant}/Arimo_${variant}.ttf`));
  const characters = [...metrics.characters].reverse();

  const subset = buildSubset(fontWeight, characters.join(''));

  const changedCharacters = characters.filter(
    (character, index) =>
      describeGlyph(subset.getGlyph(index + 1)) !== describeGlyph(original.glyphForCodePoint(character.codePointAt(0))),
  );
  expect(changedCharacters).toEqual([]);
});

test('subsetTrueType returns four glyphs for ř: the missing glyph, the letter and its two components', () => {
  expect(buildSubset('regular', 'ř').numGlyphs).toBe(4);
});
