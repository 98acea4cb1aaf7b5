import {buildEntry, buildScoredEntry} from '../../test/builders';
import {buildFlightSummary, buildScoresheet} from './buildScoresheet';
import {EMPTY_PROFILE} from './profile';
import {setSectionComment, setSectionScore} from './results';

const profile = {
  ...EMPTY_PROFILE,
  name: 'Alex Morgan',
  judgeId: 'TEMP0417',
  rank: 'Provisional',
  qualifications: ['Professional Brewer'],
  email: 'alex@example.org',
};
const flight = {competitionName: 'Spring Open', name: 'Table 3', date: '2027-03-14', coJudge: 'Sam Lee'};

function buildSheet(entry, overrides = {}) {
  const flightOrder = {entryIndex: 4, entryCount: 8};
  const styleLabel = '21A American IPA';
  return buildScoresheet({profile, flight, entry, styleLabel, assessments: [], flightOrder, ...overrides});
}

describe('buildScoresheet', () => {
  it('has the header fields of the judge, the flight and the entry', () => {
    const entry = buildEntry({specialInfo: 'single hop, Motueka', isBottleAcceptable: true, bottleNotes: 'Low fill.'});

    expect(buildSheet(entry)).toMatchObject({
      judgeName: 'Alex Morgan',
      judgeId: 'TEMP0417',
      judgeRank: 'Provisional, Professional Brewer',
      judgeEmail: 'alex@example.org',
      subtitle: 'Spring Open · Table 3 · March 14, 2027 · 5 of 8 in flight',
      entryNumber: '1042',
      styleLabel: '21A American IPA',
      specialInfo: 'single hop, Motueka',
      isBottleAcceptable: true,
      bottleNotes: 'Low fill.',
    });
  });

  it('omits a missing competition name and flight order from the subtitle', () => {
    const sheet = buildSheet(buildEntry(), {flight: {...flight, competitionName: null}, flightOrder: null});

    expect(sheet.subtitle).toBe('Table 3 · March 14, 2027');
  });

  it('has the adjusted score and the edited comment', () => {
    const entry = setSectionComment(setSectionScore(buildScoredEntry(), 'flavor', 15), 'flavor', 'Crisp.');

    expect(buildSheet(entry)).toMatchObject({sections: {flavor: {score: 15, comment: 'Crisp.'}}, total: 41});
  });

  it('has the agreed score beside the own total', () => {
    expect(buildSheet(buildScoredEntry({consensusScore: 40}))).toMatchObject({total: 46, consensusScore: 40});
  });

  it('has the mini-BOS mark and the award', () => {
    const entry = buildEntry({advancesToMiniBos: true, awardRank: 'second'});

    expect(buildSheet(entry)).toMatchObject({advancesToMiniBos: true, awardLabel: '2nd place'});
  });

  it('contains no note text', () => {
    const entry = setSectionScore(buildScoredEntry({answers: {'aroma.diacetyl': 2}}), 'aroma', 7);

    expect(JSON.stringify(buildSheet(entry))).not.toMatch(/Diacetyl, moderate|likely from|adjusted by judge/);
  });
});

test('buildFlightSummary lists the entries in rank order and marks drafts', () => {
  const entries = [
    buildEntry({entryNumber: '1'}),
    buildScoredEntry({entryNumber: '2', isReviewed: true, coJudgeTotal: 40}),
  ];

  expect(buildFlightSummary(profile, flight, entries, ({styleId}) => styleId)).toMatchObject({
    subtitle: 'Spring Open · Table 3 · March 14, 2027',
    judgeName: 'Alex Morgan',
    coJudgeName: 'Sam Lee',
    rows: [
      {rankLabel: '1', entryNumber: '2', styleLabel: '99Z', total: 46, coJudgeTotal: 40, isDraft: false},
      {rankLabel: '', entryNumber: '1', total: null, isDraft: true},
    ],
  });
});
