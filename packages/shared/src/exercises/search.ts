import { compareText } from '../lists';
import { CATEGORIES } from '../vocabulary';
import { BUILT_IN_EXERCISES } from './catalogue';
import { catalogueNames, perList, type NamedExercise } from './names';
import { correctSlip } from './slips';
import { fold, keyOf, liftWords } from './words';

type Entry = {
  position: number;
  spelling: string;
  keys: string[];
  nameWords: string[];
  words: string[];
};

function wordsOf(name: string): string[] {
  return [...fold(name).split(' '), ...liftWords(name)];
}

function standing(exercise: NamedExercise): number {
  const place = BUILT_IN_EXERCISES.findIndex(({ id }) => id === exercise.id);
  return place < 0 ? BUILT_IN_EXERCISES.length : place;
}

/** Main lifts, then each one's variations, then accessories; by name within each. */
function compareForList(a: NamedExercise, b: NamedExercise): number {
  const groupOf = ({ isMain, category = 'accessory' }: NamedExercise): number =>
    CATEGORIES.indexOf(category) - (isMain ? CATEGORIES.length : 0);
  return groupOf(a) - groupOf(b) || compareText(a.name.toLowerCase(), b.name.toLowerCase());
}

const entriesOf = perList((exercises): Entry[] =>
  exercises.map((exercise, position) => {
    const names = [exercise.name, ...exercise.aliases, ...catalogueNames(exercise)];
    return {
      position,
      spelling: fold(exercise.name),
      keys: names.map((name) => keyOf(liftWords(name))),
      nameWords: wordsOf(exercise.name),
      words: names.flatMap(wordsOf),
    };
  }),
);

function startsAll(typed: string[], words: string[]): boolean {
  return typed.length > 0 && typed.every((start) => words.some((word) => word.startsWith(start)));
}

/** The best answer first; an empty query lists everything. Archived exercises are not left out. */
export function searchExercises<Exercise extends NamedExercise>(
  query: string,
  exercises: readonly Exercise[],
): Exercise[] {
  const spelling = fold(query);
  if (!spelling) return [...exercises].sort(compareForList);

  const entries = entriesOf(exercises);
  const vocabulary = new Set(entries.flatMap((entry) => entry.words));
  const meant = liftWords(query).map((word) => correctSlip(word, vocabulary));
  const key = keyOf(meant);
  const finds = (words: string[]): boolean =>
    startsAll(spelling.split(' '), words) || startsAll(meant, words);

  return entries
    .flatMap((entry) => {
      const exercise = exercises[entry.position];
      if (!exercise || !(finds(entry.words) || entry.spelling.includes(spelling))) return [];
      const tests = [
        entry.spelling === spelling,
        entry.keys.includes(key),
        exercise.isMain && finds(entry.nameWords),
        finds(entry.nameWords),
        true,
      ];
      return [{ exercise, rank: tests.indexOf(true) }];
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        standing(a.exercise) - standing(b.exercise) ||
        compareForList(a.exercise, b.exercise),
    )
    .map(({ exercise }) => exercise);
}

/** For a name that matched nothing: the exercises that share most of its words, closest first. */
export function similarExercises<Exercise extends NamedExercise>(
  name: string,
  exercises: readonly Exercise[],
): Exercise[] {
  const words = new Set(liftWords(name));
  const likeness = (key: string): number => {
    const own = key.split(' ');
    const shared = own.filter((word) => words.has(word)).length;
    return shared === own.length || shared > 1 ? shared / (own.length + words.size - shared) : 0;
  };
  return entriesOf(exercises)
    .map(({ position, keys }) => ({ position, score: Math.max(...keys.map(likeness)) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .flatMap(({ position }) => exercises[position] ?? []);
}
