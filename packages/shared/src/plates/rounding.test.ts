import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromKg, toKg } from '../units';
import { presetBar } from './bars';
import { loadBar, stackKg } from './loading';
import { heaviestLoad, nextLoadable, roundDownToLoadable } from './rounding';
import { anyKg, anySetup, gymWith } from './test-gyms';

const metric = gymWith('kg', { 25: 2, 20: 2, 10: 2, 5: 2, 2.5: 2, 1.25: 1 });
const pounds = gymWith('lb', { 45: 4, 25: 2, 10: 2, 5: 2 });
const lb = (weight: number) => toKg(weight, 'lb');

test('a planned 140 lb without 2.5s is 135, between 135 and 145', () => {
  const { gym, bar } = pounds;
  expect(roundDownToLoadable(lb(140), gym, bar)).toBe(lb(135));
  expect(loadBar(lb(140), gym, bar)).toMatchObject({
    outcome: 'closest',
    totalKg: lb(135),
    aboveKg: lb(145),
    missingPerSide: 2.5,
  });
});

test.each([lb(225), 102.06])('225 lb, given as %d kg, is 45 + 45 and exact', (kg) => {
  const loading = loadBar(kg, pounds.gym, pounds.bar);
  expect(loading).toMatchObject({ outcome: 'met', perSide: [45, 45], totalKg: lb(225) });
});

test('175 × 70% is 122.5, though the float is a hair under', () => {
  expect(175 * 0.7).toBeLessThan(122.5);
  expect(roundDownToLoadable(175 * 0.7, metric.gym, metric.bar)).toBe(122.5);
});

test('a planned load is never below the bar, and never capped by the inventory', () => {
  const { gym, bar } = metric;
  expect(roundDownToLoadable(12, gym, bar)).toBe(20);
  expect(heaviestLoad(gym, bar)).toBe(272.5);
  expect(roundDownToLoadable(301, gym, bar)).toBe(300);
  expect(nextLoadable(272.5, 1, gym, bar)).toBe(275);
  expect(nextLoadable(275, -1, gym, bar)).toBe(272.5);
});

test('work without a bar goes by the smallest step, and a light dumbbell does not become 0', () => {
  const { gym } = metric;
  expect([13, 2].map((kg) => roundDownToLoadable(kg, gym, null))).toEqual([12.5, 2]);
  expect([0, 2.5, 4].map((kg) => nextLoadable(kg, -1, gym, null))).toEqual([0, 0, 2.5]);
  expect([0, 2.5, 4].map((kg) => nextLoadable(kg, 1, gym, null))).toEqual([2.5, 5, 5]);
});

test('stepping down stops at the bar and never goes up to it', () => {
  expect([20, 15].map((kg) => nextLoadable(kg, -1, metric.gym, metric.bar))).toEqual([20, 15]);
});

test('a 45 lb bar under kg plates meets 100 kg at its true 100.41', () => {
  const bar = presetBar('power', 'lb');
  const trueTotal = 80 + lb(45);
  expect(loadBar(100, metric.gym, bar)).toMatchObject({ outcome: 'met', totalKg: trueTotal });
  expect(roundDownToLoadable(100, metric.gym, bar)).toBe(trueTotal);
  expect(nextLoadable(100, 1, metric.gym, bar)).toBeCloseTo(trueTotal + 2.5, 9);
  expect(loadBar(101.5, metric.gym, bar).outcome).toBe('closest');
});

test('a rounded load is loadable, stays put when rounded again, and is what is drawn', () => {
  fc.assert(
    fc.property(anySetup, anyKg, ({ gym, bar }, kg) => {
      const rounded = roundDownToLoadable(kg, gym, bar);
      expect(roundDownToLoadable(rounded, gym, bar)).toBe(rounded);
      if (fromKg(rounded, gym.unit) > heaviestLoad(gym, bar) + 0.01) return;
      const loading = loadBar(rounded, gym, bar);
      expect(loading).toMatchObject({ outcome: 'met', totalKg: rounded });
      expect(stackKg(loading, gym, bar)).toBe(rounded);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('a step up and a step down come back to the same weight', () => {
  fc.assert(
    fc.property(anySetup, anyKg, ({ gym, bar }, kg) => {
      const start = roundDownToLoadable(kg, gym, bar);
      const up = nextLoadable(start, 1, gym, bar);
      expect(up).toBeGreaterThan(start);
      expect(nextLoadable(up, -1, gym, bar)).toBe(start);
    }),
    { seed: 3, numRuns: 500 },
  );
});
