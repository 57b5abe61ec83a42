import { revokeAtFirebase } from './auth/sign-out';
import { authSweeps } from './auth/sweeps';
import { cardHandlers, cardSweeps } from './cards/work';
import { emailHandlers } from './emails/catalogue';
import { announceToNextBatch } from './insurer/announce-terms';
import { resumeSettlement, settlementHandlers, settlementSweeps } from './settlement/work';
import type { Context } from './context';
import { settlementContext } from './cover/settlement-context';
import { coverSweeps } from './cover/sweeps';
import { eventSweeps } from './events/positions';
import { counterSweeps } from './http/rate-limit';
import { webhookHandlers } from './insurer/webhooks';
import { documentSweeps } from './documents/links';
import { photoSweeps } from './photos/sweeps';
import { privacySweeps } from './privacy/sweeps';
import { licenceSweeps } from './profile/licence-warnings';
import { keepHeartbeat, restoreSweeps } from './restores/mend';

/** Starts everything that the server does without being asked. */
export async function startWork(ctx: Context): Promise<void> {
  // First, so that nothing is done on facts that a restore has brought back.
  await keepHeartbeat(ctx);
  await resumeSettlement(ctx);
  await ctx.jobs.work(
    {
      ...settlementHandlers(settlementContext(ctx)),
      ...cardHandlers(ctx),
      ...emailHandlers(ctx),
      ...webhookHandlers(ctx),
      'revoke-at-firebase': ({ userId }) => revokeAtFirebase(ctx, userId),
      'terms-announcement': () => announceToNextBatch(ctx),
    },
    [
      ...restoreSweeps(ctx),
      ...coverSweeps(ctx),
      ...settlementSweeps(ctx),
      ...cardSweeps(ctx),
      ...privacySweeps(ctx),
      ...photoSweeps(ctx),
      ...documentSweeps(ctx),
      ...eventSweeps(ctx),
      ...authSweeps(ctx),
      ...counterSweeps(ctx),
      ...licenceSweeps(ctx),
    ],
  );
}
