import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { users } from './schema/riders';

/**
 * The first statement of every transaction that changes a rider's sessions, charges, cards,
 * vehicles or account. One lock, always taken first, orders them without deadlocks.
 */
export async function lockRider(tx: Db, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}
