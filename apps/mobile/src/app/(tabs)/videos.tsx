export { VideosScreen as default } from '@/features/videos/library/VideosScreen';
