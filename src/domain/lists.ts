export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Orders days, instants, ids and numbers. Names need a collator instead. */
export function compare<Value extends string | number>(a: Value, b: Value): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Replaces the record that has the same id, or adds it at the end. */
export function withRecord<Item extends { id: string }>(items: readonly Item[], record: Item): Item[] {
  return items.some((item) => item.id === record.id)
    ? items.map((item) => (item.id === record.id ? record : item))
    : [...items, record];
}

export function withoutRecord<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Keeps `best` as the first few of all items offered, in order, without sorting them all. */
export function keepBest<Item>(
  best: Item[],
  item: Item,
  count: number,
  order: (a: Item, b: Item) => number,
): void {
  if (best.length === count && order(item, best[count - 1] as Item) >= 0) return;
  let at = 0;
  for (let end = best.length; at < end;) {
    const middle = (at + end) >> 1;
    if (order(item, best[middle] as Item) < 0) end = middle;
    else at = middle + 1;
  }
  best.splice(at, 0, item);
  if (best.length > count) best.pop();
}
