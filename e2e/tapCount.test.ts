import assert from 'node:assert/strict';
import {test} from 'node:test';
import {EXAMPLE_ANSWERS, EXAMPLE_RATINGS} from './data/exampleBeer';
import {seedEmptyFlight} from './data/seeds';
import {FLIGHT_ROW} from './scenarios/scenario';
import {judgeExampleBeer, readStoredEntries} from './support/judging';
import {setUpPreview} from './support/preview';

const MAX_TAP_COUNT = 45;

const launchApp = setUpPreview();

/** Runs in the page. */
function recordInput() {
  const record = {tapCount: 0, typedText: ''};
  window.addEventListener('pointerdown', () => record.tapCount++, {capture: true});
  window.addEventListener('input', event => (record.typedText += event.data), {capture: true});
  return record;
}

test('the example beer, from Add entry to Mark reviewed', async context => {
  const app = await launchApp(context, {seed: seedEmptyFlight});
  await app.pressButtons(FLIGHT_ROW);
  const inputRecord = await app.page.evaluateHandle(recordInput);
  await judgeExampleBeer(app);
  await app.getControl('button', 'Next entry').waitFor();
  const {tapCount, typedText} = await inputRecord.jsonValue();
  const [entry] = await readStoredEntries(app);
  context.diagnostic(`tapCount: ${tapCount}`);

  await context.test('takes 45 taps or fewer', () => {
    assert.ok(tapCount > 0 && tapCount <= MAX_TAP_COUNT, `tapCount is ${tapCount}`);
  });

  await context.test('needs no typing but the entry number', () => {
    assert.equal(typedText, '1042');
  });

  await context.test('stores the answers and ratings of the example', () => {
    const values = Object.fromEntries(Object.entries(entry.answers).map(([id, {value}]) => [id, value]));
    assert.deepEqual([values, entry.overallRatings], [EXAMPLE_ANSWERS, EXAMPLE_RATINGS]);
  });

  await context.test('stores the style and the bottle inspection', () => {
    assert.deepEqual([entry.styleId, entry.isBottleAcceptable, entry.bottleNotes], ['21A', true, 'Slightly low fill.']);
  });

  await context.test('stores the accepted advice', () => {
    assert.notDeepEqual(entry.acceptedAdviceIds, []);
  });
});
