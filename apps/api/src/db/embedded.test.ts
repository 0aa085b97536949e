import { fsyncSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openEmbedded } from './embedded';
import { lockFolder } from './folder-lock';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

let dataDir: string;
beforeEach(async () => void (dataDir = await mkdtemp(join(tmpdir(), 'powerlog-'))));
afterEach(() => rm(dataDir, { recursive: true }));

it('starts over a half-made first database, flushes each commit, and names a damaged one', async () => {
  await mkdir(join(dataDir, 'database.new'));
  await writeFile(join(dataDir, 'database.new', 'PG_VERSION'), '');
  const { db, close } = await openEmbedded(dataDir);
  await db.execute(sql`create table lifts (weight int)`);
  vi.mocked(fsyncSync).mockClear();
  await db.execute(sql`insert into lifts values (180)`);
  expect(fsyncSync).toHaveBeenCalled();
  await close();

  await rm(join(dataDir, 'database', 'global', 'pg_control'));
  await expect(openEmbedded(dataDir)).rejects.toThrow('is damaged');
});

it('never gives the lock to two who ask at once, and frees it on release', async () => {
  const attempts = await Promise.allSettled([1, 2, 3].map(() => lockFolder(dataDir)));
  const holders = attempts.filter(({ status }) => status === 'fulfilled');
  expect(holders.length).toBeLessThanOrEqual(1);
  await holders[0]?.value();
  const release = await lockFolder(dataDir);
  await expect(lockFolder(dataDir)).rejects.toThrow('is locked');
  await release();
});
