export { PlateCalculatorScreen as default } from '@/features/plates/PlateCalculatorScreen';
