import type { Role } from '../language/column-titles';
import { parseHeading } from '../language/headings';
import { couldBeName, looksLikeLift } from '../language/names';
import { isPlaceholder } from '../notation/cells';
import { remembering, textAt, type Grid } from './grid';
import type { Column, HeaderRow } from './header-rows';

/** One week's, day's or set's worth of columns. A table has one panel or several side by side. */
export type Panel = {
  headerRow: number;
  /** The row after its last. */
  endRow: number;
  nameColumn?: number;
  columns: Column[];
  /** The first and last of its own columns of targets. */
  first: number;
  last: number;
  /** The panel on its left that it takes its names from. */
  previous?: Panel;
};

const TARGET_ROLES: Role[] = [
  'sets',
  'reps',
  'repsMax',
  'scheme',
  'load',
  'percent',
  'rpe',
  'rir',
  'series',
  'setNumber',
];
const SAMPLE_ROWS = 60;

export function isTarget({ role }: Column): boolean {
  return TARGET_ROLES.includes(role);
}

/** Starts a new run of columns wherever a title comes again. */
export function splitAtRepeats(columns: Column[]): Column[][] {
  const runs: Column[][] = [[]];
  for (const column of columns) {
    const run = runs.at(-1) ?? [];
    const hasTargets = run.some(isTarget);
    const isRepeat = run.some(
      ({ key, role, unit }) => key === column.key && role === column.role && unit === column.unit,
    );
    const leadsTable = isTarget(column) || column.role === 'exercise';
    const followsSetsAcross =
      run.some(({ isOfOneSet, role }) => isOfOneSet && role === 'series') &&
      column.role === 'series';
    if (hasTargets && leadsTable && (isRepeat || followsSetsAcross)) runs.push([column]);
    else run.push(column);
  }
  return runs.filter((run) => run.some(isTarget));
}

function sample(grid: Grid, column: number, from: number, to: number): string[] {
  const cells: string[] = [];
  for (let row = from + 1; row < to && cells.length < SAMPLE_ROWS; row += 1) {
    const text = textAt(grid, row, column);
    if (text !== '' && !isPlaceholder(text)) cells.push(text);
  }
  return cells;
}

function nameScore(text: string): number {
  if (!couldBeName(text) || /^\d.{0,8}$|^(amrap|max)/i.test(text) || parseHeading(text)) return 0;
  return looksLikeLift(text) ? 4 : 1;
}

function endOf(header: HeaderRow, later: HeaderRow[], run: Column[], rowCount: number): number {
  const [first, last] = [run[0]?.index ?? 0, run.at(-1)?.index ?? 0];
  const overlaps = ({ columns }: HeaderRow): boolean =>
    columns.length === 0 || columns.some(({ index }) => index >= first && index <= last);
  return later.find((next) => next.row > header.row && overlaps(next))?.row ?? rowCount;
}

/** Splits each row of titles into panels, and finds the column that names their lifts. */
export function findPanels(grid: Grid, headers: HeaderRow[]): Panel[] {
  const scoreOf = remembering(nameScore);
  return headers.flatMap((header, h) => {
    const later = headers.slice(h + 1, h + 50);
    const score = (column: number, endRow: number): number =>
      [...new Set(sample(grid, column, header.row, endRow))].reduce(
        (sum, text) => sum + scoreOf(text),
        0,
      );
    // "Day 1" or "Week 1" may as well stand over the names as over figures.
    const columns = header.columns.filter((column) => {
      if (column.role !== 'series' || column.isOfOneSet) return true;
      const cells = sample(
        grid,
        column.index,
        header.row,
        endOf(header, later, [column], grid.rows.length),
      );
      const figures = cells.filter(
        (text) => /^[\d@x]|^\W*(amrap|max|bw)/i.test(text) && scoreOf(text) < 4,
      );
      return (
        figures.length * 2 > cells.length ||
        (cells.length === 0 &&
          header.columns.some((other) => other.role === 'series' && other.index < column.index))
      );
    });

    const panels: Panel[] = [];
    for (const run of splitAtRepeats(columns)) {
      const targets = run.filter(isTarget);
      const [first, last] = [targets[0]?.index ?? 0, targets.at(-1)?.index ?? 0];
      const endRow = endOf(
        header,
        later,
        run,
        later.length < 49 ? grid.rows.length : (later.at(-1)?.row ?? 0),
      );
      const left = panels.at(-1);
      const candidates = Array.from({ length: last }, (_, index) => index)
        .slice(left ? left.last + 1 : 0)
        .concat(
          run.flatMap(({ role, index }) => (role === 'exercise' && index > last ? [index] : [])),
        )
        .flatMap((index) => {
          const role = columns.find((column) => column.index === index)?.role;
          if (role && role !== 'exercise' && role !== 'session') return [];
          const points = score(index, endRow);
          const isOwn = role === 'exercise' || (index < first && (!left || points >= 4));
          return isOwn && points > 0
            ? [{ index, points: role === 'exercise' ? points * 3 : points }]
            : [];
        });
      const own = candidates.reduce<(typeof candidates)[number] | undefined>(
        (best, next) => (best && best.points > next.points ? best : next),
        undefined,
      );
      const isSetIndexed =
        run[0]?.role === 'setNumber' ||
        (!run[0]?.lift &&
          left?.nameColumn === undefined &&
          first > (left?.last ?? first) + 1 &&
          !run[0]?.isOfOneSet);
      const previous = own || (isSetIndexed && left?.nameColumn === undefined) ? undefined : left;
      panels.push({
        headerRow: header.row,
        endRow,
        columns: run,
        first,
        last,
        nameColumn: own?.index ?? previous?.nameColumn,
        previous,
      });
    }
    return panels;
  });
}
