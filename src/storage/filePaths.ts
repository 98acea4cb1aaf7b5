// Paths are relative to the export directory. Everything of one flight is under one directory, so deleting the flight
// needs no list of its files.

export const BACKUP_DIRECTORY = 'backup';

export function getFlightDirectory(flightId: string): string {
  return `flights/${flightId}`;
}

export function getEntryDirectory({flightId, id}: {flightId: string; id: string}): string {
  return `${getFlightDirectory(flightId)}/entries/${id}`;
}

/** Holds the files that cover a whole flight: its ZIP and its summary. */
export function getFlightExportDirectory(flightId: string): string {
  return `${getFlightDirectory(flightId)}/exports`;
}
