import {setAnswer, setRating} from '../../src/domain/answerEdits';
import {FLIGHT_DEFAULTS} from '../../src/domain/flight';
import {markReviewed, setSectionComment} from '../../src/domain/results';
import {DEFAULT_SETUP, REVIEWED, seedServices} from '../seed';
import {advanceClock, cloneServices, launchStores, readState} from './device';

const getFlight = stores => stores.flights.flights.find(({record}) => record.date === '2027-03-14');
const getEntry = (stores, number) => getFlight(stores).entries.find(({record}) => record.entryNumber === number);
const getDescriptor = stores => stores.descriptors.customDescriptors[0];

function answerDescriptor(entry, id, value) {
  return entry.applyEdit((record, context) =>
    setAnswer(record, context, context.descriptors.get(id), {value, appropriate: null}),
  );
}

/** In order. Each step is one action of the judge, and resolves to a truthy value if the app acknowledges it. */
const STEPS = {
  'saving the profile': stores => stores.profile.updateProfile({judgeId: 'A1234'}),
  'adding a descriptor': stores =>
    stores.descriptors.addDescriptor({name: 'Yuzu', section: 'flavor', defaultAppropriate: false}),
  'adding a flight': stores =>
    stores.flights.addFlight({...FLIGHT_DEFAULTS, name: 'Table 9', date: '2027-03-13', position: 'A'}),
  'importing a list': stores =>
    getFlight(stores).addEntries(['7', '8', '9'].map(entryNumber => ({...DEFAULT_SETUP, entryNumber}))),
  'answering a descriptor': stores => answerDescriptor(getEntry(stores, '7'), getDescriptor(stores).id, 2),
  'opening a step': stores => getEntry(stores, '7').showSection('overall'),
  'rating an entry': stores =>
    getEntry(stores, '7').applyEdit((record, context) => setRating(record, context, 'accuracy', 4)),
  'typing a comment': stores => getEntry(stores, '7').applyEdit(record => setSectionComment(record, 'aroma', 'Half a')),
  'renaming a descriptor': stores =>
    stores.descriptorLibrary.updateDescriptor(getDescriptor(stores), {...getDescriptor(stores), name: 'Kumquat'}),
  'changing the style': stores =>
    getEntry(stores, '101').updateSetup({...DEFAULT_SETUP, entryNumber: '101', styleId: '15B'}),
  'marking an entry reviewed': stores => getEntry(stores, '101').applyEdit(markReviewed),
  'sharing a sheet': stores => stores.exporter.exportSheet(getEntry(stores, '101'), 'share'),
  'changing the table position': stores => getFlight(stores).updateFlight({position: 'B'}),
  'saving a flight': stores =>
    stores.exporter.exportFlight(getFlight(stores), getFlight(stores).finalizedEntries, 'save', () => undefined),
  'sharing a summary': stores => stores.exporter.exportSummary(getFlight(stores), 'csv', 'share'),
  'renumbering an entry': stores => getEntry(stores, '102').updateSetup({...DEFAULT_SETUP, entryNumber: '201'}),
  'saving a backup': stores => stores.backups.saveBackup(),
  'reordering entries': stores => getFlight(stores).moveEntry(getEntry(stores, '8'), 0),
  'deleting an entry': stores => getFlight(stores).deleteEntry(getEntry(stores, '201')),
  'deleting a flight': stores => stores.flights.deleteFlight(getFlight(stores)),
  'deleting a descriptor': stores => stores.descriptorLibrary.deleteDescriptor(getDescriptor(stores)),
  'restoring a backup': stores => stores.backups.restoreBackup(),
};

export const STEP_NAMES = Object.keys(STEPS);

/** Launches on a copy of `initialServices`. Time and ids are constant, so each attempt of `stepName` has one result. */
function launchStep(stepName, initialServices, backupBytes) {
  const services = cloneServices(initialServices);
  let idCount = 0;
  services.getCurrentTime = () => initialServices.clock.time;
  services.createId = () => `id-${STEP_NAMES.indexOf(stepName)}-${idCount++}`;
  services.documents.pickedBytes = backupBytes;
  const {stores} = launchStores(services);
  const performStep = async () => {
    idCount = 0;
    return Boolean(await STEPS[stepName](stores));
  };
  return {services, stores, performStep, stateBefore: readState(stores)};
}

/** Runs the journey without a fault. Returns, by step name, the state after the step and a function that launches it. */
export async function recordJourney() {
  const steps = {};
  let {services} = seedServices({flights: [{entries: [REVIEWED, REVIEWED]}]});
  let backupBytes = null;
  for (const stepName of STEP_NAMES) {
    advanceClock(services, 1);
    const launchApp = launchStep.bind(null, stepName, services, backupBytes);
    const attempt = launchApp();
    if (!(await attempt.performStep())) {
      throw new Error(`Step "${stepName}" failed without a fault.`);
    }
    steps[stepName] = {launchApp, stateAfter: readState(attempt.stores)};
    services = attempt.services;
    backupBytes = services.documents.savedFiles.find(({name}) => name.endsWith('.json'))?.bytes ?? backupBytes;
  }
  return steps;
}
