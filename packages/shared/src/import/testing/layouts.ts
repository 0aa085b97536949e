import fc from 'fast-check';
import type { ProgramDraft } from '../../programs';

type Lift = { name: string; sets: number; reps: number; percent: number };
/** Weeks, days and lifts. Every week has the same lifts in the same places. */
type Plan = Lift[][][];

const NAMES = [
  'Squat',
  'Bench press',
  'Deadlift',
  '2ct pause squat',
  '1-arm row',
  'Développé couché',
  'Zercher march',
];

const target = fc.record({
  sets: fc.integer({ min: 2, max: 6 }),
  reps: fc.integer({ min: 1, max: 12 }),
  percent: fc.integer({ min: 20, max: 39 }).map((step) => step * 2.5),
});

export const plans: fc.Arbitrary<Plan> = fc
  .tuple(
    fc.integer({ min: 2, max: 4 }),
    fc.array(fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 4 }), {
      minLength: 2,
      maxLength: 4,
    }),
  )
  .chain(([weeks, days]) => {
    const week = fc.tuple(
      ...days.map((names) =>
        fc.tuple(...names.map((name) => target.map((own) => ({ name, ...own })))),
      ),
    );
    return fc.array(week, { minLength: weeks, maxLength: weeks });
  });

export function draftOfPlan(plan: Plan): ProgramDraft {
  const exercise = ({ name, sets, reps, percent }: Lift) => ({
    name,
    sets: Array(sets).fill({ reps, isAmrap: false, targetPercent: percent }),
  });
  return {
    weeks: plan.map((days) => ({
      days: days.map((lifts) => ({ exercises: lifts.map(exercise) })),
    })),
  };
}

const written = ({ sets, reps, percent }: Lift) => `${sets}x${reps} @${percent}%`;
const cells = ({ sets, reps, percent }: Lift) => [`${sets}`, `${reps}`, `${percent}%`];
const TITLES = ['Sets', 'Reps', '%1RM'];
const dayByDay = <T>(plan: Plan, write: (lifts: Lift[], week: string, day: string) => T[]) =>
  plan.flatMap((days, w) =>
    days.flatMap((lifts, d) => write(lifts, `Week ${w + 1}`, `Day ${d + 1}`)),
  );
const stacked = <T>(
  plan: Plan,
  heading: (text: string, depth: number) => T,
  write: (lifts: Lift[]) => T[],
) =>
  dayByDay(plan, (lifts, week, day) => [
    ...(day === 'Day 1' ? [heading(week, 1)] : []),
    heading(day, 2),
    ...write(lifts),
  ]);
const acrossWeeks = (plan: Plan, write: (names: Lift[], day: number) => string[][]) =>
  plan[0]!.flatMap(write);

/** Each writes a plan as the rows of a spreadsheet. */
export const GRID_LAYOUTS: Record<string, (plan: Plan) => string[][]> = {
  'a row an exercise': (plan) => [
    ['Week', 'Day', 'Exercise', ...TITLES],
    ...dayByDay(plan, (lifts, week, day) =>
      lifts.map((lift) => [week.slice(5), day.slice(4), lift.name, ...cells(lift)]),
    ),
  ],
  'a row a set, columns in another order': (plan) => [
    ['Exercise', 'Reps', 'Set #', 'Intensity', 'Day', 'Week'],
    ...dayByDay(plan, (lifts, week, day) =>
      lifts.flatMap(({ name, sets, reps, percent }) =>
        Array.from({ length: sets }, (_, i) => [
          name,
          `${reps}`,
          `${i + 1}`,
          `${percent / 100}`,
          day,
          week,
        ]),
      ),
    ),
  ],
  'stacked blocks': (plan) =>
    stacked(
      plan,
      (text) => [text],
      (lifts) => [['Exercise', ...TITLES], ...lifts.map((lift) => [lift.name, ...cells(lift)])],
    ),
  'weeks across': (plan) =>
    acrossWeeks(plan, (lifts, d) => [
      ['', ...plan.flatMap((_, w) => [`Week ${w + 1}`, '', ''])],
      [`Day ${d + 1}`, ...plan.flatMap(() => TITLES)],
      ...lifts.map(({ name }, i) => [name, ...plan.flatMap((days) => cells(days[d]![i]!))]),
    ]),
  'a column a week': (plan) => [
    ['Exercise', ...plan.map((_, w) => `Week ${w + 1}`)],
    ...acrossWeeks(plan, (lifts, d) => [
      [`Day ${d + 1}`],
      ...lifts.map(({ name }, i) => [name, ...plan.map((days) => written(days[d]![i]!))]),
    ]),
  ],
  'days across': (plan) =>
    plan.flatMap((days, w) => [
      [`Week ${w + 1}`],
      days.map((_, d) => `Day ${d + 1}`),
      ...[0, 1, 2, 3].map((i) =>
        days.map((lifts) => (lifts[i] ? `${lifts[i].name} ${written(lifts[i])}` : '')),
      ),
    ]),
  'a row a day': (plan) => [
    ['Week', 'Day', 'Work'],
    ...dayByDay(plan, (lifts, week, day) => [
      [week, day, lifts.map((lift) => `${lift.name} ${written(lift)}`).join('; ')],
    ]),
  ],
};

/** Each writes a plan as the lines of a text. */
export const TEXT_LAYOUTS: Record<string, (plan: Plan) => string[]> = {
  'a line a lift with its week and day': (plan) =>
    dayByDay(plan, (lifts, week, day) =>
      lifts.map((lift) => `${week} ${day} ${lift.name} ${written(lift)}`),
    ),
  'headings and bullets': (plan) =>
    stacked(
      plan,
      (text, depth) => `${'#'.repeat(depth)} ${text}`,
      (lifts) => lifts.map((lift) => `- **${lift.name}**: ${written(lift)}`),
    ),
  'numbered lifts over their sets': (plan) =>
    stacked(
      plan,
      (text) => text,
      (lifts) =>
        lifts.flatMap(({ name, sets, reps, percent }, i) => [
          `${i + 1}. ${name}`,
          `   - ${sets} sets of ${reps} at ${percent}%`,
        ]),
    ),
  'pipe tables': (plan) =>
    stacked(
      plan,
      (text, depth) => `${'#'.repeat(depth)} ${text}`,
      (lifts) => [
        '| Lift | Sets | Reps | % |',
        '|---|---|---|---|',
        ...lifts.map((lift) => `| ${[lift.name, ...cells(lift)].join(' | ')} |`),
      ],
    ),
  'aligned columns': (plan) =>
    stacked(
      plan,
      (text) => text,
      (lifts) =>
        [['Exercise', ...TITLES], ...lifts.map((lift) => [lift.name, ...cells(lift)])].map((row) =>
          row.map((cell, i) => cell.padEnd(i ? 8 : 20)).join(''),
        ),
    ),
};
