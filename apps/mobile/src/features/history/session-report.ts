import type { Row } from '@powerlog/shared/entities';
import {
  netRecords,
  summariseSession,
  type ExerciseSummary,
  type SessionSummary,
} from '@powerlog/shared/progress';
import { and, desc, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { exercises, isAmong, loggedSets, readRow, sessions, type Orm } from '@/db';
import {
  isInKeptSession,
  isWorkingSetRow,
  readRecordsOfSessions,
  type WorkoutRecord,
} from '@/features/records';

export interface ExerciseReport extends ExerciseSummary {
  name: string;
  /** The top e1RM of the last workout before this one that had one. */
  lastE1rm: number | null;
  records: WorkoutRecord[];
}

export interface SessionReport extends SessionSummary {
  session: Row<'Session'>;
  exercises: ExerciseReport[];
}

async function readLastE1rm(
  orm: Orm,
  exerciseId: string,
  session: Row<'Session'>,
): Promise<number | null> {
  const hasE1rm = and(
    eq(loggedSets.exerciseId, exerciseId),
    isWorkingSetRow(),
    gt(loggedSets.e1rm, 0),
  );
  const lastSession = orm
    .select({ id: loggedSets.sessionId })
    .from(loggedSets)
    .innerJoin(sessions, isInKeptSession())
    .where(and(hasE1rm, lt(loggedSets.completedAt, session.startedAt), ne(sessions.id, session.id)))
    .orderBy(desc(loggedSets.completedAt))
    .limit(1);
  const [last] = await orm
    .select({ e1rm: sql<number | null>`max(${loggedSets.e1rm})` })
    .from(loggedSets)
    .where(and(eq(loggedSets.sessionId, lastSession), hasE1rm));
  return last?.e1rm ?? null;
}

/** Null when the workout was discarded or deleted. */
export async function readSessionReport(
  orm: Orm,
  sessionId: string,
): Promise<SessionReport | null> {
  const session = await readRow(orm, 'Session', sessionId);
  if (!session || session.state === 'discarded') return null;
  const summary = summariseSession(
    await orm
      .select()
      .from(loggedSets)
      .where(eq(loggedSets.sessionId, sessionId))
      .orderBy(loggedSets.slot, loggedSets.order),
  );
  const records = netRecords(await readRecordsOfSessions(orm, [sessionId]));
  const names = await orm
    .select({ id: exercises.id, name: exercises.name })
    .from(exercises)
    .where(
      isAmong(
        exercises.id,
        summary.exercises.map((one) => one.exerciseId),
      ),
    );
  const reports = summary.exercises.map(async (one) => ({
    ...one,
    name: names.find(({ id }) => id === one.exerciseId)?.name ?? 'Unknown exercise',
    lastE1rm: one.topE1rm === null ? null : await readLastE1rm(orm, one.exerciseId, session),
    records: records.filter((record) => record.exerciseId === one.exerciseId),
  }));
  return { ...summary, session, exercises: await Promise.all(reports) };
}
