import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEVICES} from './support/devices';
import {findClippedContent, findSmallControls, findSplitWords} from './support/layoutChecks';
import {setUpPreview} from './support/preview';

// The scenarios expect empty results, so these tests show that each check reports a real defect.
const launchApp = setUpPreview();

async function launchWithStyle(context, content) {
  const {page} = await launchApp(context);
  await page.addStyleTag({content});
  return page;
}

test('findSmallControls reports a field that is 30 pt tall', async context => {
  const page = await launchWithStyle(
    context,
    '[aria-label=Name] {flex: none !important; width: 99px; max-height: 30px !important; min-height: 30px !important}',
  );
  assert.deepEqual(await page.evaluate(findSmallControls, 44), ['Name: 99 x 30']);
});

test('findClippedContent reports a heading that is wider than the screen', async context => {
  const page = await launchWithStyle(context, 'h1 {white-space: nowrap !important; letter-spacing: 30px !important}');
  assert.deepEqual(await page.evaluate(findClippedContent), ['h1: Who’s judging?']);
});

test('findClippedContent reports a heading that is taller than its box', async context => {
  const page = await launchWithStyle(context, 'h1 {height: 20px; overflow: hidden}');
  assert.deepEqual(await page.evaluate(findClippedContent), ['h1: Who’s judging?']);
});

test('findSplitWords reports a word that is wider than its line', async context => {
  const page = await launchWithStyle(context, 'h1 {width: 105px}');
  assert.deepEqual(await page.evaluate(findSplitWords, 13), ['judging']);
});

test('a font scale of 2 doubles the font size and the line height', async context => {
  const app = await launchApp(context);
  await app.setDevice(DEVICES['large-text']);
  const metrics = await app
    .getText('Save profile')
    .evaluate(label => [getComputedStyle(label).fontSize, label.clientHeight]);
  assert.deepEqual(metrics, ['32px', 44]);
});
