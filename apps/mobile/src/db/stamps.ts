import type { EntityName } from '@powerlog/shared/entities';
import type { SqlConnection } from './connection';

export const SYNC_STATE_KEY = 'sync';

type Stamp = { entity: EntityName; ids: string[]; deleted: boolean; now: number };

/**
 * Marks rows unsent, at the server's time as the last sync measured it. A row's stamp always
 * rises, whatever the clock does, so an edit outranks the version that it was made on.
 */
export function markUnsent(
  connection: SqlConnection,
  { entity, ids, deleted, now }: Stamp,
): Promise<void> {
  return connection.run(
    `insert into RowVersion (entity, rowId, updatedAt, deleted, unsent)
     select ?, value,
       ? + coalesce((select own.value ->> 'clockOffset' from LocalValue own where own.key = ?), 0),
       ?, 1
     from json_each(?) where true
     on conflict do update set
       updatedAt = max(excluded.updatedAt, updatedAt + 1), deleted = excluded.deleted, unsent = 1`,
    [entity, now, SYNC_STATE_KEY, Number(deleted), JSON.stringify(ids)],
  );
}
