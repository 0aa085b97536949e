import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';
import type { Payload } from '../entities';
import { formatWeight, MAX_WEIGHT_KG, parseTypedWeight, weightText, type Unit } from '../units';
import type { Calendar } from './schedule';

export type Maxes = Pick<Payload<'Program'>, 'trainingMaxes' | 'maxKind'>;

/** A lift whose max is asked for. Only a main lift's must be given: few know their leg press max. */
export type MaxLift = { id: string; name: string; isMain: boolean; kg: number | null };

/** The form that sets a program up, as typed. `maxes` follows the order of its lifts. */
export type SetupText = {
  maxKind: Maxes['maxKind'];
  maxes: string[];
  startDate: string | null;
  trainingDays: number[];
};
export type Setup = Maxes & Calendar;

const DAYS_EITHER_WAY = 366;

export function maxText(lift: MaxLift, unit: Unit): string {
  return lift.kg === null ? '' : weightText(lift.kg, unit);
}

/** Kilograms, or null when the text is no max. An untouched field keeps its exact stored value. */
function readMax(text: string, lift: MaxLift, unit: Unit): number | null {
  if (text === maxText(lift, unit)) return lift.kg;
  return parseTypedWeight(text, unit) || null;
}

/** The fields that hold a usable max so far, by exercise id. */
export function readMaxes(
  texts: readonly string[],
  lifts: readonly MaxLift[],
  unit: Unit,
): Record<string, number> {
  return Object.fromEntries(
    lifts.flatMap((lift, index) => {
      const kg = readMax(texts[index] ?? '', lift, unit);
      return kg === null ? [] : [[lift.id, kg]];
    }),
  );
}

export function setupSchema(
  lifts: readonly MaxLift[],
  unit: Unit,
  today: string,
): z.ZodMiniType<Setup, SetupText> {
  const maxes = z.array(z.string()).check(
    z.superRefine((texts, context) => {
      lifts.forEach((lift, index) => {
        const text = texts[index] ?? '';
        const isBlank = text.trim() === '';
        if (readMax(text, lift, unit) !== null || (isBlank && !lift.isMain)) return;
        const message = isBlank
          ? 'Enter your max for this lift.'
          : `Enter a weight above 0, up to ${formatWeight(MAX_WEIGHT_KG, unit)}.`;
        context.addIssue({ code: 'custom', path: [index], message });
      });
    }),
  );
  const isNear = (date: string): boolean =>
    Math.abs(differenceInCalendarDays(parseISO(date), parseISO(today))) <= DAYS_EITHER_WAY;
  const startDate = z.pipe(
    z.nullable(z.string()),
    z
      .string('Choose a start date.')
      .check(z.refine(isNear, 'Choose a date within a year of today.')),
  );
  const typed = z.object({
    maxKind: z.enum(['oneRepMax', 'trainingMax']),
    maxes,
    startDate,
    trainingDays: z.array(z.number()).check(z.minLength(1, 'Choose at least one day.')),
  });
  return z.pipe(
    typed,
    z.transform(({ maxes: texts, ...rest }) => ({
      ...rest,
      trainingMaxes: readMaxes(texts, lifts, unit),
    })),
  );
}
