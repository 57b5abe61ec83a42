import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { deletionRequests } from '../db/schema/privacy';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { Refusal } from '../refusal';
import { readDeletionRequest } from './request';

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
