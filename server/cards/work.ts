import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Handlers } from '../jobs/jobs';
import type { Sweep } from '../jobs/sweep';
import { queueCardReviews, reviewCard } from './card-review';
import { finishCardSetup } from './card-setup';
import { disableCard, withdrawSetup } from './forget-cards';

type CardJob = 'disable-card' | 'finish-card-setup' | 'withdraw-card-setup' | 'review-card';

export function cardHandlers(ctx: Context): Pick<Handlers, CardJob> {
  return {
    'disable-card': ({ paymentMethodId }) => disableCard(ctx, paymentMethodId),
    'finish-card-setup': ({ setupId }) => finishCardSetup(ctx, setupId),
    async 'withdraw-card-setup'({ setupId }) {
      await finishCardSetup(ctx, setupId);
      await withdrawSetup(ctx, setupId);
    },
    'review-card': ({ paymentMethodId }) => reviewCard(ctx, paymentMethodId),
  };
}

export function cardSweeps(ctx: Context): Sweep[] {
  return [{ name: 'card-reviews', everyMs: HOUR_MS, run: () => queueCardReviews(ctx) }];
}
