import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema/riders';
import { found } from '../refusal';

export type User = typeof users.$inferSelect & { email: string; authId: string };

/** A rider who can sign in. One who has been erased is not found. */
export async function readUser(db: Db, userId: string): Promise<User> {
  const user = found((await db.select().from(users).where(eq(users.id, userId)))[0]);
  return { ...user, email: found(user.email), authId: found(user.authId) };
}
