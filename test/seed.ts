import {setAnswer, setRating} from '../src/domain/answerEdits';
import {FLIGHT_DEFAULTS} from '../src/domain/flight';
import {markReviewed, setSectionComment} from '../src/domain/results';
import {setTotal} from '../src/domain/setTotal';
import {createStores} from '../src/stores/createStores';
import {buildAnswers} from './builders';
import {createFakeServices} from './fakes/createFakeServices';

const JUDGE_NAME = 'Dana Reyes';

export const DEFAULT_SETUP = {
  styleId: '21A',
  baseStyleId: null,
  specialInfo: null,
  isBottleAcceptable: true,
  bottleNotes: null,
};

/** Entry options that score 47 in style 21A: no deduction, and 7 for Overall. */
export const JUDGED = {
  answers: {'aroma.hops': 3, 'appearance.color': 3, 'flavor.bitterness': 3, 'mouthfeel.body': 2},
  ratings: {accuracy: 4, technical: 4, intangibles: 3},
};
export const REVIEWED = {...JUDGED, isReviewed: true};

export function seedProfile(stores, fields = {}) {
  stores.profile.updateProfile({name: JUDGE_NAME, ...fields});
}

/** Returns the new descriptor's id. */
export function seedDescriptor(stores, fields = {}) {
  stores.descriptors.addDescriptor({name: 'Yuzu', section: 'flavor', defaultAppropriate: true, ...fields});
  return stores.descriptors.customDescriptors.at(-1).id;
}

/** `answers` and `comments` are keyed by descriptor id and by section. Other options are `EntrySetup` fields. */
export function seedEntry(flight, options = {}) {
  const {answers = {}, ratings = {}, comments = {}, total = null, isReviewed = false, ...setup} = options;
  const [entry] = flight.addEntries([{...DEFAULT_SETUP, entryNumber: String(101 + flight.entries.length), ...setup}]);
  for (const [id, answer] of Object.entries(buildAnswers(answers))) {
    entry.applyEdit((record, context) => setAnswer(record, context, context.descriptors.get(id), answer));
  }
  for (const [key, rating] of Object.entries(ratings)) {
    entry.applyEdit((record, context) => setRating(record, context, key, rating));
  }
  for (const [section, comment] of Object.entries(comments)) {
    entry.applyEdit(record => setSectionComment(record, section, comment));
  }
  if (total !== null) {
    entry.applyEdit(record => setTotal(record, total));
  }
  if (isReviewed) {
    entry.applyEdit(markReviewed);
  }
  return entry;
}

/** `entries` holds the options of `seedEntry`. Entry numbers default to 101, 102 and so on. */
export function seedFlight(stores, {entries = [], ...fields} = {}) {
  const flight = stores.flights.addFlight({
    ...FLIGHT_DEFAULTS,
    name: 'Table 3',
    date: '2027-03-14',
    position: 'A',
    ...fields,
  });
  entries.forEach(options => seedEntry(flight, options));
  return flight;
}

/**
 * Returns fake services whose storage holds `profile` and `flights`, and the stores that wrote them. An app that is
 * launched on `services` has stores of its own.
 */
export function seedServices({profile = {}, flights = []} = {}) {
  const services = createFakeServices();
  const stores = createStores(services);
  seedProfile(stores, profile);
  flights.forEach(options => seedFlight(stores, options));
  return {services, stores};
}
