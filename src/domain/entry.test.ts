import {buildContext, buildEntry, buildExportedEntry, buildScoredEntry} from '../../test/builders';
import {setAnswer, setRating} from './answerEdits';
import {applyPrintedChanges, entrySchema, getEntryState, getTotal} from './entry';
import {setSectionComment, setSectionScore} from './results';
import {setTotal} from './setTotal';

const context = buildContext();
const malt = context.descriptors.get('aroma.malt');
const getState = entry => getEntryState(entry, 'Table 3', 0);

describe('getTotal', () => {
  it('sums the final scores', () => {
    expect(getTotal(setSectionScore(buildScoredEntry(), 'flavor', 15))).toBe(41);
  });

  it('returns null while a section has no score', () => {
    expect(getTotal(buildEntry({answers: {'aroma.malt': 1}}))).toBeNull();
  });
});

describe('getEntryState', () => {
  it('returns draft for a scored entry that is not reviewed', () => {
    expect(getState(buildScoredEntry())).toBe('draft');
  });

  it('returns exported for an unchanged export', () => {
    expect(getState(buildExportedEntry())).toBe('exported');
  });

  it.each([
    ['an answer', entry => setAnswer(entry, context, malt, {value: 3, appropriate: null})],
    ['a rating', entry => setRating(entry, context, 'accuracy', 5)],
    ['a score', entry => setSectionScore(entry, 'flavor', 15)],
    ['a comment', entry => setSectionComment(entry, 'flavor', 'Edited.')],
    ['the total', entry => setTotal(entry, 30)],
    ['the entry number', entry => applyPrintedChanges(entry, {entryNumber: '1024'})],
  ])('returns reviewed after an edit to %s of an exported entry', (_, edit) => {
    expect(getState(edit(buildExportedEntry()))).toBe('reviewed');
  });

  it('returns reviewed after the flight heading changes', () => {
    expect(getEntryState(buildExportedEntry(), 'Table 4', 0)).toBe('reviewed');
  });

  it('returns reviewed after the entry index changes', () => {
    expect(getEntryState(buildExportedEntry(), 'Table 3', 1)).toBe('reviewed');
  });

  it('returns draft after an edit leaves a section without a score', () => {
    expect(getState(setAnswer(buildExportedEntry(), context, malt, null))).toBe('draft');
  });
});

describe('entrySchema', () => {
  it('accepts an exported entry', () => {
    expect(entrySchema.safeParse(buildExportedEntry()).success).toBe(true);
  });

  it('rejects a score above the section maximum', () => {
    expect(entrySchema.safeParse(setSectionScore(buildEntry(), 'appearance', 4)).success).toBe(false);
  });

  it('rejects an id with a path separator', () => {
    expect(entrySchema.safeParse(buildEntry({id: 'a/b'})).success).toBe(false);
  });
});
