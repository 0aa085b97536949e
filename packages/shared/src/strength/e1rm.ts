import { MAX_RPE } from './effort';

/** Epley's line, anchored so that a single with nothing in reserve is the max itself. */
function maxPerKilo(repsPossible: number): number {
  return 1 + (repsPossible - 1) / 30;
}

/** Estimated one-rep max, unrounded. A missing RIR counts as 0. */
export function e1rm(set: { weight: number; reps: number; rir?: number | null }): number {
  return set.weight * maxPerKilo(set.reps + (set.rir ?? 0));
}

/** The e1RM of a set as entered so far. Bodyweight work (weight 0) has none. */
export function e1rmOrNull(set: {
  weight: number | null;
  reps: number | null;
  rir: number | null;
}): number | null {
  const { weight, reps, rir } = set;
  return weight && reps ? e1rm({ weight, reps, rir }) : null;
}

/** The weight at which `reps` would feel like `rpe` to a lifter with this max. Unrounded. */
export function loadForEffort(target: { max: number; reps: number; rpe: number }): number {
  return target.max / maxPerKilo(target.reps + MAX_RPE - target.rpe);
}

/** How many reps a lifter could do with this share of their max; 1 at the max itself. */
export function repsToFailure(shareOfMax: number): number {
  return (1 / shareOfMax - 1) * 30 + 1;
}
