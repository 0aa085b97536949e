export { ExercisesScreen as default } from '@/features/exercises/ExercisesScreen';
