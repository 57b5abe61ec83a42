import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { deletionRequests } from '../db/schema/privacy';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { Refusal } from '../refusal';
import { readDeletionRequest } from './request';

/** Leaves the account as if deletion had never been asked for. Safe to repeat. */
export function withdrawDeletion(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const request = await readDeletionRequest(tx, userId);
    if (!request) return;
    if (request.status !== 'received') throw new Refusal('deletion_begun');

    await recordEvent(ctx, tx, { type: 'deletion.withdrawn', subjectId: request.id });
    await tx.delete(deletionRequests).where(eq(deletionRequests.id, request.id));
    await queueEmail(ctx, tx, { kind: 'deletion_withdrawn', userId, subjectId: request.id });
  });
}
