import type {Backup} from './backupFile';
import {getBackupKey, getBackupKeyPrefix} from './keys';
import {decodeRecord, encodeRecord, type RecordType, type StorageChange} from './recordFormat';
import type {RecordStorage} from './RecordStorage';

/** Collects the writes of a restore without performing any. It keeps the raw text of each record that it cannot read. */
export class RestoreDraft {
  readonly changes: StorageChange[] = [];
  /** The backup's records that go to backup keys. */
  unreadableCount = 0;

  constructor(
    private readonly storage: RecordStorage,
    private readonly backup: Backup,
    private readonly timestamp: string,
  ) {}

  /** Returns null for a record that is missing or unreadable. */
  readBackupRecord<Value>(type: RecordType<Value>, key: string): Value | null {
    const text = this.backup.records[key];
    if (text === undefined) {
      return null;
    }
    const result = decodeRecord(type, key, text);
    if (result.status === 'valid') {
      return result.record;
    }
    const copyKeys = this.storage.keys.findKeys(getBackupKeyPrefix(key));
    if (![key, ...copyKeys].some(storedKey => this.storage.readText(storedKey) === text)) {
      this.addUnreadableText(getBackupKey(key, this.backup.createdAt), text);
    }
    return null;
  }

  /** Returns the stored record, or the reason that there is none. */
  readStoredRecord<Value>(type: RecordType<Value>, key: string): Value | 'missing' | 'corrupt' | 'newer' {
    const text = this.storage.readText(key);
    if (text === null) {
      return 'missing';
    }
    const result = decodeRecord(type, key, text);
    return result.status === 'valid' ? result.record : result.status;
  }

  addUnreadableText(backupKey: string, text: string): void {
    if (!this.storage.keys.hasKey(backupKey)) {
      this.changes.push({key: backupKey, text});
      this.unreadableCount++;
    }
  }

  /** Adds a write of `record`, unless the stored record is equal or of a newer version. Returns whether it did. */
  putRecord<Value extends object>(type: RecordType<Value>, record: Value): boolean {
    const change = encodeRecord(type, record);
    const {key} = change;
    const storedRecord = this.readStoredRecord(type, key);
    if (storedRecord === 'corrupt') {
      this.changes.push({key: getBackupKey(key, this.timestamp), text: this.storage.readText(key)});
    }
    const isEqual = typeof storedRecord === 'object' && encodeRecord(type, storedRecord).text === change.text;
    if (storedRecord === 'newer' || isEqual) {
      return false;
    }
    this.changes.push(change);
    return true;
  }
}
