import { parseHeading } from '../language/headings';
import { mentions } from '../language/match';
import { keyOf, looksLikeLift } from '../language/names';
import type { SheetReading } from '../layout/read-sheet';
import { isCounted } from '../notation/group';
import { addDay, isBlockTitle, shareALift, weeksOf, type Week } from './weeks';

export type Candidate = { weeks: Week[] };

/** Whether two stretches with one week number are two weeks, rather than parts of one. */
function collide(earlier: Week, later: Week): boolean {
  return later.days.some((day) =>
    earlier.days.some((other) => {
      if (other.heading?.key !== day.heading?.key) return false;
      const isRunOn =
        other === earlier.days.at(-1) && day === later.days[0] && earlier.sheet === later.sheet;
      return shareALift(other, day) || (other.heading !== day.heading && !isRunOn);
    }),
  );
}

function namesAStage(sheetName: string): boolean {
  return (
    parseHeading(sheetName) !== undefined ||
    isBlockTitle(sheetName) ||
    (mentions(sheetName, 'week') && !/\d ?-? ?(weeks?|周)/i.test(sheetName)) ||
    /^\W*\d+$/.test(sheetName)
  );
}

/** Whether a week that cannot go on the count so far starts another program, not the next cycle. */
function startsProgram(week: Week, last: Week): boolean {
  if (week.sheet !== last.sheet) return !namesAStage(week.sheet.grid.sheet.name);
  const titles = week.titles.filter(
    ({ text, isInNameColumn }) =>
      (!isInNameColumn && !looksLikeLift(text)) || mentions(text, 'program'),
  );
  if (titles.some(({ text }) => mentions(text, 'block'))) return false;
  if (Boolean(week.heading) !== Boolean(last.heading))
    return week.heading
      ? (week.heading.number ?? 2) !== 2
      : !titles.some(({ text }) => isBlockTitle(text));
  return titles.some(
    ({ text }) => mentions(text, 'program') || (!week.heading && !isBlockTitle(text)),
  );
}

/** The week already in the cycle that this stretch has the number of, or whose day it is. */
function twinOf(week: Week, cycle: Week[]): Week | undefined {
  if (week.heading) return cycle.find(({ heading }) => heading?.key === week.heading?.key);
  const last = cycle.at(-1);
  const isDaySheet = (each: Week): boolean => !each.heading && each.days[0]?.heading?.row === -1;
  return last && isDaySheet(week) && isDaySheet(last) && !isBlockTitle(week.sheet.grid.sheet.name)
    ? last
    : undefined;
}

/** Joins the parts of each week, and starts a cycle wherever the count of weeks starts again. */
function cyclesOf(stretches: Week[]): Week[][] {
  const cycles: Week[][] = [];
  const blockOf = ({ days }: Week): string | undefined => days[0]?.entries[0]?.block?.key;
  for (const week of stretches) {
    const cycle = cycles.at(-1) ?? [];
    const [twin, last] = [twinOf(week, cycle), cycle.at(-1)];
    const number = week.heading?.number ?? Infinity;
    const goesOn =
      week.heading &&
      last?.heading &&
      (number > 1 || last.heading.number === 0 || !last.heading.number);
    if (twin && blockOf(twin) === blockOf(week) && !collide(twin, week)) {
      for (const day of week.days) addDay(twin.days, day);
    } else if (!twin && goesOn) {
      const later = cycle.findIndex(({ heading }) => (heading?.number ?? 0) > number);
      cycle.splice(later < 0 || number === 1 ? cycle.length : later, 0, week);
    } else {
      cycles.push([week]);
    }
  }
  return cycles;
}

/** Strings cycles into programs. A cycle far slighter than its neighbour is an outline of it. */
function programsOf(cycles: Week[][]): Candidate[] {
  const programs: Candidate[] = [];
  let previous = 0;
  for (const cycle of cycles) {
    const [current, first] = [programs.at(-1), cycle[0]];
    const last = current?.weeks.at(-1);
    const weight = weightOf({ weeks: cycle });
    const isLopsided =
      Math.min(weight, previous) < Math.max(weight, previous) * 0.12 &&
      first?.sheet === last?.sheet &&
      first?.heading?.number !== 2;
    if (current && first && last && !isLopsided && !startsProgram(first, last))
      current.weeks.push(...cycle);
    else programs.push({ weeks: [...cycle] });
    previous = weight;
  }
  return programs;
}

/** "Week 1" and "4-day week 1" are sheets of two programs. */
function familiesOf(sheets: SheetReading[]): SheetReading[][] {
  const named = sheets.map(({ grid }) => parseHeading(grid.sheet.name));
  const families = new Map<string, SheetReading[]>();
  const isInterleaved = named.some(
    (name, i) => name?.week && !name.day && name.week.key === named[i + 1]?.week?.key,
  );
  sheets.forEach((sheet, i) => {
    const family = isInterleaved ? keyOf(named[i]?.rest ?? sheet.grid.sheet.name) : '';
    families.set(family, [...(families.get(family) ?? []), sheet]);
  });
  return [...families.values()];
}

/** A long table may hold several programs, told apart by a column. */
function byProgramColumn(sheets: SheetReading[]): SheetReading[][] {
  const keys = new Set(sheets.flatMap(({ entries }) => entries.map(({ program }) => program?.key)));
  if (keys.size < 2 || keys.size > 100) return [sheets];
  return [...keys].map((key) =>
    sheets.map((sheet) => ({
      ...sheet,
      entries: sheet.entries.filter(({ program }) => program?.key === key),
    })),
  );
}

/** How much training a candidate explains. Sets of a known lift in a headed day count most. */
export function weightOf({ weeks }: Candidate): number {
  let weight = 0;
  for (const week of weeks) {
    for (const { heading, entries } of week.days) {
      const isHeaded = (heading !== undefined && heading.row >= 0) || week.heading !== undefined;
      for (const { groups, name = '', headerRow, nameOrigin } of entries) {
        const isLift = looksLikeLift(name) && !nameOrigin?.doubt;
        const evidence =
          Number(isLift) + Number(isHeaded) + Number(headerRow !== undefined && !nameOrigin?.doubt);
        weight += groups.some(isCounted) ? Math.min(evidence, 2) : evidence / 10;
      }
    }
  }
  return weight;
}

/** The programs in a file, in the order to offer them: the first of any substance leads. */
export function findPrograms(sheets: SheetReading[], isOneProgram: boolean): Candidate[] {
  const candidates = isOneProgram
    ? [{ weeks: cyclesOf(sheets.flatMap(weeksOf)).flat() }]
    : familiesOf(sheets)
        .flatMap(byProgramColumn)
        .flatMap((family) => programsOf(cyclesOf(family.flatMap(weeksOf))));
  const weights = candidates.map(weightOf);
  const heaviest = Math.max(...weights);
  const hasWeeks = ({ weeks }: Candidate): boolean => weeks.some(({ heading }) => heading);
  const isSubstantial = (candidate: Candidate, i: number): boolean => {
    const isOutline =
      !hasWeeks(candidate) && hasWeeks(candidates[weights.indexOf(heaviest)] ?? candidate);
    return (weights[i] ?? 0) >= (isOutline ? heaviest * 0.6 : Math.min(heaviest * 0.35, 40));
  };
  const leading = candidates.filter(isSubstantial);
  const others = candidates.filter(
    (candidate, i) => !leading.includes(candidate) && (weights[i] ?? 0) >= 6,
  );
  return heaviest > 0 ? [...leading, ...others] : [];
}
