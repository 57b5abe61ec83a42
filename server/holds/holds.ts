import { and, eq, ne, or } from 'drizzle-orm';
import type { HoldCause } from '../../src/lib/contract/hold';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { holds, type HoldRow } from '../db/schema/holds';
import { recordEvent } from '../events/events';
import { queueNotice } from '../notices/queue';

type NewHold = { userId: string } & (
  { cause: Exclude<HoldCause, 'insurer'> } | { cause: 'insurer'; reason: string }
);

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
  const reason = hold.cause === 'insurer' ? hold.reason : REASONS[hold.cause];
  const insert = tx
    .insert(holds)
    .values({ userId, cause, reason, placedAt: new Date(ctx.clock.now()) });
  const changed = await (
    cause === 'insurer'
      ? insert.onConflictDoUpdate({
          target: holds.userId,
          set: { cause, reason },
          setWhere: or(ne(holds.cause, cause), ne(holds.reason, reason)),
        })
      : insert.onConflictDoNothing()
  ).returning({ userId: holds.userId });
  if (changed.length === 0) return;
  await queueNotice(ctx, tx, { userId, kind: 'held' });
  await recordEvent(ctx, tx, { type: 'rider.held', subjectId: userId });
}

/** Call it under the rider's lock. With `cause`, it leaves a hold that has another. */
export async function releaseHold(
  ctx: Context,
  tx: Db,
  { userId, cause }: { userId: string; cause?: HoldCause },
): Promise<void> {
  const released = await tx
    .delete(holds)
    .where(and(eq(holds.userId, userId), cause && eq(holds.cause, cause)))
    .returning({ userId: holds.userId });
  if (released.length === 0) return;
  await queueNotice(ctx, tx, { userId, kind: 'released' });
  await recordEvent(ctx, tx, { type: 'rider.released', subjectId: userId });
}
