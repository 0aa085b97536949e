import { findRecords, type RecordCandidate, type RecordMark } from '@powerlog/shared/progress';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { isAmong, loggedSets, personalRecords, sessions, staleRecords, type Orm } from '@/db';
import { isInKeptSession, isWorkingSetRow } from './working-sets';

/** The best of each kind among an exercise's records from before an instant. */
export function readStanding(orm: Orm, exerciseId: string, before: string): Promise<RecordMark[]> {
  const { kind, reps, weight, achievedAt } = personalRecords;
  return orm
    .select({ kind, reps, weight: sql<number>`max(${weight})` })
    .from(personalRecords)
    .where(and(eq(personalRecords.exerciseId, exerciseId), lt(achievedAt, before)))
    .groupBy(kind, reps);
}

/** A set with no time of its own counts as the oldest, and is outdated from the empty instant. */
async function readSetsSince(
  orm: Orm,
  exerciseId: string,
  since: string,
): Promise<RecordCandidate[]> {
  const { id, weight, reps, e1rm, completedAt, slot, order } = loggedSets;
  const rows = await orm
    .select({ id, weight, reps, e1rm, completedAt })
    .from(loggedSets)
    .innerJoin(sessions, isInKeptSession())
    .where(
      and(
        eq(loggedSets.exerciseId, exerciseId),
        isWorkingSetRow(),
        since === '' ? undefined : gte(completedAt, since),
      ),
    )
    .orderBy(completedAt, sessions.startedAt, slot, order, id)
    .values();
  return (rows as [string, number, number, number | null, string | null][]).map((row) => ({
    setId: row[0],
    weight: row[1],
    reps: row[2],
    e1rm: row[3],
    achievedAt: row[4] ?? '',
  }));
}

/**
 * Brings records up to date from the earliest set that changed, for some exercises or all.
 * The stale marks go last, so a run that is cut short is simply done again.
 */
export async function refreshRecords(orm: Orm, exerciseIds?: readonly string[]): Promise<void> {
  const isWanted = exerciseIds && isAmong(staleRecords.exerciseId, exerciseIds);
  const stale = await orm.select().from(staleRecords).where(isWanted);
  if (stale.length === 0) return;

  const found = [];
  for (const { exerciseId, since } of stale) {
    const standing = await readStanding(orm, exerciseId, since);
    const sets = await readSetsSince(orm, exerciseId, since);
    for (const record of findRecords(sets, standing)) found.push({ ...record, exerciseId });
  }

  // A set moved to another exercise may still hold a row there, hence `replace`.
  await orm.run(sql`
    delete from PersonalRecord where rowid in (
      select PersonalRecord.rowid from StaleRecord cross join PersonalRecord using (exerciseId)
      where achievedAt >= since and ${isWanted ?? sql`1`})`);
  await orm.run(sql`
    replace into PersonalRecord (setId, kind, exerciseId, reps, weight, achievedAt, previous)
    select value ->> 'setId', value ->> 'kind', value ->> 'exerciseId', value ->> 'reps',
      value ->> 'weight', value ->> 'achievedAt', value ->> 'previous'
    from json_each(${JSON.stringify(found)})`);
  await orm.delete(staleRecords).where(isWanted);
}
