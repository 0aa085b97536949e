import { expect, test } from 'vitest';
import { nextSession, startFromWeek, trainedWeeks, usualTrainingDays, withDates } from './schedule';

const program = (...lengths) =>
  lengths.flatMap((length, week) =>
    Array.from({ length }, (_, day) => ({
      id: `${week + 1}.${day + 1}`,
      week: week + 1,
      scheduledDate: null,
      isSkipped: false,
    })),
  );
const none = new Set<string>();
// 1 March 2027 is a Monday, and the clocks change in most zones during that month.
const calendar = { startDate: '2027-03-01', trainingDays: [1, 3, 5] };
const days = (sessions) => sessions.map((s) => s.scheduledDate && Number(s.scheduledDate.slice(8)));

test('a short week leaves its spare days free, and a long one runs on', () => {
  expect(days(withDates(program(2, 4, 3, 3), none, calendar))).toEqual([
    1, 3, 8, 10, 12, 15, 17, 19, 22, 24, 26, 29,
  ]);
});

test('a start on a rest day begins on the next training day', () => {
  expect(days(withDates(program(3), none, { ...calendar, startDate: '2027-03-04' }))).toEqual([
    5, 8, 10,
  ]);
});

test('starting at a later week skips those before, and dates from there', () => {
  const sessions = startFromWeek(program(2, 3), none, 2, calendar);
  expect(days(sessions)).toEqual([null, null, 1, 3, 5]);
  expect(nextSession(sessions, none).id).toBe('2.1');
  expect(withDates(sessions, none, calendar)).toEqual(sessions);
  expect(nextSession(startFromWeek(sessions, none, 1, calendar), none).id).toBe('1.1');
});

test('new dates in the middle of a week keep what was finished or skipped', () => {
  const sessions = program(3, 3).map((s) => ({ ...s, isSkipped: s.id === '1.2' }));
  expect(days(startFromWeek(sessions, new Set(['1.1']), 1, calendar))).toEqual([
    null,
    null,
    1,
    3,
    5,
    8,
  ]);
});

test('the next workout is the first one left, even after a later one was trained', () => {
  expect(nextSession(program(3), new Set(['1.1', '1.3'])).id).toBe('1.2');
});

test('the usual training days fit the fullest week', () => {
  expect(usualTrainingDays(program(3, 4, 1))).toEqual([1, 2, 4, 5]);
  expect(usualTrainingDays(program(9))).toHaveLength(7);
});

test('a week counts as trained once begun or skipped whole, but not for a day skipped ahead', () => {
  const skipping = (...ids) =>
    program(2, 2, 2).map((s) => ({ ...s, isSkipped: ids.includes(s.id) }));
  expect(trainedWeeks(skipping('3.1'), none)).toBe(0);
  expect(trainedWeeks(skipping('1.1', '1.2'), none)).toBe(1);
  expect(trainedWeeks(skipping(), new Set(['2.1']))).toBe(2);
});
