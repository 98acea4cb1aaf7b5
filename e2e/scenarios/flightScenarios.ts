import {LONG_TEXT} from '../data/longText';
import {
  seedCompetition,
  seedEmptyFlight,
  seedFullFlight,
  seedLargeFlight,
  seedLongText,
  seedProfile,
} from '../data/seeds';
import {failFileRemovals} from '../support/faults';
import {FLIGHT_ROW, LONG_FLIGHT_ROW, pressButtons, scrollToEnd, type Scenario} from './scenario';

export const FLIGHT_SCENARIOS: Scenario[] = [
  {
    name: 'flights-empty',
    seed: seedProfile,
    expectedText: 'No flights yet',
  },
  {
    name: 'flights-filled',
    seed: seedCompetition,
    expectedText: 'Continue with Flavor',
  },
  {
    name: 'flights-40-entries',
    seed: seedLargeFlight,
    expectedText: '40 entries',
  },
  {
    name: 'flights-long-text',
    seed: seedLongText,
    expectedText: LONG_TEXT.flightName,
  },
  {
    name: 'flights-swipe',
    seed: seedCompetition,
    positionContent: app => app.swipeLeft(FLIGHT_ROW),
    expectedText: /^Delete$/,
  },
  {
    name: 'flight-form-empty',
    seed: seedProfile,
    runSteps: pressButtons('New flight'),
    expectedText: 'Table position',
  },
  {
    name: 'flight-form-invalid',
    seed: seedProfile,
    runSteps: pressButtons('New flight', 'Save flight'),
    expectedText: 'Enter a name, like Table 3.',
  },
  {
    name: 'flight-form-date-picker',
    seed: seedProfile,
    runSteps: pressButtons('New flight', /^Date:/),
    expectedText: 'Choose a date',
  },
  {
    name: 'flight-form-discard-dialog',
    seed: seedProfile,
    async runSteps(app) {
      await app.pressButtons('New flight');
      await app.fillFields({Name: 'Table 3'});
      await app.pressButtons('Cancel');
    },
    expectedText: 'Discard changes?',
  },
  {
    name: 'flight-form-edit',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW, 'Edit flight'),
    positionContent: scrollToEnd,
    expectedText: 'Delete flight',
  },
  {
    name: 'flight-form-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, 'Edit flight'),
    expectedText: 'Table position',
  },
  {
    name: 'flight-delete-dialog',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, 'Edit flight', 'Delete flight'),
    expectedText: 'This also deletes its 2 entries.',
  },
  {
    name: 'flight-delete-error-toast',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.page.evaluate(failFileRemovals);
      await app.pressButtons(FLIGHT_ROW, 'Edit flight', 'Delete flight');
      await app.pressDialogButton('Delete');
    },
    expectedText: 'Could not delete',
  },
  {
    name: 'flight-detail-empty',
    seed: seedEmptyFlight,
    runSteps: pressButtons(FLIGHT_ROW),
    expectedText: 'No entries yet',
  },
  {
    name: 'flight-detail-filled',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW),
    expectedText: '3 of 6 finalized',
  },
  {
    name: 'flight-detail-swipe',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW),
    positionContent: app => app.swipeLeft(/^Entry 1023,/),
    expectedText: '3 of 6 finalized',
  },
  {
    name: 'flight-detail-40-entries',
    seed: seedLargeFlight,
    runSteps: pressButtons(FLIGHT_ROW),
    expectedText: '28 of 40 finalized',
  },
  {
    name: 'flight-detail-40-entries-end',
    seed: seedLargeFlight,
    runSteps: pressButtons(FLIGHT_ROW),
    positionContent: scrollToEnd,
    expectedText: /^2040$/,
  },
  {
    name: 'flight-detail-full',
    seed: seedFullFlight,
    runSteps: pressButtons(FLIGHT_ROW),
    expectedText: '0 of 200 finalized',
  },
  {
    name: 'flight-detail-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW),
    expectedText: '1 of 2 finalized',
  },
  {
    name: 'entry-order',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW, 'Reorder entries'),
    expectedText: 'position prints on its sheet',
  },
  {
    name: 'entry-order-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, 'Reorder entries'),
    expectedText: 'position prints on its sheet',
  },
];
