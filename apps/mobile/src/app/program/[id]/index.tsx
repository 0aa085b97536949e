export { ProgramScreen as default } from '@/features/programs/ProgramScreen';
