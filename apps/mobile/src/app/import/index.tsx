export { ImportScreen as default } from '@/features/import/start/ImportScreen';
