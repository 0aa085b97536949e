import { describe, expect, test } from 'vitest';
import { BUILT_IN_EXERCISES } from '../../exercises';
import { blocksOf } from '../blocks';
import { setRows } from '../set-rows';
import { repsText } from '../targets';
import { TEMPLATE_KEYS, templateDraft, templateMaxes } from '.';

const scheme = (exercise) =>
  setRows(exercise.sets)
    .map((row) => {
      const { targetPercent, stepOffset } = row[0];
      const percent = targetPercent ? `@${targetPercent}` : '';
      return `${row.length}x${repsText(row[0])}${percent}${stepOffset ? `(${stepOffset})` : ''}`;
    })
    .join(' ');
const dayText = (day) => day.exercises.map((e) => `${e.name} ${scheme(e)}`);
const exercisesOf = (weeks) => weeks.flatMap((w) => w.days.flatMap((d) => d.exercises));

test.each(TEMPLATE_KEYS)('%s opens with a block and uses only built-in exercises', (key) => {
  const { weeks } = templateDraft(key);
  const known = BUILT_IN_EXERCISES.map((exercise) => exercise.id);
  expect(weeks[0].block).toBeDefined();
  expect(exercisesOf(weeks).filter((e) => !known.includes(e.exerciseId))).toEqual([]);
});

test('only 5/3/1 takes 90%, and only of a 1RM', () => {
  const entered = { trainingMaxes: { squat: 200 }, maxKind: 'oneRepMax' } as const;
  expect(TEMPLATE_KEYS.map((key) => templateMaxes(key, entered).trainingMaxes.squat)).toEqual([
    180, 200, 200, 200,
  ]);
  expect(templateMaxes('531', entered).maxKind).toBe('trainingMax');
  expect(templateMaxes('531', { ...entered, maxKind: 'trainingMax' }).trainingMaxes.squat).toBe(
    200,
  );
});

describe('5/3/1', () => {
  const draft = templateDraft('531');

  test('every day follows the published wave, with no AMRAP in the deload', () => {
    expect(draft.weeks.map((w) => [...new Set(w.days.map((d) => scheme(d.exercises[0])))])).toEqual(
      [
        ['1x5@65 1x5@75 1x5+@85'],
        ['1x3@70 1x3@80 1x3+@90'],
        ['1x5@75 1x3@85 1x1+@95'],
        ['1x5@40 1x5@50 1x5@60'],
      ],
    );
    expect(blocksOf(draft).map((b) => [b.mark.type, b.weeks.length])).toEqual([
      ['intensification', 3],
      ['deload', 1],
    ]);
  });

  test('the five sets of ten repeat the main lift', () => {
    expect(draft.weeks[0].days.map((day) => dayText(day).slice(1))).toEqual([
      ['Overhead press 5x10@50', 'Chin-up 5x10'],
      ['Deadlift 5x10@50', 'Hanging leg raise 5x10'],
      ['Bench press 5x10@50', 'Dumbbell row 5x10'],
      ['Squat 5x10@50', 'Leg curl 5x10'],
    ]);
  });
});

describe('The Rippler', () => {
  const { weeks } = templateDraft('gzcl');

  test('the tiers follow the 1RM columns, with only the last set of a wave AMRAP', () => {
    expect(weeks.map((w) => w.days[1].exercises.slice(0, 3).map(scheme).join(' | '))).toEqual([
      '3x5@80 | 5x6@68 | 5x10+',
      '3x3@85 1x3+@85 | 5x5@72 | 5x10+',
      '3x4@82.5 | 4x4@76 1x4+@76 | 5x10+',
      '5x2@87.5 | 4x6@70 | 4x10+',
      '2x4@85 1x4+@85 | 4x5@74 | 4x10+',
      '4x2@90 | 3x4@78 1x4+@78 | 4x10+',
      '3x3@87.5 | 3x6@72 | 3x10+',
      '8x1@92.5 1x1+@92.5 | 3x5@76 | 3x10+',
      '2x2@90 1x2+@90 | 2x4@80 1x4+@80 | 3x10+',
      '1x1@95 | 4x3@85 1x3+@85 | 2x10+',
      '3x2@85 1x2+@85',
      '1x1',
    ]);
  });

  test('a second-tier lift does not borrow the main lift’s max', () => {
    expect(weeks[0].days.map((day) => day.exercises[1].maxExerciseId)).toEqual([
      'incline-bench-press',
      'stiff-leg-deadlift',
      'close-grip-bench-press',
      'front-squat',
    ]);
  });
});

