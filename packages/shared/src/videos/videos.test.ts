import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clipTypeOf,
  describeFigures,
  formatContentRange,
  parseContentRange,
  storedWeightRange,
  typedRangeSchema,
} from '.';
import { toKg, UNITS, weightText } from '../units';

test('a content range reads back as it was written', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1 }), fc.nat(), (start, length, rest) => {
      const range = { start, end: start + length, total: start + length + rest };
      expect(parseContentRange(formatContentRange(range))).toEqual(range);
    }),
    { seed: 1 },
  );
});

test.each(['', 'bytes 5-4/10', 'bytes 0-10/10', 'bytes */10', 'bytes 0-4/*', 'bytes -1-4/10'])(
  'the content range "%s" is refused',
  (header) => expect(parseContentRange(header)).toBeNull(),
);

test('a recorder’s codec list does not hide the type, and a page is no video', () => {
  expect(clipTypeOf('video/webm;codecs=vp8,opus')).toBe('video/webm');
  expect(clipTypeOf('text/html')).toBeNull();
  expect(clipTypeOf('constructor')).toBeNull();
});

test('filtering by the weight that a clip shows finds it, in either unit', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 1000, noNaN: true }),
      fc.constantFrom(...UNITS),
      (kg, unit) => {
        const shown = toKg(Number(weightText(kg, unit)), unit);
        const { from, to } = storedWeightRange({ from: shown, to: shown }, unit);
        expect(kg).toBeGreaterThanOrEqual(from!);
        expect(kg).toBeLessThanOrEqual(to!);
      },
    ),
    { seed: 1 },
  );
});

test('a typed range takes a decimal comma and a blank end, and refuses what is no amount', () => {
  expect(typedRangeSchema.parse({ from: '102,5', to: ' ' })).toEqual({ from: 102.5, to: null });
  expect(typedRangeSchema.safeParse({ from: 'abc', to: '-5' }).error?.issues).toHaveLength(2);
});

test.each([
  [{ weight: 180, reps: 3, rpe: 8.5 }, '180 kg × 3 · RPE 8.5'],
  [{ weight: 0, reps: 12, rpe: null }, '12 reps'],
  [{ weight: 180, reps: null, rpe: null }, '180 kg'],
  [{ weight: null, reps: null, rpe: null }, ''],
])('the caption of %o is "%s"', (set, caption) => {
  expect(describeFigures(set, 'kg')).toBe(caption);
});
