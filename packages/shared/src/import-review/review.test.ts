import { describe, expect, test } from 'vitest';
import { checkPayload } from '../entities';
import { BUILT_IN_EXERCISES } from '../exercises';
import { addExercise, removeAt } from '../programs';
import {
  filledPart,
  maxesOnOffer,
  repeatsAcross,
  rowsLike,
  setsIn,
  settleNames,
  startReview,
  withMapping,
  withChoices,
  withUnit,
} from '.';

const stored = (row) => ({ ...checkPayload('Exercise', row)['payload'], id: row.id });
const CATALOGUE = BUILT_IN_EXERCISES.map((exercise) => stored({ ...exercise, aliases: [] }));

function reviewOf(
  names,
  {
    sets = [{ reps: 5, isAmrap: false }] as object[],
    exercises = CATALOGUE,
    earlier = undefined,
    options = {},
    ...found
  } = {},
) {
  const result = {
    weeks: [{ days: [{ exercises: names.map((name) => ({ name, sets })) }] }],
    ...{ maxes: [], unread: [], doubts: [], programs: [], program: 0, sheetsRead: [] },
    ...{ mappings: {}, sheets: [], sheetsLeftOut: [] },
    ...found,
  };
  return startReview(result, { exercises, unit: 'kg', options, earlier });
}

function settle(review, exercises = CATALOGUE) {
  let count = 0;
  const { draft, rows } = settleNames(review, exercises, () => `new-${++count}`);
  const after = [
    ...new Map([...exercises, ...rows.map(stored)].map((row) => [row.id, row])).values(),
  ];
  return { rows, after, saved: draft.weeks[0].days[0].exercises };
}

const choosing = (review, exerciseId) => withChoices(review, [{ ...review.names[0], exerciseId }]);

describe('names', () => {
  test('several spellings of one new lift create one exercise', () => {
    const { rows, saved } = settle(
      reviewOf(['A1) banded bench', 'Bench press, banded', 'comp squat']),
    );
    expect(rows).toEqual([
      {
        id: 'new-1',
        name: 'Banded bench',
        category: 'bench',
        barKind: 'power',
        maxExerciseId: 'bench-press',
      },
    ]);
    expect(saved.map(({ exerciseId }) => exerciseId)).toEqual(['new-1', 'new-1', 'squat']);
  });

  test('a name whose rows were all removed creates nothing', () => {
    const review = reviewOf(['Yoke carry', 'Squat']);
    const draft = removeAt(review.draft, { week: 0, day: 0, exercise: 0 });
    expect(settle({ ...review, draft }).rows).toEqual([]);
  });

  test('an exercise made on another device since the reading is not doubled', () => {
    const synced = stored({ id: 'yoke', name: 'YOKE CARRY', category: 'accessory' });
    const { rows, saved } = settle(reviewOf(['Yoke carry']), [...CATALOGUE, synced]);
    expect([rows, saved[0].exerciseId]).toEqual([[], 'yoke']);
  });

  test('a choice is remembered for the next import, and the latest choice wins', () => {
    const first = settle(choosing(reviewOf(['Coach pulls']), 'sumo-deadlift')).after;
    const second = reviewOf(['coach PULLS'], { exercises: first });
    expect(second.names[0]).toMatchObject({ exerciseId: 'sumo-deadlift', basis: 'certain' });

    const third = settle(choosing(second, 'block-pull'), first).after;
    expect(reviewOf(['Coach pulls'], { exercises: third }).names[0].exerciseId).toBe('block-pull');
  });

  test('an exercise picked in the grid is saved as shown, whatever the file meant by its name', () => {
    const review = choosing(reviewOf(['Squat']), 'low-bar-squat');
    const draft = addExercise(review.draft, { week: 0, day: 0 }, CATALOGUE[0]);
    expect(settle({ ...review, draft }).saved.map(({ exerciseId }) => exerciseId)).toEqual([
      'low-bar-squat',
      'squat',
    ]);
  });

  test('a guess that nobody confirmed is not learned', () => {
    expect(settle(reviewOf(['sqaut'])).rows).toEqual([]);
  });

  test('a choice outlives reading the file again', () => {
    const earlier = choosing(reviewOf(['Coach pulls']), 'deadlift');
    expect(settle(reviewOf(['Coach pulls'], { earlier })).saved[0].exerciseId).toBe('deadlift');
  });

  test('what a name says beyond the lift stays as a note', () => {
    const { saved } = settle(reviewOf(['Pause squat (3 sec)', 'Light bench', 'Comp deadlift']));
    expect(saved.map(({ note }) => note)).toEqual([
      'Pause squat (3 sec)',
      'Light bench',
      undefined,
    ]);
  });
});

