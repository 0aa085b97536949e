import type { Row } from '@powerlog/shared/entities';
import { diffRows } from '@powerlog/shared/lists';
import { nextSession, startFromWeek, type Calendar } from '@powerlog/shared/programs';
import { and, eq, ne } from 'drizzle-orm';
import { programs, type Transaction } from '@/db';
import { readLineage } from './read-planned-workout';
import { readActiveProgram, readOutline, readSets, requireOutline } from './read-program';

async function archiveOthers(tx: Transaction, programId: string): Promise<void> {
  const others = await tx.orm
    .select()
    .from(programs)
    .where(and(eq(programs.status, 'active'), ne(programs.id, programId)));
  await tx.put(
    'Program',
    others.map((other) => ({ ...other, status: 'archived' as const })),
  );
}

/** A program that this one replaced on another device must not come back when this one ends. */
async function retire(
  tx: Transaction,
  programId: string,
  status: 'completed' | 'archived',
): Promise<void> {
  if ((await readActiveProgram(tx.orm))?.id === programId) await archiveOthers(tx, programId);
  await tx.patch('Program', programId, { status });
}

export function archiveProgram(tx: Transaction, programId: string): Promise<void> {
  return retire(tx, programId, 'archived');
}

/** Completes a program with no workout left, and reopens a completed one that has some again. */
export async function settleStatus(tx: Transaction, program: Row<'Program'>): Promise<void> {
  const { sessions, finishedIds } = await readOutline(tx.orm, program);
  const hasMore = nextSession(sessions, finishedIds) !== undefined;
  if (program.status === 'active' && !hasMore) await retire(tx, program.id, 'completed');
  if (program.status === 'completed' && hasMore) {
    const status = (await readActiveProgram(tx.orm)) ? 'archived' : 'active';
    await tx.patch('Program', program.id, { status });
  }
}

/** Call it once a workout of a program has been finished or deleted. */
export async function settleProgram(tx: Transaction, plannedSessionId: string): Promise<void> {
  const lineage = await readLineage(tx.orm, plannedSessionId);
  if (lineage) await settleStatus(tx, lineage.program);
}

export async function setSkipped(
  tx: Transaction,
  plannedSessionId: string,
  isSkipped: boolean,
): Promise<void> {
  await tx.patch('PlannedSession', plannedSessionId, { isSkipped });
  await settleProgram(tx, plannedSessionId);
}

/** Makes it the one active program, with its workouts dated from `firstWeek` on. */
export async function activateProgram(
  tx: Transaction,
  programId: string,
  firstWeek: number,
  { startDate, trainingDays }: Calendar,
): Promise<void> {
  const { sessions, finishedIds } = await requireOutline(tx.orm, programId);
  const scheduled = startFromWeek(sessions, finishedIds, firstWeek, { startDate, trainingDays });
  if (!nextSession(scheduled, finishedIds)) {
    throw new Error(`Every workout from week ${firstWeek} on is finished.`);
  }
  await tx.put('PlannedSession', diffRows(sessions, scheduled).changed);
  await archiveOthers(tx, programId);
  await tx.patch('Program', programId, {
    status: 'active',
    activatedAt: new Date().toISOString(),
    startDate,
    trainingDays: [...trainingDays],
  });
}

/** Logged workouts hold their own copy of what was planned, and stay as they are. */
export async function deleteProgram(tx: Transaction, programId: string): Promise<void> {
  const { blocks, sessions } = await requireOutline(tx.orm, programId);
  const sessionIds = sessions.map(({ id }) => id);
  await archiveProgram(tx, programId);
  await tx.remove(
    'PlannedSet',
    (await readSets(tx.orm, sessionIds)).map(({ id }) => id),
  );
  await tx.remove('PlannedSession', sessionIds);
  await tx.remove(
    'Block',
    blocks.map(({ id }) => id),
  );
  await tx.remove('Program', [programId]);
}
