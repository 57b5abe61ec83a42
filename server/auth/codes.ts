import { hash, randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, isNull, not, or, type SQL } from 'drizzle-orm';
import { CODE_LIFETIME_MINUTES } from '../../src/lib/contract/auth';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { signInCodes } from '../db/schema/sign-in';
import { giveBack, networkDigest, spend } from '../http/rate-limit';
import { isRefusedForGood, type Mail } from '../outbox/mailer';
import { refuseOutage } from '../outage';
import { Refusal, refuseIssues } from '../refusal';
import { canonicalAddress } from './address';
import { addressDigest, codesOf } from './forget-address';
import { grantSignIn } from './grant';
import { judgeGuess, lockAddress } from './guesses';

/** Keeps a stranger from flooding someone's inbox. */
const MAILS_PER_ADDRESS = { name: 'codes-mailed', max: 10, windowMs: HOUR_MS };
const LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;

/** What a code is for. It works for nothing else. */
export interface CodeUse {
  /** Goes into the code's digest. */
  scope: string;
  /** Completes "Your code to …". */
  action: string;
}

const SIGN_IN: CodeUse = { scope: 'sign-in-code', action: 'sign in' };

export interface Guess {
  email: string;
  code: string;
  ip: string;
  /** A secret of the phone's. With it, repeating a call whose reply was lost is the same use. */
  attemptId?: string;
}

interface IssuedCode {
  code: string;
  minutesLeft: number;
}

const addressed = (email: string, code: string): string => `${canonicalAddress(email)}\n${code}`;

const codesLiveAt = (ctx: Context, email: string, atMs: number): SQL | undefined =>
  and(codesOf(ctx, email), gt(signInCodes.expiresAt, new Date(atMs)));

const codeMail = (email: string, { code, minutesLeft }: IssuedCode, use: CodeUse): Mail => ({
  to: canonicalAddress(email),
  subject: `${code} is your Pay Per Use Vehicle code`,
  text: [
    `Your code to ${use.action} is ${code}.`,
    `It works once, for ${minutesLeft} minutes. Never give it to anyone.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n'),
});

/** Without the server's secret, a seed says nothing about its code. */
function codeFrom(ctx: Context, seed: string): string {
  const bytes = Buffer.from(ctx.keyring.digest('code-seed', seed), 'base64url');
  return String(bytes.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}

/**
 * Mail can be slow, so asking again voids no code. Each live one adds to a guess's chance, so a code
 * is mailed again for the first half of its life, and no more than two are ever live for one use.
 */
function issueCode(ctx: Context, email: string, use: CodeUse): Promise<IssuedCode> {
  const address = addressDigest(ctx, email);
  const digestOf = (seed: string): string =>
    ctx.keyring.digest(use.scope, addressed(email, codeFrom(ctx, seed)));
  return ctx.db.transaction(async (tx) => {
    await lockAddress(tx, address);
    const nowMs = ctx.clock.now();
    const young = and(codesLiveAt(ctx, email, nowMs + LIFETIME_MS / 2), isNull(signInCodes.usedBy));
    const rows = await tx.select().from(signInCodes).where(young);
    const { seed, expiresAt } = rows.find((row) => row.codeDigest === digestOf(row.seed)) ?? {
      seed: randomUUID(),
      expiresAt: new Date(nowMs + LIFETIME_MS),
    };
    const unspent = { seed, expiresAt, usedBy: null };
    await tx
      .insert(signInCodes)
      .values({ addressDigest: address, codeDigest: digestOf(seed), ...unspent })
      .onConflictDoUpdate({
        target: [signInCodes.addressDigest, signInCodes.codeDigest],
        set: unspent,
      });
    const minutesLeft = Math.floor((expiresAt.getTime() - nowMs) / MINUTE_MS);
    return { code: codeFrom(ctx, seed), minutesLeft };
  });
}

/** Never looks at the users, so neither its reply nor its timing tells who has an account. */
export async function sendCode(ctx: Context, email: string, use = SIGN_IN): Promise<void> {
  const address = addressDigest(ctx, email);
  await spend(ctx, address, MAILS_PER_ADDRESS);
  const issued = await issueCode(ctx, email, use);
  await ctx.mailer.send(codeMail(email, issued, use)).catch(async (err: unknown) => {
    if (isRefusedForGood(err)) {
      refuseIssues([
        { field: 'email', message: 'Mail cannot be delivered there. Check the address.' },
      ]);
    }
    await giveBack(ctx, address, MAILS_PER_ADDRESS);
    refuseOutage(ctx, 'mail')(err);
  });
}

/**
 * Refuses a wrong code. For a right one it resolves to a function that spends it, with the address's
 * other codes. Of parallel uses, that refuses all but one.
 */
export async function checkCode(
  ctx: Context,
  { email, code, ip, attemptId = randomUUID() }: Guess,
  use: CodeUse,
): Promise<() => Promise<void>> {
  const address = addressDigest(ctx, email);
  const isThisCode = inArray(
    signInCodes.codeDigest,
    ctx.keyring.digests(use.scope, addressed(email, code)),
  );
  const usedBy = hash('sha256', attemptId);
  const matching = and(
    codesLiveAt(ctx, email, ctx.clock.now()),
    isThisCode,
    or(isNull(signInCodes.usedBy), eq(signInCodes.usedBy, usedBy)),
  );
  await judgeGuess(
    ctx,
    { address, network: networkDigest(ctx, ip) },
    async (tx) => (await tx.$count(signInCodes, matching)) > 0,
  );

  return () =>
    ctx.db.transaction(async (tx) => {
      await lockAddress(tx, address);
      const spent = await tx.update(signInCodes).set({ usedBy }).where(matching).returning();
      if (spent.length === 0) throw new Refusal('code_invalid');
      await tx.delete(signInCodes).where(and(codesOf(ctx, email), not(isThisCode)));
    });
}

/** Exchanges a code for a custom token. */
export async function redeemCode(ctx: Context, guess: Guess, use = SIGN_IN): Promise<string> {
  const spendCode = await checkCode(ctx, guess, use);
  // The code is spent last, so that it survives an outage.
  const customToken = await grantSignIn(ctx, guess.email);
  await spendCode();
  return customToken;
}
