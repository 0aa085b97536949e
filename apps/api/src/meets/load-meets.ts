import { randomUUID } from 'node:crypto';
import type { Meet } from '@powerlog/shared/meets';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { MeetFileError } from './file/errors';
import type { BadRow, MeetFile, MeetRow } from './file/read-meet-file';
import { meetEntries, meets } from './schema';
import { storeRows } from './store-rows';

export type LoadOptions = {
  from?: string;
  to?: string;
  federations?: string[];
  /** Removes the upcoming meets that the file no longer lists. */
  prune?: boolean;
  onBadRow?(row: BadRow): void;
  onProgress?(): void;
};

export type LoadReport = {
  meets: number;
  rows: number;
  filteredOut: number;
  bad: number;
  pruned: number;
};

const BATCH_ROWS = 2_000;
const LOAD_LOCK = 7_101;

/** All or nothing: a file that breaks off halfway leaves the meets as they were. */
export async function loadMeets(
  db: Database,
  file: MeetFile,
  options: LoadOptions = {},
): Promise<LoadReport> {
  if (options.prune && file.holds !== 'upcoming') {
    throw new MeetFileError('--prune needs a file of upcoming meets, and this one holds results.');
  }
  const report = await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOAD_LOCK})`);
    const loadId = randomUUID();
    const stored = await storeFile(tx, loadId, file, options);
    if (stored.rows + stored.filteredOut === 0)
      throw new MeetFileError('The file has no row that can be read.');
    if (options.prune && stored.bad > 0) {
      throw new MeetFileError('Correct the bad rows first: --prune would remove their meets.');
    }
    return { ...stored, pruned: options.prune ? await pruneUpcoming(tx, loadId) : 0 };
  });
  // The embedded database has no background worker to reclaim space or to learn the tables' shape.
  await db.execute(sql`vacuum analyze ${meets}, ${meetEntries}`);
  return report;
}

async function storeFile(
  db: Database,
  loadId: string,
  file: MeetFile,
  options: LoadOptions,
): Promise<Omit<LoadReport, 'pruned'>> {
  const report = { meets: 0, rows: 0, filteredOut: 0, bad: 0 };
  const batch: MeetRow[] = [];
  for await (const row of file.rows) {
    if ('fault' in row) {
      report.bad++;
      options.onBadRow?.(row);
    } else if (isWanted(row.meet, options)) {
      report.rows++;
      batch.push(row);
    } else {
      report.filteredOut++;
    }
    if (batch.length === BATCH_ROWS) report.meets += await storeRows(db, loadId, batch.splice(0));
    if (row.line % BATCH_ROWS === 0) options.onProgress?.();
  }
  if (batch.length > 0) report.meets += await storeRows(db, loadId, batch);
  return report;
}

function isWanted(meet: Meet, { from, to, federations }: LoadOptions): boolean {
  if ((from && meet.date < from) || (to && meet.date > to)) return false;
  return federations?.some((name) => name.toLowerCase() === meet.federation.toLowerCase()) ?? true;
}

async function pruneUpcoming(db: Database, loadId: string): Promise<number> {
  const removed = await db
    .delete(meets)
    .where(and(eq(meets.status, 'upcoming'), ne(meets.loadId, loadId)))
    .returning({ id: meets.id });
  return removed.length;
}
