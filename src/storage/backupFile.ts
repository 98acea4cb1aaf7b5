import {strToU8} from 'fflate';
import {z} from 'zod';
import {decodeText} from '../domain/decodeText';
import {timestampSchema} from '../domain/fieldSchemas';
import {ACTIVE_ENTRY_KEY} from './keys';
import {getFormatVersion, parseJson} from './recordFormat';
import type {RecordStorage} from './RecordStorage';

const BACKUP_FORMAT = 'beer-scoresheet-backup';
const BACKUP_FORMAT_VERSION = 1;

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  /** The stored text of each key, so storage and backups share one record format and one migration path. */
  records: z.record(z.string(), z.string()),
});

export type Backup = z.infer<typeof backupSchema>;

export function encodeBackup(storage: RecordStorage, createdAt: string): Uint8Array {
  const keys = storage.keys.findKeys('').filter(key => key !== ACTIVE_ENTRY_KEY);
  const records = Object.fromEntries(keys.map(key => [key, storage.readText(key) ?? '']));
  const backup: Backup = {format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, createdAt, records};
  return strToU8(JSON.stringify(backup, null, 1));
}

export type BackupProblem = 'wrongFile' | 'truncated' | 'newer' | 'damaged';

/** The format name is the first field, so this many characters identify a backup without parsing it. */
const SIGNATURE_LENGTH = 200;

export function decodeBackup(bytes: Uint8Array): Backup | BackupProblem {
  if (!decodeText(bytes.subarray(0, SIGNATURE_LENGTH)).includes(`"${BACKUP_FORMAT}"`)) {
    return 'wrongFile';
  }
  const json = parseJson(decodeText(bytes));
  if (json === undefined) {
    return 'truncated';
  }
  if ((getFormatVersion(json) ?? 0) > BACKUP_FORMAT_VERSION) {
    return 'newer';
  }
  return backupSchema.safeParse(json).data ?? 'damaged';
}
