import {cloneServices, launchStores, readState, readStoredState} from './device';
import {interceptCalls} from './interceptCalls';
import {recordJourney, STEP_NAMES} from './journey';

let journey;
beforeAll(async () => {
  journey = await recordJourney();
});

/** Returns a copy of the device before each call of `operation` that is not a read, and one after the last. */
async function captureKillPoints(services, operation) {
  const killPoints = [];
  const removeInterception = interceptCalls(services, methodName => {
    if (methodName !== 'getString') {
      killPoints.push(cloneServices(services));
    }
  });
  await operation();
  removeInterception();
  return [...killPoints, cloneServices(services)];
}

async function captureStep(stepName) {
  const {services, performStep, stateBefore} = journey[stepName].launchApp();
  return {killPoints: await captureKillPoints(services, performStep), stateBefore, ...journey[stepName]};
}

/** Lists the keys and files that belong to nothing that the relaunched app shows. */
function listOrphans(services) {
  const {flights} = readState(launchStores(services).stores);
  const entries = flights.flatMap(flight => flight.entries);
  const expectedKeys = [
    'profile',
    'descriptors',
    ...flights.map(({id}) => `flight/${id}`),
    ...entries.map(({flightId, id}) => `entry/${flightId}/${id}`),
  ];
  const expectedDirectories = [
    'backup/',
    ...flights.map(({id}) => `flights/${id}/exports/`),
    ...entries.map(({flightId, id}) => `flights/${flightId}/entries/${id}/`),
  ];
  return [
    ...services.storage.getAllKeys().filter(key => !expectedKeys.includes(key)),
    ...[...services.files.bytesByPath.keys()].filter(path => !expectedDirectories.some(item => path.startsWith(item))),
  ];
}

describe.each(STEP_NAMES)('a kill while %s', stepName => {
  test('leaves the state before or after the whole action', async () => {
    const {killPoints, stateBefore, stateAfter} = await captureStep(stepName);

    killPoints.forEach(services => expect([stateBefore, stateAfter]).toContainEqual(readStoredState(services)));
  });

  test('keeps the action once it is acknowledged', async () => {
    const {killPoints, stateAfter} = await captureStep(stepName);

    expect(readStoredState(killPoints.at(-1))).toEqual(stateAfter);
  });

  test('leaves no orphaned key or file', async () => {
    const {killPoints} = await captureStep(stepName);

    expect(killPoints.flatMap(listOrphans)).toEqual([]);
  });

  test('recovers to the same state if the next launch is killed too', async () => {
    for (const services of (await captureStep(stepName)).killPoints) {
      const expectedState = readStoredState(services);

      const launchKillPoints = await captureKillPoints(services, () => launchStores(services));

      launchKillPoints.forEach(killPoint => expect(readStoredState(killPoint)).toEqual(expectedState));
    }
  });
});

test.each(['sharing a sheet', 'saving a flight'])(
  'a kill while %s marks nothing exported before the end',
  async name => {
    const {killPoints} = await captureStep(name);

    const entries = killPoints.slice(0, -1).flatMap(services => readStoredState(services).flights[0].entries);

    expect(new Set(entries.map(({state}) => state))).toEqual(new Set(['draft', 'reviewed']));
  },
);
