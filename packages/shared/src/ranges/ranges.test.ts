import { expect, test } from 'vitest';
import { orderedRange, rangeText } from '.';

test.each([
  [5, 3, '3–5'],
  [3, 3, '3'],
  [0, null, 'From 0'],
  [null, 0, 'Up to 0'],
  [null, null, null],
])('the range from %s to %s reads %s', (from, to, text) => {
  expect(rangeText(orderedRange({ from, to }), String)).toBe(text);
});
