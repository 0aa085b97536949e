import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type Connection } from '../db/database';
import { connectToPostgres } from '../db/postgres';
import { PACKAGE_ROOT } from '../locations';

/** A PostgreSQL server on which the tests may create databases. Unset, they use PGlite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

/** Making an empty cluster takes seconds, so one is kept for each install of PGlite. */
async function emptyCluster(): Promise<Blob> {
  const { mtimeMs } = await stat(createRequire(import.meta.url).resolve('@electric-sql/pglite'));
  const file = join(PACKAGE_ROOT, '.cache', `pglite-${Math.round(mtimeMs)}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

export async function createPostgresDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `powerlog_test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Pool({ connectionString: serverUrl, allowExitOnIdle: true });
  await admin.query(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await admin.query(`drop database ${name}`);
      await admin.end();
    },
  };
}

/** An empty database that is gone once closed. */
export async function openScratchDatabase(): Promise<Connection> {
  if (!TEST_DATABASE_URL) {
    const client = await PGlite.create({ loadDataDir: await emptyCluster() });
    return { db: drizzle(client, DRIZZLE_OPTIONS), close: () => client.close() };
  }
  const { url, drop } = await createPostgresDatabase(TEST_DATABASE_URL);
  const connection = connectToPostgres(url);
  return { ...connection, close: () => connection.close().then(drop) };
}
