import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    /** The number of refresh token rotations. The tokens themselves are never stored. */
    generation: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const passwordResets = pgTable('password_resets', {
  userId: createUserIdColumn().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const syncState = pgTable('sync_state', {
  userId: createUserIdColumn().primaryKey(),
  datasetId: uuid().notNull().defaultRandom(),
  lastSyncedAtMs: bigint({ mode: 'number' }).notNull().default(0),
});

export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn(),
    id: uuid().notNull(),
    type: text().notNull(),
    /** JSON, stored as text because jsonb rejects NUL and unpaired surrogates. */
    body: text().notNull(),
    updatedAtMs: bigint({ mode: 'number' }).notNull(),
    changeId: text().notNull(),
    syncedAtMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    // Derived ids repeat between users.
    primaryKey({ columns: [table.userId, table.id] }),
    // Every row meets the condition. It keeps the planner from using this index for a lookup by
    // id, which scans all rows of a user who is not in the statistics yet.
    uniqueIndex('records_cursor')
      .on(table.userId, table.syncedAtMs)
      .where(sql`synced_at_ms > 0`),
  ],
);
