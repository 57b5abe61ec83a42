import { and, between, inArray, not, sql } from 'drizzle-orm';
import { LICENCE_WARNING_DAYS } from '../../src/lib/domain/profile';
import type { Context } from '../context';
import { profiles } from '../db/schema/riders';
import { queueEmail } from '../outbox/queue';
import { insurersToday } from '../policy/policy';
import { isLeaving } from './leaving';

const BATCH_SIZE = 200;

/** Queues one e-mail for each expiry date, however many instances look. */
export async function queueLicenceWarnings(ctx: Context): Promise<boolean> {
  const today = await insurersToday(ctx, ctx.db);
  const due = and(
    sql`${profiles.warnedOfExpiry} is distinct from ${profiles.licenceExpiry}`,
    between(profiles.licenceExpiry, today, sql`${today}::date + ${LICENCE_WARNING_DAYS}::int`),
    not(isLeaving(profiles.userId)),
  );
  return ctx.db.transaction(async (tx) => {
    const batch = await tx
      .select({ userId: profiles.userId })
      .from(profiles)
      .where(due)
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    const userIds = batch.map(({ userId }) => userId);
    await tx
      .update(profiles)
      .set({ warnedOfExpiry: sql`${profiles.licenceExpiry}` })
      .where(inArray(profiles.userId, userIds));
    for (const userId of userIds) {
      await queueEmail(ctx, tx, { kind: 'licence_expiring', userId, subjectId: userId });
    }
    return batch.length === BATCH_SIZE;
  });
}
