import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';

// A backup is a .tar.gz of a manifest, one gzipped file of JSON lines for each table, and the
// media folder. Rows travel as JSON, so either kind of database can read the other's backup.

export const MANIFEST_FILE = 'powerlog-backup.json';
export const MEDIA_FOLDER = 'media';

export const manifestSchema = z.object({
  schemaVersion: z.int().min(1),
  createdAt: z.iso.datetime(),
  /** The number of rows in each table. */
  rows: z.record(z.string(), z.int()),
});

export type Manifest = z.output<typeof manifestSchema>;

export function tableFile(folder: string, table: string): string {
  return join(folder, `${table}.jsonl.gz`);
}

/** It lies in the data folder, so that media can be moved in and out without copying. */
export async function withStagingFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(dataDir, 'staging-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
