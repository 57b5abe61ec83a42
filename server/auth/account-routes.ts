import type { FastifyRequest } from 'fastify';
import { knownPhone, signInGrant } from '../../src/lib/contract/account';
import { codeRequest, confirmationRequest, verifyRequest } from '../../src/lib/contract/auth';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { route, type Api } from '../http/routes';
import { confirmNewAddress, sendNewAddressCode } from './change-email';
import { redeemCode, sendCode } from './codes';
import { issuePhoneToken } from './known-phones';
import { readUser } from './read-user';
import { needRecentSignIn, signedInAtMs } from './recent-sign-in';
import { signOutEverywhere, stopTokenRenewal } from './sign-out';

/** Room for slips and slow mail, and none for mailing strangers in the insurer's name. */
const NEW_ADDRESS_CODES = { name: 'new-address-codes', max: 10, windowMs: DAY_MS };

export function accountRoutes(api: Api, ctx: Context): void {
  const addressOf = async (request: FastifyRequest): Promise<string> =>
    (await readUser(ctx.db, riderId(request))).email;

  route(api, 'POST /account/sign-out-everywhere', {
    summary: 'Refuse every token issued until now',
    async handle(request) {
      await ctx.db.transaction((tx) => signOutEverywhere(ctx, tx, riderId(request)));
      await stopTokenRenewal(ctx, riderId(request));
    },
  });

  route(api, 'GET /account/phone-token', {
    summary: 'A phone token for the present address, such as signing in gives',
    returns: knownPhone,
    async handle(request) {
      const email = await addressOf(request);
      // One for each sign-in, or a stolen phone could collect any number of counts of its own.
      return { phoneToken: issuePhoneToken(ctx, email, `since-${signedInAtMs(request) ?? 0}`) };
    },
  });

  route(api, 'POST /account/confirmation/code', {
    summary: 'E-mail the rider a code, for a call that answered `confirmation_required`',
    handle: async (request) => sendCode(ctx, await addressOf(request), 'confirmation-code'),
  });

  route(api, 'POST /account/confirmation/verify', {
    summary: 'Exchange that code for a Firebase custom token, which counts as a new sign-in',
    body: confirmationRequest,
    returns: signInGrant,
    async handle(request) {
      // The caller is signed in, so a stranger's wrong codes must not count against them.
      const caller = { email: await addressOf(request), ip: request.ip, knownPhone: 'signed-in' };
      return {
        customToken: await redeemCode(ctx, { ...request.body, ...caller }, 'confirmation-code'),
      };
    },
  });

  route(api, 'POST /account/email/code', {
    summary: 'E-mail a code to a new address. It needs a sign-in within the last ten minutes',
    onRequest: needRecentSignIn(ctx),
    preHandler: limitRate(ctx, NEW_ADDRESS_CODES),
    body: codeRequest,
    handle: (request) => sendNewAddressCode(ctx, riderId(request), request.body.email),
  });

  route(api, 'POST /account/email/verify', {
    summary: 'Move the account to the address that got this code. Safe to repeat',
    body: verifyRequest,
    handle: (request) =>
      confirmNewAddress(ctx, riderId(request), { ...request.body, ip: request.ip }),
  });
}
