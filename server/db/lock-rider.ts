import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { prepared, type Placeholders } from './prepared';
import { users } from './schema/riders';

const lock = prepared((db, { userId }: Placeholders<{ userId: string }>) =>
  db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update'),
);

/**
 * The first query of every transaction that changes a rider's sessions, charges, cards,
 * vehicles or account. One lock, always taken first, orders them without deadlocks.
 */
export async function lockRider(tx: Db, userId: string): Promise<void> {
  await lock(tx, { userId });
}

/** Runs `work` in a transaction that begins with `lockRider`. */
export function withRiderLock<Result>(
  db: Db,
  userId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockRider(tx, userId);
    return work(tx);
  });
}
