export { SharedLinkScreen as default } from '@/features/videos/player/SharedLinkScreen';
