import * as z from 'zod/mini';
import { parseTypedNumber } from '../units';

function isBlankOrAmount(text: string): boolean {
  return text.trim() === '' || (parseTypedNumber(text) ?? -1) >= 0;
}

const typedEnd = z.pipe(
  z.string().check(z.refine(isBlankOrAmount, 'Enter a number, or leave it empty.')),
  z.transform(parseTypedNumber),
);

export const typedRangeSchema = z.object({ from: typedEnd, to: typedEnd });
