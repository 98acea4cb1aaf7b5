/** Maximum length of each text field, in UTF-16 code units. */
export const MAX_LENGTHS = {
  judgeName: 80,
  email: 120,
  otherQualification: 80,
  flightName: 80,
  competitionName: 80,
  entryNumber: 12,
  specialInfo: 600,
  bottleNotes: 300,
  descriptorName: 40,
  comment: 5000,
} as const;

export const MAX_ENTRIES_PER_FLIGHT = 200;
export const MAX_ENTRY_LIST_BYTES = 1_000_000;
export const MAX_BACKUP_BYTES = 100_000_000;
