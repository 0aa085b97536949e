import { MAX_NAME_LENGTH } from '../vocabulary';
import { catalogueNames, perList, type NamedExercise } from './names';
import { correctSlip } from './slips';
import { fold, keyOf, liftWords, withoutSupersetPrefix } from './words';

type NameMatch<Exercise> = {
  exercise: Exercise;
  /** False when a slip was corrected or a detail such as "3 sec" was set aside. */
  isCertain: boolean;
};

type NameIndex = {
  bySpelling: Map<string, number>;
  byKey: Map<string, number>;
  vocabulary: Set<string>;
};

const PRESCRIPTION_ASIDE = /\([^()]*(?:%|\b(?:rpe|rir|reps?|sets?|side|each)\b)[^()]*\)/gi;
const MEASURE =
  /\d+(?:[.,]\d+)?[\s-]*(?:(?:seconds?|secs?|s|ct|count|cm|inch(?:es)?|in)\b|["”])(?:\s*paused?(?=\)))?/gi;

const indexOf = perList((exercises): NameIndex => {
  const index: NameIndex = { bySpelling: new Map(), byKey: new Map(), vocabulary: new Set() };
  // A lifter's own "Heavy squat" answers to that spelling, and leaves "squats" to the squat.
  const weakness = ({ isArchived, isMain }: NamedExercise): number =>
    isArchived ? 2 : Number(!isMain);
  const byClaim = [...exercises.entries()].sort(([, a], [, b]) => weakness(a) - weakness(b));
  // What the lifter named or taught outranks the catalogue.
  const sources: ((exercise: NamedExercise) => readonly string[])[] = [
    (exercise) => [exercise.name],
    (exercise) => exercise.aliases,
    catalogueNames,
  ];
  for (const namesOf of sources) {
    for (const [position, exercise] of byClaim) {
      for (const name of namesOf(exercise)) addName(index, name, position);
    }
  }
  return index;
});

function addName(index: NameIndex, name: string, position: number): void {
  const words = liftWords(name);
  const [spelling, key] = [fold(name), keyOf(words)];
  if (spelling && !index.bySpelling.has(spelling)) index.bySpelling.set(spelling, position);
  if (key && !index.byKey.has(key)) index.byKey.set(key, position);
  for (const word of words) index.vocabulary.add(word);
}

function lookUp(words: string[], index: NameIndex): number | undefined {
  // A barbell is taken for granted, so "barbell squat" is the squat.
  return (
    index.byKey.get(keyOf(words)) ??
    index.byKey.get(keyOf(words.filter((word) => word !== 'barbell')))
  );
}

/** Every word must agree, so a qualifier that the exercise lacks makes another lift. */
export function findNameMatch<Exercise extends NamedExercise>(
  name: string,
  exercises: readonly Exercise[],
): NameMatch<Exercise> | null {
  const index = indexOf(exercises);
  const at = (position?: number): Exercise | undefined => exercises[position ?? -1];
  const written = name.slice(0, MAX_NAME_LENGTH);
  const bare = withoutSupersetPrefix(written);

  const certain = at(
    index.bySpelling.get(fold(written)) ??
      index.bySpelling.get(fold(bare)) ??
      lookUp(liftWords(bare), index),
  );
  if (certain) return { exercise: certain, isCertain: true };

  const named = bare.replace(PRESCRIPTION_ASIDE, ' ');
  const unmeasured = named.replace(MEASURE, ' ');
  const corrected = liftWords(unmeasured).map((word) => correctSlip(word, index.vocabulary));
  const likely = at(lookUp(liftWords(corrected.join(' ')), index));
  // A count makes "3ct bench" a variation, whereas a paused bench is one at any count.
  if (!likely || (likely.isMain && unmeasured !== named)) return null;
  return { exercise: likely, isCertain: false };
}

export function matchExercise<Exercise extends NamedExercise>(
  name: string,
  exercises: readonly Exercise[],
): Exercise | null {
  return findNameMatch(name, exercises)?.exercise ?? null;
}
