import { DAY_MS } from '../calendar';
import type { NewRow } from '../entities';
import { e1rm } from '../strength';
import { SEEDED_GYM_ID } from '../vocabulary';
import { repeatableRandom } from './random';
import {
  percentIn,
  SAMPLE_BLOCKS,
  SAMPLE_DAYS,
  SAMPLE_MAXES,
  SETS_A_LIFT,
  WEEKS_A_BLOCK,
} from './routine';

type SampleLog = { Session: NewRow<'Session'>[]; LoggedSet: NewRow<'LoggedSet'>[] };

const MINUTE_MS = 60_000;
const MINUTES_A_SET = 3;
/** The share of today's strength that the log begins with. */
const FIRST_STRENGTH = 0.8;

/** Finished workouts of 25 sets, four a week, that end the day before `now`. */
export function sampleLog(workouts: number, now: Date, seed = 1): SampleLog {
  const random = repeatableRandom(seed);
  const log: SampleLog = { Session: [], LoggedSet: [] };
  const todayAtFive = Math.floor(now.getTime() / DAY_MS) * DAY_MS + 17 * 60 * MINUTE_MS;

  for (let index = 0; index < workouts; index++) {
    const day = SAMPLE_DAYS[index % SAMPLE_DAYS.length]!;
    const week = Math.floor(index / SAMPLE_DAYS.length);
    const blockNumber = Math.floor(week / WEEKS_A_BLOCK);
    const block = SAMPLE_BLOCKS[blockNumber % SAMPLE_BLOCKS.length]!;
    const start = todayAtFive - Math.floor(((workouts - index) * 7) / SAMPLE_DAYS.length) * DAY_MS;
    const after = (sets: number): string =>
      new Date(start + sets * MINUTES_A_SET * MINUTE_MS).toISOString();
    const sessionId = `sample-workout-${index}`;
    log.Session.push({
      id: sessionId,
      name: day.name,
      state: 'finished',
      startedAt: after(0),
      endedAt: after(day.lifts.length * SETS_A_LIFT + 1),
      localDate: after(0).slice(0, 10),
      gymId: SEEDED_GYM_ID,
      programName: `Sample cycle ${Math.floor(blockNumber / SAMPLE_BLOCKS.length) + 1}`,
      blockId: `sample-past-block-${blockNumber}`,
      blockName: block.name,
      programWeek: (week % (WEEKS_A_BLOCK * SAMPLE_BLOCKS.length)) + 1,
    });

    const strength = FIRST_STRENGTH + (1 - FIRST_STRENGTH) * (index / workouts);
    day.lifts.forEach((exerciseId, slot) => {
      const share = (percentIn(block, week % WEEKS_A_BLOCK) / 100) * (0.98 + random() * 0.04);
      const weight = Math.round((SAMPLE_MAXES[exerciseId]! * strength * share) / 2.5) * 2.5;
      for (let order = 0; order < SETS_A_LIFT; order++) {
        const rpe = 6.5 + Math.round(order * 0.6 + random() * 2) / 2;
        const lifted = { weight, reps: block.reps, rir: 10 - rpe };
        log.LoggedSet.push({
          ...lifted,
          id: `${sessionId}-${slot}-${order}`,
          sessionId,
          exerciseId,
          slot,
          order,
          rpe,
          e1rm: e1rm(lifted),
          status: 'done',
          completedAt: after(slot * SETS_A_LIFT + order + 1),
        });
      }
    });
  }
  return log;
}
