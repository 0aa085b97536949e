import type { BlockType } from '../vocabulary';

export const SAMPLE_MAXES: Record<string, number> = {
  squat: 200,
  'bench-press': 130,
  deadlift: 235,
  'overhead-press': 80,
  'paused-squat': 175,
  'close-grip-bench-press': 120,
  'romanian-deadlift': 170,
  'barbell-row': 115,
  'leg-press': 300,
  'lat-pulldown': 95,
  'leg-curl': 70,
  'triceps-pushdown': 50,
};

/** The first three lifts of a day are planned; a logged day has all five. */
export const SAMPLE_DAYS = [
  {
    name: 'Squat day',
    lifts: ['squat', 'bench-press', 'romanian-deadlift', 'leg-press', 'leg-curl'],
  },
  {
    name: 'Bench day',
    lifts: ['bench-press', 'overhead-press', 'barbell-row', 'lat-pulldown', 'triceps-pushdown'],
  },
  {
    name: 'Deadlift day',
    lifts: ['deadlift', 'paused-squat', 'close-grip-bench-press', 'barbell-row', 'leg-curl'],
  },
  {
    name: 'Volume day',
    lifts: ['squat', 'bench-press', 'deadlift', 'lat-pulldown', 'triceps-pushdown'],
  },
] as const;

export const SETS_A_LIFT = 5;
export const WEEKS_A_BLOCK = 4;

export const SAMPLE_BLOCKS: { name: string; type: BlockType; reps: number; percent: number }[] = [
  { name: 'Volume', type: 'accumulation', reps: 8, percent: 66 },
  { name: 'Strength', type: 'intensification', reps: 5, percent: 74 },
  { name: 'Heavy', type: 'intensification', reps: 3, percent: 80 },
  { name: 'Peak', type: 'peak', reps: 2, percent: 84 },
];

/** The percent rises through a block. */
export function percentIn(block: { percent: number }, weekOfBlock: number): number {
  return block.percent + 2 * weekOfBlock;
}
