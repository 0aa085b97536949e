import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readText } from './read';
import { draftOf, outline } from './testing';
import { draftOfPlan, GRID_LAYOUTS, plans, TEXT_LAYOUTS } from './testing/layouts';

const RUNS = { seed: 531, numRuns: 20, endOnFailure: true };

const habits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n'),
  hasDecimalComma: fc.boolean(),
  hasTitle: fc.boolean(),
  isUpperCase: fc.boolean(),
  blankEvery: fc.constantFrom(Infinity, 1, 3),
});
type Habits = typeof habits extends fc.Arbitrary<infer T> ? T : never;

function respell(text: string, { hasDecimalComma, isUpperCase }: Habits) {
  const spelled = hasDecimalComma ? text.replace(/(\d)\.(\d)/g, '$1,$2') : text;
  return isUpperCase ? spelled.toUpperCase() : spelled;
}

function spaced<T>(lines: T[], { blankEvery, hasTitle }: Habits, blank: T, title: T) {
  return [
    ...(hasTitle ? [title, blank] : []),
    ...lines.flatMap((line, i) => ((i + 1) % blankEvery === 0 ? [line, blank] : [line])),
  ];
}

function saveAsCsv(rows: string[][], habit: Habits) {
  const width = Math.max(...rows.map((row) => row.length));
  const padded = spaced(rows, habit, [], ['Spring training']).map((row) =>
    Array.from({ length: width }, (_, i) => respell(row[i] ?? '', habit)),
  );
  return Papa.unparse(padded, habit);
}

const lowerCase = (lines: string[]) => lines.map((line) => line.toLowerCase());

describe('a generated program reads back unchanged, however it is saved', () => {
  it.each(Object.entries(GRID_LAYOUTS))('%s', (_, write) => {
    fc.assert(
      fc.property(plans, habits, (plan, habit) => {
        const read = outline(draftOf(readText(saveAsCsv(write(plan), habit))));
        expect(lowerCase(read)).toEqual(lowerCase(outline(draftOfPlan(plan))));
      }),
      RUNS,
    );
  });

  it.each(Object.entries(TEXT_LAYOUTS))('%s', (_, write) => {
    fc.assert(
      fc.property(plans, habits, (plan, habit) => {
        const text = respell(
          spaced(write(plan), habit, '', 'Spring training').join(habit.newline),
          habit,
        );
        expect(lowerCase(outline(draftOf(readText(text))))).toEqual(
          lowerCase(outline(draftOfPlan(plan))),
        );
      }),
      RUNS,
    );
  });
});

describe('damaged text', () => {
  const SCRAPS = [
    '"',
    '|',
    '\n',
    '\t',
    ',',
    'x',
    '%',
    '@',
    '(',
    '+',
    '-',
    '999999',
    '0',
    '1e9',
    '.',
    'Week ',
    'Weeks 1-99',
    'Sets',
    '\0',
    '周',
    '\ud800',
  ];
  const samples = fc
    .tuple(plans, habits)
    .chain(([plan, habit]) =>
      fc.constantFrom(
        ...Object.values(GRID_LAYOUTS).map((write) => saveAsCsv(write(plan), habit)),
        ...Object.values(TEXT_LAYOUTS).map((write) => write(plan).join('\n')),
      ),
    );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), fc.constantFrom(...SCRAPS)), {
    maxLength: 60,
    size: 'max',
  });

  it('gives a reason or a draft whose every figure can be stored', () => {
    fc.assert(
      fc.property(samples, edits, (sample, changes) => {
        const text = changes.reduce(
          (done, [at, cut, scrap]) =>
            done.slice(0, at % (done.length + 1)) +
            scrap +
            done.slice((at % (done.length + 1)) + cut),
          sample,
        );
        const reading = readText(text);
        if (reading.state === 'failed') return void expect(reading.error).toMatch(/\.$/);
        const exercises = reading.result.weeks.flatMap(({ days }) =>
          days.flatMap((day) => day.exercises),
        );
        expect(exercises.filter(({ name, sets }) => name === '' || sets.length === 0)).toEqual([]);
        const isStorable = ({
          reps = 1,
          repsMax = 1,
          targetPercent = 1,
          targetRpe = 1,
          targetLoad = 1,
          backoffPercent = 0,
        }) =>
          [reps, repsMax].every((count) => Number.isInteger(count) && count <= 1000) &&
          targetPercent <= 150 &&
          targetRpe >= 1 &&
          targetRpe <= 10 &&
          targetLoad <= 2205 &&
          backoffPercent <= 100;
        expect(exercises.flatMap(({ sets }) => sets).filter((set) => !isStorable(set))).toEqual([]);
      }),
      { ...RUNS, numRuns: 150 },
    );
  });

  it.each(SCRAPS)('ends on a long run of %j', (scrap) => {
    const text =
      Array(20)
        .fill(`Squat 5${scrap.repeat(450)}`)
        .join('\n') + scrap.repeat(30_000);
    expect(['parsed', 'failed']).toContain(readText(text).state);
  });
});
