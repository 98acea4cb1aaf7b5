import {seedCompetition, seedEmptyFlight, seedLongText, seedNewEntry} from '../data/seeds';
import {CONTINUE_CARD, FLIGHT_ROW, pressButtons, scrollToEnd, type Scenario} from './scenario';

export const ENTRY_SETUP_SCENARIOS: Scenario[] = [
  {
    name: 'entry-setup-empty',
    seed: seedEmptyFlight,
    runSteps: pressButtons(FLIGHT_ROW, 'Add entry'),
    expectedText: 'Choose a style',
  },
  {
    name: 'entry-setup-invalid',
    seed: seedEmptyFlight,
    runSteps: pressButtons(FLIGHT_ROW, 'Add entry', 'Next'),
    expectedText: 'Enter the entry number.',
  },
  {
    name: 'entry-setup-filled',
    seed: stores => seedNewEntry(stores),
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add entry');
      await app.fillFields({'Entry number': '1043'});
      await app.toggleCheckbox(/^Acceptable/);
      await app.toggleCheckbox('Slightly low fill');
    },
    expectedText: 'Same as the previous entry.',
  },
  {
    name: 'entry-setup-duplicate',
    seed: stores => seedNewEntry(stores),
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add entry');
      await app.fillFields({'Entry number': '001042'});
      await app.pressButtons('Next');
    },
    expectedText: 'Open entry 1042',
  },
  {
    name: 'entry-setup-specialty-invalid',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add entry');
      await app.fillFields({'Entry number': '1044'});
      await app.pressButtons(/^Style:/);
      await app.fillFields({'Search styles': '29A'});
      await app.pressButtons(/^29A Fruit Beer/, 'Next');
    },
    expectedText: 'needs its special ingredients',
  },
  {
    name: 'entry-edit-long-text',
    seed: seedLongText,
    runSteps: pressButtons(CONTINUE_CARD, 'Edit entry'),
    expectedText: 'Remove base style',
  },
  {
    name: 'entry-edit-end',
    seed: seedLongText,
    runSteps: pressButtons(CONTINUE_CARD, 'Edit entry'),
    positionContent: scrollToEnd,
    expectedText: 'Delete entry',
  },
  {
    name: 'entry-delete-dialog',
    seed: stores => seedNewEntry(stores),
    runSteps: pressButtons(CONTINUE_CARD, 'Edit entry', 'Delete entry'),
    expectedText: 'Delete entry 1042?',
  },
  {
    name: 'style-picker-all',
    seed: seedEmptyFlight,
    runSteps: pressButtons(FLIGHT_ROW, 'Add entry', /^Style:/),
    expectedText: 'Standard American Beer',
  },
  {
    name: 'style-picker-search',
    seed: seedCompetition,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add entry', /^Style:/);
      await app.fillFields({'Search styles': 'ipa'});
    },
    expectedText: 'Other matches',
  },
  {
    name: 'style-picker-no-match',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add entry', /^Style:/);
      await app.fillFields({'Search styles': 'mead'});
    },
    expectedText: 'No style matches',
  },
  {
    name: 'style-picker-base-style',
    seed: seedLongText,
    runSteps: pressButtons(CONTINUE_CARD, 'Edit entry', /^Base style:/),
    expectedText: 'Standard American Beer',
  },
];
