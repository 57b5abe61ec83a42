import { eq } from 'drizzle-orm';
import { signOutEverywhere } from '../auth/sign-out';
import type { Context } from '../context';
import { endByInsurer } from '../cover/insurer-messages';
import { readOpenSessions } from '../cover/queries';
import type { Db } from '../db/database';
import { deletionRequests } from '../db/schema/privacy';
import { queueEmail } from '../outbox/queue';
import { readDeletionRequest, startDeletion } from './request';

const REASON = 'The account was closed.';

/**
 * For staff: ends all cover and starts the deletion. A request that stands already keeps its dates,
 * and takes `notify` if that is given. Call it under the rider's lock.
 */
export async function closeAccount(
  ctx: Context,
  tx: Db,
  userId: string,
  notify: boolean | undefined,
): Promise<void> {
  for (const { id } of await readOpenSessions(tx, userId)) await endByInsurer(ctx, tx, id, REASON);

  const earlier = await readDeletionRequest(tx, userId);
  if (!earlier) return void (await startDeletion(ctx, tx, { userId, notify }));
  await signOutEverywhere(ctx, tx, userId);
  if (notify === undefined || notify === earlier.notify) return;
  await tx.update(deletionRequests).set({ notify }).where(eq(deletionRequests.id, earlier.id));
  if (notify)
    await queueEmail(ctx, tx, { kind: 'deletion_requested', userId, subjectId: earlier.id });
}
