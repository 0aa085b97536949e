import { expect, test } from 'vitest';
import { sampleLog, sampleProgram } from '.';
import { checkPayload } from '../entities';
import { BUILT_IN_EXERCISES } from '../exercises';

const now = new Date('2027-01-06T08:00:00Z');

test('every sample row is one that the server accepts, of a built-in exercise, in the past', () => {
  const rows = { ...sampleProgram(now), ...sampleLog(40, now) };
  const refusals = Object.entries(rows).flatMap(([table, list]) =>
    list.map((row) => checkPayload(table, row)).filter((checked) => 'reason' in checked),
  );
  const builtIn = new Set(BUILT_IN_EXERCISES.map(({ id }) => id));

  expect(refusals).toEqual([]);
  expect(rows.LoggedSet).toHaveLength(1000);
  expect(rows.LoggedSet.filter((set) => !builtIn.has(set.exerciseId))).toEqual([]);
  expect(rows.Session.at(-1).localDate).toBe('2027-01-05');
});
