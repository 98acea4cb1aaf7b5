import type {IObservableValue} from 'mobx';
import {createEntry, type EntrySetup} from '../domain/entry';
import type {Flight, FlightFields} from '../domain/flight';
import {MAX_ENTRIES_PER_FLIGHT} from '../domain/limits';
import {redraftComments} from '../domain/results';
import {compareText} from '../domain/text';
import {getBackupKeyPrefix, getEntryKey, getEntryPrefix} from '../storage/keys';
import {encodeRecord, ENTRY_RECORD, FLIGHT_RECORD} from '../storage/recordFormat';
import type {DescriptorStore} from './DescriptorStore';
import {EntryModel} from './EntryModel';
import {createReference} from './observables';
import type {Persistence} from './Persistence';

/** One stored flight. Its entries load on first use, so launch reads only the flights on screen. */
export class FlightModel {
  readonly id: string;
  /** A late event from a closing screen must not write the flight again. */
  isDeleted = false;
  private readonly recordReference;
  private loadedEntries: IObservableValue<readonly EntryModel[]> | undefined;

  constructor(
    record: Flight,
    private readonly persistence: Persistence,
    private readonly descriptors: DescriptorStore,
  ) {
    this.id = record.id;
    this.recordReference = createReference(record);
  }

  get record(): Flight {
    return this.recordReference.get();
  }

  /** In tasting order. */
  get entries(): readonly EntryModel[] {
    return this.loadEntries().get();
  }

  get finalizedEntries(): EntryModel[] {
    return this.entries.filter(entry => entry.state !== 'draft');
  }

  get draftEntries(): EntryModel[] {
    return this.entries.filter(entry => entry.state === 'draft');
  }

  get remainingCapacity(): number {
    return Math.max(0, MAX_ENTRIES_PER_FLIGHT - this.entries.length);
  }

  /** Reads the entries from storage on the first call. */
  loadEntries(): IObservableValue<readonly EntryModel[]> {
    this.loadedEntries ??= createReference<readonly EntryModel[]>(this.readEntries());
    return this.loadedEntries;
  }

  findEntry(entryId: string): EntryModel | undefined {
    return this.entries.find(({id}) => id === entryId);
  }

  /** Returns the first draft after `entry`, wrapping around to the start of the flight. */
  findNextDraft(entry: EntryModel): EntryModel | undefined {
    const drafts = this.draftEntries.filter(draft => draft !== entry);
    return drafts.find(draft => draft.entryIndex > entry.entryIndex) ?? drafts[0];
  }

  updateFlight(fields: Partial<FlightFields>): boolean {
    if (this.isDeleted) {
      return false;
    }
    const record = {...this.record, ...fields, updatedAt: this.persistence.getEditTimestamp(this.record.updatedAt)};
    const entriesToRedraft = record.position === this.record.position ? [] : this.entries;
    return this.persistence.commitUpdates([
      ...entriesToRedraft.map(entry =>
        entry.prepareUpdate(redraftComments(entry.record, {...entry.judgingContext, position: record.position})),
      ),
      {change: encodeRecord(FLIGHT_RECORD, record), apply: () => this.recordReference.set(record)},
    ]);
  }

  /** Adds all of `setups` or none. Returns the new entries, or null on failure. */
  addEntries(setups: readonly EntrySetup[]): EntryModel[] | null {
    if (this.isDeleted) {
      return null;
    }
    if (setups.length > this.remainingCapacity) {
      this.persistence.toasts.showError(
        'This flight is full',
        `A flight holds up to ${MAX_ENTRIES_PER_FLIGHT} entries.`,
      );
      return null;
    }
    const createdAt = this.persistence.getTimestamp();
    const firstSortKey = (this.entries.at(-1)?.record.sortKey ?? -1) + 1;
    const records = setups.map((setup, index) =>
      createEntry({
        ...setup,
        id: this.persistence.services.createId(),
        flightId: this.id,
        sortKey: firstSortKey + index,
        createdAt,
      }),
    );
    const addedEntries = records.map(record => new EntryModel(record, this, this.persistence, this.descriptors));
    const isSaved = this.persistence.commitChanges(
      records.map(record => encodeRecord(ENTRY_RECORD, record)),
      () => this.loadEntries().set([...this.entries, ...addedEntries]),
    );
    return isSaved ? addedEntries : null;
  }

  moveEntry(movedEntry: EntryModel, targetIndex: number): boolean {
    if (!movedEntry.isStored) {
      return false;
    }
    const entries = this.entries.filter(entry => entry !== movedEntry);
    entries.splice(targetIndex, 0, movedEntry);
    const updates = entries.flatMap((entry, sortKey) =>
      entry.record.sortKey === sortKey ? [] : [entry.prepareUpdate({...entry.record, sortKey})],
    );
    return this.persistence.commitChanges(
      updates.map(({change}) => change),
      () => {
        updates.forEach(update => update.apply());
        this.loadEntries().set(entries);
      },
    );
  }

  deleteEntry(deletedEntry: EntryModel): Promise<boolean> {
    const key = getEntryKey(deletedEntry.record);
    return this.persistence.deleteData(
      deletedEntry.fileDirectories,
      () => [...this.persistence.records.keys.findKeys(getBackupKeyPrefix(key)), key],
      () => this.loadEntries().set(this.entries.filter(entry => entry !== deletedEntry)),
    );
  }

  /** Shows `record` and the stored entries. The models keep their identity, so no caller holds an outdated one. */
  reloadRecords(record: Flight): void {
    this.recordReference.set(record);
    this.loadedEntries?.set(this.readEntries(this.entries));
  }

  private readEntries(existingEntries: readonly EntryModel[] = []): EntryModel[] {
    const {records} = this.persistence;
    return records.keys
      .listChildKeys(getEntryPrefix(this.id))
      .flatMap(key => records.readRecord(ENTRY_RECORD, key) ?? [])
      .sort((left, right) => left.sortKey - right.sortKey || compareText(left.id, right.id))
      .map(record => {
        const entry = existingEntries.find(({id}) => id === record.id);
        entry?.setRecord(record);
        return entry ?? new EntryModel(record, this, this.persistence, this.descriptors);
      });
  }
}
