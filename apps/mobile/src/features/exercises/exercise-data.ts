import type { Row } from '@powerlog/shared/entities';
import { exercises, useLocalQuery, type Orm } from '@/db';

export type Exercise = Row<'Exercise'>;

export function readExercises(orm: Orm): Promise<Exercise[]> {
  return orm.select().from(exercises);
}

/** Archived ones too, since old sets still name them. Undefined until they are read. */
export function useExercises(): Exercise[] | undefined {
  return useLocalQuery(['exercises'], ['Exercise'], readExercises).data;
}
