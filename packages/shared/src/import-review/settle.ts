import type { NewRow, Row } from '../entities';
import { fold, hasRemark } from '../exercises';
import { mapExercises, type DraftExercise, type ProgramDraft } from '../programs';
import { bySpelling, namesInUse, type FileName } from './names';
import type { Review } from './review';

type Exercise = Row<'Exercise'>;

/** As many as an exercise's row holds. */
const MAX_ALIASES = 200;

type Settled = {
  /** Every exercise in it has an id. */
  draft: ProgramDraft;
  /** The exercises that are new, or whose learned spellings changed. */
  rows: NewRow<'Exercise'>[];
};

/** A spelling belongs to one exercise, so teaching it takes it from any other. */
function learn(exercises: readonly Exercise[], taught: readonly FileName[]): Exercise[] {
  const spellings = new Set(taught.map(({ name }) => fold(name)));
  return exercises.flatMap((exercise) => {
    const kept = exercise.aliases.filter((alias) => !spellings.has(fold(alias)));
    const added = taught
      .filter(({ exerciseId }) => exerciseId === exercise.id)
      .map(({ name }) => name);
    if (added.length === 0 && kept.length === exercise.aliases.length) return [];
    return [{ ...exercise, aliases: [...kept, ...added].slice(-MAX_ALIASES) }];
  });
}

/** Only the exercise's id is stored, so "(3 sec)" or "light" would be lost with the spelling. */
function keepingRemark(exercise: DraftExercise, storedName: string | undefined): DraftExercise {
  const { name, note } = exercise;
  if (!storedName || fold(name) === fold(storedName) || !hasRemark(name)) return exercise;
  return { ...exercise, note: [name, note].filter(Boolean).join('\n') };
}

/** Turns the names of a review into exercises, as they stand at the moment of saving. */
export function settleNames(
  review: Review,
  exercises: readonly Exercise[],
  newId: () => string,
): Settled {
  const idByName = new Map(exercises.map(({ id, name }) => [fold(name), id]));
  const created: NewRow<'Exercise'>[] = [];
  const names = namesInUse(review).map((entry) => {
    const exerciseId = entry.exerciseId ?? idByName.get(fold(entry.name));
    if (exerciseId) return { ...entry, exerciseId };
    const id = newId();
    created.push({ id, name: entry.name, ...entry.traits });
    return { ...entry, exerciseId: id };
  });

  const taught = names.filter(({ basis, name }) => basis === 'chosen' && !idByName.has(fold(name)));
  const nameById = new Map([...exercises, ...created].map(({ id, name }) => [id, name]));
  const entries = bySpelling(names);
  const draft = mapExercises(review.draft, (exercise) => {
    const exerciseId = exercise.exerciseId ?? entries.get(exercise.name)?.exerciseId ?? undefined;
    return keepingRemark({ ...exercise, exerciseId }, nameById.get(exerciseId ?? ''));
  });
  return { draft, rows: [...created, ...learn(exercises, taught)] };
}
