import { expect, test } from 'vitest';
import { counted, dotted } from '.';

test('only one is singular, and long counts are grouped', () => {
  expect([0, 1, 2, 1200].map((count) => counted(count, 'set'))).toEqual([
    '0 sets',
    '1 set',
    '2 sets',
    '1,200 sets',
  ]);
});

test('an absent part leaves no stray dot', () => {
  expect(dotted('', 'Peak', false, null, undefined, 'Week 3')).toBe('Peak · Week 3');
});
