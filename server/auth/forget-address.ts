import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { addressChanges } from '../db/schema/riders';
import { signInCodes } from '../db/schema/sign-in';
import { forgetCounts } from '../http/rate-limit';
import { canonicalAddress } from './address';

type Keys = Pick<Context, 'keyring'>;

export function addressDigest(ctx: Keys, email: string): string {
  return ctx.keyring.digest('address', canonicalAddress(email));
}

/** Also as an earlier secret wrote it. */
const addressDigests = (ctx: Keys, email: string): string[] =>
  ctx.keyring.digests('address', canonicalAddress(email));

export function codesOf(ctx: Keys, email: string): SQL {
  return inArray(signInCodes.addressDigest, addressDigests(ctx, email));
}

export async function voidCodes(ctx: Keys, tx: Db, email: string): Promise<void> {
  await tx.delete(signInCodes).where(codesOf(ctx, email));
}

/** Erases an address's codes and everything counted against it. */
export async function forgetAddress(ctx: Keys, tx: Db, email: string): Promise<void> {
  await voidCodes(ctx, tx, email);
  await forgetCounts(tx, addressDigests(ctx, email));
}

/** A former address is held only until it has been told of the change. */
export async function forgetAddressChange(db: Db, id: string): Promise<void> {
  await db.delete(addressChanges).where(eq(addressChanges.id, id));
}
