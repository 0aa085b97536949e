import type { DraftDay, DraftExercise } from '../draft';
import { block, lift, maxTest, type Template } from './scheme';

const squat = (scheme: string, note?: string): DraftExercise => lift('Squat', scheme, { note });
const deadlift = (scheme: string): DraftExercise => lift('Deadlift', scheme);
const variation = (scheme: string): DraftExercise =>
  lift('Stiff-leg deadlift', scheme, { note: 'By feel. Snatch-grip, deficit or paused also do.' });

function lower(...exercises: DraftExercise[]): DraftDay {
  return { name: 'Lower', exercises };
}

function lowerWithExtras(...exercises: DraftExercise[]): DraftDay {
  return { ...lower(...exercises), note: 'Optional: two more exercises of your choice.' };
}

type Accessories = { row: string; pressAndPull: string; optionalSets?: number };

const FOUR_SETS: Accessories = { row: '10 10 8 6', pressAndPull: '12 12 10 8', optionalSets: 4 };
const THREE_SETS: Accessories = { row: '10 8 8', pressAndPull: '10 8 6', optionalSets: 4 };
const SIXES: Accessories = { row: '3x6', pressAndPull: '3x6' };
const TAPER: Accessories = { row: '8 6 6', pressAndPull: '8 6 6', optionalSets: 3 };

function upper(bench: string, { row, pressAndPull, optionalSets }: Accessories): DraftDay {
  return {
    name: 'Upper',
    note: optionalSets ? `Optional: two more exercises, ${optionalSets} × 8–12 each.` : undefined,
    exercises: [
      lift('Bench press', bench),
      lift('Dumbbell row', row),
      lift('Dumbbell overhead press', pressAndPull),
      lift('Weighted pull-up', pressAndPull, { exerciseId: 'pull-up' }),
    ],
  };
}

const FIRST_REP_TEST =
  'Stop the first set at 10; under 8, lower your max by 2.5%. Rest 60 s between the triples.';
const SECOND_REP_TEST =
  'Stop the first set at 10. Triples, 60 s apart: ten after 10 reps, eight after 8 or 9, five after 7. Under 7, skip them and lower your max by 2.5% or more.';
const TEST_DAY =
  'Or skip the test: your week 5 weight × 1.03, 1.06 or 1.09, for 2, 3 or 4 reps, is your projected max.';

export const candito: Template = {
  name: 'Candito 6-week',
  summary: '6 weeks, up to 5 days a week',
  description:
    'Two weeks of high reps, two of heavy sets, one near your max, then a test day. Percentages are of the full 1RM, and some sets go a step (2.5 kg or 5 lb) above or below. If you miss a required rep, lower that lift’s max by 2.5%.',
  shareOfOneRepMax: 1,
  weeks: () => [
    ...block('Conditioning', 'accumulation', [
      [
        lowerWithExtras(squat('4x6@80'), deadlift('2x6@80')),
        upper('10@50 10@67.5 8@75 6@77.5', FOUR_SETS),
        upper('10@50 10@67.5 8@75 6@77.5', FOUR_SETS),
        lowerWithExtras(squat('4x8@70'), deadlift('2x8@70')),
        upper('MR@80', FOUR_SETS),
      ],
      [
        lowerWithExtras(squat('MR10@80 5x3@80+1', FIRST_REP_TEST), variation('3x8')),
        upper('10@72.5 8@77.5 6-8@80+1', THREE_SETS),
        lowerWithExtras(squat('MR10@80+1 8x3@80-1', SECOND_REP_TEST), variation('3x8')),
        upper('10@72.5 8@77.5 6-8@80+1', THREE_SETS),
        upper('MR@80-1', THREE_SETS),
      ],
    ]),
    ...block('Heavy work', 'intensification', [
      [
        lower(squat('3x4-6@85+1'), deadlift('2x3-6@87.5')),
        upper('3x4-6@85', SIXES),
        lower(squat('4-6@85+2'), variation('8')),
        upper('3x4-6@85+1', SIXES),
      ],
      [
        lowerWithExtras(squat('3@90-1 3@90 3@90+1'), variation('2x6')),
        upper('3@87.5-1 3@90-1 3@90', FOUR_SETS),
        lowerWithExtras(squat('3@90+1 1-2@95'), deadlift('3@90+1 1-2@95')),
        upper('3@87.5 2-4@90 1-2@95', FOUR_SETS),
      ],
    ]),
    ...block('Peak', 'peak', [
      [
        lowerWithExtras(squat('1-4@97.5'), deadlift('4@67.5 4@70 2@72.5')),
        upper('1-4@97.5', TAPER),
        lowerWithExtras(deadlift('1-4@97.5')),
      ],
      [
        {
          name: 'Test day',
          note: TEST_DAY,
          exercises: ['Squat', 'Bench press', 'Deadlift'].map(maxTest),
        },
      ],
    ]),
  ],
};
