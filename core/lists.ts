export type NonEmpty<Item> = [Item, ...Item[]];

/** Items with the same key, in the order in which each key first appears. */
export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => unknown,
): NonEmpty<Item>[] {
  const groups = new Map<unknown, NonEmpty<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
