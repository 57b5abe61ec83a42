import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { charges, processorScan } from '../db/schema/billing';
import { openCharge, postEntry, queueSettlement, readCharge } from './charge-record';
import { findLiveIntent } from './intent-steps';
import { toFoundPayment } from './review';

interface Trip {
  sessionId: string;
  userId: string;
}

/** After a restore: any trip that was running or unpaid at the backup may have been paid since. */
export async function queuePaymentSearches(ctx: Context, tx: Db, running: Trip[]): Promise<void> {
  const unpaid = await tx
    .select({ sessionId: charges.sessionId, userId: charges.userId })
    .from(charges)
    .where(inArray(charges.status, ['pending', 'declined']));
  for (const { sessionId, userId } of [...running, ...unpaid]) {
    await ctx.jobs.enqueue(tx, 'find-payment', { sessionId, userId });
  }
  await tx.update(processorScan).set({ dueAt: null });
}

/** Records a payment that the database has forgotten. With no bill, the payment shows what it was. */
export async function findPayment(ctx: Context, { sessionId, userId }: Trip): Promise<void> {
  const intent = await findLiveIntent(ctx, sessionId);
  if (intent?.state !== 'paid') return;
  const recordPayment = await toFoundPayment(ctx, intent);
  await ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    let charge = await readCharge(tx, sessionId);
    if (charge?.capturedMinor) return;
    if (!charge) {
      charge = await openCharge(ctx, tx, { sessionId, userId, currency: intent.currency });
      charge = await postEntry(ctx, tx, charge, { kind: 'bill', amountMinor: intent.amountMinor });
    }
    await queueSettlement(ctx, tx, await recordPayment(tx, charge));
  });
}
