import { hash, randomInt } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { REVIEW_CODE_DIGITS } from '../../src/lib/contract/auth';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { users } from '../db/schema/riders';
import { reviewCodes } from '../db/schema/sign-in';
import { addressSpellings, findUserByAddress } from './address';
import { takeTurn } from './guesses';
import { signOutEverywhere } from './sign-out';

// The app stores' reviewers cannot read our e-mails, so one account may have a reusable code.

type Services = Pick<Context, 'db' | 'keyring' | 'clock'>;

/** Whoever signed in with the code is signed out with it. */
async function revoke(ctx: Services, tx: Db): Promise<boolean> {
  const [given] = await tx.select().from(reviewCodes);
  if (!given) return false;
  await lockRider(tx, given.userId);
  await eraseReviewCode(tx, given.userId);
  await signOutEverywhere(ctx, tx, given.userId);
  const at = new Date(ctx.clock.now());
  await recordAudit(tx, { at, action: 'rider.review_code_revoked', subjectId: given.userId });
  return true;
}

/** Resolves to whether there was one. */
export function revokeReviewCode(ctx: Services): Promise<boolean> {
  return ctx.db.transaction((tx) => revoke(ctx, tx));
}

/** Takes the place of any earlier code. Resolves to null if the address has no account. */
export function createReviewCode(ctx: Services, email: string): Promise<string | null> {
  const code = Array.from({ length: REVIEW_CODE_DIGITS }, () => randomInt(10)).join('');
  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, 'review-code');
    const user = await findUserByAddress(tx, email);
    if (!user) return null;
    await revoke(ctx, tx);
    const at = new Date(ctx.clock.now());
    await tx
      .insert(reviewCodes)
      .values({ userId: user.id, codeSha256: hash('sha256', code), createdAt: at });
    await recordAudit(tx, { at, action: 'rider.review_code_created', subjectId: user.id });
    return code;
  });
}

export async function readReviewAccount(
  db: Db,
): Promise<{ userId: string; email: string | null; createdAt: Date } | undefined> {
  const [account] = await db
    .select({ userId: users.id, email: users.email, createdAt: reviewCodes.createdAt })
    .from(reviewCodes)
    .innerJoin(users, eq(users.id, reviewCodes.userId));
  return account;
}

export async function eraseReviewCode(tx: Db, userId: string): Promise<void> {
  await tx.delete(reviewCodes).where(eq(reviewCodes.userId, userId));
}

/** Records each use. The code is too long to guess, so no lockout applies to the right one. */
export async function acceptReviewCode(
  ctx: Services,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  if (code.length !== REVIEW_CODE_DIGITS) return false;
  const isRight = eq(reviewCodes.codeSha256, hash('sha256', code));
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(reviewCodes)
    .innerJoin(users, eq(users.id, reviewCodes.userId))
    .where(and(isRight, inArray(users.email, addressSpellings(email))));
  if (!user) return false;
  const at = new Date(ctx.clock.now());
  await recordAudit(ctx.db, { at, action: 'rider.review_code_used', subjectId: user.id });
  return true;
}
