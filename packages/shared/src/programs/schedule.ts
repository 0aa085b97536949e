import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { localDate } from '../calendar';
import type { Row } from '../entities';
import { weeksOf } from './plan';

type PlannedSession = Row<'PlannedSession'>;
/** Training days are weekdays, 0 for Sunday. */
export type Calendar = { startDate: string; trainingDays: readonly number[] };

const USUAL_DAYS = [[1], [1, 4], [1, 3, 5], [1, 2, 4, 5], [1, 2, 4, 5, 6], [1, 2, 3, 4, 5, 6]];

/** Weekdays that spread the program's fullest week over seven days. */
export function usualTrainingDays(sessions: readonly { week: number }[]): number[] {
  const fullest = Math.max(1, ...weeksOf(sessions).map((week) => week.length));
  return USUAL_DAYS[fullest - 1] ?? [0, 1, 2, 3, 4, 5, 6];
}

/** The first workout that is neither finished nor skipped, whatever its date. */
export function nextSession(
  sessions: readonly PlannedSession[],
  finishedIds: ReadonlySet<string>,
): PlannedSession | undefined {
  return sessions.find((session) => !session.isSkipped && !finishedIds.has(session.id));
}

/** How many weeks lie behind the lifter: up to the last with a logged workout, or skipped whole. */
export function trainedWeeks(
  sessions: readonly Pick<PlannedSession, 'id' | 'week' | 'isSkipped'>[],
  loggedIds: ReadonlySet<string>,
): number {
  const weeks = weeksOf(sessions);
  const lastLogged = weeks
    .map((week) => week.some(({ id }) => loggedIds.has(id)))
    .lastIndexOf(true);
  const firstOpen = weeks.findIndex((week) => week.some(({ isSkipped }) => !isSkipped));
  return Math.max(lastLogged + 1, firstOpen < 0 ? weeks.length : firstOpen);
}

/** Each call gives the next training date. */
function trainingDates({ startDate, trainingDays }: Calendar): () => string {
  let date = addDays(parseISO(startDate), -1);
  return () => {
    do date = addDays(date, 1);
    while (trainingDays.length > 0 && !trainingDays.includes(date.getDay()));
    return localDate(date);
  };
}

/**
 * Puts each workout on the next training day. A short week leaves its spare days free, and a long
 * one runs on. Workouts that were already behind the lifter at the start have no date and get none.
 */
export function withDates(
  sessions: readonly PlannedSession[],
  finishedIds: ReadonlySet<string>,
  calendar: Calendar,
): PlannedSession[] {
  const nextDate = trainingDates(calendar);
  const isOutside = (session: PlannedSession): boolean =>
    session.scheduledDate === null && (session.isSkipped || finishedIds.has(session.id));
  return weeksOf(sessions).flatMap((week) => {
    if (week.every(isOutside)) return week;
    const dated = week.map((day) => (isOutside(day) ? day : { ...day, scheduledDate: nextDate() }));
    for (let used = week.length; used < calendar.trainingDays.length; used += 1) nextDate();
    return dated;
  });
}

/** Skips the weeks before `firstWeek`. Going to another week brings back later skipped workouts. */
export function startFromWeek(
  sessions: readonly PlannedSession[],
  finishedIds: ReadonlySet<string>,
  firstWeek: number,
  calendar: Calendar,
): PlannedSession[] {
  const staysInWeek = nextSession(sessions, finishedIds)?.week === firstWeek;
  const restarted = sessions.map((session) => ({
    ...session,
    scheduledDate: null,
    isSkipped:
      !finishedIds.has(session.id) &&
      (session.week < firstWeek || (staysInWeek && session.isSkipped)),
  }));
  return withDates(restarted, finishedIds, calendar);
}
