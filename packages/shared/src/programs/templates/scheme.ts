import type { BlockType } from '../../vocabulary';
import { parseReps } from '../cells';
import type { DraftDay, DraftExercise, DraftSet, DraftWeek } from '../draft';

export type Template = {
  name: string;
  summary: string;
  description: string;
  /** The share of a 1RM that the percentages refer to. */
  shareOfOneRepMax: number;
  weeks: () => DraftWeek[];
};

const GROUP = /^(?:(\d+)x)?([^@]+)(?:@([\d.]+)([+-]\d)?)?$/;

/** "3x4-6@85+1" is three sets of 4 to 6 at 85% and one step. In "3x5+" only the last is AMRAP. */
function setsOf(group: string): DraftSet[] {
  const [, count = '1', repTarget, percent, steps] = GROUP.exec(group) ?? [];
  const reps = repTarget && parseReps(repTarget);
  if (!reps) throw new Error(`"${group}" is not a set scheme.`);
  return Array.from({ length: Number(count) }, (_, index) => ({
    ...reps,
    isAmrap: reps.isAmrap && index === Number(count) - 1,
    ...(percent && { targetPercent: Number(percent) }),
    ...(steps && { stepOffset: Number(steps) }),
  }));
}

/** `name` is one from the built-in catalogue, whose ids are the names in kebab case. */
export function lift(name: string, scheme: string, more?: Partial<DraftExercise>): DraftExercise {
  const exerciseId = name.toLowerCase().replaceAll(' ', '-');
  return { name, exerciseId, sets: scheme.split(' ').flatMap(setsOf), ...more };
}

export function maxTest(name: string): DraftExercise {
  const sets = [{ reps: 1, isAmrap: false, targetRpe: 10 }];
  return lift(name, '1', { sets, note: 'Work up in singles to a new 1RM.' });
}

export function block(name: string, type: BlockType, weeks: DraftDay[][]): DraftWeek[] {
  return weeks.map((days, index) => (index === 0 ? { block: { name, type }, days } : { days }));
}
