export function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return createIndexes(chunkCount).map((index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}

/** Returns `[0, 1, ..., count - 1]`. */
export function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Compares by code unit, which is the order of date keys, times and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
