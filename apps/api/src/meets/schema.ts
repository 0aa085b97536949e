import type { MeetStatus, Sex } from '@powerlog/shared/meets';
import { sql } from 'drizzle-orm';
import {
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const meets = pgTable(
  'meet',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    federation: text().notNull(),
    date: date({ mode: 'string' }).notNull(),
    country: text().notNull(),
    state: text().notNull(),
    town: text().notNull(),
    status: text().$type<MeetStatus>().notNull(),
    words: tsvector().notNull(),
    /** The load that last wrote the meet. It replaces the meet's entries once, wherever its rows lie. */
    loadId: text().notNull(),
  },
  (meet) => [
    index('meet_by_date').on(meet.status, meet.date, meet.id),
    index('meet_by_federation').on(sql`lower(${meet.federation})`, meet.status, meet.date, meet.id),
    index('meet_by_word').using('gin', meet.words),
  ],
);

/** Only the loader writes here, and it stores the meet first; a foreign key would slow each row. */
export const meetEntries = pgTable(
  'meet_entry',
  {
    meetId: text().notNull(),
    /** Results have no key of their own, and two rows can be identical. */
    line: integer().notNull(),
    lifterName: text().notNull(),
    sex: text().$type<Sex>().notNull(),
    event: text().notNull(),
    equipment: text().notNull(),
    division: text().notNull(),
    weightClass: text().notNull(),
    bodyweight: doublePrecision(),
    squat1: doublePrecision(),
    squat2: doublePrecision(),
    squat3: doublePrecision(),
    squatBest: doublePrecision(),
    bench1: doublePrecision(),
    bench2: doublePrecision(),
    bench3: doublePrecision(),
    benchBest: doublePrecision(),
    deadlift1: doublePrecision(),
    deadlift2: doublePrecision(),
    deadlift3: doublePrecision(),
    deadliftBest: doublePrecision(),
    total: doublePrecision(),
    place: text().notNull(),
  },
  (entry) => [primaryKey({ columns: [entry.meetId, entry.line] })],
);
