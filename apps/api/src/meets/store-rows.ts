import { meetWords } from '@powerlog/shared/meets';
import { and, eq, getTableColumns, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import type { MeetRow } from './file/read-meet-file';
import { meetEntries, meets } from './schema';

/** One JSON parameter for a whole batch is many times faster than a parameter for each value. */
function rowsOf<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}::json) as given(${sql.raw(columns.join())})`;
}

/** Stores one batch of a load, and gives the number of meets that the load had not met before. */
export async function storeRows(db: Database, loadId: string, rows: MeetRow[]): Promise<number> {
  const distinct = [...new Map(rows.map(({ meet }) => [meet.id, meet])).values()];
  const given = distinct.map((meet) => ({ ...meet, loadId, words: meetWords(meet).join(' ') }));
  const fields = Object.keys(getTableColumns(meets)).filter(
    (key) => key !== 'id' && key !== 'loadId',
  );
  const written = await db
    .insert(meets)
    .select(rowsOf(meets, given))
    .onConflictDoUpdate({
      target: meets.id,
      set: {
        ...Object.fromEntries(fields.map((key) => [key, sql.raw(`excluded.${key}`)])),
        loadId,
      },
      setWhere: and(
        ne(meets.loadId, loadId),
        // An old list of upcoming meets must not hide the results that have come in since.
        or(eq(meets.status, 'upcoming'), sql`excluded.status = 'completed'`),
      ),
    })
    .returning({ id: meets.id });

  const entries = rows.flatMap(({ meet, line, result }) =>
    result ? { ...result, meetId: meet.id, line } : [],
  );
  if (entries.length > 0) {
    await db.delete(meetEntries).where(
      inArray(
        meetEntries.meetId,
        written.map(({ id }) => id),
      ),
    );
    await db.insert(meetEntries).select(rowsOf(meetEntries, entries));
  }
  return written.length;
}
