import {setSectionComment, setSectionScore} from '../../src/domain/results';
import {setTotal} from '../../src/domain/setTotal';
import {answerEntry, changeEntry} from '../data/records';
import {extendSeed, seedAnsweredEntry, seedLongText, seedNewEntry, seedReviewedEntry} from '../data/seeds';
import {
  CONTINUE_CARD,
  ENTRY_ROW,
  FLIGHT_ROW,
  LONG_ENTRY_ROW,
  LONG_FLIGHT_ROW,
  pressButtons,
  scrollToEnd,
  scrollToHeading,
  type Scenario,
} from './scenario';

export const REVIEW_SCENARIOS: Scenario[] = [
  {
    name: 'review-unanswered',
    seed: stores => seedNewEntry(stores),
    async runSteps(app) {
      await app.pressButtons(CONTINUE_CARD);
      await app.selectStep('Overall');
      await app.pressButtons('Finish');
    },
    expectedText: 'Still needs a score',
  },
  {
    name: 'review-draft',
    seed: seedAnsweredEntry,
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: 'usually places a beer in',
  },
  {
    name: 'review-notes',
    seed: seedAnsweredEntry,
    runSteps: pressButtons(CONTINUE_CARD),
    positionContent: scrollToHeading('Flavor'),
    expectedText: 'Judging notes',
  },
  {
    name: 'review-reviewed',
    seed: seedReviewedEntry,
    runSteps: pressButtons(FLIGHT_ROW, ENTRY_ROW),
    expectedText: 'Undo',
  },
  {
    name: 'review-low-total',
    seed: extendSeed(seedAnsweredEntry, entry => entry.applyEdit(record => setTotal(record, 11))),
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: '13 is the lowest score',
  },
  {
    name: 'review-consensus-gap',
    seed: extendSeed(seedReviewedEntry, entry => changeEntry(entry, {coJudgeTotal: 25})),
    runSteps: pressButtons(FLIGHT_ROW, ENTRY_ROW),
    positionContent: scrollToEnd,
    expectedText: 'You are 8 points apart.',
  },
  {
    name: 'review-consensus-invalid',
    seed: seedReviewedEntry,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, ENTRY_ROW);
      await app.fillFields({'Agreed score': '55'});
    },
    positionContent: scrollToEnd,
    expectedText: 'Enter 0 to 50.',
  },
  {
    name: 'review-regenerate-dialog',
    seed: extendSeed(seedAnsweredEntry, entry =>
      entry.applyEdit(record => setSectionComment(record, 'aroma', 'Grapefruit peel over light butter.')),
    ),
    runSteps: pressButtons(CONTINUE_CARD, 'Regenerate comment, Aroma'),
    expectedText: 'Replace your Aroma comment?',
  },
  {
    name: 'review-answers-changed',
    seed: extendSeed(seedAnsweredEntry, entry => {
      entry.applyEdit(record => setSectionScore(record, 'aroma', 8));
      answerEntry(entry, {'aroma.diacetyl': 3});
    }),
    runSteps: pressButtons(CONTINUE_CARD),
    positionContent: scrollToHeading('Aroma'),
    expectedText: 'The answers changed after you set this score.',
  },
  {
    name: 'review-style-changed',
    seed: extendSeed(seedAnsweredEntry, entry => entry.updateSetup({...entry.record, styleId: '18B'})),
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: 'The style has changed.',
  },
  {
    name: 'review-unknown-data',
    seed: extendSeed(seedAnsweredEntry, entry =>
      changeEntry(entry, {
        styleId: '99Z',
        answers: {...entry.record.answers, 'aroma.removed': {value: 1, appropriate: null}},
      }),
    ),
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: 'does not have the style “99Z”',
  },
  {
    name: 'review-unprintable-character',
    seed: extendSeed(seedAnsweredEntry, entry =>
      entry.applyEdit(record => setSectionComment(record, 'overall', 'Cheers 🍺')),
    ),
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: /print.*🍺|🍺.*print/,
  },
  {
    name: 'review-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, LONG_ENTRY_ROW),
    expectedText: 'The Aroma comment is too long',
  },
  {
    name: 'review-comment-limit',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, LONG_ENTRY_ROW),
    positionContent: scrollToEnd,
    expectedText: 'A comment holds up to',
  },
  {
    name: 'set-total',
    seed: seedAnsweredEntry,
    runSteps: pressButtons(CONTINUE_CARD, 'Set total'),
    expectedText: 'Sections with deductions give up more.',
  },
  {
    name: 'set-total-low',
    seed: extendSeed(seedAnsweredEntry, entry => entry.applyEdit(record => setTotal(record, 11))),
    runSteps: pressButtons(CONTINUE_CARD, /^Total 11 /),
    expectedText: 'Set total to 11',
  },
];
