import type { Bar, Payload, SetTarget } from '../entities';
import { roundDownToLoadable } from '../plates';
import { plannedLoad } from '../programs';
import { TIE_KG } from '../progress';
import { loadForEffort } from '../strength';
import { MAX_WEIGHT_KG, roundTo } from '../units';
import { isRated, isWorkDone, type LiftHistory, type RatedSet } from './history';
import { hasSameTarget, latestOf, setsBefore, slotMates, type LoggedSet, type Sets } from './sets';

/** Where the workout is done, and what is known of each of its exercises. */
export type Setting = {
  gym: Payload<'GymProfile'>;
  liftOf: (exerciseId: string) => { bar: Bar | null; history: LiftHistory };
};

type EffortBasis =
  { kind: 'today' | 'recent'; max: number; set: RatedSet } | { kind: 'programMax'; max: number };

export type Reason =
  | { kind: 'plan' | 'carried' | 'lastTime' }
  | { kind: 'backoff'; percent: number; topWeight: number }
  | EffortBasis;

export type Suggestion = {
  /** Loadable in this gym, unless it repeats a weight that the lifter chose. */
  weight: number;
  reason: Reason;
  /** Above the recent best e1RM: offered, but never filled in unasked. */
  needsConsent: boolean;
};

export function isSameWeight(a: number | null, b: number | null): boolean {
  return a === null || b === null ? a === b : Math.abs(a - b) < TIE_KG;
}

export function loadable(kg: number, set: LoggedSet, setting: Setting): number {
  const { bar } = setting.liftOf(set.exerciseId);
  // Inverting the formula can land a hair under the very weight it started from.
  return roundDownToLoadable(Math.min(roundTo(kg, 9), MAX_WEIGHT_KG), setting.gym, bar);
}

function plainly(weight: number | null | undefined, reason: Reason): Suggestion | null {
  return weight === null || weight === undefined ? null : { weight, reason, needsConsent: false };
}

function isByEffort(target: SetTarget | null): boolean {
  if (!target?.targetRpe || !target.reps || target.backoffPercent !== null) return false;
  return target.targetLoad === null && (target.targetPercent === null || target.max === null);
}

function carried(sets: Sets, set: LoggedSet): Suggestion | null {
  const alike = setsBefore(slotMates(sets, set), set).filter((other) => hasSameTarget(other, set));
  const leader = alike.filter((other) => other.isWeightTyped).at(-1);
  if (!leader) return null;
  // Once a set at that weight has been rated, the rating knows better than the guess did.
  if (isByEffort(set.target) && alike.slice(alike.indexOf(leader)).some(isRated)) return null;
  return plainly(leader.weight, { kind: 'carried' });
}

function backedOff(sets: Sets, set: LoggedSet, setting: Setting): Suggestion | null {
  const percent = set.target?.backoffPercent ?? null;
  if (percent === null) return null;
  const topWeight = setsBefore(sets, set)
    .filter((other) => other.exerciseId === set.exerciseId && !other.isWarmup)
    .filter((other) => other.status === 'done' || other.status === 'pending')
    .filter((other) => (other.target?.backoffPercent ?? null) === null)
    .reduce((top, other) => Math.max(top, other.weight ?? 0), 0);
  if (!topWeight) return null;
  const weight = percent ? loadable(topWeight * (1 - percent / 100), set, setting) : topWeight;
  return plainly(weight, { kind: 'backoff', percent, topWeight });
}

function effortBasis(sets: Sets, set: LoggedSet, history: LiftHistory): EffortBasis | null {
  const today = latestOf(
    sets.filter((other) => other.exerciseId === set.exerciseId).filter(isRated),
  );
  if (today) return { kind: 'today', max: today.e1rm, set: today };
  const recent = history.recentRated;
  if (recent) return { kind: 'recent', max: recent.e1rm, set: recent };
  return set.target?.max ? { kind: 'programMax', max: set.target.max } : null;
}

function byEffort(sets: Sets, set: LoggedSet, setting: Setting): Suggestion | null {
  const { reps, targetRpe } = set.target ?? {};
  const { bar, history } = setting.liftOf(set.exerciseId);
  const reason = effortBasis(sets, set, history);
  if (!reason || !reps || !targetRpe) return null;
  const basis = 'set' in reason ? reason.set : null;
  const exact = loadForEffort({ max: reason.max, reps, rpe: targetRpe });
  // A dumbbell or a stack that was just lifted exists, whatever the gym's plates can make.
  const isAtHand = basis && !bar && isSameWeight(exact, basis.weight);
  const weight = isAtHand ? basis.weight : loadable(exact, set, setting);
  const ceiling = history.recentBestE1rm ?? Infinity;
  return { weight, reason, needsConsent: weight > ceiling + TIE_KG };
}

/** The weight that a set should have if the lifter types none, and why. */
export function suggestLoad(sets: Sets, set: LoggedSet, setting: Setting): Suggestion | null {
  const followed = carried(sets, set) ?? backedOff(sets, set, setting);
  if (followed) return followed;
  if (isByEffort(set.target)) return byEffort(sets, set, setting);
  const { bar, history } = setting.liftOf(set.exerciseId);
  const planned = set.target && plannedLoad(set.target, setting.gym, bar);
  if (planned !== null) return plainly(planned, { kind: 'plan' });
  if (set.isWarmup || set.target?.targetRpe || set.target?.targetPercent) return null;
  return plainly(history.lastTime.find(isWorkDone)?.weight, { kind: 'lastTime' });
}
