import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpPreview} from './support/preview';
import {startDevelopmentServer} from './support/previewServer';

const launchApp = setUpPreview(startDevelopmentServer);

test('the server of `npm run dev` runs the app from Welcome to Flights without a console error', async context => {
  const app = await launchApp(context);
  await app.fillFields({Name: 'Alex Morgan'});
  await app.pressButtons('Save profile');
  await app.getText('No flights yet').waitFor();
  assert.deepEqual(app.consoleErrors, []);
});
