export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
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
  return listIndexes(Math.ceil(items.length / chunkSize)).map((chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function replaceAtIndex<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function removeAtIndex<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, otherIndex) => otherIndex !== index);
}

/** Returns the entries of `next` whose JSON differs from the same key of `previous`. */
export function getChangedFields<Fields extends object>(
  previous: Partial<Fields>,
  next: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(previous[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
