export { TemplatesScreen as default } from '@/features/programs/setup/TemplatesScreen';
