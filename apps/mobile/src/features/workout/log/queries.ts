import type { Row } from '@powerlog/shared/entities';
import {
  inOrder,
  RECENT_DAYS,
  summariseRecent,
  type LiftHistory,
  type PastSet,
  type Sets,
} from '@powerlog/shared/workout';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte, inArray, lt, ne, type SQL } from 'drizzle-orm';
import { exercises, isAmong, loggedSets, readRow, sessions, type Orm } from '@/db';
import { readDefaultGym } from '@/features/gyms';
import { isInKeptSession, readBests } from '@/features/records';
import type { Surroundings, Workout } from './state';

type Session = Row<'Session'>;

export async function readSets(orm: Orm, sessionId: string): Promise<Sets> {
  return inOrder(await orm.select().from(loggedSets).where(eq(loggedSets.sessionId, sessionId)));
}

function selectPastSets(
  orm: Orm,
  where: SQL | undefined,
): Promise<(PastSet & { exerciseId: string })[]> {
  const { sessionId, exerciseId, weight, reps, rpe, rir, e1rm, status, isWarmup, completedAt } =
    loggedSets;
  return orm
    .select({ sessionId, exerciseId, weight, reps, rpe, rir, e1rm, status, isWarmup, completedAt })
    .from(loggedSets)
    .innerJoin(sessions, isInKeptSession())
    .where(and(eq(status, 'done'), where))
    .orderBy(loggedSets.slot, loggedSets.order);
}

function liftedBefore(session: Session): SQL | undefined {
  return and(lt(loggedSets.completedAt, session.startedAt), ne(loggedSets.sessionId, session.id));
}

async function readLastTime(orm: Orm, session: Session, exerciseId: string): Promise<PastSet[]> {
  const lastSession = orm
    .select({ id: loggedSets.sessionId })
    .from(loggedSets)
    .innerJoin(sessions, isInKeptSession())
    .where(
      and(
        eq(loggedSets.exerciseId, exerciseId),
        eq(loggedSets.status, 'done'),
        liftedBefore(session),
      ),
    )
    .orderBy(desc(loggedSets.completedAt))
    .limit(1);
  // Picked out here, since naming the exercise would tempt SQLite to walk its whole history.
  const sets = await selectPastSets(orm, eq(loggedSets.sessionId, lastSession));
  return sets.filter((set) => set.exerciseId === exerciseId);
}

async function readHistories(
  orm: Orm,
  session: Session,
  exerciseIds: string[],
): Promise<Record<string, LiftHistory>> {
  const since = subDays(session.startedAt, RECENT_DAYS).toISOString();
  const recent = await selectPastSets(
    orm,
    and(
      isAmong(loggedSets.exerciseId, exerciseIds),
      gte(loggedSets.completedAt, since),
      liftedBefore(session),
      // The sets' own time is what the index has; the workout's keeps it whole at the edge.
      gte(sessions.startedAt, since),
    ),
  );
  const bests = await readBests(orm, exerciseIds, session.startedAt);
  const histories: Record<string, LiftHistory> = {};
  for (const [exerciseId, best] of Object.entries(bests)) {
    const history = summariseRecent(recent.filter((set) => set.exerciseId === exerciseId));
    if (history.lastTime.length === 0)
      history.lastTime = await readLastTime(orm, session, exerciseId);
    histories[exerciseId] = { ...history, bests: best };
  }
  return histories;
}

export async function readSurroundings(
  orm: Orm,
  session: Session,
  ofExercises: readonly string[],
): Promise<Surroundings> {
  const exerciseIds = [...new Set(ofExercises)];
  const rows = await orm.select().from(exercises).where(isAmong(exercises.id, exerciseIds));
  const ownGym = session.gymId ? await readRow(orm, 'GymProfile', session.gymId) : null;
  return {
    gym: ownGym ?? (await readDefaultGym(orm)),
    exercises: Object.fromEntries(rows.map((exercise) => [exercise.id, exercise])),
    histories: await readHistories(orm, session, exerciseIds),
  };
}

/** `alsoKnow` names exercises that the screen may need though no stored set has them. */
export async function readWorkout(
  orm: Orm,
  sessionId: string,
  alsoKnow: readonly string[] = [],
): Promise<Workout | null> {
  const session = await readRow(orm, 'Session', sessionId);
  if (!session || session.state === 'discarded') return null;
  const sets = await readSets(orm, sessionId);
  const exerciseIds = [...sets.map((set) => set.exerciseId), ...alsoKnow];
  return { session, sets, surroundings: await readSurroundings(orm, session, exerciseIds) };
}

export async function readLatestOpenSession(orm: Orm): Promise<Session | null> {
  const [session] = await orm
    .select()
    .from(sessions)
    .where(inArray(sessions.state, ['active', 'minimised']))
    .orderBy(desc(sessions.startedAt))
    .limit(1);
  return session ?? null;
}
