/** Groups `items` by key. Groups and their items keep the order of first occurrence. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Equals `items.flatMap(getResults)`, which V8 runs several times slower. For per-report loops. */
export function flatMap<Item, Result>(
  items: readonly Item[],
  getResults: (item: Item) => readonly Result[],
): Result[] {
  const results: Result[] = [];
  for (const item of items) {
    for (const result of getResults(item)) {
      results.push(result);
    }
  }
  return results;
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}
