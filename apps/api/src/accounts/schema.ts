import { boolean, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

// The tables that better-auth reads and writes, with the fields that it expects.

const zoned = { withTimezone: true };
const record = {
  id: text().primaryKey(),
  createdAt: timestamp(zoned).notNull().defaultNow(),
  updatedAt: timestamp(zoned).notNull().defaultNow(),
};

export const users = pgTable('auth_user', {
  ...record,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
});

/** Spread into any table whose rows belong to an account: they go when it is deleted. */
export const ownedByUser = {
  userId: text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'auth_session',
  {
    ...record,
    ...ownedByUser,
    token: text().notNull().unique(),
    expiresAt: timestamp(zoned).notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index('auth_session_user').on(table.userId)],
);

export const credentials = pgTable(
  'auth_credential',
  {
    ...record,
    ...ownedByUser,
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: timestamp(zoned),
    refreshTokenExpiresAt: timestamp(zoned),
    scope: text(),
  },
  (table) => [index('auth_credential_user').on(table.userId)],
);

export const verifications = pgTable('auth_verification', {
  ...record,
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: timestamp(zoned).notNull(),
});
