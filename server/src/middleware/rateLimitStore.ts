import { eq, lte, sql } from 'drizzle-orm';
import type { ClientRateLimitInfo, Store } from 'express-rate-limit';

import type { DatabaseHandle } from '../db/database.js';
import { rateLimits } from '../db/schema.js';

/** Counts with one upsert per request, so the count is exact across server processes. */
export function createRateLimitStore(db: DatabaseHandle, windowMs: number): Store {
  return {
    async increment(key) {
      const isExpired = lte(rateLimits.expiresAt, new Date());
      const [counter] = await db
        .insert(rateLimits)
        .values({ key, hitCount: 1, expiresAt: new Date(Date.now() + windowMs) })
        .onConflictDoUpdate({
          target: rateLimits.key,
          set: {
            hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
          },
        })
        .returning({ totalHits: rateLimits.hitCount, resetTime: rateLimits.expiresAt });
      return counter as ClientRateLimitInfo;
    },
    async decrement(key) {
      const hitCount = sql`${rateLimits.hitCount} - 1`;
      await db.update(rateLimits).set({ hitCount }).where(eq(rateLimits.key, key));
    },
    async resetKey(key) {
      await db.delete(rateLimits).where(eq(rateLimits.key, key));
    },
  };
}
