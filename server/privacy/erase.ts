import { and, eq, lte } from 'drizzle-orm';
import { eraseAddresses, eraseAuthId } from '../auth/erase-account';
import { forgetCards } from '../cards/forget-cards';
import type { Db } from '../db/database';
import { queueEmail } from '../outbox/queue';
import { keepRejectedAsDebts } from '../settlement/rejections';
import { hasUnsettledCharges, needsCard } from '../settlement/unsettled';
import type { Context } from '../context';
import { deleteSessions } from '../cover/queries';
import { withRiderLock } from '../db/lock-rider';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import { forgetDocumentLinks } from '../documents/links';
import { eraseHolds } from '../holds/holds';
import { removeDiscarded } from '../photos/discard';
import { found } from '../refusal';
import { hasRecordsToKeep, keepOnlyEvidence } from './records';

/** Shuts the account and erases its rows. Resolves to null while money is still on its way. */
function eraseRows(ctx: Context, userId: string): Promise<{ authId: string | null } | null> {
  return withRiderLock(ctx.db, userId, async (tx) => {
    if (await needsCard(tx, userId)) return null;
    const user = found((await tx.select().from(users).where(eq(users.id, userId)))[0]);
    if (user.email) {
      await tx
        .update(deletionRequests)
        .set({ lastEmailTo: user.email })
        .where(eq(deletionRequests.userId, userId));
    }
    await forgetDocumentLinks(tx, userId);
    await eraseAddresses(ctx, tx, user);
    await keepOnlyEvidence(ctx, tx, userId);
    return user;
  });
}

const inStatus = (userId: string, status: 'received' | 'processing') =>
  and(eq(deletionRequests.userId, userId), eq(deletionRequests.status, status));

/** Resolves to whether erasure is under way. The request may have been withdrawn a moment ago. */
function beginErasure(ctx: Context, userId: string): Promise<boolean> {
  const isDue = lte(deletionRequests.processAfter, new Date(ctx.clock.now()));
  return withRiderLock(ctx.db, userId, async (tx) => {
    await tx
      .update(deletionRequests)
      .set({ status: 'processing' })
      .where(and(inStatus(userId, 'received'), isDue));
    return (await tx.$count(deletionRequests, inStatus(userId, 'processing'))) > 0;
  });
}

/** Takes a due request as far as it can go. Any step may be repeated, or run twice at once. */
export async function eraseRider(ctx: Context, userId: string): Promise<void> {
  if (!(await beginErasure(ctx, userId))) return;
  await keepRejectedAsDebts(ctx, userId);
  if (await needsCard(ctx.db, userId)) return;
  await forgetCards(ctx, userId);

  // The account is shut before the Firebase user goes, because a sign-in would make that user again.
  const closed = await eraseRows(ctx, userId);
  if (!closed) return;
  if (closed.authId) await ctx.identity.deleteUser(closed.authId);
  await removeDiscarded(ctx, userId);

  await withRiderLock(ctx.db, userId, async (tx) => {
    await eraseAuthId(tx, userId);
    const [done] = await tx
      .update(deletionRequests)
      .set({
        status: 'done',
        erasedAt: new Date(ctx.clock.now()),
        recordsKept: await hasRecordsToKeep(tx, userId),
      })
      .where(inStatus(userId, 'processing'))
      .returning();
    if (done) await queueEmail(ctx, tx, { kind: 'deletion_done', userId, subjectId: done.id });
  });
}

/** The address is held only until it has been told that erasure is done. */
export async function forgetLastAddress(db: Db, userId: string): Promise<void> {
  await db
    .update(deletionRequests)
    .set({ lastEmailTo: null })
    .where(eq(deletionRequests.userId, userId));
}

/** Destroys what was kept of an erased rider, debts and holds included. As safe to repeat as `eraseRider`. */
export async function purgeRider(ctx: Context, userId: string): Promise<void> {
  const purged = await withRiderLock(ctx.db, userId, async (tx) => {
    if (await hasUnsettledCharges(tx, userId)) return false;
    await deleteSessions(tx, userId);
    await eraseHolds(tx, userId);
    await keepOnlyEvidence(ctx, tx, userId);
    return true;
  });
  if (!purged) return;
  await removeDiscarded(ctx, userId);
  await ctx.db
    .update(deletionRequests)
    .set({ recordsKept: false })
    .where(eq(deletionRequests.userId, userId));
}
