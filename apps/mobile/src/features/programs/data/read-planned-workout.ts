import type { Row } from '@powerlog/shared/entities';
import { resolveTarget } from '@powerlog/shared/programs';
import { eq } from 'drizzle-orm';
import { blocks, plannedSessions, programs, type Orm } from '@/db';
import { readSets } from './read-program';

type Copied = 'plannedSessionId' | 'name' | 'programName' | 'blockId' | 'blockName' | 'programWeek';

type PlannedWorkout = {
  /** What a Session keeps of its program. */
  session: Pick<Row<'Session'>, Copied>;
  note: string;
  sets: (Pick<Row<'PlannedSet'>, 'exerciseId' | 'slot' | 'order' | 'isWarmup'> & {
    plannedSetId: string;
    target: NonNullable<Row<'LoggedSet'>['target']>;
  })[];
};

type Lineage = { day: Row<'PlannedSession'>; block: Row<'Block'>; program: Row<'Program'> };

export async function readLineage(
  orm: Orm,
  plannedSessionId: string,
): Promise<Lineage | undefined> {
  const [lineage] = await orm
    .select({ day: plannedSessions, block: blocks, program: programs })
    .from(plannedSessions)
    .innerJoin(blocks, eq(blocks.id, plannedSessions.blockId))
    .innerJoin(programs, eq(programs.id, blocks.programId))
    .where(eq(plannedSessions.id, plannedSessionId));
  return lineage;
}

function workoutName({ name, week, day }: Row<'PlannedSession'>): string {
  return name || `Week ${week}, day ${day}`;
}

export async function readPlannedWorkout(
  orm: Orm,
  plannedSessionId: string,
): Promise<PlannedWorkout | null> {
  const lineage = await readLineage(orm, plannedSessionId);
  if (!lineage) return null;
  const { day, block, program } = lineage;
  const sets = await readSets(orm, [plannedSessionId]);
  return {
    session: {
      plannedSessionId,
      name: workoutName(day),
      programName: program.name,
      blockId: block.id,
      blockName: block.name,
      programWeek: day.week,
    },
    note: day.note,
    sets: sets.map((set) => ({
      plannedSetId: set.id,
      exerciseId: set.exerciseId,
      slot: set.slot,
      order: set.order,
      isWarmup: set.isWarmup,
      target: resolveTarget(set, program),
    })),
  };
}
