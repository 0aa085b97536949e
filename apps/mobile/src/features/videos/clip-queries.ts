import type { Row } from '@powerlog/shared/entities';
import { searchExercises } from '@powerlog/shared/exercises';
import type { Range } from '@powerlog/shared/ranges';
import type { Unit } from '@powerlog/shared/units';
import { storedWeightRange, type ClipFilter, type SetFigures } from '@powerlog/shared/videos';
import { and, desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { exercises, isAmong, loggedSets, sessions, videos, type Orm, type TableName } from '@/db';

/** A clip with its set as that stands now. It outlives a set that another device deleted unawares. */
export type Clip = Pick<Row<'Video'>, 'id' | 'localUri' | 'mime' | 'durationSec' | 'uploadState'> &
  SetFigures & {
    exercise: string;
    date: string;
    sessionId: string | null;
    sessionState: Row<'Session'>['state'] | null;
  };

export const CLIP_TABLES: TableName[] = ['Video', 'LoggedSet', 'Session', 'Exercise'];

const date = sql<string>`coalesce(${sessions.localDate}, substr(${videos.createdAt}, 1, 10))`;
const NEWEST_FIRST = [desc(videos.createdAt), desc(videos.id)];
const ofItsSet = eq(loggedSets.id, videos.setId);
const ofItsSession = eq(sessions.id, loggedSets.sessionId);

export async function readClips(orm: Orm, where: SQL | undefined, limit: number): Promise<Clip[]> {
  return orm
    .select({
      id: videos.id,
      localUri: videos.localUri,
      mime: videos.mime,
      durationSec: videos.durationSec,
      uploadState: videos.uploadState,
      weight: loggedSets.weight,
      reps: loggedSets.reps,
      rpe: loggedSets.rpe,
      exercise: sql<string>`coalesce(${exercises.name}, 'No set')`,
      date,
      sessionId: sessions.id,
      sessionState: sessions.state,
    })
    .from(videos)
    .leftJoin(loggedSets, ofItsSet)
    .leftJoin(sessions, ofItsSession)
    .leftJoin(exercises, eq(exercises.id, loggedSets.exerciseId))
    .where(where)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function readClipIds(orm: Orm, where: SQL | undefined): Promise<string[]> {
  const rows = await orm
    .select({ id: videos.id })
    .from(videos)
    .leftJoin(loggedSets, ofItsSet)
    .leftJoin(sessions, ofItsSession)
    .where(where)
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ id }) => id);
}

export async function readFilmedExercises(orm: Orm): Promise<Row<'Exercise'>[]> {
  // A cross join makes SQLite walk the clips, not the far longer list of sets.
  const filmed = orm
    .select({ id: loggedSets.exerciseId })
    .from(videos)
    .crossJoin(loggedSets)
    .where(ofItsSet);
  return orm.select().from(exercises).where(inArray(exercises.id, filmed)).orderBy(exercises.name);
}

export async function conditionOf(
  orm: Orm,
  filter: ClipFilter,
  unit: Unit,
): Promise<SQL | undefined> {
  const search = filter.search.trim();
  const found = search ? searchExercises(search, await readFilmedExercises(orm)) : null;
  return and(
    found
      ? isAmong(
          loggedSets.exerciseId,
          found.map(({ id }) => id),
        )
      : undefined,
    filter.exerciseId ? eq(loggedSets.exerciseId, filter.exerciseId) : undefined,
    within(loggedSets.reps, filter.reps),
    within(loggedSets.weight, storedWeightRange(filter.weightKg, unit)),
    within(date, filter.dates),
  );
}

function within(value: SQLWrapper, { from, to }: Range<number | string>): SQL | undefined {
  return and(
    from === null ? undefined : sql`${value} >= ${from}`,
    to === null ? undefined : sql`${value} <= ${to}`,
  );
}
