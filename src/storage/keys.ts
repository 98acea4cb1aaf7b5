export const PROFILE_KEY = 'profile';
export const DESCRIPTORS_KEY = 'descriptors';
export const ACTIVE_ENTRY_KEY = 'activeEntry';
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

/** `timestamp` keeps a second unreadable value of `key` from overwriting the first. */
export function getBackupKey(key: string, timestamp: string): string {
  return `${BACKUP_PREFIX}${key}@${timestamp}`;
}
