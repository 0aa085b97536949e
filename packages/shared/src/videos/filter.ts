import { OPEN_RANGE, type Range } from '../ranges';
import { toKg, type Unit } from '../units';

export type ClipFilter = {
  search: string;
  exerciseId: string | null;
  reps: Range<number>;
  weightKg: Range<number>;
  dates: Range<string>;
};

export const NO_CLIP_FILTER: ClipFilter = {
  search: '',
  exerciseId: null,
  reps: OPEN_RANGE,
  weightKg: OPEN_RANGE,
  dates: OPEN_RANGE,
};

/** Widened by the rounding of the display, so that 100 kg, shown as 220.46 lb, is within 220.46. */
export function storedWeightRange({ from, to }: Range<number>, unit: Unit): Range<number> {
  const slack = toKg(0.0051, unit);
  return { from: from === null ? null : from - slack, to: to === null ? null : to + slack };
}
