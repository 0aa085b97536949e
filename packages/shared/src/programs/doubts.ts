import type { DraftExercise, DraftPlace, DraftWeek, Origin, ProgramDraft } from './draft';
import { editExercise, editRow } from './edits';
import { exerciseAt, rowAt } from './places';
import { setRows, type SetRow } from './set-rows';

type Sourced = { origin?: Origin };

export function doubtOf(items: readonly Sourced[]): Origin | undefined {
  return items.find((item) => item.origin?.doubt)?.origin;
}

function exerciseHasDoubt(exercise: DraftExercise): boolean {
  return Boolean(exercise.origin?.doubt ?? doubtOf(exercise.sets));
}

export function weekHasDoubt(week: DraftWeek): boolean {
  return week.days.some((day) => day.exercises.some(exerciseHasDoubt));
}

/** Every guess still unconfirmed, one for each name or row, in the program's order. */
export function listDoubts(draft: ProgramDraft): { place: DraftPlace; origin: Origin }[] {
  return draft.weeks.flatMap(({ days }, week) =>
    days.flatMap(({ exercises }, day) =>
      exercises.flatMap((item, exercise) => {
        if (!exerciseHasDoubt(item)) return [];
        const place = { week, day, exercise };
        const rows = setRows(item.sets).map((sets, row) => ({
          place: { ...place, row },
          origin: doubtOf(sets),
        }));
        return [{ place, origin: doubtOf([item]) }, ...rows].flatMap(({ place, origin }) =>
          origin ? [{ place, origin }] : [],
        );
      }),
    ),
  );
}

/** The cells or lines that a name or a row was read from, each once. */
export function originsAt(draft: ProgramDraft, place: DraftPlace): Origin[] {
  const items: (Sourced | undefined)[] = rowAt(draft, place) ?? [exerciseAt(draft, place)];
  const origins = items.flatMap((item) => (item?.origin ? [item.origin] : []));
  return [...new Map(origins.map((origin) => [origin.place, origin])).values()];
}

function confirmed<T extends Sourced>(item: T): T {
  return item.origin?.doubt ? { ...item, origin: { ...item.origin, doubt: undefined } } : item;
}

/** The lifter has looked at this name or row: its source stays and its doubt goes. */
export function confirmAt(draft: ProgramDraft, place: DraftPlace): ProgramDraft {
  if (place.row === undefined) return editExercise(draft, place, confirmed);
  return editRow(draft, place, (row) => row.map(confirmed) as SetRow);
}

/** "Week 1!C7: “5x5”" */
export function originText({ place, text }: Origin): string {
  return `${place}: “${text}”`;
}
