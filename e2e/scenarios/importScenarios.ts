import {MAX_ENTRY_LIST_BYTES} from '../../src/domain/limits';
import {INVALID_LIST, VALID_LIST} from '../data/entryLists';
import {LONG_TEXT} from '../data/longText';
import {seedEmptyFlight, seedNewEntry} from '../data/seeds';
import type {AppDriver} from '../support/AppDriver';
import {failFileReads, suspendFileReads} from '../support/faults';
import {FLIGHT_ROW, pressButtons, scrollToEnd, type Scenario} from './scenario';

const MAXIMUM_LIST = Array.from({length: 200}, (_, index) => `${4001 + index} 21A`).join('\n');

async function checkList(app: AppDriver, listText: string): Promise<void> {
  await app.pressButtons(FLIGHT_ROW, 'Add from a list');
  await app.fillFields({'Entry list': listText});
  await app.pressButtons('Check list');
}

async function openListFile(app: AppDriver, content: string | Uint8Array): Promise<void> {
  await app.pressButtons(FLIGHT_ROW, 'Add from a list');
  await app.pickFile('Open file', content);
}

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
    runSteps: app => openListFile(app, new Uint8Array(MAX_ENTRY_LIST_BYTES + 1)),
    expectedText: 'This file is over 1 MB',
  },
  {
    name: 'import-file-unreadable',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.page.evaluate(failFileReads);
      await openListFile(app, VALID_LIST);
    },
    expectedText: 'The file could not be opened.',
  },
  {
    name: 'import-file-reading',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await app.page.evaluate(suspendFileReads);
      await openListFile(app, VALID_LIST);
    },
    expectedText: 'Paste the organizer’s list',
  },
  {
    name: 'import-understood',
    seed: seedEmptyFlight,
    runSteps: app => checkList(app, VALID_LIST),
    expectedText: '12 entries understood.',
  },
  {
    name: 'import-problems',
    seed: seedEmptyFlight,
    runSteps: app => checkList(app, INVALID_LIST),
    expectedText: 'Fix or leave out lines',
  },
  {
    name: 'import-skipped-lines',
    seed: seedEmptyFlight,
    runSteps: app => checkList(app, INVALID_LIST),
    positionContent: scrollToEnd,
    expectedText: 'Not read as entries',
  },
  {
    name: 'import-style-candidates',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await checkList(app, '2102 Stout');
      await app.pressButtons(/^Style:/);
    },
    expectedText: 'Possible matches',
  },
  {
    name: 'import-discard-corrections-dialog',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await checkList(app, '2104 29A');
      await app.fillFields({'Special ingredients': 'sour cherries'});
      await app.pressButtons('Edit list');
    },
    expectedText: 'Discard your corrections?',
  },
  {
    name: 'import-over-capacity',
    seed: stores => seedNewEntry(stores),
    runSteps: app => checkList(app, MAXIMUM_LIST),
    expectedText: 'Leave out 1, or start another flight.',
  },
  {
    name: 'import-long-text',
    seed: seedEmptyFlight,
    runSteps: app => checkList(app, `${LONG_TEXT.entryNumber} 29A ${LONG_TEXT.specialInfo}`),
    expectedText: '1 entry understood.',
  },
  {
    name: 'import-added-toast',
    seed: seedEmptyFlight,
    async runSteps(app) {
      await checkList(app, VALID_LIST);
      await app.pressButtons('Add 12 entries');
    },
    expectedText: '12 entries added',
  },
];
