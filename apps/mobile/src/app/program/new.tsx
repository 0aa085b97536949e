export { NewProgramScreen as default } from '@/features/programs/BuilderScreens';
