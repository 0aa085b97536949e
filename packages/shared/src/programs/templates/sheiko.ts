import type { DraftDay, DraftExercise } from '../draft';
import { block, lift, type Template } from './scheme';

const squat = (scheme: string): DraftExercise => lift('Squat', scheme);
const bench = (scheme: string): DraftExercise => lift('Bench press', scheme);
const frontSquat = (scheme: string): DraftExercise => lift('Front squat', scheme);
const toKnees = (scheme: string): DraftExercise =>
  lift('To-knees deadlift', scheme, { exerciseId: 'deadlift-to-knees' });
const offBlocks = (scheme: string): DraftExercise =>
  lift('Block deadlift', scheme, { exerciseId: 'block-pull' });

function weeks(): DraftExercise[][][] {
  const fly = lift('Dumbbell fly', '5x10');
  const goodMorning = lift('Good morning', '5x5');
  const seatedGoodMorning = lift('Seated good morning', '5x5');
  const lunge = lift('Lunge', '5x5');
  const pushUp = lift('Push-up', '5x10');
  const abs = lift('Abs', '3x10');
  const ramp = '5@50 4@60 2x3@70';
  return [
    [
      [
        bench('5@50 2x4@60 2x3@70 5x3@75'),
        squat('5@50 2x5@60 5x5@70'),
        bench('5@50 5@60 4x4@70'),
        fly,
        goodMorning,
      ],
      [
        toKnees('3@50 2x3@60 2x3@70 4x3@75'),
        lift('Incline bench press', '4x6'),
        lift('Dip', '5x5'),
        offBlocks('4@55 4@65 2x4@75 4x3@85'),
        lunge,
        abs,
      ],
      [
        bench('5@50 5@60 4@70 2x3@75 2x2@80 2x3@75 4@70 6@60 8@50'),
        fly,
        squat('5@50 2x4@60 2x3@70 5x3@75'),
        seatedGoodMorning,
      ],
    ],
    [
      [
        squat(`${ramp} 5x2@80`),
        bench(`${ramp} 5x3@80`),
        fly,
        pushUp,
        frontSquat('2x3@45 2x3@55 4x2@60'),
        goodMorning,
      ],
      [
        toKnees('3@50 3@60 2x3@70 4x2@75'),
        bench('6@50 2x6@60 4x6@65'),
        fly,
        offBlocks('4@55 4@65 2x4@75 4x4@80'),
        lunge,
      ],
      [
        squat(`${ramp} 5x2@80`),
        bench(`${ramp} 2x2@80 3@75 5@65 7@55`),
        fly,
        squat('5@50 2x5@60 4x4@70'),
        goodMorning,
      ],
    ],
    [
      [
        squat('5@55 4@65 2x3@75 4x2@85'),
        bench(`${ramp} 6x3@80`),
        fly,
        pushUp,
        squat('3@50 3@60 3@70 4x3@80'),
        goodMorning,
      ],
      [
        lift('Deficit deadlift', '2x3@50 2x3@60 4x3@65'),
        bench(`${ramp} 3x2@80 2x2@85 2x3@80`),
        fly,
        offBlocks('4@60 2x4@70 2x3@80 3x2@90'),
        lunge,
      ],
      [
        squat(`${ramp} 6x3@80`),
        bench(`${ramp} 7x3@80`),
        fly,
        lift('Overhead press', '5x4'),
        goodMorning,
      ],
    ],
    [
      [
        squat(`${ramp} 5x3@80`),
        bench('5@55 5@65 5x4@75'),
        fly,
        lift('Dip', '5x8'),
        frontSquat('2x5@40 2x4@50 3x3@60'),
        goodMorning,
      ],
      [
        bench(`${ramp} 2x3@80 3x2@85`),
        lift('Deadlift', '3@50 3@60 2x3@70 2x3@80 3x2@85 3x2@80'),
        bench('5@50 5@60 4x5@70'),
        fly,
      ],
      [
        squat(`${ramp} 6x3@80`),
        bench('6@50 5@60 2x4@70 2x3@80 2x2@85 2x3@80 4@70 6@60 8@50'),
        fly,
        lift('Dip', '5x8'),
        seatedGoodMorning,
        abs,
      ],
    ],
  ];
}

function daysOf(week: DraftExercise[][]): DraftDay[] {
  return week.map((exercises) => ({ exercises }));
}

export const sheiko29: Template = {
  name: 'Sheiko #29',
  summary: '4 weeks, 3 days a week',
  description:
    'A preparatory month of many low-rep sets at moderate weights, often with one lift twice in a workout. Percentages are of the full 1RM; squat and deadlift variations use the main lift’s. Choose accessory weights by feel.',
  shareOfOneRepMax: 1,
  weeks: () => block('Preparation', 'accumulation', weeks().map(daysOf)),
};
