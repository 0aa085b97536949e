export { CameraScreen as default } from '@/features/videos/record/CameraScreen';
