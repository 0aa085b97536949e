import type { Bar, Payload, SetTarget } from '../entities';
import { roundDownToLoadable } from '../plates';
import { toKg, type Unit } from '../units';

type PlannedSet = Payload<'PlannedSet'>;
export type LoadBasis = Pick<Payload<'Program'>, 'trainingMaxes' | 'loadSource'>;

const STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

function maxLiftOf(set: PlannedSet): string {
  return set.maxExerciseId ?? set.exerciseId;
}

function followsMax(set: PlannedSet, loadSource: LoadBasis['loadSource']): boolean {
  return set.targetPercent !== null && (set.targetLoad === null || loadSource === 'maxes');
}

function isByRpe({ reps, targetRpe }: Partial<PlannedSet>): boolean {
  return reps != null && targetRpe != null;
}

/**
 * The lifts whose max some load depends on, in order of first use. A load beside an RPE gives way
 * only to a main lift's max: nobody has one for a dumbbell row.
 */
export function liftsNeedingMax(
  sets: readonly PlannedSet[],
  loadSource: LoadBasis['loadSource'],
  isMain: (exerciseId: string) => boolean,
): string[] {
  const needsMax = (set: PlannedSet): boolean =>
    followsMax(set, loadSource) ||
    (loadSource === 'maxes' && hasLoadChoice(set) && isMain(maxLiftOf(set)));
  return [...new Set(sets.filter(needsMax).map(maxLiftOf))];
}

/** Whether the lifter has a choice between written loads and their own maxes. */
export function hasLoadChoice(set: Partial<PlannedSet>): boolean {
  return set.targetLoad != null && (set.targetPercent != null || isByRpe(set));
}

/** What a set asks for today, given its program's maxes and choice of loads. */
export function resolveTarget(set: PlannedSet, program: LoadBasis): SetTarget {
  const max = program.trainingMaxes[maxLiftOf(set)] ?? null;
  // A workbook works out the load of an RPE set from its last owner's max too.
  const followsRpe = program.loadSource === 'maxes' && max !== null && isByRpe(set);
  return {
    reps: set.reps,
    repsMax: set.repsMax,
    isAmrap: set.isAmrap,
    targetPercent: set.targetPercent,
    targetRpe: set.targetRpe,
    targetLoad: followsMax(set, program.loadSource) || followsRpe ? null : set.targetLoad,
    stepOffset: set.stepOffset,
    backoffPercent: set.backoffPercent,
    note: set.note,
    max,
  };
}

/** The written load, else the percent of the max, in kg that this gym and bar can make. */
export function plannedLoad(
  target: SetTarget,
  gym: Payload<'GymProfile'>,
  bar: Bar | null,
): number | null {
  if (target.targetLoad !== null) return roundDownToLoadable(target.targetLoad, gym, bar);
  if (target.targetPercent === null || target.max === null) return null;
  const base = roundDownToLoadable((target.max * target.targetPercent) / 100, gym, bar);
  if (target.stepOffset === 0) return base;
  const offset = toKg(target.stepOffset * STEP[gym.unit], gym.unit);
  return roundDownToLoadable(Math.max(0, base + offset), gym, bar);
}
