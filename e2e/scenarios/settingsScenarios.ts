import {getEntryKey} from '../../src/storage/keys';
import {buildBackup} from '../data/backups';
import {addFlight} from '../data/records';
import {
  seedAnsweredEntry,
  seedCompetition,
  seedCustomDescriptors,
  seedLongText,
  seedNewEntry,
  seedProfile,
} from '../data/seeds';
import {failStorageAccess, suspendFileReads} from '../support/faults';
import {pressButtons, scrollToEnd, scrollToText, type Scenario} from './scenario';

const RESTORE_ROW = /^Restore from a backup/;

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings-filled',
    seed: seedCustomDescriptors,
    runSteps: pressButtons('Settings'),
    expectedText: '3 descriptors of your own',
  },
  {
    name: 'settings-no-name',
    seed: stores => addFlight(stores),
    runSteps: pressButtons('Settings'),
    expectedText: 'Add your name',
  },
  {
    name: 'settings-long-text',
    seed: seedLongText,
    runSteps: pressButtons('Settings'),
    expectedText: 'TEMP0417',
  },
  {
    name: 'settings-backup-saved-toast',
    seed: seedProfile,
    runSteps: pressButtons('Settings', /^Save a backup/),
    positionContent: scrollToEnd,
    expectedText: 'Backup saved',
  },
  {
    name: 'settings-restore-dialog',
    seed: seedProfile,
    async runSteps(app) {
      await app.pressButtons('Settings');
      await app.pickFile(RESTORE_ROW, await buildBackup(seedCompetition));
    },
    expectedText: 'Restore the backup of',
  },
  {
    name: 'settings-restored-toast',
    seed: seedProfile,
    async runSteps(app) {
      await app.pressButtons('Settings');
      await app.pickFile(RESTORE_ROW, await buildBackup(seedAnsweredEntry));
      await app.pressDialogButton('Restore');
    },
    expectedText: 'Backup restored',
  },
  {
    name: 'settings-nothing-to-restore-dialog',
    seed: seedProfile,
    async runSteps(app) {
      await app.pressButtons('Settings');
      await app.pickFile(RESTORE_ROW, await buildBackup(seedProfile));
    },
    expectedText: 'Nothing to restore',
  },
  {
    name: 'settings-wrong-file-dialog',
    seed: seedProfile,
    async runSteps(app) {
      await app.pressButtons('Settings');
      await app.pickFile(RESTORE_ROW, '1042 21A');
    },
    expectedText: 'not a Scoresheet backup',
  },
  {
    name: 'settings-restoring',
    seed: seedProfile,
    async runSteps(app) {
      await app.page.evaluate(suspendFileReads);
      await app.pressButtons('Settings');
      await app.pickFile(RESTORE_ROW, '{}');
    },
    positionContent: scrollToText('Save a backup'),
    expectedText: 'Restoring…',
  },
  {
    name: 'settings-damaged-record',
    seed: (stores, {storage}) => storage.set(getEntryKey(seedNewEntry(stores).record), '{"answers":'),
    runSteps: pressButtons('Settings'),
    positionContent: scrollToEnd,
    expectedText: '1 saved item could not be read',
  },
  {
    name: 'recovery',
    expectedText: 'Something went wrong',
    initScript: failStorageAccess,
    expectedConsoleError: /Injected storage failure/,
  },
];
