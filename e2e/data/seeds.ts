import {QUALIFICATIONS} from '../../src/domain/profile';
import {setSectionComment} from '../../src/domain/results';
import {SECTIONS} from '../../src/domain/sections';
import {STYLES} from '../../src/guidelines/styleCatalog';
import type {Stores} from '../../src/stores/createStores';
import type {EntryModel} from '../../src/stores/EntryModel';
import type {FlightModel} from '../../src/stores/FlightModel';
import type {Seed} from '../support/seededStorage';
import {EXAMPLE_ANSWERS, EXAMPLE_JUDGE, EXAMPLE_RATINGS, EXAMPLE_SETUP} from './exampleBeer';
import {LONG_TEXT} from './longText';
import {addEntry, addFlight, addReviewedEntry, answerEntry, changeEntry, reviewEntry, type Setup} from './records';

export function seedProfile({profile}: Stores): void {
  profile.updateProfile(EXAMPLE_JUDGE);
}

export function seedEmptyFlight(stores: Stores): FlightModel {
  seedProfile(stores);
  return addFlight(stores);
}

/** One unanswered entry, which the Continue card opens. */
export function seedNewEntry(stores: Stores, setup: Partial<Setup> = {}): EntryModel {
  const entry = addEntry(seedEmptyFlight(stores), {...EXAMPLE_SETUP, ...setup});
  stores.flights.setActiveEntry(entry);
  return entry;
}

/** The example beer with every answer, as a draft. */
export function seedAnsweredEntry(stores: Stores): EntryModel {
  const entry = seedNewEntry(stores);
  answerEntry(entry, EXAMPLE_ANSWERS, EXAMPLE_RATINGS);
  return entry;
}

export function seedReviewedEntry(stores: Stores): EntryModel {
  const entry = seedAnsweredEntry(stores);
  reviewEntry(entry, 33);
  return entry;
}

/** Returns the seed that runs `seedEntry`, then `editEntry` on its entry. */
export function extendSeed(
  seedEntry: (stores: Stores) => EntryModel,
  editEntry: (entry: EntryModel, stores: Stores) => unknown,
): Seed {
  return stores => editEntry(seedEntry(stores), stores);
}

/** Table 3 in progress, with entries in every state, and two finished flights. */
export async function seedCompetition(stores: Stores): Promise<void> {
  seedProfile(stores);
  const stouts = addFlight(stores, {name: 'Stouts and porters', competitionName: 'Winter Cup', date: '2027-01-23'});
  ['15B', '13C', '20A', '16A', '20C'].forEach((styleId, index) =>
    addReviewedEntry(stouts, {entryNumber: String(501 + index), styleId}, 31 + index * 2),
  );
  const lagers = addFlight(stores, {name: 'Table 1', date: '2027-03-13'});
  ['1A', '4A', '5D', '7A', '6A', '8A'].forEach((styleId, index) =>
    addReviewedEntry(lagers, {entryNumber: String(1001 + index), styleId}, 28 + index * 2),
  );

  const flight = addFlight(stores);
  const winner = addReviewedEntry(flight, {entryNumber: '1017', styleId: '21A'}, 41);
  changeEntry(winner, {coJudgeTotal: 39, consensusScore: 40, advancesToMiniBos: true, awardRank: 'first'});
  addReviewedEntry(flight, {entryNumber: '1023', styleId: '21B-black-ipa', specialInfo: 'Standard strength'}, 35);
  addReviewedEntry(flight, {entryNumber: '1038', styleId: '21C'}, 35);
  const exampleEntry = addEntry(flight, EXAMPLE_SETUP);
  const earlyAnswers = Object.entries(EXAMPLE_ANSWERS).filter(([id]) => /^(aroma|appearance)\./.test(id));
  answerEntry(exampleEntry, Object.fromEntries(earlyAnswers));
  exampleEntry.showSection('flavor');
  stores.flights.setActiveEntry(exampleEntry);
  addEntry(flight, {entryNumber: '1051', styleId: '22A', isBottleAcceptable: false});
  addEntry(flight, {entryNumber: '1066', styleId: '21A', isBottleAcceptable: false});
  await stores.exporter.exportSheet(winner, 'save');
}

export function seedLargeFlight(stores: Stores): void {
  const flight = seedEmptyFlight(stores);
  STYLES.slice(0, 40).forEach(({id: styleId}, index) => {
    const setup = {entryNumber: String(2001 + index), styleId};
    if (index < 28) {
      addReviewedEntry(flight, setup, 24 + ((index * 7) % 20));
    } else {
      addEntry(flight, setup);
    }
  });
}

export function seedFullFlight(stores: Stores): void {
  const flight = seedEmptyFlight(stores);
  while (flight.remainingCapacity > 0) {
    addEntry(flight, {entryNumber: String(3001 + flight.entries.length), styleId: '21A'});
  }
}

/** Only Yuzu is in use. Spruce tip has no default verdict. */
export function seedCustomDescriptors(stores: Stores): void {
  const entry = seedNewEntry(stores);
  const {descriptors} = stores;
  descriptors.addDescriptor({name: 'Spruce tip', section: 'aroma', defaultAppropriate: null});
  descriptors.addDescriptor({name: 'Yuzu', section: 'flavor', defaultAppropriate: true});
  descriptors.addDescriptor({name: 'Chalky', section: 'mouthfeel', defaultAppropriate: false});
  answerEntry(entry, {[descriptors.customDescriptors[1]?.id ?? '']: 2});
}

/** Every text field at its maximum length, in one reviewed entry and the draft that follows it. */
export function seedLongText(stores: Stores): void {
  const {judgeName, email, otherQualification, flightName, competitionName, specialInfo, bottleNotes} = LONG_TEXT;
  stores.profile.updateProfile({
    name: judgeName,
    judgeId: 'TEMP0417',
    rank: 'Distinguished Certified',
    qualifications: [...QUALIFICATIONS],
    otherQualification,
    email,
  });
  stores.descriptors.addDescriptor({name: LONG_TEXT.descriptorName, section: 'aroma', defaultAppropriate: false});
  const flight = addFlight(stores, {name: flightName, competitionName, coJudge: judgeName});
  const setup = {styleId: '33B', baseStyleId: '26D', specialInfo, bottleNotes};
  const entry = addReviewedEntry(flight, {...setup, entryNumber: LONG_TEXT.entryNumber}, 38);
  SECTIONS.forEach(section => entry.applyEdit(record => setSectionComment(record, section, LONG_TEXT.comment)));
  changeEntry(entry, {coJudgeTotal: 36, consensusScore: 37, advancesToMiniBos: true, awardRank: 'honorableMention'});
  const draft = addEntry(flight, {...setup, entryNumber: LONG_TEXT.entryNumber.replace(/0$/, '1')});
  answerEntry(draft, {[stores.descriptors.customDescriptors[0]?.id ?? '']: 3});
  stores.flights.setActiveEntry(draft);
}
