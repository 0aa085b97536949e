import type { Origin } from '../../programs';
import { parseHeading } from '../language/headings';
import { mentions, saysOnly } from '../language/match';
import {
  couldBeName,
  isSetLabel,
  keyOf,
  looksLikeDayTitle,
  looksLikeLift,
  trimJoints,
} from '../language/names';
import type { Sheet, SheetMapping } from '../types';
import { findDays } from './days';
import { inReadingOrder, type Entry, type Heading, type Label } from './entry';
import { BOLD_LEVEL, buildGrid, Cells, originAt, type Grid } from './grid';
import { findHeaderRows } from './header-rows';
import { findHeadingColumns, findHeadings } from './headings';
import { readLooseCells } from './loose-cells';
import { spreadOverLoads } from './load-matrix';
import { repeatInEveryWeek } from './nested-weeks';
import { readSideways } from './sideways';
import { describePanels, mappedHeadingColumns, mappedPanels, withMappedRows } from './mapping';
import { nameEntries } from './naming';
import { findPanels, type Panel } from './panels';
import { headingsOver, sortedHeadings, type SectionStart } from './scope';
import { readTables } from './tables';

export type PlacedEntry = Entry & {
  week?: Heading;
  day?: Heading;
  block?: Heading;
  program?: Heading;
};

export type SheetReading = {
  grid: Grid;
  entries: PlacedEntry[];
  /** Words that name no lift and no day: titles of programs and blocks, and remarks. */
  titles: Label[];
  unread: Origin[];
  mapping: SheetMapping;
};

function sectionsOf(grid: Grid): SectionStart[] {
  return grid.levels.flatMap((level, row) =>
    level !== undefined && level < BOLD_LEVEL
      ? [{ row, level, text: grid.rows[row]?.join(' ') ?? '' }]
      : [],
  );
}

/** Where headings are marked up, a week or day in a plain line without sets is only mentioned. */
function withoutMentions(headings: Heading[], entryRows: Set<number>): Heading[] {
  const marked = headings.filter(({ level }) => level !== undefined);
  return marked.length < 2
    ? headings
    : headings.filter(
        ({ level, row, text }) => level !== undefined || entryRows.has(row) || text.length < 12,
      );
}

/** Dates that all stand a week apart head weeks, not days. */
function weeksFromDates(dates: Heading[]): Heading[] {
  const days = [...new Set(dates.map(({ number = 0 }) => number))];
  const isWeekly =
    days.length > 1 &&
    days.every((day, i) => i === 0 || Math.abs(day - (days[i - 1] ?? 0) - 7) <= 1);
  if (!isWeekly) return [];
  return dates.map((date) => {
    const number = days.indexOf(date.number ?? 0) + 1;
    return { ...date, kind: 'week', number, key: String(number) };
  });
}

/** A lift listed without sets is still an exercise, with blank targets. */
function blankEntries(grid: Grid, labels: Label[], entries: Entry[], panels: Panel[]): Entry[] {
  const filled = new Map(entries.map((entry) => [`${entry.row}:${entry.column}`, entry]));
  const blanks: Entry[] = [];
  for (const label of labels) {
    const { row, column, text } = label;
    const above = filled.get(`${row - 1}:${column}`);
    const below = filled.get(`${row + 1}:${column}`);
    const isLift =
      looksLikeLift(text) && !looksLikeDayTitle(text) && !/:$/.test(text) && !mentions(text, 'max');
    const isListed = label.isInNameColumn
      ? isLift ||
        (above &&
          !looksLikeDayTitle(text) &&
          !mentions(text, 'section', 'restDay', 'block') &&
          !below &&
          text.length < 40)
      : isLift && above && text.length < 50;
    if (!isListed || label.level !== undefined || label.isOfHeading || isSetLabel(text)) continue;
    const origin = originAt(grid, label);
    const lastColumn =
      panels.find(
        (panel) => panel.nameColumn === column && panel.headerRow < row && row < panel.endRow,
      )?.last ?? column;
    const entry = {
      row,
      column,
      lastColumn,
      name: trimJoints(text),
      nameOrigin: origin,
      groups: [{}],
      origin,
      headerRow: above?.headerRow,
    };
    filled.set(`${row}:${column}`, entry);
    blanks.push(entry);
  }
  return blanks;
}

