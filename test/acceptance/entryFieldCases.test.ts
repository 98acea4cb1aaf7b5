import {readPdf} from '../readPdf';
import {getVisibleScreen, pressBack, pressButton, pressElement, relaunchApp, renderApp} from '../renderApp';
import {
  chooseStyle,
  doubleTapButton,
  finishTasting,
  getField,
  getOption,
  launchEntry,
  launchFlight,
  listEntryRows,
  pressCheckbox,
  queryRole,
  queryText,
  selectOption,
  selectStep,
  shareSheet,
  typeText,
} from '../screens/screenActions';
import {JUDGED, REVIEWED, seedServices} from '../seed';

test('answers and a half-typed comment are back after the app is killed', async () => {
  const services = await launchEntry();
  await selectOption('Malt', 'Low');
  await selectOption('Hops', 'High');
  await finishTasting();
  await typeText('Aroma comment', 'Fresh grapefruit and a hi');

  await relaunchApp(services);
  await pressButton(/^Continue with/);
  await pressButton('Finish');

  expect(getField('Aroma comment')).toHaveDisplayValue('Fresh grapefruit and a hi');
  await pressButton('Edit answers, Aroma');
  expect(getOption('Malt', 'Low')).toBeChecked();
  expect(getOption('Hops', 'High')).toBeChecked();
});

test('a 1,800-character Flavor comment prints to its last sentence', async () => {
  const ordinaryComment = 'Moderate grainy malt under bright citrus hops, with a clean fermentation. '.repeat(4);
  const comments = Object.fromEntries(
    ['aroma', 'appearance', 'mouthfeel', 'overall'].map(key => [key, ordinaryComment]),
  );
  const services = await launchEntry({...REVIEWED, comments});

  await typeText('Flavor comment', ' Check the keg seals.'.padStart(1800, 'Papery malt dulls the hops. '));

  expect((await shareSheet(services)).text).toContain('Check the keg seals.');
});

describe('text outside WinAnsi', () => {
  const launchWithText = async () => {
    const services = await launchEntry({...REVIEWED, styleId: '5B'}, {}, {name: 'Zoë Dvořák-Łęcka'});
    await typeText('Flavor comment', '“Crème” (brûlée :) 18 °C \\ 🍺');
    return services;
  };

  test('Review names the emoji that cannot print', async () => {
    await launchWithText();

    expect(queryText('In the Flavor comment, 🍺 cannot print and will be left out.')).toBeOnTheScreen();
  });

  test('everything but the emoji is extracted from the PDF', async () => {
    const {text} = await shareSheet(await launchWithText());

    expect(text).toContain('Zoë Dvořák-Łęcka');
    expect(text).toContain('5B Kölsch');
    expect(text).toContain('“Crème” (brûlée :) 18 °C \\ Mouthfeel');
  });
});

test.each([
  ['07-014', '07-014'],
  ['ipa007', 'IPA007'],
  ['000042', '42'],
])('entry number %s is refused as a duplicate of %s, with a link to it', async (entryNumber, existingNumber) => {
  await launchFlight({entries: [{entryNumber: existingNumber}]});

  await pressButton('Add entry');
  await typeText('Entry number', entryNumber);
  await pressButton('Next');

  expect(queryRole('alert', `Entry ${existingNumber} is already in this flight.`)).toBeOnTheScreen();
  await pressButton(`Open entry ${existingNumber}`);
  expect(queryText(`Entry ${existingNumber}`)).toBeOnTheScreen();
  await pressBack();
  expect(listEntryRows()).toHaveLength(1);
});

