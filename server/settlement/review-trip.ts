import type { Context } from '../context';
import { withRiderLock } from '../db/lock-rider';
import { openCharge, readCharge, readLockedCharge } from './charge-record';
import type { SettlementContext } from './context';
import { findLiveIntent } from './intent-steps';
import { reviewPayment, toFoundPayment } from './read-returns';

export function queueReview({ jobs, db }: Context, sessionId: string): Promise<void> {
  return jobs.enqueue(db, 'review-trip', { sessionId });
}

/**
 * Records whatever Airwallex knows of a trip and the ledger does not, in any state of the trip.
 * Resolves to false if a payment is still undecided there and no charge is watching it.
 */
export async function reviewTrip(ctx: SettlementContext, sessionId: string): Promise<boolean> {
  const known = await readCharge(ctx.db, sessionId);
  if (known?.capturedMinor) return reviewPayment(ctx, known).then(() => true);

  const trip = await ctx.readTrip(ctx.db, sessionId);
  const intent = trip && (await findLiveIntent(ctx, sessionId));
  if (!trip || !intent) return true;
  if (intent.state !== 'paid') return intent.state !== 'processing' || known?.status === 'pending';

  const { userId } = trip;
  const recordPayment = await toFoundPayment(ctx, intent);
  await withRiderLock(ctx.db, userId, async (tx) => {
    let charge = await readLockedCharge(ctx, tx, sessionId);
    if (charge?.capturedMinor) return;
    charge ??= await openCharge(ctx, tx, { sessionId, userId, currency: intent.currency });
    // With no bill, the payment shows what the bill was.
    if (charge.billedMinor === 0 && !(await ctx.readTrip(tx, sessionId))?.isFree) {
      const creditedMinor = intent.credits.reduce((sum, { minor }) => sum + minor, 0);
      await charge.post({ kind: 'bill', amountMinor: intent.amountMinor + creditedMinor });
    }
    await recordPayment(charge);
    await charge.queueSettlement();
  });
  return true;
}
