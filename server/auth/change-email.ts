import { and, eq, inArray, ne } from 'drizzle-orm';
import { CODE_LIFETIME_MINUTES } from '../../src/lib/contract/auth';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { addressChanges, users } from '../db/schema/riders';
import { queueEmail } from '../outbox/queue';
import { countUse, reachedUntilMs, type RateRule } from '../http/rate-limit';
import { found, invalidField, Refusal } from '../refusal';
import { addressSpellings, canonicalAddress } from './address';
import { checkCode, sendCode, type Guess } from './codes';
import { deleteIfEmpty } from './empty-account';
import { addressDigest, forgetAddress } from './forget-address';
import { takeTurn } from './guesses';
import { readUser, type User } from './read-user';
import { signOutEverywhere } from './sign-out';

interface EmailChange {
  userId: string;
  /** As `emailAddress` parses it. */
  email: string;
  by: 'rider' | 'insurer';
}

const holds = (user: User, email: string): boolean =>
  canonicalAddress(user.email) === canonicalAddress(email);

/**
 * Moves the account to an address, and writes to the old one. Safe to repeat. The insurer does this
 * for a rider whose mailbox is lost or stolen, so its change also signs out every phone.
 */
export async function changeEmail(
  ctx: Context,
  tx: Db,
  { userId, email, by }: EmailChange,
): Promise<void> {
  await lockRider(tx, userId);
  const user = await readUser(tx, userId);
  if (holds(user, email)) return;
  await takeTurn(tx, addressDigest(ctx, email));
  const others = and(inArray(users.email, addressSpellings(email)), ne(users.id, userId));
  for (const other of await tx.select().from(users).where(others)) {
    if (!(await deleteIfEmpty(tx, other.id))) throw new Refusal('email_taken');
  }

  await forgetAddress(ctx, tx, user.email);
  await tx
    .update(users)
    .set({ email: canonicalAddress(email), linksClosedAt: new Date(ctx.clock.now()) })
    .where(eq(users.id, userId));
  if (by === 'insurer') await signOutEverywhere(ctx, tx, userId);
  const [change] = await tx
    .insert(addressChanges)
    .values({ userId, oldEmail: user.email, changedBy: by, changedAt: new Date(ctx.clock.now()) })
    .returning();
  await queueEmail(ctx, tx, { kind: 'address_changed', userId, subjectId: found(change).id });
}

/**
 * Everyone who asks to move to an address shares its code, so that none can flood or block it. This
 * notes who asked, which takes a recent sign-in. Signing out everywhere cancels the note.
 */
const moveAskedBy = ({ id, tokenGeneration }: User): RateRule => ({
  name: `move-asked:${id}/${tokenGeneration}`,
  max: 1,
  windowMs: CODE_LIFETIME_MINUTES * MINUTE_MS,
  sliding: true,
});

/** Mails an address that has an account too: only someone who can read it learns that. */
export async function sendNewAddressCode(
  ctx: Context,
  userId: string,
  email: string,
): Promise<void> {
  const user = await readUser(ctx.db, userId);
  if (holds(user, email)) throw invalidField('email', 'That is your address already.');
  await sendCode(ctx, email, 'new-address-code');
  await countUse(ctx.db, addressDigest(ctx, email), moveAskedBy(user), ctx.clock.now());
}

export async function confirmNewAddress(ctx: Context, userId: string, guess: Guess): Promise<void> {
  const user = await readUser(ctx.db, userId);
  if (holds(user, guess.email)) return;
  const askedUntilMs = await reachedUntilMs(ctx.db, addressDigest(ctx, guess.email), [
    moveAskedBy(user),
  ]);
  if (askedUntilMs <= ctx.clock.now()) throw new Refusal('code_invalid');
  const spendCode = await checkCode(ctx, guess, 'new-address-code');
  await ctx.db.transaction((tx) =>
    changeEmail(ctx, tx, { userId, email: guess.email, by: 'rider' }),
  );
  await spendCode();
}
