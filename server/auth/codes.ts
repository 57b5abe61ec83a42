import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { counters, signInCodes } from '../db/schema/sign-in';
import { networkDigest, spend } from '../http/rate-limit';
import { isRefusedForGood, type Mail } from '../mail/mailer';
import { refuseOutage } from '../outage';
import { Refusal, refuseIssues } from '../refusal';
import { addressDigest } from './forget-address';
import { grantSignIn } from './grant';
import { judgeGuess } from './guesses';

const CODE_LIFETIME_MINUTES = 10;
/** Keeps a stranger from flooding someone's inbox. */
const MAILS_PER_ADDRESS = { name: 'codes-mailed', max: 10, windowMs: HOUR_MS };

const codeDigest = (ctx: Context, email: string, code: string): string =>
  ctx.keyring.digest('sign-in-code', `${email}\n${code}`);

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Pay Per Use Vehicle code`,
  text: [
    `Your sign-in code is ${code}.`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never give it to anyone.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n'),
});

/** Never looks at the users, so neither its reply nor its timing tells who has an account. */
export async function sendCode(ctx: Context, email: string): Promise<void> {
  const address = addressDigest(ctx, email);
  await spend(ctx, address, MAILS_PER_ADDRESS);
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  // Mailed before it is stored: an outage costs neither the earlier code nor the allowance.
  await ctx.mailer.send(codeMail(email, code)).catch(async (err: unknown) => {
    if (isRefusedForGood(err)) {
      refuseIssues([
        { field: 'email', message: 'Mail cannot be delivered there. Check the address.' },
      ]);
    }
    await ctx.db
      .update(counters)
      .set({ count: sql`${counters.count} - 1` })
      .where(and(eq(counters.subject, address), eq(counters.name, MAILS_PER_ADDRESS.name)));
    refuseOutage(ctx, 'mail')(err);
  });
  const live = {
    codeDigest: codeDigest(ctx, email, code),
    expiresAt: new Date(ctx.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await ctx.db
    .insert(signInCodes)
    .values({ addressDigest: address, ...live })
    .onConflictDoUpdate({ target: signInCodes.addressDigest, set: live });
}

/** Exchanges a code for a custom token. */
export async function redeemCode(
  ctx: Context,
  { email, code, ip }: { email: string; code: string; ip: string },
): Promise<string> {
  const address = addressDigest(ctx, email);
  const matching = and(
    eq(signInCodes.addressDigest, address),
    eq(signInCodes.codeDigest, codeDigest(ctx, email, code)),
    gt(signInCodes.expiresAt, new Date(ctx.clock.now())),
  );
  await judgeGuess(
    ctx,
    { address, network: networkDigest(ctx, ip) },
    async (tx) => (await tx.$count(signInCodes, matching)) > 0,
  );

  // The code is spent last, so that it survives an outage. Of parallel uses, one deletes the row.
  const customToken = await grantSignIn(ctx, email);
  const spent = await ctx.db.delete(signInCodes).where(matching).returning();
  if (spent.length === 0) throw new Refusal('code_invalid');
  return customToken;
}
