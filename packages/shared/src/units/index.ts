export { parseTypedNumber, parseTypedWeight, weightLimitText } from './typed-number';
export {
  convertWeight,
  formatNumber,
  formatWeight,
  fromKg,
  KG_PER_LB,
  MAX_WEIGHT_KG,
  otherUnit,
  roundTo,
  toKg,
  UNITS,
  weightText,
  type Unit,
} from './weight';
