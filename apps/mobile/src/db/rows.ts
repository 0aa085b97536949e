import type { EntityName, Row } from '@powerlog/shared/entities';
import { chunksOf } from '@powerlog/shared/lists';
import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SqlConnection, SqlValue } from './connection';
import { entityTables } from './schema';

const ROWS_A_STATEMENT = 200;

/** `column in (…)` for any number of ids, as one statement that can stay prepared. */
export function isAmong(column: Column, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Plain SQL, because Drizzle's builder takes longer than SQLite over hundreds of rows. */
export async function upsertRows<Name extends EntityName>(
  connection: SqlConnection,
  entity: Name,
  rows: Row<Name>[],
): Promise<void> {
  const columns: Column[] = Object.values(getTableColumns(entityTables[entity]));
  const names = columns.map((column) => `"${column.name}"`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  const placeholders = `(${names.map(() => '?').join()})`;
  for (const batch of chunksOf<Record<string, unknown>>(rows, ROWS_A_STATEMENT)) {
    await connection.run(
      `insert into "${entity}" (${names.join()}) values ${batch.map(() => placeholders).join()}
       on conflict (id) do update set ${updates.join()}`,
      batch.flatMap((row) => columns.map((column) => storedValue(column, row[column.name]))),
    );
  }
}

function storedValue(column: Column, value: unknown): SqlValue {
  return value == null ? null : (column.mapToDriverValue(value) as SqlValue);
}
