type Effort = { rpe: number | null; rir: number | null };

export const NO_EFFORT: Effort = { rpe: null, rir: null };
export const MAX_RPE = 10;
export const MAX_RIR = 5;
/** Below this, lifters cannot tell how many reps were left. */
const LOWEST_COUNTED_RPE = 6;

export function effortFromRpe(rpe: number): Effort {
  return { rpe, rir: rpe < LOWEST_COUNTED_RPE ? null : MAX_RPE - rpe };
}

/** RIR 5 is kept as typed, although RPE 5 on its own leaves RIR empty. */
export function effortFromRir(rir: number): Effort {
  return { rpe: MAX_RPE - rir, rir };
}
