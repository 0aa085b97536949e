export { readExercises, useExercises, type Exercise } from './exercise-data';
export { ExercisePicker } from './ExercisePicker';
export { TraitFields } from './TraitFields';
export { describeTraits } from './words';
