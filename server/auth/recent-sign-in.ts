import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { Refusal } from '../refusal';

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
