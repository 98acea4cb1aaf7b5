import {extendSeed, seedCompetition, seedLargeFlight, seedLongText, seedReviewedEntry} from '../data/seeds';
import {failFileWrites, removePdfViewer, suspendFileWrites} from '../support/faults';
import {
  ENTRY_ROW,
  FLIGHT_ROW,
  LONG_ENTRY_ROW,
  LONG_FLIGHT_ROW,
  pressButtons,
  scrollToText,
  type Scenario,
} from './scenario';

export const EXPORT_SCENARIOS: Scenario[] = [
  {
    name: 'export-preview',
    seed: seedReviewedEntry,
    runSteps: pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export'),
    expectedText: 'Save to files',
  },
  {
    name: 'export-zoomed',
    seed: seedReviewedEntry,
    runSteps: pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export', 'Zoom in', 'Zoom in'),
    expectedText: 'Save to files',
  },
  {
    name: 'export-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, LONG_ENTRY_ROW, 'Export'),
    expectedText: 'Save to files',
  },
  {
    name: 'export-success-toast',
    seed: seedReviewedEntry,
    runSteps: pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export', 'Share'),
    expectedText: 'Scoresheet exported',
  },
  {
    name: 'export-error-toast',
    seed: seedReviewedEntry,
    async runSteps(app) {
      await app.page.evaluate(failFileWrites);
      await app.pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export', 'Share');
    },
    expectedText: 'Could not save PDF',
  },
  {
    name: 'export-no-viewer-toast',
    seed: seedReviewedEntry,
    async runSteps(app) {
      await app.page.evaluate(removePdfViewer);
      await app.pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export', 'Open the PDF');
    },
    expectedText: 'No PDF viewer on this device',
  },
  {
    name: 'export-unconfirmed-dialog',
    seed: seedReviewedEntry,
    async runSteps(app) {
      await app.setPreviewOption('shareResult', 'unconfirmed');
      await app.pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export', 'Share');
    },
    expectedText: 'Did the scoresheet go out?',
  },
  {
    name: 'export-name-dialog',
    seed: extendSeed(seedReviewedEntry, (_entry, {profile}) => profile.updateProfile({name: ''})),
    runSteps: pressButtons(FLIGHT_ROW, ENTRY_ROW, 'Export', 'Share'),
    expectedText: 'Add your name first',
  },
  {
    name: 'summary-filled',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW, /finalized.*Summary/),
    expectedText: 'own 41',
  },
  {
    name: 'summary-award-open',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW, /finalized.*Summary/, 'Place, entry 1023'),
    positionContent: scrollToText(/^1023$/),
    expectedText: 'Honorable mention',
  },
  {
    name: 'summary-shared-award',
    seed: seedCompetition,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, /finalized.*Summary/, 'Place, entry 1023');
      await app.getControl('radio', '1st place').click();
    },
    expectedText: 'share 1st place',
  },
  {
    name: 'summary-40-entries',
    seed: seedLargeFlight,
    runSteps: pressButtons(FLIGHT_ROW, /finalized.*Summary/),
    expectedText: 'Mini-BOS',
  },
  {
    name: 'summary-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, /finalized.*Summary/),
    expectedText: 'own 38',
  },
  {
    name: 'summary-exported-toast',
    seed: seedCompetition,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, /finalized.*Summary/);
      await app.selectOption('Export as', 'CSV');
      await app.pressButtons('Share');
    },
    expectedText: 'Summary exported',
  },
  {
    name: 'hand-in',
    seed: seedCompetition,
    runSteps: pressButtons(FLIGHT_ROW, 'Export 3'),
    expectedText: 'Left out, still drafts',
  },
  {
    name: 'hand-in-40-entries',
    seed: seedLargeFlight,
    runSteps: pressButtons(FLIGHT_ROW, 'Export 28'),
    expectedText: '28 scoresheets and the summary',
  },
  {
    name: 'hand-in-long-text',
    seed: seedLongText,
    runSteps: pressButtons(LONG_FLIGHT_ROW, 'Export 1'),
    expectedText: 'Left out, still a draft',
  },
  {
    name: 'hand-in-progress',
    seed: seedCompetition,
    async runSteps(app) {
      await app.page.evaluate(suspendFileWrites);
      await app.pressButtons(FLIGHT_ROW, 'Export 3', 'Share');
    },
    expectedText: '3 of 3 scoresheets ready',
  },
  {
    name: 'hand-in-exported-toast',
    seed: seedCompetition,
    async runSteps(app) {
      await app.pressButtons(FLIGHT_ROW, 'Export 3');
      await app.toggleCheckbox(/^Name files by entry number/);
      await app.pressButtons('Share');
    },
    expectedText: '3 scoresheets exported',
  },
];
