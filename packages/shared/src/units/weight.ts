export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

export const KG_PER_LB = 0.45359237;
export const MAX_WEIGHT_KG = 1000;

/** Unrounded, so that a weight reads back exactly as it was typed. */
export function toKg(value: number, unit: Unit): number {
  return unit === 'kg' ? value : value * KG_PER_LB;
}

/** Nine decimals shed the float noise of a round trip and nothing a lifter could type. */
export function fromKg(kg: number, unit: Unit): number {
  return unit === 'kg' ? kg : roundTo(kg / KG_PER_LB, 9);
}

export function convertWeight(value: number, from: Unit, to: Unit): number {
  return from === to ? value : fromKg(toKg(value, from), to);
}

export function otherUnit(unit: Unit): Unit {
  return unit === 'kg' ? 'lb' : 'kg';
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

/** No trailing zeros: 182.25, 100. */
export function formatNumber(value: number, decimals = 2): string {
  return String(roundTo(value, decimals));
}

/** A stored weight as a figure in the lifter's unit, without the unit's name. */
export function weightText(kg: number, unit: Unit, decimals = 2): string {
  return formatNumber(fromKg(kg, unit), decimals);
}

export function formatWeight(kg: number, unit: Unit, decimals = 2): string {
  return `${weightText(kg, unit, decimals)} ${unit}`;
}
