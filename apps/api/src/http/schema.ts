import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The shape that rate-limiter-flexible expects. Its migration makes it unlogged, to spare the disk. */
export const rateLimits = pgTable('rate_limit', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
