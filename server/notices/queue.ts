import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { notices, type NoticeRow } from '../db/schema/notices';

const TOPICS: Record<NoticeRow['kind'], string> = {
  approved: 'decision',
  rejected: 'decision',
  suspended: 'decision',
  repriced: 'rate',
  held: 'hold',
  released: 'hold',
  terms: 'terms',
};

/** Has the rider told by e-mail, in place of any letter on the same matter that still waits. */
export async function queueNotice(
  ctx: Context,
  tx: Db,
  { userId, kind, vehicleId }: { userId: string; kind: NoticeRow['kind']; vehicleId?: string },
): Promise<void> {
  const id = randomUUID();
  const topic = vehicleId ? `${TOPICS[kind]} ${vehicleId}` : TOPICS[kind];
  await tx
    .insert(notices)
    .values({ id, userId, topic, kind, vehicleId })
    .onConflictDoUpdate({ target: [notices.userId, notices.topic], set: { id, kind } });
  // New terms go to every rider, so they have a queue of their own and delay no other letter.
  if (kind === 'terms') await ctx.jobs.enqueue(tx, 'terms-mail', { noticeId: id });
  else await ctx.jobs.enqueue(tx, 'notice-mail', { noticeId: id, userId });
}

export async function eraseNotices(tx: Db, userId: string): Promise<void> {
  await tx.delete(notices).where(eq(notices.userId, userId));
}
