import type { NewRow } from '../../entities';
import { e1rmOrNull, effortFromRpe, NO_EFFORT } from '../../strength';

type SetFields = Partial<NewRow<'LoggedSet'>>;
type SetLine = [
  exerciseId: string,
  kg: number,
  reps: number,
  rpe?: number | null,
  more?: SetFields,
];

type WorkoutRows = { Session: NewRow<'Session'>[]; LoggedSet: NewRow<'LoggedSet'>[] };

/** A finished workout from 17:00 to 18:05 UTC. */
export function workoutRows(
  id: string,
  date: string,
  sets: SetLine[],
  more: Partial<NewRow<'Session'>> = {},
): WorkoutRows {
  const at = (minutes: number) =>
    new Date(Date.parse(`${date}T17:00Z`) + minutes * 60_000).toISOString();
  return {
    Session: [
      { id, state: 'finished', startedAt: at(0), endedAt: at(65), localDate: date, ...more },
    ],
    LoggedSet: sets.map(([exerciseId, weight, reps, rpe, extra = {}], order) => {
      const effort = rpe ? effortFromRpe(rpe) : NO_EFFORT;
      const { status = 'done' } = extra;
      return {
        id: `${id}-${order}`,
        sessionId: id,
        exerciseId,
        slot: sets.findIndex(([first]) => first === exerciseId),
        order,
        weight,
        reps,
        ...effort,
        e1rm: status === 'done' ? e1rmOrNull({ weight, reps, ...effort }) : null,
        status,
        completedAt: ['done', 'missed'].includes(status) ? at(order + 1) : null,
        ...extra,
      };
    }),
  };
}

type Writer = { put(table: string, rows: object[]): Promise<void> };

/** Fills the app's database in a screen test. */
export function putWorkouts(...workouts: WorkoutRows[]) {
  return async (tx: Writer) => {
    for (const { Session, LoggedSet } of workouts) {
      await tx.put('Session', Session);
      await tx.put('LoggedSet', LoggedSet);
    }
  };
}

const inBlock = (blockName: string, programWeek: number, name: string) => ({
  name,
  programName: 'Meet prep',
  blockId: blockName,
  blockName,
  programWeek,
});

const planned = (reps: number, targetRpe: number, more?: SetFields): SetFields => ({
  plannedSetId: 'planned',
  target: { reps, targetRpe },
  ...more,
});

/** Three squat days whose every figure can be worked out by hand. The e1RM is beside each set. */
export const SMALL_LOG = [
  workoutRows(
    'first',
    '2026-01-05',
    [
      ['squat', 60, 10, null, { isWarmup: true }],
      ['squat', 150, 5, 8], // 180
      ['squat', 120, 5, 7], // 148
      ['pull-up', 0, 10],
    ],
    inBlock('Base', 1, 'Volume day'),
  ),
  workoutRows(
    'second',
    '2026-01-12',
    [
      ['squat', 135, 2], // 139.5
      ['squat', 135, 4], // 148.5
      ['bench-press', 100, 1, 10], // 100
    ],
    inBlock('Base', 2, 'Light day'),
  ),
  workoutRows(
    'third',
    '2026-02-02',
    [
      ['squat', 180, 3, 8, planned(3, 8)], // 204
      ['squat', 153, 5, 9, planned(5, 9, { note: 'Belt on' })], // 178.5
      ['squat', 210, 1, null, planned(1, 10, { status: 'missed' })],
      ['bench-press', 90, 5, null, planned(5, 7, { status: 'skipped' })],
    ],
    { ...inBlock('Peak', 5, 'Heavy day'), note: 'Slept well' },
  ),
];
