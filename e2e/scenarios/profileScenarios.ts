import {seedCustomDescriptors, seedLongText, seedProfile} from '../data/seeds';
import {pressButtons, scrollToEnd, scrollToText, type Scenario} from './scenario';

const LIBRARY_ROW = /^Descriptor library/;

export const PROFILE_SCENARIOS: Scenario[] = [
  {
    name: 'welcome-empty',
    expectedText: 'Who’s judging?',
  },
  {
    name: 'welcome-filled',
    async runSteps(app) {
      await app.fillFields({Name: 'Alex Morgan', 'Judge ID': 'A1234', 'E-mail': 'alex@example.org'});
      await app.pressButtons(/^Rank:/);
      await app.selectOption('Rank', 'Certified');
    },
    expectedText: 'Certified',
  },
  {
    name: 'welcome-invalid',
    async runSteps(app) {
      await app.fillFields({'Judge ID': '12', 'E-mail': 'alex@'});
      await app.pressButtons('Save profile');
    },
    expectedText: 'Enter your name.',
  },
  {
    name: 'profile-rank-list',
    seed: seedProfile,
    runSteps: pressButtons('Settings', /^Alex Morgan/, /^Rank:/),
    positionContent: scrollToText(/^Rank$/),
    expectedText: 'Honorary Grand Master',
  },
  {
    name: 'profile-long-text',
    seed: seedLongText,
    runSteps: pressButtons('Settings', /^Zoë/),
    expectedText: 'Judge ID',
  },
  {
    name: 'profile-qualifications',
    seed: seedLongText,
    runSteps: pressButtons('Settings', /^Zoë/),
    positionContent: scrollToEnd,
    expectedText: 'Master Cicerone',
  },
  {
    name: 'profile-saved-toast',
    seed: seedProfile,
    runSteps: pressButtons('Settings', /^Alex Morgan/, 'Save profile'),
    expectedText: 'Profile saved',
  },
  {
    name: 'descriptor-library-empty',
    seed: seedProfile,
    runSteps: pressButtons('Settings', LIBRARY_ROW),
    expectedText: 'No descriptors of your own',
  },
  {
    name: 'descriptor-library-filled',
    seed: seedCustomDescriptors,
    runSteps: pressButtons('Settings', LIBRARY_ROW),
    expectedText: 'Spruce tip',
  },
  {
    name: 'descriptor-library-saved-toast',
    seed: seedLongText,
    async runSteps(app) {
      await app.pressButtons('Settings', LIBRARY_ROW, 'Add descriptor');
      await app.fillFields({Name: 'Yuzu'});
      await app.pressButtons('Save descriptor');
    },
    expectedText: 'Saved under Aroma',
  },
  {
    name: 'descriptor-form-empty',
    seed: seedProfile,
    runSteps: pressButtons('Settings', LIBRARY_ROW, 'Add descriptor'),
    expectedText: 'By default',
  },
  {
    name: 'descriptor-form-duplicate',
    seed: seedCustomDescriptors,
    async runSteps(app) {
      await app.pressButtons('Settings', LIBRARY_ROW, 'Add descriptor');
      await app.fillFields({Name: 'spruce tip'});
      await app.pressButtons('Save descriptor');
    },
    expectedText: /already/,
  },
  {
    name: 'descriptor-form-long-text',
    seed: seedLongText,
    runSteps: pressButtons('Settings', LIBRARY_ROW, /^Schwarz/),
    expectedText: 'Delete descriptor',
  },
  {
    name: 'descriptor-delete-dialog',
    seed: seedCustomDescriptors,
    runSteps: pressButtons('Settings', LIBRARY_ROW, /^Chalky/, 'Delete descriptor'),
    expectedText: 'No entry uses it.',
  },
  {
    name: 'descriptor-in-use-dialog',
    seed: seedCustomDescriptors,
    runSteps: pressButtons('Settings', LIBRARY_ROW, /^Yuzu/, 'Delete descriptor'),
    expectedText: 'It is used in 1 entry',
  },
];
