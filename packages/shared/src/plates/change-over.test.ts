import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromKg, toKg } from '../units';
import { moveCount, movesBetween, planLoading, platesLeftBy } from './change-over';
import { starterGym } from './gym-presets';
import { loadBar, stackKg } from './loading';
import { warmUpRamp } from './warm-up';
import { describeChangeOver } from './words';
import { anyKg, anySetup, gymWith } from './test-gyms';

const lb = (weight: number) => toKg(weight, 'lb');
const metric = gymWith('kg', { 25: 2, 20: 3, 15: 1, 10: 2, 5: 2, 2.5: 2, 1.25: 1 });
const plan = (kg: number, ...previous: number[]) =>
  planLoading(kg, previous, metric.gym, metric.bar);

test('20 lb more on 10, 2.5, 1.25 adds one 10 and strips nothing', () => {
  const { gym, bar } = gymWith('lb', { 15: 2, 10: 3, 5: 2, 2.5: 1, 1.25: 1 });
  expect(planLoading(lb(92.5), [lb(72.5)], gym, bar)).toMatchObject({
    perSide: [10, 2.5, 1.25, 10],
    changeOver: { strip: [], add: [10] },
  });
});

test('the change-over starts from what the earlier change-overs left, not from greedy', () => {
  expect(plan(100).perSide).toEqual([25, 15]);
  expect(plan(100, 60).perSide).toEqual([20, 20]);
  expect(plan(140, 60, 100).changeOver).toEqual({ strip: [], add: [20] });
});

test('the words name plates in the order they come off and go on', () => {
  const words = (kg: number, ...previous: number[]) =>
    describeChangeOver(plan(kg, ...previous).changeOver!);
  expect(words(120, 142.5)).toBe('Strip 1.25, 10');
  expect(words(150, 140)).toBe('Add 5');
  expect(words(130, 140)).toBe('Strip 10 · add 5');
  expect(words(140, 140)).toBe('Same plates');
});

test('saving a move is no reason to overfill the sleeve', () => {
  const bar = { ...metric.bar, sleeveMm: 60 };
  expect(plan(100, 70).perSide).toEqual([25, 15]);
  expect(planLoading(100, [40, 60], metric.gym, bar).perSide).toEqual([25, 15]);
  expect(plan(100, 40, 60).perSide).toEqual([10, 10, 20]);
});

test('a change-over keeps the weight, stays in stock and never takes more moves', () => {
  fc.assert(
    fc.property(anySetup, anyKg, fc.array(anyKg, { minLength: 1 }), ({ gym, bar }, kg, before) => {
      const tidy = loadBar(kg, gym, bar);
      const onBar = platesLeftBy(before, gym, bar);
      const planned = planLoading(kg, before, gym, bar);
      const { strip, add } = planned.changeOver!;

      expect([...onBar.slice(0, onBar.length - strip.length), ...add]).toEqual(planned.perSide);
      expect(stackKg(planned, gym, bar)).toBe(tidy.totalKg);
      expect(strip.length + add.length).toBeLessThanOrEqual(
        moveCount(movesBetween(onBar, tidy.perSide)),
      );
      for (const { weight, pairs } of gym.plates) {
        expect(planned.perSide.filter((on) => on === weight).length).toBeLessThanOrEqual(pairs);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test.each([
  [225, [45, 95, 135, 185]],
  [405, [45, 135, 225, 315, 365]],
])('the ramp to %d lb is the one lifters know', (work, weights) => {
  const gym = starterGym('lb');
  const ramp = warmUpRamp(lb(work), [], gym, gym.bars[0]!);
  expect(ramp.map(({ weight }) => fromKg(weight, 'lb'))).toEqual(weights);
});

test('a ramp carries on from the sets already lifted', () => {
  const gym = starterGym('lb');
  const after = (...lifted: number[]) =>
    warmUpRamp(lb(405), lifted.map(lb), gym, gym.bars[0]!).map(({ weight }) =>
      fromKg(weight, 'lb'),
    );
  expect(after(45, 135, 225)).toEqual([315, 365]);
  expect(after(405)).toEqual([]);
});

test('the empty bar has no ramp', () => {
  expect(warmUpRamp(20, [], metric.gym, metric.bar)).toEqual([]);
});

test('a ramp climbs below the work weight, and the workout will load it the same way', () => {
  fc.assert(
    fc.property(anySetup, anyKg, ({ gym, bar }, kg) => {
      const ramp = warmUpRamp(kg, [], gym, bar);
      const weights = ramp.map(({ weight }) => weight);
      ramp.forEach(({ weight, reps, loading }, index) => {
        expect(weight).toBeLessThan(weights[index + 1] ?? kg);
        expect(reps).toBeGreaterThanOrEqual(ramp[index + 1]?.reps ?? 1);
        expect(planLoading(weight, weights.slice(0, index), gym, bar)).toMatchObject({
          outcome: 'met',
          perSide: loading.perSide,
        });
      });
    }),
    { seed: 6, numRuns: 150 },
  );
});
