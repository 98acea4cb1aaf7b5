import type {KeyValueStorage} from '../services';
import {AtomicStorage} from './AtomicStorage';
import type {KeyIndex} from './KeyIndex';
import {getBackupKey} from './keys';
import {decodeRecord, encodeRecord, type RecordType, type StorageChange} from './recordFormat';

export interface ReadProblem {
  /** `corrupt`: moved to a backup key. `newer` and `unreadable`: left untouched, and protected from writes. */
  status: 'corrupt' | 'newer' | 'unreadable';
  recordLabel: string;
}

export class ProtectedRecordError extends Error {
  constructor(
    key: string,
    readonly status: ReadProblem['status'],
  ) {
    super(`key "${key}" holds a record with status "${status}" and must not be overwritten or removed`);
  }
}

/** Validates each record on read, and refuses to overwrite or remove one that it could not read. */
export class RecordStorage {
  readonly keys: KeyIndex;
  /** Increases with each write, so a caller can detect writes during an `await`. */
  revision = 0;
  private readonly storage: AtomicStorage;
  private readonly protectedKeys = new Map<string, ReadProblem['status']>();

  constructor(
    storage: KeyValueStorage,
    private readonly getTimestamp: () => string,
    private readonly reportProblem: (problem: ReadProblem) => void,
  ) {
    this.storage = new AtomicStorage(storage);
    this.keys = this.storage.keys;
    if (!this.storage.loadJournal(getTimestamp)) {
      reportProblem({status: 'corrupt', recordLabel: 'change'});
    }
    this.storage.eraseDeletedValues();
  }

  /**
   * Returns null for a record that is missing or cannot be used. `buildReplacement` supersedes a corrupt one.
   * A successful read lifts the protection of `key`, so the caller must keep the result as its state.
   */
  readRecord<Value extends object>(type: RecordType<Value>, key: string, buildReplacement?: () => Value): Value | null {
    this.protectedKeys.delete(key);
    try {
      const text = this.readText(key);
      if (text === null) {
        return null;
      }
      const result = decodeRecord(type, key, text);
      if (result.status === 'valid') {
        return result.record;
      }
      if (result.status === 'newer') {
        return this.protectKey(key, {status: 'newer', recordLabel: type.label});
      }
      const replacement = buildReplacement?.() ?? null;
      this.writeChanges([
        {key: getBackupKey(key, this.getTimestamp()), text},
        replacement === null ? {key, text: null} : encodeRecord(type, replacement),
      ]);
      this.reportProblem({status: 'corrupt', recordLabel: type.label});
      return replacement;
    } catch {
      return this.protectKey(key, {status: 'unreadable', recordLabel: type.label});
    }
  }

  readText(key: string): string | null {
    return this.storage.readText(key);
  }

  /** Stores all of `changes`, or throws and stores none. */
  writeChanges(changes: readonly StorageChange[]): void {
    this.assertWritable(changes.map(({key}) => key));
    this.storage.writeChanges(changes);
    this.revision++;
  }

  /** Deletes all of `keys`, or throws and deletes none. `eraseDeletedValues` must follow. */
  deleteKeys(keys: readonly string[]): void {
    this.assertWritable(keys);
    this.storage.deleteKeys(keys);
    this.revision++;
  }

  /** Returns false if the erasure failed. The next call or launch repeats it. */
  eraseDeletedValues(): boolean {
    return this.storage.eraseDeletedValues();
  }

  /** Throws a `ProtectedRecordError` for the first of `keys` whose record could not be read. */
  assertWritable(keys: readonly string[]): void {
    for (const key of keys) {
      const status = this.protectedKeys.get(key);
      if (status !== undefined) {
        throw new ProtectedRecordError(key, status);
      }
    }
  }

  private protectKey(key: string, problem: ReadProblem): null {
    this.protectedKeys.set(key, problem.status);
    this.reportProblem(problem);
    return null;
  }
}
