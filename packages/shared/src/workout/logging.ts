import {
  hasSameTarget,
  isAttempted,
  slotMates,
  updateSet,
  withValues,
  type LoggedSet,
  type Sets,
  type SetValues,
} from './sets';

/** Typed values. Reps also fill the blanks of the like sets that follow. */
export function enterValues(sets: Sets, set: LoggedSet, values: SetValues): Sets {
  const mates = slotMates(sets, set);
  const blanks = mates
    .slice(mates.indexOf(set) + 1)
    .filter((other) => other.status === 'pending' && other.reps === null)
    .filter((other) => hasSameTarget(other, set) && !other.target?.isAmrap);
  const { reps } = values;
  return updateSet(sets, set.id, values).map((other) =>
    reps && blanks.includes(other) ? withValues(other, { reps }) : other,
  );
}

/** Changing a done set to missed, or back, keeps the time at which it was lifted. */
export function logSet(sets: Sets, set: LoggedSet, status: 'done' | 'missed', at: string): Sets {
  return updateSet(sets, set.id, { status, completedAt: isAttempted(set) ? set.completedAt : at });
}

export function skipSet(sets: Sets, setId: string): Sets {
  return updateSet(sets, setId, { status: 'skipped', completedAt: null });
}

/** Undoes a complete, a miss or a skip, and keeps the values. */
export function reopenSet(sets: Sets, setId: string): Sets {
  return updateSet(sets, setId, { status: 'pending', completedAt: null });
}

export function skipPending(sets: Sets): Sets {
  return sets.map((set) =>
    set.status === 'pending' ? withValues(set, { status: 'skipped' }) : set,
  );
}
