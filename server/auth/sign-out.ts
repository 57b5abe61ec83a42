import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/riders';
import { found } from '../refusal';
import { voidCodes } from './forget-address';

/** Our own check already refuses the tokens, so a slow Firebase need not hold the reply. */
const REVOKE_WAIT_MS = 2000;

/**
 * Refuses every token, code and link issued so far, from the moment that `tx` commits. End tokens go on
 * working, because off always does.
 */
export async function signOutEverywhere(
  ctx: Pick<Context, 'keyring' | 'clock'>,
  tx: Db,
  userId: string,
): Promise<void> {
  // The time, since a restored database would count up to a generation that tokens already hold.
  const next = sql`greatest(${users.tokenGeneration} + 1, ${ctx.clock.now()}::bigint)`;
  const [user] = await tx
    .update(users)
    .set({ tokenGeneration: next, linksClosedAt: new Date(ctx.clock.now()) })
    .where(eq(users.id, userId))
    .returning();
  const { email } = found(user);
  if (email) await voidCodes(ctx, tx, email);
}

/** An erased rider's Firebase user is gone already. */
export async function revokeAtFirebase(ctx: Context, userId: string): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (user?.authId) await ctx.identity.revoke(user.authId);
}

/**
 * Call it after a sign-out has committed. Firebase then renews none of the old tokens, even if our
 * database is restored to before the sign-out. It is tried at once, because a job that runs after
 * the rider's next sign-in ends that one too.
 */
export async function stopTokenRenewal(ctx: Context, userId: string): Promise<void> {
  const revoked = revokeAtFirebase(ctx, userId).catch((err: unknown) => {
    ctx.log.warn({ err }, 'Firebase will be told of a sign-out later');
    return ctx.jobs.enqueue(ctx.db, 'revoke-at-firebase', { userId });
  });
  await Promise.race([revoked, sleep(REVOKE_WAIT_MS, undefined, { ref: false })]);
}
