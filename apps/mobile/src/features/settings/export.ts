import { ENTITY_NAMES } from '@powerlog/shared/entities';
import { rowsToJson, setsToCsv, type ExportedSet, type OwnedRows } from '@powerlog/shared/export';
import { eq, inArray, sql } from 'drizzle-orm';
import { entityTables, exercises, loggedSets, read, sessions, type Orm } from '@/db';
import { preferences } from '@/features/preferences';
import { isInKeptSession, sessionDate } from '@/features/records';
import { shareFile } from '@/platform/share-file';
import { today } from '@/platform/today';

type SetCells = [
  string,
  number | null,
  number | null,
  number | null,
  number | null,
  number | null,
  ExportedSet['status'],
  number,
  string,
];

/** One row a workout with its sets as JSON: far quicker to pass between threads than a row a set. */
async function readLiftedSets(orm: Orm): Promise<ExportedSet[]> {
  const { weight, reps, rpe, rir, e1rm, status, isWarmup, note, slot, order } = loggedSets;
  const name = sql`coalesce(${exercises.name}, ${loggedSets.exerciseId})`;
  const cells = sql.join([name, weight, reps, rpe, rir, e1rm, status, isWarmup, note], sql`, `);
  const workouts = await orm
    .select({
      date: sessionDate(),
      note: sessions.note,
      sets: sql<string>`json_group_array(json_array(${cells}) order by ${slot}, ${order})`,
    })
    .from(sessions)
    .innerJoin(loggedSets, isInKeptSession())
    .leftJoin(exercises, eq(exercises.id, loggedSets.exerciseId))
    .where(inArray(status, ['done', 'missed']))
    .groupBy(sessions.id)
    .orderBy(sessionDate(), sessions.startedAt);
  return workouts.flatMap((workout) =>
    (JSON.parse(workout.sets) as SetCells[]).map((set, index) => ({
      date: workout.date,
      exercise: set[0],
      weight: set[1],
      reps: set[2],
      rpe: set[3],
      rir: set[4],
      e1rm: set[5],
      status: set[6],
      isWarmup: set[7] === 1,
      note: set[8],
      workoutNote: index === 0 ? workout.note : '',
    })),
  );
}

async function readOwnedRows(orm: Orm): Promise<OwnedRows> {
  const tables = ENTITY_NAMES.map(async (name) => [
    name,
    await orm.select().from(entityTables[name]),
  ]);
  return Object.fromEntries(await Promise.all(tables));
}

function fileName(extension: string): string {
  return `powerlog-${today()}.${extension}`;
}

export async function exportCsv(): Promise<void> {
  await shareFile({
    name: fileName('csv'),
    text: setsToCsv(await read(readLiftedSets), preferences().unit),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  });
}

export async function exportJson(): Promise<void> {
  await shareFile({
    name: fileName('json'),
    text: rowsToJson(await read(readOwnedRows), new Date().toISOString()),
    mimeType: 'application/json',
    uti: 'public.json',
  });
}
