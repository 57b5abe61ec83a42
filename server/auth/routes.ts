import { signInReply } from '../../src/lib/contract/account';
import { signInCodeRequest, signInRequest } from '../../src/lib/contract/auth';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { networkDigest, spend } from '../http/rate-limit';
import { route, type Api } from '../http/routes';
import { accountRoutes } from './account-routes';
import { redeemCode, sendCode } from './codes';
import { findKnownPhone, issuePhoneToken } from './known-phones';

/** Counts the e-mails sent. High, because a mobile carrier puts thousands of phones behind one address. */
const CODES_PER_NETWORK = { name: 'codes-asked', max: 600, windowMs: 10 * MINUTE_MS };

export function authRoutes(api: Api, ctx: Context): void {
  accountRoutes(api, ctx);

  route(api, 'POST /auth/code', {
    summary: 'E-mail a sign-in code, unless an unused one was sent in the last five minutes',
    access: 'public',
    body: signInCodeRequest,
    handle: ({ body: { email, phoneTokens }, ip }) =>
      sendCode(ctx, email, 'sign-in-code', async (tx) => {
        if (findKnownPhone(ctx, email, phoneTokens)) return;
        await spend(ctx, networkDigest(ctx, ip), CODES_PER_NETWORK, tx);
      }),
  });

  route(api, 'POST /auth/verify', {
    summary: 'Exchange a sign-in code for a Firebase custom token',
    access: 'public',
    body: signInRequest,
    returns: signInReply,
    async handle({ body: { phoneTokens, ...guess }, ip }) {
      const knownPhone = findKnownPhone(ctx, guess.email, phoneTokens);
      return {
        customToken: await redeemCode(ctx, { ...guess, ip, knownPhone }),
        phoneToken: issuePhoneToken(ctx, guess.email, knownPhone),
      };
    },
  });
}
