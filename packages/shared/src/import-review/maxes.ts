import { matchExercise, type NamedExercise } from '../exercises';
import type { FoundMax } from '../import';
import { MAX_WEIGHT_KG, toKg } from '../units';
import { bySpelling } from './names';
import type { Review } from './review';

type MaxesOnOffer = {
  kind: FoundMax['kind'];
  /** Main lifts first. */
  lifts: { id: string; name: string; kg: number }[];
};

/** One max a lift, all of one kind. Where a file gives both, its percentages are of the training max. */
export function maxesOnOffer(review: Review, exercises: readonly NamedExercise[]): MaxesOnOffer {
  const names = bySpelling(review.names);
  const usable = review.maxes.flatMap(({ name, weight, unit, kind }) => {
    const id = names.get(name)?.exerciseId;
    const lift = exercises.find((exercise) => exercise.id === id) ?? matchExercise(name, exercises);
    const kg = toKg(weight, unit ?? review.draft.unit ?? 'kg');
    return lift && kg > 0 && kg <= MAX_WEIGHT_KG
      ? [{ id: lift.id, name: lift.name, isMain: lift.isMain, kg, kind }]
      : [];
  });
  const kind = usable.some((max) => max.kind === 'trainingMax') ? 'trainingMax' : 'oneRepMax';
  const ofKind = usable
    .filter((max) => max.kind === kind)
    .sort((a, b) => Number(b.isMain) - Number(a.isMain));
  return { kind, lifts: ofKind.filter((max) => ofKind.find(({ id }) => id === max.id) === max) };
}
