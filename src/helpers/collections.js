/**
 * Groups `items` by key, keeping their order. Node 20 has no `Map.groupBy`.
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key} getKey
 * @returns {Map<Key, Item[]>}
 */
export function groupByKey(items, getKey) {
  const groups = new Map(items.map((item) => [getKey(item), []]));
  for (const item of items) {
    groups.get(getKey(item)).push(item);
  }
  return groups;
}

/** @returns The element of `items` that has `id`, or null. */
export function findById(items, id) {
  return items.find((item) => item.id === id) ?? null;
}
