import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { e1rmOrNull } from '../strength';
import { toKg } from '../units';
import { bestsOf, findRecords, netRecords } from './records';

const lifted = (...sets: [weight: number, reps: number, rir?: number][]) =>
  sets.map(([weight, reps, rir = null], index) => ({
    setId: `set-${index + 1}`,
    weight,
    reps,
    e1rm: e1rmOrNull({ weight, reps, rir }),
    achievedAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
  }));

const marks = (sets: ReturnType<typeof lifted>, setId: string) =>
  findRecords(sets)
    .filter((record) => record.setId === setId)
    .map(({ kind, reps, weight, previous }) => [kind, reps, weight, previous]);

describe('findRecords', () => {
  it('lets a first set stand as the record without having beaten anything', () => {
    expect(marks(lifted([180, 3, 2]), 'set-1')).toEqual([
      ['e1rm', null, 204, null],
      ['repMax', 3, 180, null],
    ]);
  });

  it('gives an e1RM record, and no rep record, to the same weight at a lower effort', () => {
    expect(marks(lifted([150, 4, 0], [150, 4, 3]), 'set-2')).toEqual([['e1rm', null, 180, 165]]);
  });

  it('gives a rep record to a set whose e1RM is not the best', () => {
    expect(marks(lifted([200, 1], [150, 5], [155, 5]), 'set-3')).toEqual([['repMax', 5, 155, 150]]);
  });

  it('matches rep counts exactly: a heavier five does not hide a triple', () => {
    expect(marks(lifted([100, 3], [150, 5], [110, 3]), 'set-3')).toEqual([['repMax', 3, 110, 100]]);
  });

  it('calls a repeat, and anything within 0.01 kg, a tie', () => {
    const sets = lifted([100, 1], [100, 1], [100.01, 1], [100.02, 1]);
    expect(findRecords(sets).map((record) => record.setId)).toEqual([
      'set-1',
      'set-1',
      'set-4',
      'set-4',
    ]);
  });

  it('compares across units: 145 kg × 5 beats 310 lb × 5', () => {
    expect(marks(lifted([toKg(310, 'lb'), 5], [145, 5]), 'set-2')).toContainEqual([
      'repMax',
      5,
      145,
      toKg(310, 'lb'),
    ]);
  });

  it('gives bodyweight work no e1RM, but lets added weight beat it', () => {
    const sets = lifted([0, 8], [5, 8]);
    expect(marks(sets, 'set-1')).toEqual([['repMax', 8, 0, null]]);
    expect(marks(sets, 'set-2')).toContainEqual(['repMax', 8, 5, 0]);
  });

  it('finds the same records when resumed at any point from those that stood before', () => {
    const set = fc.tuple(
      fc.constantFrom(0, 100, 100.006, 100.012, 102.5, 140),
      fc.integer({ min: 1, max: 3 }),
    );
    fc.assert(
      fc.property(fc.array(set, { maxLength: 30 }), fc.nat(30), (log, cut) => {
        const sets = lifted(...log);
        const before = findRecords(sets.slice(0, cut));
        expect([...before, ...findRecords(sets.slice(cut), before)]).toEqual(findRecords(sets));
      }),
      { seed: 3 },
    );
  });
});

it('bestsOf keeps the highest of each kind, in whatever order they come', () => {
  const records = findRecords(lifted([150, 1], [120, 5], [160, 1])).reverse();
  expect(bestsOf(records)).toEqual({ e1rm: 160, weightByReps: { 1: 160, 5: 120 } });
});

it('netRecords makes one record of a ramp, and no PR of a first workout', () => {
  const ramp = (standing: ReturnType<typeof findRecords>) =>
    netRecords(
      findRecords(lifted([100, 1], [110, 1], [120, 1]), standing).map((record) => ({
        ...record,
        exerciseId: 'squat',
      })),
    ).map(({ kind, weight, previous }) => [kind, weight, previous]);
  expect(ramp(findRecords(lifted([90, 1])))).toEqual([
    ['e1rm', 120, 90],
    ['repMax', 120, 90],
  ]);
  expect(ramp([])).toEqual([
    ['e1rm', 120, null],
    ['repMax', 120, null],
  ]);
});