describe('a double tap', () => {
  test('on Next adds one entry and pushes one screen', async () => {
    await launchFlight({entries: [{}]});
    await pressButton('Add entry');
    await typeText('Entry number', '102');

    await doubleTapButton('Next');
    await pressBack();

    expect(listEntryRows()).toHaveLength(2);
  });

  test('on Save flight adds one flight and pushes one screen', async () => {
    await renderApp(seedServices().services);
    await pressButton('New flight');
    await typeText('Name', 'Table 3');

    await doubleTapButton('Save flight');
    await pressBack();

    expect(getVisibleScreen().getAllByRole('button', {name: /^Table 3,/})).toHaveLength(1);
  });

  test('on Mark reviewed does not trigger the button that replaces it', async () => {
    await launchEntry(JUDGED);

    await pressButton('Mark reviewed');
    await pressElement(queryRole('button', 'Next entry'));

    expect(queryText('Reviewed · 21A American IPA')).toBeOnTheScreen();
  });

  test('on Finish does not mark the entry reviewed', async () => {
    await launchEntry(JUDGED);
    await pressButton('Edit answers, Overall');

    await pressButton('Finish');
    await pressElement(queryRole('button', 'Mark reviewed'));

    expect(queryRole('button', 'Export')).toBeDisabled();
  });

  test('on the step button advances one step', async () => {
    await launchEntry();

    await pressButton('Appearance');
    await pressElement(queryRole('button', 'Flavor'));

    expect(queryRole('tab', /^Appearance,/)).toBeSelected();
  });

  test('on Share writes and shares one file', async () => {
    const {documents, files} = await launchEntry(REVIEWED);
    await pressButton('Export');

    await doubleTapButton('Share');

    expect(documents.sharedFiles).toHaveLength(1);
    expect(files.bytesByPath.size).toBe(1);
  });
});

describe('renumbering an exported entry', () => {
  async function exportAndRenumber() {
    const services = await launchEntry({...REVIEWED, entryNumber: '316842'});
    await shareSheet(services);
    await pressBack();
    await pressButton('Edit entry');
    await typeText('Entry number', '316824');
    await pressButton('Save entry');
    return services;
  }

  test('keeps its answers and returns it to reviewed', async () => {
    await exportAndRenumber();

    expect(queryText('Reviewed · 21A American IPA')).toBeOnTheScreen();
    await pressButton('Edit answers, Aroma');
    expect(getOption('Hops', 'Moderately high')).toBeChecked();
  });

  test('removes the old PDF', async () => {
    const {files} = await exportAndRenumber();

    expect(files.bytesByPath.size).toBe(0);
  });

  test('changes the header and the file name', async () => {
    const {name, text} = await shareSheet(await exportAndRenumber());

    expect(name).toBe('316824-dana-reyes.pdf');
    expect(text).toContain('316824');
    expect(text).not.toContain('316842');
  });
});

test.each([
  ['29', null],
  ['28', 'You are 8 points apart. This flight allows 7.'],
])('an own total of 36 and a co-judge total of %s give the warning %p', async (coJudgeTotal, expectedWarning) => {
  await launchEntry({...JUDGED, total: 36});

  await typeText('Co-judge’s total', coJudgeTotal);

  expect(queryText(/points apart/)?.props.children ?? null).toBe(expectedWarning);
});

test('a named variant prints its code and full name, before and after a style change', async () => {
  const services = await launchEntry({...REVIEWED, styleId: '21B-black-ipa', specialInfo: 'standard strength'});
  expect((await shareSheet(services)).text).toContain('21B Black IPA');
  await pressBack();

  await pressButton('Edit entry');
  await chooseStyle('27A Sahti');
  await pressButton('Save entry');
  const {text} = await shareSheet(services);

  expect(text).toContain('27A Sahti');
  expect(text).not.toContain('Black IPA');
});

test('an optional note on style 21A is visible on every tasting step and prints', async () => {
  const services = await launchEntry(REVIEWED);
  await pressButton('Edit entry');
  await typeText('Special ingredients', 'single hop, Motueka');
  await pressButton('Save entry');

  await pressButton('Edit answers, Aroma');
  for (const step of ['Aroma', 'Appearance', 'Flavor', 'Mouthfeel', 'Overall']) {
    await selectStep(step);
    expect(queryText('single hop, Motueka')).toBeOnTheScreen();
  }
  await pressButton('Finish');

  expect((await shareSheet(services)).text).toContain('single hop, Motueka');
});

test('a temporary judge ID is upper-cased and prints with the rank and the qualification', async () => {
  const {documents} = await launchEntry(REVIEWED, {}, {name: ''});
  await pressButton('Export');
  await pressButton('Share');

  await typeText('Name', 'Sam Okafor');
  await typeText('Judge ID', 'temp0417');
  await pressButton('Rank: No rank');
  await selectOption('Rank', 'Provisional');
  await pressButton('Add qualifications');
  await pressCheckbox('Professional Brewer');
  await pressButton('Save profile');
  await pressButton('Share');

  const {text} = await readPdf(documents.sharedFiles[0].bytes);
  expect(text).toContain('TEMP0417');
  expect(text).toContain('Provisional, Professional Brewer');
});
