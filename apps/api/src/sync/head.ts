import { sql, type SQL } from 'drizzle-orm';

/** The position of the account's newest commit. With `max`, the planner may read them all. */
export function headPosition(userId: string): SQL {
  return sql`(
    select position from sync_commit where user_id = ${userId} order by position desc limit 1
  )`;
}
