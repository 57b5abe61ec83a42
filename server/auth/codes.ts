import { hash, randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, isNull, not, or, type SQL } from 'drizzle-orm';
import { CODE_LIFETIME_MINUTES, CODE_PACE_MINUTES } from '../../src/lib/contract/auth';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { signInCodes } from '../db/schema/sign-in';
import { expirySweep } from '../jobs/expiry';
import type { Sweep } from '../jobs/sweep';
import { isRefusedForGood, type Mail } from '../outbox/mailer';
import { networkDigest } from '../http/rate-limit';
import { refuseOutage } from '../outage';
import { invalidField, Refusal } from '../refusal';
import { canonicalAddress } from './address';
import { addressDigest, codesOf } from './forget-address';
import { grantSignIn } from './grant';
import { judgeGuess, takeTurn } from './guesses';
import { acceptReviewCode } from './review-code';

const LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const PACE_MS = CODE_PACE_MINUTES * MINUTE_MS;

/** What a code can be for. It works for nothing else. */
const ACTIONS = {
  'sign-in-code': 'sign in',
  'confirmation-code': 'confirm that it is you',
  'new-address-code': 'move your account to this address',
};
type Purpose = keyof typeof ACTIONS;

export interface Guess {
  email: string;
  code: string;
  ip: string;
  /** A secret of the phone's. With it, repeating a call whose reply was lost is the same use. */
  attemptId?: string;
  /** Names a phone that has signed in to this address before. */
  knownPhone?: string;
}

const addressed = (email: string, code: string): string => `${canonicalAddress(email)}\n${code}`;

const codesFor = (ctx: Context, email: string, purpose: Purpose): SQL | undefined =>
  and(codesOf(ctx, email), eq(signInCodes.purpose, purpose));

const liveAt = (atMs: number): SQL => gt(signInCodes.expiresAt, new Date(atMs));

const codeMail = (email: string, code: string, purpose: Purpose): Mail => ({
  to: canonicalAddress(email),
  subject: `${code} is your Pay Per Use Vehicle code to ${ACTIONS[purpose]}`,
  text: [
    `Your code to ${ACTIONS[purpose]} is ${code}.`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never give it to anyone.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n'),
});

/**
 * E-mails a new code, unless the inbox already holds a recent one. So nobody can flood an inbox,
 * cancel a code or use up an allowance, and at most two codes are live for one purpose. It never
 * looks at the users, so it cannot tell who has an account. `beforeSending` may refuse the e-mail.
 */
export async function sendCode(
  ctx: Context,
  email: string,
  purpose: Purpose,
  beforeSending?: (tx: Db) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const key = {
    addressDigest: addressDigest(ctx, email),
    codeDigest: ctx.keyring.digest(purpose, addressed(email, code)),
  };
  const own = codesFor(ctx, email, purpose);
  const isDue = await ctx.db.transaction(async (tx) => {
    await takeTurn(tx, key.addressDigest);
    const expiresAtMs = ctx.clock.now() + LIFETIME_MS;
    const recent = and(own, isNull(signInCodes.usedBy), liveAt(expiresAtMs - PACE_MS));
    if ((await tx.$count(signInCodes, recent)) > 0) return false;
    await beforeSending?.(tx);
    const unspent = { purpose, expiresAt: new Date(expiresAtMs), usedBy: null };
    await tx
      .insert(signInCodes)
      .values({ ...key, ...unspent })
      .onConflictDoUpdate({
        target: [signInCodes.addressDigest, signInCodes.codeDigest],
        set: unspent,
      });
    return true;
  });
  if (!isDue) return;

  await ctx.mailer.send(codeMail(email, code, purpose)).catch(async (err: unknown) => {
    await ctx.db.delete(signInCodes).where(and(own, eq(signInCodes.codeDigest, key.codeDigest)));
    if (!isRefusedForGood(err)) refuseOutage(ctx, 'mail')(err);
    throw invalidField('email', 'Mail cannot be delivered there. Check the address.');
  });
}

/**
 * Refuses a wrong code. For a right one it resolves to a function that spends it, and the other
 * code for that purpose. Of parallel uses, that refuses all but one.
 */
export async function checkCode(
  ctx: Context,
  { email, code, ip, knownPhone, attemptId = randomUUID() }: Guess,
  purpose: Purpose,
): Promise<() => Promise<void>> {
  const address = addressDigest(ctx, email);
  const own = codesFor(ctx, email, purpose);
  const digests = ctx.keyring.digests(purpose, addressed(email, code));
  const isThisCode = inArray(signInCodes.codeDigest, digests);
  const usedBy = hash('sha256', attemptId);
  const isUnspent = or(isNull(signInCodes.usedBy), eq(signInCodes.usedBy, usedBy));
  const matching = and(own, liveAt(ctx.clock.now()), isThisCode, isUnspent);
  await judgeGuess(
    ctx,
    { address, network: networkDigest(ctx, ip), knownPhone },
    async (tx) => (await tx.$count(signInCodes, matching)) > 0,
  );

  return () =>
    ctx.db.transaction(async (tx) => {
      await takeTurn(tx, address);
      const spent = await tx.update(signInCodes).set({ usedBy }).where(matching).returning();
      if (spent.length === 0) throw new Refusal('code_invalid');
      await tx.delete(signInCodes).where(and(own, not(isThisCode)));
    });
}

/** Exchanges a code for a custom token. */
export async function redeemCode(
  ctx: Context,
  guess: Guess,
  purpose: Purpose = 'sign-in-code',
): Promise<string> {
  if (await acceptReviewCode(ctx, guess)) return grantSignIn(ctx, guess.email);
  const spendCode = await checkCode(ctx, guess, purpose);
  // The code is spent last, so that it survives an outage.
  const customToken = await grantSignIn(ctx, guess.email);
  await spendCode();
  return customToken;
}

export function codeSweeps(ctx: Context): Sweep[] {
  return [expirySweep(ctx, 'expired-codes', signInCodes)];
}
