export { ProgramsScreen as default } from '@/features/programs/ProgramsScreen';
