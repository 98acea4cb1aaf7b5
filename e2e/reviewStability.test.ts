import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seedAnsweredEntry} from './data/seeds';
import {CONTINUE_CARD} from './scenarios/scenario';
import {getBounds} from './support/AppDriver';
import {setUpPreview} from './support/preview';

const launchApp = setUpPreview();

test('a stepper stays in position when its press changes the notice about the total', async context => {
  const app = await launchApp(context, {seed: seedAnsweredEntry});
  const button = app.getControl('button', 'Decrease Aroma score');
  await app.pressButtons(CONTINUE_CARD, 'Set total', 'Set total to 25');
  await app.waitUntilIdle();
  const initialBounds = await getBounds(button);

  await button.click();

  await app.getControl('button', 'Set total').waitFor();
  assert.deepEqual(await getBounds(button), initialBounds);
});
