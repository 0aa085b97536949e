import { parseColumnTitle, type Role } from '../language/column-titles';
import { dayNumbers, parseDate, type WrittenDate } from '../language/dates';
import { parseHeading, type HeadingText, type Mark } from '../language/headings';
import { hasLetters, isProse, keyOf } from '../language/names';
import { figureIn, isPlaceholder } from '../notation/cells';
import { inReadingOrder, type Heading } from './entry';
import { Cells, factsAt, isRule, remembering, textAt, type Grid, type Position } from './grid';
import { numberedColumns } from './header-rows';
import { isTarget, type Panel } from './panels';

export type HeadingColumn = Position & { kind: Heading['kind'] };
export type Headings = {
  marks: Heading[];
  /** Cells that are only a date, as day headings numbered in days. */
  dates: Heading[];
  /** The cells that hold them. */
  cells: Cells;
  /** What a cell says besides its week and day. */
  restOf: (text: string) => string;
};

const DAY_ROLES: Role[] = ['day', 'session', 'program'];

/** Columns titled "Week", "Day" or "Block", whose every cell is a heading. */
export function findHeadingColumns(grid: Grid, panels: Panel[]): HeadingColumn[] {
  const roleOf = remembering((text) =>
    /\d/.test(text) ? undefined : parseColumnTitle(text)?.role,
  );
  const names = new Cells();
  for (const { headerRow, nameColumn } of panels)
    if (nameColumn !== undefined) names.add(headerRow, nameColumn);
  const headerRows = new Set(panels.map(({ headerRow }) => headerRow));
  return grid.rows.flatMap((cells, row) => {
    if (cells.filter(Boolean).length < 2) return [];
    const roles = cells.map((text, column) =>
      text === '' || names.has(row, column) ? undefined : roleOf(text),
    );
    const isHeader = headerRows.has(row);
    const isPlain = (column: number): boolean =>
      isHeader ||
      (!/\s.*\s/.test(cells[column] ?? '') &&
        !cells.some((text) => /^\d/.test(text)) &&
        /^(\S+|week starting)$/i.test(cells[column] ?? ''));
    const hasFigures = (column: number): boolean =>
      textAt(grid, row + (isRule(grid.rows[row + 1]) ? 2 : 1), column) !== '' || isHeader;
    const titled = (role: Role): number[] =>
      roles.flatMap((own, column) =>
        own === role && isPlain(column) && hasFigures(column) ? [column] : [],
      );
    const tables = Math.max(
      1,
      panels.filter((panel) => panel.headerRow === row && !panel.previous).length,
    );
    const days = DAY_ROLES.map(titled).find((columns) => columns.length > 0) ?? [];
    const found = {
      week: titled('week'),
      day: days,
      block: isHeader ? titled('block') : [],
      program: isHeader ? titled('program').filter((column) => !days.includes(column)) : [],
    };
    return (['week', 'day', 'block', 'program'] as const).flatMap((kind) =>
      found[kind].slice(0, tables).map((column) => ({ kind, row, column })),
    );
  });
}

function markInColumn(text: string, kind: Heading['kind'], parsed?: HeadingText): Mark | undefined {
  if (kind === 'block' || kind === 'program') return { key: keyOf(text) };
  if (parsed?.[kind]) return parsed[kind];
  const figures = parseDate(text)
    ? null
    : /^(?:[a-z]{1,2} ?)?(\d{1,3})(?:\.0)?(?: ?[-–&] ?(\d\d?)$|$|[ .:(])/i.exec(text);
  if (figures) {
    const [number, last] = [Number(figures[1]), Number(figures[2])];
    return {
      key: String(number),
      number,
      isOnceAWeek: true,
      ...(last > number && { lastNumber: last }),
    };
  }
  return isProse(text) || parsed ? undefined : { key: keyOf(text) };
}

export function findHeadings(
  grid: Grid,
  panels: Panel[],
  columns: HeadingColumn[],
  headerRows: number[],
): Headings {
  const parse = remembering((text) =>
    hasLetters(text) || /^w\d/i.test(text) ? parseHeading(text.split('\n')[0] ?? '') : undefined,
  );
  const marks: Heading[] = [];
  const cells = new Cells();
  const add = (
    kind: Heading['kind'],
    mark: Mark,
    row: number,
    column: number,
    text: string,
  ): void => {
    marks.push({
      ...mark,
      kind,
      row,
      column,
      text: text.replace(/\s+/g, ' '),
      level: grid.levels[row],
    });
    cells.add(row, column);
  };

  const titleRows = new Set([...headerRows, ...columns.map(({ row }) => row)]);
  const inColumns = new Cells();
  for (const { kind, row: top, column } of columns) {
    cells.add(top, column);
    for (let row = top + 1; row < grid.rows.length && !titleRows.has(row); row += 1) {
      const text = textAt(grid, row, column);
      if (grid.isText && grid.rows[row]?.length === 1) break;
      if (text === '' || isPlaceholder(text)) continue;
      const mark = markInColumn(text, kind, parse(text));
      if (!mark) continue;
      inColumns.add(row, column);
      const week = kind === 'day' ? parse(text)?.week : undefined;
      const day = kind === 'week' ? parse(text)?.day : undefined;
      if (week) add('week', week, row, column, text);
      if (day) add('day', day, row, column, text);
      add(kind, mark, row, column, text);
    }
  }

  // A remark in a table, such as "as on Monday", is no heading.
  const remarks = new Cells();
  for (const { columns: own, headerRow, endRow } of panels) {
    for (const { index, role } of own.filter(
      (column) => column.role === 'note' || column.role === 'ignore' || isTarget(column),
    )) {
      for (let row = headerRow + 1; row < endRow; row += 1) {
        const isAmongSets = own.some(
          (other) =>
            isTarget(other) && other.index !== index && /^\d/.test(textAt(grid, row, other.index)),
        );
        if (isAmongSets && role !== 'series') remarks.add(row, index);
      }
    }
  }

  const dated: { position: Position; date: WrittenDate }[] = [];
  grid.rows.forEach((texts, row) => {
    for (const column of numberedColumns(grid, row, 'week')) {
      const number = Number(texts[column]);
      add('week', { key: String(number), number }, row, column, `Week ${number}`);
    }
    texts.forEach((text, column) => {
      if (
        text === '' ||
        figureIn(text) !== undefined ||
        inColumns.has(row, column) ||
        remarks.has(row, column)
      )
        return;
      const { week, day, rest } = parse(text) ?? {};
      const beside =
        !rest && /^(week|day)$/i.test(text) && !cells.has(row, column)
          ? parse(`${text} ${texts[column + 1]}`)
          : undefined;
      const [weekMark, dayMark] = [week ?? beside?.week, day ?? beside?.day];
      if (beside && cells.has(row, column + 1)) return;
      if (weekMark) add('week', weekMark, row, column, text);
      if (dayMark) add('day', dayMark, row, column, text);
      const date =
        weekMark || dayMark ? undefined : parseDate(factsAt(grid, row, column).date ?? text);
      if (date) dated.push({ position: { row, column }, date });
    });
  });

  const days = dayNumbers(dated.map(({ date }) => date));
  return {
    marks: marks.sort(inReadingOrder),
    dates: dated.map(({ position }, i) => ({
      ...position,
      kind: 'day',
      key: `date ${days[i]}`,
      number: days[i],
      text: textAt(grid, position.row, position.column),
    })),
    cells,
    restOf: (text) => {
      const heading = parse(text);
      return heading ? [heading.rest, ...text.split('\n').slice(1)].join('\n') : text;
    },
  };
}
