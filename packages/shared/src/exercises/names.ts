import type { Category } from '../vocabulary';
import { BUILT_IN_EXERCISES } from './catalogue';

/** A stored exercise or a catalogue entry. */
export type NamedExercise = {
  id: string;
  name: string;
  aliases: readonly string[];
  isMain: boolean;
  category?: Category;
  isArchived?: boolean;
};

/** What the catalogue calls this exercise, so that a renamed built-in is still found. */
export function catalogueNames(exercise: NamedExercise): string[] {
  const builtIn = BUILT_IN_EXERCISES.find(({ id }) => id === exercise.id);
  return builtIn ? [builtIn.name, ...builtIn.aliases] : [];
}

/** Keeps what `build` makes of a list for as long as that list lives. */
export function perList<Built>(
  build: (exercises: readonly NamedExercise[]) => Built,
): (exercises: readonly NamedExercise[]) => Built {
  const built = new WeakMap<object, Built>();
  return (exercises) => {
    const value = built.get(exercises) ?? build(exercises);
    built.set(exercises, value);
    return value;
  };
}
