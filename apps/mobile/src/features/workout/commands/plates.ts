import {
  addWarmups,
  isAttempted,
  setsBefore,
  type LoggedSet,
  type Sets,
} from '@powerlog/shared/workout';
import { openPlateCalculator } from '@/features/plates';
import { newId } from '@/platform/ids';
import { change } from '../log/saving';
import { findSet, type Log } from '../log/state';
import { closeEntry, enter } from './entry';
import { saveSession } from './session';

/** The weights that this exercise's bar has held so far, which decide what is on it now. */
export function earlierLoads(sets: Sets, set: LoggedSet): number[] {
  return setsBefore(sets, set)
    .filter((other) => other.slot === set.slot && isAttempted(other))
    .flatMap((other) => other.weight ?? []);
}

export function openPlates(log: Log, setId: string): void {
  closeEntry(log);
  const { sets, surroundings, isLive } = log.getState();
  const set = findSet({ sets }, setId);
  if (!set) return;

  function onAddWarmups(ramp: { weight: number; reps: number }[]): void {
    const workSet = findSet(log.getState(), setId);
    if (workSet) change(log, (now) => addWarmups(now, workSet, ramp, newId), { selectedId: null });
  }

  openPlateCalculator({
    weightKg: set.weight,
    gymId: surroundings.gym.id,
    exerciseId: set.exerciseId,
    previousKg: earlierLoads(sets, set),
    onChangeGym: (gymId) => void saveSession(log, { gymId }),
    onUseWeight: (weight) => enter(log, setId, { weight, isWeightTyped: true }),
    onAddWarmups: isLive && set.status === 'pending' ? onAddWarmups : undefined,
  });
}
