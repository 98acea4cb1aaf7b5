import type {KeyValueStorage} from '../../src/services';

export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** The removed and overwritten values that MMKV would keep in its file until `compact`. */
  staleValues: string[] = [];

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.retainStaleValue(key);
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.retainStaleValue(key);
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  compact(): void {
    this.staleValues = [];
  }

  private retainStaleValue(key: string): void {
    const value = this.values.get(key);
    if (value !== undefined) {
      this.staleValues.push(value);
    }
  }
}
