import type { Payload, Row } from '@powerlog/shared/entities';
import { DEFAULT_REST_SECONDS } from '@powerlog/shared/vocabulary';
import { create } from 'zustand';
import { onTablesChanged, read, readRow, write } from '@/db';
import { seedDatabase, type Seed } from './seed';

/** The account's settings, at hand without waiting, since nearly every figure needs the unit. */
const useStored = create<Row<'User'>>(() => ({
  id: '',
  unit: 'kg',
  defaultGymId: null,
  restSeconds: DEFAULT_REST_SECONDS,
}));

onTablesChanged((changed) => {
  // It fails only when the account has closed meanwhile.
  if (changed.has('User')) refresh(preferences().id).catch(() => undefined);
});

async function refresh(accountId: string): Promise<boolean> {
  const row = await read((orm) => readRow(orm, 'User', accountId));
  if (row) useStored.setState(row);
  return !!row;
}

/** Seeds the database first if it is empty. */
export async function loadPreferences(seed: Seed): Promise<void> {
  if (await refresh(seed.accountId)) return;
  await write((tx) => seedDatabase(tx, seed));
  await refresh(seed.accountId);
}

export function usePreferences(): Row<'User'> {
  return useStored();
}

export function preferences(): Row<'User'> {
  return useStored.getState();
}

export function savePreferences(changes: Partial<Payload<'User'>>): Promise<void> {
  return write((tx) => tx.patch('User', preferences().id, changes));
}
