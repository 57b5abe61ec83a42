import * as z from 'zod/mini';
import { cardSetup, paymentMethod } from '../../src/lib/contract/account';
import { empty, pageOf } from '../../src/lib/contract/common';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { idParams, type Api } from '../http/routes';
import { refuseOutage } from '../outage';
import { beginCardSetup, completeCardSetup } from './card-setup';
import {
  chooseDefaultCard,
  listCards,
  removeCard,
  retryDebts,
  toPaymentMethod,
  type IsCovered,
} from './cards';
import { ProcessorError } from '../settlement/processor';
import { webhookRoutes } from './webhook-routes';

const cardSetupQuery = z.object({
  /** `false` saves the card without charging it for what the rider owes. */
  paysDebts: z.optional(z.enum(['true', 'false'])),
});

export function cardRoutes(api: Api, ctx: Context, isCovered: IsCovered): void {
  // Each of these calls spends the account's allowance, and could be used to test stolen cards.
  const hourly = (name: string, max: number): ReturnType<typeof limitRate> =>
    limitRate(ctx, { name, max, windowMs: HOUR_MS });

  function unavailable(err: unknown): never {
    if (!(err instanceof ProcessorError)) throw err;
    return refuseOutage(ctx, 'airwallex')(err);
  }

  api.get(
    '/payment-methods',
    { schema: { summary: 'The rider’s cards', response: { 200: pageOf(paymentMethod) } } },
    async (request) => {
      const cards = await listCards(ctx.db, riderId(request));
      return { items: cards.map(toPaymentMethod), nextCursor: null };
    },
  );

  api.post(
    '/card-setups',
    {
      preHandler: hourly('card-setup', 20),
      schema: {
        summary: 'Begin saving a card in the hosted form',
        querystring: cardSetupQuery,
        response: { 201: cardSetup },
      },
    },
    async (request, reply) => {
      const paysDebts = request.query.paysDebts !== 'false';
      const setup = await beginCardSetup(ctx, riderId(request), paysDebts).catch(unavailable);
      return reply.code(201).send(setup);
    },
  );

  api.post(
    '/card-setups/:id/complete',
    {
      preHandler: hourly('card-check', 120),
      schema: {
        summary: 'Verify the card that the form saved, and add it. Safe to repeat',
        params: idParams,
        response: { 200: paymentMethod },
      },
    },
    (request) =>
      completeCardSetup(ctx, riderId(request), request.params.id).then(
        toPaymentMethod,
        unavailable,
      ),
  );

  api.put(
    '/payment-methods/:id/default',
    {
      preHandler: hourly('card-choice', 30),
      schema: {
        summary: 'Make a card the default, and retry whatever is owed with it',
        params: idParams,
        response: { 200: paymentMethod },
      },
    },
    (request) =>
      chooseDefaultCard(ctx, riderId(request), request.params.id).then(
        toPaymentMethod,
        unavailable,
      ),
  );

  api.delete(
    '/payment-methods/:id',
    { schema: { summary: 'Remove a card', params: idParams, response: { 200: empty } } },
    async (request) => {
      await removeCard(ctx, riderId(request), request.params.id, isCovered);
      return {};
    },
  );

  api.post(
    '/debts/retry',
    {
      // Each try reaches the rider's bank, and banks block a card that is tried too often.
      preHandler: hourly('debt-retry', 30),
      schema: {
        summary: 'Try whatever is unpaid with the default card, now. Safe to repeat',
        response: { 200: empty },
      },
    },
    (request) => retryDebts(ctx, riderId(request)).then(() => ({})),
  );

  webhookRoutes(api, ctx);
}
