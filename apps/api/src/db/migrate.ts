import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../locations';
import { OperatorError } from '../operator/operator-error';
import type { Database } from './database';

const MIGRATION_LOCK = 7_001;

/** How many migrations the database has had. */
export async function readSchemaVersion(db: Database): Promise<number> {
  const { rows } = await db.execute<{ version: number }>(
    sql`select count(*)::int as version from powerlog_migration`,
  );
  return rows[0]?.version ?? 0;
}

/**
 * Applies drizzle-kit's migrations. Drizzle's own runner takes no lock, so two processes that start
 * together would collide, and it cannot stop at the version that a backup was made with.
 */
export async function migrate(db: Database, toVersion = Infinity): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`create table if not exists powerlog_migration (hash text not null)`);
    const version = await readSchemaVersion(tx);
    if (Math.max(version, Number.isFinite(toVersion) ? toVersion : 0) > migrations.length) {
      throw new OperatorError('This data comes from a newer powerlog. Upgrade, then try again.');
    }
    for (const migration of migrations.slice(version, toVersion)) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into powerlog_migration values (${migration.hash})`);
    }
  });
}
