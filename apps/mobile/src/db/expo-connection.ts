import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './connection';

const KEPT_STATEMENTS = 100;

/** Keeps recent statements prepared, since every call is a round trip to another thread. */
export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  // Five years of sets are about 10 MB, and the default cache holds 2.
  await database.execAsync('pragma cache_size = -32000');
  const statements = new Map<string, SQLiteStatement>();

  async function prepare(sql: string): Promise<SQLiteStatement> {
    const statement = await database.prepareAsync(sql);
    // Rows are read as arrays, yet the library would fetch the column names for each result.
    Object.defineProperty(statement['nativeStatement'], 'getColumnNamesAsync', {
      value: async () => [],
    });
    return statement;
  }

  async function forget(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalizing repeats a failed statement's error in words that hide its cause.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function withStatement<Result>(
    sql: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(sql) ?? (await prepare(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    const [leastRecent] = statements.keys();
    if (leastRecent && statements.size > KEPT_STATEMENTS) await forget(leastRecent);
    try {
      return await work(statement);
    } catch (error) {
      await forget(sql);
      throw error;
    }
  }

  return {
    script: (sql) => database.execAsync(sql),
    run: (sql, values) =>
      withStatement(sql, async (statement) => void (await statement.executeAsync(values))),
    rows: (sql, values) =>
      withStatement(sql, async (statement) => {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(values);
        return result.getAllAsync();
      }),
    async close() {
      for (const sql of [...statements.keys()]) await forget(sql);
      await database.closeAsync();
    },
  };
}
