import type { RowKey } from '@powerlog/shared/sync';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { NO_COMMIT, type Commit, type Cursor } from './cursor';
import { headPosition } from './head';

const PAGE_BYTES = 4_000_000;

export interface Page {
  rowsJson: string;
  cursor: Cursor;
  remaining: number;
  restored: boolean;
}

/** The account's newest commit, and whether the device's is still part of its history. */
async function readHistory(
  db: Database,
  userId: string,
  seen: Commit,
): Promise<{ head: Commit; restored: boolean }> {
  const { rows } = await db.execute<Commit>(sql`
    select position::float8, nonce from sync_commit
    where user_id = ${userId} and position in (
      ${seen.position}, ${headPosition(userId)}
    )
    order by 1 desc`);
  const isKnown = seen.position === 0 || rows.some((commit) => commit.nonce === seen.nonce);
  return { head: rows[0] ?? NO_COMMIT, restored: !isKnown };
}

/** The database writes the reply's JSON, so that rows are neither parsed nor handled one by one. */
const rowAsJson = sql.raw(`concat(
  '{"table":"', entity, '","rowId":', to_json(row_id), ',"updatedAt":', updated_at,
  ',"deleted":', (payload is null)::text, ',"payload":', coalesce(payload, 'null'), '}')`);

/**
 * The rows in a range of positions, as far as they fit a page. A range, unlike a count, bounds the
 * cost whichever plan the database picks.
 */
async function readRange(
  db: Database,
  userId: string,
  after: number,
  upTo: number,
): Promise<{ json: string | null; read: number }> {
  const { rows } = await db.execute<{ json: string | null; firstLeft: number | null }>(sql`
    select string_agg(${rowAsJson}, ',') filter (where fits) as json,
      (min(position) filter (where not fits))::float8 as "firstLeft"
    from (
      select entity, row_id, updated_at, payload, position,
        sum(coalesce(octet_length(payload), 0)) over (order by position rows unbounded preceding)
          <= ${PAGE_BYTES} as fits
      from synced_row
      where user_id = ${userId} and position > 0 and position > ${after} and position <= ${upTo}
    ) page`);
  const [{ json = null, firstLeft = null } = {}] = rows;
  return { json, read: firstLeft === null ? upTo : firstLeft - 1 };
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
 * The next rows after the cursor, and those in `again`. It needs no snapshot: all up to the head
 * has committed, and a row written meanwhile moves beyond the head, where the next pull finds it.
 */
export async function pull(
  db: Database,
  userId: string,
  { cursor, limit, again }: { cursor: Cursor; limit: number; again: RowKey[] },
): Promise<Page> {
  const { head, restored } = await readHistory(db, userId, cursor.commit);
  const after = restored ? 0 : Math.min(cursor.read, head.position);
  const upTo = Math.min(after + limit, head.position);
  const { json, read } =
    after < upTo ? await readRange(db, userId, after, upTo) : { json: null, read: after };
  const repeated = again.length > 0 ? await readAgain(db, userId, again, after) : null;
  return {
    rowsJson: `[${[repeated, json].filter(Boolean).join(',')}]`,
    cursor: { read, commit: head },
    remaining: head.position - read,
    restored,
  };
}
