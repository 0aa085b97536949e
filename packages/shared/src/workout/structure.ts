import type { SetTarget } from '../entities';
import { isWorkDone, type LiftHistory } from './history';
import { skipSet } from './logging';
import {
  inOrder,
  isAttempted,
  isUntouched,
  NO_TARGET,
  pendingSet,
  setsBefore,
  slotMates,
  slotsOf,
  withValues,
  type LoggedSet,
  type Sets,
  type Slot,
} from './sets';

type NewId = () => string;

/** Numbers slots from 0 and sets from 0 through the workout, touching only rows that moved. */
function numbered(slots: readonly Sets[]): Sets {
  let order = -1;
  return slots
    .filter((sets) => sets.length > 0)
    .flatMap((sets, slot) =>
      sets.map((set) => {
        order += 1;
        return set.slot === slot && set.order === order ? set : { ...set, slot, order };
      }),
    );
}

/** Orders between two neighbours, so that adding a set rewrites no other row. */
function orderBetween(low: number | undefined, high: number | undefined, share: number): number {
  const from = low ?? (high ?? 0) - 1;
  return from + (Math.max(high ?? from + 1, from) - from) * share;
}

/** Another set like this one, straight after it. */
export function addSetAfter(sets: Sets, source: LoggedSet, id: string): Sets {
  const { sessionId, exerciseId, slot, target, isWarmup, weight } = source;
  const following = sets[sets.indexOf(source) + 1]?.order;
  const isBehind = following === undefined || following <= source.order;
  const order = isBehind ? source.order + 1 : orderBetween(source.order, following, 0.5);
  const reps = target?.isAmrap ? null : source.reps;
  const added = { id, sessionId, exerciseId, slot, order, target, isWarmup, weight, reps };
  return inOrder([...sets, pendingSet(added)]);
}

/**
 * Puts a ramp before the exercise's working sets that are still to come. It takes over the rows of
 * an earlier ramp that is still pending, and skips any left over, since they may have clips.
 */
export function addWarmups(
  sets: Sets,
  workSet: LoggedSet,
  ramp: readonly { weight: number; reps: number }[],
  newId: NewId,
): Sets {
  const { sessionId, exerciseId, slot } = workSet;
  const before = setsBefore(slotMates(sets, workSet), workSet);
  const oldRamp = before.filter((set) => set.isWarmup && isUntouched(set) && !set.plannedSetId);
  const oldIds = oldRamp.map((set) => set.id);
  const reusedIds = oldIds.slice(0, ramp.length);
  const earlier = removeSets(before, reusedIds);
  const firstWaiting = earlier.find((set) => set.status === 'pending' && !set.isWarmup) ?? workSet;
  const low = earlier.filter((set) => set.order < firstWaiting.order).at(-1)?.order;
  const warmups = ramp.map(({ weight, reps }, index) =>
    pendingSet({
      id: reusedIds[index] ?? newId(),
      sessionId,
      exerciseId,
      slot,
      order: orderBetween(low, firstWaiting.order, (index + 1) / (ramp.length + 1)),
      isWarmup: true,
      target: { ...NO_TARGET, reps, targetLoad: weight },
      weight,
    }),
  );
  return inOrder([...oldIds.reduce(skipSet, removeSets(sets, reusedIds)), ...warmups]);
}

export function addExercise(
  sets: Sets,
  seed: Pick<LoggedSet, 'id' | 'sessionId' | 'exerciseId'>,
  history: LiftHistory,
): Sets {
  const after = (key: 'slot' | 'order'): number => Math.max(-1, ...sets.map((set) => set[key])) + 1;
  const reps = history.lastTime.find(isWorkDone)?.reps ?? null;
  return [...sets, pendingSet({ ...seed, slot: after('slot'), order: after('order'), reps })];
}

export function removeSets(sets: Sets, setIds: readonly string[]): Sets {
  return sets.filter((set) => !setIds.includes(set.id));
}

export function restoreSets(sets: Sets, removed: Sets): Sets {
  const ids = removed.map((set) => set.id);
  return inOrder([...removeSets(sets, ids), ...removed]);
}

/** An exercise that `keys` does not name, as one just synced in, goes to the end. */
export function reorderSlots(sets: Sets, keys: readonly Slot['key'][]): Sets {
  const place = ({ key }: Slot): number => (keys.includes(key) ? keys.indexOf(key) : keys.length);
  const slots = slotsOf(sets).sort((a, b) => place(a) - place(b));
  return numbered(slots.map((slot) => slot.sets));
}

function withoutLoad(target: SetTarget | null): SetTarget | null {
  return target && { ...target, targetLoad: null, targetPercent: null, stepOffset: 0, max: null };
}

/**
 * Gives the sets still to come to another exercise; those already lifted stay what they were.
 * With nothing to come, it corrects the whole entry. Planned loads go along only to a lift that
 * shares the max.
 */
export function swapExercise(
  sets: Sets,
  key: Slot['key'],
  to: { exerciseId: string; sharesMax: boolean },
): Sets {
  const swap = (set: LoggedSet): LoggedSet =>
    withValues(set, {
      exerciseId: to.exerciseId,
      target: to.sharesMax ? set.target : withoutLoad(set.target),
    });
  const slots = slotsOf(sets).flatMap((slot) => {
    if (slot.key !== key) return [slot.sets];
    const isUnderWay = slot.sets.some((set) => set.status === 'pending');
    const staying = isUnderWay ? slot.sets.filter(isAttempted) : [];
    return [staying, slot.sets.filter((set) => !staying.includes(set)).map(swap)];
  });
  return numbered(slots);
}

/** A past workout's lifted sets as the plan for a new one. */
export function repeatSets(past: Sets, sessionId: string, newId: NewId): Sets {
  const slots = slotsOf(past.filter(isAttempted)).map((slot) =>
    slot.sets.map(({ exerciseId, slot, order, isWarmup, weight, reps }) => {
      const target = { ...NO_TARGET, reps, targetLoad: weight };
      return pendingSet({
        id: newId(),
        sessionId,
        exerciseId,
        slot,
        order,
        isWarmup,
        target,
        weight,
      });
    }),
  );
  return numbered(slots);
}
