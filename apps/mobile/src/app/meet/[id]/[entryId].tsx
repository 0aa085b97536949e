export { LifterScreen as default } from '@/features/meets/LifterScreen';
