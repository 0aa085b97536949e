import { looksLikeLift, trimJoints } from '../language/names';
import type { Entry, Label } from './entry';
import { originAt, type Grid } from './grid';

/** "Day 1: 3x10" over a list of lifts without sets gives those sets to each of them. */
export function shareWithListedLifts(
  grid: Grid,
  entries: Entry[],
  labels: Label[],
  headingRows: Set<number>,
): { entries: Entry[]; labels: Label[] } {
  const lifts = new Map(
    labels
      .filter(({ text, isOfHeading }) => !isOfHeading && looksLikeLift(text))
      .map((label) => [label.row, label]),
  );
  const used = new Set<Label>();
  const shared = entries.flatMap((entry, i): Entry[] => {
    const next = entries[i + 1];
    const listed: Label[] = [];
    const start = entry.row + (grid.rows[entry.row + 1]?.some(Boolean) ? 1 : 2);
    for (
      let label = lifts.get(start);
      label && !entry.name && headingRows.has(entry.row) && label.row < (next?.row ?? Infinity);
      label = lifts.get(label.row + 1)
    )
      listed.push(label);
    const namesNext =
      next &&
      !next.name &&
      next.row === (listed.at(-1)?.row ?? 0) + 1 &&
      grid.rows[next.row]?.length === 1 &&
      /^\W*\d/.test(grid.rows[next.row]?.[0] ?? '');
    if (listed.length < 2 || namesNext) return [entry];
    return listed.map((label) => {
      used.add(label);
      return {
        ...entry,
        row: label.row,
        column: label.column,
        name: trimJoints(label.text),
        nameOrigin: originAt(grid, label),
      };
    });
  });
  return { entries: shared, labels: labels.filter((label) => !used.has(label)) };
}
