import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/lib/domain/time';
import { codeSweeps } from './auth/codes';
import { revokeAtFirebase } from './auth/sign-out';
import { queueCardReviews, reviewCard } from './cards/card-review';
import { finishCardSetup } from './cards/card-setup';
import { disableCard, withdrawSetup } from './cards/forget-cards';
import type { Context } from './context';
import { settlementContext } from './cover/settlement-context';
import { coverSweeps } from './cover/sweeps';
import { documentSweeps } from './documents/links';
import { emailHandlers } from './emails/catalogue';
import { placeEvents } from './events/positions';
import { counterSweeps } from './http/rate-limit';
import { announceToNextBatch } from './insurer/announce-terms';
import { deliverEvent } from './insurer/webhooks';
import type { Handlers } from './jobs/jobs';
import type { Sweep } from './jobs/sweep';
import { sweepDiscarded } from './photos/discard';
import { privacySweeps } from './privacy/sweeps';
import { queueLicenceWarnings } from './profile/licence-warnings';
import { keepHeartbeat } from './restores/mend';
import { scanProcessor } from './settlement/scan';
import { resumeSettlement, settlementHandlers } from './settlement/work';

/** A loss that is shorter than this can go unnoticed. Each beat costs a read and a write of the bucket. */
const BEAT_EVERY_MS = 15 * SECOND_MS;

function jobHandlers(ctx: Context): Handlers {
  return {
    ...settlementHandlers(settlementContext(ctx)),
    ...emailHandlers(ctx),
    'insurer-webhook': ({ eventId }) => deliverEvent(ctx, eventId),
    'disable-card': ({ paymentMethodId }) => disableCard(ctx, paymentMethodId),
    'finish-card-setup': ({ setupId }) => finishCardSetup(ctx, setupId),
    async 'withdraw-card-setup'({ setupId }) {
      await finishCardSetup(ctx, setupId);
      await withdrawSetup(ctx, setupId);
    },
    'review-card': ({ paymentMethodId }) => reviewCard(ctx, paymentMethodId),
    'revoke-at-firebase': ({ userId }) => revokeAtFirebase(ctx, userId),
    'terms-announcement': () => announceToNextBatch(ctx),
  };
}

function sweeps(ctx: Context): Sweep[] {
  return [
    { name: 'heartbeat', everyMs: BEAT_EVERY_MS, run: () => keepHeartbeat(ctx).then(() => false) },
    ...coverSweeps(ctx),
    { name: 'processor-scan', everyMs: MINUTE_MS, run: () => scanProcessor(ctx) },
    { name: 'card-reviews', everyMs: HOUR_MS, run: () => queueCardReviews(ctx) },
    ...privacySweeps(ctx),
    { name: 'discarded-photos', everyMs: MINUTE_MS, run: () => sweepDiscarded(ctx) },
    ...documentSweeps(ctx),
    // A reader of events places what it finds waiting. This keeps that little.
    { name: 'place-events', everyMs: MINUTE_MS, run: () => placeEvents(ctx) },
    ...codeSweeps(ctx),
    ...counterSweeps(ctx),
    { name: 'licence-expiry', everyMs: HOUR_MS, run: () => queueLicenceWarnings(ctx) },
  ];
}

/** Starts everything that the server does without being asked. */
export async function startWork(ctx: Context): Promise<void> {
  // First, so that nothing is done on facts that a restore has brought back.
  await keepHeartbeat(ctx);
  await resumeSettlement(ctx);
  await ctx.jobs.work(jobHandlers(ctx), sweeps(ctx));
}
