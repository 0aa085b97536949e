import { describe, expect, test } from 'vitest';
import { diffRows } from '../lists';
import {
  addExercise,
  addSetAfter,
  addWarmups,
  clockText,
  endOfWorkout,
  extendRest,
  followLoads,
  inOrder,
  logSet,
  mergeStored,
  reorderSlots,
  moveToDay,
  nextSet,
  NO_HISTORY,
  restAt,
  recordsBroken,
  removeSets,
  repeatSets,
  rollBack,
  setNumber,
  skipSet,
  slotsOf,
  startRest,
  swapExercise,
  updateSet,
} from '.';
import { enter, lift, planned, settingWith, weights } from './testing/sets';

const fives = () => planned(Array(3).fill({ reps: 5, targetPercent: 75, targetRpe: 8, max: 200 }));
const ids = (sets) => sets.map((set) => set.id);
const counter = () => {
  let count = 0;
  return () => `new-${count++}`;
};
const withBench = (sets) =>
  addExercise(sets, { id: 'bench', sessionId: 'today', exerciseId: 'bench-press' }, NO_HISTORY);

describe('logging', () => {
  test('a target RPE is not recorded as felt, and only a done set stores an e1RM', () => {
    const sets = lift(fives(), 0, null);
    expect(sets[0]).toMatchObject({ rpe: null, rir: null, e1rm: expect.closeTo(170) });
    expect(logSet(sets, sets[0], 'missed', 'later')[0]).toMatchObject({
      e1rm: null,
      completedAt: sets[0].completedAt,
    });
    expect(skipSet(sets, 'set-0')[0].e1rm).toBeNull();
  });

  test('an AMRAP starts with no reps, even after reps are typed above it', () => {
    const sets = enter(planned([null, null, { isAmrap: true }, { reps: 5, isAmrap: true }]), 0, {
      reps: 8,
    });
    expect(sets.map((set) => set.reps)).toEqual([8, 8, null, null]);
  });

  test('the next set follows the last one lifted, then goes back for those passed over', () => {
    expect(nextSet(lift(fives(), 1, null)).id).toBe('set-2');
    expect(nextSet(lift(fives(), 2, null)).id).toBe('set-0');
  });

  test('a record needs something to beat, and a tie or a warm-up is none', () => {
    const names = (sets, index, bests) =>
      recordsBroken(sets, sets[index], bests).map((record) => record.kind);
    const sets = lift(lift(fives(), 0, 8), 1, 8);
    const bests = { e1rm: 175, weightByReps: { 5: 145 } };
    expect(names(sets, 0, bests)).toEqual(['e1rm', 'repMax']);
    expect(names(sets, 1, bests)).toEqual([]);
    expect(names(sets, 0, NO_HISTORY.bests)).toEqual([]);
    expect(names(updateSet(sets, 'set-0', { isWarmup: true }), 0, bests)).toEqual([]);
  });
});

describe('structure', () => {
  test('an added set lands after its source, unrated and outside the plan, and rewrites no other', () => {
    const before = withBench(lift(fives(), 0, 9));
    const after = addSetAfter(before, before[0], 'extra');
    expect(ids(after)).toEqual(['set-0', 'extra', 'set-1', 'set-2', 'bench']);
    expect(diffRows(before, after).changed).toMatchObject([
      { weight: 150, reps: 5, rpe: null, status: 'pending', plannedSetId: null },
    ]);
  });

  test('warm-ups go before the work in order, and are counted apart', () => {
    const sets = fives();
    const ramped = addWarmups(
      sets,
      sets[1],
      [
        { weight: 20, reps: 8 },
        { weight: 100, reps: 3 },
      ],
      counter(),
    );
    expect(weights(followLoads(sets, ramped, settingWith()))).toEqual([20, 100, 150, 150, 150]);
    expect(ramped.map((set) => setNumber(ramped, set))).toEqual([1, 2, 1, 2, 3]);
  });

  test('a second ramp replaces the first instead of doubling it', () => {
    const ramp = (sets, ...loads) =>
      addWarmups(
        sets,
        sets.at(-1),
        loads.map((weight) => ({ weight, reps: 3 })),
        newId,
      );
    const newId = counter();
    const again = ramp(ramp(fives(), 20, 60, 100), 20, 80);
    expect(weights(again.filter((set) => set.status === 'pending'))).toEqual([
      20, 80, 150, 150, 150,
    ]);
    expect(again).toHaveLength(6);
  });

  test('a moved exercise keeps its place once the rows are read back in any order', () => {
    const sets = withBench(fives());
    const moved = reorderSlots(sets, ['1:bench-press', '0:squat']);
    expect(ids(inOrder([...moved].reverse()))).toEqual(['bench', 'set-0', 'set-1', 'set-2']);
  });

  test("a swap leaves lifted sets alone and does not hand a squat's load to a leg press", () => {
    const sets = lift(fives(), 0, null);
    const swap = (sharesMax) =>
      followLoads(
        sets,
        swapExercise(sets, '0:squat', { exerciseId: 'other', sharesMax }),
        settingWith(),
      );
    expect(slotsOf(swap(false)).map((slot) => [slot.exerciseId, slot.sets.length])).toEqual([
      ['squat', 1],
      ['other', 2],
    ]);
    expect(weights(swap(false))).toEqual([150, null, null]);
    expect(weights(swap(true))).toEqual([150, 150, 150]);
  });

  test('a repeat plans what was lifted, without its ratings or skipped sets', () => {
    const past = skipSet(lift(lift(enter(fives(), 1, { weight: 155 }), 0, 8), 1, 9), 'set-2');
    expect(repeatSets(past, 'again', counter())).toMatchObject([
      { sessionId: 'again', weight: 150, reps: 5, rpe: null, status: 'pending' },
      { weight: 155, isWeightTyped: false },
    ]);
  });
});

