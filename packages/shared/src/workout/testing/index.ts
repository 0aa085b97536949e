import { DAY_MS } from '../../calendar';
import type { NewRow } from '../../entities';
import { e1rmOrNull, effortFromRpe, NO_EFFORT } from '../../strength';

export const PLANNED_DAY = 'planned-day';

/** Rows of an active program with one day. Sets are squats unless they say otherwise. */
export function programOf(sets: Partial<NewRow<'PlannedSet'>>[]) {
  const lifts = [...new Set(sets.map((set) => set.exerciseId ?? 'squat'))];
  const trainingMaxes = { squat: 200, 'bench-press': 140, deadlift: 240 };
  return {
    Program: [
      {
        id: 'program',
        name: 'Meet prep',
        source: 'custom',
        status: 'active',
        trainingMaxes,
        activatedAt: '2020-01-01T00:00:00Z',
      },
    ] satisfies NewRow<'Program'>[],
    Block: [
      { id: 'block', programId: 'program', name: 'Strength', order: 0, type: 'custom' },
    ] satisfies NewRow<'Block'>[],
    PlannedSession: [{ id: PLANNED_DAY, blockId: 'block', week: 1, day: 1, name: 'Heavy day' }],
    PlannedSet: sets.map(({ exerciseId = 'squat', ...set }, order) => ({
      id: `planned-${order}`,
      plannedSessionId: PLANNED_DAY,
      exerciseId,
      slot: lifts.indexOf(exerciseId),
      order,
      ...set,
    })),
  };
}

type Lifted = [weight: number, reps: number, rpe?: number];

/** Rows of finished squat workouts, each given by how many days ago it was. */
export function squatHistory(byDaysAgo: Record<number, Lifted[]>) {
  const rows = { Session: [] as NewRow<'Session'>[], LoggedSet: [] as NewRow<'LoggedSet'>[] };
  for (const [daysAgo, sets] of Object.entries(byDaysAgo)) {
    const sessionId = `past-${daysAgo}`;
    const start = Date.now() - Number(daysAgo) * DAY_MS;
    const at = (minutes: number) => new Date(start + minutes * 60_000).toISOString();
    rows.Session.push({
      id: sessionId,
      startedAt: at(0),
      endedAt: at(60),
      localDate: at(0).slice(0, 10),
      state: 'finished',
    });
    sets.forEach(([weight, reps, rpe], order) => {
      const values = { weight, reps, ...(rpe ? effortFromRpe(rpe) : NO_EFFORT) };
      rows.LoggedSet.push({
        id: `${sessionId}-${order}`,
        sessionId,
        exerciseId: 'squat',
        order,
        ...values,
        e1rm: e1rmOrNull(values),
        status: 'done',
        completedAt: at(order + 1),
      });
    });
  }
  return rows;
}
