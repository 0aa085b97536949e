export { PreviewScreen as default } from '@/features/import/preview/PreviewScreen';