describe('rest', () => {
  const rest = startRest(180, 0);

  test('after a suspension it is read from the deadline', () => {
    expect(restAt(rest, 120_000)).toMatchObject({ phase: 'resting', seconds: 60 });
    expect(restAt(rest, 171_000)).toMatchObject({ phase: 'closing', seconds: 9 });
    expect(restAt(rest, 300_000)).toMatchObject({ phase: 'over', seconds: 120 });
    expect(restAt(rest, 20 * 3_600_000).phase).toBe('stale');
  });

  test('less rest stops at zero, and more rest in overtime counts from now', () => {
    expect(restAt(extendRest(rest, -15, 175_000), 175_000)).toMatchObject({
      phase: 'over',
      seconds: 0,
    });
    expect(restAt(extendRest(rest, 15, 300_000), 300_000).seconds).toBe(15);
  });

  test('a length of zero starts no timer', () => {
    expect(startRest(0, 0)).toBeNull();
  });

  test('the clock grows an hours place only when it needs one', () => {
    expect([5, 723, 3723].map(clockText)).toEqual(['0:05', '12:03', '1:02:03']);
  });
});

describe('times', () => {
  const session = {
    startedAt: '2026-03-09T23:50:00.000Z',
    endedAt: '2026-03-10T00:10:00.000Z',
    localDate: '2026-03-09',
  };
  const overMidnight = updateSet(
    updateSet(fives(), 'set-0', { completedAt: '2026-03-09T23:53:00.000Z' }),
    'set-1',
    { completedAt: '2026-03-10T00:04:00.000Z' },
  );

  test('back-dating keeps sets at 23:53 and 00:04 in order and 11 minutes apart', () => {
    const moved = moveToDay({ session, sets: overMidnight }, '2026-02-28', Date.UTC(2026, 5));
    expect(moved.session).toMatchObject({
      localDate: '2026-02-28',
      endedAt: '2026-03-01T00:10:00.000Z',
    });
    expect(moved.sets.map((set) => set.completedAt)).toEqual([
      '2026-02-28T23:53:00.000Z',
      '2026-03-01T00:04:00.000Z',
      null,
    ]);
  });

  test('an evening workout moved to this morning does not end in the future', () => {
    const now = Date.UTC(2026, 2, 12, 9);
    expect(Date.parse(moveToDay({ session, sets: [] }, '2026-03-12', now).session.endedAt)).toBe(
      now,
    );
  });

  test('a workout finished the next day ended with its last set', () => {
    const sets = lift(fives(), 0, null);
    const lastSetAt = Date.parse(sets[0].completedAt);
    expect(endOfWorkout(sets, lastSetAt + 20 * 3_600_000)).toBe(sets[0].completedAt);
    expect(Date.parse(endOfWorkout(sets, lastSetAt + 600_000))).toBe(lastSetAt + 600_000);
  });
});

describe('reconciling with the database', () => {
  const saved = fives();

  test('a failed write takes back the tick and the deletion, and keeps what was typed', () => {
    const shown = removeSets(lift(enter(saved, 0, { weight: 155 }), 0, 9), ['set-2']);
    const after = rollBack(saved, shown);
    expect(ids(after)).toEqual(ids(saved));
    expect(after[0]).toMatchObject({
      status: 'pending',
      completedAt: null,
      e1rm: null,
      weight: 155,
      rpe: 9,
    });
  });

  test('synced rows come in without undoing a tick still on its way, or redrawing the rest', () => {
    const stored = structuredClone(withBench(updateSet(saved, 'set-1', { reps: 4 })));
    const merged = mergeStored(saved, lift(saved, 0, null), stored);
    expect(merged).toMatchObject([{ status: 'done' }, { reps: 4 }, {}, { id: 'bench' }]);
    expect(merged[2]).toBe(saved[2]);
  });
});
