import { fromKg, MAX_WEIGHT_KG, toKg, type Unit } from './weight';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number as people type it, with a point or a comma. Anything else is null. */
export function parseTypedNumber(text: string): number | null {
  const plain = text.trim().replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : null;
}

/** In kg. Null for text that is no number, or a weight below 0 or past the limit. */
export function parseTypedWeight(text: string, unit: Unit): number | null {
  const kg = toKg(parseTypedNumber(text) ?? NaN, unit);
  return kg >= 0 && kg <= MAX_WEIGHT_KG ? kg : null;
}

/** The limit as a refusal names it: a whole number, which is itself accepted. */
export function weightLimitText(unit: Unit): string {
  return `${Math.floor(fromKg(MAX_WEIGHT_KG, unit))} ${unit}`;
}
