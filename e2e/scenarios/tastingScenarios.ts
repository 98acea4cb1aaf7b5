import {EXAMPLE_ANSWERS} from '../data/exampleBeer';
import {LONG_TEXT} from '../data/longText';
import {answerEntry} from '../data/records';
import {
  extendSeed,
  seedAnsweredEntry,
  seedCompetition,
  seedCustomDescriptors,
  seedLongText,
  seedNewEntry,
} from '../data/seeds';
import type {AppDriver} from '../support/AppDriver';
import {failStorageWrites} from '../support/faults';
import {CONTINUE_CARD, pressButtons, scrollToEnd, scrollToHeading, scrollToText, type Scenario} from './scenario';

/** Without ratings the entry has no total, so the Continue card opens tasting. */
const seedUnratedEntry = extendSeed(seedNewEntry, entry => answerEntry(entry, EXAMPLE_ANSWERS));

async function openStep(app: AppDriver, sectionLabel: string): Promise<void> {
  await app.pressButtons(CONTINUE_CARD);
  await app.selectStep(sectionLabel);
}

async function searchDescriptors(app: AppDriver, query: string): Promise<void> {
  await app.pressButtons(CONTINUE_CARD, 'Find a descriptor');
  await app.fillFields({'Search descriptors': query});
}

export const TASTING_SCENARIOS: Scenario[] = [
  {
    name: 'aroma-empty',
    seed: stores => seedNewEntry(stores),
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: 'Tap what you perceive.',
  },
  {
    name: 'aroma-filled',
    seed: seedUnratedEntry,
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: /^\d+\/12$/,
  },
  {
    name: 'aroma-verdict-toggle',
    seed: seedUnratedEntry,
    runSteps: pressButtons(CONTINUE_CARD, /^Hops: /),
    positionContent: scrollToHeading('Hops'),
    expectedText: /^Auto$/,
  },
  {
    name: 'aroma-descriptor-open',
    seed: seedUnratedEntry,
    runSteps: pressButtons(CONTINUE_CARD, /^Diacetyl,/),
    positionContent: scrollToText('Off-aromas'),
    expectedText: 'Not in this style',
  },
  {
    name: 'aroma-clear-faults-dialog',
    seed: seedUnratedEntry,
    async runSteps(app) {
      await app.pressButtons(CONTINUE_CARD);
      await app.getControl('checkbox', 'None of these').click();
    },
    expectedText: 'Clear Diacetyl?',
  },
  {
    name: 'aroma-more-groups',
    seed: stores => seedNewEntry(stores),
    async runSteps(app) {
      await app.pressButtons(CONTINUE_CARD);
      await app.toggleCheckbox('None of these');
      await app.pressButtons('Wood and age');
    },
    positionContent: scrollToEnd,
    expectedText: 'Add descriptor',
  },
  {
    name: 'aroma-verdict-required',
    seed: seedCustomDescriptors,
    async runSteps(app) {
      await app.pressButtons(CONTINUE_CARD, 'Spruce tip');
      await app.selectOption('Spruce tip', 'Low');
    },
    positionContent: scrollToText('Your descriptors'),
    expectedText: 'Pick Appropriate or Inappropriate',
  },
  {
    name: 'aroma-save-error-toast',
    seed: stores => seedNewEntry(stores),
    async runSteps(app) {
      await app.pressButtons(CONTINUE_CARD);
      await app.page.evaluate(failStorageWrites);
      await app.selectOption('Malt', 'Low');
    },
    expectedText: 'Could not save',
  },
  {
    name: 'aroma-long-text',
    seed: seedLongText,
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: LONG_TEXT.descriptorName,
  },
  {
    name: 'aroma-long-descriptor',
    seed: seedLongText,
    runSteps: pressButtons(CONTINUE_CARD, /^Schwarz/),
    positionContent: scrollToText('Your descriptors'),
    expectedText: /^Auto$/,
  },
  {
    name: 'aroma-special-ingredients-dialog',
    seed: seedLongText,
    runSteps: pressButtons(CONTINUE_CARD, /^Morello/),
    expectedText: /^Special ingredients$/,
  },
  {
    name: 'aroma-specialty',
    seed: stores => seedNewEntry(stores, {styleId: '29A', specialInfo: 'Sour cherries'}),
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: 'Sour cherries',
  },
  {
    name: 'appearance-empty',
    seed: stores => seedNewEntry(stores),
    runSteps: app => openStep(app, 'Appearance'),
    expectedText: 'Clarity',
  },
  {
    name: 'appearance-filled',
    seed: seedUnratedEntry,
    runSteps: app => openStep(app, 'Appearance'),
    expectedText: 'Color · Gold',
  },
  {
    name: 'flavor-start-from-aroma',
    seed: seedCompetition,
    runSteps: pressButtons(CONTINUE_CARD),
    expectedText: 'Start from aroma',
  },
  {
    name: 'flavor-filled',
    seed: seedUnratedEntry,
    runSteps: app => openStep(app, 'Flavor'),
    positionContent: scrollToHeading('Bitterness'),
    expectedText: 'Low for style',
  },
  {
    name: 'flavor-sour',
    seed: stores => seedNewEntry(stores, {styleId: '23B'}),
    runSteps: app => openStep(app, 'Flavor'),
    expectedText: 'Very sour',
  },
  {
    name: 'mouthfeel-filled',
    seed: seedUnratedEntry,
    runSteps: app => openStep(app, 'Mouthfeel'),
    expectedText: 'Carbonation',
  },
  {
    name: 'overall-empty',
    seed: stores => seedNewEntry(stores),
    runSteps: app => openStep(app, 'Overall'),
    expectedText: 'Stylistic accuracy',
  },
  {
    name: 'overall-advice',
    seed: seedAnsweredEntry,
    runSteps: pressButtons(CONTINUE_CARD, 'Edit answers, Overall'),
    positionContent: scrollToEnd,
    expectedText: 'Clear all',
  },
  {
    name: 'descriptor-search-empty',
    seed: stores => seedNewEntry(stores),
    runSteps: pressButtons(CONTINUE_CARD, 'Find a descriptor'),
    expectedText: 'What does it remind you of?',
  },
  {
    name: 'descriptor-search-matches',
    seed: seedUnratedEntry,
    runSteps: app => searchDescriptors(app, 'butter'),
    expectedText: 'Off-flavors',
  },
  {
    name: 'descriptor-search-open',
    seed: seedUnratedEntry,
    async runSteps(app) {
      await searchDescriptors(app, 'butter');
      await app.pressButtons(/^Diacetyl.*Off-aromas/);
    },
    expectedText: /^Auto$/,
  },
  {
    name: 'descriptor-search-no-match',
    seed: stores => seedNewEntry(stores),
    runSteps: app => searchDescriptors(app, 'durian'),
    expectedText: 'No descriptor matches',
  },
];
