import type { ExerciseTraits } from '@powerlog/shared/exercises';
import { BAR_PRESETS } from '@powerlog/shared/plates';
import type { BarKind, Category } from '@powerlog/shared/vocabulary';
import { dotted } from '@powerlog/shared/wording';
import type { Exercise } from './exercise-data';

export const CATEGORY_NAMES: Record<Category, string> = {
  squat: 'Squat',
  bench: 'Bench',
  deadlift: 'Deadlift',
  accessory: 'Accessory',
};

export function barName(kind: BarKind | null): string {
  return kind ? BAR_PRESETS[kind].name : 'No bar';
}

/** "Squat variation · Safety squat bar · % of Squat". The usual bar goes without saying. */
export function describeTraits(
  { category, barKind, maxExerciseId, isMain }: ExerciseTraits & { isMain?: boolean },
  exercises: readonly Exercise[] = [],
): string {
  const kind = CATEGORY_NAMES[category] + (category === 'accessory' ? '' : ' variation');
  const lender = exercises.find(({ id }) => id === maxExerciseId);
  return dotted(
    isMain ? 'Main lift' : kind,
    barKind && barKind !== 'power' && barName(barKind),
    lender && `% of ${lender.name}`,
  );
}
