export { GymsScreen as default } from '@/features/gyms/GymsScreen';
