import { BUILT_IN_EXERCISES } from '@powerlog/shared/exercises';
import { starterGym } from '@powerlog/shared/plates';
import type { Unit } from '@powerlog/shared/units';
import { SEEDED_GYM_ID } from '@powerlog/shared/vocabulary';
import { completeRow, type Transaction } from '@/db';

export type Seed = { accountId: string; unit: Unit; isNewAccount: boolean };

/**
 * Fills an empty database. A new account's unit and gym are real choices, and sync. For an account
 * that exists they only stand in, with the oldest stamp, until its own rows arrive.
 */
export async function seedDatabase(
  tx: Transaction,
  { accountId, unit, isNewAccount }: Seed,
): Promise<void> {
  const put = isNewAccount ? 'put' : 'putUnmarked';
  await tx[put]('GymProfile', [{ ...starterGym(unit), id: SEEDED_GYM_ID }]);
  await tx[put]('User', [
    completeRow('User', { id: accountId, unit, defaultGymId: SEEDED_GYM_ID }),
  ]);
  await tx.putUnmarked(
    'Exercise',
    BUILT_IN_EXERCISES.map((exercise) => completeRow('Exercise', { ...exercise, aliases: [] })),
  );
}
