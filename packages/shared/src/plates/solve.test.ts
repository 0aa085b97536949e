import fc from 'fast-check';
import { expect, test } from 'vitest';
import { solveLoading } from './solve';

const stock = (...rows: [number, number][]) => rows.map(([weight, pairs]) => ({ weight, pairs }));
const twoOfEach = stock([25, 2], [20, 2], [10, 2], [5, 2], [2.5, 2]);
const solve = (target: number, plates = twoOfEach, collar = 0) =>
  solveLoading({ target, bar: 20, collar, plates });

test('142.5 without 1.25s draws 25, 25, 10 and offers 140 and 145', () => {
  expect(solve(142.5)).toEqual({
    belowBar: false,
    exact: false,
    perSide: [25, 25, 10],
    achieved: 140,
    below: 140,
    above: 145,
  });
});

test('a target under the bar is below bar weight', () => {
  expect(solve(15)).toMatchObject({ belowBar: true, exact: false, below: null, above: 20 });
});

test('finds 20 + 20 where the greedy 25 leads nowhere', () => {
  expect(solve(100, stock([25, 1], [20, 2]))).toMatchObject({ exact: true, perSide: [20, 20] });
});

test('the empty bar needs no collars, and plates do', () => {
  expect(solve(20, twoOfEach, 2.5)).toMatchObject({ exact: true, perSide: [] });
  expect(solve(22.5, twoOfEach, 2.5)).toMatchObject({ exact: false, below: 20, above: 25 });
  expect(solve(75, twoOfEach, 2.5)).toMatchObject({ exact: true, perSide: [25] });
});

test('past the inventory there is no weight above', () => {
  expect(solve(1e30)).toMatchObject({ exact: false, achieved: 270, above: null });
});

test('nonsense is refused by name rather than solved', () => {
  expect(() => solve(NaN)).toThrow('target must be a number');
  expect(() => solve(100, stock([-5, 1]))).toThrow('0 or more');
  expect(() => solve(50_000, stock([250, 100], [0.001, 1]))).toThrow('limited to 10,000');
});

const thousandths = (weight: number) => Math.round(weight * 1000);

/** Every stack, in order of preference: more of a heavier plate comes first. */
function everyStack(sizes: number[]): number[][] {
  const [heaviest] = sizes;
  if (heaviest === undefined) return [[]];
  const lighter = everyStack(sizes.filter((size) => size < heaviest));
  const run = sizes.filter((size) => size === heaviest);
  return [...run, null].flatMap((_, left) => lighter.map((rest) => [...run.slice(left), ...rest]));
}

test.each([
  ['kg', [50, 25, 20, 15, 10, 5, 2.5, 2, 1.25, 1, 0.5, 0.25, 0.125], [20, 15, 20.412]],
  ['lb', [100, 55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 0.75, 0.25], [45, 70, 44.092]],
])('agrees with plain enumeration over random %s gyms', (_unit, usualSizes, bars) => {
  const anySize = fc.integer({ min: 1, max: 30_000 }).map((size) => size / 1000);
  const weight = fc.oneof({ arbitrary: fc.constantFrom(...usualSizes), weight: 5 }, anySize);
  const gyms = fc.record({
    plates: fc.array(fc.record({ weight, pairs: fc.nat(4) }), { maxLength: 6, size: 'max' }),
    bar: fc.constantFrom(...bars),
    collar: fc.constantFrom(0, 0.25, 2.5),
  });
  const offset = fc.oneof(fc.constantFrom(0, 0, 1, -1, 2500), fc.integer({ min: -9e3, max: 9e3 }));

  fc.assert(
    fc.property(gyms, fc.nat(), offset, (gym, pick, off) => {
      const sizes = gym.plates.flatMap(({ weight, pairs }) => Array<number>(pairs).fill(weight));
      const stackByTotal = new Map<number, number[]>([[thousandths(gym.bar), []]]);
      for (const stack of everyStack(sizes.sort((a, b) => b - a))) {
        const side = [gym.collar, ...stack].reduce((sum, size) => sum + thousandths(size), 0);
        const total = thousandths(gym.bar) + 2 * side;
        if (!stackByTotal.has(total)) stackByTotal.set(total, stack);
      }
      const totals = [...stackByTotal.keys()].sort((a, b) => a - b);
      const goal = totals[pick % totals.length]! + off;
      const below = totals.filter((total) => total <= goal).at(-1);
      const above = totals.find((total) => total > goal);
      const exact = below === goal;

      expect(solveLoading({ ...gym, target: goal / 1000 })).toEqual({
        belowBar: below === undefined,
        exact,
        perSide: below === undefined ? [] : stackByTotal.get(below),
        achieved: below === undefined ? gym.bar : below / 1000,
        below: exact || below === undefined ? null : below / 1000,
        above: exact || above === undefined ? null : above / 1000,
      });
    }),
    { seed: 4, numRuns: 600 },
  );
});
