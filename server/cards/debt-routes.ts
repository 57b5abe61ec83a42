import { and, eq } from 'drizzle-orm';
import { empty } from '../../src/lib/contract/common';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { paymentMethods } from '../db/schema/cards';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import type { Api } from '../http/routes';
import { Refusal } from '../refusal';
import { payerOf } from '../settlement/payer';
import { retryUnpaidTrips } from '../settlement/retry';
import { hasUnpaidTrips } from '../settlement/unsettled';

export function debtRoutes(api: Api, ctx: Context): void {
  api.post(
    '/debts/retry',
    {
      // Each try reaches the rider's bank, and banks block a card that is tried too often.
      preHandler: limitRate(ctx, { name: 'debt-retry', max: 30, windowMs: HOUR_MS }),
      schema: {
        summary: 'Try whatever is unpaid with the default card, now. Safe to repeat',
        response: { 200: empty },
      },
    },
    (request) =>
      ctx.db.transaction(async (tx) => {
        const userId = riderId(request);
        await lockRider(tx, userId);
        if (!(await hasUnpaidTrips(tx, userId))) return {};
        const [card] = await tx
          .select()
          .from(paymentMethods)
          .where(and(eq(paymentMethods.userId, userId), eq(paymentMethods.isDefault, true)));
        if (!card || !(await payerOf(ctx, tx, { userId, retryCardId: card.id }))) {
          throw new Refusal('card_required');
        }
        await retryUnpaidTrips(ctx, tx, card);
        return {};
      }),
  );
}
