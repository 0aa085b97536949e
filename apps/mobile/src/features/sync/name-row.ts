import type { EntityName } from '@powerlog/shared/entities';
import type { RowKey } from '@powerlog/shared/sync';
import { formatWeight, type Unit } from '@powerlog/shared/units';
import { readRow, type Orm } from '@/db';

const NOUNS: Record<EntityName, string> = {
  User: 'Settings',
  Exercise: 'Exercise',
  GymProfile: 'Gym',
  Program: 'Program',
  Block: 'Block',
  PlannedSession: 'Planned workout',
  PlannedSet: 'Planned set',
  Session: 'Workout',
  LoggedSet: 'Set',
  Video: 'Video',
  SavedMeet: 'Saved meet',
};

/** What a lifter would call a row: "Gym: Home", "Set: Squat, 180 kg × 3". */
export async function nameRow(orm: Orm, { table, rowId }: RowKey, unit: Unit): Promise<string> {
  const row = await readRow(orm, table, rowId);
  if (!row) return `${NOUNS[table]} (deleted)`;
  const named = 'exerciseId' in row ? await readRow(orm, 'Exercise', row.exerciseId) : row;
  const details = [
    named && 'name' in named && named.name,
    'weight' in row &&
      row.weight !== null &&
      row.reps &&
      `${formatWeight(row.weight, unit)} × ${row.reps}`,
  ].filter(Boolean);
  return details.length > 0 ? `${NOUNS[table]}: ${details.join(', ')}` : NOUNS[table];
}
