import { effortFromRir, effortFromRpe, MAX_RIR, MAX_RPE, NO_EFFORT } from '../strength';
import {
  formatNumber,
  MAX_WEIGHT_KG,
  parseTypedNumber,
  toKg,
  weightLimitText,
  weightText,
  type Unit,
} from '../units';
import { MAX_REPS } from '../vocabulary';
import { isAttempted, type LoggedSet, type SetValues } from './sets';

export const FIELDS = ['weight', 'reps', 'rpe', 'rir'] as const;
export type Field = (typeof FIELDS)[number];
export type Reading = { values: SetValues } | { error: string };

export const MAX_FIELD_LENGTH = 7;

export function fieldText(set: LoggedSet, field: Field, unit: Unit): string {
  const value = set[field];
  if (value === null) return '';
  return field === 'weight' ? weightText(value, unit) : formatNumber(value);
}

function readWeight(value: number, unit: Unit): Reading {
  if (value < 0) return { error: 'A weight cannot be negative.' };
  const weight = toKg(Math.abs(value), unit);
  if (weight <= MAX_WEIGHT_KG) return { values: { weight, isWeightTyped: true } };

  return { error: `Really ${value} ${unit}? Weights go up to ${weightLimitText(unit)}.` };
}

function isStepWithin(value: number, step: number, min: number, max: number): boolean {
  return Number.isInteger(value / step) && value >= min && value <= max;
}

function readNumber(field: Field, value: number, unit: Unit): Reading {
  switch (field) {
    case 'weight':
      return readWeight(value, unit);
    case 'reps':
      return isStepWithin(value, 1, 1, MAX_REPS)
        ? { values: { reps: value } }
        : { error: `Reps are whole numbers from 1 to ${MAX_REPS}.` };
    case 'rpe':
      return isStepWithin(value, 0.5, 1, MAX_RPE)
        ? { values: effortFromRpe(value) }
        : { error: `RPE goes from 1 to ${MAX_RPE}, in halves.` };
    case 'rir':
      return isStepWithin(value, 0.5, 0, MAX_RIR)
        ? { values: effortFromRir(value) }
        : { error: `RIR goes from 0 to ${MAX_RIR}, in halves.` };
  }
}

function readBlank(set: LoggedSet, field: Field): Reading {
  if (field === 'rpe' || field === 'rir') return { values: NO_EFFORT };
  if (isAttempted(set)) return { error: `A logged set needs its ${field}.` };
  return { values: field === 'weight' ? { weight: null, isWeightTyped: false } : { reps: null } };
}

/** What typed text would change in the set, or why it is refused. */
export function readField(set: LoggedSet, field: Field, text: string, unit: Unit): Reading {
  if (text.trim() === '') return readBlank(set, field);
  const value = parseTypedNumber(text);
  if (value === null) return { error: 'Enter a number, such as 8 or 62.5.' };
  const reading = readNumber(field, value, unit);
  // 25 lb shows as 11.34 kg; typing those digits again must not move it off 25 lb.
  const isSameWeight =
    field === 'weight' && value === parseTypedNumber(fieldText(set, field, unit));
  return isSameWeight ? { values: { isWeightTyped: true } } : reading;
}

/** The field that must be filled before the set can be logged. */
export function missingField(set: LoggedSet): 'weight' | 'reps' | null {
  if (set.weight === null) return 'weight';
  return set.reps === null ? 'reps' : null;
}

export type Key = `${number}` | '.' | 'erase';

/** A keypad press. `typed` is null until the first, which replaces what the field showed. */
export function pressKey(typed: string | null, key: Key): string {
  const text = typed ?? '';
  if (key === 'erase') return text.slice(0, -1);
  if (text.length >= MAX_FIELD_LENGTH) return text;
  if (key !== '.') return text === '0' ? key : text + key;
  return /[.,]/.test(text) ? text : `${text || '0'}.`;
}
