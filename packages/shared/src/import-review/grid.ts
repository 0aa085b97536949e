import type { ColumnRole, ReadOptions, RowRole, Sheet, SheetMapping } from '../import';

export const NO_MAPPING: SheetMapping = { columns: {}, rows: {} };

/** The indexes of the rows and columns that hold any text: all that is worth drawing. */
export function filledPart({ rows }: Sheet): { rows: number[]; columns: number[] } {
  const filledRows = new Set<number>();
  const columns = new Set<number>();
  rows.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      if (cell.trim() === '') return;
      filledRows.add(row);
      columns.add(column);
    }),
  );
  return { rows: [...filledRows], columns: [...columns].sort((a, b) => a - b) };
}

function shapeOf(cells: readonly string[]): string {
  const first = cells.findIndex((cell) => cell.trim() !== '');
  const [word] = (cells[first] ?? '').trim().toLowerCase().replace(/\d+/g, '0').split(/\s/);
  return `${first} ${cells.filter((cell) => cell.trim() !== '').length} ${word}`;
}

/** The rows that begin with the same word in the same column, so that "Session 1" stands for all. */
export function rowsLike({ rows }: Sheet, row: number): number[] {
  const shape = shapeOf(rows[row] ?? []);
  return rows.flatMap((cells, index) => (shapeOf(cells) === shape ? [index] : []));
}

/** No role takes the indexes out again. */
export function withRole<Role extends ColumnRole | RowRole>(
  roles: Record<number, Role>,
  indexes: readonly number[],
  role: Role | undefined,
): Record<number, Role> {
  const changed = { ...roles };
  for (const index of indexes) {
    if (role) changed[index] = role;
    else delete changed[index];
  }
  return changed;
}

/** Whether the table goes on sideways, which could mean more weeks, days or sets. */
export function repeatsAcross({ columns }: SheetMapping): boolean {
  const roles = Object.values(columns).filter((role) => role !== 'ignore' && role !== 'note');
  return new Set(roles).size < roles.length;
}

/**
 * Gives `mapping` to the first of `names`, and its columns to the others. Sheets that the lifter
 * explains are read, even if the reader had passed them over.
 */
export function withMapping(
  options: ReadOptions,
  mapping: SheetMapping,
  names: readonly string[],
  sheetsRead: readonly string[],
): ReadOptions {
  const mappings = { ...options.mappings };
  for (const name of names) {
    mappings[name] = name === names[0] ? mapping : { ...mapping, rows: mappings[name]?.rows ?? {} };
  }
  const read = options.sheets ?? sheetsRead;
  const added = [...new Set(names)].filter((name) => !read.includes(name));
  return { ...options, mappings, sheets: added.length > 0 ? [...read, ...added] : options.sheets };
}
