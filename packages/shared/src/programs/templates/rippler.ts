import type { DraftDay, DraftExercise } from '../draft';
import { block, lift, maxTest, type Template } from './scheme';

const DAYS = [
  ['Bench press', 'Incline bench press', 'Behind-the-neck press', 'Lateral raise'],
  ['Squat', 'Stiff-leg deadlift', 'Pull-up', 'Biceps curl'],
  ['Overhead press', 'Close-grip bench press', 'Incline bench press', 'Pullover'],
  ['Deadlift', 'Front squat', 'Barbell row', 'Reverse fly'],
] as const;

function onItsOwnMax(exercise: DraftExercise): DraftExercise {
  return { ...exercise, maxExerciseId: exercise.exerciseId };
}

function week(firstTier: string, secondTier?: string, thirdTierSets = 0): DraftDay[] {
  const tens = Array.from({ length: thirdTierSets }, () => '10+').join(' ');
  return DAYS.map(([main, second, ...accessories]) => ({
    name: main,
    exercises: [
      lift(main, firstTier),
      ...(secondTier ? [onItsOwnMax(lift(second, secondTier))] : []),
      ...(tens ? accessories.map((name) => lift(name, tens)) : []),
    ],
  }));
}

export const rippler: Template = {
  name: 'GZCL The Rippler',
  summary: '12 weeks, 4 days a week',
  description:
    'Three four-week waves that end in a 1RM test. Each day has a heavy main lift, a second lift for volume and two accessories. Percentages are of the full 1RM, and each second lift uses a max of its own.',
  shareOfOneRepMax: 1,
  weeks: () => [
    ...block('Wave 1', 'accumulation', [
      week('3x5@80', '5x6@68', 5),
      week('4x3+@85', '5x5@72', 5),
      week('3x4@82.5', '5x4+@76', 5),
      week('5x2@87.5', '4x6@70', 4),
    ]),
    ...block('Wave 2', 'intensification', [
      week('3x4+@85', '4x5@74', 4),
      week('4x2@90', '4x4+@78', 4),
      week('3x3@87.5', '3x6@72', 3),
      week('9x1+@92.5', '3x5@76', 3),
    ]),
    ...block('Wave 3', 'peak', [
      week('3x2+@90', '3x4+@80', 3),
      week('1@95', '5x3+@85', 2),
      week('4x2+@85'),
      DAYS.map(([main]) => ({ name: `${main} test`, exercises: [maxTest(main)] })),
    ]),
  ],
};
