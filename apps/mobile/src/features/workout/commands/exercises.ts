import type { Payload, Row } from '@powerlog/shared/entities';
import { addExercise, swapExercise, type Sets, type Slot } from '@powerlog/shared/workout';
import { attempt } from '@/components/ui';
import { newId } from '@/platform/ids';
import { readSurroundings } from '../log/queries';
import { change } from '../log/saving';
import { historyOf, type Log, type LogState, type Surroundings } from '../log/state';

type Exercise = Row<'Exercise'>;

/** Reads the exercise's history first, so that its sets appear with their weights. */
function bringIn(
  log: Log,
  exercise: Exercise,
  edit: (sets: Sets, surroundings: Surroundings) => Sets,
  selectedId: LogState['selectedId'],
): void {
  void attempt(`${exercise.name} was not added`, async () => {
    const { db, session, surroundings: known } = log.getState();
    const ids = [...Object.keys(known.exercises), exercise.id];
    const surroundings = await db.read((orm) => readSurroundings(orm, session, ids));
    change(log, (sets) => edit(sets, surroundings), { surroundings, selectedId });
  });
}

export function appendExercise(log: Log, exercise: Exercise): void {
  const seed = { id: newId(), sessionId: log.getState().session.id, exerciseId: exercise.id };
  bringIn(
    log,
    exercise,
    (sets, surroundings) => addExercise(sets, seed, historyOf(surroundings, exercise.id)),
    seed.id,
  );
}

export function swapFor(log: Log, slot: Slot, exercise: Exercise): void {
  const maxLift = (lift?: Exercise): string | undefined => lift?.maxExerciseId ?? lift?.id;
  const old = log.getState().surroundings.exercises[slot.exerciseId];
  if (old?.id === exercise.id) return;
  const to = { exerciseId: exercise.id, sharesMax: maxLift(old) === maxLift(exercise) };
  bringIn(log, exercise, (sets) => swapExercise(sets, slot.key, to), null);
}

export function saveExercise(
  log: Log,
  exerciseId: string,
  changes: Partial<Payload<'Exercise'>>,
): Promise<boolean> {
  const { db } = log.getState();
  return attempt('The change was not saved', () =>
    db.write((tx) => tx.patch('Exercise', exerciseId, changes)),
  );
}
