import { bestsOf, groupBy, type Bests, type SetRecord } from '@powerlog/shared/progress';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { loggedSets, personalRecords, type Orm } from '@/db';
import { readStanding, refreshRecords } from './refresh';

/** The records that a workout's sets made, by set id. One with no `previous` is a "first". */
export async function readSessionRecords(
  orm: Orm,
  sessionId: string,
): Promise<Record<string, SetRecord[]>> {
  const isInSession = eq(loggedSets.sessionId, sessionId);
  const lifts = await orm
    .selectDistinct({ id: loggedSets.exerciseId })
    .from(loggedSets)
    .where(isInSession);
  await refreshRecords(
    orm,
    lifts.map((lift) => lift.id),
  );
  const records = await orm
    .select(getTableColumns(personalRecords))
    .from(loggedSets)
    .innerJoin(
      personalRecords,
      and(
        eq(personalRecords.setId, loggedSets.id),
        eq(personalRecords.exerciseId, loggedSets.exerciseId),
      ),
    )
    .where(isInSession)
    .orderBy(personalRecords.kind);
  return Object.fromEntries(groupBy(records, (record) => record.setId));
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