describe('Sheiko #29', () => {
  const { weeks } = templateDraft('sheiko-29');
  const lifts = (exercises) =>
    exercises.flatMap((e) => e.sets).reduce((n, s) => n + (s.targetPercent ? s.reps : 0), 0);

  test('the lifts add up to the published totals by week and by lift', () => {
    expect(weeks.map((week) => lifts(exercisesOf([week])))).toEqual([237, 259, 225, 260]);
    const named = (word) => exercisesOf(weeks).filter((e) => word.test(e.name));
    expect([/squat/i, /bench/i, /deadlift/i].map((word) => lifts(named(word)))).toEqual([
      342, 454, 185,
    ]);
  });

  test('a lift that comes twice in a workout stays in two places', () => {
    expect(dayText(weeks[0].days[0])).toEqual([
      'Bench press 1x5@50 2x4@60 2x3@70 5x3@75',
      'Squat 1x5@50 2x5@60 5x5@70',
      'Bench press 1x5@50 1x5@60 4x4@70',
      'Dumbbell fly 5x10',
      'Good morning 5x5',
    ]);
  });
});

describe('Candito', () => {
  const { weeks } = templateDraft('candito-6-week');

  test('21 workouts and a test day keep percent and step offset apart', () => {
    const main = (day) =>
      day.exercises
        .filter((e) => e.sets[0].targetPercent)
        .map((e) => `${e.name[0]} ${scheme(e)}`)
        .join('; ');
    expect(weeks.map((week) => week.days.map(main))).toEqual([
      [
        'S 4x6@80; D 2x6@80',
        'B 1x10@50 1x10@67.5 1x8@75 1x6@77.5',
        'B 1x10@50 1x10@67.5 1x8@75 1x6@77.5',
        'S 4x8@70; D 2x8@70',
        'B 1xAMRAP@80',
      ],
      [
        'S 1xAMRAP 10@80 5x3@80(1)',
        'B 1x10@72.5 1x8@77.5 1x6–8@80(1)',
        'S 1xAMRAP 10@80(1) 8x3@80(-1)',
        'B 1x10@72.5 1x8@77.5 1x6–8@80(1)',
        'B 1xAMRAP@80(-1)',
      ],
      ['S 3x4–6@85(1); D 2x3–6@87.5', 'B 3x4–6@85', 'S 1x4–6@85(2)', 'B 3x4–6@85(1)'],
      [
        'S 1x3@90(-1) 1x3@90 1x3@90(1)',
        'B 1x3@87.5(-1) 1x3@90(-1) 1x3@90',
        'S 1x3@90(1) 1x1–2@95; D 1x3@90(1) 1x1–2@95',
        'B 1x3@87.5 1x2–4@90 1x1–2@95',
      ],
      ['S 1x1–4@97.5; D 1x4@67.5 1x4@70 1x2@72.5', 'B 1x1–4@97.5', 'D 1x1–4@97.5'],
      [''],
    ]);
  });

  test('upper-body accessories taper with the weeks', () => {
    expect(weeks.slice(0, 5).map((week) => scheme(week.days[1].exercises[1]))).toEqual([
      '2x10 1x8 1x6',
      '1x10 2x8',
      '3x6',
      '2x10 1x8 1x6',
      '1x8 2x6',
    ]);
  });
});
