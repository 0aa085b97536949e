import type { RowKey } from '@powerlog/shared/sync';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { START, type Commit, type Cursor } from './cursor';

const PAGE_BYTES = 4_000_000;

export interface Page {
  rowsJson: string;
  cursor: Cursor;
  remaining: number;
  restored: boolean;
}

/** The database writes the reply's JSON, so that rows are neither parsed nor handled one by one. */
const rowAsJson = sql.raw(`concat(
  '{"table":"', entity, '","rowId":', to_json(row_id), ',"updatedAt":', updated_at,
  ',"deleted":', (payload is null)::text, ',"payload":', coalesce(payload, 'null'), '}')`);

/** What one statement saw, so that the rows and the head agree. */
type Reading = {
  head: Commit | null;
  /** Whether the device's commit is still part of the account's history. */
  isKnown: boolean;
  /** False, with no rows, when they would overfill a page. */
  fits: boolean;
  json: string | null;
};

/** A range of positions, unlike a count, bounds the cost whichever plan the database picks. */
async function readRange(
  db: Database,
  userId: string,
  { read, commit }: Cursor,
  span: number,
): Promise<Reading> {
  const commits = sql`sync_commit where user_id = ${userId}`;
  const range = sql`synced_row where user_id = ${userId}
    and position > 0 and position > ${read} and position <= ${read + span}`;
  const { rows } = await db.execute<Reading>(sql`
    select fits, case when fits then (select string_agg(${rowAsJson}, ',') from ${range}) end as json,
      (select json_build_object('position', position, 'nonce', nonce) from ${commits}
        order by position desc limit 1) as head,
      exists (select from ${commits} and position = ${commit.position} and nonce = ${commit.nonce})
        as "isKnown"
    from (select coalesce(sum(octet_length(payload)), 0) <= ${PAGE_BYTES} as fits from ${range}) size`);
  return rows[0]!;
}

/** Those of the named rows that lie behind the cursor, where no page would bring them again. */
async function readAgain(
  db: Database,
  userId: string,
  keys: RowKey[],
  upTo: number,
): Promise<string | null> {
  const wanted = JSON.stringify(keys.map(({ table, rowId }) => [table, rowId]));
  const { rows } = await db.execute<{ json: string | null }>(sql`
    select string_agg(${rowAsJson}, ',') as json
    from json_array_elements(${wanted}::text::json) k, lateral (
      select * from synced_row
      where user_id = ${userId} and entity = k.value ->> 0 and row_id = k.value ->> 1 limit 1
    ) r
    where position <= ${upTo}`);
  return rows[0]?.json ?? null;
}

/**
 * The next rows after the cursor, and those in `again`. It needs no transaction: all up to the head
 * has committed, and a row written meanwhile moves beyond the head, where the next pull finds it.
 */
export async function pull(
  db: Database,
  userId: string,
  wanted: { cursor: Cursor; limit: number; again: RowKey[] },
): Promise<Page> {
  const { cursor, limit, again } = wanted;
  const { json, fits, isKnown, head } = await readRange(db, userId, cursor, limit);
  if (cursor.commit.position > 0 && !isKnown) {
    return { ...(await pull(db, userId, { ...wanted, cursor: START })), restored: true };
  }
  // One row always fits, since a payload's length is limited.
  if (!fits) return pull(db, userId, { ...wanted, limit: Math.ceil(limit / 2) });

  const commit = head ?? START.commit;
  const read = Math.min(cursor.read + limit, commit.position);
  const repeated =
    again.length > 0 ? await readAgain(db, userId, again, Math.min(cursor.read, read)) : null;
  return {
    rowsJson: `[${[repeated, json].filter(Boolean).join(',')}]`,
    cursor: { read, commit },
    remaining: commit.position - read,
    restored: false,
  };
}
