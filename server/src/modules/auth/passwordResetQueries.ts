import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { DatabaseHandle } from '../../db/database.js';
import { passwordResets } from '../../db/schema.js';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces the user's earlier code. */
export async function upsertReset(db: DatabaseHandle, reset: typeof passwordResets.$inferInsert) {
  await db
    .insert(passwordResets)
    .values(reset)
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
}

/** Returns false when the user has no unexpired code with an attempt left. */
export async function countResetAttempt(db: DatabaseHandle, userId: string): Promise<boolean> {
  const { rowCount } = await db
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResets.userId, userId),
        lt(passwordResets.attemptCount, MAX_ATTEMPT_COUNT),
        gt(passwordResets.expiresAt, new Date()),
      ),
    );
  return rowCount === 1;
}

/** Deletes the code and returns true when `codeHash` matches. */
export async function consumeReset(db: DatabaseHandle, userId: string, codeHash: string) {
  const { rowCount } = await db
    .delete(passwordResets)
    .where(and(eq(passwordResets.userId, userId), eq(passwordResets.codeHash, codeHash)));
  return rowCount === 1;
}
