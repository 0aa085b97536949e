import type { Bests } from '../progress';
import { latestOf, type LoggedSet } from './sets';

/** How far back a set still says something about today's strength. */
export const RECENT_DAYS = 42;
/** The formula drifts on long sets, so they never set a load. */
const MOST_REPS_TO_TRUST = 8;

export type PastSet = Pick<
  LoggedSet,
  'sessionId' | 'weight' | 'reps' | 'rpe' | 'rir' | 'e1rm' | 'status' | 'isWarmup' | 'completedAt'
>;
export type RatedSet = PastSet & { weight: number; reps: number; rpe: number; e1rm: number };

/** What earlier workouts say about one exercise. */
export type LiftHistory = {
  /** The done sets of the last workout that had it, in order. */
  lastTime: readonly PastSet[];
  /** The strongest rated set of the last recent workout that had one. */
  recentRated: RatedSet | null;
  recentBestE1rm: number | null;
  bests: Bests;
};

export const NO_HISTORY: LiftHistory = {
  lastTime: [],
  recentRated: null,
  recentBestE1rm: null,
  bests: { e1rm: null, weightByReps: {} },
};

export function isWorkDone(set: PastSet): boolean {
  return set.status === 'done' && !set.isWarmup;
}

/** A set that a load may rest on. One rated below RPE 6 has no RIR, so its e1RM is only a floor. */
export function isRated<T extends PastSet>(set: T): set is T & RatedSet {
  const isShort = set.reps !== null && set.reps <= MOST_REPS_TO_TRUST;
  return isWorkDone(set) && isShort && set.e1rm !== null && set.rpe !== null && set.rir !== null;
}

function bestE1rmOf(sets: readonly PastSet[]): number | null {
  return sets.filter(isWorkDone).reduce((best, set) => Math.max(best, set.e1rm ?? 0), 0) || null;
}

/** From one exercise's done sets of the recent workouts, each workout's in their order. */
export function summariseRecent(recent: readonly PastSet[]): Omit<LiftHistory, 'bests'> {
  const latest = latestOf(recent);
  const rated = recent.filter(isRated);
  const lastSessionId = latestOf(rated)?.sessionId;
  const [strongest] = rated
    .filter((set) => set.sessionId === lastSessionId)
    .sort((a, b) => b.e1rm - a.e1rm);
  return {
    lastTime: recent.filter((set) => set.sessionId === latest?.sessionId),
    recentRated: strongest ?? null,
    recentBestE1rm: bestE1rmOf(recent),
  };
}

/** Last time's set in the same place: the third working set for the third, and so on. */
export function lastTimeFor(
  sets: readonly LoggedSet[],
  set: LoggedSet,
  history: LiftHistory,
): PastSet | undefined {
  const place = sets
    .filter((other) => other.exerciseId === set.exerciseId && other.isWarmup === set.isWarmup)
    .findIndex((other) => other.id === set.id);
  return history.lastTime.filter((past) => past.isWarmup === set.isWarmup)[place];
}

const LIKELY_SLIP = { share: 1.25, marginKg: 20, withoutHistoryKg: 400 };

/** Null for a credible weight; otherwise the best that it is far above, if there is one. */
export function doubtWeight(
  sets: readonly LoggedSet[],
  set: LoggedSet,
  history: LiftHistory,
): { best: number | null } | null {
  const today = sets.filter((other) => other.exerciseId === set.exerciseId && other.id !== set.id);
  const known = Math.max(history.bests.e1rm ?? 0, set.target?.max ?? 0);
  // Today's sets only raise the bar: a first workout's ramp from the empty bar is no slip.
  const best = Math.max(known, bestE1rmOf(today) ?? 0);
  const limit = Math.max(
    best * LIKELY_SLIP.share,
    best + LIKELY_SLIP.marginKg,
    known ? 0 : LIKELY_SLIP.withoutHistoryKg,
  );
  return (set.weight ?? 0) > limit ? { best: best || null } : null;
}
