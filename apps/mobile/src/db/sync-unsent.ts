import type { EntityName } from '@powerlog/shared/entities';
import { groupBy } from '@powerlog/shared/lists';
import { keyOf, type Change, type RowKey } from '@powerlog/shared/sync';
import { sql } from 'drizzle-orm';
import { isAmong } from './rows';
import { entityTables, rowVersions } from './schema';
import type { Orm } from './transaction';

// Spelled out, not bound, so that SQLite can use the partial index.
const isUnsent = sql`unsent = 1`;

/** A change's id names one version of one row, so it is the same however often it is rebuilt. */
const changeId = sql<string>`entity || '/' || rowId || '/' || updatedAt`;

export function idsByTable(rows: RowKey[]): Map<EntityName, string[]> {
  const groups = [...groupBy(rows, (row) => row.table)];
  return new Map(groups.map(([table, keys]) => [table, keys.map((key) => key.rowId)]));
}

export async function countUnsentRows(orm: Orm): Promise<number> {
  return orm.$count(rowVersions, isUnsent);
}

async function readPayloads(orm: Orm, keys: RowKey[]): Promise<Map<string, object>> {
  const payloads = new Map<string, object>();
  for (const [table, ids] of idsByTable(keys)) {
    const source = entityTables[table];
    for (const { id, ...payload } of await orm
      .select()
      .from(source)
      .where(isAmong(source.id, ids))) {
      payloads.set(keyOf({ table, rowId: id }), payload);
    }
  }
  return payloads;
}

/** The oldest unsent rows, as changes. */
export async function readUnsent(orm: Orm, limit: number, exceptIds: string[]): Promise<Change[]> {
  const { entity: table, rowId, updatedAt } = rowVersions;
  const marks = await orm
    .select({ id: changeId, table, rowId, updatedAt })
    .from(rowVersions)
    .where(
      sql`${isUnsent} and ${changeId} not in (select value from json_each(${JSON.stringify(exceptIds)}))`,
    )
    .orderBy(updatedAt)
    .limit(limit);
  const payloads = await readPayloads(orm, marks);
  return marks.map((mark) => {
    const payload = payloads.get(keyOf(mark)) ?? null;
    return { ...mark, op: payload ? 'update' : 'delete', payload };
  });
}

type LocalVersion = typeof rowVersions.$inferSelect;

export async function readVersions(orm: Orm, keys: RowKey[]): Promise<Map<string, LocalVersion>> {
  const versions = new Map<string, LocalVersion>();
  for (const [table, ids] of idsByTable(keys)) {
    const found = await orm
      .select()
      .from(rowVersions)
      .where(sql`entity = ${table} and ${isAmong(rowVersions.rowId, ids)}`);
    for (const version of found) versions.set(keyOf({ table, rowId: version.rowId }), version);
  }
  return versions;
}

/** Drops the changes whose row has since been edited again, sent or replaced. */
export async function keepCurrent<Kept extends RowKey & { updatedAt: number }>(
  orm: Orm,
  changes: Kept[],
): Promise<Kept[]> {
  const versions = await readVersions(orm, changes);
  return changes.filter((change) => {
    const version = versions.get(keyOf(change));
    return version?.unsent && version.updatedAt === change.updatedAt;
  });
}
