import { mergeStored, refitLoads } from '@powerlog/shared/workout';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { withdrawOffer } from '@/components/ui';
import { currentStore, onTablesChanged, type TableName } from '@/db';
import { reportError } from '@/platform/crash-reports';
import { readWorkout } from './queries';
import { isOwnChange, save } from './saving';
import {
  findSet,
  isOpen,
  settingOf,
  type Log,
  type LogState,
  type Moment,
  type Workout,
} from './state';

const SHOWN_TABLES: TableName[] = ['Session', 'LoggedSet', 'Exercise', 'GymProfile'];

export const NO_MOMENT: Moment = { entry: null, rest: null, ratingId: null };

function takeIn(log: Log, stored: Workout): void {
  const state = log.getState();
  // Rows that did not change keep their identity, so nothing is redrawn for them.
  const surroundings = replaceEqualDeep(state.surroundings, stored.surroundings);
  const merged = mergeStored(state.saved.sets, state.sets, stored.sets);
  const isNewGym = state.isLive && surroundings.gym !== state.surroundings.gym;
  log.setState({
    session: replaceEqualDeep(state.session, stored.session),
    surroundings,
    sets: isNewGym ? refitLoads(merged, settingOf(surroundings)) : merged,
    saved: { ...state.saved, sets: stored.sets },
    entry: findSet({ sets: merged }, state.entry?.setId ?? null) ? state.entry : null,
  });
  if (isNewGym) void save(log);
}

async function reload(log: Log): Promise<void> {
  const { db, session, isLive } = log.getState();
  const known = (): string[] => Object.keys(log.getState().surroundings.exercises);
  const stored = await db.read((orm) => readWorkout(orm, session.id, known()));
  if (log.getState().phase !== 'open') return;
  if (stored && isOpen(stored.session) === isLive) takeIn(log, stored);
  else closeLog(log, 'gone');
}

/** Holds a workout for the screen, and keeps it in step with sync and other screens until closed. */
export function openLog(workout: Workout, moment: Moment = NO_MOMENT): Log {
  const { rest, ratingId } = moment;
  const log = createStore<LogState>(() => ({
    ...workout,
    rest,
    ratingId,
    entry: findSet(workout, moment.entry?.setId ?? null) ? moment.entry : null,
    db: currentStore(),
    isLive: isOpen(workout.session),
    saved: { sets: workout.sets, rest },
    phase: 'open',
    selectedId: isOpen(workout.session) ? null : (workout.sets[0]?.id ?? null),
    sheet: null,
    vouchedWeights: [],
  }));
  const stopFollowing = onTablesChanged((changed) => {
    const isNews = SHOWN_TABLES.some((table) => changed.has(table)) && !isOwnChange(log, changed);
    if (isNews) reload(log).catch(reportError);
  });
  log.subscribe(({ phase }) => phase !== 'open' && stopFollowing());
  return log;
}

export function closeLog(log: Log, phase: 'closed' | 'gone' = 'closed'): void {
  // A late Undo would put pending sets back into a finished workout.
  if (log.getState().isLive) withdrawOffer();
  log.setState({ ...NO_MOMENT, sheet: null, phase });
}
