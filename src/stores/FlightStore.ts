import {compareNewestFirst, createRecoveredFlight, type Flight, type FlightFields} from '../domain/flight';
import {getFlightDirectory} from '../storage/filePaths';
import {
  ACTIVE_ENTRY_KEY,
  BACKUP_PREFIX,
  ENTRY_PREFIX,
  FLIGHT_PREFIX,
  getBackupKeyPrefix,
  getEntryPrefix,
  getFlightKey,
  parseFlightId,
} from '../storage/keys';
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
    // Reading each observable record once, instead of once a comparison, keeps a long list fast.
    return this.flightsReference
      .get()
      .map(flight => ({flight, record: flight.record}))
      .sort((left, right) => compareNewestFirst(left.record, right.record))
      .map(({flight}) => flight);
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

  /** Loads the flights that use `descriptorId`, and no others. Throws if an entry that may use it cannot be read. */
  findEntriesWithAnswer(descriptorId: string): EntryModel[] {
    const {records} = this.persistence;
    const keys = records.keys.findKeys(ENTRY_PREFIX).filter(key => records.readText(key)?.includes(descriptorId));
    const flightIds = [...new Set(keys.map(parseFlightId))];
    const entries = flightIds.flatMap(id => this.findFlight(id)?.entries ?? []);
    records.assertWritable([...flightIds.map(getFlightKey), ...keys]);
    return entries.filter(({record}) => record.answers[descriptorId] !== undefined);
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

  deleteFlight(deletedFlight: FlightModel): Promise<boolean> {
    const {id} = deletedFlight;
    const {keys} = this.persistence.records;
    const isActive = this.activeEntryReference.get()?.flightId === id;
    // Loading protects each entry that this version cannot show, so the judge never deletes one unseen.
    deletedFlight.loadEntries();
    const listKeys = (): string[] => [
      ...keys.listChildKeys(getEntryPrefix(id)),
      ...keys.findKeys(BACKUP_PREFIX + getEntryPrefix(id)),
      ...keys.findKeys(getBackupKeyPrefix(getFlightKey(id))),
      ...(isActive ? [ACTIVE_ENTRY_KEY] : []),
      getFlightKey(id),
    ];
    return this.persistence.deleteData([getFlightDirectory(id)], listKeys, () => {
      deletedFlight.isDeleted = true;
      this.flightsReference.set(this.flightsReference.get().filter(flight => flight !== deletedFlight));
      if (isActive) {
        this.activeEntryReference.set(null);
      }
    });
  }

  reloadFlights(): void {
    this.flightsReference.set(this.readFlights(this.flightsReference.get()));
  }

  private readFlights(existingFlights: readonly FlightModel[] = []): readonly FlightModel[] {
    const {keys} = this.persistence.records;
    const flightsById = new Map(existingFlights.map(flight => [flight.id, flight]));
    // The entry prefixes add each flight whose own key was lost.
    const ids = new Set(
      [...keys.listChildKeys(FLIGHT_PREFIX), ...keys.findParentPrefixes(ENTRY_PREFIX)].map(parseFlightId),
    );
    return [...ids].flatMap(id => {
      const record = this.readFlight(id);
      if (record === null) {
        return [];
      }
      const flight = flightsById.get(id);
      flight?.reloadRecords(record);
      return flight ?? new FlightModel(record, this.persistence, this.descriptors);
    });
  }

  private readFlight(id: string): Flight | null {
    const {records, services} = this.persistence;
    const key = getFlightKey(id);
    const buildReplacement = (): Flight => createRecoveredFlight(id, services.getCurrentTime());
    return records.keys.hasKey(key) ? records.readRecord(FLIGHT_RECORD, key, buildReplacement) : buildReplacement();
  }
}
