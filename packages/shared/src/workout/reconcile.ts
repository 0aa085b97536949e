import { diffRows, isSameRow } from '../lists';
import { inOrder, isAttempted, withValues, type LoggedSet, type Sets } from './sets';

function byId(sets: Sets): Map<string, LoggedSet> {
  return new Map(sets.map((set) => [set.id, set]));
}

/** Takes in what sync has stored, except where the screen holds a change not yet saved. */
export function mergeStored(saved: Sets, shown: Sets, stored: Sets): Sets {
  const { changed, removedIds } = diffRows(saved, shown);
  const ownIds = new Set([...changed.map((set) => set.id), ...removedIds]);
  const onScreen = byId(shown);
  const theirs = stored
    .filter((set) => !ownIds.has(set.id))
    .map((set) => {
      const current = onScreen.get(set.id);
      return current && isSameRow(current, set) ? current : set;
    });
  return inOrder([...theirs, ...changed]);
}

/** After a failed write: no tick, skip or deletion that was not stored, and every typed value. */
export function rollBack(saved: Sets, shown: Sets): Sets {
  const [before, after] = [byId(saved), byId(shown)];
  const kept = shown.map((set) => {
    const stored = before.get(set.id);
    if (set.status === (stored?.status ?? 'pending')) return set;
    // Values cleared since an undo cannot go back under a tick.
    if (stored && isAttempted(stored) && (set.weight === null || set.reps === null)) return stored;
    const { status = 'pending', completedAt = null } = stored ?? {};
    return withValues(set, { status, completedAt });
  });
  return inOrder([...kept, ...saved.filter((set) => !after.has(set.id))]);
}
