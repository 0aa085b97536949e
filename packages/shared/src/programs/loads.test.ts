import { expect, test } from 'vitest';
import { entitySchemas } from '../entities';
import { fromKg, toKg } from '../units';
import { liftsNeedingMax, plannedLoad, resolveTarget } from './loads';
import { targetText } from './targets';

function gymOf(unit, barWeight, weights) {
  const plates = weights.map((weight) => ({ weight, pairs: 4 }));
  return entitySchemas.GymProfile.parse({
    name: 'Gym',
    unit,
    bars: [{ name: 'Bar', weight: barWeight }],
    plates,
  });
}
const kgGym = gymOf('kg', 20, [25, 20, 10, 5, 2.5, 1.25]);
const lbGym = gymOf('lb', 45, [45, 25, 10, 5]);

const setOf = (fields) =>
  entitySchemas.PlannedSet.parse({
    plannedSessionId: 'day',
    exerciseId: 'squat',
    order: 0,
    ...fields,
  });
const targetOf = (fields, squat = 175, loadSource = 'file') =>
  resolveTarget(setOf(fields), { trainingMaxes: { squat }, loadSource });
const isSquat = (id) => id === 'squat';
const loadOf = (target, gym = kgGym) => plannedLoad(target, gym, gym.bars[0]);

test('70% of 175 is 122.5, where floats would round down to 120', () => {
  expect(loadOf(targetOf({ targetPercent: 70 }))).toBe(122.5);
});

test('a load rounds down to the gym’s plates, and never below the bar', () => {
  expect(loadOf(targetOf({ targetPercent: 85 }))).toBe(147.5);
  expect(loadOf(targetOf({ targetPercent: 5 }))).toBe(20);
  expect(fromKg(loadOf(targetOf({ targetLoad: toKg(140, 'lb') }), lbGym), 'lb')).toBe(135);
});

test('a step is added after rounding, in the gym’s unit', () => {
  expect(loadOf(targetOf({ targetPercent: 85, stepOffset: -1 }))).toBe(145);
  const target = targetOf({ targetPercent: 80, stepOffset: 2 }, toKg(400, 'lb'));
  expect(fromKg(loadOf(target, lbGym), 'lb')).toBe(325);
});

test('with both a load and a percent, the lifter’s choice decides', () => {
  const both = { targetPercent: 80, targetLoad: 100 };
  expect(loadOf(targetOf(both, 200, 'file'))).toBe(100);
  expect(loadOf(targetOf(both, 200, 'maxes'))).toBe(160);
  expect(loadOf(targetOf({ targetLoad: 100 }, 200, 'maxes'))).toBe(100);
  expect(liftsNeedingMax([setOf(both)], 'file', isSquat)).toEqual([]);
  expect(liftsNeedingMax([setOf(both)], 'maxes', isSquat)).toEqual(['squat']);
});

test('on my maxes a top set by RPE drops the file’s load, unless its lift has no max', () => {
  const top = { reps: 3, targetRpe: 8, targetLoad: 112.5 };
  expect(targetOf(top, 220, 'maxes')).toMatchObject({ targetLoad: null, targetRpe: 8, max: 220 });
  expect(loadOf(targetOf(top, 220, 'file'))).toBe(112.5);
  expect(loadOf(targetOf({ ...top, exerciseId: 'leg-press' }, 220, 'maxes'))).toBe(112.5);
  const sets = [setOf(top), setOf({ ...top, exerciseId: 'leg-press' })];
  expect(liftsNeedingMax(sets, 'maxes', isSquat)).toEqual(['squat']);
});

test('a variation borrows only the max that it names, and a missing max gives no load', () => {
  const paused = { exerciseId: 'paused-squat', targetPercent: 60 };
  expect(loadOf(targetOf({ ...paused, maxExerciseId: 'squat' }))).toBe(105);
  expect(loadOf(targetOf(paused))).toBeNull();
});

test.each([
  [{ reps: 5, targetPercent: 75 }, '5 @ 75%'],
  [{ reps: 8, repsMax: 10, targetRpe: 8.5 }, '8–10 @ RPE 8.5'],
  [{ reps: 1, isAmrap: true, targetPercent: 80, stepOffset: -1 }, '1+ @ 80% −1 step'],
  [{ isAmrap: true, repsMax: 10 }, 'AMRAP 10'],
  [{ reps: 3, backoffPercent: 10 }, '3 @ −10%'],
  [{ reps: 5, targetLoad: 100 }, '5 @ 100 kg'],
  [{ reps: 12 }, '12 reps'],
  [{}, ''],
])('%o reads "%s"', (fields, text) => {
  expect(targetText(targetOf(fields), 'kg')).toBe(text);
});
