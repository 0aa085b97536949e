import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIGRATIONS_DIR } from '../locations';

interface Snapshot {
  tables: Record<string, { name: string; foreignKeys: Record<string, { tableTo: string }> }>;
}

/**
 * The server's tables at a schema version, each after those that it refers to. They are read from
 * drizzle-kit's snapshots, so anything else kept in the same database is left alone.
 */
export async function tablesAt(version: number): Promise<string[]> {
  const file = `${String(version - 1).padStart(4, '0')}_snapshot.json`;
  const snapshot = JSON.parse(
    await readFile(join(MIGRATIONS_DIR, 'meta', file), 'utf8'),
  ) as Snapshot;
  const withParents = (name: string): string[] => {
    const keys = Object.values(snapshot.tables[`public.${name}`]?.foreignKeys ?? {});
    return [...keys.flatMap((key) => withParents(key.tableTo)), name];
  };
  return [...new Set(Object.values(snapshot.tables).flatMap(({ name }) => withParents(name)))];
}
