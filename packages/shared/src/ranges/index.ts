/** Both ends count, and either may be open. */
export type Range<T> = { from: T | null; to: T | null };

export const OPEN_RANGE: Range<never> = { from: null, to: null };

/** Ends given the wrong way round mean the same range. */
export function orderedRange<T extends number | string>({ from, to }: Range<T>): Range<T> {
  return from !== null && to !== null && from > to ? { from: to, to: from } : { from, to };
}

/** "3–5", "From 3" or "Up to 5". Null when both ends are open. */
export function rangeText<T>({ from, to }: Range<T>, endText: (end: T) => string): string | null {
  if (from === null) return to === null ? null : `Up to ${endText(to)}`;
  if (to === null) return `From ${endText(from)}`;
  return from === to ? endText(from) : `${endText(from)}–${endText(to)}`;
}
