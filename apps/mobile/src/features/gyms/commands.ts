import type { Payload } from '@powerlog/shared/entities';
import { freeName } from '@powerlog/shared/plates';
import { router } from 'expo-router';
import { attempt, confirm, notify } from '@/components/ui';
import { readRow, write } from '@/db';
import { preferences, savePreferences } from '@/features/preferences';
import { newId } from '@/platform/ids';
import { type Gym, readDefaultGym, readGyms } from './queries';

type GymEdit = (gym: Gym) => Gym;

/** Applies the edit to the row as it is stored, so quick taps and arriving syncs all count. */
export function editGym(id: string, edit: GymEdit): Promise<boolean> {
  return attempt('The gym was not saved', () =>
    write(async (tx) => {
      const gym = await readRow(tx.orm, 'GymProfile', id);
      if (gym) await tx.patch('GymProfile', id, edit(gym));
    }),
  );
}

/** For an edit that loses something. */
export async function editGymWithUndo(
  id: string,
  done: string,
  edit: GymEdit,
  undo: GymEdit,
): Promise<void> {
  if (await editGym(id, edit))
    notify(done, { label: 'Undo', onPress: () => void editGym(id, undo) });
}

export function rememberBar(gymId: string, exerciseId: string, barName: string): Promise<boolean> {
  return editGym(gymId, (gym) => ({
    ...gym,
    barByExercise: { ...gym.barByExercise, [exerciseId]: barName },
  }));
}

/** Stores a new gym under a name that no other has, and opens its editor. */
export async function addGym(gym: Payload<'GymProfile'>): Promise<void> {
  const id = newId();
  const isSaved = await attempt('The gym was not added', () =>
    write(async (tx) => {
      const names = (await readGyms(tx.orm)).map(({ name }) => name);
      const defaultGymId = names.length === 0 ? id : (await readDefaultGym(tx.orm)).id;
      await tx.put('GymProfile', { ...gym, id, name: freeName(gym.name, names) });
      await tx.patch('User', preferences().id, { defaultGymId });
    }),
  );
  if (isSaved) openGym(id);
}

export function openGym(id: string): void {
  router.push({ pathname: '/gyms/[id]', params: { id } });
}

export function makeDefault({ id }: Gym): Promise<boolean> {
  return attempt('The default gym was not changed', () => savePreferences({ defaultGymId: id }));
}

/** Asks first, and gives whether the gym is gone. Sets hold their own weights, so none changes. */
export async function deleteGym({ id, name }: Gym): Promise<boolean> {
  const isSure = await confirm({
    title: `Delete ${name}?`,
    message: 'Workouts that you logged there stay as they are.',
    action: 'Delete gym',
    destructive: true,
  });
  if (!isSure) return false;
  return attempt('The gym was not deleted', () =>
    write(async (tx) => {
      await tx.remove('GymProfile', [id]);
      if (preferences().defaultGymId !== id) return;
      const [heir] = await readGyms(tx.orm);
      await tx.patch('User', preferences().id, { defaultGymId: heir?.id ?? null });
    }),
  );
}
