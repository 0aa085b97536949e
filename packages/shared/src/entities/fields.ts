import * as z from 'zod/mini';
import { MAX_WEIGHT_KG, UNITS } from '../units';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../vocabulary';

export const fallingBackTo = z._default;

export function orNull<T extends z.ZodMiniType>(field: T): z.ZodMiniDefault<z.ZodMiniNullable<T>> {
  return z._default(z.nullable(field), null);
}

export function between(min: number, max: number): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(min), z.lte(max));
}

export function wholeBetween(min: number, max: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

export function textUpTo(length: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(length));
}

export const id = textUpTo(100).check(z.minLength(1));
export const name = textUpTo(MAX_NAME_LENGTH).check(z.minLength(1));
export const label = fallingBackTo(textUpTo(MAX_NAME_LENGTH), '');
export const note = fallingBackTo(textUpTo(MAX_NOTE_LENGTH), '');
export const flag = fallingBackTo(z.boolean(), false);
export const unit = z.enum(UNITS);
export const kilograms = between(0, MAX_WEIGHT_KG);
export const rpe = between(1, 10);
export const calendarDate = z.iso.date();

/** Always stored in UTC with milliseconds, so that times sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .check(z.overwrite((text) => new Date(text).toISOString()));
