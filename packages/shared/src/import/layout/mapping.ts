import { keyOf } from '../language/names';
import { COLUMN_ROLES, type ColumnRole, type SheetMapping } from '../types';
import { inReadingOrder, type Heading } from './entry';
import type { Grid } from './grid';
import type { Column } from './header-rows';
import type { HeadingColumn } from './heading-columns';
import { isTarget, splitAtRepeats, type Panel } from './panels';

function mappedColumns({ columns }: SheetMapping): Column[] {
  return Object.entries(columns).map(([index, role]) => ({
    index: Number(index),
    role,
    key: role,
  }));
}

/** The panels that the lifter's own columns make, over every row of the sheet. */
export function mappedPanels(grid: Grid, mapping: SheetMapping): Panel[] {
  const panels: Panel[] = [];
  for (const columns of splitAtRepeats(mappedColumns(mapping))) {
    const targets = columns.filter(isTarget).map(({ index }) => index);
    const own = columns.find(({ role }) => role === 'exercise')?.index;
    const previous = own === undefined ? panels.at(-1) : undefined;
    const [first, last] = [Math.min(...targets), Math.max(...targets)];
    panels.push({
      headerRow: -1,
      endRow: grid.rows.length,
      columns,
      first,
      last,
      previous,
      nameColumn: own ?? previous?.nameColumn,
    });
  }
  return panels;
}

export function mappedHeadingColumns(mapping: SheetMapping): HeadingColumn[] {
  return mappedColumns(mapping).flatMap(({ role, index }) =>
    role === 'week' || role === 'day' || role === 'block'
      ? [{ kind: role, row: -1, column: index }]
      : [],
  );
}

/** The rows that the lifter called headings, but for those already found to be of that kind. */
export function withMappedRows(grid: Grid, found: Heading[], { rows }: SheetMapping): Heading[] {
  const kept = found.filter(({ row, kind }) => (rows[row] ?? kind) === kind);
  const added = Object.entries(rows).flatMap(([index, kind]): Heading[] => {
    const row = Number(index);
    if (kind === 'ignore' || kept.some((heading) => heading.row === row)) return [];
    const text = grid.rows[row]?.find(Boolean) ?? '';
    return [{ kind, row, column: 0, text, key: `${keyOf(text)} ${row}` }];
  });
  return [...kept, ...added].sort(inReadingOrder);
}

/** The roles that the reader found, for the lifter to correct. */
export function describePanels(panels: Panel[], headingColumns: HeadingColumn[]): SheetMapping {
  const columns: Record<number, ColumnRole> = {};
  const headerRow = panels[0]?.headerRow;
  for (const panel of panels.filter((each) => each.headerRow === headerRow)) {
    for (const { index, role } of panel.columns) {
      const known = role === 'series' ? 'scheme' : COLUMN_ROLES.find((each) => each === role);
      if (known && !['exercise', 'ignore', 'week', 'day', 'block'].includes(known))
        columns[index] = known;
    }
    if (panel.nameColumn !== undefined) columns[panel.nameColumn] = 'exercise';
  }
  for (const { kind, column } of headingColumns.filter(({ row }) => row === headerRow))
    if (kind !== 'program') columns[column] = kind;
  return { columns, rows: {} };
}
