import assert from 'node:assert/strict';
import {availableParallelism} from 'node:os';
import {describe, test} from 'node:test';
import {SCENARIOS} from './scenarios/catalog';
import {enterScenario, getLaunchOptions, showOnDevice} from './scenarios/scenario';
import {findAccessibilityViolations} from './support/accessibility';
import {DEVICES} from './support/devices';
import {findClippedContent, findSmallControls, findSplitWords} from './support/layoutChecks';
import {setUpPreview} from './support/preview';

const MIN_TOUCH_SIZE = 44;
const MAX_UNSPLIT_WORD_LENGTH = 13;

const launchApp = setUpPreview();

describe('scenario', {concurrency: availableParallelism()}, () => {
  for (const scenario of SCENARIOS) {
    // The checks of a scenario share one page, because reaching its state takes longer than they do.
    test(scenario.name, {concurrency: 1}, async context => {
      const app = await launchApp(context, getLaunchOptions(scenario));
      const {page} = app;
      await enterScenario(app, scenario);

      await context.test('axe-core finds no violation in the light scheme', async () => {
        assert.deepEqual(await findAccessibilityViolations(page), []);
      });

      await app.setColorScheme('dark');
      await context.test('axe-core finds no violation in the dark scheme', async () => {
        assert.deepEqual(await findAccessibilityViolations(page), []);
      });

      await showOnDevice(app, scenario, DEVICES['small-phone']);
      await context.test('every control is at least 44 x 44 pt at a width of 320 pt', async () => {
        assert.deepEqual(await page.evaluate(findSmallControls, MIN_TOUCH_SIZE), []);
      });
      await context.test('nothing overflows at a width of 320 pt', async () => {
        assert.deepEqual(await page.evaluate(findClippedContent), []);
      });

      await showOnDevice(app, scenario, DEVICES['large-text']);
      await context.test('no text is clipped at a font scale of 2', async () => {
        assert.deepEqual(await page.evaluate(findClippedContent), []);
      });
      await context.test('no word is split at a font scale of 2', async () => {
        assert.deepEqual(await page.evaluate(findSplitWords, MAX_UNSPLIT_WORD_LENGTH), []);
      });

      await context.test('the console has no unexpected error', () => {
        assert.deepEqual(
          app.consoleErrors.filter(text => !scenario.expectedConsoleError?.test(text)),
          [],
        );
      });
    });
  }
});
