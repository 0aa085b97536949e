import { mentions } from '../language/match';
import { blockTypeOf, keyOf, looksLikeLift } from '../language/names';
import type { Heading, Label } from '../layout/entry';
import type { PlacedEntry, SheetReading } from '../layout/read-sheet';
import { isCounted } from '../notation/group';

export type Day = { heading?: Heading; entries: PlacedEntry[] };

/** A stretch of a sheet that is one week, or one part of it. */
export type Week = {
  sheet: SheetReading;
  heading?: Heading;
  days: Day[];
  /** The titles between it and the week before. */
  titles: Label[];
};

const DAYS_IN_WEEK = 7;

function groupBy<Key>(
  entries: PlacedEntry[],
  keyOfEntry: (entry: PlacedEntry) => Key,
): [Key, PlacedEntry[]][] {
  const groups = new Map<Key, PlacedEntry[]>();
  for (const entry of entries) {
    const group = groups.get(keyOfEntry(entry));
    if (group) group.push(entry);
    else groups.set(keyOfEntry(entry), [entry]);
  }
  return [...groups];
}

export function shareALift(a: Day, b: Day): boolean {
  const names = new Set(a.entries.map(({ name = '' }) => keyOf(name)));
  return b.entries.some(({ name = '' }) => names.has(keyOf(name)));
}

/** Days that stand in several columns go by their numbers, or else row by row. */
function inDayOrder(days: Day[]): Day[] {
  const headings = days.flatMap(({ heading }) => heading ?? []);
  if (headings.length < days.length || new Set(headings.map(({ column }) => column)).size < 2)
    return days;
  const isNumbered =
    new Set(headings.map(({ number }) => number ?? headings[0]?.number)).size === days.length;
  const rank = ({ heading }: Day): number =>
    isNumbered ? (heading?.number ?? 0) : (heading?.row ?? 0) * 1e4 + (heading?.column ?? 0);
  return [...days].sort((a, b) => rank(a) - rank(b));
}

/** Whether a day cannot be in the same week as those before it. */
function startsWeek(day: Day, earlier: Day[], isLabelled: boolean): boolean {
  const [first, heading] = [earlier[0]?.heading, day.heading];
  if (!heading || !first) return false;
  const twin = earlier.find((other) => other.heading?.key === heading.key);
  if (twin && heading.isOnceAWeek)
    return (
      shareALift(twin, day) || (!isLabelled && twin.entries.length > 2 && day.entries.length > 2)
    );
  if (isLabelled || heading.number === undefined || first.number === undefined) return false;
  if (heading.key.startsWith('date'))
    return (
      heading.number - first.number >=
      DAYS_IN_WEEK - ((first.number + 3) % DAYS_IN_WEEK < 3 ? (first.number + 3) % DAYS_IN_WEEK : 0)
    );
  const weekOf = (number: number): number => Math.floor(Math.max(0, number - 1) / DAYS_IN_WEEK);
  return !mentions(heading.text, 'session') && weekOf(heading.number) > weekOf(first.number);
}

/** Adds a day to a week. Main lifts and accessories may list the same day in two tables. */
export function addDay(days: Day[], day: Day): void {
  const twin = days.find(
    ({ heading }) =>
      heading &&
      (heading === day.heading ||
        (heading.key === day.heading?.key &&
          (heading.isOnceAWeek || heading === days.at(-1)?.heading))),
  );
  if (twin && (twin.heading?.isOnceAWeek || !shareALift(twin, day)))
    twin.entries = [...twin.entries, ...day.entries];
  else days.push({ ...day });
}

export function isBlockTitle(text: string): boolean {
  const words = text.split(' ').length;
  if (words > 8 || looksLikeLift(text)) return false;
  return (
    mentions(text, 'block') ||
    (blockTypeOf(text) !== undefined && words <= 3 && !mentions(text, 'program', 'day'))
  );
}

function isTraining({ entries, heading }: Day): boolean {
  // A workbook's chart of reps and percents has figures too, but names no lift.
  if (heading?.row === -1 && entries.every(({ nameOrigin }) => nameOrigin?.doubt)) return false;
  return entries.some(
    ({ groups, name = '', headerRow }) =>
      groups.some(isCounted) || (headerRow !== undefined && looksLikeLift(name)),
  );
}

/** Whether a title stands between a week and the one before it, above or to its left. */
function isAbove(
  title: Label,
  week: Heading,
  previous: PlacedEntry | undefined,
  lastRow: number,
  { entries: [first] }: Day,
): boolean {
  if (
    !first ||
    title.row > Math.max(week.row, 0) + (week.row < 0 ? first.row : 0) ||
    title.column > first.lastColumn
  )
    return false;
  const isAcross = previous?.week?.row === week.row && previous.lastColumn < first.lastColumn;
  return isAcross
    ? title.column > previous.lastColumn && week.row - title.row <= 3
    : title.row > lastRow;
}

/** Splits a sheet's entries into weeks and days, in the order that they stand. */
export function weeksOf(sheet: SheetReading): Week[] {
  const hasDays = sheet.entries.some(({ day }) => day);
  const weeksWithDays = new Set(sheet.entries.flatMap(({ day, week }) => (day ? [week?.key] : [])));
  const weeks: Week[] = [];
  let lastRow = -1;
  for (const [heading, entries] of groupBy(sheet.entries, ({ week }) => week)) {
    const days = inDayOrder(
      groupBy(entries, ({ day }) => day).map(([day, own]): Day => ({ heading: day, entries: own })),
    );
    let week: Week | undefined;
    days.forEach((day, i) => {
      // Sets outside every day are examples, unless the first day merely lacks its heading.
      const isUntitledStart =
        day.entries.length > 2 &&
        day.entries[0] === sheet.entries[0] &&
        !sheet.titles.some((title) => title.row < (day.entries[0]?.row ?? 0));
      const isFirstDay =
        isUntitledStart ||
        (days[i + 1]?.heading?.number === 2 && !days[i + 1]?.heading?.key.startsWith('weekday'));
      const isStray =
        !day.heading && hasDays && !isFirstDay && (!heading || weeksWithDays.has(heading.key));
      if (isStray || !isTraining(day)) return;
      const row = day.entries[0]?.row ?? 0;
      const previous = weeks.at(-1)?.days[0]?.entries[0];
      const titles = sheet.titles.filter((title) =>
        heading
          ? isAbove(title, heading, previous, lastRow, day)
          : title.row > lastRow && title.row <= (day.heading?.row ?? row),
      );
      const opensBlock =
        !heading && titles.some(({ text }) => mentions(text, 'block') && /\d|\bI+\b/.test(text));
      const opensOtherBlock =
        week && !heading && week.days[0]?.entries[0]?.block !== day.entries[0]?.block;
      if (
        !week ||
        opensBlock ||
        opensOtherBlock ||
        startsWeek(day, week.days, heading !== undefined)
      ) {
        week = { sheet, heading, days: [], titles };
        weeks.push(week);
      }
      addDay(week.days, day);
      lastRow = Math.max(lastRow, day.entries.at(-1)?.row ?? 0);
    });
  }
  return weeks;
}
