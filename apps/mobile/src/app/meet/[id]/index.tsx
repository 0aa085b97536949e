export { MeetScreen as default } from '@/features/meets/MeetScreen';
