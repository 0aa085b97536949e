import type { Row } from '../entities';
import { groupBy } from '../lists';

type LoggedSet = Row<'LoggedSet'>;
export type WorkingSet = LoggedSet & { weight: number; reps: number };

export interface ExerciseSummary {
  exerciseId: string;
  /** Every set, lifted or not, in the workout's order. */
  sets: LoggedSet[];
  topSet: WorkingSet | null;
  topE1rm: number | null;
  /** Working sets that the program asked for, and how many of those were done. */
  plannedSets: number;
  plannedSetsDone: number;
}

export interface SessionSummary {
  volume: number;
  workingSets: number;
  plannedSets: number;
  plannedSetsDone: number;
  exercises: ExerciseSummary[];
}

/** Only these count towards volume, intensity, fatigue and records. */
export function countsAsWork(set: LoggedSet): set is WorkingSet {
  return set.status === 'done' && !set.isWarmup && set.weight !== null && set.reps !== null;
}

function summariseExercise(exerciseId: string, sets: LoggedSet[]): ExerciseSummary {
  const working = sets.filter(countsAsWork);
  const planned = sets.filter((set) => set.plannedSetId !== null && !set.isWarmup);
  const [topSet = null] = [...working].sort((a, b) => b.weight - a.weight || b.reps - a.reps);
  return {
    exerciseId,
    sets,
    topSet,
    topE1rm: Math.max(0, ...working.map((set) => set.e1rm ?? 0)) || null,
    plannedSets: planned.length,
    plannedSetsDone: planned.filter(countsAsWork).length,
  };
}

/** Sets come in the workout's order. A lift that stands twice in the day is summed up once. */
export function summariseSession(sets: readonly LoggedSet[]): SessionSummary {
  const working = sets.filter(countsAsWork);
  const exercises = Array.from(
    groupBy(sets, (set) => set.exerciseId),
    ([exerciseId, group]) => summariseExercise(exerciseId, group),
  );
  return {
    volume: working.reduce((total, set) => total + set.weight * set.reps, 0),
    workingSets: working.length,
    plannedSets: exercises.reduce((total, one) => total + one.plannedSets, 0),
    plannedSetsDone: exercises.reduce((total, one) => total + one.plannedSetsDone, 0),
    exercises,
  };
}
