import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { users } from '../db/schema/riders';
import { refuseOutage } from '../outage';
import { canonicalAddress, findUserByAddress } from './address';

async function createUser(
  ctx: Context,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await ctx.db
    .insert(users)
    .values({ email, authId: randomUUID(), createdAt: new Date(ctx.clock.now()) })
    // Changes nothing, but returns the row that is there, even one made a moment ago.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

/** A custom token for an address that its owner has proved, making the user at first sign-in. */
export async function grantSignIn(ctx: Context, email: string): Promise<string> {
  const user =
    (await findUserByAddress(ctx.db, email)) ?? (await createUser(ctx, canonicalAddress(email)));
  if (!user?.authId) throw new Error('A user with an address has no auth id');
  const { authId, tokenGeneration } = user;
  return ctx.identity
    .mintCustomToken({ authId, tokenGeneration, signedInAtMs: ctx.clock.now() })
    .catch(refuseOutage(ctx, 'firebase'));
}
