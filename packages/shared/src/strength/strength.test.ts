import fc from 'fast-check';
import { expect, test } from 'vitest';
import { e1rm, e1rmOrNull, effortFromRir, effortFromRpe, loadForEffort } from '.';

test('180 × 3 at RPE 8 is RIR 2 and an e1RM of 204', () => {
  const { rir } = effortFromRpe(8);
  expect(rir).toBe(2);
  expect(e1rm({ weight: 180, reps: 3, rir })).toBeCloseTo(204, 9);
});

test('a single at RPE 10, or with no RIR, is the weight itself', () => {
  expect(e1rm({ weight: 182.25, reps: 1, rir: 0 })).toBe(182.25);
  expect(e1rm({ weight: 182.25, reps: 1 })).toBe(182.25);
});

test('RPE 8.5 is RIR 1.5, and RIR 0 is RPE 10 rather than blank', () => {
  expect(effortFromRpe(8.5)).toEqual({ rpe: 8.5, rir: 1.5 });
  expect(effortFromRir(0)).toEqual({ rpe: 10, rir: 0 });
});

test('an RPE below 6 leaves RIR empty, but a typed RIR 5 is kept', () => {
  expect(effortFromRpe(5)).toEqual({ rpe: 5, rir: null });
  expect(effortFromRpe(6)).toEqual({ rpe: 6, rir: 4 });
  expect(effortFromRir(5)).toEqual({ rpe: 5, rir: 5 });
});

test('bodyweight work and half-entered sets have no e1RM', () => {
  expect(e1rmOrNull({ weight: 0, reps: 10, rir: 2 })).toBeNull();
  expect(e1rmOrNull({ weight: 100, reps: null, rir: 2 })).toBeNull();
  expect(e1rmOrNull({ weight: 100, reps: 1, rir: null })).toBe(100);
});

test('the load for an effort gives back the max it came from', () => {
  const halves = fc.integer({ min: 12, max: 20 }).map((n) => n / 2);
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 500 }),
      fc.integer({ min: 1, max: 30 }),
      halves,
      (max, reps, rpe) => {
        const weight = loadForEffort({ max, reps, rpe });
        expect(e1rm({ weight, reps, rir: effortFromRpe(rpe).rir })).toBeCloseTo(max, 9);
      },
    ),
    { seed: 1 },
  );
});
