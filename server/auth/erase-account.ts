import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { addressChanges, users } from '../db/schema/riders';
import { forgetAddress } from './forget-address';
import { eraseReviewCode } from './review-code';
import { signOutEverywhere } from './sign-out';

/** Nobody can sign in to the account afterwards, and its address is free. Safe to repeat. */
export async function eraseAddresses(
  ctx: Context,
  tx: Db,
  { id, email }: Pick<typeof users.$inferSelect, 'id' | 'email'>,
): Promise<void> {
  if (email) await forgetAddress(ctx, tx, email);
  await tx.delete(addressChanges).where(eq(addressChanges.userId, id));
  await eraseReviewCode(tx, id);
  await tx.update(users).set({ email: null }).where(eq(users.id, id));
  await signOutEverywhere(ctx, tx, id);
}

/** Call it once the Firebase user has been deleted, which cannot be done without this id. */
export async function eraseAuthId(tx: Db, userId: string): Promise<void> {
  await tx.update(users).set({ authId: null }).where(eq(users.id, userId));
}