/** Runs the layout readers over one sheet, and places what they find in weeks and days. */
export function readSheet(sheet: Sheet, mapping?: SheetMapping, fileName?: string): SheetReading {
  const grid = buildGrid(sheet);
  for (const [row, role] of Object.entries(mapping?.rows ?? {}))
    if (role === 'ignore') grid.rows[Number(row)] = [];
  const own = mapping && Object.keys(mapping.columns).length > 0 ? mapping : undefined;
  const headers = findHeaderRows(grid);
  const panels = own ? mappedPanels(grid, own) : findPanels(grid, headers);
  const headingColumns = own ? mappedHeadingColumns(own) : findHeadingColumns(grid, panels);
  const titleRows = headers.filter(({ columns }) => columns.length > 0).map(({ row }) => row);
  const headings = findHeadings(
    grid,
    panels,
    headingColumns,
    own ? [] : headers.map(({ row }) => row),
  );

  const explained = new Cells();
  for (const { row, columns } of headers)
    for (const { index } of columns) if (!headings.cells.has(row, index)) explained.add(row, index);
  const sideways = own ? [] : readSideways(grid, explained);
  const tables = readTables(
    grid,
    panels,
    headings.marks,
    explained,
    own && (own.repeatsAre ?? 'weeks'),
  );
  if (own) {
    grid.rows.forEach((cells, row) =>
      cells.forEach(
        (_, column) => (own.columns[column] ?? 'ignore') === 'ignore' && explained.add(row, column),
      ),
    );
  }
  const loose = readLooseCells(grid, headings, explained);
  const nameCells = new Cells();
  for (const { nameColumn, headerRow, endRow } of panels) {
    for (
      let row = headerRow + 1;
      row < endRow &&
      nameColumn !== undefined &&
      !(grid.isText && (grid.rows[row]?.length ?? 0) < 2);
      row += 1
    )
      nameCells.add(row, nameColumn);
  }
  const labels = loose.labels
    .filter(
      ({ text, row }) =>
        couldBeName(text) && (!titleRows.includes(row) || !saysOnly(text, 'exercise')),
    )
    .map((label) => ({ ...label, isInNameColumn: nameCells.has(label.row, label.column) }))
    .sort(inReadingOrder);

  // Where tables hold the program, figures in the words around them are only examples.
  const isRemark = ({ name = '' }: Entry): boolean =>
    tables.entries.length > loose.entries.length * 2 &&
    !looksLikeLift(name) &&
    (name !== '' || !grid.isText);
  const found = [
    ...tables.entries,
    ...sideways,
    ...spreadOverLoads(
      grid,
      loose.entries,
      new Set(sortedHeadings(headings.marks, 'week').map(({ row }) => row)),
    ).filter((entry) => !isRemark(entry)),
  ].sort(inReadingOrder);
  const entryRows = new Set(found.map(({ row }) => row));
  const datedWeeks = headings.marks.some(({ kind }) => kind === 'week')
    ? []
    : weeksFromDates(headings.dates);
  const allMarks = [...headings.marks, ...tables.headings, ...datedWeeks];
  const marks = mapping ? withMappedRows(grid, allMarks, mapping) : allMarks;
  const [weeks, days] = (['week', 'day'] as const).map((kind) =>
    withoutMentions(sortedHeadings(marks, kind), entryRows),
  ) as [Heading[], Heading[]];
  const spare = nameEntries(grid, found, labels, days, fileName);
  const blanks = blankEntries(grid, spare, found, panels);
  const entries = [...found, ...blanks].sort(inReadingOrder);
  const blankRows = new Set(blanks.map(({ row, column }) => `${row}:${column}`));
  const titles = spare.filter(({ row, column }) => !blankRows.has(`${row}:${column}`));

  const sections = sectionsOf(grid);
  const named = parseHeading(sheet.name);
  const isOneDay =
    named?.day !== undefined ||
    (looksLikeDayTitle(sheet.name) && !mentions(sheet.name, 'session', 'day', 'program'));
  const dayOf = findDays(
    grid,
    entries,
    { days, dates: datedWeeks.length > 0 ? [] : headings.dates, labels: titles, sections },
    isOneDay,
  );
  const dayRows = new Set([...days, ...dayOf.values()].map(({ row }) => row));
  const weekOf = headingsOver(
    entries,
    weeks,
    sections.filter(({ row }) => !dayRows.has(row) || weeks.some((week) => week.row === row)),
  );
  const blockOf = headingsOver(entries, sortedHeadings(marks, 'block'));
  const programOf = headingsOver(entries, sortedHeadings(marks, 'program'));
  const sheetHeading = { row: -1, column: 0, text: sheet.name, key: keyOf(sheet.name) };
  const sheetWeek: Heading | undefined = named?.week && {
    ...sheetHeading,
    ...named.week,
    kind: 'week',
  };
  const sheetDay: Heading | undefined =
    dayOf.size === 0 && sheet.name ? { ...sheetHeading, ...named?.day, kind: 'day' } : undefined;
  // A sheet's tab outlives the stale label of the sheet that it was copied from.
  const isOneWeek =
    sheetWeek &&
    (weekOf.size === 0 ||
      (!sheetWeek.lastNumber && new Set([...weekOf.values()].map(({ key }) => key)).size === 1));

  return {
    grid,
    entries: repeatInEveryWeek(
      entries.map((entry) => ({
        ...entry,
        week: isOneWeek ? sheetWeek : weekOf.get(entry),
        day: dayOf.get(entry) ?? (isOneDay || (!named && weekOf.size === 0) ? sheetDay : undefined),
        block: blockOf.get(entry),
        program: programOf.get(entry),
      })),
    ),
    titles: titles.filter(({ row }) => !dayRows.has(row)),
    unread: [...loose.unread, ...loose.entries.filter(isRemark).map(({ origin }) => origin)],
    mapping: own ?? describePanels(panels, headingColumns),
  };
}
