import fc from 'fast-check';
import {buildFileStem, buildSheetFileNames} from './fileNames';

/** `entryNumbers` are in order of creation. */
function buildEntries(entryNumbers) {
  return entryNumbers.map((entryNumber, index) => ({
    id: `entry-${index}`,
    entryNumber,
    createdAt: new Date(index * 1000).toISOString(),
  }));
}

function listFileNames(entryNumbers, judgeName, usesUploadFileNames) {
  const entries = buildEntries(entryNumbers);
  const fileNames = buildSheetFileNames(entries, judgeName, usesUploadFileNames);
  return entries.map(({id}) => fileNames.get(id));
}

describe('buildSheetFileNames with default names', () => {
  it.each([
    ['1042', 'Alex Morgan', '1042-alex-morgan.pdf'],
    ['73', 'Zoë Dvořák-Łęcka', '73-zoe-dvorak-lecka.pdf'],
    ['73', 'Søren Groß', '73-soren-gross.pdf'],
    ['73', 'Андрей Ёлкин', '73-андрей-ёлкин.pdf'],
    ['73', 'Νίκος', '73-νίκος.pdf'],
    ['73', '山田 太郎', '73-山田-太郎.pdf'],
    ['73', 'अमित शर्मा', '73-अमित-शर्मा.pdf'],
    ['73', '김민수', '73-김민수.pdf'],
    ['73', "Pat O'Brien 🍺❤️", '73-pat-o-brien.pdf'],
    ['../7:*', 'Sam', '7-sam.pdf'],
    ['???', 'Sam', 'entry-sam.pdf'],
  ])('names entry %s of %s %s', (entryNumber, judgeName, expectedName) => {
    expect(listFileNames([entryNumber], judgeName, false)).toEqual([expectedName]);
  });

  it('adds a suffix to the newer of two entries with one name', () => {
    expect(listFileNames(['A/7', 'A-7'], 'Sam', false)).toEqual(['a-7-sam.pdf', 'a-7-sam-2.pdf']);
  });
});

describe('buildSheetFileNames with upload names', () => {
  it.each([
    ['73', '000073.pdf'],
    ['M2-008', 'm2-008.pdf'],
    ['A/7 b', 'a-7-b.pdf'],
    ['1234567', '1234567.pdf'],
    ['07-014', '07-014.pdf'],
  ])('names entry %s %s', (entryNumber, expectedName) => {
    expect(listFileNames([entryNumber], 'Sam', true)).toEqual([expectedName]);
  });

  it('skips a suffix that is the name of another entry', () => {
    expect(listFileNames(['A/7', 'A-7', 'A 7', 'A-7-2'], 'Sam', true)).toEqual([
      'a-7.pdf',
      'a-7-3.pdf',
      'a-7-4.pdf',
      'a-7-2.pdf',
    ]);
  });

  it('keeps the names when the flight is reordered', () => {
    const fileNames = buildSheetFileNames(buildEntries(['A/7', 'A-7']).reverse(), 'Sam', true);

    expect(Object.fromEntries(fileNames)).toEqual({'entry-0': 'a-7.pdf', 'entry-1': 'a-7-2.pdf'});
  });
});

describe('buildSheetFileNames for arbitrary text', () => {
  it('never gives two entries one name', () => {
    const entryNumberArbitrary = fc.string({unit: fc.constantFrom(...'aA02-/é'), maxLength: 4});
    const property = fc.property(
      fc.array(entryNumberArbitrary, {size: 'medium'}),
      fc.boolean(),
      (numbers, isUpload) => {
        expect(new Set(listFileNames(numbers, 'Sam', isUpload)).size).toBe(numbers.length);
      },
    );

    fc.assert(property, {seed: 7});
  });

  it('keeps only letters, digits and single hyphens', () => {
    const textArbitrary = fc.string({unit: 'grapheme', maxLength: 80, size: 'max'});
    const property = fc.property(textArbitrary, textArbitrary, (entryNumber, judgeName) => {
      expect(listFileNames([entryNumber], judgeName, false)[0]).toMatch(
        /^[\p{L}\p{M}\p{Nd}]+(-[\p{L}\p{M}\p{Nd}]+)*\.pdf$/u,
      );
    });

    fc.assert(property, {seed: 7});
  });
});

describe('buildFileStem', () => {
  it.each(['a', '山', '𠮷'])('stays within 255 bytes for two names of 80 times %s', letter => {
    const fileName = `${buildFileStem(letter.repeat(80), 'scoresheets', letter.repeat(80))}.zip`;

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('does not truncate inside a surrogate pair', () => {
    expect(buildFileStem(`${'a'.repeat(31)}𠮷`)).toBe('a'.repeat(31));
  });

  it('omits a part without letters or digits', () => {
    expect(buildFileStem('🍺', 'summary', 'Sam Lee')).toBe('summary-sam-lee');
  });
});
