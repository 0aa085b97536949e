export { TrainScreen as default } from '@/features/train/TrainScreen';
