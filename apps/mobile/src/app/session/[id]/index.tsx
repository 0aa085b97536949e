export { SessionScreen as default } from '@/features/history/SessionScreen';
