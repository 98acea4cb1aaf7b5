import {getNameKey, type CustomDescriptor} from '../domain/customDescriptor';
import type {Entry} from '../domain/entry';
import {createRecoveredFlight} from '../domain/flight';
import type {Backup} from './backupFile';
import {
  BACKUP_PREFIX,
  DESCRIPTORS_KEY,
  ENTRY_PREFIX,
  FLIGHT_PREFIX,
  getBackupKey,
  getFlightKey,
  PROFILE_KEY,
} from './keys';
import {
  decodeRecord,
  DESCRIPTORS_RECORD,
  encodeRecord,
  ENTRY_RECORD,
  FLIGHT_RECORD,
  PROFILE_RECORD,
  type RecordType,
  type StorageChange,
} from './recordFormat';
import type {RecordStorage} from './RecordStorage';

export interface MergeCounts {
  addedCount: number;
  /** Older on the device than in the backup. */
  updatedCount: number;
}

export interface RestorePlan {
  /** Descriptors, flights, then entries: an interrupted restore leaves no entry without what it refers to. */
  changes: StorageChange[];
  restoresProfile: boolean;
  addedDescriptorCount: number;
  flights: MergeCounts;
  entries: MergeCounts;
  /** Records of the backup that this version cannot read. They go to backup keys. */
  unreadableCount: number;
}

interface Merge extends MergeCounts {
  changes: StorageChange[];
}

function mergeRecords<Value extends {updatedAt: string}>(
  storage: RecordStorage,
  type: RecordType<Value>,
  records: readonly Value[],
): Merge {
  const merge: Merge = {changes: [], addedCount: 0, updatedCount: 0};
  for (const record of records) {
    const key = type.getKey(record);
    const storedRecord = storage.readRecord(type, key);
    // A key that still has text without a readable record belongs to a newer version.
    const isAdded = storedRecord === null && storage.readText(key) === null;
    if (isAdded || (storedRecord !== null && storedRecord.updatedAt < record.updatedAt)) {
      merge.changes.push(encodeRecord(type, record));
      merge[isAdded ? 'addedCount' : 'updatedCount']++;
    }
  }
  return merge;
}

/** A backup descriptor with the section and name of a stored one is that descriptor, under another id. */
function mergeDescriptors(
  storedDescriptors: readonly CustomDescriptor[],
  backupDescriptors: readonly CustomDescriptor[],
): {addedDescriptors: CustomDescriptor[]; storedIdsByBackupId: Map<string, string>} {
  const storedIds = new Set(storedDescriptors.map(({id}) => id));
  const storedIdsByName = new Map(storedDescriptors.map(descriptor => [getNameKey(descriptor), descriptor.id]));
  const addedDescriptors: CustomDescriptor[] = [];
  const storedIdsByBackupId = new Map<string, string>();
  for (const descriptor of backupDescriptors.filter(({id}) => !storedIds.has(id))) {
    const storedId = storedIdsByName.get(getNameKey(descriptor));
    if (storedId === undefined) {
      addedDescriptors.push(descriptor);
    } else {
      storedIdsByBackupId.set(descriptor.id, storedId);
    }
  }
  return {addedDescriptors, storedIdsByBackupId};
}

function replaceDescriptorIds(entry: Entry, replacementIds: ReadonlyMap<string, string>): Entry {
  const answers = Object.entries(entry.answers).map(([id, answer]) => [replacementIds.get(id) ?? id, answer] as const);
  return {...entry, answers: Object.fromEntries(answers)};
}

/** Computes the writes that merge `backup` into `storage`, where the later `updatedAt` wins. */
export function planRestore(storage: RecordStorage, backup: Backup): RestorePlan {
  const backupRecords = Object.entries(backup.records);
  const rawChanges = backupRecords.filter(([key]) => key.startsWith(BACKUP_PREFIX)).map(([key, text]) => ({key, text}));
  const decodeRecords = <Value>(type: RecordType<Value>, prefix: string): Value[] =>
    backupRecords
      .filter(([key]) => key.startsWith(prefix))
      .flatMap(([key, text]) => {
        const result = decodeRecord(type, key, text);
        if (result.status === 'valid') {
          return [result.record];
        }
        rawChanges.push({key: getBackupKey(key, backup.createdAt), text});
        return [];
      });

  const storedDescriptors = storage.readRecord(DESCRIPTORS_RECORD, DESCRIPTORS_KEY)?.descriptors ?? [];
  const backupDescriptors = decodeRecords(DESCRIPTORS_RECORD, DESCRIPTORS_KEY).flatMap(({descriptors}) => descriptors);
  const {addedDescriptors, storedIdsByBackupId} = mergeDescriptors(storedDescriptors, backupDescriptors);
  const descriptors = [...storedDescriptors, ...addedDescriptors];

  const backupEntries = decodeRecords(ENTRY_RECORD, ENTRY_PREFIX).map(entry =>
    replaceDescriptorIds(entry, storedIdsByBackupId),
  );
  const flightsByKey = new Map(
    decodeRecords(FLIGHT_RECORD, FLIGHT_PREFIX).map(flight => [getFlightKey(flight.id), flight]),
  );
  for (const {flightId, createdAt} of backupEntries) {
    if (!flightsByKey.has(getFlightKey(flightId))) {
      flightsByKey.set(getFlightKey(flightId), createRecoveredFlight(flightId, new Date(createdAt)));
    }
  }

  const profile = mergeRecords(storage, PROFILE_RECORD, decodeRecords(PROFILE_RECORD, PROFILE_KEY));
  const {changes: flightChanges, ...flights} = mergeRecords(storage, FLIGHT_RECORD, [...flightsByKey.values()]);
  const {changes: entryChanges, ...entries} = mergeRecords(storage, ENTRY_RECORD, backupEntries);
  const newRawChanges = rawChanges.filter(({key}) => storage.readText(key) === null);
  return {
    changes: [
      ...profile.changes,
      ...(addedDescriptors.length > 0 ? [encodeRecord(DESCRIPTORS_RECORD, {descriptors})] : []),
      ...flightChanges,
      ...entryChanges,
      ...newRawChanges,
    ],
    restoresProfile: profile.changes.length > 0,
    addedDescriptorCount: addedDescriptors.length,
    flights,
    entries,
    unreadableCount: newRawChanges.length,
  };
}
