import {compareNewestFirst, createRecoveredFlight, type FlightFields} from '../domain/flight';
import {BACKUP_DIRECTORY, getFlightDirectory} from '../storage/filePaths';
import {ACTIVE_ENTRY_KEY, BACKUP_PREFIX, FLIGHT_PREFIX, getEntryPrefix, getFlightKey} from '../storage/keys';
import {ACTIVE_ENTRY_RECORD, encodeRecord, FLIGHT_RECORD} from '../storage/recordFormat';
import type {DescriptorStore} from './DescriptorStore';
import type {EntryModel} from './EntryModel';
import {FlightModel} from './FlightModel';
import {createReference} from './observables';
import type {Persistence} from './Persistence';

export class FlightStore {
  private readonly flightsReference;
  private readonly activeEntryReference;

  constructor(
    private readonly persistence: Persistence,
    private readonly descriptors: DescriptorStore,
  ) {
    this.flightsReference = createReference(this.readFlights());
    this.activeEntryReference = createReference(persistence.records.readRecord(ACTIVE_ENTRY_RECORD, ACTIVE_ENTRY_KEY));
  }

  /** Newest first. */
  get flights(): FlightModel[] {
    return [...this.flightsReference.get()].sort((left, right) => compareNewestFirst(left.record, right.record));
  }

  /** The entry that the judge tasted last, while it is a draft. */
  get entryInProgress(): EntryModel | undefined {
    const activeEntry = this.activeEntryReference.get();
    const entry = activeEntry && this.findFlight(activeEntry.flightId)?.findEntry(activeEntry.entryId);
    return entry?.state === 'draft' ? entry : undefined;
  }

  findFlight(flightId: string): FlightModel | undefined {
    return this.flightsReference.get().find(({id}) => id === flightId);
  }

  /** Loads the flights that use `descriptorId`, and no others. */
  findEntriesWithAnswer(descriptorId: string): EntryModel[] {
    const {records} = this.persistence;
    return this.flightsReference
      .get()
      .filter(({id}) =>
        records.keys.listChildKeys(getEntryPrefix(id)).some(key => records.readText(key)?.includes(descriptorId)),
      )
      .flatMap(flight => flight.entries.filter(({record}) => record.answers[descriptorId] !== undefined));
  }

  setActiveEntry({routeParams}: EntryModel): void {
    if (this.activeEntryReference.get()?.entryId !== routeParams.entryId) {
      const change = encodeRecord(ACTIVE_ENTRY_RECORD, routeParams);
      this.persistence.commitChanges([change], () => this.activeEntryReference.set(routeParams));
    }
  }

  addFlight(fields: FlightFields): FlightModel | null {
    const createdAt = this.persistence.getTimestamp();
    const record = {...fields, id: this.persistence.services.createId(), createdAt, updatedAt: createdAt};
    const flight = new FlightModel(record, this.persistence, this.descriptors);
    const isSaved = this.persistence.commitChanges([encodeRecord(FLIGHT_RECORD, record)], () =>
      this.flightsReference.set([...this.flightsReference.get(), flight]),
    );
    return isSaved ? flight : null;
  }

  /** Removes the flight's key last, so an interrupted deletion leaves no entry without its flight. */
  deleteFlight({id}: FlightModel): Promise<boolean> {
    const {keys} = this.persistence.records;
    const isActive = this.activeEntryReference.get()?.flightId === id;
    const deletedKeys = [
      ...keys.findKeys(BACKUP_PREFIX + getEntryPrefix(id)),
      ...keys.findKeys(`${BACKUP_PREFIX}${getFlightKey(id)}@`),
      ...(isActive ? [ACTIVE_ENTRY_KEY] : []),
      ...keys.listChildKeys(getEntryPrefix(id)),
      getFlightKey(id),
    ];
    return this.persistence.deleteData([getFlightDirectory(id), BACKUP_DIRECTORY], deletedKeys, () => {
      this.flightsReference.set(this.flightsReference.get().filter(flight => flight.id !== id));
      if (isActive) {
        this.activeEntryReference.set(null);
      }
    });
  }

  reloadFlights(): void {
    this.flightsReference.set(this.readFlights());
  }

  private readFlights(): readonly FlightModel[] {
    const {records, services} = this.persistence;
    return records.keys.listChildKeys(FLIGHT_PREFIX).flatMap(key => {
      const record = records.readRecord(FLIGHT_RECORD, key, () =>
        createRecoveredFlight(key.slice(FLIGHT_PREFIX.length), services.getCurrentTime()),
      );
      return record === null ? [] : new FlightModel(record, this.persistence, this.descriptors);
    });
  }
}
