import { useDeferredValue } from 'react';

/** A week's first day fills a phone's screen, so it is painted before the others are built. */
export function useFirstThenAll<Day>(days: readonly Day[]): readonly Day[] {
  return useDeferredValue(true, false) ? days : days.slice(0, 1);
}
