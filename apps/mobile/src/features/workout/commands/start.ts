import { localDate } from '@powerlog/shared/calendar';
import type { NewRow, Row } from '@powerlog/shared/entities';
import {
  followLoads,
  pendingSet,
  refitLoads,
  repeatSets,
  type Sets,
} from '@powerlog/shared/workout';
import { router } from 'expo-router';
import { attempt, notify } from '@/components/ui';
import { completeRow, read, readRow, write, type Orm, type Transaction } from '@/db';
import { readDefaultGym } from '@/features/gyms';
import { readPlannedWorkout } from '@/features/programs';
import { newId } from '@/platform/ids';
import { goLive, useLive } from '../log/live-workout';
import { NO_MOMENT } from '../log/open-log';
import { readSets, readSurroundings, readWorkout } from '../log/queries';
import { OPEN_WORKOUT_KEY, save, type KeptMoment } from '../log/saving';
import { isOpen, settingOf, type Workout } from '../log/state';

/** With neither, the workout starts empty. */
type WorkoutSource = { plannedSessionId?: string; repeatSessionId?: string };

type Plan = { fields: Partial<NewRow<'Session'>>; sets: Sets; lastGymId?: Row<'Session'>['gymId'] };

async function readPlan(orm: Orm, source: WorkoutSource, sessionId: string): Promise<Plan> {
  if (source.plannedSessionId) {
    const planned = await readPlannedWorkout(orm, source.plannedSessionId);
    if (!planned) throw new Error('That day is no longer in the program.');
    const sets = planned.sets.map((set) => pendingSet({ ...set, id: newId(), sessionId }));
    return { fields: { ...planned.session, note: planned.note }, sets };
  }
  if (!source.repeatSessionId) return { fields: {}, sets: [] };
  const past = await readRow(orm, 'Session', source.repeatSessionId);
  if (!past) throw new Error('That workout has been deleted.');
  const sets = repeatSets(await readSets(orm, past.id), sessionId, newId);
  return { fields: { name: past.name }, sets, lastGymId: past.gymId };
}

async function createWorkout(tx: Transaction, source: WorkoutSource): Promise<Workout> {
  const id = newId();
  const now = new Date();
  const plan = await readPlan(tx.orm, source, id);
  const gym = await readDefaultGym(tx.orm);
  const session = completeRow('Session', {
    ...plan.fields,
    id,
    startedAt: now.toISOString(),
    localDate: localDate(now),
    state: 'active',
    gymId: gym.id,
  });
  const surroundings = await readSurroundings(
    tx.orm,
    session,
    plan.sets.map((set) => set.exerciseId),
  );
  const setting = settingOf(surroundings);
  const isRepeatElsewhere = plan.lastGymId && plan.lastGymId !== gym.id;
  const sets = isRepeatElsewhere
    ? refitLoads(plan.sets, setting)
    : followLoads([], plan.sets, setting);
  await tx.put('Session', session);
  await tx.put('LoggedSet', [...sets]);
  await tx.setLocal(OPEN_WORKOUT_KEY, { ...NO_MOMENT, sessionId: id } satisfies KeptMoment);
  return { session, sets, surroundings };
}

export function showWorkout(): void {
  router.navigate('/workout');
}

let isOpening = false;

/** A second tap while the first is at work must not begin a second workout. */
async function openOnce(whatFailed: string, open: () => Promise<void>): Promise<void> {
  if (isOpening) return;
  isOpening = true;
  if (await attempt(whatFailed, open)) showWorkout();
  isOpening = false;
}

export async function startWorkout(source: WorkoutSource = {}): Promise<void> {
  const { session } = useLive.getState();
  if (!session) {
    return openOnce('The workout did not start', async () => {
      goLive(await write((tx) => createWorkout(tx, source)));
    });
  }
  const isAnother =
    source.repeatSessionId || (source.plannedSessionId ?? null) !== session.plannedSessionId;
  if (isAnother) notify('Finish or discard this workout before you start another.');
  showWorkout();
}

/** Carries on here with a workout that was begun on another device. */
export function takeOverWorkout(sessionId: string): Promise<void> {
  return openOnce('The workout did not open', async () => {
    const workout = await read((orm) => readWorkout(orm, sessionId));
    if (!workout || !isOpen(workout.session)) throw new Error('It has been finished or deleted.');
    await save(goLive(workout));
  });
}
