import type { EntityName } from '@powerlog/shared/entities';
import { sql } from 'drizzle-orm';
import { bigint, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ownedByUser } from '../accounts/schema';

const whole = { mode: 'number' } as const;

/** The standing version of every row that a lifter owns. */
export const syncedRows = pgTable(
  'synced_row',
  {
    ...ownedByUser,
    table: text('entity').$type<EntityName>().notNull(),
    rowId: text().notNull(),
    /** JSON, or null once deleted. Text, because jsonb refuses some strings that a note may hold. */
    payload: text(),
    updatedAt: bigint(whole).notNull(),
    /** Counts the account's writes, in the order of their commits. */
    position: bigint(whole).notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.userId, row.table, row.rowId] }),
    // Every row meets this condition. It bars lookups by key from this index, which the planner
    // would pick for a new account, and then read all of the account's rows for each key.
    uniqueIndex('synced_row_position')
      .on(row.userId, row.position)
      .where(sql`position > 0`),
  ],
);

/** One row for each commit. A cursor names one, so a database that has lost it was restored. */
export const syncCommits = pgTable(
  'sync_commit',
  { ...ownedByUser, position: bigint(whole).notNull(), nonce: text().notNull() },
  (commit) => [primaryKey({ columns: [commit.userId, commit.position] })],
);

/** The stamp given to a write that claimed a future time, so that its replay gets the same. */
export const clampedWrites = pgTable(
  'clamped_write',
  { ...ownedByUser, fingerprint: text().notNull(), updatedAt: bigint(whole).notNull() },
  (write) => [primaryKey({ columns: [write.userId, write.fingerprint] })],
);
