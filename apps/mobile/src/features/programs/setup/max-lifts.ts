import type { Row } from '@powerlog/shared/entities';
import { liftsNeedingMax, type LoadBasis, type MaxLift } from '@powerlog/shared/programs';
import { CATEGORIES } from '@powerlog/shared/vocabulary';
import { exerciseName } from '../data/read-program';

/** The maxes that these sets depend on: main lifts first, in the order of a meet. */
export function maxLiftsOf(
  sets: Row<'PlannedSet'>[],
  program: LoadBasis,
  exercises: readonly Row<'Exercise'>[],
): MaxLift[] {
  const lifts = liftsNeedingMax(sets, program.loadSource).map((id) => {
    const { isMain = false, category = 'accessory' } =
      exercises.find((known) => known.id === id) ?? {};
    const rank = isMain ? CATEGORIES.indexOf(category) : CATEGORIES.length;
    return {
      id,
      name: exerciseName(exercises, id),
      isMain,
      kg: program.trainingMaxes[id] ?? null,
      rank,
    };
  });
  return lifts.sort((a, b) => a.rank - b.rank);
}
