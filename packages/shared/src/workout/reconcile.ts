import { inOrder, isAttempted, withValues, type LoggedSet, type Sets } from './sets';

function byId(sets: Sets): Map<string, LoggedSet> {
  return new Map(sets.map((set) => [set.id, set]));
}

/** The fields in which `next` differs from `base`. */
function changedFields<T extends object>(base: T, next: T): Partial<T> {
  if (base === next) return {};
  const changed = (Object.keys(next) as (keyof T)[]).filter(
    (key) => base[key] !== next[key] && JSON.stringify(base[key]) !== JSON.stringify(next[key]),
  );
  return Object.fromEntries(changed.map((key) => [key, next[key]])) as Partial<T>;
}

function isSameRow<T extends object>(a: T, b: T): boolean {
  return Object.keys(changedFields(a, b)).length === 0;
}

/** What must be written to turn the saved sets into those on screen. */
export function unsavedSets(saved: Sets, shown: Sets): { changed: Sets; removedIds: string[] } {
  const [before, after] = [byId(saved), byId(shown)];
  return {
    changed: shown.filter((set) => !isSameRow(before.get(set.id) ?? {}, set)),
    removedIds: saved.filter((set) => !after.has(set.id)).map((set) => set.id),
  };
}

/** Takes in what sync has stored, except where the screen holds a change not yet saved. */
export function mergeStored(saved: Sets, shown: Sets, stored: Sets): Sets {
  const { changed, removedIds } = unsavedSets(saved, shown);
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
