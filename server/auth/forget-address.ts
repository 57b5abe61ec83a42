import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { counters, signInCodes } from '../db/schema/sign-in';

export function addressDigest(ctx: Context, email: string): string {
  return ctx.keyring.digest('address', email);
}

/** Erases an address's code and everything counted against it. */
export async function forgetAddress(ctx: Context, tx: Db, email: string): Promise<void> {
  const address = addressDigest(ctx, email);
  await tx.delete(signInCodes).where(eq(signInCodes.addressDigest, address));
  await tx.delete(counters).where(eq(counters.subject, address));
}
