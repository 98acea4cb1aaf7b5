import {readState, readStoredState, readToast, throwDiskError} from './device';
import {interceptCalls} from './interceptCalls';
import {recordJourney, STEP_NAMES} from './journey';

/** For each fault, the methods that keep failing after the first failure, which includes the rollback's calls. */
const PERSISTENT_METHODS = {
  'a single failure': [],
  'a full disk': ['set', 'compact', 'writeFile'],
  'a read-only disk': ['set', 'remove', 'compact', 'writeFile', 'removePath'],
};

let journey;
beforeAll(async () => {
  journey = await recordJourney();
});

/** Performs the step with a fault from call `failedCallIndex` on. Returns null if the step makes fewer calls. */
async function attemptStep(stepName, fault, failedCallIndex) {
  const {services, stores, performStep, stateBefore} = journey[stepName].launchApp();
  let callCount = 0;
  const removeFault = interceptCalls(services, methodName => {
    const callIndex = callCount++;
    const isPersistent = callIndex > failedCallIndex && PERSISTENT_METHODS[fault].includes(methodName);
    if (callIndex === failedCallIndex || isPersistent) {
      throwDiskError();
    }
  });
  const isAcknowledged = await performStep();
  const screenState = readState(stores);
  const toast = await readToast(stores);
  const storedState = readStoredState(services);
  removeFault();
  const attempt = {services, stores, performStep, stateBefore, isAcknowledged, toast, screenState, storedState};
  return callCount > failedCallIndex ? attempt : null;
}

async function attemptEachCall(stepName, fault) {
  const attempts = [];
  let attempt = await attemptStep(stepName, fault, 0);
  while (attempt !== null) {
    attempts.push(attempt);
    attempt = await attemptStep(stepName, fault, attempts.length);
  }
  return attempts;
}

describe.each(Object.keys(PERSISTENT_METHODS))('%s at each call', fault => {
  describe.each(STEP_NAMES)('while %s', stepName => {
    let refusedAttempts;
    let acknowledgedAttempts;
    beforeAll(async () => {
      const attempts = await attemptEachCall(stepName, fault);
      refusedAttempts = attempts.filter(({isAcknowledged}) => !isAcknowledged);
      acknowledgedAttempts = attempts.filter(({isAcknowledged}) => isAcknowledged);
    });

    test('shows an error for a refused action', () => {
      expect(refusedAttempts).not.toEqual([]);
      for (const {toast} of refusedAttempts) {
        expect(toast).toEqual({
          type: 'error',
          title: expect.stringMatching(/^Could not /),
          message: expect.stringMatching(/try again|free space/i),
        });
      }
    });

    test('leaves the screen and storage unchanged by a refused action', () => {
      for (const {screenState, storedState, stateBefore} of refusedAttempts) {
        expect({screenState, storedState}).toEqual({screenState: stateBefore, storedState: stateBefore});
      }
    });

    test('stores the action after a retry, or at once if only its cleanup failed', async () => {
      for (const {performStep} of refusedAttempts) {
        expect(await performStep()).toBe(true);
      }

      for (const {services} of [...refusedAttempts, ...acknowledgedAttempts]) {
        expect(readStoredState(services)).toEqual(journey[stepName].stateAfter);
      }
    });

    test('shows what is stored, or says what it could not read', () => {
      for (const {screenState, storedState, toast} of [...refusedAttempts, ...acknowledgedAttempts]) {
        if (!toast?.title.startsWith('Could not read a saved')) {
          expect(screenState).toEqual(storedState);
        }
      }
    });
  });
});
