import { DAY_MS, dayNumber } from '../calendar';
import type { Row } from '../entities';
import { isAttempted, latestOf, type Sets } from './sets';

type Session = Row<'Session'>;

const LEFT_OPEN_MS = 2 * 60 * 60 * 1000;

/** A workout that was left open overnight ended with its last set, not when it was noticed. */
export function endOfWorkout(sets: Sets, now: number): string {
  const lastSetAt = latestOf(sets.filter(isAttempted))?.completedAt;
  const wasLeftOpen = lastSetAt && now - Date.parse(lastSetAt) > LEFT_OPEN_MS;
  return wasLeftOpen ? lastSetAt : new Date(now).toISOString();
}

export function dayOf(session: Session): string {
  return session.localDate ?? session.startedAt.slice(0, 10);
}

/** Moves a finished workout to another day. Its times keep their gaps and never pass `now`. */
export function moveToDay(
  workout: { session: Session; sets: Sets },
  localDate: string,
  now: number,
): { session: Session; sets: Sets } {
  const { session, sets } = workout;
  const days = dayNumber(localDate) - dayNumber(dayOf(session));
  const shiftMs = Math.min(days * DAY_MS, now - Date.parse(session.endedAt ?? session.startedAt));
  const shifted = (at: string): string => new Date(Date.parse(at) + shiftMs).toISOString();
  return {
    session: {
      ...session,
      localDate,
      startedAt: shifted(session.startedAt),
      endedAt: session.endedAt && shifted(session.endedAt),
    },
    sets: sets.map((set) =>
      set.completedAt ? { ...set, completedAt: shifted(set.completedAt) } : set,
    ),
  };
}

/** A browser's date field passes through years such as 0002 while one is being typed. */
const EARLIEST_DAY = '1970-01-01';

export function faultOfWorkoutDay(day: string | null, today: string): string | undefined {
  if (!day || day < EARLIEST_DAY) return 'Enter the whole date.';
  return day > today ? 'A workout cannot be in the future.' : undefined;
}
