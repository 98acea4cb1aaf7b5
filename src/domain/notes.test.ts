import {buildEntry, buildEvaluation, buildStyle} from '../../test/builders';
import {buildNotes, listNotes} from './notes';
import {setSectionScore} from './results';

const style = buildStyle({
  expectations: {
    'aroma.malt': {min: 1, max: 2},
    'aroma.hops': {min: 3, max: 4},
    'aroma.dms': {min: 0, max: 1},
    'appearance.color': {min: 0, max: 1},
  },
  commonProblems: [
    {descriptorId: 'aroma.acetaldehyde', threshold: 2, text: 'possible young beer'},
    {descriptorId: 'aroma.hops', threshold: 1, isDeficiency: true, text: 'possible old hops'},
  ],
});

function listNoteTexts(answers, section = 'aroma') {
  return buildNotes(buildEvaluation({style, answers}), section).map(({text}) => text);
}

describe('buildNotes', () => {
  it('returns no note for answers in style', () => {
    expect(listNoteTexts({'aroma.hops': 3, 'aroma.dms': 1, 'aroma.diacetyl': 0})).toEqual([]);
  });

  it('lists each deduction with its reason, most costly first, then the causes', () => {
    const notes = buildNotes(buildEvaluation({style, answers: {'aroma.hops': 2, 'aroma.acetaldehyde': 2}}), 'aroma');

    expect(notes).toEqual([
      {descriptorId: 'aroma.acetaldehyde', deductionTenths: 10, text: 'Acetaldehyde, moderate: not in this style'},
      {
        descriptorId: 'aroma.hops',
        deductionTenths: 5,
        text: 'Hops, moderate: low for the style, expected mod. high–high',
      },
      {descriptorId: 'aroma.acetaldehyde', deductionTenths: 0, text: 'Acetaldehyde: possible young beer'},
    ]);
  });

  it('calls an absent descriptor with minimum 1 low, without a deduction', () => {
    expect(buildNotes(buildEvaluation({style, answers: {'aroma.malt': 0}}), 'aroma')).toEqual([
      {descriptorId: 'aroma.malt', deductionTenths: 0, text: 'Malt, none: low for the style, expected low–moderate'},
    ]);
  });

  it('words an ordinal deviation with the labels of its scale', () => {
    expect(listNoteTexts({'appearance.color': 10}, 'appearance')).toEqual(['Color, black: expected straw–yellow']);
  });

  it('names the mark of the judge as the reason', () => {
    expect(listNoteTexts({'aroma.malt': {value: 1, appropriate: false}})).toEqual(['Malt, low: marked inappropriate']);
  });

  it('gives the general causes of a fault below the threshold of its common problem', () => {
    expect(listNoteTexts({'aroma.acetaldehyde': 1})).toEqual([
      'Acetaldehyde, low: not in this style',
      'Acetaldehyde: likely from young beer, stressed yeast or early removal from the yeast',
    ]);
  });

  it('matches a deficiency at its threshold', () => {
    expect(listNoteTexts({'aroma.hops': 1})).toContain('Hops: possible old hops');
  });

  it('matches no deficiency for an unanswered descriptor', () => {
    expect(listNoteTexts({'aroma.malt': 1})).toEqual([]);
  });

  it('lists the matched common problem of an answer marked appropriate', () => {
    expect(listNoteTexts({'aroma.acetaldehyde': {value: 2, appropriate: true}})).toEqual([
      'Acetaldehyde: possible young beer',
    ]);
  });

  it('omits the general causes of a fault marked appropriate', () => {
    expect(listNoteTexts({'aroma.diacetyl': {value: 2, appropriate: true}})).toEqual([]);
  });

  it('omits the answers of other sections', () => {
    expect(listNoteTexts({'aroma.diacetyl': 2}, 'flavor')).toEqual([]);
  });
});

describe('listNotes', () => {
  const listAromaNotes = (answers, score) =>
    listNotes(setSectionScore(buildEntry({answers}), 'aroma', score).results.aroma).map(({text}) => text);

  it('records a score that differs from the suggestion', () => {
    expect(listAromaNotes({'aroma.malt': 1}, 0)).toEqual(['Score adjusted by judge from 12 to 0']);
  });

  it('records a score set without a suggestion', () => {
    expect(listAromaNotes({}, 9)).toEqual(['Score adjusted by judge to 9']);
  });

  it('records nothing for the suggested score', () => {
    expect(listAromaNotes({'aroma.malt': 1}, 12)).toEqual([]);
  });
});
