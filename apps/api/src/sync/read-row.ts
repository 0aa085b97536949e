import type { EntityName, Payload } from '@powerlog/shared/entities';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { syncedRows } from './schema';

/** A lifter's row as last synced: null once deleted, undefined when it has not arrived yet. */
export async function readSyncedRow<Name extends EntityName>(
  db: Database,
  userId: string,
  table: Name,
  rowId: string,
): Promise<Payload<Name> | null | undefined> {
  const [row] = await db
    .select({ payload: syncedRows.payload })
    .from(syncedRows)
    .where(
      and(eq(syncedRows.userId, userId), eq(syncedRows.table, table), eq(syncedRows.rowId, rowId)),
    );
  return row && (JSON.parse(row.payload ?? 'null') as Payload<Name> | null);
}
