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
    const prefix = getParentPrefix(key);
    const siblingKeys = this.keysByPrefix.get(prefix);
    siblingKeys?.delete(key);
    if (siblingKeys?.size === 0) {
      this.keysByPrefix.delete(prefix);
    }
  }

  hasKey(key: string): boolean {
    return this.keysByPrefix.get(getParentPrefix(key))?.has(key) ?? false;
  }

  /** Lists the keys directly under `parentPrefix`, which ends with a slash. */
  listChildKeys(parentPrefix: string): string[] {
    return [...(this.keysByPrefix.get(parentPrefix) ?? [])];
  }

  /** Lists the parent prefixes that start with `prefix` and have at least one key. */
  findParentPrefixes(prefix: string): string[] {
    return [...this.keysByPrefix.keys()].filter(parentPrefix => parentPrefix.startsWith(prefix));
  }

  /** Lists every key that starts with `prefix`, at any depth. */
  findKeys(prefix: string): string[] {
    const parentPrefixes = new Set([getParentPrefix(prefix), ...this.findParentPrefixes(prefix)]);
    return [...parentPrefixes].flatMap(parent => this.listChildKeys(parent)).filter(key => key.startsWith(prefix));
  }
}
