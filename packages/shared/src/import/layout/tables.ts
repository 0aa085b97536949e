import { isCounted } from '../notation/group';
import type { SheetMapping } from '../types';
import type { Entry, Heading } from './entry';
import type { Cells, Grid } from './grid';
import type { Panel } from './panels';
import { readPanel } from './table-rows';

export type TableReading = { entries: Entry[]; headings: Heading[] };

const has = (panel: Panel, role: string): boolean =>
  panel.columns.some((column) => column.role === role);

/** Panels that share their names, from left to right. */
function tablesOf(panels: Panel[]): Panel[][] {
  const tables: Panel[][] = [];
  for (const panel of panels) {
    if (panel.previous) tables.at(-1)?.push(panel);
    else tables.push([panel]);
  }
  return tables;
}

/** What panels side by side stand for, when no week or day is written over them. */
function meaningOfRepeats([first, ...others]: Panel[]): 'weeks' | 'sets' | 'log' {
  const counts = (panel: Panel): boolean => has(panel, 'sets') || has(panel, 'scheme');
  if (!first || !counts(first) || first.columns.some(({ lift }) => lift)) return 'sets';
  if (!others.every(counts)) return has(first, 'reps') || has(first, 'scheme') ? 'log' : 'sets';
  return others.length > 1 ? 'weeks' : 'sets';
}

/** Reads every table, and makes headings for weeks or days across that have none. */
export function readTables(
  grid: Grid,
  panels: Panel[],
  headings: Heading[],
  explained: Cells,
  repeatsAre?: SheetMapping['repeatsAre'],
): TableReading {
  const topmost = new Map<number, number>();
  for (const { column, row } of headings)
    topmost.set(column, Math.min(row, topmost.get(column) ?? Infinity));
  const isHeaded = ({ previous, last, headerRow }: Panel): boolean =>
    [...topmost].some(
      ([column, row]) =>
        column > (previous?.last ?? Infinity) &&
        column <= last &&
        (row <= headerRow || headerRow < 0),
    );

  const tables = tablesOf(panels).map((table) => {
    const meaning =
      table.length === 1 || table.some(isHeaded)
        ? undefined
        : (repeatsAre ?? meaningOfRepeats(table));
    const read = meaning === 'log' ? table.slice(0, 1) : table;
    const entries = read
      .flatMap((panel) => readPanel(grid, panel))
      .filter(({ row, lastColumn }) => !explained.has(row, lastColumn));
    const implied = (meaning === 'weeks' || meaning === 'days' ? table : []).map(
      ({ headerRow, first }, i): Heading => {
        const kind = meaning === 'weeks' ? 'week' : 'day';
        return { kind, row: headerRow, column: first, key: String(i + 1), number: i + 1, text: '' };
      },
    );
    return {
      table,
      entries,
      implied,
      isCounted: entries.some(({ groups }) => groups.some(isCounted)),
    };
  });

  // Maxes and percent charts have titles too, but neither sets nor reps.
  const kept = tables.some((table) => table.isCounted)
    ? tables.filter((table) => table.isCounted)
    : tables.filter(({ table }) => table.some((panel) => has(panel, 'reps') || has(panel, 'sets')));
  for (const { table, entries } of kept) {
    const [first, last] = [table[0], table.at(-1)];
    const right = Math.max(last?.last ?? 0, ...(last?.columns ?? []).map(({ index }) => index));
    const headerRow = first?.headerRow ?? -1;
    const end =
      grid.isText ||
      kept.filter((other) => other.table[0]?.headerRow === headerRow).at(-1)?.table === table
        ? Math.max(right, (grid.rows[headerRow]?.length ?? 0) - 1)
        : right;
    for (const { row, column, lastColumn } of entries) {
      for (let at = Math.min(column, first?.first ?? 0); at <= Math.max(end, lastColumn); at += 1)
        explained.add(row, at);
      for (const { index, role } of first?.columns ?? [])
        if (role === 'ignore' || role === 'note') explained.add(row, index);
    }
  }
  return {
    entries: kept.flatMap(({ entries }) => entries),
    headings: kept.flatMap(({ implied }) => implied),
  };
}
