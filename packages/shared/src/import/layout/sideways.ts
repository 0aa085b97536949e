import { parseColumnTitle, type ColumnTitle } from '../language/column-titles';
import { looksLikeLift } from '../language/names';
import { overlay, readTitledCell } from '../notation/cells';
import { isCounted, type SetGroup } from '../notation/group';
import type { Entry } from './entry';
import { withFormula } from './formula-percent';
import { originAt, remembering, textAt, type Cells, type Grid } from './grid';
import { READING_ORDER } from './table-rows';

type TitledRow = ColumnTitle & { row: number };

const TITLE_COLUMNS = 6;

/** The rows from `top` down whose cells in a column say "Sets", "Reps", "Weight", each once. */
function titledRows(
  grid: Grid,
  top: number,
  column: number,
  titleOf: (text: string) => ColumnTitle | undefined,
): TitledRow[] {
  const rows: TitledRow[] = [];
  for (let row = top; ; row += 1) {
    const text = textAt(grid, row, column);
    const title = text.length > 0 && !/^\d/.test(text) ? titleOf(text) : undefined;
    const hasFigures = grid.rows[row]?.slice(column + 1).some((cell) => /^[\d@]/.test(cell));
    if (
      !title ||
      title.role === 'series' ||
      !READING_ORDER.includes(title.role) ||
      !hasFigures ||
      rows.some(({ role }) => role === title.role)
    )
      return rows;
    rows.push({ ...title, row });
  }
}

function readColumn(grid: Grid, rows: TitledRow[], column: number): SetGroup[] {
  const inOrder = READING_ORDER.flatMap((role) => rows.filter((title) => title.role === role));
  return inOrder.reduce<SetGroup[]>((groups, title) => {
    const read = overlay(groups, readTitledCell(textAt(grid, title.row, column), title));
    return title.role === 'load' ? withFormula(read, grid, title.row, [column]) : read;
  }, []);
}

/** Reads tables on their side: a row each of sets, reps and loads, with weeks or sets across. */
export function readSideways(grid: Grid, explained: Cells): Entry[] {
  const titleOf = remembering(parseColumnTitle);
  const entries: Entry[] = [];
  for (let top = 0; top < grid.rows.length; top += 1) {
    const cells = grid.rows[top] ?? [];
    for (let column = 0; column < Math.min(cells.length, TITLE_COLUMNS); column += 1) {
      const rows = titledRows(grid, top, column, titleOf);
      if (rows.length < 2 || !rows.some(({ role }) => role === 'reps' || role === 'scheme'))
        continue;
      const named = rows.flatMap(({ row }) => {
        const at = (grid.rows[row] ?? []).slice(0, column).findIndex(looksLikeLift);
        return at < 0 ? [] : [{ row, column: at }];
      })[0];
      const width = Math.max(...rows.map(({ row }) => grid.rows[row]?.length ?? 0));
      for (let at = column; at < width; at += 1) {
        for (const { row } of rows) explained.add(row, at);
        const groups = at > column ? readColumn(grid, rows, at) : [];
        if (!groups.some(isCounted)) continue;
        const origin = {
          ...originAt(grid, { row: top, column: at }),
          text: rows.map(({ row }) => textAt(grid, row, at)).join(' | '),
        };
        const name = named && {
          name: textAt(grid, named.row, named.column),
          nameOrigin: originAt(grid, named),
        };
        entries.push({
          row: top,
          column: named?.column ?? column,
          lastColumn: at,
          groups,
          origin,
          continues: true,
          ...name,
        });
      }
      if (named) explained.add(named.row, named.column);
      top += rows.length - 1;
      break;
    }
  }
  return entries;
}
