import type { ClipType } from '@powerlog/shared/videos';
import {
  bigint,
  boolean,
  doublePrecision,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { ownedByUser } from '../accounts/schema';

/** What the server knows of a clip's file. The lifter's own Video row travels by sync. */
export const clips = pgTable(
  'clip',
  {
    ...ownedByUser,
    id: text().notNull(),
    setId: text().notNull(),
    durationSec: doublePrecision().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    mime: text().$type<ClipType>().notNull(),
    /** Made here, so that nothing a client sends becomes part of a path. */
    mediaName: text().notNull(),
    shareToken: text().unique(),
    playToken: text().unique(),
    playUntil: timestamp({ withTimezone: true }),
    /** The row stays, so that an upload still under way elsewhere cannot bring the clip back. */
    isDeleted: boolean().notNull().default(false),
  },
  (clip) => [primaryKey({ columns: [clip.userId, clip.id] })],
);

export type Clip = typeof clips.$inferSelect;
