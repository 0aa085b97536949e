export { MeetsScreen as default } from '@/features/meets/MeetsScreen';
