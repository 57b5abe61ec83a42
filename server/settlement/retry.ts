import type { Context } from '../context';
import type { Db } from '../db/database';
import { queueSettlement, readCharge, recordChargeEvent } from './charge-record';
import { readUnpaidTrips } from './unsettled';

/** Under the rider's lock: has each unpaid trip tried once with the default card, failed or not. */
export async function retryUnpaidTrips(
  ctx: Context,
  tx: Db,
  card: { id: string; userId: string },
): Promise<void> {
  for (const charge of await readUnpaidTrips(tx, card.userId)) {
    const wasDeclined = charge.status === 'declined';
    await queueSettlement(ctx, tx, charge, {
      status: 'pending',
      retryCardId: card.id,
      retryAt: null,
      ...(wasDeclined && { failedTries: 0 }),
    });
    if (wasDeclined) await recordChargeEvent(ctx, tx, charge, 'retried', charge.dueMinor);
  }
}

/** Under the rider's lock: sends a charge or a refund that Airwallex rejected again, now. */
export async function retryCharge(ctx: Context, tx: Db, sessionId: string): Promise<void> {
  const charge = await readCharge(tx, sessionId);
  if (!charge?.unsettledSince) return;
  await queueSettlement(ctx, tx, charge, { retryAt: null, rejectionCode: null });
}
