import type { SqlConnection } from './connection';

export async function atomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.script('begin immediate');
  try {
    const result = await work();
    await connection.script('commit');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.script('rollback').catch(() => undefined);
    throw error;
  }
}
