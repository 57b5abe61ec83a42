import { knownPhone, signInGrant } from '../../src/lib/contract/account';
import { codeRequest, confirmationRequest, verifyRequest } from '../../src/lib/contract/auth';
import { empty } from '../../src/lib/contract/common';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import type { Api } from '../http/routes';
import { confirmNewAddress, sendNewAddressCode } from './change-email';
import { issuePhoneToken } from './known-phones';
import { readUser } from './read-user';
import {
  needRecentSignIn,
  redeemConfirmationCode,
  sendConfirmationCode,
  signedInAtMs,
} from './recent-sign-in';
import { signOutEverywhere, stopTokenRenewal } from './sign-out';

/** Room for slips and slow mail, and none for mailing strangers in the insurer's name. */
const NEW_ADDRESS_CODES = { name: 'new-address-codes', max: 10, windowMs: DAY_MS };

export function accountRoutes(api: Api, ctx: Context): void {
  api.post(
    '/account/sign-out-everywhere',
    { schema: { summary: 'Refuse every token issued until now', response: { 200: empty } } },
    async (request) => {
      await ctx.db.transaction((tx) => signOutEverywhere(ctx, tx, riderId(request)));
      await stopTokenRenewal(ctx, riderId(request));
      return {};
    },
  );

  api.get(
    '/account/phone-token',
    {
      schema: {
        summary: 'A phone token for the present address, such as signing in gives',
        response: { 200: knownPhone },
      },
    },
    async (request) => {
      const { email } = await readUser(ctx.db, riderId(request));
      // One for each sign-in, or a stolen phone could collect any number of counts of its own.
      return { phoneToken: issuePhoneToken(ctx, email, `since-${signedInAtMs(request) ?? 0}`) };
    },
  );

  api.post(
    '/account/confirmation/code',
    {
      schema: {
        summary: 'E-mail the rider a code, for a call that answered `confirmation_required`',
        response: { 200: empty },
      },
    },
    async (request) => {
      await sendConfirmationCode(ctx, riderId(request));
      return {};
    },
  );

  api.post(
    '/account/confirmation/verify',
    {
      schema: {
        summary: 'Exchange that code for a Firebase custom token, which counts as a new sign-in',
        body: confirmationRequest,
        response: { 200: signInGrant },
      },
    },
    async (request) => {
      const guess = { ...request.body, ip: request.ip };
      return { customToken: await redeemConfirmationCode(ctx, riderId(request), guess) };
    },
  );

  api.post(
    '/account/email/code',
    {
      onRequest: needRecentSignIn(ctx),
      preHandler: limitRate(ctx, NEW_ADDRESS_CODES),
      schema: {
        summary: 'E-mail a code to a new address. It needs a sign-in within the last ten minutes',
        body: codeRequest,
        response: { 200: empty },
      },
    },
    async (request) => {
      await sendNewAddressCode(ctx, riderId(request), request.body.email);
      return {};
    },
  );

  api.post(
    '/account/email/verify',
    {
      schema: {
        summary: 'Move the account to the address that got this code. Safe to repeat',
        body: verifyRequest,
        response: { 200: empty },
      },
    },
    async (request) => {
      await confirmNewAddress(ctx, riderId(request), { ...request.body, ip: request.ip });
      return {};
    },
  );
}
