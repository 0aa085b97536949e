export type Group<Item> = [Item, ...Item[]];

/** Groups stand in the order of their first item. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Group<Item>> {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits a list wherever an item does not continue the run that `first` began. */
export function splitRuns<Item>(
  items: readonly Item[],
  continues: (item: Item, first: Item) => boolean,
): Group<Item>[] {
  const runs: Group<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(item, run[0])) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** The last chunk may be shorter. */
export function chunksOf<Item>(items: readonly Item[], length: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, chunk) =>
    items.slice(chunk * length, (chunk + 1) * length),
  );
}

/** By code unit, so that every device and the server agree whatever their locale. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export { diffRows, isSameRow } from './diff';
