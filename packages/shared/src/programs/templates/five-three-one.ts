import type { DraftDay } from '../draft';
import { block, lift, type Template } from './scheme';

const DAYS = [
  ['Overhead press', 'Chin-up'],
  ['Deadlift', 'Hanging leg raise'],
  ['Bench press', 'Dumbbell row'],
  ['Squat', 'Leg curl'],
] as const;

function week(mainSets: string, volumeSets = 5): DraftDay[] {
  return DAYS.map(([main, assistance]) => ({
    name: main,
    exercises: [
      lift(main, mainSets),
      lift(main, `${volumeSets}x10@50`),
      lift(assistance, `${volumeSets}x10`),
    ],
  }));
}

export const fiveThreeOne: Template = {
  name: '5/3/1 Boring But Big',
  summary: '4 weeks, 4 days a week',
  description:
    'One main lift a day: three climbing sets, the last for as many reps as you can, then five sets of ten. Percentages are of a training max, 90% of your 1RM. For the next cycle, add 2.5 kg (5 lb) to the bench and press training maxes and 5 kg (10 lb) to the squat and deadlift.',
  shareOfOneRepMax: 0.9,
  weeks: () => [
    ...block('Wave', 'intensification', [
      week('5@65 5@75 5+@85'),
      week('3@70 3@80 3+@90'),
      week('5@75 3@85 1+@95'),
    ]),
    ...block('Deload', 'deload', [week('5@40 5@50 5@60', 3)]),
  ],
};
