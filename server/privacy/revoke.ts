import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../context';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import type { Handlers } from '../jobs/jobs';

/** Done once only: a second time would sign out a rider who had come back to see the status. */
export async function revokeAtFirebase(ctx: Context, deletionRequestId: string): Promise<void> {
  const unrevoked = and(
    eq(deletionRequests.id, deletionRequestId),
    not(deletionRequests.revokedAtFirebase),
  );
  const [rider] = await ctx.db
    .select({ authId: users.authId })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .where(unrevoked);
  if (!rider?.authId) return;
  await ctx.identity.revoke(rider.authId);
  await ctx.db.update(deletionRequests).set({ revokedAtFirebase: true }).where(unrevoked);
}

export function privacyHandlers(ctx: Context): Pick<Handlers, 'revoke-sign-in'> {
  return { 'revoke-sign-in': (job) => revokeAtFirebase(ctx, job.deletionRequestId) };
}
