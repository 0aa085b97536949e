import { randomBytes } from 'node:crypto';
import { UnauthorizedException } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { fingerprint, settle, type Settlement, type Write } from './settle';

// Each batch travels as one JSON parameter: a query built for 500 rows costs more than running it.

/** An account's writers take turns, so positions are given out in the order of their commits. */
async function lockAccount(tx: Database, userId: string): Promise<void> {
  const { rows } = await tx.execute(
    sql`select 1 from auth_user where id = ${userId} for no key update`,
  );
  if (rows.length === 0) throw new UnauthorizedException('This account has been deleted.');
}

async function decide(tx: Database, userId: string, writes: Write[]): Promise<Settlement> {
  const keys = writes.map((write) => ({
    entity: write.table,
    row_id: write.rowId,
    fingerprint: fingerprint(write),
  }));
  // The limits keep these as index lookups, also before the tables have statistics.
  const { rows } = await tx.execute<Write & { fingerprint: string; clampedAt: number | null }>(sql`
    select k.entity as "table", k.row_id as "rowId", k.fingerprint, r.payload,
      r.updated_at::float8 as "updatedAt", c.updated_at::float8 as "clampedAt"
    from json_to_recordset(${JSON.stringify(keys)}::text::json)
      as k(entity text, row_id text, fingerprint text)
    join lateral (
      select payload, updated_at from synced_row
      where user_id = ${userId} and entity = k.entity and row_id = k.row_id limit 1
    ) r on true
    left join lateral (
      select updated_at from clamped_write
      where user_id = ${userId} and fingerprint = k.fingerprint limit 1
    ) c on true`);
  const clampedBefore = new Map<string, number>();
  for (const row of rows) {
    if (row.clampedAt !== null) clampedBefore.set(row.fingerprint, row.clampedAt);
  }
  return settle(writes, rows, clampedBefore, Date.now());
}

/** The position of the account's newest commit. With `max`, the planner may read them all. */
function headPosition(userId: string): SQL {
  return sql`(
    select position from sync_commit where user_id = ${userId} order by position desc limit 1
  )`;
}

async function store(tx: Database, userId: string, rows: Write[]): Promise<void> {
  const numbered = rows.map((row, index) => ({ ...row, turn: index + 1 }));
  await tx.execute(sql`
    with head as (
      select coalesce(${headPosition(userId)}, 0) as position
    ), committed as (
      insert into sync_commit (user_id, position, nonce)
      select ${userId}, position + ${rows.length}, ${randomBytes(9).toString('base64url')} from head
    )
    insert into synced_row (user_id, entity, row_id, payload, updated_at, position)
    select ${userId}, w."table", w."rowId", w.payload, w."updatedAt", head.position + w.turn
    from head, json_to_recordset(${JSON.stringify(numbered)}::text::json)
      as w("table" text, "rowId" text, payload text, "updatedAt" bigint, turn int)
    on conflict (user_id, entity, row_id) do update
    set payload = excluded.payload, updated_at = excluded.updated_at, position = excluded.position`);
}

async function rememberClamps(
  tx: Database,
  userId: string,
  clamped: Settlement['clamped'],
): Promise<void> {
  await tx.execute(sql`
    insert into clamped_write (user_id, fingerprint, updated_at)
    select ${userId}, key, value::bigint
    from json_each_text(${JSON.stringify(Object.fromEntries(clamped))}::text::json)`);
}

/** Applies the writes in one transaction. */
export async function push(db: Database, userId: string, writes: Write[]): Promise<Settlement> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const settlement = await decide(tx, userId, writes);
    if (settlement.stored.length > 0) await store(tx, userId, settlement.stored);
    if (settlement.clamped.size > 0) await rememberClamps(tx, userId, settlement.clamped);
    return settlement;
  });
}
