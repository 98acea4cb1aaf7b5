import {act, fireEvent, within} from '@testing-library/react-native';
import {format} from 'node:util';
import {readPdf} from '../readPdf';
import {
  flushUpdates,
  getVisibleScreen,
  pressButton,
  pressElement,
  renderApp,
  waitForDoubleTapInterval,
} from '../renderApp';
import {seedServices} from '../seed';

// Importing this module gives each test of the file fake timers, and fails a test that writes a console warning.
let consoleMessages = [];

beforeEach(() => {
  // With real timers, lists, toasts and animations would update outside `act`.
  jest.useFakeTimers({doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate']});
  consoleMessages = [];
  const recordMessage = (...values) => void consoleMessages.push(format(...values));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  jest.restoreAllMocks();
  expect(consoleMessages.filter(message => !message.startsWith('[remx] connect()'))).toEqual([]);
});

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export function queryText(text: string | RegExp) {
  return getVisibleScreen().queryByText(text);
}

export function queryRole(role: string, name: string | RegExp) {
  return getVisibleScreen().queryByRole(role, {name});
}

export function queryButton(name: string | RegExp) {
  return queryRole('button', name);
}

export function getField(label: string) {
  return getVisibleScreen().getByLabelText(label);
}

export function getOption(groupLabel: string, name: string) {
  const group = getVisibleScreen()
    .getAllByLabelText(groupLabel)
    .find(element => element.props.role === 'radiogroup');
  return within(group).getByRole('radio', {name});
}

/** Returns the accessible names of the flight's entry rows, from top to bottom. */
export function listEntryRows() {
  return getVisibleScreen()
    .queryAllByLabelText(/^Entry .*, /)
    .map(row => row.props.accessibilityLabel);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

export async function selectOption(groupLabel: string, name: string) {
  await pressElement(getOption(groupLabel, name));
}

export async function pressCheckbox(name: string | RegExp) {
  await pressElement(getVisibleScreen().getByRole('checkbox', {name}));
}

export async function pressButtonRepeatedly(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) {
    await pressButton(name);
  }
}

/** Both presses arrive before any promise or navigation command settles. */
export async function doubleTapButton(name: string) {
  await waitForDoubleTapInterval();
  const button = getVisibleScreen().getByRole('button', {name});
  fireEvent.press(button);
  await pressElement(button);
}

/** Invokes the accessibility action that stands for swiping the row and pressing Delete. */
export async function deleteRow(name: RegExp) {
  fireEvent(getVisibleScreen().getByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await flushUpdates();
}

export async function selectStep(label: string) {
  await pressElement(getVisibleScreen().getByRole('tab', {name: new RegExp(`^${label},`)}));
}

export async function finishTasting() {
  await selectStep('Overall');
  await pressButton('Finish');
}

export async function selectRatings(accuracy: number, technical: number, intangibles: number) {
  await selectOption('Stylistic accuracy', String(accuracy));
  await selectOption('Technical merit', String(technical));
  await selectOption('Intangibles', String(intangibles));
}

/** `styleLabel` is the code and the name, as in "21B Black IPA". */
export async function chooseStyle(styleLabel: string) {
  await pressButton(/^Style: /);
  await typeText('Search styles', styleLabel);
  await pressButton(new RegExp(`^${styleLabel},`));
}

export async function openFlight(name = 'Table 3') {
  await pressButton(new RegExp(`^${name},`));
}

export async function openEntry(entryNumber = '101') {
  await pressButton(new RegExp(`^Entry ${entryNumber},`));
}

/** Launches the app and opens a flight seeded with the options of `seedFlight`. */
export async function launchFlight(flight = {}, profile = {}) {
  const {services} = seedServices({profile, flights: [flight]});
  await renderApp(services);
  await openFlight();
  return services;
}

/** Opens an entry seeded with the options of `seedEntry`: on Review if it has a total, else on tasting. */
export async function launchEntry(entry = {}, flight = {}, profile = {}) {
  const services = await launchFlight({...flight, entries: [entry]}, profile);
  await openEntry(entry.entryNumber);
  return services;
}

/** Goes from Review to the share sheet. Returns the shared file's name and its parsed content. */
export async function shareSheet(services) {
  await pressButton('Export');
  await pressButton('Share');
  const {name, bytes} = services.documents.sharedFiles.at(-1);
  return {name, ...(await readPdf(bytes))};
}

/** Goes from Flight detail through Hand in to the share sheet. */
export async function shareFlight() {
  await pressButton(/^Export \d+$/);
  await pressButton('Share');
  await advanceTimers(100);
}
