import { hash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { DeletionRequest } from '../../src/lib/contract/account';
import { DAY_MS } from '../../src/lib/domain/time';
import { signOutEverywhere } from '../auth/sign-out';
import type { Context } from '../context';
import { applyMessage } from '../cover/apply-message';
import { hasOpenCover } from '../cover/queries';
import type { Db } from '../db/database';
import { withRiderLock } from '../db/lock-rider';
import { deletionRequests, type DeletionRequestRow } from '../db/schema/privacy';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { readPolicy } from '../policy/policy';
import { found, Refusal } from '../refusal';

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

/** Asking again returns the first request, so the waiting period does not start over. */
export function requestDeletion(
  ctx: Context,
  userId: string,
  receipt: string | undefined,
): Promise<{ row: DeletionRequestRow; isNew: boolean }> {
  return withRiderLock(ctx.db, userId, async (tx) => {
    const earlier = await readDeletionRequest(tx, userId);
    if (earlier) return { row: earlier, isNew: false };

    await applyMessage(ctx, tx, userId, { kind: 'deadline' });
    if (await hasOpenCover(tx, userId)) throw new Refusal('cover_running');
    const receiptSha256 = receipt && hash('sha256', receipt);
    return { row: await startDeletion(ctx, tx, { userId, receiptSha256 }), isNew: true };
  });
}

/** Begins the waiting period of a rider who has no cover and no request. Hold the rider's lock. */
export async function startDeletion(
  ctx: Context,
  tx: Db,
  request: Pick<typeof deletionRequests.$inferInsert, 'userId' | 'receiptSha256' | 'notify'>,
): Promise<DeletionRequestRow> {
  const { userId } = request;
  const nowMs = ctx.clock.now();
  const { deletionWaitDays } = await readPolicy(tx);
  const [inserted] = await tx
    .insert(deletionRequests)
    .values({
      ...request,
      status: 'received',
      requestedAt: new Date(nowMs),
      processAfter: new Date(nowMs + deletionWaitDays * DAY_MS),
    })
    .returning();
  const row = found(inserted);
  await signOutEverywhere(ctx, tx, userId);
  await queueEmail(ctx, tx, { kind: 'deletion_requested', userId, subjectId: row.id });
  await recordEvent(ctx, tx, {
    type: 'deletion.requested',
    subjectId: row.id,
    at: row.requestedAt,
  });
  return row;
}

/** After a restore, which may have lost a withdrawal. One whose erasure has begun had none to lose. */
export async function restartWaitingPeriods(ctx: Context, tx: Db): Promise<void> {
  const { deletionWaitDays } = await readPolicy(tx);
  const processAfter = new Date(ctx.clock.now() + deletionWaitDays * DAY_MS);
  const restarted = await tx
    .update(deletionRequests)
    .set({ processAfter: sql`greatest(${deletionRequests.processAfter}, ${processAfter})` })
    .where(eq(deletionRequests.status, 'received'))
    .returning();
  for (const { id, userId } of restarted) {
    await queueEmail(ctx, tx, { kind: 'deletion_restarted', userId, subjectId: id });
  }
}

export function toDeletionRequest(row: DeletionRequestRow): DeletionRequest {
  return {
    id: row.id,
    userId: row.userId,
    requestedAt: row.requestedAt.toISOString(),
    status: row.status,
    processAfter: row.processAfter.toISOString(),
  };
}

/**
 * Leaves the account as if deletion had never been asked for, and resolves to whether there was a
 * request. Call it under the rider's lock.
 */
export async function withdrawDeletion(ctx: Context, tx: Db, userId: string): Promise<boolean> {
  const request = await readDeletionRequest(tx, userId);
  if (!request) return false;
  if (request.status !== 'received') throw new Refusal('deletion_begun');

  await recordEvent(ctx, tx, { type: 'deletion.withdrawn', subjectId: request.id });
  await tx.delete(deletionRequests).where(eq(deletionRequests.id, request.id));
  // With the request gone, the outbox can no longer see that staff asked for no e-mail.
  if (request.notify) {
    await queueEmail(ctx, tx, { kind: 'deletion_withdrawn', userId, subjectId: request.id });
  }
  return true;
}
