function getParentPrefix(key: string): string {
  return key.slice(0, key.lastIndexOf('/') + 1);
}

/** The storage keys in memory, grouped by parent prefix, so listing one flight's entries does not scan every key. */
export class KeyIndex {
  private readonly keysByPrefix = new Map<string, Set<string>>();

  constructor(keys: readonly string[]) {
    keys.forEach(key => this.addKey(key));
  }

  addKey(key: string): void {
    const prefix = getParentPrefix(key);
    const siblingKeys = this.keysByPrefix.get(prefix);
    if (siblingKeys === undefined) {
      this.keysByPrefix.set(prefix, new Set([key]));
    } else {
      siblingKeys.add(key);
    }
  }

  removeKey(key: string): void {
    this.keysByPrefix.get(getParentPrefix(key))?.delete(key);
  }

  /** Lists the keys directly under `parentPrefix`, which ends with a slash. */
  listChildKeys(parentPrefix: string): string[] {
    return [...(this.keysByPrefix.get(parentPrefix) ?? [])];
  }

  /** Lists every key that starts with `prefix`. It scans all keys. */
  findKeys(prefix: string): string[] {
    return [...this.keysByPrefix.values()].flatMap(keys => [...keys]).filter(key => key.startsWith(prefix));
  }
}
