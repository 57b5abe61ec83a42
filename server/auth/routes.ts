import { signInReply } from '../../src/lib/contract/account';
import { signInCodeRequest, signInRequest } from '../../src/lib/contract/auth';
import { empty } from '../../src/lib/contract/common';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { networkDigest, spend } from '../http/rate-limit';
import type { Api } from '../http/routes';
import { accountRoutes } from './account-routes';
import { redeemCode, sendCode } from './codes';
import { findKnownPhone, issuePhoneToken } from './known-phones';

/** Counts the e-mails sent. High, because a mobile carrier puts thousands of phones behind one address. */
const CODES_PER_NETWORK = { name: 'codes-asked', max: 600, windowMs: 10 * MINUTE_MS };

export function authRoutes(api: Api, ctx: Context): void {
  accountRoutes(api, ctx);

  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'E-mail a sign-in code, unless an unused one was sent in the last five minutes',
        body: signInCodeRequest,
        response: { 200: empty },
      },
    },
    async ({ body: { email, phoneTokens }, ip }) => {
      await sendCode(ctx, email, 'sign-in-code', async (tx) => {
        if (findKnownPhone(ctx, email, phoneTokens)) return;
        await spend(ctx, networkDigest(ctx, ip), CODES_PER_NETWORK, tx);
      });
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a Firebase custom token',
        body: signInRequest,
        response: { 200: signInReply },
      },
    },
    async ({ body: { phoneTokens, ...guess }, ip }) => {
      const knownPhone = findKnownPhone(ctx, guess.email, phoneTokens);
      return {
        customToken: await redeemCode(ctx, { ...guess, ip, knownPhone }),
        phoneToken: issuePhoneToken(ctx, guess.email, knownPhone),
      };
    },
  );
}
