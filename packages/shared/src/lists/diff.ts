/** Whether `next` changes none of the fields that it has. */
export function isSameRow<Row extends object>(base: Row, next: Row): boolean {
  return (
    base === next ||
    (Object.keys(next) as (keyof Row)[]).every(
      (key) => base[key] === next[key] || JSON.stringify(base[key]) === JSON.stringify(next[key]),
    )
  );
}

/** What to write and what to delete so that `before` becomes `after`. */
export function diffRows<Row extends { id: string }>(
  before: readonly Row[],
  after: readonly Row[],
): { changed: Row[]; removedIds: string[] } {
  const stored = new Map(before.map((row) => [row.id, row]));
  const changed = after.filter((row) => {
    const old = stored.get(row.id);
    stored.delete(row.id);
    return !old || !isSameRow(old, row);
  });
  return { changed, removedIds: [...stored.keys()] };
}
