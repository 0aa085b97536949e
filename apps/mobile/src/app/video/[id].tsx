export { PlayerScreen as default } from '@/features/videos/player/PlayerScreen';
