import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seedAnsweredEntry, seedCompetition} from './data/seeds';
import {CONTINUE_CARD} from './scenarios/scenario';
import {getBounds} from './support/AppDriver';
import {DEVICES} from './support/devices';
import {setUpPreview} from './support/preview';

const launchApp = setUpPreview();

/** Counts the distinct left edges of the elements that `locator` matches. */
async function countColumns(locator) {
  const bounds = await Promise.all((await locator.all()).map(getBounds));
  return new Set(bounds.map(({x}) => Math.round(x))).size;
}

const SCREENS = [
  {name: 'Flights', seed: seedCompetition, buttonNames: [], role: 'button', itemName: /finalized$/},
  {name: 'tasting', seed: seedCompetition, buttonNames: [CONTINUE_CARD], role: 'radiogroup', itemName: /./},
  {name: 'Review', seed: seedAnsweredEntry, buttonNames: [CONTINUE_CARD], role: 'textbox', itemName: / comment$/},
];
const EXPECTED_COLUMN_COUNTS = {'tablet-portrait': 2, 'tablet-landscape': 2, phone: 1};

for (const {name, seed, buttonNames, role, itemName} of SCREENS) {
  test(name, async context => {
    const app = await launchApp(context, {seed});
    await app.pressButtons(...buttonNames);

    for (const [deviceName, expectedCount] of Object.entries(EXPECTED_COLUMN_COUNTS)) {
      await context.test(`has a column count of ${expectedCount} on ${deviceName}`, async () => {
        await app.setDevice(DEVICES[deviceName]);
        assert.equal(await countColumns(app.getControl(role, itemName)), expectedCount);
      });
    }

    await context.test('has a column count of 1 on tablet-portrait at a font scale of 2', async () => {
      await app.setDevice({...DEVICES['tablet-portrait'], fontScale: 2});
      assert.equal(await countColumns(app.getControl(role, itemName)), 1);
    });
  });
}
