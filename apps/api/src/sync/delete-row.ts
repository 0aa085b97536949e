import type { EntityName } from '@powerlog/shared/entities';
import type { Database } from '../db/database';
import { push } from './push';

/** Deletes a row on the server's own authority. Devices learn of it on their next sync. */
export async function deleteSyncedRow(
  db: Database,
  userId: string,
  table: EntityName,
  rowId: string,
): Promise<void> {
  await push(db, userId, [{ table, rowId, payload: null, updatedAt: Date.now() }]);
}
