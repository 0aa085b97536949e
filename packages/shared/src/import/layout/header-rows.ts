import { headsTable, parseColumnTitle, type ColumnTitle } from '../language/column-titles';
import { mentions } from '../language/match';
import { isDeload, looksLikeLift } from '../language/names';
import { figureIn } from '../notation/cells';
import { parsePrescription } from '../notation/prescription';
import { isRule, remembering, textAt, type Grid } from './grid';

export type Column = ColumnTitle & { index: number };
export type HeaderRow = { row: number; columns: Column[] };

const SERIES: ColumnTitle = { role: 'series', key: 'series' };

/** The columns of "1, 2, 3…" that a lone "Week" or "Set" stands beside or above. */
export function numberedColumns(grid: Grid, row: number, concept: 'week' | 'sets'): number[] {
  const cells = grid.rows[row] ?? [];
  const start = cells.findIndex((cell) => figureIn(cell) !== undefined);
  if (start < 0) return [];
  const columns = cells.flatMap((cell, column) => (figureIn(cell) === undefined ? [] : [column]));
  const first = Number(cells[start]);
  if (columns.length < 3 || columns.some((column, i) => Number(cells[column]) !== first + i))
    return [];
  const beside = cells.slice(0, start).filter(Boolean).at(-1) ?? '';
  const above = (grid.rows[row - 1] ?? []).slice(start).filter(Boolean);
  const labels = [beside, above.length === 1 ? (above[0] ?? '') : ''];
  return labels.some((label) => label.length < 14 && !/\d/.test(label) && mentions(label, concept))
    ? columns
    : [];
}

/** Titles under "Actual" head a log, whatever they say themselves. */
function isUnderLogTitle(grid: Grid, row: number, column: number): boolean {
  for (let left = column; left >= Math.max(0, column - 3); left -= 1) {
    const above = textAt(grid, row - 1, left);
    if (above) return above.length < 24 && mentions(above, 'logged') && left > 0;
    if (!textAt(grid, row, left)) break;
  }
  return false;
}

/** Finds the rows of column titles. Titles in two tiers become one row. */
export function findHeaderRows(grid: Grid): HeaderRow[] {
  const titleOf = remembering(parseColumnTitle);
  const holdsSets = remembering((text) => /\d/.test(text) && parsePrescription(text).isExplicit);
  const headers: HeaderRow[] = [];
  const titlesIn = (row: number): (ColumnTitle | undefined)[] =>
    (grid.rows[row] ?? []).map((text) =>
      text === '' || figureIn(text) !== undefined ? undefined : titleOf(text),
    );

  grid.rows.forEach((cells, row) => {
    const titles = titlesIn(row);
    if (!titles.some(Boolean) && !titlesIn(row - 1).some(Boolean)) return;
    for (const column of numberedColumns(grid, row, 'week')) titles[column] = SERIES;
    cells.forEach((text, column) => {
      if (isDeload(text) && titles.slice(0, column).some((title) => title?.role === 'series'))
        titles[column] = SERIES;
    });
    for (const column of numberedColumns(grid, row, 'sets'))
      titles[column] = { ...SERIES, isOfOneSet: true };
    const values = cells.filter(
      (text, column) => !titles[column] && (figureIn(text) !== undefined || holdsSets(text)),
    );
    const firmTitles = titles.filter((title) => title && title.role !== 'series').length;
    const isAboveRule = grid.isText && isRule(grid.rows[row + 1]) && cells.length > 1;
    if (!headsTable(titles) || (values.length > 0 && firmTitles < Math.max(3, values.length))) {
      // Any other table in a text ends the one before it.
      if (isAboveRule && grid.rows[row + 1]?.length === cells.length && values.length === 0)
        headers.push({ row, columns: [] });
      return;
    }
    const isOnlyRowAbove = (grid.rows[row - 1] ?? []).every((text) => figureIn(text) === undefined);
    if (isOnlyRowAbove) {
      titlesIn(row - 1).forEach((title, column) => {
        if (title && title.role !== 'series' && !cells[column]) titles[column] = title;
      });
    }
    if (!titles.some((title) => title?.role === 'exercise')) {
      const body = grid.rows[row + (isRule(grid.rows[row + 1]) ? 2 : 1)] ?? [];
      cells.forEach((text, column) => {
        if (
          !titles[column] &&
          /^\d/.test(body[column] ?? '') &&
          !looksLikeLift(body[column] ?? '') &&
          looksLikeLift(text) &&
          column > 0
        )
          titles[column] = { ...SERIES, lift: text };
      });
    }
    if (headers.at(-1)?.row === row - 1) headers.pop();
    const columns = [...titles].flatMap((title, index): Column[] => {
      if (!title) return [];
      return [
        isUnderLogTitle(grid, row, index)
          ? { index, role: 'ignore', key: 'log' }
          : { ...title, index },
      ];
    });
    headers.push({ row, columns });
  });
  return headers;
}