describe('units and maxes', () => {
  const max = (name, weight, kind = 'oneRepMax') => ({ name, weight, kind });

  test('the unit switch relabels loads and maxes, and converts nothing', () => {
    const sets = [{ targetLoad: 225, unit: 'kg' }, { targetLoad: 135 }];
    const review = withUnit(reviewOf(['Squat'], { sets, maxes: [max('Squat', 315)] }), 'lb');
    expect(
      setsIn(review.draft).map((set) => `${set.targetLoad} ${set.unit ?? review.draft.unit}`),
    ).toEqual(['225 lb', '135 lb']);
    expect(maxesOnOffer(review, CATALOGUE).lifts[0].kg).toBeCloseTo(142.88);
  });

  test('the unit is asked for only when a load depends on it, and only once', () => {
    const review = reviewOf(['Squat'], { sets: [{ targetLoad: 100 }] });
    const asked = [review, withUnit(review, 'kg'), reviewOf(['Squat'])].map(
      (each) => each.isUnitAssumed,
    );
    expect(asked).toEqual([true, false, false]);
  });

  test('a file in both units keeps them through the switch and back', () => {
    const sets = [
      { targetLoad: 100, unit: 'kg' },
      { targetLoad: 50, unit: 'lb' },
    ];
    const review = withUnit(withUnit(reviewOf(['Squat'], { sets }), 'lb'), 'kg');
    expect(setsIn(review.draft)).toEqual(sets);
  });

  test('a chosen unit outlives reading the file again', () => {
    const sets = [{ targetLoad: 225, unit: 'kg' }];
    const review = reviewOf(['Squat'], { sets, unit: 'lb', options: { unit: 'lb' } });
    expect(setsIn(review.draft)[0].unit).toBe('lb');
  });

  test('training maxes are never mixed with 1RMs, and an impossible max is not offered', () => {
    const maxes = [
      max('Squat', 200),
      max('Bench', 140),
      max('Squat', 180, 'trainingMax'),
      max('Deadlift', 0, 'trainingMax'),
    ];
    expect(maxesOnOffer(reviewOf(['Squat'], { maxes }), CATALOGUE)).toMatchObject({
      kind: 'trainingMax',
      lifts: [{ id: 'squat', kg: 180 }],
    });
  });
});

describe('the raw grid', () => {
  const sheet = {
    name: 'A',
    rows: [['', 'Go 1'], [], ['', 'Go squat', '', '5'], ['', 'GO 12 (light)']],
  };

  test('empty rows and columns are left out, and the rest keep their numbers', () => {
    expect(filledPart(sheet)).toEqual({ rows: [0, 2, 3], columns: [1, 3] });
  });

  test('a heading is like the other headings, and unlike an exercise that starts the same', () => {
    expect(rowsLike(sheet, 0)).toEqual([0, 3]);
  });

  test('two note columns do not make a table repeat', () => {
    expect(repeatsAcross({ columns: { 0: 'reps', 1: 'note', 2: 'note' }, rows: {} })).toBe(false);
    expect(repeatsAcross({ columns: { 0: 'reps', 1: 'reps' }, rows: {} })).toBe(true);
  });

  test('columns are copied to other sheets, which are then read; row marks are not', () => {
    const mapping = { columns: { 0: 'exercise' }, rows: { 2: 'day' } } as const;
    expect(withMapping({}, mapping, ['A'], ['A']).sheets).toBeUndefined();
    expect(withMapping({}, mapping, ['A', 'B'], ['A'])).toEqual({
      sheets: ['A', 'B'],
      mappings: { A: mapping, B: { ...mapping, rows: {} } },
    });
  });
});

test('a coach’s “140 × 5 @ 8” stands as written, unless the file works its loads out from percents', () => {
  const top = { reps: 5, targetRpe: 8, targetLoad: 140 };
  const backoff = { reps: 5, targetPercent: 70, targetLoad: 120 };
  expect(reviewOf(['Squat'], { sets: [top] }).loadSource).toBe('file');
  expect(reviewOf(['Squat'], { sets: [top, backoff] }).loadSource).toBe('maxes');
});
