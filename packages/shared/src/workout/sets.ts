import type { Row, SetTarget } from '../entities';
import { compareText, splitRuns } from '../lists';
import { e1rmOrNull } from '../strength';
import { MAX_REPS } from '../vocabulary';

export type LoggedSet = Row<'LoggedSet'>;
/** One workout's sets, by slot and then by order. Every change keeps untouched rows identical. */
export type Sets = readonly LoggedSet[];
export type SetValues = Partial<Omit<LoggedSet, 'id' | 'e1rm'>>;

/** An exercise at one place in the workout. A lift that stands twice has two. */
export type Slot = { key: string; exerciseId: string; sets: LoggedSet[] };

export const NO_TARGET: SetTarget = {
  reps: null,
  repsMax: null,
  isAmrap: false,
  targetPercent: null,
  targetRpe: null,
  targetLoad: null,
  stepOffset: 0,
  backoffPercent: null,
  note: '',
  max: null,
};

/** The exercise is part of the key because two devices can fill the same slot number. */
export function slotKey(set: LoggedSet): string {
  return `${set.slot}:${set.exerciseId}`;
}

export function inOrder(sets: Sets): LoggedSet[] {
  return [...sets].sort(
    (a, b) =>
      a.slot - b.slot ||
      compareText(a.exerciseId, b.exerciseId) ||
      a.order - b.order ||
      compareText(a.id, b.id),
  );
}

export function slotsOf(sets: Sets): Slot[] {
  return splitRuns(sets, (set, first) => slotKey(set) === slotKey(first)).map((run) => ({
    key: slotKey(run[0]),
    exerciseId: run[0].exerciseId,
    sets: run,
  }));
}

export function slotMates(sets: Sets, set: LoggedSet): LoggedSet[] {
  return sets.filter((other) => other.slot === set.slot && other.exerciseId === set.exerciseId);
}

export function setsBefore(sets: Sets, set: LoggedSet): LoggedSet[] {
  const index = sets.findIndex((other) => other.id === set.id);
  return sets.slice(0, index);
}

/** The only way a set changes, so that its stored e1RM is never stale. */
export function withValues(set: LoggedSet, values: SetValues): LoggedSet {
  const next = { ...set, ...values };
  return { ...next, e1rm: next.status === 'done' ? e1rmOrNull(next) : null };
}

export function updateSet(sets: Sets, setId: string, values: SetValues): Sets {
  return sets.map((set) => (set.id === setId ? withValues(set, values) : set));
}

export function isAttempted(set: LoggedSet): boolean {
  return set.status === 'done' || set.status === 'missed';
}

/** The app may choose this set's weight. */
export function isUntouched(set: LoggedSet): boolean {
  return set.status === 'pending' && !set.isWeightTyped;
}

const PRESCRIBED = [
  'reps',
  'repsMax',
  'targetPercent',
  'targetRpe',
  'targetLoad',
  'stepOffset',
  'backoffPercent',
] as const;

/** The closing AMRAP of "4 × 3+" counts as the same, since it is lifted with the same load. */
export function hasSameTarget(a: LoggedSet, b: LoggedSet): boolean {
  const [first, second] = [a.target ?? NO_TARGET, b.target ?? NO_TARGET];
  return a.isWarmup === b.isWarmup && PRESCRIBED.every((key) => first[key] === second[key]);
}

/** An AMRAP starts blank: one tap must not log its minimum as what was lifted. */
function startingReps(target: SetTarget | null): number | null {
  if (!target?.reps || target.isAmrap || target.reps > MAX_REPS) return null;
  return target.reps;
}

type SetSeed = Pick<LoggedSet, 'id' | 'sessionId' | 'exerciseId' | 'slot' | 'order'> &
  Partial<Pick<LoggedSet, 'plannedSetId' | 'target' | 'isWarmup'>> &
  Partial<Pick<LoggedSet, 'weight' | 'reps' | 'isWeightTyped'>>;

export function pendingSet(seed: SetSeed): LoggedSet {
  return {
    plannedSetId: null,
    target: null,
    weight: null,
    reps: startingReps(seed.target ?? null),
    isWarmup: false,
    isWeightTyped: false,
    ...seed,
    rpe: null,
    rir: null,
    e1rm: null,
    status: 'pending',
    completedAt: null,
    note: '',
  };
}

/** The first pending set after the one last attempted, else the first that was passed over. */
export function nextSet(sets: Sets): LoggedSet | undefined {
  const latest = latestOf(sets.filter(isAttempted));
  const from = latest ? sets.indexOf(latest) : 0;
  return [...sets.slice(from), ...sets.slice(0, from)].find((set) => set.status === 'pending');
}

/** The one completed last; on a tie, the one further down. */
export function latestOf<T extends Pick<LoggedSet, 'completedAt'>>(
  sets: readonly T[],
): T | undefined {
  return sets.reduce<T | undefined>(
    (latest, set) => ((set.completedAt ?? '') >= (latest?.completedAt ?? '') ? set : latest),
    undefined,
  );
}

/** Warm-ups and working sets are counted apart, each from 1. */
export function setNumber(sets: Sets, set: LoggedSet): number {
  const earlier = setsBefore(slotMates(sets, set), set);
  return earlier.filter((other) => other.isWarmup === set.isWarmup).length + 1;
}
