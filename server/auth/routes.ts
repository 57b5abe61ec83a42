import { signInGrant } from '../../src/lib/contract/account';
import { codeRequest, verifyRequest } from '../../src/lib/contract/auth';
import { empty } from '../../src/lib/contract/common';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { limitRate } from '../http/rate-limit';
import type { Api } from '../http/routes';
import { accountRoutes } from './account-routes';
import { redeemCode, sendCode } from './codes';

/** High, because a mobile carrier puts thousands of phones behind one address. */
const CODES_PER_NETWORK = { name: 'codes-asked', max: 600, windowMs: 10 * MINUTE_MS };

export function authRoutes(api: Api, ctx: Context): void {
  accountRoutes(api, ctx);

  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      onRequest: limitRate(ctx, CODES_PER_NETWORK),
      schema: { summary: 'E-mail a sign-in code', body: codeRequest, response: { 200: empty } },
    },
    async ({ body }) => {
      await sendCode(ctx, body.email);
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a Firebase custom token',
        body: verifyRequest,
        response: { 200: signInGrant },
      },
    },
    async ({ body, ip }) => ({ customToken: await redeemCode(ctx, { ...body, ip }) }),
  );
}
