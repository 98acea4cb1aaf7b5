import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seedAnsweredEntry} from './data/seeds';
import {CONTINUE_CARD} from './scenarios/scenario';
import {getBounds} from './support/AppDriver';
import {DEVICES} from './support/devices';
import {disableToastTimeout, failStorageWrites} from './support/faults';
import {isUncovered} from './support/layoutChecks';
import {setUpPreview} from './support/preview';

/** The iOS keyboard with its suggestion bar on a 320 pt screen. */
const KEYBOARD_HEIGHT = 253;

const launchApp = setUpPreview();

test('editing the Overall comment at 320 pt with the keyboard up and an error toast', async context => {
  const app = await launchApp(context, {seed: seedAnsweredEntry, initScript: disableToastTimeout});
  const device = DEVICES['small-phone'];
  const field = app.getControl('textbox', 'Overall comment');
  await app.setDevice(device);
  await app.pressButtons(CONTINUE_CARD);
  await field.click();
  await app.setDevice({...device, height: device.height - KEYBOARD_HEIGHT});
  await app.page.evaluate(failStorageWrites);
  await app.page.keyboard.type('!');
  const toast = app.getControl('button', /^Could not save/);
  await toast.waitFor();
  await app.waitUntilIdle();

  await context.test('the whole toast is visible', async () => {
    assert.equal(await toast.evaluate(isUncovered), true);
  });

  await context.test('nothing covers the field', async () => {
    assert.equal(await field.evaluate(isUncovered), true);
  });

  await context.test('the field is at least 44 pt tall', async () => {
    const {height} = await getBounds(field);
    assert.ok(height >= 44, `height is ${height}`);
  });

  await context.test('nothing covers the main button', async () => {
    assert.equal(await app.getControl('button', 'Mark reviewed').evaluate(isUncovered), true);
  });
});
