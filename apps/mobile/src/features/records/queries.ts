import { bestsOf, type Bests, type SetRecord } from '@powerlog/shared/progress';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isAmong, loggedSets, personalRecords, type Orm } from '@/db';
import { readStanding, refreshRecords } from './refresh';

export type WorkoutRecord = SetRecord & { exerciseId: string; sessionId: string };

/** Every record that these workouts made, whether or not it still stands. */
export async function readRecordsOfSessions(
  orm: Orm,
  sessionIds: readonly string[],
): Promise<WorkoutRecord[]> {
  const { id, exerciseId, sessionId } = loggedSets;
  const isWanted = isAmong(sessionId, sessionIds);
  const lifts = await orm.selectDistinct({ exerciseId }).from(loggedSets).where(isWanted);
  await refreshRecords(
    orm,
    lifts.map((lift) => lift.exerciseId),
  );
  // A set moved to another exercise leaves a stale row behind. The plus keeps SQLite on the key.
  const isOfSameLift = sql`+${personalRecords.exerciseId} = ${exerciseId}`;
  return orm
    .select({ ...getTableColumns(personalRecords), sessionId })
    .from(loggedSets)
    .crossJoin(personalRecords)
    .where(and(isWanted, eq(personalRecords.setId, id), isOfSameLift))
    .orderBy(personalRecords.kind);
}

/** Each exercise's best e1RM, and best weight by rep count, from before an instant. */
export async function readBests(
  orm: Orm,
  exerciseIds: readonly string[],
  beforeInstant: string,
): Promise<Record<string, Bests>> {
  await refreshRecords(orm, exerciseIds);
  const bests: [string, Bests][] = [];
  for (const id of new Set(exerciseIds)) {
    bests.push([id, bestsOf(await readStanding(orm, id, beforeInstant))]);
  }
  return Object.fromEntries(bests);
}
