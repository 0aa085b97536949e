export { EditProgramScreen as default } from '@/features/programs/BuilderScreens';
