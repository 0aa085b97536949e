import { findRecords, type Bests, type RecordMark } from '../progress';
import { isWorkDone } from './history';
import type { LoggedSet, Sets } from './sets';

function asMarks(bests: Bests): RecordMark[] {
  const repMaxes = Object.entries(bests.weightByReps).map(([reps, weight]): RecordMark => ({
    kind: 'repMax',
    reps: Number(reps),
    weight,
  }));
  return bests.e1rm === null
    ? repMaxes
    : [{ kind: 'e1rm', reps: null, weight: bests.e1rm }, ...repMaxes];
}

/**
 * The records that a set broke, from the bests before this workout, so that the row need not wait
 * for the database. A set with nothing to beat is a first, and is not celebrated.
 */
export function recordsBroken(sets: Sets, set: LoggedSet, before: Bests): RecordMark[] {
  if (!isWorkDone(set)) return [];
  const lifted = sets
    .filter((other) => other.exerciseId === set.exerciseId && isWorkDone(other))
    .map(({ id, weight, reps, e1rm, completedAt }) => ({
      setId: id,
      weight: weight ?? 0,
      reps: reps ?? 0,
      e1rm,
      achievedAt: completedAt ?? '',
    }))
    .sort((a, b) => Date.parse(a.achievedAt) - Date.parse(b.achievedAt) || 0);
  return findRecords(lifted, asMarks(before)).filter(
    (record) => record.setId === set.id && record.previous !== null,
  );
}
