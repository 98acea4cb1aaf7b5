export type Group<Item> = [Item, ...Item[]];

/** Groups `items` by key, in the order of first occurrence. A group that reaches `maxSize` is followed by a new one. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
  maxSize = Infinity,
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  const openGroups = new Map<unknown, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const openGroup = openGroups.get(key);
    if (openGroup !== undefined && openGroup.length < maxSize) {
      openGroup.push(item);
    } else {
      const group: Group<Item> = [item];
      openGroups.set(key, group);
      groups.push(group);
    }
  }
  return groups;
}
