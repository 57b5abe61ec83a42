import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DAY_MS } from '../../src/lib/domain/time';
import { signOutEverywhere } from '../auth/sign-out';
import type { Context } from '../context';
import { closeOverdue } from '../cover/auto-off';
import { hasOpenCover } from '../cover/queries';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { deletionRequests, type DeletionRequestRow } from '../db/schema/privacy';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { readPolicy } from '../policy/policy';
import { found, Refusal } from '../refusal';

/** The route revokes at Firebase itself. The job, this much later, makes up for a failure there. */
const REVOKE_BACKSTOP_MS = 30_000;

/** A rider has at most one. */
export async function readDeletionRequest(
  db: Db,
  userId: string,
): Promise<DeletionRequestRow | undefined> {
  return (await db.select().from(deletionRequests).where(eq(deletionRequests.userId, userId)))[0];
}

export async function findByReceipt(
  db: Db,
  receipt: string,
): Promise<DeletionRequestRow | undefined> {
  const matching = eq(deletionRequests.receiptSha256, hash('sha256', receipt));
  return (
    await db.select().from(deletionRequests).where(matching).orderBy(deletionRequests.seq)
  )[0];
}

/** Asking again returns the first request, so the waiting period never starts over. */
export function requestDeletion(
  ctx: Context,
  userId: string,
  receipt: string | undefined,
): Promise<{ row: DeletionRequestRow; isNew: boolean }> {
  return ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const earlier = await readDeletionRequest(tx, userId);
    if (earlier) return { row: earlier, isNew: false };

    await closeOverdue(ctx, tx, userId);
    if (await hasOpenCover(tx, userId)) throw new Refusal('cover_running');

    const nowMs = ctx.clock.now();
    const { deletionWaitDays } = await readPolicy(tx);
    const [inserted] = await tx
      .insert(deletionRequests)
      .values({
        userId,
        status: 'received',
        receiptSha256: receipt && hash('sha256', receipt),
        requestedAt: new Date(nowMs),
        processAfter: new Date(nowMs + deletionWaitDays * DAY_MS),
      })
      .returning();
    const row = found(inserted);
    await signOutEverywhere(ctx, tx, userId);

    const job = { deletionRequestId: row.id };
    await ctx.jobs.enqueue(tx, 'revoke-sign-in', job, new Date(nowMs + REVOKE_BACKSTOP_MS));
    await queueEmail(ctx, tx, { kind: 'deletion_requested', userId, subjectId: row.id });
    await recordEvent(ctx, tx, {
      type: 'deletion.requested',
      subjectId: row.id,
      at: row.requestedAt,
    });
    return { row, isNew: true };
  });
}
