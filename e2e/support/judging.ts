import type {Entry} from '../../src/domain/entry';
import {ENTRY_PREFIX} from '../../src/storage/keys';
import type {AppDriver} from './AppDriver';

async function selectOptions(app: AppDriver, optionsByGroup: Record<string, string>): Promise<void> {
  for (const [groupName, optionName] of Object.entries(optionsByGroup)) {
    await app.selectOption(groupName, optionName);
  }
}

/** Judges the example beer from an empty flight's screen up to Mark reviewed. Types only the entry number. */
export async function judgeExampleBeer(app: AppDriver): Promise<void> {
  await app.pressButtons('Add entry');
  // The field has the focus without a tap.
  await app.page.locator('[aria-label="Entry number"]:focus').waitFor();
  await app.page.keyboard.type('1042');
  await app.pressButtons(/^Style:/);
  await app.scrollUntilRendered(app.getControl('button', /^21A American IPA/));
  await app.pressButtons(/^21A American IPA/);
  await app.toggleCheckbox(/^Acceptable/);
  await app.toggleCheckbox('Slightly low fill');
  await app.pressButtons('Next');

  await selectOptions(app, {Malt: 'Low', Hops: 'Moderate', Esters: 'Low'});
  await app.pressButtons('Grainy', 'Citrus', 'Pine', 'Diacetyl');
  await app.selectOption('Diacetyl', 'Moderate');

  await app.pressButtons('Appearance');
  await selectOptions(app, {
    Color: 'Gold',
    Clarity: 'Clear',
    'Head size': 'Medium',
    Retention: 'Long',
    'Head color': 'Off-white',
    'Head texture': 'Creamy',
  });

  await app.pressButtons('Flavor');
  await app.selectOption('Hops', 'Moderately high');
  await app.pressButtons('Citrus', 'Pine', 'Start from aroma');
  await selectOptions(app, {Bitterness: 'Moderate', Balance: 'Bitter', Finish: 'Medium-dry'});

  await app.pressButtons('Mouthfeel');
  await selectOptions(app, {
    Body: 'Medium',
    Carbonation: 'Moderate',
    Warmth: 'None',
    Creaminess: 'None',
    Astringency: 'None',
  });

  await app.pressButtons('Overall');
  await selectOptions(app, {'Stylistic accuracy': '3', 'Technical merit': '3', Intangibles: '3'});
  await app.pressButtons('Tick all', 'Finish', 'Set total', /^Set total to/, 'Mark reviewed');
}

/** Gives one answer in each section, from an entry's setup up to Mark reviewed. */
export async function judgeWithMinimalAnswers(app: AppDriver): Promise<void> {
  await app.pressButtons('Next');
  await app.selectOption('Malt', 'Low');
  await app.pressButtons('Appearance');
  await app.selectOption('Clarity', 'Clear');
  await app.pressButtons('Flavor');
  await app.selectOption('Bitterness', 'Moderate');
  await app.pressButtons('Mouthfeel');
  await app.selectOption('Body', 'Medium');
  await app.pressButtons('Overall');
  await selectOptions(app, {'Stylistic accuracy': '4', 'Technical merit': '4', Intangibles: '3'});
  await app.pressButtons('Finish', 'Mark reviewed');
}

export function readStoredEntries({page}: AppDriver): Promise<Entry[]> {
  return page.evaluate(
    prefix =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text)),
    ENTRY_PREFIX,
  );
}
