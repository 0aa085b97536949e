export { TemplateScreen as default } from '@/features/programs/setup/TemplateScreen';
