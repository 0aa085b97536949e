import type { SetTarget } from '../../entities';
import { barFor, presetGym } from '../../plates';
import { effortFromRpe } from '../../strength';
import { NO_HISTORY, type LiftHistory } from '../history';
import { followLoads } from '../loads';
import { enterValues, logSet } from '../logging';
import {
  NO_TARGET,
  pendingSet,
  withValues,
  type LoggedSet,
  type Sets,
  type SetValues,
} from '../sets';
import type { Setting } from '../suggestions';

/** Its lightest plate is 1.25 kg; the travel gym's is 2.5 kg. */
export function settingWith(
  history: Partial<LiftHistory> = {},
  gym = presetGym('commercial', 'kg'),
): Setting {
  return {
    gym,
    liftOf: (id) => ({
      bar: barFor(gym, { id, barKind: id === 'curl' ? null : 'power' }),
      history: { ...NO_HISTORY, ...history },
    }),
  };
}

export function planned(
  targets: (Partial<SetTarget> | null)[],
  setting = settingWith(),
  exerciseId = 'squat',
): Sets {
  const sets = targets.map((target, order) =>
    pendingSet({
      id: `set-${order}`,
      sessionId: 'today',
      exerciseId,
      slot: 0,
      order,
      target: target && { ...NO_TARGET, ...target },
    }),
  );
  return followLoads([], sets, setting);
}

export function enter(sets: Sets, index: number, values: SetValues, setting = settingWith()): Sets {
  const typed = 'weight' in values ? { ...values, isWeightTyped: true } : values;
  return followLoads(sets, enterValues(sets, sets[index]!, typed), setting);
}

export function lift(sets: Sets, index: number, rpe: number | null, setting = settingWith()): Sets {
  const at = new Date(Date.UTC(2026, 2, 9, 18, index)).toISOString();
  const done = followLoads(sets, logSet(sets, sets[index]!, 'done', at), setting);
  return rpe === null ? done : enter(done, index, effortFromRpe(rpe), setting);
}

export function pastSet(
  weight: number,
  reps: number,
  rpe: number | null,
  values: SetValues = {},
): LoggedSet {
  const set = pendingSet({ id: 'past', sessionId: 'past', exerciseId: 'squat', slot: 0, order: 0 });
  const effort = rpe === null ? {} : effortFromRpe(rpe);
  const completedAt = '2026-03-02T18:00:00.000Z';
  return withValues(set, { weight, reps, ...effort, status: 'done', completedAt, ...values });
}

export function weights(sets: Sets): (number | null)[] {
  return sets.map((set) => set.weight);
}
