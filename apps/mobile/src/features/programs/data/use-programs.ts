import type { Row } from '@powerlog/shared/entities';
import { trainedWeeks, weeksOf } from '@powerlog/shared/programs';
import type { UseQueryResult } from '@tanstack/react-query';
import { desc } from 'drizzle-orm';
import { programs, useLocalQuery, type Orm } from '@/db';
import { OUTLINE_TABLES, readActiveProgram, readOutline, trueStatus } from './read-program';

export type ProgramSummary = Pick<Row<'Program'>, 'id' | 'name' | 'status'> & {
  weeks: number;
  trainedWeeks: number;
  workouts: number;
  finished: number;
};

const STATUS_ORDER = ['active', 'draft', 'completed', 'archived'];

async function readPrograms(orm: Orm): Promise<ProgramSummary[]> {
  const active = await readActiveProgram(orm);
  const summaries: ProgramSummary[] = [];
  for (const program of await orm.select().from(programs).orderBy(desc(programs.createdAt))) {
    const outline = await readOutline(orm, program);
    const { sessions, finishedIds, loggedIds } = outline;
    summaries.push({
      id: program.id,
      name: program.name,
      status: trueStatus(outline, active?.id),
      weeks: weeksOf(sessions).length,
      trainedWeeks: trainedWeeks(sessions, loggedIds),
      workouts: sessions.length,
      finished: finishedIds.size,
    });
  }
  return summaries.sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
}

export function useProgramsQuery(): UseQueryResult<ProgramSummary[]> {
  return useLocalQuery(['programs'], [...OUTLINE_TABLES], readPrograms);
}

export function usePrograms(): ProgramSummary[] | undefined {
  return useProgramsQuery().data;
}
