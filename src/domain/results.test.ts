import {buildContext, buildEntry, buildExportedEntry, buildScoredEntry, buildStyle} from '../../test/builders';
import {setAnswer, setRating} from './answerEdits';
import {getFinalComment, getFinalScore} from './entry';
import {
  markReviewed,
  recomputeResults,
  redraftComments,
  regenerateComment,
  setSectionComment,
  setSectionScore,
} from './results';
import {SECTIONS} from './sections';

const context = buildContext();
const maltlessContext = buildContext({style: buildStyle({inappropriate: ['aroma.malt']})});

function addDiacetyl(entry) {
  return setAnswer(entry, context, context.descriptors.get('aroma.diacetyl'), {value: 4, appropriate: null});
}

const adjustScore = entry => setSectionScore(entry, 'aroma', 8);
const editComment = entry => setSectionComment(entry, 'aroma', 'My own words.');

describe('a change of answers', () => {
  it('moves an untouched score with the suggestion', () => {
    expect(getFinalScore(addDiacetyl(buildScoredEntry()).results.aroma)).toBe(10);
  });

  it('keeps an adjusted score and updates the suggestion', () => {
    const {aroma} = addDiacetyl(adjustScore(buildScoredEntry())).results;

    expect([getFinalScore(aroma), aroma.suggestedScore]).toEqual([8, 10]);
  });

  it('keeps an edited comment', () => {
    expect(getFinalComment(addDiacetyl(editComment(buildScoredEntry())).results.aroma)).toBe('My own words.');
  });

  it('keeps a comment that the judge emptied', () => {
    expect(getFinalComment(addDiacetyl(setSectionComment(buildScoredEntry(), 'aroma', '')).results.aroma)).toBe('');
  });

  it('leaves the stored result of another section as an earlier version wrote it', () => {
    const entry = buildScoredEntry();
    const flavor = {...entry.results.flavor, suggestedScore: 17, draftedComment: 'Stored text.'};

    const {results} = addDiacetyl({...entry, results: {...entry.results, flavor}});

    expect(results.flavor).toMatchObject({suggestedScore: 17, draftedComment: 'Stored text.'});
  });

  it('redrafts the Overall comment, which summarizes the other sections', () => {
    expect(addDiacetyl(buildScoredEntry()).results.overall.draftedComment).toContain('diacetyl');
  });
});

describe('a change of style', () => {
  const changeStyle = entry => recomputeResults(entry, maltlessContext, SECTIONS);

  it('recomputes the suggested score', () => {
    expect(changeStyle(buildScoredEntry()).results.aroma.suggestedScore).toBe(11);
  });

  it('keeps an adjusted score and an edited comment', () => {
    const {aroma} = changeStyle(editComment(adjustScore(buildScoredEntry()))).results;

    expect([getFinalScore(aroma), getFinalComment(aroma)]).toEqual([8, 'My own words.']);
  });
});

describe('hasChangedAnswers', () => {
  const buildChangedEntry = (...edits) => addDiacetyl(edits.reduce((entry, edit) => edit(entry), buildScoredEntry()));

  it('is false for an untouched section', () => {
    expect(buildChangedEntry().results.aroma.hasChangedAnswers).toBe(false);
  });

  it('is true for an adjusted score', () => {
    expect(buildChangedEntry(adjustScore).results.aroma.hasChangedAnswers).toBe(true);
  });

  it('is true for an edited comment', () => {
    expect(buildChangedEntry(editComment).results.aroma.hasChangedAnswers).toBe(true);
  });

  it('is false for an adjusted section whose own answers did not change', () => {
    const entry = buildChangedEntry(item => setSectionScore(item, 'flavor', 15));

    expect(entry.results.flavor.hasChangedAnswers).toBe(false);
  });

  it('is true for an edited Overall comment when its draft changes', () => {
    const entry = buildChangedEntry(item => setSectionComment(item, 'overall', 'A clean beer.'));

    expect(entry.results.overall.hasChangedAnswers).toBe(true);
  });

  it('clears when the score is adjusted again', () => {
    expect(setSectionScore(buildChangedEntry(adjustScore), 'aroma', 7).results.aroma.hasChangedAnswers).toBe(false);
  });

  it('clears when the comment is edited again', () => {
    const entry = setSectionComment(buildChangedEntry(editComment), 'aroma', 'Buttery.');

    expect(entry.results.aroma.hasChangedAnswers).toBe(false);
  });

  it('stays true for an edited comment when only the score changes', () => {
    expect(adjustScore(buildChangedEntry(editComment)).results.aroma.hasChangedAnswers).toBe(true);
  });

  it('stays true for an adjusted score when the comment is regenerated', () => {
    const entry = regenerateComment(buildChangedEntry(adjustScore, editComment), context, 'aroma');

    expect(entry.results.aroma.hasChangedAnswers).toBe(true);
  });

  it('clears when the entry is marked reviewed', () => {
    expect(markReviewed(buildChangedEntry(editComment)).results.aroma.hasChangedAnswers).toBe(false);
  });
});

describe('setSectionScore', () => {
  it('follows the suggestion again after a return to the suggested score', () => {
    const entry = setSectionScore(adjustScore(buildScoredEntry()), 'aroma', 12);

    expect(getFinalScore(addDiacetyl(entry).results.aroma)).toBe(10);
  });

  it('sets 0 for a section without answers', () => {
    expect(getFinalScore(setSectionScore(buildEntry(), 'flavor', 0).results.flavor)).toBe(0);
  });
});

describe('regenerateComment', () => {
  it('replaces an edited comment with a draft of the current answers', () => {
    const entry = regenerateComment(addDiacetyl(editComment(buildScoredEntry())), context, 'aroma');

    expect(getFinalComment(entry.results.aroma)).toContain('diacetyl (butter, butterscotch)');
  });

  it('returns the same entry when the comment is already the draft', () => {
    const entry = buildExportedEntry();

    expect(regenerateComment(entry, context, 'aroma')).toBe(entry);
  });
});

describe('redraftComments', () => {
  const positionB = buildContext({position: 'B'});

  it('uses the template set of the new position', () => {
    expect(redraftComments(buildScoredEntry(), positionB).results.aroma.draftedComment).toMatch(/\bI\b/);
  });

  it('keeps an edited comment', () => {
    const entry = redraftComments(editComment(buildScoredEntry()), positionB);

    expect(getFinalComment(entry.results.aroma)).toBe('My own words.');
  });
});

describe('markReviewed', () => {
  it('marks an entry with a total', () => {
    expect(markReviewed(buildScoredEntry()).isReviewed).toBe(true);
  });

  it('leaves an entry with an unscored section a draft', () => {
    expect(markReviewed(setRating(buildScoredEntry(), context, 'accuracy', null)).isReviewed).toBe(false);
  });

  it('clears the notice of a changed style', () => {
    expect(markReviewed(buildScoredEntry({hasChangedStyle: true})).hasChangedStyle).toBe(false);
  });

  it('keeps the export record, since nothing printed changes', () => {
    expect(markReviewed(buildExportedEntry()).exportRecord).toMatchObject({filePath: '1042.pdf'});
  });
});
