import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema/riders';
import { found } from '../refusal';
import { voidCodes } from './forget-address';

/**
 * Refuses every token and code issued so far, from the moment that `tx` commits. End tokens go on
 * working, because off always does.
 */
export async function signOutEverywhere(ctx: Context, tx: Db, userId: string): Promise<void> {
  const [user] = await tx
    .update(users)
    .set({ tokenGeneration: sql`${users.tokenGeneration} + 1` })
    .where(eq(users.id, userId))
    .returning();
  const { email } = found(user);
  if (email) await voidCodes(ctx, tx, email);
}
