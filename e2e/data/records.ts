import {setAcceptedAdvice} from '../../src/domain/answerEdits';
import {listAdvice} from '../../src/domain/comments/advice';
import type {Entry, EntrySetup} from '../../src/domain/entry';
import {FLIGHT_DEFAULTS, type FlightFields} from '../../src/domain/flight';
import {evaluateEntry, markReviewed, recomputeResults} from '../../src/domain/results';
import {SECTIONS} from '../../src/domain/sections';
import {setTotal} from '../../src/domain/setTotal';
import {isMandatoryDescriptor} from '../../src/domain/style';
import type {Stores} from '../../src/stores/createStores';
import type {EntryModel} from '../../src/stores/EntryModel';
import type {FlightModel} from '../../src/stores/FlightModel';

export type Setup = Pick<EntrySetup, 'entryNumber' | 'styleId'> & Partial<EntrySetup>;

export function addFlight({flights}: Stores, fields: Partial<FlightFields> = {}): FlightModel {
  const flight = flights.addFlight({
    ...FLIGHT_DEFAULTS,
    name: 'Table 3',
    competitionName: 'Spring Open',
    date: '2027-03-14',
    position: 'A',
    coJudge: 'Sam Lee',
    ...fields,
  });
  if (flight === null) {
    throw new Error('addFlight returned null.');
  }
  return flight;
}

export function addEntry(flight: FlightModel, setup: Setup): EntryModel {
  const defaults = {baseStyleId: null, specialInfo: null, isBottleAcceptable: true, bottleNotes: null};
  const entry = flight.addEntries([{...defaults, ...setup}])?.[0];
  if (entry === undefined) {
    throw new Error(`addEntries refused entryNumber "${setup.entryNumber}".`);
  }
  return entry;
}

export function changeEntry(entry: EntryModel, changes: Partial<Entry>): void {
  entry.applyEdit(record => ({...record, ...changes}));
}

/** Adds `values` to the answers. With `overallRatings`, also accepts all advice. */
export function answerEntry(
  entry: EntryModel,
  values: Record<string, number>,
  overallRatings?: Entry['overallRatings'],
): void {
  const addedAnswers = Object.fromEntries(
    Object.entries(values).map(([id, value]) => [id, {value, appropriate: null}]),
  );
  entry.applyEdit((record, context) => {
    const answers = {...record.answers, ...addedAnswers};
    const changedRecord = {...record, answers, overallRatings: overallRatings ?? record.overallRatings};
    const advice = overallRatings ? listAdvice(evaluateEntry(changedRecord, context)) : [];
    const adviceIds = advice.map(({id}) => id);
    return setAcceptedAdvice(recomputeResults(changedRecord, context, SECTIONS), context, adviceIds);
  });
}

/** Answers each mandatory descriptor with the middle of the style's range. */
function answerInStyle(entry: EntryModel): void {
  const {style, descriptors} = entry.judgingContext;
  const values = [...descriptors.values()].flatMap(descriptor => {
    const range = style.expectations[descriptor.id];
    return range && isMandatoryDescriptor(descriptor, style)
      ? [[descriptor.id, Math.round((range.min + range.max) / 2)] as const]
      : [];
  });
  answerEntry(entry, Object.fromEntries(values), {accuracy: 4, technical: 4, intangibles: 4});
}

export function reviewEntry(entry: EntryModel, total: number): void {
  entry.applyEdit(record => markReviewed(setTotal(record, total)));
}

export function addReviewedEntry(flight: FlightModel, setup: Setup, total: number): EntryModel {
  const entry = addEntry(flight, setup);
  answerInStyle(entry);
  reviewEntry(entry, total);
  return entry;
}
