import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayNumber } from '../calendar';
import { dateTicks, valueTicks } from './axes';

describe('valueTicks', () => {
  it.each([
    [[163.4, 204], false, [160, 180, 200, 220]],
    [[204], false, [195, 200, 205, 210]],
    [[5400, 12_450], true, [0, 5000, 10_000, 15_000]],
    [[0], true, [0, 0.5, 1, 1.5, 2]],
  ])('rounds the axis for %j', (values, startsAtZero, expected) => {
    expect(valueTicks(values, startsAtZero)).toEqual(expected);
  });

  it('always encloses the data in a few sections, and never goes below zero', () => {
    const value = fc.double({ min: 0, max: 5e6, noNaN: true });
    fc.assert(
      fc.property(fc.array(value, { minLength: 1 }), fc.boolean(), (values, startsAtZero) => {
        const ticks = valueTicks(values, startsAtZero);
        expect(ticks[0]).toBeGreaterThanOrEqual(0);
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
        expect([3, 4, 5]).toContain(ticks.length);
      }),
      { seed: 5 },
    );
  });
});

it.each([
  ['2026-03-09', '2026-03-09', ['9 Mar']],
  ['2026-03-09', '2026-04-02', ['9 Mar', '16 Mar', '23 Mar', '30 Mar']],
  ['2025-11-01', '2026-02-10', ['Nov', 'Dec', '2026', 'Feb']],
  ['2025-03-09', '2026-03-02', ['Apr', 'Jul', 'Oct', '2026']],
  ['2021-02-01', '2026-01-01', ['2022', '2023', '2024', '2025', '2026']],
])('dateTicks labels %s to %s', (first, last, labels) => {
  expect(dateTicks(dayNumber(first), dayNumber(last)).map((tick) => tick.label)).toEqual(labels);
});
