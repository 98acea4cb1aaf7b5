import {MAX_ENTRY_LIST_BYTES} from '../../src/domain/limits';
import {INVALID_LIST, VALID_LIST} from '../data/entryLists';
import {LONG_TEXT} from '../data/longText';
import {seedEmptyFlight, seedNewEntry} from '../data/seeds';
import {failFileReads, suspendFileReads} from '../support/faults';
import {FLIGHT_ROW, pressButtons, scrollToEnd, type Scenario} from './scenario';

const MAXIMUM_LIST = Array.from({length: 200}, (_, index) => `${4001 + index} 21A`).join('\n');

export const IMPORT_SCENARIOS: Scenario[] = [
  {
    name: 'import-empty',
    seed: seedEmptyFlight,
    runSteps: pressButtons(FLIGHT_ROW, 'Add from a list'),
    expectedText: 'Paste the organizer’s list',
  },
  {
    name: 'import-pasted',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': VALID_LIST});
    },
    expectedText: 'Paste the organizer’s list',
  },
  {
    name: 'import-file-too-large',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.pickFile('Open file', new Uint8Array(MAX_ENTRY_LIST_BYTES + 1));
    },
    expectedText: 'This file is over 1 MB',
  },
  {
    name: 'import-file-unreadable',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.page.evaluate(failFileReads);
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.pickFile('Open file', VALID_LIST);
    },
    expectedText: 'The file could not be opened.',
  },
  {
    name: 'import-file-reading',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.page.evaluate(suspendFileReads);
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.pickFile('Open file', VALID_LIST);
    },
    expectedText: 'Paste the organizer’s list',
  },
  {
    name: 'import-understood',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': VALID_LIST});
      await app.pressButtons('Check list');
    },
    expectedText: '12 entries understood.',
  },
  {
    name: 'import-problems',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': INVALID_LIST});
      await app.pressButtons('Check list');
    },
    expectedText: 'Fix or leave out lines',
  },
  {
    name: 'import-skipped-lines',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': INVALID_LIST});
      await app.pressButtons('Check list');
    },
    positionContent: scrollToEnd,
    expectedText: 'Not read as entries',
  },
  {
    name: 'import-style-candidates',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': '2102 Stout'});
      await app.pressButtons('Check list');
      await app.pressButtons(/^Style:/);
    },
    expectedText: 'Possible matches',
  },
  {
    name: 'import-over-capacity',
    seed: stores => seedNewEntry(stores),
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': MAXIMUM_LIST});
      await app.pressButtons('Check list');
    },
    expectedText: 'Leave out 1, or start another flight.',
  },
  {
    name: 'import-long-text',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': `${LONG_TEXT.entryNumber} 29A ${LONG_TEXT.specialInfo}`});
      await app.pressButtons('Check list');
    },
    expectedText: '1 entry understood.',
  },
  {
    name: 'import-added-toast',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Add from a list');
      await app.fillFields({'Entry list': VALID_LIST});
      await app.pressButtons('Check list');
      await app.pressButtons('Add 12 entries');
    },
    expectedText: '12 entries added',
  },
];
