import * as z from 'zod/mini';
import { cardSetup, paymentMethod } from '../../src/lib/contract/account';
import { pageOf } from '../../src/lib/contract/common';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { idParams, route, type Api } from '../http/routes';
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

  route(api, 'GET /payment-methods', {
    summary: 'The rider’s cards',
    returns: pageOf(paymentMethod),
    async handle(request) {
      const cards = await listCards(ctx.db, riderId(request));
      return { items: cards.map(toPaymentMethod), nextCursor: null };
    },
  });

  route(api, 'POST /card-setups', {
    summary: 'Begin saving a card in the hosted form',
    preHandler: hourly('card-setup', 20),
    query: cardSetupQuery,
    returns: cardSetup,
    statuses: [201],
    handle(request) {
      const paysDebts = request.query.paysDebts !== 'false';
      return beginCardSetup(ctx, riderId(request), paysDebts).catch(unavailable);
    },
  });

  route(api, 'POST /card-setups/:id/complete', {
    summary: 'Verify the card that the form saved, and add it. Safe to repeat',
    preHandler: hourly('card-check', 120),
    params: idParams,
    returns: paymentMethod,
    handle: (request) =>
      completeCardSetup(ctx, riderId(request), request.params.id).then(
        toPaymentMethod,
        unavailable,
      ),
  });

  route(api, 'PUT /payment-methods/:id/default', {
    summary: 'Make a card the default, and retry whatever is owed with it',
    preHandler: hourly('card-choice', 30),
    params: idParams,
    returns: paymentMethod,
    handle: (request) =>
      chooseDefaultCard(ctx, riderId(request), request.params.id).then(
        toPaymentMethod,
        unavailable,
      ),
  });

  route(api, 'DELETE /payment-methods/:id', {
    summary: 'Remove a card',
    params: idParams,
    handle: (request) => removeCard(ctx, riderId(request), request.params.id, isCovered),
  });

  route(api, 'POST /debts/retry', {
    summary: 'Try whatever is unpaid with the default card, now. Safe to repeat',
    // Each try reaches the rider's bank, and banks block a card that is tried too often.
    preHandler: hourly('debt-retry', 30),
    handle: (request) => retryDebts(ctx, riderId(request)),
  });

  webhookRoutes(api, ctx);
}
