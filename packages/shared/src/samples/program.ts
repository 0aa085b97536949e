import type { NewRow } from '../entities';
import {
  percentIn,
  SAMPLE_BLOCKS,
  SAMPLE_DAYS,
  SAMPLE_MAXES,
  SETS_A_LIFT,
  WEEKS_A_BLOCK,
} from './routine';

type SampleProgram = {
  Program: NewRow<'Program'>[];
  Block: NewRow<'Block'>[];
  PlannedSession: NewRow<'PlannedSession'>[];
  PlannedSet: NewRow<'PlannedSet'>[];
};

const PLANNED_LIFTS = 3;

/** An active 16-week program of 15-set workouts, none of them trained yet. */
export function sampleProgram(now: Date): SampleProgram {
  const programId = 'sample-program';
  const createdAt = now.toISOString();
  const rows: SampleProgram = {
    Program: [
      {
        id: programId,
        name: 'Sample program',
        source: 'custom',
        status: 'active',
        trainingMaxes: SAMPLE_MAXES,
        createdAt,
        activatedAt: createdAt,
      },
    ],
    Block: [],
    PlannedSession: [],
    PlannedSet: [],
  };
  SAMPLE_BLOCKS.forEach((block, order) => {
    const blockId = `sample-block-${order}`;
    rows.Block.push({ id: blockId, programId, order, name: block.name, type: block.type });
    for (let weekOfBlock = 0; weekOfBlock < WEEKS_A_BLOCK; weekOfBlock++) {
      const week = order * WEEKS_A_BLOCK + weekOfBlock + 1;
      SAMPLE_DAYS.forEach(({ name, lifts }, index) => {
        const plannedSessionId = `sample-day-${week}-${index}`;
        rows.PlannedSession.push({ id: plannedSessionId, blockId, week, day: index + 1, name });
        lifts.slice(0, PLANNED_LIFTS).forEach((exerciseId, slot) => {
          for (let set = 0; set < SETS_A_LIFT; set++) {
            rows.PlannedSet.push({
              id: `${plannedSessionId}-${slot}-${set}`,
              plannedSessionId,
              exerciseId,
              slot,
              order: set,
              reps: block.reps,
              targetPercent: percentIn(block, weekOfBlock),
            });
          }
        });
      });
    }
  });
  return rows;
}
