import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatWeight, fromKg, parseTypedNumber, toKg, weightText } from '.';

test('a weight typed in either unit reads back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_204_000 }), fc.constantFrom('kg', 'lb'), (n, unit) => {
      expect(fromKg(toKg(n / 1000, unit), unit)).toBe(n / 1000);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('25 lb reads 11.34 in kg, and 182.25 keeps both decimals', () => {
  expect(weightText(toKg(25, 'lb'), 'kg')).toBe('11.34');
  expect(formatWeight(182.25, 'kg')).toBe('182.25 kg');
});

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65, ', 65],
  [',5', 0.5],
  ['−50', -50],
  ['', null],
  ['1e30', null],
  ['1,2,3', null],
])('typing "%s" gives %s', (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});
