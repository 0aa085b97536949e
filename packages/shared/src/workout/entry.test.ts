import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doubtWeight, fieldText, NO_HISTORY, pressKey, readField, withValues } from '.';
import { toKg } from '../units';
import { enter, lift, pastSet, planned } from './testing/sets';

const blank = planned([null])[0]!;

test.each([
  ['weight', '65,5', { weight: 65.5, isWeightTyped: true }],
  ['weight', '65.5', { weight: 65.5, isWeightTyped: true }],
  ['weight', '65,', { weight: 65, isWeightTyped: true }],
  ['weight', '0', { weight: 0, isWeightTyped: true }],
  ['reps', '30', { reps: 30 }],
  ['rpe', '8,5', { rpe: 8.5, rir: 1.5 }],
  ['rpe', '5', { rpe: 5, rir: null }],
  ['rpe', '', { rpe: null, rir: null }],
  ['rir', '0', { rpe: 10, rir: 0 }],
  ['rir', '5', { rpe: 5, rir: 5 }],
])('%s typed as "%s" is understood', (field, text, values) => {
  expect(readField(blank, field, text, 'kg')).toEqual({ values });
});

test.each([
  ['weight', '−50', /negative/],
  ['weight', '1800', /Really 1800 kg\? .* 1000 kg/],
  ['weight', '1e3', /number/],
  ['reps', '999', /1 to 30/],
  ['reps', '0', /1 to 30/],
  ['reps', '2.5', /whole/],
  ['rpe', '8.3', /halves/],
  ['rpe', '11', /1 to 10/],
  ['rir', '6', /0 to 5/],
])('%s typed as "%s" is refused with the cause', (field, text, error) => {
  expect(readField(blank, field, text, 'kg')).toEqual({ error: expect.stringMatching(error) });
});

test('a logged set cannot lose its weight or reps', () => {
  expect(readField(pastSet(100, 5, 8), 'reps', '', 'kg')).toHaveProperty('error');
});

test('25 lb reads 11.34 in kg, and typing those digits again leaves it 25 lb', () => {
  const set = pastSet(toKg(25, 'lb'), 10, null);
  expect(fieldText(set, 'weight', 'kg')).toBe('11.34');
  const retyped = withValues(set, readField(set, 'weight', '11,34', 'kg').values);
  expect(retyped.weight).toBe(toKg(25, 'lb'));
});

test('a weight typed in kg or lb is shown as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), fc.constantFrom('kg', 'lb'), (n, unit) => {
      const text = String(n / 100);
      const set = withValues(blank, readField(blank, 'weight', text, unit).values);
      expect(fieldText(set, 'weight', unit)).toBe(text);
    }),
    { seed: 1 },
  );
});

test('the keypad replaces on the first press and allows one point', () => {
  const typed = (...keys) => keys.reduce(pressKey, null);
  expect(typed('6', '5', '.', '.', '5')).toBe('65.5');
  expect(typed('.', '5')).toBe('0.5');
  expect(typed('0', '7')).toBe('7');
  expect(typed('1', '8', 'erase')).toBe('1');
  expect(typed('erase')).toBe('');
});

test('a weight far above the best is doubted, but only until one like it is logged', () => {
  const history = { ...NO_HISTORY, bests: { e1rm: 200, weightByReps: {} } };
  const doubt = (sets, index) => doubtWeight(sets, sets[index], history);
  expect(doubt(enter(planned([null]), 0, { weight: 215 }), 0)).toBeNull();
  const slip = enter(planned([null, null]), 0, { weight: 810, reps: 3 });
  expect(doubt(slip, 0)).toEqual({ best: 200 });
  expect(doubt(lift(slip, 0, null), 1)).toBeNull();
});

test("a first workout's ramp from the empty bar is not doubted", () => {
  const opened = lift(enter(planned([null, null]), 0, { weight: 20, reps: 5 }), 0, null);
  const jump = (weight) => enter(opened, 1, { weight });
  expect(doubtWeight(jump(140), jump(140)[1], NO_HISTORY)).toBeNull();
  expect(doubtWeight(jump(840), jump(840)[1], NO_HISTORY)).not.toBeNull();
});
