import {z} from 'zod';
import type {KeyValueStorage} from '../services';
import {KeyIndex} from './KeyIndex';
import {COMPACTION_KEY, getBackupKey, JOURNAL_KEY} from './keys';
import {parseJson, type StorageChange} from './recordFormat';

const journalSchema = z.array(z.object({key: z.string(), text: z.string().nullable()}));

/**
 * Adds transactions to a key-value storage that has none. While the journal key exists, its changes override the stored
 * values: reads return them at once, and the next write or launch applies them.
 */
export class AtomicStorage {
  readonly keys: KeyIndex;
  /** The content of the journal key, or null if that key does not exist. */
  private journal: Map<string, string | null> | null = null;

  constructor(private readonly storage: KeyValueStorage) {
    this.keys = new KeyIndex(storage.getAllKeys());
  }

  /** Reads the journal of an interrupted transaction. Returns false for a corrupt one, which goes to a backup key. */
  loadJournal(getTimestamp: () => string): boolean {
    const text = this.readText(JOURNAL_KEY);
    if (text === null) {
      return true;
    }
    const {success, data} = journalSchema.safeParse(parseJson(text));
    this.keys.removeKey(JOURNAL_KEY);
    this.activateJournal(data ?? [{key: getBackupKey(JOURNAL_KEY, getTimestamp()), text}]);
    return success;
  }

  readText(key: string): string | null {
    const journalText = this.journal?.get(key);
    return journalText === undefined ? (this.storage.getString(key) ?? null) : journalText;
  }

  /** Stores all of `changes`, or throws and stores none. The journal holds the previous values until the last write. */
  writeChanges(changes: readonly StorageChange[]): void {
    this.flushJournal();
    if (changes.length <= 1) {
      changes.forEach(change => this.applyChange(change));
      return;
    }
    const reversals = changes.map(({key}) => ({key, text: this.readText(key)}));
    this.storage.set(JOURNAL_KEY, JSON.stringify(reversals));
    try {
      changes.forEach(change => this.applyChange(change));
      this.storage.remove(JOURNAL_KEY);
    } catch (error) {
      this.activateJournal(reversals);
      throw error;
    }
  }

  /**
   * Deletes all of `keys`, or throws and deletes none; `eraseDeletedValues` must follow. The journal holds the removals
   * instead of the previous values, so a deletion makes no copy of its data and needs almost no free space.
   */
  deleteKeys(keys: readonly string[]): void {
    this.flushJournal();
    const changes = [{key: COMPACTION_KEY, text: 'true'}, ...keys.map(key => ({key, text: null}))];
    this.storage.set(JOURNAL_KEY, JSON.stringify(changes));
    this.activateJournal(changes);
  }

  /** Removes the bytes of deleted values from the storage file. Returns false if that is still pending. */
  eraseDeletedValues(): boolean {
    if (!this.keys.hasKey(COMPACTION_KEY)) {
      return true;
    }
    try {
      this.flushJournal();
      this.storage.compact();
      this.applyChange({key: COMPACTION_KEY, text: null});
      return true;
    } catch {
      return false;
    }
  }

  private activateJournal(changes: readonly StorageChange[]): void {
    this.journal = new Map(changes.map(({key, text}) => [key, text]));
    changes.forEach(change => this.indexChange(change));
    try {
      this.flushJournal();
    } catch {
      // Reads use `journal`, and each write repeats the flush and reports its error.
    }
  }

  private flushJournal(): void {
    if (this.journal === null) {
      return;
    }
    const changes = [...this.journal].map(([key, text]) => ({key, text}));
    // Removals come first and equal values are skipped, so a rollback on a full disk needs the least space.
    changes.filter(({text}) => text === null).forEach(change => this.applyChange(change));
    changes
      .filter(({key, text}) => text !== null && text !== this.storage.getString(key))
      .forEach(change => this.applyChange(change));
    this.storage.remove(JOURNAL_KEY);
    this.journal = null;
  }

  private applyChange(change: StorageChange): void {
    if (change.text === null) {
      this.storage.remove(change.key);
    } else {
      this.storage.set(change.key, change.text);
    }
    this.indexChange(change);
  }

  private indexChange({key, text}: StorageChange): void {
    if (text === null) {
      this.keys.removeKey(key);
    } else {
      this.keys.addKey(key);
    }
  }
}
