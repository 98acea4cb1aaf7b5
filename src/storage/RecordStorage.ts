import type {KeyValueStorage} from '../services';
import {KeyIndex} from './KeyIndex';
import {getBackupKey} from './keys';
import {decodeRecord, encodeRecord, type RecordType, type StorageChange} from './recordFormat';

export interface ReadProblem {
  /** `corrupt`: moved to a backup key. `newer` and `unreadable`: left untouched, and protected from overwriting. */
  status: 'corrupt' | 'newer' | 'unreadable';
  recordLabel: string;
}

export class ProtectedRecordError extends Error {
  constructor(
    key: string,
    readonly status: ReadProblem['status'],
  ) {
    super(`key "${key}" holds a record with status "${status}" and must not be overwritten`);
  }
}

/** Validated reads and all-or-nothing writes on top of the key-value storage. */
export class RecordStorage {
  readonly keys: KeyIndex;
  private readonly protectedKeys = new Map<string, ReadProblem['status']>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getTimestamp: () => string,
    private readonly reportProblem: (problem: ReadProblem) => void,
  ) {
    this.keys = new KeyIndex(storage.getAllKeys());
  }

  /** Returns null for a record that is missing or cannot be used. `buildReplacement` supersedes a corrupt one. */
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
    return this.storage.getString(key) ?? null;
  }

  /** Applies `changes` in order. If one throws, reverts the applied ones and rethrows. */
  writeChanges(changes: readonly StorageChange[]): void {
    const reversals: StorageChange[] = [];
    try {
      changes.forEach((change, index) => {
        // The last change never needs a reversal, so a single write costs no read.
        const previousText = index < changes.length - 1 ? this.readText(change.key) : null;
        this.writeChange(change);
        reversals.push({key: change.key, text: previousText});
      });
    } catch (error) {
      reversals.reverse().forEach(reversal => this.applyChange(reversal));
      throw error;
    }
  }

  compact(): void {
    this.storage.compact();
  }

  private writeChange(change: StorageChange): void {
    const status = this.protectedKeys.get(change.key);
    if (status !== undefined && change.text !== null) {
      throw new ProtectedRecordError(change.key, status);
    }
    this.applyChange(change);
  }

  private applyChange({key, text}: StorageChange): void {
    if (text === null) {
      this.storage.remove(key);
      this.keys.removeKey(key);
    } else {
      this.storage.set(key, text);
      this.keys.addKey(key);
    }
  }

  private protectKey(key: string, problem: ReadProblem): null {
    this.protectedKeys.set(key, problem.status);
    this.reportProblem(problem);
    return null;
  }
}
