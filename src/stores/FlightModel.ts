import type {IObservableValue} from 'mobx';
import {createEntry, type EntrySetup} from '../domain/entry';
import type {Flight, FlightFields} from '../domain/flight';
import {MAX_ENTRIES_PER_FLIGHT} from '../domain/limits';
import {redraftComments} from '../domain/results';
import {compareText} from '../domain/text';
import {BACKUP_PREFIX, getEntryKey, getEntryPrefix} from '../storage/keys';
import {encodeRecord, ENTRY_RECORD, FLIGHT_RECORD} from '../storage/recordFormat';
import type {DescriptorStore} from './DescriptorStore';
import {EntryModel} from './EntryModel';
import {createReference} from './observables';
import type {Persistence} from './Persistence';

/** One stored flight. Its entries load on first use, so launch reads only the flights on screen. */
export class FlightModel {
  readonly id: string;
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
    return this.entriesReference.get();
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

  private get entriesReference(): IObservableValue<readonly EntryModel[]> {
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
    const record = {...this.record, ...fields, updatedAt: this.persistence.getTimestamp()};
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
      () => this.entriesReference.set([...this.entries, ...addedEntries]),
    );
    return isSaved ? addedEntries : null;
  }

  moveEntry(movedEntry: EntryModel, targetIndex: number): boolean {
    const entries = this.entries.filter(entry => entry !== movedEntry);
    entries.splice(targetIndex, 0, movedEntry);
    // Keeping `updatedAt` stops a reorder from outranking newer answers in a restored backup.
    const updates = entries.flatMap((entry, sortKey) =>
      entry.record.sortKey === sortKey ? [] : [entry.prepareUpdate({...entry.record, sortKey}, entry.record.updatedAt)],
    );
    return this.persistence.commitChanges(
      updates.map(({change}) => change),
      () => {
        updates.forEach(update => update.apply());
        this.entriesReference.set(entries);
      },
    );
  }

  deleteEntry(deletedEntry: EntryModel): Promise<boolean> {
    const key = getEntryKey(deletedEntry.record);
    const backupKeys = this.persistence.records.keys.findKeys(`${BACKUP_PREFIX}${key}@`);
    return this.persistence.deleteData(deletedEntry.fileDirectories, [...backupKeys, key], () =>
      this.entriesReference.set(this.entries.filter(entry => entry !== deletedEntry)),
    );
  }

  private readEntries(): EntryModel[] {
    const {records} = this.persistence;
    return records.keys
      .listChildKeys(getEntryPrefix(this.id))
      .flatMap(key => records.readRecord(ENTRY_RECORD, key) ?? [])
      .sort((left, right) => left.sortKey - right.sortKey || compareText(left.id, right.id))
      .map(record => new EntryModel(record, this, this.persistence, this.descriptors));
  }
}
