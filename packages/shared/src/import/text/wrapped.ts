import { parseColumnTitle } from '../language/column-titles';
import type { Line } from './align';

export type AlignedRow = { line: Line; cells: string[]; isHeader?: boolean; isInTable?: boolean };

/** Lines of one cell stand no further apart than this, in sizes of their type. */
const WRAP_PITCH = 1.45;
const MOST_WRAPPED_LINES = 3;

function distance(a: AlignedRow, b: AlignedRow): number {
  return Math.abs((a.line.position?.top ?? Infinity) - (b.line.position?.top ?? -Infinity));
}

function holdsFigures({ cells, isInTable }: AlignedRow): boolean {
  return (
    Boolean(isInTable) &&
    cells.filter((cell) => cell !== '').length > 1 &&
    cells.slice(1).some((cell) => /^[\d@x]/.test(cell) && cell.length < 30)
  );
}

/** The distance between rows that are each one line, where the table has any. */
function rowPitch(rows: AlignedRow[]): number {
  const gaps = rows.flatMap((row, i) => {
    const next = rows[i + 1];
    return next && holdsFigures(row) && holdsFigures(next) ? [distance(row, next)] : [];
  });
  return gaps.sort((a, b) => a - b)[gaps.length >> 1] ?? Infinity;
}

/** The row of figures that a loose line belongs to: the nearest, and the one above on a tie. */
function ownerOf(
  rows: AlignedRow[],
  at: number,
  pitch: number,
  nameColumn: number,
): AlignedRow | undefined {
  const row = rows[at];
  if (!row?.line.position || !row.isInTable || holdsFigures(row)) return undefined;
  const { size } = row.line.position;
  const reach = row.cells[nameColumn]
    ? Math.min(pitch * 0.92, size * WRAP_PITCH)
    : size * WRAP_PITCH;
  const [above, below] = [-1, 1].map((step) => {
    for (let i = at; Math.abs(i - at) < MOST_WRAPPED_LINES; i += step) {
      const [from, to] = [rows[i], rows[i + step]];
      if (!from || !to?.isInTable || distance(from, to) > reach) return undefined;
      if (holdsFigures(to)) return to;
    }
    return undefined;
  });
  if (!above || !below) return above ?? below;
  const isCentred = distance(row, below) < size * 0.9 || !below.cells[nameColumn];
  return isCentred && distance(row, below) < distance(row, above) ? below : above;
}

/** Puts the lines of a PDF's wrapped cells back into their rows. */
export function joinWrapped(rows: AlignedRow[]): AlignedRow[] {
  const pitch = rowPitch(rows);
  const joined = new Map<AlignedRow, string[]>();
  let nameColumn = 0;
  const owners = rows.map((row, i) => {
    if (row.isHeader)
      nameColumn = Math.max(
        0,
        row.cells.findIndex((cell) => parseColumnTitle(cell)?.role === 'exercise'),
      );
    return ownerOf(rows, i, pitch, nameColumn) ?? row;
  });
  rows.forEach((row, i) => {
    const owner = owners[i] ?? row;
    const earlier = joined.get(owner) ?? [];
    joined.set(
      owner,
      row.cells.map((cell, column) => `${earlier[column] ?? ''} ${cell}`.trim()),
    );
  });
  return rows
    .filter((row, i) => owners[i] === row)
    .map((row) => ({ ...row, cells: joined.get(row) ?? row.cells }));
}
