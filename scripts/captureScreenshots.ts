import {rm} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {SCENARIOS} from '../e2e/scenarios/catalog';
import {enterScenario, getLaunchOptions, showOnDevice, type Scenario} from '../e2e/scenarios/scenario';
import {COLOR_SCHEMES, DEVICES} from '../e2e/support/devices';
import {startPreview, type Preview} from '../e2e/support/preview';
import {buildBundle, SCREENSHOT_BUNDLE_DIRECTORY, serveBundle} from '../e2e/support/previewServer';

const OUTPUT_DIRECTORY = 'screenshots';

/** Runs the steps once, then changes the device and the color scheme around the same state. */
async function captureScenario(preview: Preview, scenario: Scenario): Promise<void> {
  const {app, releasePage} = await preview.launchApp(getLaunchOptions(scenario));
  try {
    await enterScenario(app, scenario);
    for (const [deviceName, device] of Object.entries(DEVICES)) {
      await showOnDevice(app, scenario, device);
      for (const colorScheme of COLOR_SCHEMES) {
        await app.setColorScheme(colorScheme);
        const path = `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${scenario.name}.png`;
        await app.page.screenshot({path, animations: 'disabled'});
      }
    }
  } finally {
    await releasePage();
  }
}

/** `nameFilter` is a regular expression. Without it, the output of earlier runs is removed. */
async function captureScreenshots(nameFilter = ''): Promise<void> {
  const pendingScenarios = SCENARIOS.filter(({name}) => new RegExp(nameFilter).test(name));
  if (pendingScenarios.length === 0) {
    throw new Error(`No scenario name matches NAME_FILTER "${nameFilter}".`);
  }
  await buildBundle(SCREENSHOT_BUNDLE_DIRECTORY);
  if (nameFilter === '') {
    await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  }
  const preview = await startPreview(await serveBundle(SCREENSHOT_BUNDLE_DIRECTORY));

  const runWorker = async (): Promise<void> => {
    for (let scenario = pendingScenarios.shift(); scenario; scenario = pendingScenarios.shift()) {
      try {
        await captureScenario(preview, scenario);
        console.log(scenario.name);
      } catch (error) {
        console.error(`${scenario.name} failed: ${error}`);
        process.exitCode = 1;
      }
    }
  };
  await Promise.all(Array.from({length: availableParallelism()}, runWorker));
  await preview.close();
}

void captureScreenshots(process.argv[2]);
