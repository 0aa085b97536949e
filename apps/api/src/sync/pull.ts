import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { NO_COMMIT, type Commit, type Cursor } from './cursor';
import type { Write } from './settle';

const PAGE_BYTES = 4_000_000;

export interface Page {
  rows: Write[];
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
      ${seen.position}, (select max(position) from sync_commit where user_id = ${userId})
    )
    order by 1 desc`);
  const isKnown = seen.position === 0 || rows.some((commit) => commit.nonce === seen.nonce);
  return { head: rows[0] ?? NO_COMMIT, restored: !isKnown };
}

/**
 * The next rows after the cursor. It needs no snapshot: all up to the head has committed, and a row
 * written meanwhile moves beyond the head, where the next pull finds it.
 */
export async function pull(
  db: Database,
  userId: string,
  cursor: Cursor,
  limit: number,
): Promise<Page> {
  const { head, restored } = await readHistory(db, userId, cursor.commit);
  const after = restored ? 0 : cursor.read;
  if (after >= head.position) {
    return { rows: [], cursor: { read: head.position, commit: head }, remaining: 0, restored };
  }
  // The page is a range of positions, so its cost is bounded whichever plan the database picks.
  const end = Math.min(after + limit, head.position);
  const { rows } = await db.execute<Write & { position: number }>(sql`
    select entity as "table", row_id as "rowId", payload, updated_at::float8 as "updatedAt",
      position::float8
    from synced_row
    where user_id = ${userId} and position > ${after} and position <= ${end}
    order by synced_row.position`);
  let bytes = 0;
  const fitting = rows.filter((row) => (bytes += row.payload?.length ?? 0) <= PAGE_BYTES);
  const read = fitting.length < rows.length ? (fitting.at(-1)?.position ?? after) : end;
  return {
    rows: fitting,
    cursor: { read, commit: head },
    remaining: head.position - read,
    restored,
  };
}
