import type {Entry} from '../domain/entry';
import {idSchema} from '../domain/fieldSchemas';
import {createRecoveredFlight, type Flight} from '../domain/flight';
import type {Backup} from './backupFile';
import {
  BACKUP_PREFIX,
  DESCRIPTORS_KEY,
  ENTRY_PREFIX,
  FLIGHT_PREFIX,
  getFlightKey,
  parseFlightId,
  PROFILE_KEY,
} from './keys';
import {mergeDescriptors, replaceDescriptorIds, type DescriptorMerge} from './mergeDescriptors';
import {mergeProfiles} from './mergeProfiles';
import {DESCRIPTORS_RECORD, ENTRY_RECORD, FLIGHT_RECORD, PROFILE_RECORD, type StorageChange} from './recordFormat';
import {ProtectedRecordError, type RecordStorage} from './RecordStorage';
import {RestoreDraft} from './RestoreDraft';

interface MergeCounts {
  addedCount: number;
  /** Older on the device than in the backup. */
  updatedCount: number;
}

export interface RestorePlan {
  changes: StorageChange[];
  restoresProfile: boolean;
  addedDescriptorCount: number;
  flights: MergeCounts;
  entries: MergeCounts;
  /** Records of the backup that this version cannot read. They go to backup keys. */
  unreadableCount: number;
}

type MergeSource = 'storage' | 'backup';

interface FlightMerge {
  counts: MergeCounts;
  /** By flight id, for each flight whose table position differs: the source of the position that stays. */
  positionSources: Map<string, MergeSource>;
}

function planProfile(draft: RestoreDraft, sharesFlights: boolean): boolean {
  const backupProfile = draft.readBackupRecord(PROFILE_RECORD, PROFILE_KEY);
  if (backupProfile === null) {
    return false;
  }
  const storedProfile = draft.readStoredRecord(PROFILE_RECORD, PROFILE_KEY);
  const profile =
    typeof storedProfile === 'object' ? mergeProfiles(storedProfile, backupProfile, sharesFlights) : backupProfile;
  return draft.putRecord(PROFILE_RECORD, profile);
}

function planDescriptors(draft: RestoreDraft): DescriptorMerge {
  const backupDescriptors = draft.readBackupRecord(DESCRIPTORS_RECORD, DESCRIPTORS_KEY)?.descriptors ?? [];
  const storedLibrary = draft.readStoredRecord(DESCRIPTORS_RECORD, DESCRIPTORS_KEY);
  if (storedLibrary === 'newer' && backupDescriptors.length > 0) {
    // The restored answers would refer to descriptors that cannot be added.
    throw new ProtectedRecordError(DESCRIPTORS_KEY, storedLibrary);
  }
  const storedDescriptors = typeof storedLibrary === 'object' ? storedLibrary.descriptors : [];
  const merge = mergeDescriptors(storedDescriptors, backupDescriptors);
  if (merge.addedDescriptors.length > 0) {
    draft.putRecord(DESCRIPTORS_RECORD, {descriptors: [...storedDescriptors, ...merge.addedDescriptors]});
  }
  return merge;
}

function planFlights(draft: RestoreDraft, backupFlights: readonly Flight[]): FlightMerge {
  const merge: FlightMerge = {counts: {addedCount: 0, updatedCount: 0}, positionSources: new Map()};
  for (const flight of backupFlights) {
    const storedFlight = draft.readStoredRecord(FLIGHT_RECORD, getFlightKey(flight.id));
    const isStored = typeof storedFlight === 'object';
    const isBackupNewer = !isStored || flight.updatedAt > storedFlight.updatedAt;
    if (isBackupNewer && draft.putRecord(FLIGHT_RECORD, flight)) {
      merge.counts[isStored ? 'updatedCount' : 'addedCount']++;
    }
    if (isStored && storedFlight.position !== flight.position) {
      merge.positionSources.set(flight.id, isBackupNewer ? 'backup' : 'storage');
    }
  }
  return merge;
}

