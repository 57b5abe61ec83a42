import { eq } from 'drizzle-orm';
import type { HoldCause } from '../../src/lib/contract/hold';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { holds, type HoldRow } from '../db/schema/holds';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';

interface HoldByRule {
  userId: string;
  cause: Exclude<HoldCause, 'insurer'>;
}
type NewHold = HoldByRule | { userId: string; cause: 'insurer'; reason: string };

const REASONS = {
  doubts: 'Several of your trips were switched off or cancelled late, or never confirmed.',
  chargeback: 'A payment for one of your trips was disputed with your bank.',
};

const selectHold = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db.select().from(holds).where(eq(holds.userId, userId)),
);

export async function readHold(db: Db, userId: string): Promise<HoldRow | null> {
  return (await selectHold(db, { userId }))[0] ?? null;
}

/** Call it under the rider's lock. Only the insurer's own hold replaces one that is in place. */
export async function placeHold(ctx: Context, tx: Db, hold: NewHold): Promise<void> {
  const { userId, cause } = hold;
  const before = await readHold(tx, userId);
  if (before && cause !== 'insurer') return;
  const reason = hold.cause === 'insurer' ? hold.reason : REASONS[hold.cause];
  await tx
    .insert(holds)
    .values({ userId, cause, reason, placedAt: new Date(ctx.clock.now()) })
    .onConflictDoUpdate({ target: holds.userId, set: { cause, reason } });
  if (before?.reason === reason) return;
  await queueEmail(ctx, tx, { kind: 'held', userId, subjectId: userId });
  await recordEvent(ctx, tx, { type: 'rider.held', subjectId: userId });
}

/** Makes the hold the insurer's own, so that no other case's outcome lifts it. */
export async function upholdHold(
  ctx: Context,
  tx: Db,
  { userId, cause }: HoldByRule,
): Promise<void> {
  const reason = (await readHold(tx, userId))?.reason ?? REASONS[cause];
  await placeHold(ctx, tx, { userId, cause: 'insurer', reason });
}

/** Call it under the rider's lock. */
export async function releaseHold(ctx: Context, tx: Db, userId: string): Promise<void> {
  const released = await tx.delete(holds).where(eq(holds.userId, userId)).returning();
  if (released.length === 0) return;
  await queueEmail(ctx, tx, { kind: 'released', userId, subjectId: userId });
  await recordEvent(ctx, tx, { type: 'rider.released', subjectId: userId });
}

/** For a rider of whom no trip is kept any more. Unlike a release, it tells nobody. */
export async function eraseHold(tx: Db, userId: string): Promise<void> {
  await tx.delete(holds).where(eq(holds.userId, userId));
}
