import { parseHeading } from '../language/headings';
import { mentions } from '../language/match';
import { keyOf, looksLikeLift } from '../language/names';
import type { SheetReading } from '../layout/read-sheet';
import { isCounted } from '../notation/group';
import { addDay, isBlockTitle, shareALift, weeksOf, type Week } from './weeks';

/** Weeks in training order. `cycle` holds those since the numbers last restarted. */
export type Candidate = { weeks: Week[]; cycle: Week[] };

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
      ? week.heading.number === 1
      : !titles.some(({ text }) => isBlockTitle(text));
  return titles.some(
    ({ text }) => mentions(text, 'program') || (!week.heading && !isBlockTitle(text)),
  );
}

function addWeek(candidates: Candidate[], week: Week, isOneProgram: boolean): void {
  const current = candidates.at(-1);
  const last = current?.weeks.at(-1);
  if (!current || !last) return void candidates.push({ weeks: [week], cycle: [week] });
  const isDaySheet = week.days[0]?.heading?.row === -1 && last.days[0]?.heading?.row === -1;
  const twin = week.heading
    ? current.cycle.find(({ heading }) => heading?.key === week.heading?.key)
    : isDaySheet && !last.heading && !isBlockTitle(week.sheet.grid.sheet.name)
      ? last
      : undefined;
  const isOtherBlock =
    twin && twin.days[0]?.entries[0]?.block?.key !== week.days[0]?.entries[0]?.block?.key;
  if (twin && !isOtherBlock && !collide(twin, week)) {
    for (const day of week.days) addDay(twin.days, day);
    return;
  }
  const goesOn = !twin && week.heading && last.heading;
  if (!goesOn && !isOneProgram && startsProgram(week, last))
    return void candidates.push({ weeks: [week], cycle: [week] });
  if (!goesOn) current.cycle = [];
  const number = week.heading?.number ?? Infinity;
  const later = current.cycle.find(
    ({ heading }) => (heading?.number ?? 0) > number && heading?.row === undefined,
  );
  current.weeks.splice(later ? current.weeks.indexOf(later) : current.weeks.length, 0, week);
  current.cycle.push(week);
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
  const candidates = (isOneProgram ? [sheets] : familiesOf(sheets)).flatMap((family) => {
    const found: Candidate[] = [];
    for (const week of family.flatMap(weeksOf)) addWeek(found, week, isOneProgram);
    return found;
  });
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
