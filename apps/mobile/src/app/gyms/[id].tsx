export { GymEditorScreen as default } from '@/features/gyms/GymEditorScreen';
