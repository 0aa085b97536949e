import type { Origin } from '../programs';
import type { Unit } from '../units';
import { MAX_NAME_LENGTH } from '../vocabulary';
import { failure, pastLimit } from './failure';
import { mentions } from './language/match';
import { trimJoints, unitIn } from './language/names';
import { readSheet, type PlacedEntry, type SheetReading } from './layout/read-sheet';
import { IMPORT_LIMITS } from './limits';
import { countSets, withoutBlanks } from './notation/expand';
import { isCounted, type SetGroup } from './notation/group';
import { reversedForms, swapSetsAndReps } from './notation/order';
import { draftWeeks, repeatsOf } from './program/draft';
import { findMaxes } from './program/maxes';
import { findPrograms, type Candidate } from './program/programs';
import { sheetFromText } from './text/sheet-from-text';
import type { ProgramOnOffer, Reading, ReadOptions, Sheet } from './types';

const MOST_UNREAD = 100;

function entriesOf({ weeks }: Candidate): PlacedEntry[] {
  return weeks.flatMap(({ days }) => days.flatMap(({ entries }) => entries));
}

function offer({ weeks }: Candidate, index: number, count: number, fileName = ''): ProgramOnOffer {
  const sheets = [...new Set(weeks.map(({ sheet }) => sheet.grid.sheet.name))];
  const title =
    entriesOf({ weeks })[0]?.program?.text ??
    weeks[0]?.titles
      .filter(({ text }) => mentions(text, 'program') && text.split(' ').length <= 7)
      .at(count > 1 ? -1 : 0)?.text;
  const ofFile = fileName
    .replace(/\.\w+$/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  const name =
    count > 1
      ? (sheets.length === 1 && sheets[0]) || title || `Program ${index + 1}`
      : ofFile || title || 'Imported program';
  return {
    name: trimJoints(name).slice(0, MAX_NAME_LENGTH),
    weeks: weeks.reduce((sum, week) => sum + repeatsOf(week), 0),
    sheets,
  };
}

/** The unit that the loads name, or else the only one that the sheets speak of. */
function unitOf(groups: SetGroup[], readings: SheetReading[]): Unit | undefined {
  const stated = groups.flatMap(({ unit }) => unit ?? []);
  const isShort = (text: string): boolean => text.length > 1 && text.length < 24;
  const words = new Set(
    readings.flatMap(({ grid }) => grid.rows.slice(0, 40).flat().filter(isShort)),
  );
  return unitIn([...new Set(stated)].join(' ')) ?? unitIn([...words].join(' '));
}

function unreadIn(readings: SheetReading[], programs: Candidate[]): Origin[] {
  const offered = new Set(programs.flatMap(entriesOf));
  const lines = readings.flatMap(({ entries, unread }) => [
    ...entries
      .filter((entry) => !offered.has(entry) && entry.groups.some(isCounted))
      .map(({ origin }) => origin),
    ...unread,
  ]);
  return [...new Map(lines.map((line) => [line.place, line])).values()].slice(0, MOST_UNREAD);
}

/** Reads a file's sheets as a program. Bad input gives a failed reading; nothing is thrown. */
export function readSheets(sheets: Sheet[], options: ReadOptions = {}): Reading {
  if (sheets.every(({ rows }) => rows.every((cells) => cells.every((cell) => cell.trim() === ''))))
    return failure('empty');
  const tooLong = sheets.filter(({ rows }) => rows.length > IMPORT_LIMITS.rows);
  const readings = sheets
    .filter(
      (sheet) =>
        !tooLong.includes(sheet) && (!sheet.isHidden || options.sheets?.includes(sheet.name)),
    )
    .map((sheet) => readSheet(sheet, options.mappings?.[sheet.name], options.fileName));
  const chosen = readings.filter(({ grid }) => options.sheets?.includes(grid.sheet.name) ?? true);
  const programs = findPrograms(chosen, options.sheets !== undefined);
  const index = programs[options.program ?? 0] ? (options.program ?? 0) : 0;
  const program = programs[index];
  if (!program)
    return tooLong.length > 0
      ? pastLimit(IMPORT_LIMITS.rows, 'rows in a sheet')
      : { ...failure('notAProgram'), sheets };

  const groups = entriesOf(program).flatMap((entry) => entry.groups);
  const reversed = reversedForms(groups);
  const settle = (group: SetGroup): SetGroup => {
    const isReversed = group.pair !== undefined && reversed.includes(group.pair);
    return isReversed === Boolean(options.swapSetsAndReps) ? group : swapSetsAndReps(group);
  };
  const offers = programs.map((each, i) => offer(each, i, programs.length, options.fileName));
  const { name, weeks: weekCount = 0, sheets: sheetsRead = [] } = offers[index] ?? {};
  if (weekCount > IMPORT_LIMITS.weeks) return pastLimit(IMPORT_LIMITS.weeks, 'weeks');
  const setCount = program.weeks.reduce(
    (sum, week) =>
      sum +
      repeatsOf(week) *
        entriesOf({ weeks: [week] })
          .flatMap((entry) => entry.groups)
          .reduce((sets, group) => sets + countSets(settle(group)), 0),
    0,
  );
  if (setCount > IMPORT_LIMITS.sets) return pastLimit(IMPORT_LIMITS.sets, 'sets');

  const unit = options.unit ?? unitOf(groups, readings);
  const weeks = draftWeeks(program.weeks, { unit, settle });
  if (weeks.length === 0) return { ...failure('notAProgram'), sheets };
  const ownFirst = [...readings].sort(
    (a, b) =>
      Number(sheetsRead.includes(b.grid.sheet.name) && programs.length > 1) -
      Number(sheetsRead.includes(a.grid.sheet.name) && programs.length > 1),
  );
  const isAmbiguous =
    !reversed.includes('chained') && groups.some(({ pair }) => pair === 'chained');
  const doubts = [
    ...(reversed.some((form) => form !== 'chained') || isAmbiguous
      ? ['Figures such as 5×3 beside a load were read as reps, then sets.']
      : []),
    ...(reversed.includes('chained')
      ? ['Figures such as 100×5×3 were read as load, sets, then reps.']
      : []),
    ...(!unit && groups.some(({ load }) => load)
      ? ['The file does not say whether its loads are in kg or lb.']
      : []),
    ...tooLong.map(
      (sheet) => `The sheet “${sheet.name}” has too many rows for a program and was passed over.`,
    ),
  ];
  return {
    state: 'parsed',
    result: withoutBlanks({
      name,
      unit,
      weeks,
      maxes: findMaxes(ownFirst.map(({ grid }) => grid)),
      unread: unreadIn(chosen, programs),
      doubts,
      programs: offers,
      program: index,
      sheetsRead,
      mappings: Object.fromEntries(readings.map(({ grid, mapping }) => [grid.sheet.name, mapping])),
      sheets,
      sheetsLeftOut: [],
    }),
  };
}

/** Reads pasted text, or a CSV, TSV, TXT or Markdown file's. */
export function readText(text: string, options: ReadOptions = {}): Reading {
  return text.length > IMPORT_LIMITS.fileBytes
    ? failure('tooLarge')
    : readSheets([sheetFromText(text)], options);
}
