import type { Row } from '@powerlog/shared/entities';
import { starterGym } from '@powerlog/shared/plates';
import { SEEDED_GYM_ID } from '@powerlog/shared/vocabulary';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'drizzle-orm';
import { gymProfiles, type Orm, readRow, useLocalQuery } from '@/db';
import { preferences, usePreferences } from '@/features/preferences';

export type Gym = Row<'GymProfile'>;

export async function readGyms(orm: Orm): Promise<Gym[]> {
  return orm
    .select()
    .from(gymProfiles)
    .orderBy(sql`${gymProfiles.name} collate nocase`, gymProfiles.id);
}

export async function readDefaultGym(orm: Orm): Promise<Gym> {
  // The stored row, since a caller's transaction may have changed it a moment ago.
  const user = await readRow(orm, 'User', preferences().id);
  return defaultGymAmong(await readGyms(orm), user ?? preferences());
}

/** The default may have been deleted on another device. With no gym at all, loads still round. */
function defaultGymAmong(gyms: Gym[], { defaultGymId, unit }: Row<'User'>): Gym {
  const gym = gyms.find(({ id }) => id === defaultGymId) ?? gyms[0];
  return gym ?? { ...starterGym(unit), id: SEEDED_GYM_ID, name: 'Usual plates' };
}

export function useGyms(): UseQueryResult<Gym[]> {
  return useLocalQuery(['gyms'], ['GymProfile'], readGyms);
}

/** Undefined only until the gyms have been read. */
export function useDefaultGym(): Gym | undefined {
  const user = usePreferences();
  const { data: gyms } = useGyms();
  return gyms && defaultGymAmong(gyms, user);
}
