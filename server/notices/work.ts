import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { holds } from '../db/schema/holds';
import { notices } from '../db/schema/notices';
import { policy, terms } from '../db/schema/policy';
import { users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import type { Handlers } from '../jobs/jobs';
import { deliver } from '../mail/deliver';
import { isLeaving } from '../profile/leaving';
import { announceToNextBatch } from './announce-terms';
import { NOTICE_LETTERS } from './letters';

export function noticeHandlers(
  ctx: Context,
): Pick<Handlers, 'notice-mail' | 'terms-mail' | 'terms-announcement'> {
  async function send({ noticeId }: { noticeId: string }, jobId: string): Promise<void> {
    const [row] = await ctx.db
      .select({
        kind: notices.kind,
        email: users.email,
        vehicle: vehicles,
        hold: holds,
        leaving: isLeaving(users.id),
        policy,
        terms,
      })
      .from(notices)
      .innerJoin(users, eq(users.id, notices.userId))
      .leftJoin(vehicles, eq(vehicles.id, notices.vehicleId))
      .leftJoin(holds, eq(holds.userId, notices.userId))
      .crossJoin(policy)
      .leftJoin(terms, eq(terms.version, policy.termsVersion))
      .where(eq(notices.id, noticeId));
    if (!row) return;
    await deliver(ctx, row.email, NOTICE_LETTERS[row.kind](row), jobId);
    await ctx.db.delete(notices).where(eq(notices.id, noticeId));
  }

  return {
    'notice-mail': send,
    'terms-mail': send,
    'terms-announcement': () => announceToNextBatch(ctx),
  };
}
