import * as z from 'zod/mini';
import { parseTypedNumber, roundTo, type Unit } from '../units';
import { MAX_NAME_LENGTH } from '../vocabulary';

export const MAX_PAIRS = 50;
/** Of bars, and of plate sizes. */
export const MAX_GYM_ITEMS = 50;

type Range = { min: number; max: number; unit: string };

const HEAVIEST: Record<'plate' | 'collar' | 'bar', Record<Unit, number>> = {
  plate: { kg: 100, lb: 220 },
  collar: { kg: 10, lb: 22 },
  bar: { kg: 150, lb: 330 },
};

/** A typed figure. Each refusal says what would be taken. */
function typedNumber({ min, max, unit }: Range, decimals: number): z.ZodMiniType<number, string> {
  const wanted = `${decimals === 0 ? 'a whole number' : 'a number'} from ${min} to ${max} ${unit}`;
  const isInRange = (value: number | null): boolean =>
    value !== null && value >= min && value <= max;
  const tooFine = decimals === 0 ? `Enter ${wanted}.` : `Use at most ${decimals} decimals.`;
  return z.pipe(
    z.pipe(
      z.string().check(z.refine((text) => isInRange(parseTypedNumber(text)), `Enter ${wanted}.`)),
      z.transform((text) => parseTypedNumber(text)!),
    ),
    z.number().check(z.refine((value) => roundTo(value, decimals) === value, tooFine)),
  );
}

/** Names that differ only in case or spacing would be told apart by nobody. */
function plainName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

function isNameTaken(name: string, taken: readonly string[]): boolean {
  return taken.some((other) => plainName(other) === plainName(name));
}

/** "Home gym", then "Home gym 2". */
export function freeName(wanted: string, taken: readonly string[]): string {
  let name = wanted;
  for (let copy = 2; isNameTaken(name, taken); copy++) {
    name = `${wanted.slice(0, MAX_NAME_LENGTH - 5)} ${copy}`;
  }
  return name;
}

/** The rules of the gym editor's fields, from typed text to stored values. */
export const gymFields = {
  name: (thing: 'gym' | 'bar', taken: readonly string[]) =>
    z.string().check(
      z.trim(),
      z.minLength(1, `Give the ${thing} a name.`),
      z.maxLength(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
      z.refine((name) => !isNameTaken(name, taken), `Another ${thing} has this name.`),
    ),
  pairs: () => typedNumber({ min: 0, max: MAX_PAIRS, unit: 'pairs' }, 0),
  collarWeight: (unit: Unit) => typedNumber({ min: 0, max: HEAVIEST.collar[unit], unit }, 3),
  barWeight: (unit: Unit) => typedNumber({ min: 0, max: HEAVIEST.bar[unit], unit }, 3),
  sleeveMm: () => typedNumber({ min: 50, max: 1000, unit: 'mm' }, 0),
  plateWeight: (unit: Unit, taken: readonly number[]) =>
    typedNumber({ min: 0.05, max: HEAVIEST.plate[unit], unit }, 3).check(
      z.refine((weight) => !taken.includes(weight), 'This gym already has that size.'),
    ),
};
