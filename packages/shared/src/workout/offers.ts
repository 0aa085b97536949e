import { loadForEffort, MAX_RPE, repsToFailure } from '../strength';
import { isRated, type RatedSet } from './history';
import { followLoads } from './loads';
import {
  isAttempted,
  isUntouched,
  latestOf,
  slotMates,
  updateSet,
  type LoggedSet,
  type Sets,
} from './sets';
import { isSameWeight, loadable, suggestLoad, type Reason, type Setting } from './suggestions';

export type OfferReason = Reason | { kind: 'offTarget'; felt: number; aim: number };

/** Loads that the app proposes but leaves to the lifter. The first is for the set that shows it. */
export type Offer = {
  reason: OfferReason;
  loads: { setId: string; weight: number }[];
  /** The recent best e1RM, when a load is above it. */
  exceeds: number | null;
};

/** Percent work that names no RPE is meant to leave at least two reps in reserve. */
const USUAL_PERCENT_RPE = 8;

function isFixedLoad(set: LoggedSet): boolean {
  return !set.isWarmup && Boolean(set.target?.targetPercent) && set.target?.backoffPercent === null;
}

/** The RPE that a percent set aimed at, when it felt a full point or more away from that. */
function missedAim(set: LoggedSet & RatedSet): number | null {
  const { targetRpe, targetPercent, isAmrap } = set.target ?? {};
  if (targetRpe) return Math.abs(set.rpe - targetRpe) >= 1 ? targetRpe : null;
  if (isAmrap || !targetPercent) return null;
  const implied = MAX_RPE - (repsToFailure(targetPercent / 100) - set.reps);
  const aim = Math.max(USUAL_PERCENT_RPE, Math.round(implied * 2) / 2);
  // Such work is often easy on purpose, so only a hard set is news.
  return set.rpe - aim >= 1 ? aim : null;
}

function adjustment(sets: Sets, set: LoggedSet, setting: Setting): Offer | null {
  const mates = slotMates(sets, set);
  const last = latestOf(mates.filter(isAttempted));
  if (!last || !isRated(last) || !isFixedLoad(last) || !isFixedLoad(set)) return null;
  const aim = missedAim(last);
  if (aim === null) return null;
  const right = loadForEffort({ max: last.e1rm, reps: last.target?.reps ?? last.reps, rpe: aim });
  const perPercent = right / (last.target?.targetPercent ?? 100);
  const loads = mates
    .slice(mates.indexOf(set))
    .filter((other) => isUntouched(other) && isFixedLoad(other))
    .map((other) => ({
      setId: other.id,
      weight: loadable(perPercent * (other.target?.targetPercent ?? 0), other, setting),
    }));
  if (isSameWeight(loads[0]?.weight ?? null, set.weight)) return null;
  return withCeiling({ kind: 'offTarget', felt: last.rpe, aim }, loads, set, setting);
}

function withCeiling(
  reason: OfferReason,
  loads: Offer['loads'],
  set: LoggedSet,
  setting: Setting,
): Offer {
  const best = setting.liftOf(set.exerciseId).history.recentBestE1rm;
  const isAbove = best !== null && loads.some(({ weight }) => weight > best);
  return { reason, loads, exceeds: isAbove ? best : null };
}

export function offerFor(sets: Sets, set: LoggedSet, setting: Setting): Offer | null {
  if (!isUntouched(set)) return null;
  const suggestion = suggestLoad(sets, set, setting);
  if (!suggestion?.needsConsent) return adjustment(sets, set, setting);
  const loads = [{ setId: set.id, weight: suggestion.weight }];
  return withCeiling(suggestion.reason, loads, set, setting);
}

/** An accepted load counts as typed. Sets that it carries to stay open to the next offer. */
export function acceptOffer(sets: Sets, offer: Offer, setting: Setting): Sets {
  return offer.loads.reduce((current, { setId, weight }) => {
    const set = current.find((other) => other.id === setId);
    if (!set || !isUntouched(set) || isSameWeight(set.weight, weight)) return current;
    const typed = updateSet(current, setId, { weight, isWeightTyped: true });
    return followLoads(current, typed, setting);
  }, sets);
}