/** With equal `updatedAt` the judge's work is equal: the comments follow the table position, and the later export wins. */
function isBackupEntryNewer(backupEntry: Entry, storedEntry: Entry, positionSource: MergeSource | undefined): boolean {
  if (backupEntry.updatedAt !== storedEntry.updatedAt) {
    return backupEntry.updatedAt > storedEntry.updatedAt;
  }
  return positionSource === undefined
    ? (backupEntry.exportRecord?.exportedAt ?? '') > (storedEntry.exportRecord?.exportedAt ?? '')
    : positionSource === 'backup';
}

function planEntries(
  draft: RestoreDraft,
  keys: Iterable<string>,
  {positionSources}: FlightMerge,
  {replacementIds}: DescriptorMerge,
): MergeCounts {
  const counts = {addedCount: 0, updatedCount: 0};
  for (const key of keys) {
    const backupEntry = draft.readBackupRecord(ENTRY_RECORD, key);
    const storedResult = draft.readStoredRecord(ENTRY_RECORD, key);
    const storedEntry = typeof storedResult === 'object' ? storedResult : null;
    const usesBackup =
      backupEntry !== null &&
      (storedEntry === null || isBackupEntryNewer(backupEntry, storedEntry, positionSources.get(backupEntry.flightId)));
    const newerEntry = usesBackup ? backupEntry : storedEntry;
    const entry = newerEntry && replaceDescriptorIds(newerEntry, replacementIds);
    if (entry !== null && entry !== storedEntry && draft.putRecord(ENTRY_RECORD, entry)) {
      counts[storedEntry === null ? 'addedCount' : 'updatedCount']++;
    }
  }
  return counts;
}

/** Returns a flight for each flight id in `keys`, so that each entry and each raw record is reachable and deletable. */
function readBackupFlights(draft: RestoreDraft, keys: readonly string[], backupTime: Date): Flight[] {
  return [...new Set(keys.map(parseFlightId))].flatMap(
    id =>
      draft.readBackupRecord(FLIGHT_RECORD, getFlightKey(id)) ??
      (idSchema.safeParse(id).success ? createRecoveredFlight(id, backupTime) : []),
  );
}

/** Computes the writes that merge `backup` into `storage`, and performs none. docs/data.md states the rules. */
export function planRestore(storage: RecordStorage, backup: Backup, timestamp: string): RestorePlan {
  const draft = new RestoreDraft(storage, backup, timestamp);
  const findKeys = (prefix: string): string[] => Object.keys(backup.records).filter(key => key.startsWith(prefix));
  const entryKeys = findKeys(ENTRY_PREFIX);
  const flights = readBackupFlights(draft, [...findKeys(FLIGHT_PREFIX), ...entryKeys], new Date(backup.createdAt));

  const restoresProfile = planProfile(
    draft,
    flights.some(({id}) => storage.keys.hasKey(getFlightKey(id))),
  );
  const descriptorMerge = planDescriptors(draft);
  const flightMerge = planFlights(draft, flights);
  // A stored entry has an id to replace if its descriptor library was lost and the judge added the descriptor again.
  const mergedEntryKeys =
    descriptorMerge.replacementIds.size > 0
      ? new Set([...entryKeys, ...storage.keys.findKeys(ENTRY_PREFIX)])
      : entryKeys.filter(key => backup.records[key] !== storage.readText(key));
  const entries = planEntries(draft, mergedEntryKeys, flightMerge, descriptorMerge);
  findKeys(BACKUP_PREFIX).forEach(key => draft.addUnreadableText(key, backup.records[key] ?? ''));

  return {
    changes: draft.changes,
    restoresProfile,
    addedDescriptorCount: descriptorMerge.addedDescriptors.length,
    flights: flightMerge.counts,
    entries,
    unreadableCount: draft.unreadableCount,
  };
}
