import { addressHandlers } from './auth/address-letter';
import { authSweeps } from './auth/sweeps';
import { cardHandlers, cardSweeps } from './cards/card-work';
import { billingHandlers, billingSweeps, resumeCharges } from './settlement/work';
import type { Context } from './context';
import { coverSweeps } from './cover/sweeps';
import { eventSweeps } from './events/positions';
import { counterSweeps } from './http/rate-limit';
import { webhookHandlers } from './insurer/webhooks';
import { mailHandlers } from './mail/work';
import { noticeHandlers } from './notices/work';
import { documentSweeps } from './documents/links';
import { photoSweeps } from './photos/sweeps';
import { deletionMailHandlers } from './privacy/letters';
import { privacyHandlers } from './privacy/revoke';
import { privacySweeps } from './privacy/sweeps';
import { licenceHandlers, licenceSweeps } from './profile/licence-letter';

/** Starts everything that the server does without being asked. */
export async function startWork(ctx: Context): Promise<void> {
  await resumeCharges(ctx);
  await ctx.jobs.work(
    {
      ...billingHandlers(ctx),
      ...cardHandlers(ctx),
      ...mailHandlers(ctx),
      ...noticeHandlers(ctx),
      ...webhookHandlers(ctx),
      ...privacyHandlers(ctx),
      ...deletionMailHandlers(ctx),
      ...addressHandlers(ctx),
      ...licenceHandlers(ctx),
    },
    [
      ...coverSweeps(ctx),
      ...billingSweeps(ctx),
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
