import { extendRest, startRest } from '@powerlog/shared/workout';
import { preferences } from '@/features/preferences';
import { remember } from '../log/saving';
import { currentSet, type Log, type Surroundings } from '../log/state';

export function restSecondsOf({ exercises }: Surroundings, exerciseId = ''): number {
  return exercises[exerciseId]?.restSeconds ?? preferences().restSeconds;
}

export function beginRest(log: Log): void {
  const state = log.getState();
  const seconds = restSecondsOf(state.surroundings, currentSet(state)?.exerciseId);
  remember(log, { rest: startRest(seconds, Date.now()) });
}

export function adjustRest(log: Log, seconds: number): void {
  const { rest } = log.getState();
  if (rest) remember(log, { rest: extendRest(rest, seconds, Date.now()) });
}

export function endRest(log: Log): void {
  remember(log, { rest: null });
}
