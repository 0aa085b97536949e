import { createWriteStream, existsSync } from 'node:fs';
import { readdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { create } from 'tar';
import type { Database } from '../db/database';
import { readSchemaVersion } from '../db/migrate';
import { tablesAt } from '../db/tables';
import type { Settings } from '../settings';
import {
  MANIFEST_FILE,
  MEDIA_FOLDER,
  tableFile,
  withStagingFolder,
  type Manifest,
} from './backup-format';
import { errorCode, OperatorError } from './operator-error';

async function dumpTable(tx: Database, table: string, folder: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await tx.execute<{ line: string }>(sql`fetch 1000 from dump`);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  await tx.execute(sql`
    declare dump no scroll cursor for
    select row_to_json(t)::text as line from ${sql.identifier(table)} t`);
  await pipeline(lines, createGzip(), createWriteStream(tableFile(folder, table)));
  await tx.execute(sql`close dump`);
  return count;
}

/** One snapshot covers all tables, so servers on PostgreSQL may keep running. */
function dumpTables(db: Database, folder: string): Promise<Manifest> {
  return db.transaction(
    async (tx) => {
      const schemaVersion = await readSchemaVersion(tx);
      const rows: Manifest['rows'] = {};
      for (const table of await tablesAt(schemaVersion)) {
        rows[table] = await dumpTable(tx, table, folder);
      }
      return { schemaVersion, createdAt: new Date().toISOString(), rows };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function pack(folder: string, file: string): Promise<void> {
  const options = { cwd: folder, follow: true, portable: true, strict: true };
  const draft = `${file}.partial`;
  try {
    await pipeline(
      create(options, await readdir(folder)),
      // Video does not compress: this is for the checksum, which shows damage and a cut-off end.
      createGzip({ level: 0 }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    if (!errorCode(error)) throw error;
    const cause =
      errorCode(error) === 'EOF'
        ? 'a video was being uploaded; try again'
        : (error as Error).message;
    throw new OperatorError(`Cannot write the backup: ${cause}.`);
  }
}

export async function backUp(db: Database, settings: Settings, file: string): Promise<Manifest> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  return withStagingFolder(settings.dataDir, async (folder) => {
    const manifest = await dumpTables(db, folder);
    await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest));
    await symlink(settings.mediaDir, join(folder, MEDIA_FOLDER), 'junction');
    await pack(folder, file);
    return manifest;
  });
}
