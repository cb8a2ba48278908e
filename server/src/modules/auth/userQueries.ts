import { and, eq } from 'drizzle-orm';

import type { DatabaseHandle } from '../../db/database.js';
import { users } from '../../db/schema.js';

type User = typeof users.$inferSelect;

/** Returns undefined when `email` is taken. */
export async function insertUser(db: DatabaseHandle, email: string, passwordHash: string) {
  const [user] = await db
    .insert(users)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning();
  return user;
}

export async function findUserByEmail(db: DatabaseHandle, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function findUserById(db: DatabaseHandle, userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return user;
}

/** Blocks a password change until `tx` ends. Returns false when it has changed already. */
export async function lockPasswordHash(tx: DatabaseHandle, { id, passwordHash }: User) {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
    .for('share');
  return rows.length > 0;
}

export async function updatePasswordHash(db: DatabaseHandle, userId: string, passwordHash: string) {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
}

/** Cascades to the user's sessions, reset code and records. */
export async function deleteUser(db: DatabaseHandle, userId: string) {
  await db.delete(users).where(eq(users.id, userId));
}
