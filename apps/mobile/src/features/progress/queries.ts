import { groupBy } from '@powerlog/shared/lists';
import {
  withIntensity,
  type LiftDay,
  type LiftTotals,
  type RecordMark,
} from '@powerlog/shared/progress';
import { meetOrder } from '@powerlog/shared/vocabulary';
import { and, eq, exists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { exercises, loggedSets, personalRecords, sessions, type Orm } from '@/db';
import { isInKeptSession, isWorkingSetRow, refreshRecords, sessionDate } from '@/features/records';

export type Lift = { id: string; name: string; isMain: boolean };

export type LiftLog = { lifts: Lift[]; lift: Lift; days: LiftDay[] };

export interface StandingRecord extends RecordMark {
  previous: number | null;
  sessionId: string;
  date: string;
  set: { weight: number; reps: number; rpe: number | null };
}

/** Exercises with a working set: the main lifts in competition order, then the rest by name. */
async function readTrainedLifts(orm: Orm): Promise<Lift[]> {
  const { id, name, isMain, category } = exercises;
  const workingSets = orm
    .select({ one: sql`1` })
    .from(loggedSets)
    .innerJoin(sessions, isInKeptSession())
    .where(and(eq(loggedSets.exerciseId, id), isWorkingSetRow()));
  const lifts = await orm
    .select({ id, name, isMain, category })
    .from(exercises)
    .where(exists(workingSets))
    .orderBy(sql`${name} collate nocase`);
  return lifts.sort((a, b) => meetOrder(a) - meetOrder(b));
}

/** Many fields as one value, since each value costs more to hand over than to compute. */
function jsonObject<Fields>(fields: Record<keyof Fields, SQLWrapper>): SQL<Fields> {
  const pairs = Object.entries(fields).map(([name, value]) => sql`${name}, ${value}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`.mapWith((json): Fields => JSON.parse(json));
}

async function readLiftDays(orm: Orm, exerciseId: string): Promise<LiftDay[]> {
  const { weight, reps, rpe, e1rm } = loggedSets;
  const totals = jsonObject<LiftTotals>({
    date: sessionDate(),
    blockId: sessions.blockId,
    blockName: sessions.blockName,
    programName: sessions.programName,
    programWeek: sessions.programWeek,
    volume: sql`sum(${weight} * ${reps})`,
    topWeight: sql`max(${weight})`,
    // Reps ride in the last two digits, so the maximum is the most reps at the top weight.
    topReps: sql`max(cast(${weight} * 1000 as integer) * 100 + ${reps}) % 100`,
    topE1rm: sql`max(${e1rm})`,
    loadedSets: sql`sum(${weight} > 0)`,
    weightSum: sql`sum(${weight})`,
    ratedSets: sql`count(${rpe})`,
    rpeSum: sql`total(${rpe})`,
  });
  const workouts = await orm
    .select({ totals })
    .from(loggedSets)
    .innerJoin(sessions, isInKeptSession())
    .where(and(eq(loggedSets.exerciseId, exerciseId), isWorkingSetRow()))
    .groupBy(loggedSets.sessionId)
    .orderBy(sessionDate(), sessions.startedAt);
  return withIntensity(workouts.map((workout) => workout.totals));
}

/** The chosen lift's workouts, or else the first lift's. Null while nothing has been lifted. */
export async function readLiftLog(orm: Orm, chosenId: string | null): Promise<LiftLog | null> {
  const lifts = await readTrainedLifts(orm);
  const lift = lifts.find(({ id }) => id === chosenId) ?? lifts[0];
  return lift ? { lifts, lift, days: await readLiftDays(orm, lift.id) } : null;
}

/** The records that stand today, by exercise id: the e1RM, then rep maxes from singles up. */
export async function readStandingRecords(orm: Orm): Promise<Record<string, StandingRecord[]>> {
  await refreshRecords(orm);
  const { exerciseId, kind, reps, previous, setId } = personalRecords;
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const best = orm
    .select({
      exerciseId,
      kind,
      reps,
      previous,
      setId,
      kg: sql<number>`max(${personalRecords.weight})`.as('kg'),
    })
    .from(personalRecords)
    .groupBy(exerciseId, reps)
    .as('best');
  const records = await orm
    .select({
      exerciseId: best.exerciseId,
      kind: best.kind,
      reps: best.reps,
      weight: best.kg,
      previous: best.previous,
      sessionId: loggedSets.sessionId,
      date: sessionDate(),
      set: {
        weight: sql<number>`${loggedSets.weight}`,
        reps: sql<number>`${loggedSets.reps}`,
        rpe: loggedSets.rpe,
      },
    })
    .from(best)
    .innerJoin(loggedSets, eq(loggedSets.id, best.setId))
    .innerJoin(sessions, isInKeptSession())
    .orderBy(best.reps);
  return Object.fromEntries(groupBy(records, (record) => record.exerciseId));
}
