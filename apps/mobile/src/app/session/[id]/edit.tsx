export { PastWorkoutScreen as default } from '@/features/workout/PastWorkoutScreen';
