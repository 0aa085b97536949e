import type { Row } from '@powerlog/shared/entities';
import { draftOfPlan, nextSession, type Plan, type ProgramDraft } from '@powerlog/shared/programs';
import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq, sql } from 'drizzle-orm';
import {
  blocks,
  exercises,
  isAmong,
  plannedSessions,
  plannedSets,
  programs,
  readRow,
  sessions,
  useLocalQuery,
  type Orm,
} from '@/db';

/** A program's blocks and workouts, without their sets. */
export type Outline = Omit<Plan, 'sets'> & {
  program: Row<'Program'>;
  finishedIds: Set<string>;
  /** Finished, or under way. */
  loggedIds: Set<string>;
};

export type StoredProgram = Outline & Plan & { exercises: Row<'Exercise'>[] };

export const OUTLINE_TABLES = ['Program', 'Block', 'PlannedSession', 'Session'] as const;

/** Two devices may each have activated one; the later wins. */
export async function readActiveProgram(orm: Orm): Promise<Row<'Program'> | null> {
  const [program] = await orm
    .select()
    .from(programs)
    .where(eq(programs.status, 'active'))
    .orderBy(desc(programs.activatedAt), desc(programs.id))
    .limit(1);
  return program ?? null;
}

export async function readOutline(orm: Orm, program: Row<'Program'>): Promise<Outline> {
  const rows = await orm
    .select({
      block: blocks,
      session: plannedSessions,
      // Null with no workout logged, 0 while one is open, 1 once one is finished.
      finished: sql<number | null>`(
        select max(${sessions.state} = 'finished') from ${sessions}
        where ${sessions.plannedSessionId} = ${plannedSessions.id} and ${sessions.state} != 'discarded')`,
    })
    .from(blocks)
    .leftJoin(plannedSessions, eq(plannedSessions.blockId, blocks.id))
    .where(eq(blocks.programId, program.id))
    .orderBy(blocks.order, blocks.id, plannedSessions.week, plannedSessions.day);
  const idsWhere = (holds: (finished: number | null) => boolean): Set<string> =>
    new Set(
      rows.flatMap(({ session, finished }) => (session && holds(finished) ? [session.id] : [])),
    );
  return {
    program,
    blocks: [...new Map(rows.map(({ block }) => [block.id, block])).values()],
    sessions: rows.flatMap(({ session }) => session ?? []),
    finishedIds: idsWhere((finished) => finished === 1),
    loggedIds: idsWhere((finished) => finished !== null),
  };
}

/** A row can still say "active" after another device has replaced or finished its program. */
export function trueStatus(
  { program, sessions, finishedIds }: Outline,
  activeId?: string,
): Row<'Program'>['status'] {
  if (program.status !== 'active') return program.status;
  if (program.id !== activeId) return 'archived';
  return nextSession(sessions, finishedIds) ? 'active' : 'completed';
}

export async function requireOutline(orm: Orm, programId: string): Promise<Outline> {
  const program = await readRow(orm, 'Program', programId);
  if (!program) throw new Error('This program has been deleted.');
  return readOutline(orm, program);
}

export function readSets(orm: Orm, sessionIds: string[]): Promise<Row<'PlannedSet'>[]> {
  return orm
    .select()
    .from(plannedSets)
    .where(isAmong(plannedSets.plannedSessionId, sessionIds))
    .orderBy(plannedSets.plannedSessionId, plannedSets.slot, plannedSets.order);
}

/** The exercises of these sets, and the lifts whose maxes they borrow. */
export function readExercisesOf(orm: Orm, sets: Row<'PlannedSet'>[]): Promise<Row<'Exercise'>[]> {
  const ids = new Set(sets.flatMap((set) => [set.exerciseId, set.maxExerciseId ?? set.exerciseId]));
  return orm
    .select()
    .from(exercises)
    .where(isAmong(exercises.id, [...ids]));
}

export async function readStoredProgram(orm: Orm, outline: Outline): Promise<StoredProgram> {
  const sets = await readSets(
    orm,
    outline.sessions.map(({ id }) => id),
  );
  return { ...outline, sets, exercises: await readExercisesOf(orm, sets) };
}

/** Null once the program is deleted. */
export function useStoredProgram(programId: string): UseQueryResult<StoredProgram | null> {
  return useLocalQuery(
    ['program', programId],
    [...OUTLINE_TABLES, 'PlannedSet', 'Exercise'],
    async (orm) => {
      const program = await readRow(orm, 'Program', programId);
      if (!program) return null;
      const outline = await readOutline(orm, program);
      const status = trueStatus(outline, (await readActiveProgram(orm))?.id);
      return readStoredProgram(orm, { ...outline, program: { ...program, status } });
    },
  );
}

export function exerciseName(known: readonly Row<'Exercise'>[], id: string): string {
  // An exercise made on another device may arrive after the sets that use it.
  return known.find((exercise) => exercise.id === id)?.name ?? 'Unknown exercise';
}

export function draftOfProgram(stored: StoredProgram): ProgramDraft {
  const draft = draftOfPlan(stored, (id) => exerciseName(stored.exercises, id));
  return { ...draft, name: stored.program.name };
}
