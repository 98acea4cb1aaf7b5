export const PROFILE_KEY = 'profile';
export const DESCRIPTORS_KEY = 'descriptors';
export const ACTIVE_ENTRY_KEY = 'activeEntry';
export const JOURNAL_KEY = 'journal';
/** Exists from a deletion until the storage file is compacted. */
export const COMPACTION_KEY = 'needsCompaction';
export const FLIGHT_PREFIX = 'flight/';
export const ENTRY_PREFIX = 'entry/';
export const BACKUP_PREFIX = 'backup/';

export function getFlightKey(flightId: string): string {
  return FLIGHT_PREFIX + flightId;
}

export function getEntryPrefix(flightId: string): string {
  return `${ENTRY_PREFIX}${flightId}/`;
}

export function getEntryKey({flightId, id}: {flightId: string; id: string}): string {
  return getEntryPrefix(flightId) + id;
}

/** Returns the flight id in a flight key, an entry key or an entry prefix. */
export function parseFlightId(key: string): string {
  return key.split('/')[1] ?? '';
}

export function getBackupKeyPrefix(key: string): string {
  return `${BACKUP_PREFIX}${key}@`;
}

/** `timestamp` keeps a second unreadable value of `key` from overwriting the first. */
export function getBackupKey(key: string, timestamp: string): string {
  return getBackupKeyPrefix(key) + timestamp;
}
