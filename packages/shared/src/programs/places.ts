import type { DraftDay, DraftExercise, DraftPlace, ProgramDraft } from './draft';
import { setRows, type SetRow } from './set-rows';

export type Level = keyof DraftPlace;

export function levelOf(place: DraftPlace): Level {
  return (
    (['row', 'exercise', 'day'] as const).find((level) => place[level] !== undefined) ?? 'week'
  );
}

export function dayAt(draft: ProgramDraft, { week, day }: DraftPlace): DraftDay | undefined {
  return day === undefined ? undefined : draft.weeks[week]?.days[day];
}

export function exerciseAt(draft: ProgramDraft, place: DraftPlace): DraftExercise | undefined {
  return place.exercise === undefined ? undefined : dayAt(draft, place)?.exercises[place.exercise];
}

export function rowAt(draft: ProgramDraft, place: DraftPlace): SetRow | undefined {
  if (place.row === undefined) return undefined;
  return setRows(exerciseAt(draft, place)?.sets ?? [])[place.row];
}

/** "Week 2, day 1, Squat". */
export function placeLabel(draft: ProgramDraft, place: DraftPlace): string {
  const day = place.day === undefined ? undefined : `day ${place.day + 1}`;
  return [`Week ${place.week + 1}`, day, exerciseAt(draft, place)?.name].filter(Boolean).join(', ');
}

export function countDraft(
  draft: ProgramDraft,
): Record<'weeks' | 'days' | 'exercises' | 'sets', number> {
  const days = draft.weeks.flatMap((week) => week.days);
  const exercises = days.flatMap((day) => day.exercises);
  const sets = exercises.reduce((total, exercise) => total + exercise.sets.length, 0);
  return { weeks: draft.weeks.length, days: days.length, exercises: exercises.length, sets };
}

function identityOf({ exerciseId, name }: DraftExercise): string {
  return (exerciseId ?? name).toLowerCase();
}

function indexesLike(day: DraftDay | undefined, exercise: DraftExercise): number[] {
  return (day?.exercises ?? []).flatMap((other, index) =>
    identityOf(other) === identityOf(exercise) ? [index] : [],
  );
}

/**
 * The same place in every other week that has it. An exercise is found by what it is and not its
 * position, and a day's second squat pairs with the second squat.
 */
export function twinsOf(draft: ProgramDraft, place: DraftPlace): DraftPlace[] {
  const exercise = exerciseAt(draft, place);
  const turn = exercise && indexesLike(dayAt(draft, place), exercise).indexOf(place.exercise ?? 0);
  return draft.weeks.flatMap((_, week) => {
    const twin = { ...place, week };
    const day = dayAt(draft, twin);
    if (week === place.week || !day) return [];
    if (!exercise) return [twin];
    twin.exercise = indexesLike(day, exercise)[turn ?? 0];
    const exists = place.row === undefined ? exerciseAt(draft, twin) : rowAt(draft, twin);
    return exists ? [twin] : [];
  });
}
