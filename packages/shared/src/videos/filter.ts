import { parseTypedNumber, toKg, type Unit } from '../units';

/** Both ends count, and either may be open. */
export type Range<T> = { from: T | null; to: T | null };

export type ClipFilter = {
  search: string;
  exerciseId: string | null;
  reps: Range<number>;
  weightKg: Range<number>;
  dates: Range<string>;
};

export const OPEN_RANGE: Range<never> = { from: null, to: null };

export const NO_CLIP_FILTER: ClipFilter = {
  search: '',
  exerciseId: null,
  reps: OPEN_RANGE,
  weightKg: OPEN_RANGE,
  dates: OPEN_RANGE,
};

export function isOpenRange(range: Range<unknown>): boolean {
  return range.from === null && range.to === null;
}

/** Ends given the wrong way round mean the same range. */
export function orderedRange<T extends number | string>({ from, to }: Range<T>): Range<T> {
  return from !== null && to !== null && from > to ? { from: to, to: from } : { from, to };
}

/** One typed end of a range: null when left blank, undefined when it is no amount. */
export function parseRangeEnd(text: string): number | null | undefined {
  if (text.trim() === '') return null;
  const value = parseTypedNumber(text);
  return value === null || value < 0 ? undefined : value;
}

/** Widened by the rounding of the display, so that 100 kg, shown as 220.46 lb, is within 220.46. */
export function storedWeightRange({ from, to }: Range<number>, unit: Unit): Range<number> {
  const slack = toKg(0.005, unit);
  return { from: from === null ? null : from - slack, to: to === null ? null : to + slack };
}
