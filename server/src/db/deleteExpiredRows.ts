import { lt } from 'drizzle-orm';

import type { DatabaseHandle } from './database.js';
import { passwordResets, rateLimits, sessions } from './schema.js';

export async function deleteExpiredRows(db: DatabaseHandle): Promise<void> {
  for (const table of [sessions, passwordResets, rateLimits]) {
    await db.delete(table).where(lt(table.expiresAt, new Date()));
  }
}
