import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { redeemCode, sendCode, type Guess } from './codes';
import { readUser } from './read-user';

/** After this, the phone may be in other hands. */
const RECENT_MS = 10 * MINUTE_MS;

export function signedInAtMs({ principal }: FastifyRequest): number | undefined {
  return principal?.kind === 'rider' ? principal.signedInAtMs : undefined;
}

/** An `onRequest` hook for what a borrowed phone must not do: take the account, or all its data. */
export function needRecentSignIn(ctx: Context): (request: FastifyRequest) => Promise<void> {
  return (request) => {
    const isRecent = ctx.clock.now() - (signedInAtMs(request) ?? 0) <= RECENT_MS;
    return isRecent ? Promise.resolve() : Promise.reject(new Refusal('confirmation_required'));
  };
}

export async function sendConfirmationCode(ctx: Context, userId: string): Promise<void> {
  const { email } = await readUser(ctx.db, userId);
  await sendCode(ctx, email, 'confirmation-code');
}

/** A custom token for the same rider, which counts as a sign-in made now. */
export async function redeemConfirmationCode(
  ctx: Context,
  userId: string,
  guess: Omit<Guess, 'email'>,
): Promise<string> {
  const { email } = await readUser(ctx.db, userId);
  // The caller is signed in, so a stranger's wrong codes must not count against them.
  return redeemCode(ctx, { ...guess, email, knownPhone: 'signed-in' }, 'confirmation-code');
}
