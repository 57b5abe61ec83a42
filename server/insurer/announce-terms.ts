import { and, eq, exists, gt, isNull, lte, not } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { termsAnnouncement } from '../db/schema/emails';
import { users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { queueEmail } from '../outbox/queue';
import { readPolicy } from '../policy/policy';
import { isLeaving } from '../profile/leaving';

export const RIDERS_PER_BATCH = 200;

/** Costs the same for any number of riders: their e-mails are queued afterwards, in batches. */
export async function announceTerms(ctx: Context, tx: Db): Promise<void> {
  const start = { publishedAt: new Date(ctx.clock.now()), afterUserId: null };
  await tx
    .insert(termsAnnouncement)
    .values(start)
    .onConflictDoUpdate({ target: termsAnnouncement.only, set: start });
  await ctx.jobs.enqueue(tx, 'terms-announcement', {});
}

/** To riders who have a vehicle. Its place is saved with its e-mails, so a repeat sends none twice. */
export function announceToNextBatch(ctx: Context): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [progress] = await tx.select().from(termsAnnouncement).for('update');
    const { termsVersion } = await readPolicy(tx);
    if (!progress || termsVersion === null) return;
    const ownVehicles = tx
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(and(eq(vehicles.userId, users.id), isNull(vehicles.deletedAt)));
    const riders = await tx
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          progress.afterUserId ? gt(users.id, progress.afterUserId) : undefined,
          lte(users.createdAt, progress.publishedAt),
          exists(ownVehicles),
          not(isLeaving(users.id)),
        ),
      )
      .orderBy(users.id)
      .limit(RIDERS_PER_BATCH);
    for (const { id } of riders) {
      await queueEmail(ctx, tx, { kind: 'new_terms', userId: id, subjectId: termsVersion });
    }

    const last = riders[RIDERS_PER_BATCH - 1];
    if (!last) return void (await tx.delete(termsAnnouncement));
    await tx.update(termsAnnouncement).set({ afterUserId: last.id });
    await ctx.jobs.enqueue(tx, 'terms-announcement', {});
  });
}
