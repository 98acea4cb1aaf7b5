import {utf8toString} from '@exodus/bytes/utf8.js';
import {strToU8} from 'fflate';
import {z} from 'zod';
import {decodeText} from '../domain/decodeText';
import {timestampSchema} from '../domain/fieldSchemas';
import {REPLACEMENT_CHARACTER} from '../domain/text';
import {ACTIVE_ENTRY_KEY, COMPACTION_KEY} from './keys';
import {FORMAT_VERSION, getFormatVersion, parseJson} from './recordFormat';
import type {RecordStorage} from './RecordStorage';

const BACKUP_FORMAT = 'beer-scoresheet-backup';
const DEVICE_KEYS = [ACTIVE_ENTRY_KEY, COMPACTION_KEY];

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  /** The stored text of each key, so storage and backups share one record format and one migration path. */
  records: z.record(z.string(), z.string()),
});

export type Backup = z.infer<typeof backupSchema>;

export function encodeBackup(storage: RecordStorage, createdAt: string): Uint8Array {
  const keys = storage.keys.findKeys('').filter(key => !DEVICE_KEYS.includes(key));
  const records = Object.fromEntries(keys.map(key => [key, storage.readText(key) ?? '']));
  const backup: Backup = {format: BACKUP_FORMAT, formatVersion: FORMAT_VERSION, createdAt, records};
  return strToU8(JSON.stringify(backup, null, 1));
}

export type BackupProblem = 'wrongFile' | 'truncated' | 'newer' | 'damaged';

/** The format name is the first field, so this many characters identify a backup without parsing it. */
const SIGNATURE_LENGTH = 200;

function isValidUtf8(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes);
    return true;
  } catch {
    return false;
  }
}

export function decodeBackup(bytes: Uint8Array): Backup | BackupProblem {
  if (!decodeText(bytes.subarray(0, SIGNATURE_LENGTH)).includes(`"${BACKUP_FORMAT}"`)) {
    return 'wrongFile';
  }
  const text = decodeText(bytes);
  const json = parseJson(text);
  if (json === undefined) {
    return 'truncated';
  }
  if ((getFormatVersion(json) ?? 0) > FORMAT_VERSION) {
    return 'newer';
  }
  // `decodeText` yields U+FFFD for invalid bytes, but the judge's own text may contain it too.
  if (text.includes(REPLACEMENT_CHARACTER) && !isValidUtf8(bytes)) {
    return 'damaged';
  }
  return backupSchema.safeParse(json).data ?? 'damaged';
}
