import type { Row } from '@powerlog/shared/entities';
import { liftsNeedingMax, type LoadBasis, type MaxLift } from '@powerlog/shared/programs';
import { meetOrder } from '@powerlog/shared/vocabulary';
import { exerciseName } from '../data/read-program';

/** The maxes that these sets depend on: main lifts first, in the order of a meet. */
export function maxLiftsOf(
  sets: Row<'PlannedSet'>[],
  program: LoadBasis,
  exercises: readonly Row<'Exercise'>[],
): MaxLift[] {
  const exerciseOf = (id: string): Row<'Exercise'> | undefined =>
    exercises.find((known) => known.id === id);
  const isMain = (id: string): boolean => exerciseOf(id)?.isMain ?? false;
  return liftsNeedingMax(sets, program.loadSource, isMain)
    .sort((a, b) => meetOrder(exerciseOf(a)) - meetOrder(exerciseOf(b)))
    .map((id) => ({
      id,
      name: exerciseName(exercises, id),
      isMain: isMain(id),
      kg: program.trainingMaxes[id] ?? null,
    }));
}
