import { expect, test } from 'vitest';
import { setupSchema } from './setup';

const lifts = [
  { id: 'squat', name: 'Squat', isMain: true, kg: 200 },
  { id: 'leg-press', name: 'Leg press', isMain: false, kg: null },
];
const typed = {
  maxKind: 'oneRepMax',
  maxes: ['182,5', ''],
  startDate: '2027-03-01',
  trainingDays: [1],
};
const check = (changes, unit = 'kg') =>
  setupSchema(lifts, unit, '2027-03-01').safeParse({ ...typed, ...changes });
const faults = (changes) => check(changes).error.issues.map((issue) => issue.path.join('.'));

test('a decimal comma is read, and an accessory’s max may stay blank', () => {
  expect(check({}).data.trainingMaxes).toEqual({ squat: 182.5 });
});

test('a max shown rounded in pounds and left alone keeps its exact kilograms', () => {
  expect(check({ maxes: ['440.92', ''] }, 'lb').data.trainingMaxes.squat).toBe(200);
});

test.each(['', '0', '-50', '1800', 'heavy', '1e2'])(
  'a main lift’s max of "%s" is refused',
  (text) => {
    expect(faults({ maxes: [text, ''] })).toEqual(['maxes.0']);
  },
);

test.each([null, '2027-02-30', '0027-03-01', '2072-03-01'])(
  'a start date of %s is refused',
  (startDate) => {
    expect(faults({ startDate })).toEqual(['startDate']);
  },
);

test('every faulty field is reported at once', () => {
  expect(faults({ maxes: ['', 'x'], startDate: null, trainingDays: [] })).toEqual([
    'maxes.0',
    'maxes.1',
    'startDate',
    'trainingDays',
  ]);
});
