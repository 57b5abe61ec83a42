import type { Context } from '../context';
import type { Db } from '../db/database';
import { readLockedCharge, underLock } from './charge-record';
import { readUnpaidTrips } from './unsettled';

/** Under the rider's lock: has each unpaid trip tried once with the default card, failed or not. */
export async function retryUnpaidTrips(
  ctx: Context,
  tx: Db,
  card: { id: string; userId: string },
): Promise<void> {
  for (const unpaid of await readUnpaidTrips(tx, card.userId)) {
    const charge = underLock(ctx, tx, unpaid);
    const wasDeclined = charge.status === 'declined';
    await charge.queueSettlement({
      status: 'pending',
      retryCardId: card.id,
      retryAt: null,
      ...(wasDeclined && { failedTries: 0 }),
    });
    if (wasDeclined) await charge.addToTimeline('retried', charge.dueMinor);
  }
}

/** Under the rider's lock: sends a charge or a refund that Airwallex rejected again, now. */
export async function retryCharge(ctx: Context, tx: Db, sessionId: string): Promise<void> {
  const charge = await readLockedCharge(ctx, tx, sessionId);
  if (charge?.unsettledSince) await charge.queueSettlement({ retryAt: null, rejectionCode: null });
}
