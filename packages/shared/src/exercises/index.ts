export { BUILT_IN_EXERCISES } from './catalogue';
export { guessTraits, type ExerciseTraits } from './guess';
export { findNameMatch, matchExercise } from './match';
export type { NamedExercise } from './names';
export { searchExercises, similarExercises } from './search';
export { fold, hasRemark, keyOf, liftWords, withoutSupersetPrefix } from './words';
