import { and, eq, gt, lte } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { DatabaseHandle } from '../../db/database.js';
import { sessions } from '../../db/schema.js';
import type { SessionClaims } from './tokens.js';

const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

export async function insertSession(db: DatabaseHandle, userId: string): Promise<SessionClaims> {
  const session = { id: randomUUID(), userId, generation: 0, expiresAt: getSessionExpiry() };
  await db.insert(sessions).values(session);
  return { userId, sessionId: session.id, generation: session.generation };
}

export async function hasSession(db: DatabaseHandle, sessionId: string): Promise<boolean> {
  return (await db.$count(sessions, eq(sessions.id, sessionId))) > 0;
}

/** Returns false when the session is missing, expired or already past `generation`. */
export async function advanceSession(db: DatabaseHandle, { sessionId, generation }: SessionClaims) {
  const { rowCount } = await db
    .update(sessions)
    .set({ generation, expiresAt: getSessionExpiry() })
    .where(
      and(
        eq(sessions.id, sessionId),
        lte(sessions.generation, generation),
        gt(sessions.expiresAt, new Date()),
      ),
    );
  return rowCount === 1;
}

export async function deleteSession(db: DatabaseHandle, sessionId: string) {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(db: DatabaseHandle, userId: string) {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
