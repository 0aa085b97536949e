import { diffRows } from '@powerlog/shared/lists';
import { followLoads, rollBack, type Sets } from '@powerlog/shared/workout';
import { notifyFailure } from '@/components/ui';
import { readRow, type TableName, type Transaction } from '@/db';
import { removeClipsOfSets } from '@/features/videos';
import { findSet, settingOf, type Log, type LogState, type Moment } from './state';

export const OPEN_WORKOUT_KEY = 'workout.open';
export type KeptMoment = Moment & { sessionId: string };

const authors = new WeakMap<ReadonlySet<TableName>, Log>();

/** Whether a commit came from this log's own saving, and so needs no reading back. */
export function isOwnChange(log: Log, changed: ReadonlySet<TableName>): boolean {
  return authors.get(changed) === log;
}

/** A write whose outcome the log knows already. */
export function writeOwn<Result>(
  log: Log,
  job: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return log.getState().db.write((tx) => {
    authors.set(tx.changed, log);
    return job(tx);
  });
}

export async function removeSetRows(tx: Transaction, setIds: string[]): Promise<void> {
  if (setIds.length === 0) return;
  await removeClipsOfSets(tx, setIds);
  await tx.remove('LoggedSet', setIds);
}

export async function writeSets(tx: Transaction, saved: Sets, sets: Sets): Promise<void> {
  const { changed, removedIds } = diffRows(saved, sets);
  await tx.put('LoggedSet', [...changed]);
  await removeSetRows(tx, removedIds);
}

async function writeShown(tx: Transaction, state: LogState): Promise<void> {
  const { session, sets, saved, entry, rest, ratingId } = state;
  if (state.phase !== 'open') {
    // A late Undo must not bring a set back into a workout that has been thrown away.
    const stored = await readRow(tx.orm, 'Session', session.id);
    if (!stored || stored.state === 'discarded') return;
  } else if (state.isLive) {
    const moment: KeptMoment = { sessionId: session.id, entry, rest, ratingId };
    await tx.setLocal(OPEN_WORKOUT_KEY, moment);
  }
  await writeSets(tx, saved.sets, sets);
}

function takeBack(log: Log, error: unknown): void {
  const state = log.getState();
  const sets = rollBack(state.saved.sets, state.sets);
  const isRatedSetStored = findSet({ sets }, state.ratingId)?.status === 'done';
  log.setState({
    sets,
    rest: state.saved.rest,
    ratingId: isRatedSetStored ? state.ratingId : null,
  });
  notifyFailure('Not saved. What you typed is still here, so try again.', error);
}

/** Writes whatever the screen holds that SQLite does not, including what an earlier write lost. */
export async function save(log: Log): Promise<boolean> {
  try {
    const { sets, rest } = await writeOwn(log, async (tx) => {
      const state = log.getState();
      await writeShown(tx, state);
      return state;
    });
    log.setState({ saved: { sets, rest } });
    return true;
  } catch (error) {
    takeBack(log, error);
    return false;
  }
}

/** The one way that sets change: on screen at once, with the loads that follow, then in SQLite. */
export function change(
  log: Log,
  edit: (sets: Sets) => Sets,
  also: Partial<LogState> = {},
): Promise<boolean> {
  const { sets, surroundings } = { ...log.getState(), ...also };
  log.setState({ ...also, sets: followLoads(sets, edit(sets), settingOf(surroundings)) });
  return save(log);
}

/** For the timer and the open field, which outlive the app but are no part of any row. */
export function remember(log: Log, moment: Partial<Moment>): void {
  log.setState(moment);
  if (log.getState().isLive) void save(log);
}
