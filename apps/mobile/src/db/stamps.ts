import type { EntityName } from '@powerlog/shared/entities';
import type { SqlConnection } from './connection';

export type Stamp = { entity: EntityName; ids: string[]; deleted: boolean; now: number };

/** Marks rows unsent. A row's stamp always rises, whatever the clock does. */
export function markUnsent(
  connection: SqlConnection,
  { entity, ids, deleted, now }: Stamp,
): Promise<void> {
  return connection.run(
    `insert into RowVersion (entity, rowId, updatedAt, deleted, unsent)
     select ?, value, ?, ?, 1 from json_each(?) where true
     on conflict do update set
       updatedAt = max(excluded.updatedAt, updatedAt + 1), deleted = excluded.deleted, unsent = 1`,
    [entity, now, Number(deleted), JSON.stringify(ids)],
  );
}
